import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ChartRange, Coin } from '../../api/generated';
import { useFormatters } from '../../i18n/useFormatters';
import { useAppSelector } from '../../store/hooks';
import { LineChart } from '../chart/LineChart';
import { useScrub } from '../chart/useScrub';
import { ChartPlaceholder } from './ChartPlaceholder';
import { ChartToolbar } from './ChartToolbar';
import { CoinCandleChart } from './CoinCandleChart';
import { PriceHeader } from './PriceHeader';
import { useCoinChart, type CoinSeries } from './useCoinChart';
import { useReferenceLines } from './useReferenceLines';

const LINE_CHART_HEIGHT = 256;
// Leaves room for two rows of legend, so that the toolbar stays in place when the mode changes.
const CANDLE_CHART_HEIGHT = 224;

type CoinChartSectionProps = {
  coin: Pick<Coin, 'id' | 'name' | 'priceUsd' | 'updatedAt'>;
  initialRange?: ChartRange;
};

export function CoinChartSection({ coin, initialRange = '1D' }: CoinChartSectionProps) {
  const { t } = useTranslation();
  const { formatUsdPrice } = useFormatters();
  const { mode, indicators } = useAppSelector((state) => state.chartSettings);
  const [range, setRange] = useState(initialRange);
  const referenceLines = useReferenceLines(coin.id);
  const scrub = useScrub();
  const chart = useCoinChart(coin, range);
  const { points = [], candles = [] } = chart.series ?? {};
  const isCandleMode = mode === 'candles' && candles.length > 0;
  const cursorPoints = isCandleMode ? candles.map(({ timeMs, close }) => ({ timeMs, value: close })) : points;
  const [openingPoint] = points;

  function renderChart(series: CoinSeries, openingPrice: number) {
    const prices = points.map((point) => point.value);
    const accessibilityLabel = t('coin.chart.summary', {
      name: coin.name,
      range: t(`chart.range.${range}`),
      first: formatUsdPrice(openingPrice),
      last: formatUsdPrice(prices.at(-1)),
      high: formatUsdPrice(Math.max(...prices)),
      low: formatUsdPrice(Math.min(...prices)),
    });
    const chartProps = {
      scrub,
      referenceLines,
      accessibilityLabel,
      transitionKey: range,
      testID: 'coin-chart',
    };
    if (isCandleMode)
      return (
        <CoinCandleChart
          series={series}
          indicators={indicators}
          height={CANDLE_CHART_HEIGHT}
          {...chartProps}
        />
      );
    return (
      <LineChart
        points={points}
        color={Number(coin.priceUsd) >= openingPrice ? 'positive' : 'negative'}
        height={LINE_CHART_HEIGHT}
        formatValue={formatUsdPrice}
        maxGapMs={series.maxPointGapMs}
        hasAxes
        {...chartProps}
      />
    );
  }

  return (
    <>
      <PriceHeader
        coin={coin}
        range={range}
        openingPoint={openingPoint}
        cursorPoints={cursorPoints}
        scrub={scrub}
      />
      {chart.series && openingPoint ? (
        renderChart(chart.series, openingPoint.value)
      ) : (
        <ChartPlaceholder chart={chart} height={LINE_CHART_HEIGHT} />
      )}
      <ChartToolbar range={range} onRangeChange={setRange} />
    </>
  );
}
