import type { ReplayCandle } from '../../api/generated';

const SHOWN_CANDLE_COUNT = 60;
const FIRST_CLOSE = 100;

/** Day 0 is the last of the candles that are shown from the start, and day 90 is the last one played. */
export const LAST_DAY = 90;

export const getCandleIndex = (day: number) => SHOWN_CANDLE_COUNT - 1 + day;

export function getCandle(candles: readonly ReplayCandle[], day: number): ReplayCandle {
  const candle = candles[getCandleIndex(day)];
  if (!candle) throw new RangeError(`day ${day} is outside the ${candles.length} candles`);
  return candle;
}

/** Scales the prices so that the first close is 100, which hides the period. */
export function rescaleCandles(candles: readonly ReplayCandle[]): ReplayCandle[] {
  const factor = FIRST_CLOSE / (candles[0]?.close ?? FIRST_CLOSE);
  return candles.map((candle) => ({
    ...candle,
    open: candle.open * factor,
    high: candle.high * factor,
    low: candle.low * factor,
    close: candle.close * factor,
  }));
}

export const calculateChangePct = (from: number, to: number) => (to / from - 1) * 100;
