import { useCallback } from 'react';
import { convertSparkline } from '../../domain/currency/convertSparkline';
import type { MarketCoin } from '../../domain/markets/marketData';
import { useAppSelector } from '../hooks';
import { useCurrencyConverter } from './useCurrencyConverter';

/** Returns a function that gives a coin's sparkline in the display currency. */
export function useSparklineConverter() {
  const converter = useCurrencyConverter();
  // In USD the time is not read, so a reloaded list does not change the function.
  const endTime = useAppSelector(({ marketData }) =>
    converter.currency === 'USD' ? null : marketData.listQuotedAt,
  );
  return useCallback(
    (coin: MarketCoin) => (endTime ? convertSparkline(coin, Date.parse(endTime), converter) : coin.sparkline),
    [converter, endTime],
  );
}
