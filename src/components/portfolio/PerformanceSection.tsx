import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { PortfolioRange } from '../../api/generated';
import { zPortfolioRange } from '../../api/generated/zod.gen';
import type { PortfolioSummary, ValuedHolding } from '../../domain/portfolio/valuation';
import { useFormatters } from '../../i18n/useFormatters';
import { useCoins } from '../../store/market';
import { spacing } from '../../theme';
import { LineChart } from '../chart/LineChart';
import { RangeSelector } from '../chart/RangeSelector';
import { AppText } from '../common';
import { OldRateNote } from '../currency/OldRateNote';
import { GainCaption } from './GainCaption';
import { CHART_HEIGHT, HistoryPlaceholder } from './HistoryPlaceholder';
import { TotalHeadline } from './TotalHeadline';
import { usePerformance } from './usePerformance';
import { usePrivateFormatters } from './usePrivateFormatters';

const MAX_NAMED_COIN_COUNT = 5;

function ExcludedCoinsNote({ coinIds }: { coinIds: string[] }) {
  const { t } = useTranslation();
  const namedCoinIds = coinIds.slice(0, MAX_NAMED_COIN_COUNT);
  const coinsById = useCoins(namedCoinIds);
  const symbols = namedCoinIds.map((coinId) => coinsById[coinId]?.symbol ?? coinId).join(', ');
  return (
    <AppText variant="bodySmall" color="textTertiary">
      {t('portfolio.history.excluded', {
        symbols: coinIds.length > MAX_NAMED_COIN_COUNT ? `${symbols}…` : symbols,
      })}
    </AppText>
  );
}

type PerformanceSectionProps = { holdings: ValuedHolding[]; summary: PortfolioSummary };

/** The total value, with its gain and its chart over the chosen range. */
export function PerformanceSection({ holdings, summary }: PerformanceSectionProps) {
  const { t } = useTranslation();
  const { formatDate, formatDateTime } = useFormatters();
  const { formatCurrencyAmount } = usePrivateFormatters();
  const [range, setRange] = useState<PortfolioRange>('1M');
  const { query, points, gain, gainPct, earlierOpeningTime, chartStartTime, excludedCoinIds } =
    usePerformance(range, holdings, summary);
  const period = earlierOpeningTime
    ? t('portfolio.history.since', { time: formatDateTime(earlierOpeningTime) })
    : t(`chart.range.${range}`);
  const [first, last] = [points[0], points.at(-1)].map((point) => formatCurrencyAmount(point?.value));

  return (
    <View style={styles.section}>
      <TotalHeadline label={t('portfolio.totalValue')} value={formatCurrencyAmount(summary.value)}>
        <GainCaption gain={gain} gainPct={gainPct} label={period} />
      </TotalHeadline>
      {summary.unquotedCount > 0 && (
        <AppText variant="bodySmall" color="accent">
          {t('portfolio.unquoted', { count: summary.unquotedCount })}
        </AppText>
      )}
      <OldRateNote />
      {points.length > 0 ? (
        <LineChart
          points={points}
          color="accent"
          height={CHART_HEIGHT}
          hasAxes
          formatValue={(value) => formatCurrencyAmount(value)}
          accessibilityLabel={t('portfolio.history.summary', { range: period, first, last })}
          transitionKey={range}
          testID="portfolio-chart"
        />
      ) : (
        <HistoryPlaceholder query={query} />
      )}
      <RangeSelector ranges={zPortfolioRange.options} value={range} onChange={setRange} />
      {excludedCoinIds.length > 0 && <ExcludedCoinsNote coinIds={excludedCoinIds} />}
      {chartStartTime !== undefined && (
        <AppText variant="bodySmall" color="textTertiary">
          {t('portfolio.history.chartStart', { date: formatDate(chartStartTime) })}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: spacing.sm } });
