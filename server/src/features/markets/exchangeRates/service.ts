import type { Database } from '../../../db/database.js';
import { Big } from '../../../decimal.js';
import { mapForeignCurrencies, type Currency } from './currencies.js';
import { createRateTable, findRate } from './rateTable.js';
import { getReferenceEndDate, getReferenceTable } from './referenceRates.js';
import { findNewestRates, findRatesAfter } from './repository.js';
import type { RateTable } from './schemas.js';

// A rate is a double, so the digits of a result beyond these are rounding error.
const RESULT_SIGNIFICANT_DIGIT_COUNT = 14;
const RESULT_FRACTION_DIGIT_COUNT = 20;

/** Converts at the rate of `date`; a day without a rate takes the last earlier one. Amounts are decimals. */
export interface ExchangeRates {
  convertToUsd(amount: string, currency: Currency, date: string): string;
  convertFromUsd(amountUsd: string, currency: Currency, date: string): string;
}

export async function loadFeedTable(database: Database): Promise<RateTable> {
  return createRateTable(await findRatesAfter(database, getReferenceEndDate()), getReferenceTable());
}

/** One query; the result serves any number of conversions. */
export async function loadExchangeRates(database: Database): Promise<ExchangeRates> {
  return createExchangeRates(await loadFeedTable(database));
}

/** For a worker thread, which has no database. */
export function createExchangeRates(feedTable: RateTable): ExchangeRates {
  const referenceTable = getReferenceTable();

  const createConversion =
    (operation: 'div' | 'times') => (amount: string, currency: Currency, date: string) => {
      if (currency === 'USD') return amount;
      const rate =
        findRate(feedTable, currency, date) ??
        findRate(referenceTable, currency, date) ??
        referenceTable.unitsPerUsd[currency][0];
      const result = new Big(amount)[operation](String(rate));
      return result.prec(RESULT_SIGNIFICANT_DIGIT_COUNT).round(RESULT_FRACTION_DIGIT_COUNT).toFixed();
    };
  return { convertToUsd: createConversion('div'), convertFromUsd: createConversion('times') };
}

/** Units per USD, as decimals, for USD and each currency that the feed has supplied. */
export async function findCurrentRates(database: Database): Promise<Map<Currency, string>> {
  const rows = await findNewestRates(database);
  return new Map([
    ['USD', '1'],
    ...rows.map(({ currency, unitsPerUsd }) => [currency, unitsPerUsd] as const),
  ]);
}

export async function getExchangeRates(database: Database) {
  const newestRows = await findNewestRates(database);
  const findNewestRow = (currency: Currency) => newestRows.find((row) => row.currency === currency);
  return {
    rates: mapForeignCurrencies((currency) => findNewestRow(currency)?.unitsPerUsd),
    rateDates: mapForeignCurrencies((currency) => findNewestRow(currency)?.date),
    referenceEndDate: getReferenceEndDate(),
    feedTable: await loadFeedTable(database),
  };
}
