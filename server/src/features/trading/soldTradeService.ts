import { and, between, eq, gt, gte, inArray, isNotNull, lt, max, ne, sql } from 'drizzle-orm';
import type { Database } from '../../db/database.js';
import { mockOrders, mockTrades, type MockTradeRow } from './tables.js';

export { findSoldTrades, findTradesByIds } from './tradeRepository.js';

/** Oldest first. `minCostUsdt` applies to the cost in cents, since a buy's quantity is rounded down. */
export function findTradesSoldAfter(
  database: Database,
  userId: string,
  { after, minCostUsdt, limit }: { after: Date; minCostUsdt: number; limit: number },
): Promise<MockTradeRow[]> {
  return database
    .select()
    .from(mockTrades)
    .where(
      and(
        eq(mockTrades.userId, userId),
        gt(mockTrades.exitAt, after),
        isNotNull(mockTrades.pnlUsdt),
        gte(sql`round(${mockTrades.costUsdt}, 2)`, minCostUsdt),
      ),
    )
    .orderBy(mockTrades.exitAt, mockTrades.id)
    .limit(limit);
}

/** The losing trades that closed from `from` to `to`, oldest first. */
export async function findLossExits(database: Database, userId: string, from: Date, to: Date) {
  const rows = await database
    .select({ tradeId: mockTrades.id, exitAt: mockTrades.exitAt })
    .from(mockTrades)
    .where(
      and(eq(mockTrades.userId, userId), between(mockTrades.exitAt, from, to), lt(mockTrades.pnlUsdt, '0')),
    )
    .orderBy(mockTrades.exitAt);
  return rows.flatMap(({ tradeId, exitAt }) => (exitAt ? [{ tradeId, exitAt }] : []));
}

/** The orders of `tradeIds` with their market context, in the order of their fills. */
export function findOrdersOfTrades(database: Database, tradeIds: string[]) {
  const { tradeId, side, filledAt, quantity, priceUsd, amountUsdt, equityUsdt } = mockOrders;
  const { change24hPct, coinRank, bitcoinPriceUsd, fearGreedValue } = mockOrders;
  const marketContext = { change24hPct, coinRank, bitcoinPriceUsd, fearGreedValue };
  return database
    .select({ tradeId, side, filledAt, quantity, priceUsd, amountUsdt, equityUsdt, ...marketContext })
    .from(mockOrders)
    .where(inArray(tradeId, tradeIds))
    .orderBy(mockOrders.sequenceNumber);
}

/** By trade id, the amount of the user's largest buy for another trade in the `windowMs` after that trade's exit. */
export async function findMaxNextBuys(database: Database, tradeIds: string[], windowMs: number) {
  const { id, userId, resetCount, exitAt } = mockTrades;
  const rows = await database
    .select({ id, amountUsdt: max(mockOrders.amountUsdt) })
    .from(mockTrades)
    .innerJoin(
      mockOrders,
      and(
        eq(mockOrders.userId, userId),
        // A reset can fall within the window. Listing both counts lets the index restrict `filledAt`.
        sql`${mockOrders.resetCount} = ANY(ARRAY[${resetCount}, ${resetCount} + 1])`,
        between(mockOrders.filledAt, exitAt, sql`${exitAt} + ${windowMs} * interval '1 millisecond'`),
        eq(mockOrders.side, 'buy'),
        ne(mockOrders.tradeId, id),
      ),
    )
    .where(inArray(id, tradeIds))
    .groupBy(id);
  return new Map(rows.map((row) => [row.id, Number(row.amountUsdt)]));
}
