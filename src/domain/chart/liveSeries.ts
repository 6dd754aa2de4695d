import type { ChartCandle } from './candleFrame';
import type { ChartPoint } from './lineGeometry';

/** Ends `points` at `quote`, without any later point. History that starts after `quote`, or is empty, is unchanged. */
export function appendLivePoint(points: readonly ChartPoint[], quote: ChartPoint): readonly ChartPoint[] {
  if (quote.timeMs < (points[0]?.timeMs ?? Infinity)) return points;
  return [...points.filter((point) => point.timeMs < quote.timeMs), quote];
}

/** Closes the candle of the quote's interval at `quote`, and drops later candles. That candle is added if it is missing. */
export function applyLiveQuote(
  candles: readonly ChartCandle[],
  quote: ChartPoint,
  intervalMs: number,
): readonly ChartCandle[] {
  const earlierCandles = candles.filter((candle) => candle.timeMs <= quote.timeMs);
  const lastCandle = earlierCandles.at(-1);
  if (!lastCandle) return candles;
  const price = quote.value;
  const elapsedIntervalCount = Math.floor((quote.timeMs - lastCandle.timeMs) / intervalMs);
  if (elapsedIntervalCount > 0) {
    const timeMs = lastCandle.timeMs + elapsedIntervalCount * intervalMs;
    return [...earlierCandles, { timeMs, open: price, high: price, low: price, close: price }];
  }
  const high = Math.max(lastCandle.high, price);
  const low = Math.min(lastCandle.low, price);
  return [...earlierCandles.slice(0, -1), { ...lastCandle, high, low, close: price }];
}
