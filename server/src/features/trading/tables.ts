import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  doublePrecision,
  index,
  integer,
  jsonb,
  numeric,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { timestampColumn } from '../../db/columns.js';
import type { XpLine } from '../progress/schemas.js';
import { userReference } from '../accounts/userReference.js';

export const ORDER_SIDES = ['buy', 'sell'] as const;
export const TRADE_STATUSES = ['open', 'closed'] as const;

/** Created by the user's first write. Its row lock serialises that user's orders, resets and review requests. */
export const mockAccounts = pgTable(
  'mock_accounts',
  {
    userId: userReference().primaryKey(),
    cashUsdt: numeric().notNull(),
    resetCount: integer().notNull().default(0),
    resetAt: timestampColumn(),
    /** Orders since the last reset. */
    orderCount: integer().notNull().default(0),
  },
  (table) => [check('mock_accounts_cash_not_negative', sql`${table.cashUsdt} >= 0`)],
);

/** A position that a reset closed has status `closed` and no `exitPrice` or `pnlUsdt`. */
export const mockTrades = pgTable(
  'mock_trades',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: userReference(),
    coinId: text().notNull(),
    /** The account's `resetCount` at entry. The trade is archived once the account's is higher. */
    resetCount: integer().notNull(),
    status: text({ enum: TRADE_STATUSES }).notNull(),
    quantity: numeric().notNull(),
    costUsdt: numeric().notNull(),
    entryAt: timestampColumn().notNull(),
    exitPrice: numeric(),
    exitAt: timestampColumn(),
    pnlUsdt: numeric(),
    // Excursions are tracked as P/L, because a later buy changes what an earlier high or low was worth.
    maxFavorableExcursionUsdt: numeric().notNull().default('0'),
    maxFavorablePrice: numeric().notNull(),
    maxFavorableAt: timestampColumn().notNull(),
    maxAdverseExcursionUsdt: numeric().notNull().default('0'),
    maxAdversePrice: numeric().notNull(),
    maxAdverseAt: timestampColumn().notNull(),
  },
  (table) => [
    uniqueIndex('mock_trades_position_unique')
      .on(table.userId, table.coinId)
      .where(sql`${table.status} = 'open'`),
    index('mock_trades_position_coin_index')
      .on(table.coinId)
      .where(sql`${table.status} = 'open'`),
    index('mock_trades_history_index').on(table.userId, table.resetCount, table.exitAt, table.id),
  ],
);

/** A literal rather than a parameter, so that prepared statements can use the partial indexes. */
export const isOpenTrade = sql`${mockTrades.status} = 'open'`;

export interface PositionSnapshot {
  coinId: string;
  quantity: string;
  priceUsd: string;
}

export const mockOrders = pgTable(
  'mock_orders',
  {
    userId: userReference(),
    /** Created by the app, so it is unique per user only. */
    id: uuid().notNull(),
    tradeId: uuid()
      .notNull()
      .references(() => mockTrades.id, { onDelete: 'cascade' }),
    resetCount: integer().notNull(),
    /** From 1 after each reset. */
    sequenceNumber: integer().notNull(),
    side: text({ enum: ORDER_SIDES }).notNull(),
    quantity: numeric().notNull(),
    priceUsd: numeric().notNull(),
    amountUsdt: numeric().notNull(),
    filledAt: timestampColumn().notNull(),
    /** A sell at the last known quote of a coin that the feed stopped updating. */
    isAtLastQuote: boolean().notNull(),
    equityUsdt: numeric().notNull(),
    change24hPct: doublePrecision('change_24h_pct'),
    coinRank: integer(),
    bitcoinPriceUsd: numeric(),
    fearGreedValue: integer(),
    // With the state after each order, a point of the equity curve costs the same at any history length.
    cashAfterUsdt: numeric().notNull(),
    positionsAfter: jsonb().$type<PositionSnapshot[]>().notNull(),
    /** Stored so that a repeated request returns the same receipt. */
    xpLines: jsonb().$type<XpLine[]>().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.id] }),
    index('mock_orders_trade_id_index').on(table.tradeId),
    index('mock_orders_history_index').on(
      table.userId,
      table.resetCount,
      table.filledAt,
      table.sequenceNumber,
    ),
  ],
);

export type MockAccountRow = typeof mockAccounts.$inferSelect;
export type MockTradeRow = typeof mockTrades.$inferSelect;
export type MockOrderRow = typeof mockOrders.$inferSelect;
