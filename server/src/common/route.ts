import type { Request, Response } from 'express';
import type { z } from 'zod';
import type { ZodOpenApiOperationObject } from 'zod-openapi';
import { authenticateRequest, type CurrentSession } from '../auth/authentication.js';
import type { Dependencies } from '../dependencies.js';
import { ApiError } from './api-error.js';

interface RouteContract {
  method: 'get' | 'head' | 'post' | 'put' | 'patch' | 'delete';
  /** An OpenAPI path template, such as `/finds/{findId}`. */
  path: string;
  operationId: string;
  summary: string;
  /** The success status. Defaults to 200 with a `response` schema and 204 without. */
  status?: number;
  /** The JSON body size limit, in the notation of `express.json`. */
  bodyLimit?: string;
  /** OpenAPI fields of a binary route, whose handler writes the HTTP response itself. */
  binary?: Pick<ZodOpenApiOperationObject, 'requestBody' | 'responses'>;
}

interface RouteSchemas<Params, Query, Body, Result> {
  params?: z.ZodObject & z.ZodType<Params>;
  query?: z.ZodObject & z.ZodType<Query>;
  body?: z.ZodType<Body>;
  response?: z.ZodType<Result>;
}

interface RouteInput<Params, Query, Body> {
  params: Params;
  query: Query;
  body: Body;
  dependencies: Dependencies;
  request: Request;
  response: Response;
}

type RouteDefinition<Params, Query, Body, Result, Context> = RouteContract &
  RouteSchemas<Params, Query, Body, Result> & {
    handle: (input: RouteInput<Params, Query, Body> & Context) => Promise<NoInfer<Result>>;
  };

export interface Route extends RouteContract, RouteSchemas<unknown, unknown, unknown, unknown> {
  isPublic: boolean;
  /** Returns the JSON result. `readBody` is deferred so that authentication precedes parsing. */
  execute: (exchange: HttpExchange) => Promise<unknown>;
}

interface HttpExchange {
  dependencies: Dependencies;
  request: Request;
  response: Response;
  readBody: () => Promise<unknown>;
}

function parseInput<Output>(schema: z.ZodType<Output> | undefined, value: unknown): Output {
  if (!schema) {
    // Without a schema the type parameter is inferred as `unknown`.
    return undefined as Output;
  }
  const result = schema.safeParse(value);
  if (result.success) {
    return result.data;
  }
  const fieldErrors = Object.fromEntries(
    result.error.issues.map(issue => [issue.path.join('.') || 'body', issue.message]),
  );
  const fieldNames = Object.keys(fieldErrors).join(', ');
  throw new ApiError('validation_failed', `Invalid fields: ${fieldNames}.`, { fieldErrors });
}

async function readInput<Params, Query, Body>(
  schemas: RouteSchemas<Params, Query, Body, unknown>,
  { dependencies, request, response, readBody }: HttpExchange,
): Promise<RouteInput<Params, Query, Body>> {
  return {
    params: parseInput<Params>(schemas.params, request.params),
    query: parseInput<Query>(schemas.query, schemas.query && request.query),
    body: parseInput<Body>(schemas.body, schemas.body && (await readBody())),
    dependencies,
    request,
    response,
  };
}

/** Declares a route that requires a Bearer token. Its schemas give validation and OpenAPI. */
export function defineRoute<Params, Query, Body, Result = void>(
  definition: RouteDefinition<Params, Query, Body, Result, { session: CurrentSession }>,
): Route {
  return {
    ...definition,
    isPublic: false,
    execute: async exchange => {
      const session = await authenticateRequest(exchange.dependencies.dataSource, exchange.request);
      return definition.handle({ ...(await readInput(definition, exchange)), session });
    },
  };
}

/** Declares a route that works without a token. */
export function definePublicRoute<Params, Query, Body, Result = void>(
  definition: RouteDefinition<Params, Query, Body, Result, unknown>,
): Route {
  return {
    ...definition,
    isPublic: true,
    execute: async exchange => definition.handle(await readInput(definition, exchange)),
  };
}

export function getSuccessStatus(route: Route): number {
  return route.status ?? (route.response ? 200 : 204);
}
