import { and, eq, sql } from 'drizzle-orm';
import type { Database } from '../../db/database.js';
import { prepareOnce } from '../../db/prepareOnce.js';
import { getSingleRow } from '../../db/rows.js';
import { createExcursionUpdate } from './excursions.js';
import { isOpenTrade, mockTrades, type MockTradeRow } from './tables.js';

const { placeholder } = sql;

const getPositionsQuery = prepareOnce((database) =>
  database
    .select()
    .from(mockTrades)
    .where(and(eq(mockTrades.userId, placeholder('userId')), isOpenTrade))
    .orderBy(mockTrades.entryAt, mockTrades.id)
    .prepare('select_positions'),
);

export const findPositions = (database: Database, userId: string): Promise<MockTradeRow[]> =>
  getPositionsQuery(database).execute({ userId });

const getUpsertQuery = prepareOnce((database) =>
  database
    .insert(mockTrades)
    .values({
      userId: placeholder('userId'),
      coinId: placeholder('coinId'),
      resetCount: placeholder('resetCount'),
      status: 'open',
      quantity: placeholder('quantity'),
      costUsdt: placeholder('costUsdt'),
      entryAt: placeholder('filledAt'),
      maxFavorablePrice: placeholder('priceUsd'),
      maxFavorableAt: placeholder('filledAt'),
      maxAdversePrice: placeholder('priceUsd'),
      maxAdverseAt: placeholder('filledAt'),
    })
    .onConflictDoUpdate({
      target: [mockTrades.userId, mockTrades.coinId],
      targetWhere: isOpenTrade,
      set: {
        quantity: sql`trim_scale(${mockTrades.quantity} + excluded.quantity)`,
        costUsdt: sql`trim_scale(${mockTrades.costUsdt} + excluded.cost_usdt)`,
      },
    })
    .returning()
    .prepare('upsert_position'),
);

type Fill = { priceUsd: string; filledAt: Date };

/** Opens a position, or joins the buy to the open one. */
export async function addToPosition(
  transaction: Database,
  buy: Fill & Pick<MockTradeRow, 'userId' | 'coinId' | 'resetCount' | 'quantity' | 'costUsdt'>,
): Promise<MockTradeRow> {
  return getSingleRow(await getUpsertQuery(transaction).execute(buy));
}

const getCloseQuery = prepareOnce((database) => {
  const exitPrice = sql`${placeholder('priceUsd')}::numeric`;
  const exitAt = sql`${placeholder('filledAt')}::timestamptz`;
  return database
    .update(mockTrades)
    .set({
      status: 'closed',
      exitPrice,
      exitAt,
      pnlUsdt: sql`${placeholder('pnlUsdt')}`,
      ...createExcursionUpdate(exitPrice, exitAt),
    })
    .where(eq(mockTrades.id, placeholder('tradeId')))
    .returning()
    .prepare('close_position');
});

export async function closePosition(
  transaction: Database,
  sell: Fill & { tradeId: string; pnlUsdt: string },
): Promise<MockTradeRow> {
  return getSingleRow(await getCloseQuery(transaction).execute(sell));
}

export async function closePositionsWithoutPnl(transaction: Database, userId: string, exitAt: Date) {
  await transaction
    .update(mockTrades)
    .set({ status: 'closed', exitAt })
    .where(and(eq(mockTrades.userId, userId), isOpenTrade));
}
