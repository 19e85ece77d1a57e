import { promisify } from 'node:util';
import express, { type Express } from 'express';
import type { Dependencies } from '../dependencies.js';
import { getSuccessStatus, type Route } from './route.js';

const DEFAULT_BODY_LIMIT = '64kb';

export function registerRoutes(app: Express, routes: Route[], dependencies: Dependencies): void {
  for (const route of routes) {
    const expressPath = route.path.replaceAll(/\{(\w+)\}/g, ':$1');
    const parseJson = promisify(express.json({ limit: route.bodyLimit ?? DEFAULT_BODY_LIMIT }));

    app[route.method](expressPath, async (request, response) => {
      // iOS would otherwise keep tokens, fleet data and errors in its HTTP cache after sign-out.
      response.setHeader('Cache-Control', 'no-store');
      const readBody = async (): Promise<unknown> => {
        await parseJson(request, response);
        return request.body;
      };
      const result = await route.execute({ dependencies, request, response, readBody });
      if (route.binary) {
        return;
      }
      response.status(getSuccessStatus(route));
      if (route.response) {
        response.json(result);
      } else {
        response.end();
      }
    });
  }
}
