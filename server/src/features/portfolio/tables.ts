import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  date,
  index,
  integer,
  numeric,
  pgTable,
  primaryKey,
  text,
  time,
  uuid,
} from 'drizzle-orm/pg-core';
import { userReference } from '../accounts/userReference.js';
import { CURRENCIES } from '../markets/exchangeRates/currencies.js';
import { coins } from '../markets/tables.js';

export const TRANSACTION_SIDES = ['buy', 'sell'] as const;
export const TRANSACTION_KINDS = ['trade', 'reward', 'transfer'] as const;

export const transactions = pgTable(
  'transactions',
  {
    // The app creates the id, so it is unique per user only.
    id: uuid().notNull(),
    userId: userReference(),
    coinId: text()
      .notNull()
      .references(() => coins.id),
    side: text({ enum: TRANSACTION_SIDES }).notNull(),
    kind: text({ enum: TRANSACTION_KINDS }).notNull().default('trade'),
    isExternal: boolean().notNull().default(false),
    quantity: numeric().notNull(),
    price: numeric().notNull(),
    currency: text({ enum: CURRENCIES }).notNull().default('USD'),
    priceUsd: numeric().notNull(),
    isPriceEstimated: boolean().notNull().default(false),
    fee: numeric().notNull().default('0'),
    feeCoinId: text().references(() => coins.id),
    feeUsd: numeric().notNull().default('0'),
    date: date().notNull(),
    time: time({ precision: 0 }),
    entryNumber: integer().notNull(),
    note: text().notNull().default(''),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.id] }),
    index('transactions_coin_id_user_id_index').on(table.coinId, table.userId),
    index('transactions_user_id_fee_coin_id_index')
      .on(table.userId, table.feeCoinId)
      .where(sql`${table.feeCoinId} IS NOT NULL`),
    check('transactions_amounts_check', sql`${table.quantity} > 0 AND ${table.priceUsd} >= 0`),
  ],
);

/** Counts the changes to a user's transactions, so that a phone can tell whether its copy is current. */
export const portfolioRevisions = pgTable('portfolio_revisions', {
  userId: userReference().primaryKey(),
  revision: integer().notNull(),
});
