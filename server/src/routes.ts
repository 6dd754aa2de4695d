import { accountRoutes } from './features/accounts/routes.js';
import { healthRoutes } from './features/health/routes.js';
import { marketRoutes } from './features/markets/routes.js';
import { newsRoutes } from './features/news/routes.js';
import { sentimentRoutes } from './features/sentiment/routes.js';
import type { Route } from './http/defineRoute.js';

export const routes: Route[] = [
  // Matched in this order.
  ...healthRoutes,
  ...marketRoutes,
  ...sentimentRoutes,
  ...accountRoutes,
  ...newsRoutes,
];
