import { toDecimal } from '../../src/decimal.js';
import type { Dependencies } from '../../src/dependencies.js';
import { DAY_MS } from '../../src/durations.js';
import { FOREIGN_CURRENCIES } from '../../src/features/markets/exchangeRates/currencies.js';
import { getReferenceEndDate } from '../../src/features/markets/exchangeRates/referenceRates.js';
import { upsertRates } from '../../src/features/markets/exchangeRates/repository.js';
import { getUtcDate } from '../../src/localDate.js';
import { getSimulatedRate } from '../prices/simulatedRates.js';

/** Stores a rate for every day after the reference rates end, which the job would need minutes of its budget for. */
export async function seedExchangeRates({ database, clock }: Dependencies): Promise<void> {
  const nowMs = clock.now().getTime();
  const dayCount = Math.max(1, Math.floor((nowMs - Date.parse(getReferenceEndDate())) / DAY_MS));
  const timesMs = Array.from({ length: dayCount }, (_, index) => nowMs - index * DAY_MS);
  for (const currency of FOREIGN_CURRENCIES) {
    const rows = timesMs.map((timeMs) => ({
      currency,
      date: getUtcDate(new Date(timeMs)),
      unitsPerUsd: toDecimal(getSimulatedRate(currency, timeMs)),
    }));
    await upsertRates(database, rows);
  }
}
