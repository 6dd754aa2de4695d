import { z } from 'zod';
import type { Database } from '../../db/database.js';
import { Big } from '../../decimal.js';
import { formatNumber } from '../../i18n/formats.js';
import { roundQuote } from '../markets/roundQuote.js';
import { defineNotificationKind } from '../notifications/notificationKind.js';
import { insertNotifications } from '../notifications/notificationService.js';
import { loadQuote } from './orderQuote.js';
import type { MockLimitOrderRow } from './tables.js';

const CENT_DIGITS = { minimumFractionDigits: 2, maximumFractionDigits: 2 };

export const orderFillNotification = defineNotificationKind({
  code: 'mock_order_filled',
  category: 'orderFills',
  parameters: z.object({
    type: z.enum(['limit', 'stop', 'target']),
    tradeId: z.string(),
    coinId: z.string(),
    symbol: z.string(),
    priceUsd: z.string(),
    triggerPriceUsd: z.string(),
    amountUsdt: z.string(),
    pnlUsdt: z.string().nullable(),
  }),
  render(
    { type, tradeId, coinId, symbol, priceUsd, triggerPriceUsd, amountUsdt, pnlUsdt },
    { t, language, formatPrice },
  ) {
    const result = pnlUsdt === null ? 'bought' : Big(pnlUsdt).lt('0') ? 'loss' : 'gain';
    const sentences = [
      t(`notifications.mockOrder.${result}`, {
        price: formatPrice(roundQuote(priceUsd, triggerPriceUsd)),
        amount: formatNumber(Math.abs(Number(pnlUsdt ?? amountUsdt)), language, CENT_DIGITS),
      }),
    ];
    if (!Big(priceUsd).eq(triggerPriceUsd))
      sentences.push(t('notifications.mockOrder.gap', { level: formatPrice(triggerPriceUsd) }));
    return {
      title: t(`notifications.mockOrder.${type}`, { symbol }),
      body: sentences.join(' '),
      target: { type: 'coin', coinId, tradeId },
    };
  },
});

export const unfilledOrderNotification = defineNotificationKind({
  code: 'mock_order_unfilled',
  category: 'orderFills',
  parameters: z.object({
    reason: z.enum(['expired', 'rejected']),
    coinId: z.string(),
    symbol: z.string(),
    limitPriceUsd: z.string(),
  }),
  render: ({ reason, coinId, symbol, limitPriceUsd }, { t, formatPrice }) => ({
    title: t('notifications.mockOrder.unfilled', { symbol }),
    body: t(`notifications.mockOrder.${reason}`, { level: formatPrice(limitPriceUsd) }),
    target: { type: 'coin', coinId },
  }),
});

export async function notifyOfUnfilledOrder(
  transaction: Database,
  { userId, coinId, limitPriceUsd }: MockLimitOrderRow,
  reason: 'expired' | 'rejected',
  now: Date,
): Promise<void> {
  const { symbol } = await loadQuote(transaction, coinId);
  await insertNotifications(
    transaction,
    unfilledOrderNotification,
    [{ userId, parameters: { reason, coinId, symbol, limitPriceUsd } }],
    now,
  );
}
