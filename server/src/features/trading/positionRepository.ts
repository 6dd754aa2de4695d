import { and, eq, sql } from 'drizzle-orm';
import type { Database } from '../../db/database.js';
import { getSingleRow } from '../../db/rows.js';
import { createExcursionUpdate } from './excursions.js';
import { isOpenTrade, mockTrades, type MockTradeRow } from './tables.js';

export const findPositions = (database: Database, userId: string): Promise<MockTradeRow[]> =>
  database
    .select()
    .from(mockTrades)
    .where(and(eq(mockTrades.userId, userId), isOpenTrade))
    .orderBy(mockTrades.entryAt, mockTrades.id);

type Fill = { priceUsd: string; filledAt: Date };

/** Opens a position, or joins the buy to the open one. */
export async function addToPosition(
  transaction: Database,
  {
    priceUsd,
    filledAt,
    ...buy
  }: Fill & Pick<MockTradeRow, 'userId' | 'coinId' | 'resetCount' | 'quantity' | 'costUsdt'>,
): Promise<MockTradeRow> {
  const rows = await transaction
    .insert(mockTrades)
    .values({
      ...buy,
      status: 'open',
      entryAt: filledAt,
      maxFavorablePrice: priceUsd,
      maxFavorableAt: filledAt,
      maxAdversePrice: priceUsd,
      maxAdverseAt: filledAt,
    })
    .onConflictDoUpdate({
      target: [mockTrades.userId, mockTrades.coinId],
      targetWhere: isOpenTrade,
      set: {
        quantity: sql`trim_scale(${mockTrades.quantity} + excluded.quantity)`,
        costUsdt: sql`trim_scale(${mockTrades.costUsdt} + excluded.cost_usdt)`,
      },
    })
    .returning();
  return getSingleRow(rows);
}

export async function closePosition(
  transaction: Database,
  { tradeId, pnlUsdt, priceUsd, filledAt }: Fill & { tradeId: string; pnlUsdt: string },
): Promise<MockTradeRow> {
  const rows = await transaction
    .update(mockTrades)
    .set({
      status: 'closed', exitReason: 'manual',
      exitPrice: priceUsd,
      exitAt: filledAt,
      pnlUsdt,
      ...createExcursionUpdate(sql`${priceUsd}::numeric`, sql`${filledAt}::timestamptz`),
    })
    .where(eq(mockTrades.id, tradeId))
    .returning();
  return getSingleRow(rows);
}

export async function closePositionsWithoutPnl(transaction: Database, userId: string, exitAt: Date) {
  await transaction
    .update(mockTrades)
    .set({ status: 'closed', exitReason: 'reset', exitAt })
    .where(and(eq(mockTrades.userId, userId), isOpenTrade));
}
