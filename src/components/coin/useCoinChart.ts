import { useMemo } from 'react';
import { useGetCoinChartQuery } from '../../store/api/coinApi';
import type { Candle, ChartRange, Coin, CoinChart } from '../../api/generated';
import type { ChartCandle } from '../../domain/chart/candleGeometry';
import { appendLivePoint, applyLiveQuote } from '../../domain/chart/liveSeries';
import { useHistoryPolling } from './useHistoryPolling';

type LiveQuote = Pick<Coin, 'id' | 'priceUsd' | 'updatedAt'>;

function toChartCandle({ time, open, high, low, close }: Candle): ChartCandle {
  return {
    timeMs: Date.parse(time),
    open: Number(open),
    high: Number(high),
    low: Number(low),
    close: Number(close),
  };
}

function createCoinSeries(chart: CoinChart, priceUsd: string, quotedAt: string) {
  const quote = { timeMs: Date.parse(quotedAt), value: Number(priceUsd) };
  const points = chart.points.map((point) => ({
    timeMs: Date.parse(point.time),
    value: Number(point.priceUsd),
  }));
  return {
    points: appendLivePoint(points, quote),
    candles: applyLiveQuote(chart.candles.map(toChartCandle), quote, chart.candleIntervalMs),
    warmupCloses: chart.warmupCandles.map((candle) => Number(candle.close)),
    candleIntervalMs: chart.candleIntervalMs,
    maxPointGapMs: chart.maxPointGapMs,
    isHistoryPending: chart.isHistoryPending,
  };
}

export type CoinSeries = ReturnType<typeof createCoinSeries>;

/** A coin's history over `range`, as numbers for drawing, ending at its live quote. */
export function useCoinChart({ id, priceUsd, updatedAt }: LiveQuote, range: ChartRange) {
  const query = useGetCoinChartQuery({ coinId: id, range });
  useHistoryPolling(query);
  const { currentData: chart, isFetching, error, refetch } = query;
  const series = useMemo(
    () => chart && createCoinSeries(chart, priceUsd, updatedAt),
    [chart, priceUsd, updatedAt],
  );
  return { series, error: isFetching ? undefined : error, refetch };
}
