import { useTranslation } from 'react-i18next';
import type { ChartRange, Coin, CoinStatistics } from '../../api/generated';
import { findRangeExtremes } from '../../domain/chart/rangeExtremes';
import { findRangeOpening } from '../../domain/chart/rangeOpening';
import { useFormatters } from '../../i18n/useFormatters';
import { useAppSelector } from '../../store/hooks';
import { LineChart } from '../chart/LineChart';
import { useScrub } from '../chart/useScrub';
import { ChartPlaceholder } from './ChartPlaceholder';
import { ChartToolbar } from './ChartToolbar';
import { CoinCandleChart } from './CoinCandleChart';
import { PriceHeader } from './PriceHeader';
import { useChartHeight } from './useChartHeight';
import { useCoinChart, type CoinSeries } from './useCoinChart';
import { useReferenceLines } from './useReferenceLines';

type CoinChartSectionProps = {
  coin: Pick<Coin, 'id' | 'name' | 'priceUsd' | 'change24hPct' | 'updatedAt'>;
  /** The header shows their changes and the labels include their 24-hour range, to agree with the rest of the screen. */
  statistics?: CoinStatistics;
  range: ChartRange;
  onRangeChange: (range: ChartRange) => void;
};

export function CoinChartSection({ coin, statistics, range, onRangeChange }: CoinChartSectionProps) {
  const { t } = useTranslation();
  const { formatUsdPrice } = useFormatters();
  const { mode, indicators } = useAppSelector((state) => state.chartSettings);
  const height = useChartHeight();
  const referenceLines = useReferenceLines(coin.id);
  const scrub = useScrub();
  const chart = useCoinChart(coin, range);
  const { points = [], candles = [] } = chart.series ?? {};
  const isCandleMode = mode === 'candles' && candles.length > 0;
  const cursorPoints = isCandleMode ? candles.map(({ timeMs, close }) => ({ timeMs, value: close })) : points;
  const changesPct = {
    '1D': coin.change24hPct,
    '7D': statistics?.change7dPct,
    '1M': statistics?.change30dPct,
    '3M': null,
    '1Y': statistics?.change1yPct,
  };
  const opening = findRangeOpening(coin, range, changesPct[range], points[0]);

  function renderChart(series: CoinSeries, openingPrice: number) {
    const extremes = findRangeExtremes(series, range, statistics);
    const accessibilityLabel = t('coin.chart.summary', {
      name: coin.name,
      range: t(`chart.range.${range}`),
      first: formatUsdPrice(points[0]?.value),
      last: formatUsdPrice(points.at(-1)?.value),
      high: formatUsdPrice(extremes.highPoint?.value),
      low: formatUsdPrice(extremes.lowPoint?.value),
    });
    const chartProps = {
      height,
      scrub,
      extremes,
      referenceLines,
      accessibilityLabel,
      transitionKey: range,
      testID: 'coin-chart',
    };
    if (isCandleMode) return <CoinCandleChart series={series} indicators={indicators} {...chartProps} />;
    return (
      <LineChart
        points={points}
        openingValue={openingPrice}
        color={Number(coin.priceUsd) >= openingPrice ? 'positive' : 'negative'}
        formatValue={formatUsdPrice}
        maxGapMs={series.maxPointGapMs}
        hasAxes
        {...chartProps}
      />
    );
  }

  return (
    <>
      <PriceHeader coin={coin} range={range} opening={opening} cursorPoints={cursorPoints} scrub={scrub} />
      {chart.series && opening && points.length > 0 ? (
        renderChart(chart.series, opening.price)
      ) : (
        <ChartPlaceholder chart={chart} height={height} />
      )}
      <ChartToolbar range={range} onRangeChange={onRangeChange} />
    </>
  );
}
