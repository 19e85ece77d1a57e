import { assertFleetMember } from '../auth/authentication.js';
import { defineRoute, type Route } from '../common/route.js';
import { fleetParamsSchema } from '../fleets/fleets.schemas.js';
import { listChanges } from './change-feed.service.js';
import { getFind, listFindsInBoundingBox } from './find-reads.service.js';
import { createFind, deleteFind, updateFind } from './find-writes.service.js';
import {
  boundingBoxSchema,
  changePageSchema,
  changesQuerySchema,
  createFindSchema,
  findListSchema,
  findParamsSchema,
  findSchema,
  updateFindSchema,
} from './finds.schemas.js';

export const findRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/fleets/{fleetId}/changes',
    operationId: 'listChanges',
    summary: 'List the finds that changed after a revision, oldest change first',
    params: fleetParamsSchema,
    query: changesQuerySchema,
    response: changePageSchema,
    handle: ({ dependencies, session, params, query }) => {
      assertFleetMember(session, params.fleetId);
      return listChanges(dependencies.dataSource.manager, session, query.sinceRevision);
    },
  }),
  defineRoute({
    method: 'get',
    path: '/fleets/{fleetId}/finds',
    operationId: 'listFinds',
    summary: 'List the most recently changed finds in a bounding box; west > east crosses 180°',
    params: fleetParamsSchema,
    query: boundingBoxSchema,
    response: findListSchema,
    handle: ({ dependencies, session, params, query }) => {
      assertFleetMember(session, params.fleetId);
      return listFindsInBoundingBox(dependencies.dataSource.manager, session, query);
    },
  }),
  defineRoute({
    method: 'post',
    path: '/finds',
    operationId: 'createFind',
    summary: 'Log a find; repeating the id returns the stored find',
    status: 201,
    body: createFindSchema,
    response: findSchema,
    handle: ({ dependencies, session, body }) => {
      assertFleetMember(session, body.fleetId);
      return createFind(dependencies.dataSource, session, body);
    },
  }),
  defineRoute({
    method: 'get',
    path: '/finds/{findId}',
    operationId: 'getFind',
    summary: 'Read a find with its media and visits',
    params: findParamsSchema,
    response: findSchema,
    handle: ({ dependencies, session, params }) =>
      getFind(dependencies.dataSource.manager, session, params.findId),
  }),
  defineRoute({
    method: 'patch',
    path: '/finds/{findId}',
    operationId: 'updateFind',
    summary: 'Change the given fields and media of one’s own find',
    params: findParamsSchema,
    body: updateFindSchema,
    response: findSchema,
    handle: ({ dependencies, session, params, body }) =>
      updateFind(dependencies.dataSource, session, params.findId, body),
  }),
  defineRoute({
    method: 'delete',
    path: '/finds/{findId}',
    operationId: 'deleteFind',
    summary: 'Delete one’s own find; its content is purged after 30 days',
    params: findParamsSchema,
    handle: ({ dependencies, session, params }) =>
      deleteFind(dependencies.dataSource, session, params.findId),
  }),
];
