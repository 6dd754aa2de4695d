import { and, eq, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Database } from '../../db/database.js';
import { isOpenTrade, mockTrades } from './tables.js';

const getPnlUsdt = (priceUsd: SQLWrapper) =>
  sql`trim_scale(${priceUsd} * ${mockTrades.quantity} - ${mockTrades.costUsdt})`;

/** The column values that record `priceUsd` at `time` if it is a position's best or worst moment so far. */
export function createExcursionUpdate(priceUsd: SQLWrapper, time: SQL) {
  const pnlUsdt = getPnlUsdt(priceUsd);
  const isBest = sql`${pnlUsdt} > ${mockTrades.maxFavorableExcursionUsdt}`;
  const isWorst = sql`${pnlUsdt} < ${mockTrades.maxAdverseExcursionUsdt}`;
  const returnPct = sql`100 * ${pnlUsdt} / ${mockTrades.costUsdt}`;
  return {
    maxFavorableReturnPct: sql`CASE WHEN ${isBest} THEN ${returnPct} ELSE ${mockTrades.maxFavorableReturnPct} END`,
    maxAdverseReturnPct: sql`CASE WHEN ${isWorst} THEN ${returnPct} ELSE ${mockTrades.maxAdverseReturnPct} END`,
    worstReturnPct: sql`least(${returnPct}, ${mockTrades.worstReturnPct})`,
    maxFavorableExcursionUsdt: sql`greatest(${pnlUsdt}, ${mockTrades.maxFavorableExcursionUsdt})`,
    maxFavorablePrice: sql`CASE WHEN ${isBest} THEN ${priceUsd} ELSE ${mockTrades.maxFavorablePrice} END`,
    maxFavorableAt: sql`CASE WHEN ${isBest} THEN ${time} ELSE ${mockTrades.maxFavorableAt} END`,
    maxAdverseExcursionUsdt: sql`least(${pnlUsdt}, ${mockTrades.maxAdverseExcursionUsdt})`,
    maxAdversePrice: sql`CASE WHEN ${isWorst} THEN ${priceUsd} ELSE ${mockTrades.maxAdversePrice} END`,
    maxAdverseAt: sql`CASE WHEN ${isWorst} THEN ${time} ELSE ${mockTrades.maxAdverseAt} END`,
  };
}

/** A snapshot step: writes only the positions that reach a new best or worst P/L. */
export async function trackExcursions(
  transaction: Database,
  { quotedAt, priceChanges }: { quotedAt: Date; priceChanges: { coinId: string; priceUsd: string }[] },
): Promise<void> {
  const quotes = sql`json_to_recordset(${JSON.stringify(priceChanges)}::json) AS quote ("coinId" text, "priceUsd" numeric)`;
  const priceUsd = sql`quote."priceUsd"`;
  const extremes = transaction
    .select({ tradeId: mockTrades.id, priceUsd: priceUsd.as('extreme_price_usd') })
    .from(mockTrades)
    .innerJoin(quotes, sql`quote."coinId" = ${mockTrades.coinId}`)
    .where(
      and(
        isOpenTrade,
        sql`${getPnlUsdt(priceUsd)} NOT BETWEEN ${mockTrades.maxAdverseExcursionUsdt} AND ${mockTrades.maxFavorableExcursionUsdt}`,
      ),
    )
    // Waiting for a position that an order or a reset has locked would delay every price, and could deadlock.
    .for('no key update', { of: mockTrades, skipLocked: true })
    .as('extremes');

  await transaction
    .update(mockTrades)
    .set(createExcursionUpdate(extremes.priceUsd, sql`${quotedAt}::timestamptz`))
    .from(extremes)
    .where(eq(mockTrades.id, extremes.tradeId));
}
