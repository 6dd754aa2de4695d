import { millisecondsInDay } from 'date-fns/constants';
import { useMemo } from 'react';
import { INDICATOR_NAMES } from '../../domain/chart/indicators';
import { toUtcDate } from '../../domain/utcDate';
import { useFormatters } from '../../i18n/useFormatters';
import { useAppSelector } from '../../store/hooks';
import { useIndicators } from '../chart/candles/useIndicators';
import type { CoinCandles } from './useCoinCandles';
import { useReferenceLines } from './useReferenceLines';

// From this distance between two labels, the day of the month is left out.
const MIN_MONTH_STEP_MS = 45 * millisecondsInDay;

/** The props of a `CandleChart` that Coin Detail and the full-screen chart share. */
export function useCandleChartProps(coinId: string, { candles, intervalMs }: CoinCandles) {
  const formatters = useFormatters();
  const settings = useAppSelector((state) => state.chartSettings.indicators);
  const indicatorNames = useMemo(() => INDICATOR_NAMES.filter((name) => settings[name]), [settings]);
  // A daily or weekly candle is a UTC period, so it has the same date in every time zone.
  const isDaily = intervalMs >= millisecondsInDay;

  function formatAxisTime(timeMs: number, stepMs: number): string {
    if (stepMs < millisecondsInDay) return formatters.formatTime(timeMs);
    const time = isDaily ? toUtcDate(timeMs) : timeMs;
    return stepMs < MIN_MONTH_STEP_MS
      ? formatters.formatDayMonth(time)
      : formatters.formatShortMonthYear(time);
  }

  return {
    candles,
    intervalMs,
    indicators: useIndicators(candles, intervalMs, indicatorNames),
    referenceLines: useReferenceLines(coinId),
    formatPrice: formatters.formatPlainPrice,
    formatAxisPrice: formatters.formatAxisPrice,
    formatTime: (timeMs: number) =>
      isDaily ? formatters.formatDate(toUtcDate(timeMs)) : formatters.formatDateTime(timeMs),
    formatAxisTime,
    hasLegend: true,
  };
}
