import { z } from 'zod';
import { defineNotificationKind } from '../notifications/notificationKind.js';
import { ALERT_DIRECTIONS } from './tables.js';

const parametersSchema = z.object({
  coinId: z.string(),
  symbol: z.string(),
  name: z.string(),
  direction: z.enum(ALERT_DIRECTIONS),
  target: z.string(),
  priceUsd: z.string(),
});

export type PriceAlertParameters = z.infer<typeof parametersSchema>;

export const priceAlertNotification = defineNotificationKind({
  code: 'price_alert',
  category: 'priceAlerts',
  parameters: parametersSchema,
  render: (alert, { t, formatPrice, formatTime, createdAt }) => ({
    title: t(`notifications.priceAlert.${alert.direction}`, {
      symbol: alert.symbol,
      target: formatPrice(alert.target),
    }),
    body: t('notifications.priceAlert.body', {
      name: alert.name,
      price: formatPrice(alert.priceUsd),
      time: formatTime(createdAt),
    }),
    target: { type: 'coin', coinId: alert.coinId },
  }),
});
