import {
  createDocument,
  type ZodOpenApiOperationObject,
  type ZodOpenApiPathsObject,
} from 'zod-openapi';
import { errorSchema } from './api-error.js';
import { getSuccessStatus, type Route } from './route.js';

function describeOperation(route: Route): ZodOpenApiOperationObject {
  const successResponses = route.binary?.responses ?? {
    [getSuccessStatus(route)]: {
      description: 'Success',
      content: route.response && { 'application/json': { schema: route.response } },
    },
  };
  const jsonBody = route.body && {
    required: true,
    content: { 'application/json': { schema: route.body } },
  };
  return {
    operationId: route.operationId,
    summary: route.summary,
    security: route.isPublic ? [] : [{ bearerToken: [] }],
    requestParams: {
      ...(route.params && { path: route.params }),
      ...(route.query && { query: route.query }),
    },
    requestBody: route.binary?.requestBody ?? jsonBody,
    responses: {
      ...successResponses,
      default: { description: 'Error', content: { 'application/json': { schema: errorSchema } } },
    },
  };
}

export function createOpenApiDocument(routes: Route[]): ReturnType<typeof createDocument> {
  const paths: ZodOpenApiPathsObject = {};
  for (const route of routes) {
    paths[route.path] = { ...paths[route.path], [route.method]: describeOperation(route) };
  }
  return createDocument({
    openapi: '3.1.0',
    info: { title: 'Quayside API', version: '1.0.0' },
    components: { securitySchemes: { bearerToken: { type: 'http', scheme: 'bearer' } } },
    paths,
  });
}
