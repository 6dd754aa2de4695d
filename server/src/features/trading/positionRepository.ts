import { and, eq } from 'drizzle-orm';
import type { Database } from '../../db/database.js';
import { getSingleRow } from '../../db/rows.js';
import { mockTrades, openTradeCondition, type MockTradeRow } from './tables.js';

export const findPositions = (database: Database, userId: string): Promise<MockTradeRow[]> =>
  database
    .select()
    .from(mockTrades)
    .where(and(eq(mockTrades.userId, userId), openTradeCondition))
    .orderBy(mockTrades.entryAt, mockTrades.id);

export async function insertTrade(
  transaction: Database,
  trade: typeof mockTrades.$inferInsert,
): Promise<MockTradeRow> {
  return getSingleRow(await transaction.insert(mockTrades).values(trade).returning());
}

/** Writes the columns that can change, and returns `trade`. */
export async function updateTrade(transaction: Database, trade: MockTradeRow): Promise<MockTradeRow> {
  const { id, userId, coinId, resetCount, entryAt, ...columns } = trade;
  await transaction.update(mockTrades).set(columns).where(eq(mockTrades.id, id));
  return trade;
}
