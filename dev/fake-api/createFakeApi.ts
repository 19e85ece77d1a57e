import express, { type Express } from 'express';
import { accountRoutes } from './accountRoutes';
import type { Database } from './database';
import { findRoutes } from './findRoutes';
import { fleetRoutes } from './fleetRoutes';
import { historyRoutes } from './historyRoutes';
import { lookupRoutes } from './lookupRoutes';
import { mediaRoutes } from './mediaRoutes';
import { ApiError } from './route';

const BODY_LIMIT = '10mb';

export const routes = [
  ...accountRoutes,
  ...fleetRoutes,
  ...findRoutes,
  ...mediaRoutes,
  ...historyRoutes,
  ...lookupRoutes,
];

/** An in-memory stand-in for the API, so that the app's tests need no database. */
export function createFakeApi(database: Database): Express {
  const app = express();
  app.use(express.json({ limit: BODY_LIMIT }));
  app.use(express.raw({ type: 'application/offset+octet-stream', limit: BODY_LIMIT }));
  for (const { method, path, handle } of routes) {
    app[method](path.replace(/\{(\w+)\}/g, ':$1'), (request, response) => {
      try {
        const body = handle({ database, request, response });
        if (body !== undefined) {
          response.json(body);
        } else if (!response.headersSent) {
          response.status(204).end();
        }
      } catch (error) {
        if (!(error instanceof ApiError)) {
          throw error;
        }
        response.status(error.status).json({ code: error.code, message: error.message });
      }
    });
  }
  return app;
}
