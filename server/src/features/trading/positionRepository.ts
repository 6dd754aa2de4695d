import { and, eq } from 'drizzle-orm';
import type { Database } from '../../db/database.js';
import { getSingleRow, pickChangedColumns } from '../../db/rows.js';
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

/** Writes the columns in which `trade` differs from `stored`, and returns `trade`. */
export async function updateTrade(
  transaction: Database,
  stored: MockTradeRow,
  trade: MockTradeRow,
): Promise<MockTradeRow> {
  const changes = pickChangedColumns(stored, trade);
  if (changes) await transaction.update(mockTrades).set(changes).where(eq(mockTrades.id, stored.id));
  return trade;
}
