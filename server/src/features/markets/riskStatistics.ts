import { sampleCorrelation, sampleStandardDeviation } from 'simple-statistics';
import { DAY_MS } from '../../durations.js';
import { calculateMaxDrawdownPct } from '../../maxDrawdown.js';
import { calculateChangePct } from './changePct.js';
import type { PricePoint } from './historyRepository.js';

const MIN_RETURN_COUNT = 25;
const MIN_DRAWDOWN_PRICE_COUNT = 330;
const DAYS_PER_YEAR = 365;
const MEDIUM_VOLATILITY_PCT = 30;
const HIGH_VOLATILITY_PCT = 80;

/** Simple returns in percent, keyed by the index of the UTC day on which they end. */
type DailyReturns = Map<number, number>;

const getDayIndex = (timeMs: number) => Math.floor(timeMs / DAY_MS);

/** The returns of the `dayCount` days up to `now`, from one price a day. A missing day gives no return. */
export function calculateDailyReturns(dailyPrices: PricePoint[], dayCount: number, now: Date): DailyReturns {
  const returns: DailyReturns = new Map();
  dailyPrices.forEach(({ timeMs, priceUsd }, index) => {
    const previous = dailyPrices[index - 1];
    const dayIndex = getDayIndex(timeMs);
    if (
      !previous ||
      getDayIndex(previous.timeMs) !== dayIndex - 1 ||
      dayIndex <= getDayIndex(now.getTime()) - dayCount
    )
      return;
    returns.set(dayIndex, calculateChangePct(Number(previous.priceUsd), Number(priceUsd)));
  });
  return returns;
}

export function calculateAnnualizedVolatilityPct(returns: DailyReturns): number | null {
  return returns.size < MIN_RETURN_COUNT
    ? null
    : sampleStandardDeviation([...returns.values()]) * Math.sqrt(DAYS_PER_YEAR);
}

export function getVolatilityLevel(volatilityPct: number): 'low' | 'medium' | 'high' {
  if (volatilityPct >= HIGH_VOLATILITY_PCT) return 'high';
  return volatilityPct >= MEDIUM_VOLATILITY_PCT ? 'medium' : 'low';
}

/** Pearson's coefficient over the days that both series have; null when either is constant. */
export function calculateCorrelation(returns: DailyReturns, otherReturns: DailyReturns): number | null {
  const pairs = [...returns].flatMap(([dayIndex, value]) => {
    const otherValue = otherReturns.get(dayIndex);
    return otherValue === undefined ? [] : [{ value, otherValue }];
  });
  if (pairs.length < MIN_RETURN_COUNT) return null;
  const correlation = sampleCorrelation(
    pairs.map(({ value }) => value),
    pairs.map(({ otherValue }) => otherValue),
  );
  return Number.isFinite(correlation) ? correlation : null;
}

/** The largest fall from a peak to a later price, as a negative percentage. */
export function calculatePriceDrawdownPct(dailyPrices: PricePoint[]): number | null {
  return dailyPrices.length < MIN_DRAWDOWN_PRICE_COUNT
    ? null
    : calculateMaxDrawdownPct(dailyPrices.map(({ priceUsd }) => Number(priceUsd)));
}
