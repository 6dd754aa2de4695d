import { and, desc, eq, sql } from 'drizzle-orm';
import type { Database } from '../../db/database.js';
import { prepareOnce } from '../../db/prepareOnce.js';
import { mockAccounts, mockOrders, mockTrades, type MockAccountRow, type MockOrderRow } from './tables.js';

const { placeholder } = sql;

const getOrderQuery = prepareOnce((database) =>
  database
    .select({ order: mockOrders, trade: mockTrades })
    .from(mockOrders)
    .innerJoin(mockTrades, eq(mockTrades.id, mockOrders.tradeId))
    .where(and(eq(mockOrders.userId, placeholder('userId')), eq(mockOrders.id, placeholder('id'))))
    .prepare('select_mock_order'),
);

export async function findOrderWithTrade(database: Database, userId: string, id: string) {
  const [row] = await getOrderQuery(database).execute({ userId, id });
  return row;
}

const getInsertQuery = prepareOnce((database) => {
  const accountUpdate = database.$with('account_update').as(
    database
      .update(mockAccounts)
      .set({
        cashUsdt: sql`${placeholder('cashAfterUsdt')}`,
        orderCount: sql`${placeholder('sequenceNumber')}`,
      })
      .where(eq(mockAccounts.userId, placeholder('userId'))),
  );
  return database
    .with(accountUpdate)
    .insert(mockOrders)
    .values({
      userId: placeholder('userId'),
      id: placeholder('id'),
      tradeId: placeholder('tradeId'),
      resetCount: placeholder('resetCount'),
      sequenceNumber: placeholder('sequenceNumber'),
      side: placeholder('side'),
      quantity: placeholder('quantity'),
      priceUsd: placeholder('priceUsd'),
      amountUsdt: placeholder('amountUsdt'),
      filledAt: placeholder('filledAt'),
      isAtLastQuote: placeholder('isAtLastQuote'),
      equityUsdt: placeholder('equityUsdt'),
      change24hPct: placeholder('change24hPct'),
      coinRank: placeholder('coinRank'),
      bitcoinPriceUsd: placeholder('bitcoinPriceUsd'),
      fearGreedValue: placeholder('fearGreedValue'),
      cashAfterUsdt: placeholder('cashAfterUsdt'),
      positionsAfter: placeholder('positionsAfter'),
      xpLines: placeholder('xpLines'),
    })
    .prepare('insert_mock_order');
});

/** Also sets the account's cash and order count to the order's, in the same statement. */
export async function insertOrder(transaction: Database, order: MockOrderRow): Promise<void> {
  await getInsertQuery(transaction).execute(order);
}

const isOrderSinceReset = ({ userId, resetCount }: MockAccountRow) =>
  and(eq(mockOrders.userId, userId), eq(mockOrders.resetCount, resetCount));

export async function findFirstOrder(database: Database, account: MockAccountRow) {
  const [order] = await database
    .select({ filledAt: mockOrders.filledAt, bitcoinPriceUsd: mockOrders.bitcoinPriceUsd })
    .from(mockOrders)
    .where(isOrderSinceReset(account))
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
    .where(isOrderSinceReset(account))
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
