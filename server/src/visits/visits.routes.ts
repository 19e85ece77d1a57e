import { z } from 'zod';
import { defineRoute, type Route } from '../common/route.js';
import { idSchema } from '../common/schemas.js';
import { findParamsSchema, findSchema } from '../finds/finds.schemas.js';
import { createVisitSchema, updateVisitSchema } from './visits.schemas.js';
import { createVisit, deleteVisit, updateVisit } from './visits.service.js';

const visitParamsSchema = z.object({ visitId: idSchema });

export const visitRoutes: Route[] = [
  defineRoute({
    method: 'post',
    path: '/finds/{findId}/visits',
    operationId: 'createVisit',
    summary: 'Confirm a visit, once per local calendar day; repeating the id succeeds',
    status: 201,
    params: findParamsSchema,
    body: createVisitSchema,
    response: findSchema,
    handle: ({ dependencies, session, params, body }) =>
      createVisit(dependencies.dataSource, session, params.findId, body),
  }),
  defineRoute({
    method: 'patch',
    path: '/visits/{visitId}',
    operationId: 'updateVisit',
    summary: 'Change the note or outcome of one’s own visit',
    params: visitParamsSchema,
    body: updateVisitSchema,
    response: findSchema,
    handle: ({ dependencies, session, params, body }) =>
      updateVisit(dependencies.dataSource, session, params.visitId, body),
  }),
  defineRoute({
    method: 'delete',
    path: '/visits/{visitId}',
    operationId: 'deleteVisit',
    summary: 'Remove one’s own visit',
    params: visitParamsSchema,
    response: findSchema,
    handle: ({ dependencies, session, params }) =>
      deleteVisit(dependencies.dataSource, session, params.visitId),
  }),
];
