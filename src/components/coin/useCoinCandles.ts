import { skipToken } from '@reduxjs/toolkit/query/react';
import { useMemo } from 'react';
import type { CandleInterval } from '../../api/generated';
import { applyLiveQuote } from '../../domain/chart/liveSeries';
import { useListCoinCandlesQuery } from '../../store/api/coinApi';
import { useCurrencyConverter } from '../../store/currency/useCurrencyConverter';
import { convertCandles, convertQuote } from './convertSeries';
import type { LiveQuote } from './useCoinChart';
import { useHistoryPolling } from './useHistoryPolling';

/** A coin's candles over all stored history, in the display currency, ending at its live quote. */
export function useCoinCandles(coin: LiveQuote | undefined, interval: CandleInterval) {
  const { id: coinId, priceUsd, updatedAt } = coin ?? {};
  const converter = useCurrencyConverter();
  const query = useListCoinCandlesQuery(coinId ? { coinId, interval } : skipToken);
  const { currentData: list, isFetching, error, refetch, fulfilledTimeStamp } = query;
  useHistoryPolling(query, list?.isHistoryPending);

  const storedCandles = useMemo(() => convertCandles(list?.candles ?? [], converter), [list, converter]);
  const series = useMemo(() => {
    if (!list || !priceUsd || !updatedAt) return undefined;
    const { intervalMs, isHistoryPending } = list;
    const quote = convertQuote({ priceUsd, updatedAt }, converter);
    return { candles: applyLiveQuote(storedCandles, quote, intervalMs), intervalMs, isHistoryPending };
  }, [list, storedCandles, priceUsd, updatedAt, converter]);
  return { series, error: isFetching ? undefined : error, isFetching, refetch, fulfilledTimeStamp };
}

export type CoinCandles = NonNullable<ReturnType<typeof useCoinCandles>['series']>;
