import type { Route } from '../common/route.js';

export const mediaRoutes: Route[] = [];
