import { desc, gt, sql } from 'drizzle-orm';
import type { Database } from '../../../db/database.js';
import { exchangeRates, type ExchangeRateRow } from './tables.js';

/** Oldest first. */
export function findRatesAfter(database: Database, date: string): Promise<ExchangeRateRow[]> {
  return database
    .select()
    .from(exchangeRates)
    .where(gt(exchangeRates.date, date))
    .orderBy(exchangeRates.date);
}

/** The newest row of each currency that has one. */
export function findNewestRates(database: Database): Promise<ExchangeRateRow[]> {
  return database
    .selectDistinctOn([exchangeRates.currency])
    .from(exchangeRates)
    .orderBy(exchangeRates.currency, desc(exchangeRates.date));
}

export async function upsertRates(database: Database, rows: ExchangeRateRow[]): Promise<void> {
  if (rows.length === 0) return;
  await database
    .insert(exchangeRates)
    .values(rows)
    .onConflictDoUpdate({
      target: [exchangeRates.currency, exchangeRates.date],
      set: { unitsPerUsd: sql`excluded.units_per_usd` },
    });
}
