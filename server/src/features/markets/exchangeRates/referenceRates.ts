import { readFileSync } from 'node:fs';
import { parse } from 'csv-parse/sync';
import { mapForeignCurrencies } from './currencies.js';
import type { RateTable } from './schemas.js';

const REFERENCE_RATES_URL = new URL('../../../../data/euro_reference_rates.csv', import.meta.url);

let referenceTable: RateTable | undefined;

function readReferenceTable(): RateTable {
  const rows = parse<Record<string, string>>(readFileSync(REFERENCE_RATES_URL), { columns: true });
  // The file holds units per euro, and has no column for the euro itself.
  return {
    dates: rows.map((row) => String(row.date)),
    unitsPerUsd: mapForeignCurrencies((currency) =>
      rows.map((row) => (currency === 'EUR' ? 1 : Number(row[currency])) / Number(row.USD)),
    ),
  };
}

/** The European Central Bank's rates, read from the shipped file on first use. */
export const getReferenceTable = (): RateTable => (referenceTable ??= readReferenceTable());

export const getReferenceEndDate = (): string => String(getReferenceTable().dates.at(-1));
