import { z } from 'zod';
import { formatNumber } from '../../i18n/formats.js';
import type { MarketConsumers } from '../markets/marketConsumers.js';
import { defineNotificationKind } from './notificationKind.js';
import { insertNotifications } from './notificationService.js';

export const redenominationNotification = defineNotificationKind({
  code: 'redenomination',
  parameters: z.object({
    coinId: z.string(),
    symbol: z.string(),
    oldUnitCount: z.string(),
    newUnitCount: z.string(),
  }),
  render: ({ coinId, symbol, oldUnitCount, newUnitCount }, { t, language }) => ({
    title: t('notifications.redenomination.title', { symbol }),
    body: t('notifications.redenomination.body', {
      symbol,
      oldUnits: formatNumber(Number(oldUnitCount), language),
      newUnits: formatNumber(Number(newUnitCount), language),
    }),
    target: { type: 'coin', coinId },
  }),
});

export const notifyRedenomination: MarketConsumers['notifyRedenomination'] = (
  transaction,
  { time, ...parameters },
  userIds,
) =>
  insertNotifications(
    transaction,
    redenominationNotification,
    userIds.map((userId) => ({ userId, parameters })),
    time,
  );
