import type { ReplayCandle } from '../../api/generated';

const SHOWN_CANDLE_COUNT = 60;
const FIRST_CLOSE = 100;
const PRICE_SIGNIFICANT_DIGIT_COUNT = 10;

/** Day 0 is the last of the candles that are shown from the start, and day 90 is the last one played. */
export const LAST_DAY = 90;

export const getCandleIndex = (day: number) => SHOWN_CANDLE_COUNT - 1 + day;

export function getCandle(candles: readonly ReplayCandle[], day: number): ReplayCandle {
  const candle = candles[getCandleIndex(day)];
  if (!candle) throw new RangeError(`day ${day} is outside the ${candles.length} candles`);
  return candle;
}

/** Scales the prices so that the first close is 100, which hides the period. Every ratio of two prices is kept. */
export function rescaleCandles(candles: readonly ReplayCandle[]): ReplayCandle[] {
  const factor = FIRST_CLOSE / (candles[0]?.close ?? FIRST_CLOSE);
  const rescalePrice = (price: number) => Number((price * factor).toPrecision(PRICE_SIGNIFICANT_DIGIT_COUNT));
  return candles.map((candle) => ({
    ...candle,
    open: rescalePrice(candle.open),
    high: rescalePrice(candle.high),
    low: rescalePrice(candle.low),
    close: rescalePrice(candle.close),
  }));
}
