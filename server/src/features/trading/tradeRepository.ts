import { and, desc, eq, inArray, isNotNull, lt, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../../db/database.js';
import { mockTrades, type MockAccountRow, type MockTradeRow } from './tables.js';

type TradeSortKey = [resetCount: number, exitAt: string, id: string];

/** Newest first. */
function findTradesWhere(database: Database, userId: string, condition: SQL | undefined, limit: number) {
  return database
    .select()
    .from(mockTrades)
    .where(and(eq(mockTrades.userId, userId), condition))
    .orderBy(desc(mockTrades.resetCount), desc(mockTrades.exitAt), desc(mockTrades.id))
    .limit(limit);
}

export function findClosedTrades(
  database: Database,
  account: MockAccountRow,
  { isArchived, before, limit }: { isArchived: boolean; before?: TradeSortKey; limit: number },
): Promise<MockTradeRow[]> {
  const condition = and(
    isNotNull(mockTrades.exitAt),
    (isArchived ? lt : eq)(mockTrades.resetCount, account.resetCount),
    before && sql`(${mockTrades.resetCount}, ${mockTrades.exitAt}, ${mockTrades.id}) < ${before}`,
  );
  return findTradesWhere(database, account.userId, condition, limit);
}

/** The latest trades that a sell closed, archived ones included. */
export const findSoldTrades = (database: Database, userId: string, limit: number): Promise<MockTradeRow[]> =>
  findTradesWhere(database, userId, isNotNull(mockTrades.pnlUsdt), limit);

export const findTradesByIds = (database: Database, userId: string, ids: string[]): Promise<MockTradeRow[]> =>
  findTradesWhere(database, userId, inArray(mockTrades.id, ids), ids.length);
