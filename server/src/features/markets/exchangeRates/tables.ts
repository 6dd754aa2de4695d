import { date, numeric, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { FOREIGN_CURRENCIES } from './currencies.js';

/** The feed's last rate of each UTC date. */
export const exchangeRates = pgTable(
  'exchange_rates',
  {
    currency: text({ enum: FOREIGN_CURRENCIES }).notNull(),
    date: date().notNull(),
    unitsPerUsd: numeric().notNull(),
  },
  (table) => [primaryKey({ columns: [table.currency, table.date] })],
);

export type ExchangeRateRow = typeof exchangeRates.$inferSelect;
