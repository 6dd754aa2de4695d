import { and, between, eq, gt, gte, inArray, isNotNull, lt, sql } from 'drizzle-orm';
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
