import { sql } from 'drizzle-orm';
import { boolean, index, numeric, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { timestampColumn } from '../../db/columns.js';
import { userReference } from '../accounts/userReference.js';
import { CURRENCIES } from '../markets/exchangeRates/currencies.js';

export const ALERT_DIRECTIONS = ['above', 'below'] as const;

export const priceAlerts = pgTable(
  'price_alerts',
  {
    userId: userReference(),
    /** Created by the app, so it is unique per user only. */
    id: uuid().notNull(),
    coinId: text().notNull(),
    direction: text({ enum: ALERT_DIRECTIONS }).notNull(),
    target: numeric().notNull(),
    /** The currency of `target`. */
    currency: text({ enum: CURRENCIES }).notNull().default('USD'),
    active: boolean().notNull(),
    firedAt: timestampColumn(),
    firedPriceUsd: numeric(),
    createdAt: timestampColumn().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.id] }),
    // A snapshot reads only the targets that lie between a coin's previous and current price.
    index('price_alerts_crossing_index')
      .on(table.currency, table.coinId, table.direction, table.target)
      .where(sql`${table.active}`),
    index('price_alerts_coin_id_index').on(table.coinId),
  ],
);

/** Each currency's rate at the last evaluation of the alerts. */
export const evaluatedRates = pgTable('alert_evaluated_rates', {
  currency: text({ enum: CURRENCIES }).primaryKey(),
  unitsPerUsd: numeric().notNull(),
});

export type PriceAlertRow = typeof priceAlerts.$inferSelect;
