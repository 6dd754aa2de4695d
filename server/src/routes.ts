import { accountRoutes } from './features/accounts/routes.js';
import { alertRoutes } from './features/alerts/routes.js';
import { findSingleTradeFeedbackId } from './features/feedback/repository.js';
import { feedbackRoutes } from './features/feedback/routes.js';
import { healthRoutes } from './features/health/routes.js';
import { lessonRoutes } from './features/learning/lessons/routes.js';
import { replayRoutes } from './features/learning/replay/routes.js';
import { exchangeRateRoutes } from './features/markets/exchangeRates/routes.js';
import { coinDetailRoutes } from './features/markets/coinDetailRoutes.js';
import { marketRoutes } from './features/markets/routes.js';
import { newsRoutes } from './features/news/routes.js';
import { topClustersRoute } from './features/news/topClusters.js';
import { notificationRoutes } from './features/notifications/routes.js';
import { importRoutes } from './features/portfolio/import/routes.js';
import { portfolioRoutes } from './features/portfolio/routes.js';
import { progressRoutes } from './features/progress/routes.js';
import { sentimentRoutes } from './features/sentiment/routes.js';
import { watchlistRoutes } from './features/watchlist/routes.js';
import { createTradingRoutes } from './features/trading/routes.js';
import { journalRoutes } from './features/trading/journal/routes.js';
import { statisticsRoutes } from './features/trading/statistics/routes.js';
import type { Route } from './http/defineRoute.js';

export const routes: Route[] = [
  // Matched in this order.
  ...healthRoutes,
  ...marketRoutes,
  ...exchangeRateRoutes,
  ...coinDetailRoutes,
  ...sentimentRoutes,
  ...accountRoutes,
  ...newsRoutes,
  topClustersRoute,
  ...watchlistRoutes,
  ...portfolioRoutes,
  ...importRoutes,
  ...progressRoutes,
  ...alertRoutes,
  ...notificationRoutes,
  ...createTradingRoutes(findSingleTradeFeedbackId),
  ...statisticsRoutes,
  ...journalRoutes,
  ...feedbackRoutes,
  ...lessonRoutes,
  ...replayRoutes,
];
