import { z } from 'zod';
import { currencySchema } from '../markets/exchangeRates/currencies.js';
import { roundQuote } from '../markets/roundQuote.js';
import { defineNotificationKind } from '../notifications/notificationKind.js';
import { ALERT_DIRECTIONS } from './tables.js';

const parametersSchema = z.object({
  coinId: z.string(),
  symbol: z.string(),
  name: z.string(),
  direction: z.enum(ALERT_DIRECTIONS),
  target: z.string(),
  priceUsd: z.string(),
  /** The currency of `target` and `price`. The first release's rows lack both fields, and are in USD. */
  currency: currencySchema.optional(),
  price: z.string().optional(),
});

export type PriceAlertParameters = z.infer<typeof parametersSchema>;

export const priceAlertNotification = defineNotificationKind({
  code: 'price_alert',
  category: 'priceAlerts',
  parameters: parametersSchema,
  render: (alert, { t, formatPrice, formatTime, createdAt }) => ({
    title: t(`notifications.priceAlert.${alert.direction}`, {
      symbol: alert.symbol,
      target: formatPrice(alert.target, alert.currency),
    }),
    body: t('notifications.priceAlert.body', {
      name: alert.name,
      price: formatPrice(roundQuote(alert.price ?? alert.priceUsd, alert.target), alert.currency),
      time: formatTime(createdAt),
    }),
    target: { type: 'coin', coinId: alert.coinId },
  }),
});
