import { desc, gt, sql } from 'drizzle-orm';
import type { Database } from '../../../db/database.js';
import { exchangeRateRequests, exchangeRates, type ExchangeRateRow, type RateRequestName } from './tables.js';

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

export async function findPostponedRequestNames(database: Database, now: Date): Promise<RateRequestName[]> {
  const rows = await database.select().from(exchangeRateRequests).where(gt(exchangeRateRequests.dueAt, now));
  return rows.map(({ name }) => name);
}

export async function postponeRequest(database: Database, name: RateRequestName, dueAt: Date): Promise<void> {
  await database
    .insert(exchangeRateRequests)
    .values({ name, dueAt })
    .onConflictDoUpdate({ target: exchangeRateRequests.name, set: { dueAt } });
}
