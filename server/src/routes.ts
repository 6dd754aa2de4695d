import { accountRoutes } from './features/accounts/routes.js';
import { healthRoutes } from './features/health/routes.js';
import { newsRoutes } from './features/news/routes.js';
import type { Route } from './http/defineRoute.js';

export const routes: Route[] = [
  // Matched in this order.
  ...healthRoutes,
  ...accountRoutes,
  ...newsRoutes,
];
