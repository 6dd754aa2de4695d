import { and, eq, inArray, sql, type SQLWrapper } from 'drizzle-orm';
import type { RedenominationStep } from '../markets/marketConsumers.js';
import { convertPriceSql, convertQuantitySql } from '../markets/redenomination/convertUnits.js';
import { mockLimitOrders, mockOrders, mockOrderTriggers, mockTrades, priceExtremes } from './tables.js';

/** Restates every quantity and price of the coin, closed trades included. No amount in USDT changes. */
export const redenominateTrades: RedenominationStep = async (transaction, redenomination) => {
  const { coinId } = redenomination;
  const convertPrice = (price: SQLWrapper) => convertPriceSql(price, redenomination);
  const convertQuantity = (quantity: SQLWrapper) => convertQuantitySql(quantity, redenomination);

  const trades = await transaction
    .update(mockTrades)
    .set({
      quantity: convertQuantity(mockTrades.quantity),
      exitPrice: convertPrice(mockTrades.exitPrice),
      stopPriceUsd: convertPrice(mockTrades.stopPriceUsd),
      firstStopPriceUsd: convertPrice(mockTrades.firstStopPriceUsd),
      targetPriceUsd: convertPrice(mockTrades.targetPriceUsd),
      maxFavorablePrice: convertPrice(mockTrades.maxFavorablePrice),
      maxAdversePrice: convertPrice(mockTrades.maxAdversePrice),
    })
    .where(eq(mockTrades.coinId, coinId))
    .returning({ userId: mockTrades.userId, status: mockTrades.status });

  const limitOrders = await transaction
    .update(mockLimitOrders)
    .set({
      limitPriceUsd: convertPrice(mockLimitOrders.limitPriceUsd),
      stopPriceUsd: convertPrice(mockLimitOrders.stopPriceUsd),
      targetPriceUsd: convertPrice(mockLimitOrders.targetPriceUsd),
    })
    .where(and(eq(mockLimitOrders.coinId, coinId), eq(mockLimitOrders.status, 'waiting')))
    .returning({ userId: mockLimitOrders.userId });

  const selectTradeColumn = (column: typeof mockTrades.id | typeof mockTrades.userId) =>
    transaction.select({ column }).from(mockTrades).where(eq(mockTrades.coinId, coinId));

  await transaction
    .update(mockOrders)
    .set({
      quantity: convertQuantity(mockOrders.quantity),
      priceUsd: convertPrice(mockOrders.priceUsd),
      triggerPriceUsd: convertPrice(mockOrders.triggerPriceUsd),
    })
    .where(inArray(mockOrders.tradeId, selectTradeColumn(mockTrades.id)));

  // The equity curve values these quantities at the stored price history, which is converted too.
  const convertedPosition = sql`position || jsonb_build_object(
    'quantity', ${convertQuantity(sql`(position ->> 'quantity')::numeric`)}::text,
    'priceUsd', ${convertPrice(sql`(position ->> 'priceUsd')`)}::text)`;
  await transaction
    .update(mockOrders)
    .set({
      positionsAfter: sql`(
        SELECT jsonb_agg(CASE WHEN position ->> 'coinId' = ${coinId} THEN ${convertedPosition} ELSE position END)
        FROM jsonb_array_elements(${mockOrders.positionsAfter}) AS position)`,
    })
    .where(
      and(
        inArray(mockOrders.userId, selectTradeColumn(mockTrades.userId)),
        sql`${mockOrders.positionsAfter} @> ${JSON.stringify([{ coinId }])}::jsonb`,
      ),
    );

  for (const table of [mockOrderTriggers, priceExtremes])
    await transaction
      .update(table)
      .set({ priceUsd: convertPrice(table.priceUsd) })
      .where(eq(table.coinId, coinId));

  return [...trades.filter(({ status }) => status === 'open'), ...limitOrders].map(({ userId }) => userId);
};
