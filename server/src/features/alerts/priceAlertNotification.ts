import { z } from 'zod';
import { Big } from '../../decimal.js';
import { currencySchema } from '../markets/exchangeRates/currencies.js';
import { defineNotificationKind } from '../notifications/notificationKind.js';
import { ALERT_DIRECTIONS } from './tables.js';

const CONVERTED_SIGNIFICANT_DIGIT_COUNT = 5;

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

/** A converted price is rounded away from the target, so that it never appears on the wrong side of it. */
function getShownPrice({ currency = 'USD', price, priceUsd, direction }: PriceAlertParameters): string {
  if (currency === 'USD' || price === undefined) return priceUsd;
  const value = new Big(price);
  const fractionDigitCount = Math.max(2, CONVERTED_SIGNIFICANT_DIGIT_COUNT - 1 - value.e);
  return value.round(fractionDigitCount, direction === 'above' ? Big.roundUp : Big.roundDown).toFixed();
}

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
      price: formatPrice(getShownPrice(alert), alert.currency),
      time: formatTime(createdAt),
    }),
    target: { type: 'coin', coinId: alert.coinId },
  }),
});
