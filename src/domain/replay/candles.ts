import type { ReplayCandle } from '../../api/generated';

const SHOWN_CANDLE_COUNT = 60;
const FIRST_CLOSE = 100;
const PRICE_DECIMAL_PLACES = 2;

/** Day 0 is the last of the candles that are shown from the start, and day 90 is the last one played. */
export const LAST_DAY = 90;

export const getCandleIndex = (day: number) => SHOWN_CANDLE_COUNT - 1 + day;

export function getCandle(candles: readonly ReplayCandle[], day: number): ReplayCandle {
  const candle = candles[getCandleIndex(day)];
  if (!candle) throw new RangeError(`day ${day} is outside the ${candles.length} candles`);
  return candle;
}

/** Scales the prices so that the first close is 100, which hides the period. They are rounded as they are shown. */
export function rescaleCandles(candles: readonly ReplayCandle[]): ReplayCandle[] {
  const factor = FIRST_CLOSE / (candles[0]?.close ?? FIRST_CLOSE);
  const rescalePrice = (price: number) => Number((price * factor).toFixed(PRICE_DECIMAL_PLACES));
  return candles.map((candle) => ({
    ...candle,
    open: rescalePrice(candle.open),
    high: rescalePrice(candle.high),
    low: rescalePrice(candle.low),
    close: rescalePrice(candle.close),
  }));
}
