import type { Candle, Coin } from '../../api/generated';
import type { ChartCandle } from '../../domain/chart/candleFrame';
import type { ChartPoint } from '../../domain/chart/lineGeometry';
import type { CurrencyConverter } from '../../domain/currency/currencyConverter';

/** At the current rate, as the screen shows the price. */
export function convertQuote(
  quote: Pick<Coin, 'priceUsd' | 'updatedAt'>,
  converter: CurrencyConverter,
): ChartPoint {
  return { timeMs: Date.parse(quote.updatedAt), value: Number(quote.priceUsd) * converter.currentRate };
}

/** Each candle is converted at the rate of the day on which it opens. */
export function convertCandles(
  candles: readonly (Candle & { volumeUsd?: string | null })[],
  converter: CurrencyConverter,
): ChartCandle[] {
  const usdCandles = candles.map(({ time, open, high, low, close, volumeUsd }) => ({
    timeMs: Date.parse(time),
    open: Number(open),
    high: Number(high),
    low: Number(low),
    close: Number(close),
    volume: volumeUsd ? Number(volumeUsd) : null,
  }));
  return converter.convertSeries(usdCandles, ['open', 'high', 'low', 'close', 'volume']);
}
