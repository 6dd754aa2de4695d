import { millisecondsInHour, millisecondsInWeek } from 'date-fns/constants';
import { useMemo } from 'react';
import type { PortfolioRange } from '../../api/generated';
import type { ChartPoint } from '../../domain/chart/lineGeometry';
import {
  calculateOpeningHoldings,
  calculateRangeGain,
  type OpeningHolding,
} from '../../domain/portfolio/rangeGain';
import type { PortfolioSummary, ValuedHolding } from '../../domain/portfolio/valuation';
import { useGetPortfolioHistoryQuery } from '../../store/api/portfolioApi';
import { useCurrencyConverter } from '../../store/currency/useCurrencyConverter';
import { useAppSelector } from '../../store/hooks';
import { selectTransactions, selectTransactionsByCoinId } from '../../store/portfolio/selectors';
import { useIsScreenLive } from '../../store/useIsScreenLive';

const POLLING_INTERVAL_MS = 5 * 60_000;
// Longer than the interval between the samples of any chart.
const MAX_FIRST_POINT_DELAY_MS = 3 * millisecondsInWeek;

/** The value chart of `range`, and the gain over it, both in the display currency and ending at the live value. */
export function usePerformance(range: PortfolioRange, holdings: ValuedHolding[], summary: PortfolioSummary) {
  const converter = useCurrencyConverter();
  const transactionsByCoinId = useAppSelector(selectTransactionsByCoinId);
  const quotedAtMs = useAppSelector(({ marketData }) =>
    marketData.quotedAt ? Date.parse(marketData.quotedAt) : 0,
  );
  const query = useGetPortfolioHistoryQuery(range, {
    pollingInterval: useIsScreenLive() ? POLLING_INTERVAL_MS : 0,
  });
  const history = query.currentData;
  const opening = history?.opening;

  const openings = useMemo(() => {
    if (range === 'ALL') return new Map<string, OpeningHolding>();
    return opening && calculateOpeningHoldings(transactionsByCoinId, opening, converter);
  }, [range, opening, transactionsByCoinId, converter]);
  const rangeGain = openings ? calculateRangeGain(holdings, openings) : undefined;

  const isChartComplete = history?.excludedCoinIds.length === 0 && summary.unquotedCount === 0;
  const liveValue = isChartComplete && summary.value ? Number(summary.value.toFixed()) : undefined;
  const points = useMemo((): ChartPoint[] => {
    const storedPoints = converter.convertSeries(
      history?.points.map(({ time, valueUsd }) => ({ timeMs: Date.parse(time), value: valueUsd })) ?? [],
    );
    const lastPoint = storedPoints.at(-1);
    if (!lastPoint || liveValue === undefined) return storedPoints;
    return [
      ...storedPoints.slice(0, -1),
      { timeMs: Math.max(lastPoint.timeMs, quotedAtMs), value: liveValue },
    ];
  }, [history, converter, liveValue, quotedAtMs]);

  const historyEndTime = history?.points.at(-1)?.time;
  const isHistoryOld =
    historyEndTime !== undefined && quotedAtMs - Date.parse(historyEndTime) > millisecondsInHour;
  const firstTime = history?.points[0]?.time;
  const firstDate = useAppSelector((state) => selectTransactions(state).at(-1)?.date);
  const isChartShorter =
    range === 'ALL' &&
    firstTime &&
    firstDate &&
    Date.parse(firstTime) - Date.parse(firstDate) > MAX_FIRST_POINT_DELAY_MS;
  return {
    /** Set when the stored prices start well after the first transaction. */
    chartStartTime: isChartShorter ? firstTime : undefined,
    query,
    points,
    gain: rangeGain?.gain ?? null,
    gainPct: rangeGain?.gainPct ?? null,
    /** Set when a cached history makes the gain cover more than `range`. */
    earlierOpeningTime: isHistoryOld ? opening?.time : undefined,
    excludedCoinIds: [
      ...new Set([...(history?.excludedCoinIds ?? []), ...(rangeGain?.excludedCoinIds ?? [])]),
    ],
  };
}
