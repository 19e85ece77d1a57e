import { z } from 'zod';
import { ApiError } from '../common/api-error.js';
import { definePublicRoute, type Route } from '../common/route.js';

export const healthRoutes: Route[] = [
  definePublicRoute({
    method: 'get',
    path: '/health',
    operationId: 'getHealth',
    summary: 'Report whether the server can query its database',
    response: z.object({ status: z.literal('ok') }),
    handle: async ({ dependencies }) => {
      try {
        await dependencies.dataSource.query('SELECT 1');
      } catch (cause) {
        throw new ApiError('service_unavailable', 'The database is unreachable.', { cause });
      }
      return { status: 'ok' as const };
    },
  }),
];
