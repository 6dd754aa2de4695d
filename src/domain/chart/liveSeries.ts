import type { ChartCandle } from './candleGeometry';
import type { ChartPoint } from './lineGeometry';

/** Ends stored history at the live quote. A coin with no history stays empty. */
export function appendLivePoint(points: readonly ChartPoint[], quote: ChartPoint): readonly ChartPoint[] {
  const lastPoint = points.at(-1);
  if (!lastPoint || quote.timeMs < lastPoint.timeMs) return points;
  return [...points.filter((point) => point.timeMs < quote.timeMs), quote];
}

/** Folds the live quote into the candle of its interval, which is a new one once the last has closed. */
export function applyLiveQuote(
  candles: readonly ChartCandle[],
  quote: ChartPoint,
  intervalMs: number,
): readonly ChartCandle[] {
  const lastCandle = candles.at(-1);
  if (!lastCandle || quote.timeMs < lastCandle.timeMs) return candles;
  const price = quote.value;
  const elapsedIntervalCount = Math.floor((quote.timeMs - lastCandle.timeMs) / intervalMs);
  if (elapsedIntervalCount > 0) {
    const timeMs = lastCandle.timeMs + elapsedIntervalCount * intervalMs;
    return [...candles, { timeMs, open: price, high: price, low: price, close: price }];
  }
  const high = Math.max(lastCandle.high, price);
  const low = Math.min(lastCandle.low, price);
  return [...candles.slice(0, -1), { ...lastCandle, high, low, close: price }];
}
