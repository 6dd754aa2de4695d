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
  uuid,
} from 'drizzle-orm/pg-core';
import { userReference } from '../accounts/userReference.js';
import { coins } from '../markets/tables.js';

export const TRANSACTION_SIDES = ['buy', 'sell'] as const;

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
    quantity: numeric().notNull(),
    priceUsd: numeric().notNull(),
    isPriceEstimated: boolean().notNull().default(false),
    date: date().notNull(),
    note: text().notNull().default(''),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.id] }),
    index('transactions_coin_id_user_id_index').on(table.coinId, table.userId),
    check('transactions_amounts_check', sql`${table.quantity} > 0 AND ${table.priceUsd} >= 0`),
  ],
);

/** Counts the changes to a user's transactions, so that a phone can tell whether its copy is current. */
export const portfolioRevisions = pgTable('portfolio_revisions', {
  userId: userReference().primaryKey(),
  revision: integer().notNull(),
});
