import type { ChartRange, Coin, CoinStatistics } from '../../api/generated';
import { calculateChangePct } from '../../domain/changePct';
import { findRangeExtremes } from '../../domain/chart/rangeExtremes';
import { findRangeOpening, RANGE_DAY_COUNTS } from '../../domain/chart/rangeOpening';
import type { CoinFigures } from '../../domain/coin/coinFigures';
import { useCurrencyConverter } from '../../store/currency/useCurrencyConverter';
import { convertQuote } from './convertSeries';
import { useCoinChart } from './useCoinChart';

function getChangePct(coin: Coin, statistics: CoinStatistics | undefined, range: ChartRange) {
  const changesPct = {
    '1D': coin.change24hPct,
    '7D': statistics?.change7dPct,
    '1M': statistics?.change30dPct,
    '3M': null,
    '1Y': statistics?.change1yPct,
  };
  return changesPct[range];
}

/**
 * A coin's chart over `range` with its opening price and extremes, in the display currency. Current `figures` supply
 * the change and the 24-hour range, so that the chart agrees with the statistics; others are ignored.
 */
export function useRangeHistory(coin: Coin | undefined, figures: CoinFigures | undefined, range: ChartRange) {
  const converter = useCurrencyConverter();
  const chart = useCoinChart(coin, range, converter);
  const { points = [], candles = [] } = chart.series ?? {};
  if (!coin) return { chart, points, extremes: {} };

  const statistics = figures?.isCurrent ? figures.statistics : undefined;
  const quote = convertQuote(coin, converter);
  const changePct = converter.convertChangePct(
    getChangePct(coin, statistics, range),
    RANGE_DAY_COUNTS[range],
  );
  const dayRange =
    statistics?.low24hUsd && statistics.high24hUsd
      ? ([
          Number(statistics.low24hUsd) * converter.currentRate,
          Number(statistics.high24hUsd) * converter.currentRate,
        ] as const)
      : undefined;
  const opening = findRangeOpening(quote, range, changePct, points[0]);
  return {
    chart,
    points,
    opening,
    changePct: opening && calculateChangePct(opening.price, quote.value),
    extremes: findRangeExtremes({ points, candles }, range, dayRange),
  };
}

export type RangeHistory = ReturnType<typeof useRangeHistory>;
