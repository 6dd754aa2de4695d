import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { CandleSeries, ChartCandle } from '../../../domain/chart/candleFrame';
import {
  calculateIndicator,
  getIndicatorDefinition,
  type IndicatorName,
} from '../../../domain/chart/indicators';
import { useFormatters } from '../../../i18n/useFormatters';
import type { ColorName } from '../../../theme';

export type IndicatorPlot = {
  /** A plot without a label has no legend entry. */
  label?: string;
  color: ColorName;
  values: CandleSeries;
  /** Set for bars: whether each takes the rising color. */
  risingFlags?: readonly boolean[];
};

export type ChartIndicator = {
  name: string;
  /** Without a pane, the plots are drawn over the candles. */
  pane?: { height: number; fixedValues: readonly number[]; levels?: readonly number[] };
  plots: readonly IndicatorPlot[];
  /** Without it, the values are formatted as prices. */
  formatValue?: (value: number) => string;
};

/**
 * The `indicators` prop of a `CandleChart`. Volume is left out when no candle has one. The calculation is repeated
 * whenever `candles` or `names` has a new identity.
 */
export function useIndicators(
  candles: readonly ChartCandle[],
  intervalMs: number,
  names: readonly IndicatorName[],
): ChartIndicator[] {
  const { t } = useTranslation();
  const { formatNumber, formatCompactNumber } = useFormatters();

  return useMemo(() => {
    const formatters = {
      price: undefined,
      points: (value: number) => formatNumber(value, 1),
      volume: formatCompactNumber,
    };
    const hasVolume = candles.some((candle) => typeof candle.volume === 'number');
    return names
      .filter((name) => name !== 'volume' || hasVolume)
      .map((name) => {
        const { pane, unit, plots } = getIndicatorDefinition(name);
        const series = calculateIndicator(name, candles, intervalMs);
        return {
          name,
          pane,
          formatValue: formatters[unit],
          plots: plots.map(({ labelKey, period, color, isBarRising }, plotIndex) => {
            const values = series[plotIndex] ?? [];
            return {
              label: labelKey && t(`coin.indicators.legend.${labelKey}`, { period }),
              color,
              values,
              risingFlags:
                isBarRising && candles.map((candle, index) => isBarRising(values[index] ?? 0, candle)),
            };
          }),
        };
      });
  }, [candles, intervalMs, names, t, formatNumber, formatCompactNumber]);
}
