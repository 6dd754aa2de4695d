import { eq } from 'drizzle-orm';
import type { RedenominationStep } from '../markets/marketConsumers.js';
import { convertPriceSql } from '../markets/redenomination/convertUnits.js';
import { priceAlerts } from './tables.js';

export const redenominateAlerts: RedenominationStep = async (transaction, redenomination) => {
  const rows = await transaction
    .update(priceAlerts)
    .set({
      target: convertPriceSql(priceAlerts.target, redenomination),
      firedPriceUsd: convertPriceSql(priceAlerts.firedPriceUsd, redenomination),
    })
    .where(eq(priceAlerts.coinId, redenomination.coinId))
    .returning({ userId: priceAlerts.userId });
  return rows.map(({ userId }) => userId);
};
