import { sql } from 'drizzle-orm';
import type { Database } from '../../db/database.js';
import type { Currency } from '../markets/exchangeRates/currencies.js';
import { findCurrentRates } from '../markets/exchangeRates/service.js';
import { evaluatedRates } from './tables.js';

interface RateChange {
  currency: Currency;
  /** Units per USD at the last evaluation. */
  previousRate: string;
  rate: string;
}

/** Each currency's move since the last call, which a price in that currency includes. Records the current rates. */
export async function advanceEvaluatedRates(transaction: Database): Promise<RateChange[]> {
  const storedRows = await transaction.select().from(evaluatedRates);
  const findStoredRate = (currency: Currency) =>
    storedRows.find((row) => row.currency === currency)?.unitsPerUsd;
  const currentRates = [...(await findCurrentRates(transaction))];

  const changedRows = currentRates
    .filter(([currency, rate]) => currency !== 'USD' && rate !== findStoredRate(currency))
    .map(([currency, unitsPerUsd]) => ({ currency, unitsPerUsd }));
  if (changedRows.length > 0) {
    await transaction
      .insert(evaluatedRates)
      .values(changedRows)
      .onConflictDoUpdate({
        target: evaluatedRates.currency,
        set: { unitsPerUsd: sql`excluded.units_per_usd` },
      });
  }
  return currentRates.map(([currency, rate]) => ({
    currency,
    previousRate: findStoredRate(currency) ?? rate,
    rate,
  }));
}
