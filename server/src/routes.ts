import { analysisRoutes } from './analysis/analysis.routes.js';
import { authRoutes } from './auth/auth.routes.js';
import type { Route } from './common/route.js';
import { findRoutes } from './finds/finds.routes.js';
import { fleetRoutes } from './fleets/fleets.routes.js';
import { healthRoutes } from './health/health.routes.js';
import { logbookRoutes } from './logbook/logbook.routes.js';
import { mediaRoutes } from './media/media.routes.js';
import { placeRoutes } from './places/places.routes.js';
import { reportRoutes } from './reports/reports.routes.js';
import { substituteRoutes } from './substitutes/substitutes.routes.js';
import { userRoutes } from './users/users.routes.js';
import { visitRoutes } from './visits/visits.routes.js';

export const routes: Route[] = [
  ...userRoutes,
  ...findRoutes,
  ...mediaRoutes,
  ...visitRoutes,
  ...logbookRoutes,
  ...fleetRoutes,
  ...placeRoutes,
  ...analysisRoutes,
  ...substituteRoutes,
  ...authRoutes,
  ...reportRoutes,
  ...healthRoutes,
];
