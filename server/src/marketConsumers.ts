import { evaluateAlerts } from './features/alerts/evaluateAlerts.js';
import { createAlertTrackingCondition } from './features/alerts/trackingCondition.js';
import type { MarketConsumers } from './features/markets/marketConsumers.js';
import { createHoldingTrackingCondition } from './features/portfolio/trackingCondition.js';
import { trackExcursions } from './features/trading/excursions.js';
import { createPositionTrackingCondition } from './features/trading/trackingCondition.js';
import { createWatchlistTrackingCondition } from './features/watchlist/trackingCondition.js';

export const marketConsumers: MarketConsumers = {
  snapshotSteps: [trackExcursions, evaluateAlerts],
  trackingConditions: [
    createPositionTrackingCondition,
    createWatchlistTrackingCondition,
    createHoldingTrackingCondition,
    createAlertTrackingCondition,
  ],
};
