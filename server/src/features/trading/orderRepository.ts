import { and, desc, eq } from 'drizzle-orm';
import type { Database } from '../../db/database.js';
import { getSingleRow } from '../../db/rows.js';
import { mockOrders, mockTrades, type MockAccountRow, type MockOrderRow } from './tables.js';

/** The trade has its own statement, because every new order looks for its id here and finds nothing. */
export async function findOrderWithTrade(database: Database, userId: string, id: string) {
  const [order] = await database
    .select()
    .from(mockOrders)
    .where(and(eq(mockOrders.userId, userId), eq(mockOrders.id, id)));
  if (!order) return undefined;
  return {
    order,
    trade: getSingleRow(await database.select().from(mockTrades).where(eq(mockTrades.id, order.tradeId))),
  };
}

export async function insertOrder(transaction: Database, order: MockOrderRow): Promise<void> {
  await transaction.insert(mockOrders).values(order);
}

const createSinceResetCondition = ({ userId, resetCount }: MockAccountRow) =>
  and(eq(mockOrders.userId, userId), eq(mockOrders.resetCount, resetCount));

export async function findFirstOrder(database: Database, account: MockAccountRow) {
  const [order] = await database
    .select({ filledAt: mockOrders.filledAt, bitcoinPriceUsd: mockOrders.bitcoinPriceUsd })
    .from(mockOrders)
    .where(createSinceResetCondition(account))
    .orderBy(mockOrders.filledAt, mockOrders.sequenceNumber)
    .limit(1);
  return order;
}

/** Newest first. `pnlUsdt` is that of the order's trade. */
export function findRecentOrders(database: Database, account: MockAccountRow, limit: number) {
  return database
    .select({
      side: mockOrders.side,
      amountUsdt: mockOrders.amountUsdt,
      filledAt: mockOrders.filledAt,
      pnlUsdt: mockTrades.pnlUsdt,
    })
    .from(mockOrders)
    .innerJoin(mockTrades, eq(mockTrades.id, mockOrders.tradeId))
    .where(createSinceResetCondition(account))
    .orderBy(desc(mockOrders.filledAt), desc(mockOrders.sequenceNumber))
    .limit(limit);
}

export function findTradeOrders(database: Database, tradeId: string, limit: number): Promise<MockOrderRow[]> {
  return database
    .select()
    .from(mockOrders)
    .where(eq(mockOrders.tradeId, tradeId))
    .orderBy(mockOrders.sequenceNumber)
    .limit(limit);
}
