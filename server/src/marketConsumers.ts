import { evaluateAlerts } from './features/alerts/evaluateAlerts.js';
import { redenominateAlerts } from './features/alerts/redenominateAlerts.js';
import { createAlertTrackingCondition } from './features/alerts/trackingCondition.js';
import type { MarketConsumers } from './features/markets/marketConsumers.js';
import { notifyRedenomination } from './features/notifications/redenominationNotification.js';
import { redenominateTransactions } from './features/portfolio/redenominateTransactions.js';
import { createHoldingTrackingCondition } from './features/portfolio/trackingCondition.js';
import { recordPriceExtremes } from './features/trading/priceExtremes.js';
import { redenominateTrades } from './features/trading/redenominateTrades.js';
import { triggerOrders } from './features/trading/triggers/triggerOrders.js';
import {
  createLimitOrderTrackingCondition,
  createPositionTrackingCondition,
} from './features/trading/trackingCondition.js';
import { createWatchlistTrackingCondition } from './features/watchlist/trackingCondition.js';

export const marketConsumers: MarketConsumers = {
  snapshotSteps: [triggerOrders, recordPriceExtremes, evaluateAlerts],
  redenominationSteps: [redenominateAlerts, redenominateTransactions, redenominateTrades],
  notifyRedenomination,
  trackingConditions: [
    createPositionTrackingCondition,
    createLimitOrderTrackingCondition,
    createWatchlistTrackingCondition,
    createHoldingTrackingCondition,
    createAlertTrackingCondition,
  ],
};
