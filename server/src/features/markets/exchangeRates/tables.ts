import { date, numeric, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { timestampColumn } from '../../../db/columns.js';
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

/** When each feed request is next due: the one for the current rates, and one for each currency's history. */
export const exchangeRateRequests = pgTable('exchange_rate_requests', {
  name: text({ enum: ['current', ...FOREIGN_CURRENCIES] }).primaryKey(),
  dueAt: timestampColumn().notNull(),
});

export type RateRequestName = (typeof exchangeRateRequests.$inferSelect)['name'];
