import { useIsFocused } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { translateError } from '../../api/apiError';
import type { ChartRange } from '../../api/generated';
import { useGetPortfolioHistoryQuery } from '../../store/api/portfolioApi';
import { useIsForeground } from '../../store/hooks';
import { useCoins } from '../../store/market';
import { spacing } from '../../theme';
import { LineChart } from '../chart/LineChart';
import { RangeSelector } from '../chart/RangeSelector';
import { AppText, Skeleton, SkeletonGroup, TextButton } from '../common';
import { usePrivateFormatters } from './usePrivateFormatters';

const CHART_HEIGHT = 88;
const POLLING_INTERVAL_MS = 5 * 60_000;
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

export function ValueHistoryChart() {
  const { t } = useTranslation();
  const { formatUsdAmount } = usePrivateFormatters();
  const [range, setRange] = useState<ChartRange>('1M');
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const {
    currentData: history,
    error,
    refetch,
  } = useGetPortfolioHistoryQuery(range, {
    pollingInterval: isFocused && isForeground ? POLLING_INTERVAL_MS : 0,
  });
  const points = useMemo(
    () => history?.points.map(({ time, valueUsd }) => ({ timeMs: Date.parse(time), value: valueUsd })) ?? [],
    [history],
  );

  function renderChart() {
    if (points.length > 0) {
      const [first, last] = [points[0], points.at(-1)].map((point) => formatUsdAmount(point?.value));
      const summary = t('portfolio.history.summary', { range: t(`chart.range.${range}`), first, last });
      return (
        <LineChart
          points={points}
          color="accent"
          height={CHART_HEIGHT}
          formatValue={formatUsdAmount}
          accessibilityLabel={summary}
          transitionKey={range}
          testID="portfolio-chart"
        />
      );
    }
    if (!history && !error) {
      return (
        <SkeletonGroup>
          <Skeleton height={CHART_HEIGHT} />
        </SkeletonGroup>
      );
    }
    return (
      <View style={styles.placeholder}>
        <AppText variant="bodySmall" color="textTertiary" align="center">
          {history ? t('portfolio.history.empty') : translateError(error, t)}
        </AppText>
        {!history && <TextButton label={t('common.retry')} onPress={() => void refetch()} />}
      </View>
    );
  }

  return (
    <View style={styles.container}>
      {renderChart()}
      {history && history.excludedCoinIds.length > 0 && (
        <ExcludedCoinsNote coinIds={history.excludedCoinIds} />
      )}
      <RangeSelector ranges={['1D', '7D', '1M', '1Y']} value={range} onChange={setRange} isOnCard />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  placeholder: { minHeight: CHART_HEIGHT, alignItems: 'center', justifyContent: 'center' },
});
