import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ChartCandle } from '../../../domain/chart/candleFrame';
import { MISSING_VALUE } from '../../../i18n/numberFormatters';
import { spacing } from '../../../theme';
import { useIsNarrowLayout } from '../../common';
import { ChartLegend, type LegendItem } from '../ChartLegend';
import type { Scrub } from '../useScrub';
import type { ChartIndicator } from './useIndicators';

const CANDLE_FIELDS = ['open', 'high', 'low', 'close'] as const;

type FormatValue = (value: number) => string;

const formatOptional =
  (formatValue: FormatValue, missingText = MISSING_VALUE) =>
  (value: number | null) =>
    value === null ? missingText : formatValue(value);

/** The bar of an unfinished period has no value, which is not shown as a missing one. */
export function listLegendItems(
  { plots, formatValue }: ChartIndicator,
  formatPrice: FormatValue,
): LegendItem[] {
  return plots.flatMap(({ label, color, values, risingFlags }) =>
    label
      ? { label, color, values, formatValue: formatOptional(formatValue ?? formatPrice, risingFlags && '') }
      : [],
  );
}

type CandleLegendProps = {
  candles: readonly ChartCandle[];
  indicators: readonly ChartIndicator[];
  formatPrice: FormatValue;
  scrub: Scrub;
  onHeightChange: (height: number) => void;
};

/** The prices of the last candle, or of the one under the crosshair, and the values of the overlays. */
export function CandleLegend({ candles, indicators, formatPrice, scrub, onHeightChange }: CandleLegendProps) {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowLayout();
  const candleItems = CANDLE_FIELDS.map((field): LegendItem => ({
    label: t(`coin.chart.candle.${field}`),
    color: 'textSecondary',
    values: candles.map((candle) => candle[field]),
    formatValue: formatOptional(formatPrice),
  }));
  const overlayItems = indicators.flatMap((indicator) =>
    indicator.pane ? [] : listLegendItems(indicator, formatPrice),
  );

  return (
    <View
      onLayout={({ nativeEvent }) => onHeightChange(nativeEvent.layout.height)}
      style={styles.legend}
      testID="candle-legend"
    >
      {/* In a narrow window the prices wrap anyway, so the overlays continue their last row. */}
      <ChartLegend items={isNarrow ? [...candleItems, ...overlayItems] : candleItems} scrub={scrub} />
      {!isNarrow && overlayItems.length > 0 && <ChartLegend items={overlayItems} scrub={scrub} />}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { gap: spacing.xs, paddingBottom: spacing.xs },
});
