import { DAY_MS } from '../../src/durations.js';
import {
  FOREIGN_CURRENCIES,
  type ForeignCurrency,
} from '../../src/features/markets/exchangeRates/currencies.js';
import { getReferenceTable } from '../../src/features/markets/exchangeRates/referenceRates.js';
import { hashToUnit } from './noise.js';

const MAX_DAILY_DEVIATION = 0.002;
const SIGNIFICANT_DIGIT_COUNT = 6;

/** Units per USD: the last reference rate, with a small deviation that is constant within a UTC day. */
export function getSimulatedRate(currency: ForeignCurrency, timeMs: number): number {
  const referenceRate = Number(getReferenceTable().unitsPerUsd[currency].at(-1));
  const noise = 2 * hashToUnit(FOREIGN_CURRENCIES.indexOf(currency), Math.floor(timeMs / DAY_MS)) - 1;
  return Number((referenceRate * (1 + MAX_DAILY_DEVIATION * noise)).toPrecision(SIGNIFICANT_DIGIT_COUNT));
}
