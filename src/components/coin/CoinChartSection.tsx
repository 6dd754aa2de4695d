import Newspaper from 'lucide-react-native/icons/newspaper';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ChartRange, Coin } from '../../api/generated';
import { useFormatters } from '../../i18n/useFormatters';
import { LineChart } from '../chart/LineChart';
import type { ChartMarker } from '../chart/MarkerBadge';
import { useScrub } from '../chart/useScrub';
import { ChartPlaceholder } from './ChartPlaceholder';
import { ClusterPopover } from './ClusterPopover';
import { PriceHeader } from './PriceHeader';
import { RangeCandleChart } from './RangeCandleChart';
import { useChartHeight } from './useChartHeight';
import type { useCoinCandles } from './useCoinCandles';
import type { RangeHistory } from './useRangeHistory';
import { useReferenceLines } from './useReferenceLines';
import type { TopCluster } from './useTopClusters';

type CoinChartSectionProps = {
  coin: Coin;
  range: ChartRange;
  history: RangeHistory;
  /** Without it, the chart is a line. */
  candleChart: ReturnType<typeof useCoinCandles> | undefined;
  topClusters: TopCluster[];
};

/** The price with its change, and the line or the candles of `range`. */
export function CoinChartSection({ coin, range, history, candleChart, topClusters }: CoinChartSectionProps) {
  const { t } = useTranslation();
  const { formatCurrencyPrice } = useFormatters();
  const height = useChartHeight();
  const referenceLines = useReferenceLines(coin.id);
  const scrub = useScrub();
  const [openClusterId, setOpenClusterId] = useState<string>();
  const { chart, points, opening, changePct = 0, extremes } = history;
  const candles = candleChart?.series?.candles ?? [];
  const openCluster = topClusters.find(({ cluster }) => cluster.id === openClusterId)?.cluster;

  const markers = topClusters.map(({ cluster, timeMs }): ChartMarker => ({
    timeMs,
    icon: Newspaper,
    color: cluster === openCluster ? 'accent' : undefined,
    accessibilityLabel: t('coin.chart.storyMarker', { title: cluster.title }),
    onPress: () => setOpenClusterId(cluster === openCluster ? undefined : cluster.id),
  }));

  function renderChart() {
    const [firstPoint] = points;
    if (!chart.series || !firstPoint || !opening) return <ChartPlaceholder chart={chart} height={height} />;
    const accessibilityLabel = t('coin.chart.summary', {
      name: coin.name,
      range: t(`chart.range.${range}`),
      first: formatCurrencyPrice(firstPoint.value),
      last: formatCurrencyPrice(points.at(-1)?.value),
      high: formatCurrencyPrice(extremes.highPoint?.value),
      low: formatCurrencyPrice(extremes.lowPoint?.value),
    });
    const chartProps = {
      height,
      scrub,
      markers,
      accessibilityLabel,
      transitionKey: range,
      testID: 'coin-chart',
    };

    if (!candleChart) {
      return (
        <LineChart
          {...chartProps}
          points={points}
          openingValue={opening.price}
          color={changePct >= 0 ? 'positive' : 'negative'}
          formatValue={formatCurrencyPrice}
          maxGapMs={chart.series.maxPointGapMs}
          extremes={extremes}
          referenceLines={referenceLines}
          hasAxes
        />
      );
    }
    if (!candleChart.series || candles.length === 0)
      return <ChartPlaceholder chart={candleChart} height={height} />;
    return (
      <RangeCandleChart
        {...chartProps}
        coinId={coin.id}
        series={candleChart.series}
        startMs={firstPoint.timeMs}
        extremes={{ ...extremes, formatValue: formatCurrencyPrice }}
      />
    );
  }

  const cursorPoints = candleChart ? candles.map(({ timeMs, close }) => ({ timeMs, value: close })) : points;
  return (
    <>
      <PriceHeader coin={coin} range={range} opening={opening} cursorPoints={cursorPoints} scrub={scrub} />
      <View>
        {renderChart()}
        {openCluster && !scrub.isScrubbing && (
          <ClusterPopover cluster={openCluster} onClose={() => setOpenClusterId(undefined)} />
        )}
      </View>
    </>
  );
}
