import { consumeRateLimit, type RateLimit } from '../common/rate-limit.js';
import { defineRoute, type Route } from '../common/route.js';
import { createReportSchema } from './reports.schemas.js';
import { submitReport } from './reports.service.js';

const REPORTS_PER_USER: RateLimit = { name: 'report-user', requestCount: 10, windowSeconds: 3600 };

export const reportRoutes: Route[] = [
  defineRoute({
    method: 'post',
    path: '/reports',
    operationId: 'createReport',
    summary: 'Report content, AI output or a problem to the operator',
    body: createReportSchema,
    handle: async ({ dependencies, session, body }) => {
      await consumeRateLimit(dependencies.dataSource, REPORTS_PER_USER, session.userId);
      await submitReport(dependencies, session.userId, body);
    },
  }),
];
