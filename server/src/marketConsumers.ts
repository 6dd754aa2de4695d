import { evaluateAlerts } from './features/alerts/evaluateAlerts.js';
import { redenominateAlerts } from './features/alerts/redenominateAlerts.js';
import { createAlertTrackingCondition } from './features/alerts/trackingCondition.js';
import type { MarketConsumers } from './features/markets/marketConsumers.js';
import { notifyRedenomination } from './features/notifications/redenominationNotification.js';
import { redenominateTransactions } from './features/portfolio/redenominateTransactions.js';
import { createHoldingTrackingCondition } from './features/portfolio/trackingCondition.js';
import { trackExcursions } from './features/trading/excursions.js';
import { createPositionTrackingCondition } from './features/trading/trackingCondition.js';
import { createWatchlistTrackingCondition } from './features/watchlist/trackingCondition.js';

export const marketConsumers: MarketConsumers = {
  snapshotSteps: [trackExcursions, evaluateAlerts],
  redenominationSteps: [redenominateAlerts, redenominateTransactions],
  notifyRedenomination,
  trackingConditions: [
    createPositionTrackingCondition,
    createWatchlistTrackingCondition,
    createHoldingTrackingCondition,
    createAlertTrackingCondition,
  ],
};
