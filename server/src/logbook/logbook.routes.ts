import { defineRoute, type Route } from '../common/route.js';
import { findParamsSchema } from '../finds/finds.schemas.js';
import { listExploredEntries, recordExploredEntry } from './explored-entries.service.js';
import {
  exploredEntryListSchema,
  exploredQuerySchema,
  logbookPageSchema,
  logbookQuerySchema,
  recordExploredSchema,
} from './logbook.schemas.js';
import { listLogbookEntries } from './logbook.service.js';

export const logbookRoutes: Route[] = [
  defineRoute({
    method: 'put',
    path: '/finds/{findId}/explored',
    operationId: 'recordExploredEntry',
    summary: 'Record that the user opened a find; the later time wins',
    params: findParamsSchema,
    body: recordExploredSchema,
    handle: ({ dependencies, session, params, body }) =>
      recordExploredEntry(dependencies.dataSource, session, params.findId, body.lastOpenedAt),
  }),
  defineRoute({
    method: 'get',
    path: '/explored-entries',
    operationId: 'listExploredEntries',
    summary: 'List the user’s explored entries in the current fleet',
    query: exploredQuerySchema,
    response: exploredEntryListSchema,
    handle: ({ dependencies, session, query }) =>
      listExploredEntries(dependencies.dataSource, session, query.updatedSince),
  }),
  defineRoute({
    method: 'get',
    path: '/logbook',
    operationId: 'listLogbookEntries',
    summary: 'Search the user’s history in the current fleet, newest first',
    query: logbookQuerySchema,
    response: logbookPageSchema,
    handle: ({ dependencies, session, query }) =>
      listLogbookEntries(dependencies.dataSource.manager, session, query),
  }),
];
