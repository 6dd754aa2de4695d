import { DAY_MS, HOUR_MS } from '../../durations.js';
import type { PricePeriod } from './historyRepository.js';
import { floorTimeMs } from './historyRules.js';

// 5 January 1970 was a Monday, so weekly candles start on Mondays.
const CANDLE_ORIGIN_MS = 4 * DAY_MS;

export interface Candle {
  timeMs: number;
  open: string;
  high: string;
  low: string;
  close: string;
}

export const getCandleTimeMs = (timeMs: number, intervalMs: number) =>
  floorTimeMs(timeMs - CANDLE_ORIGIN_MS, intervalMs) + CANDLE_ORIGIN_MS;

function widenCandle(candle: Candle, highUsd: string, lowUsd: string): void {
  if (Number(highUsd) > Number(candle.high)) candle.high = highUsd;
  if (Number(lowUsd) < Number(candle.low)) candle.low = lowUsd;
}

/**
 * A candle's first sample also closes the previous candle when it is on their boundary, or less than 1/24 of the
 * interval and less than an hour after it, since a feed's samples are not aligned. An interval without samples has no candle.
 */
export function aggregateCandles(samples: PricePeriod[], intervalMs: number): Candle[] {
  const closingToleranceMs = Math.min(intervalMs / 24, HOUR_MS);
  const candles: Candle[] = [];
  for (const { timeMs, priceUsd, highUsd, lowUsd } of samples) {
    let candle = candles.at(-1);
    if (candle && timeMs < candle.timeMs + intervalMs + closingToleranceMs) {
      widenCandle(candle, priceUsd, priceUsd);
      candle.close = priceUsd;
    }
    const candleTimeMs = getCandleTimeMs(timeMs, intervalMs);
    if (candle?.timeMs !== candleTimeMs) {
      candle = { timeMs: candleTimeMs, open: priceUsd, high: priceUsd, low: priceUsd, close: priceUsd };
      candles.push(candle);
    }
    widenCandle(candle, highUsd ?? priceUsd, lowUsd ?? priceUsd);
  }
  return candles;
}

/** The consecutive candles that end at `endMs`, so that no indicator averages across a gap. */
export function selectWarmupCandles(candles: Candle[], endMs: number, intervalMs: number): Candle[] {
  const earlierCandles = candles.filter(({ timeMs }) => timeMs < endMs);
  return earlierCandles.filter(
    ({ timeMs }, index) => timeMs === endMs - (earlierCandles.length - index) * intervalMs,
  );
}

/**
 * The volume of the UTC days from `startMs` to `endMs`. `volumesByDayMs` is keyed by each day's start.
 * Null when the period has no whole day, or a day's volume is unknown.
 */
export function sumDailyVolumes(
  volumesByDayMs: Map<number, number>,
  startMs: number,
  endMs: number,
): number | null {
  let totalUsd: number | null = null;
  for (let dayMs = startMs; dayMs + DAY_MS <= endMs; dayMs += DAY_MS) {
    const volumeUsd = volumesByDayMs.get(dayMs);
    if (volumeUsd === undefined) return null;
    totalUsd = (totalUsd ?? 0) + volumeUsd;
  }
  return totalUsd;
}
