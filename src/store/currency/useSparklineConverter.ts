import { useMemo } from 'react';
import { convertSparkline } from '../../domain/currency/convertSparkline';
import type { CurrencyConverter } from '../../domain/currency/currencyConverter';
import type { MarketCoin } from '../../domain/markets/marketData';
import { useAppSelector } from '../hooks';
import { useCurrencyConverter } from './useCurrencyConverter';

/** A refresh keeps a coin's `sparkline` array, so the cached result prevents a redraw of the line. */
function createSparklineConverter(converter: CurrencyConverter, endTime: string | null) {
  const resultsBySparkline = new WeakMap<number[], readonly number[] | null>();
  return (coin: MarketCoin) => {
    if (!endTime || !coin.sparkline) return coin.sparkline;
    const result =
      resultsBySparkline.get(coin.sparkline) ?? convertSparkline(coin, Date.parse(endTime), converter);
    resultsBySparkline.set(coin.sparkline, result);
    return result;
  };
}

/** Returns a function that gives a coin's sparkline in the display currency. */
export function useSparklineConverter() {
  const converter = useCurrencyConverter();
  // In USD the time is not read, so a reloaded list does not change the function.
  const endTime = useAppSelector(({ marketData }) =>
    converter.currency === 'USD' ? null : marketData.listQuotedAt,
  );
  return useMemo(() => createSparklineConverter(converter, endTime), [converter, endTime]);
}
