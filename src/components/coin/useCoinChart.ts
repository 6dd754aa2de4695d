import { skipToken } from '@reduxjs/toolkit/query/react';
import { useMemo } from 'react';
import type { ChartRange, Coin, CoinChart } from '../../api/generated';
import type { ChartPoint } from '../../domain/chart/lineGeometry';
import { appendLivePoint } from '../../domain/chart/liveSeries';
import { trimToRange } from '../../domain/chart/rangeOpening';
import { USD_CONVERTER, type CurrencyConverter } from '../../domain/currency/currencyConverter';
import { useGetCoinChartQuery } from '../../store/api/coinApi';
import { convertCandles, convertQuote } from './convertSeries';
import { useHistoryPolling } from './useHistoryPolling';

export type LiveQuote = Pick<Coin, 'id' | 'priceUsd' | 'updatedAt'>;

function createCoinSeries(
  chart: CoinChart,
  range: ChartRange,
  quote: ChartPoint,
  converter: CurrencyConverter,
) {
  const storedPoints = converter.convertSeries(
    chart.points.map(({ time, priceUsd }) => ({ timeMs: Date.parse(time), value: Number(priceUsd) })),
  );
  const points = appendLivePoint(trimToRange(storedPoints, range, quote.timeMs), quote);
  const startMs = (points[0]?.timeMs ?? Infinity) - chart.candleIntervalMs;
  return {
    points,
    candles: convertCandles(chart.candles, converter).filter(({ timeMs }) => timeMs > startMs),
    maxPointGapMs: chart.maxPointGapMs,
    isHistoryPending: chart.isHistoryPending,
  };
}

/** A coin's history over the `range` that ends at its live quote, in the currency of `converter`. */
export function useCoinChart(coin: LiveQuote | undefined, range: ChartRange, converter = USD_CONVERTER) {
  const { id: coinId, priceUsd, updatedAt } = coin ?? {};
  const query = useGetCoinChartQuery(coinId ? { coinId, range } : skipToken);
  const { currentData: chart, isFetching, error, refetch, fulfilledTimeStamp } = query;
  useHistoryPolling(query, chart?.isHistoryPending);
  const series = useMemo(
    () =>
      chart && priceUsd && updatedAt
        ? createCoinSeries(chart, range, convertQuote({ priceUsd, updatedAt }, converter), converter)
        : undefined,
    [chart, range, priceUsd, updatedAt, converter],
  );
  return { series, error: isFetching ? undefined : error, isFetching, refetch, fulfilledTimeStamp };
}
