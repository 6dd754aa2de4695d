import { millisecondsInDay } from 'date-fns/constants';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Transaction } from '../../api/generated';
import { getTimeDomain } from '../../domain/chart/lineGeometry';
import { RANGE_DAY_COUNTS } from '../../domain/chart/rangeOpening';
import { getQuotedAt } from '../../domain/markets/marketData';
import { createTradeMarks, type TradeMark } from '../../domain/portfolio/tradeMarks';
import type { ValuedHolding } from '../../domain/portfolio/valuation';
import { useFormatters } from '../../i18n/useFormatters';
import { useCurrencyConverter } from '../../store/currency/useCurrencyConverter';
import { useAppSelector, useServerClock } from '../../store/hooks';
import { useCoin } from '../../store/market';
import { spacing } from '../../theme';
import { LineChart } from '../chart/LineChart';
import type { ChartMarker } from '../chart/MarkerBadge';
import { RangeSelector } from '../chart/RangeSelector';
import { ChartPlaceholder } from '../coin/ChartPlaceholder';
import { useCoinChart } from '../coin/useCoinChart';
import { AppText } from '../common';
import { CHART_HEIGHT } from './HistoryPlaceholder';
import { usePrivateFormatters } from './usePrivateFormatters';

const RANGES = ['7D', '1M', '3M', '1Y'] as const;

type HoldingChartProps = {
  holding: ValuedHolding;
  /** Newest first. */
  transactions: Transaction[];
};

/** The coin's price with the user's buys, sells and average cost. It opens at the shortest range that has them all. */
export function HoldingChart({ holding: { coinId, averageCost }, transactions }: HoldingChartProps) {
  const { t } = useTranslation();
  const { formatCurrencyPrice, formatDate } = useFormatters();
  const { formatQuantity } = usePrivateFormatters();
  const converter = useCurrencyConverter();
  const getServerTimeMs = useServerClock();
  const coin = useCoin(coinId);
  const quotedAt = useAppSelector(({ marketData }) => getQuotedAt(marketData, coinId));
  const [range, setRange] = useState(() => {
    const ageDayCount = (getServerTimeMs() - Date.parse(transactions.at(-1)?.date ?? '')) / millisecondsInDay;
    return RANGES.find((candidate) => RANGE_DAY_COUNTS[candidate] > ageDayCount + 1) ?? '1Y';
  });
  const quote = coin && quotedAt ? { ...coin, updatedAt: quotedAt } : undefined;
  const chart = useCoinChart(quote, range, converter);
  const points = chart.series?.points;
  const { marks, earlierTradeCount } = useMemo(
    () => createTradeMarks(coinId, points?.length ? transactions : [], getTimeDomain(points ?? [])),
    [coinId, transactions, points],
  );

  function createMarker({ side, timeMs, date, quantity }: TradeMark): ChartMarker {
    const typeName = t(`portfolio.type.${side}`);
    return {
      timeMs,
      label: typeName.charAt(0),
      color: side === 'buy' ? 'positive' : 'negative',
      accessibilityLabel: `${typeName} ${formatQuantity(quantity, coin?.symbol)}, ${formatDate(date)}`,
    };
  }

  const [first, last] = [points?.[0], points?.at(-1)].map((point) => formatCurrencyPrice(point?.value));
  const averageLabel = t('portfolio.holding.averageLine', { price: formatCurrencyPrice(averageCost) });
  return (
    <View style={styles.section}>
      {points?.length ? (
        <LineChart
          points={points}
          color="accent"
          height={CHART_HEIGHT}
          hasAxes
          maxGapMs={chart.series?.maxPointGapMs}
          markers={marks.map(createMarker)}
          referenceLines={
            averageCost ? [{ value: Number(averageCost.toFixed()), label: averageLabel, color: 'blue' }] : []
          }
          formatValue={(value) => formatCurrencyPrice(value)}
          accessibilityLabel={t('portfolio.holding.chartSummary', {
            range: t(`chart.range.${range}`),
            first,
            last,
          })}
          transitionKey={range}
          testID="holding-chart"
        />
      ) : (
        <ChartPlaceholder chart={chart} height={CHART_HEIGHT} />
      )}
      <RangeSelector ranges={RANGES} value={range} onChange={setRange} />
      {earlierTradeCount > 0 && (
        <AppText variant="bodySmall" color="textTertiary">
          {t('portfolio.holding.earlierTrades', { count: earlierTradeCount })}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: spacing.sm } });
