import type { Route } from '../common/route.js';

export const fleetRoutes: Route[] = [];
