import { groupBy } from '../../../arrays.js';
import { mapForeignCurrencies, type ForeignCurrency } from './currencies.js';
import type { RateTable } from './schemas.js';
import type { ExchangeRateRow } from './tables.js';

/** The rate of `date`, or the last earlier one. Undefined when `table` starts after `date`. */
export function findRate(table: RateTable, currency: ForeignCurrency, date: string): number | undefined {
  let lowIndex = 0;
  let highIndex = table.dates.length;
  while (lowIndex < highIndex) {
    const middleIndex = (lowIndex + highIndex) >> 1;
    if (String(table.dates[middleIndex]) <= date) lowIndex = middleIndex + 1;
    else highIndex = middleIndex;
  }
  return table.unitsPerUsd[currency][lowIndex - 1];
}

/** `rows` ascend by date and follow `earlierTable`. A currency without a row on a date keeps its last rate. */
export function createRateTable(rows: ExchangeRateRow[], earlierTable: RateTable): RateTable {
  const rowsByDate = groupBy(rows, ({ date }) => date);
  return {
    dates: [...rowsByDate.keys()],
    unitsPerUsd: mapForeignCurrencies((currency) => {
      let rate = Number(earlierTable.unitsPerUsd[currency].at(-1));
      return Array.from(rowsByDate.values(), (dateRows) => {
        rate = Number(dateRows.find((row) => row.currency === currency)?.unitsPerUsd ?? rate);
        return rate;
      });
    }),
  };
}
