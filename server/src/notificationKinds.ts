import { priceAlertNotification } from './features/alerts/priceAlertNotification.js';
import { breakingNewsNotification } from './features/news/breaking/breakingNewsNotification.js';
import type { NotificationKind } from './features/notifications/notificationKind.js';
import { redenominationNotification } from './features/notifications/redenominationNotification.js';

export const notificationKinds: NotificationKind[] = [
  priceAlertNotification,
  redenominationNotification,
  breakingNewsNotification,
];
