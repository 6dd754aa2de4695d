import { DAY_MS } from '../../durations.js';
import type { PricePoint } from './historyRepository.js';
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

function extendCandle(candle: Candle, priceUsd: string): void {
  if (Number(priceUsd) > Number(candle.high)) candle.high = priceUsd;
  if (Number(priceUsd) < Number(candle.low)) candle.low = priceUsd;
  candle.close = priceUsd;
}

/** A sample exactly on a boundary closes one candle and opens the next. An interval without samples has no candle. */
export function aggregateCandles(points: PricePoint[], intervalMs: number): Candle[] {
  const candles: Candle[] = [];
  for (const { timeMs, priceUsd } of points) {
    const lastCandle = candles.at(-1);
    if (lastCandle && timeMs <= lastCandle.timeMs + intervalMs) extendCandle(lastCandle, priceUsd);
    const candleTimeMs = getCandleTimeMs(timeMs, intervalMs);
    if (candleTimeMs !== lastCandle?.timeMs)
      candles.push({ timeMs: candleTimeMs, open: priceUsd, high: priceUsd, low: priceUsd, close: priceUsd });
  }
  return candles;
}

/** The unbroken run of candles that ends at `endMs`: an indicator must not average across a gap. */
export function selectWarmupCandles(candles: Candle[], endMs: number, intervalMs: number): Candle[] {
  const earlierCandles = candles.filter(({ timeMs }) => timeMs < endMs);
  return earlierCandles.filter(
    ({ timeMs }, index) => timeMs === endMs - (earlierCandles.length - index) * intervalMs,
  );
}
