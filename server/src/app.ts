import compression from 'compression';
import express, { type Express } from 'express';
import helmet from 'helmet';
import { handleError, rejectUnknownRoute } from './common/error-handler.js';
import { createRequestLogger } from './common/logger.js';
import { registerRoutes } from './common/register-routes.js';
import type { Dependencies } from './dependencies.js';
import { routes } from './routes.js';

export function createApp(dependencies: Dependencies): Express {
  const app = express();
  app.set('trust proxy', dependencies.config.TRUST_PROXY_HOPS);
  app.set('etag', false);
  app.use(createRequestLogger(dependencies.logger), helmet(), compression());
  registerRoutes(app, routes, dependencies);
  app.use(rejectUnknownRoute, handleError);
  return app;
}
