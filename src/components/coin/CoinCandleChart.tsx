import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { calculateIndicators, INDICATOR_PERIODS } from '../../domain/chart/indicators';
import type { RangeExtremes } from '../../domain/chart/rangeExtremes';
import type { ReferenceLine } from '../../domain/chart/referenceLines';
import { useFormatters } from '../../i18n/useFormatters';
import type { ChartSettings } from '../../store/coin/chartSettingsSlice';
import { spacing, typography } from '../../theme';
import { CandleChart } from '../chart/CandleChart';
import type { IndicatorLine } from '../chart/CandlePlot';
import { ChartLegend } from '../chart/ChartLegend';
import type { Scrub } from '../chart/useScrub';
import { useIsNarrowLayout } from '../common';
import type { CoinSeries } from './useCoinChart';

const CANDLE_FIELDS = ['open', 'high', 'low', 'close'] as const;
// The header shows the close too, and without it the prices fit one row.
const NARROW_CANDLE_FIELDS = ['open', 'high', 'low'] as const;
export const LEGEND_ROW_HEIGHT = typography.labelSmall.lineHeight + spacing.xs;
const ESTIMATED_LEGEND_HEIGHT = 2 * LEGEND_ROW_HEIGHT;

type CoinCandleChartProps = {
  series: CoinSeries;
  indicators: ChartSettings['indicators'];
  /** Includes the legend. */
  height: number;
  extremes: RangeExtremes;
  referenceLines: readonly ReferenceLine[];
  scrub: Scrub;
  accessibilityLabel: string;
  transitionKey: string;
  testID: string;
};

/** The candle chart with the user's indicators, under a legend of the candle's prices and the indicators' values. */
export function CoinCandleChart({ series, indicators, height, ...chartProps }: CoinCandleChartProps) {
  const { t } = useTranslation();
  const { formatPlainPrice } = useFormatters();
  const candleFields = useIsNarrowLayout() ? NARROW_CANDLE_FIELDS : CANDLE_FIELDS;
  const [legendHeight, setLegendHeight] = useState(ESTIMATED_LEGEND_HEIGHT);
  const { candles, warmupCloses, candleIntervalMs } = series;
  const values = useMemo(
    () =>
      calculateIndicators(
        warmupCloses,
        candles.map((candle) => candle.close),
      ),
    [warmupCloses, candles],
  );

  const averageLines: IndicatorLine[] = [
    {
      label: t('coin.indicators.legend.average', { period: INDICATOR_PERIODS.shortAverage }),
      series: values.shortAverage,
      color: 'accent',
    },
    {
      label: t('coin.indicators.legend.average', { period: INDICATOR_PERIODS.longAverage }),
      series: values.longAverage,
      color: 'blue',
    },
  ];
  const bandLines: IndicatorLine[] = [
    { label: t('coin.indicators.legend.upperBand'), series: values.upperBand, color: 'teal' },
    { label: t('coin.indicators.legend.lowerBand'), series: values.lowerBand, color: 'teal' },
  ];
  const rsiLine: IndicatorLine = {
    label: t('coin.indicators.legend.rsi', { period: INDICATOR_PERIODS.rsi }),
    series: values.rsi,
    color: 'violet',
  };
  const overlays = [
    ...(indicators.movingAverages ? averageLines : []),
    ...(indicators.bollingerBands ? bandLines : []),
  ];
  const candleItems = candleFields.map((field): IndicatorLine => ({
    label: t(`coin.chart.candle.${field}`),
    series: candles.map((candle) => candle[field]),
    color: 'textSecondary',
  }));

  return (
    <View style={{ height }}>
      <View
        onLayout={({ nativeEvent }) => setLegendHeight(nativeEvent.layout.height)}
        style={styles.legend}
        testID="candle-legend"
      >
        <ChartLegend
          items={candleItems.map((line) => ({ ...line, values: line.series, formatValue: formatPlainPrice }))}
          scrub={chartProps.scrub}
        />
        {indicators.movingAverages && (
          <ChartLegend
            items={averageLines.map((line) => ({
              ...line,
              values: line.series,
              formatValue: formatPlainPrice,
            }))}
            scrub={chartProps.scrub}
          />
        )}
        {indicators.bollingerBands && (
          <ChartLegend
            items={bandLines.map((line) => ({ ...line, values: line.series, formatValue: formatPlainPrice }))}
            scrub={chartProps.scrub}
          />
        )}
      </View>
      <CandleChart
        height={height - legendHeight}
        candles={candles}
        intervalMs={candleIntervalMs}
        overlays={overlays}
        rsi={indicators.rsi ? rsiLine : undefined}
        {...chartProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { gap: spacing.xs, paddingBottom: spacing.xs },
});
