import { priceAlertNotification } from './features/alerts/priceAlertNotification.js';
import { breakingNewsNotification } from './features/news/breaking/breakingNewsNotification.js';
import type { NotificationKind } from './features/notifications/notificationKind.js';
import { redenominationNotification } from './features/notifications/redenominationNotification.js';
import { orderFillNotification, unfilledOrderNotification } from './features/trading/orderNotifications.js';

export const notificationKinds: NotificationKind[] = [
  priceAlertNotification,
  redenominationNotification,
  breakingNewsNotification,
  orderFillNotification,
  unfilledOrderNotification,
];
