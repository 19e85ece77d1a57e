import type { Route } from '../common/route.js';

export const reportRoutes: Route[] = [];
