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
export const ORDER_TYPES = ['market', 'limit', 'stop', 'target'] as const;
export const TRADE_STATUSES = ['open', 'closed'] as const;
export const EXIT_REASONS = ['manual', 'stop', 'target', 'reset'] as const;
export const SETUP_TAGS = ['breakout', 'dip', 'trend', 'news', 'other'] as const;

/** The exit plan and the journal entry that a buy can carry. */
const createPlanColumns = () => ({
  stopPriceUsd: numeric(),
  targetPriceUsd: numeric(),
  setupTag: text({ enum: SETUP_TAGS }),
  entryNote: text(),
});

/** Created by the user's first write. */
export const mockAccounts = pgTable(
  'mock_accounts',
  {
    userId: userReference().primaryKey(),
    cashUsdt: numeric().notNull(),
    resetCount: integer().notNull().default(0),
    resetAt: timestampColumn(),
    /** The id of the request for the last reset, if it had one. */
    resetRequestId: uuid(),
    lastOrderAt: timestampColumn(),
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
    exitReason: text({ enum: EXIT_REASONS }),
    ...createPlanColumns(),
    exitNote: text(),
    firstStopPriceUsd: numeric(),
    /** True once a quote since the first stop was set has been at or below it. */
    wasFirstStopReached: boolean().notNull().default(false),
    wasStopLowered: boolean().notNull().default(false),
    wasStopRemoved: boolean().notNull().default(false),
    // Each excursion stores its P/L and return, because a later buy changes the quantity and cost that they derive from.
    maxFavorableExcursionUsdt: numeric().notNull().default('0'),
    maxFavorableReturnPct: doublePrecision().notNull().default(0),
    maxFavorablePrice: numeric().notNull(),
    maxFavorableAt: timestampColumn().notNull(),
    maxAdverseExcursionUsdt: numeric().notNull().default('0'),
    maxAdverseReturnPct: doublePrecision().notNull().default(0),
    maxAdversePrice: numeric().notNull(),
    maxAdverseAt: timestampColumn().notNull(),
    /** The lowest return. With several buys it can precede the lowest P/L. */
    worstReturnPct: doublePrecision().notNull().default(0),
    /**
     * The quote time of the latest buy or change of the exit plan; null for a buy of release 1. The stored excursions
     * of an open position omit later quotes, which are in `priceExtremes`.
     */
    excursionsQuotedAt: timestampColumn(),
  },
  (table) => [
    uniqueIndex('mock_trades_position_unique')
      .on(table.userId, table.coinId)
      .where(sql`${table.status} = 'open'`),
    index('mock_trades_position_coin_index')
      .on(table.coinId)
      .where(sql`${table.status} = 'open'`),
    index('mock_trades_stop_index')
      .on(table.coinId, table.stopPriceUsd)
      .where(sql`${table.status} = 'open' AND ${table.stopPriceUsd} IS NOT NULL`),
    index('mock_trades_target_index')
      .on(table.coinId, table.targetPriceUsd)
      .where(sql`${table.status} = 'open' AND ${table.targetPriceUsd} IS NOT NULL`),
    index('mock_trades_history_index').on(table.userId, table.resetCount, table.exitAt, table.id),
    // Covers the statistics, which would otherwise read one table page for each of a user's trades.
    index('mock_trades_results_index')
      .on(
        table.userId,
        table.resetCount,
        table.exitAt,
        table.pnlUsdt,
        table.coinId,
        table.setupTag,
        table.exitReason,
        table.id,
      )
      .where(sql`${table.pnlUsdt} IS NOT NULL`),
  ],
);

/** A literal, so that the partial indexes apply. */
export const openTradeCondition = sql`${mockTrades.status} = 'open'`;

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
    type: text({ enum: ORDER_TYPES }).notNull().default('market'),
    /** The limit, stop or target that triggered the order. */
    triggerPriceUsd: numeric(),
    /** True from a triggered fill until its notification has been inserted. */
    isNotificationPending: boolean().notNull().default(false),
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
    index('mock_orders_pending_notification_index')
      .on(table.filledAt)
      .where(sql`${table.isNotificationPending}`),
    index('mock_orders_history_index').on(
      table.userId,
      table.resetCount,
      table.filledAt,
      table.sequenceNumber,
      // Covers the drawdown.
      table.equityUsdt,
    ),
  ],
);

export const mockLimitOrders = pgTable(
  'mock_limit_orders',
  {
    userId: userReference(),
    /** Created by the app, so it is unique per user only. */
    id: uuid().notNull(),
    coinId: text().notNull(),
    status: text({ enum: ['waiting', 'filled', 'canceled', 'expired', 'rejected'] }).notNull(),
    limitPriceUsd: numeric().notNull(),
    amountUsdt: numeric().notNull(),
    ...createPlanColumns(),
    createdAt: timestampColumn().notNull(),
    expiresAt: timestampColumn().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.id] }),
    index('mock_limit_orders_user_index')
      .on(table.userId)
      .where(sql`${table.status} = 'waiting'`),
    index('mock_limit_orders_limit_index')
      .on(table.coinId, table.limitPriceUsd)
      .where(sql`${table.status} = 'waiting'`),
    index('mock_limit_orders_expiry_index')
      .on(table.expiresAt)
      .where(sql`${table.status} = 'waiting'`),
  ],
);

/** An exit plan or limit order whose level a quote has reached. The snapshot inserts the row and the fill deletes it. */
export const mockOrderTriggers = pgTable(
  'mock_order_triggers',
  {
    userId: userReference(),
    kind: text({ enum: ['exit', 'limit'] }).notNull(),
    /** The id of the position or the limit order. */
    subjectId: uuid().notNull(),
    coinId: text().notNull(),
    priceUsd: numeric().notNull(),
    quotedAt: timestampColumn().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.kind, table.subjectId] })],
);

/**
 * The quotes of held coins that are the highest or the lowest since some time. Excursions derive from them, so the
 * cost of a snapshot does not grow with the number of positions.
 */
export const priceExtremes = pgTable(
  'mock_price_extremes',
  {
    coinId: text().notNull(),
    kind: text({ enum: ['high', 'low'] }).notNull(),
    priceUsd: numeric().notNull(),
    quotedAt: timestampColumn().notNull(),
  },
  (table) => [index('mock_price_extremes_price_index').on(table.coinId, table.kind, table.priceUsd)],
);

/** Requests that were settled as not executed. One that arrives afterwards is refused. */
export const mockCanceledRequests = pgTable(
  'mock_canceled_requests',
  { userId: userReference(), id: uuid().notNull(), canceledAt: timestampColumn().notNull() },
  (table) => [primaryKey({ columns: [table.userId, table.id] })],
);

/** A literal, so that the partial indexes apply. */
export const waitingOrderCondition = sql`${mockLimitOrders.status} = 'waiting'`;

export type MockLimitOrderRow = typeof mockLimitOrders.$inferSelect;
export type OrderTriggerRow = typeof mockOrderTriggers.$inferSelect;
export type MockAccountRow = typeof mockAccounts.$inferSelect;
export type MockTradeRow = typeof mockTrades.$inferSelect;
export type MockOrderRow = typeof mockOrders.$inferSelect;
