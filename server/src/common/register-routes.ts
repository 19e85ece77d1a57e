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
      const readBody = async (): Promise<unknown> => {
        await parseJson(request, response);
        return request.body;
      };
      const result = await route.execute({ dependencies, request, response, readBody });
      if (route.binary) {
        return;
      }
      // iOS would otherwise keep tokens and fleet data in its HTTP cache after sign-out.
      response.status(getSuccessStatus(route)).setHeader('Cache-Control', 'no-store');
      if (route.response) {
        response.json(result);
      } else {
        response.end();
      }
    });
  }
}
