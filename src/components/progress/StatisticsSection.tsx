import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ProgressStatistics } from '../../api/generated';
import { useFormatters } from '../../i18n/useFormatters';
import { useCoin } from '../../store/market';
import { spacing } from '../../theme';
import { AppText, Card, EmptyNotice, getChangeColor, SectionHeader, StatCell } from '../common';

type StatisticsSectionProps = { statistics: ProgressStatistics; onOpenTrading: () => void };

export function StatisticsSection({ statistics, onOpenTrading }: StatisticsSectionProps) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { closedTradeCount: count, bestTrade } = statistics;
  return (
    <>
      <SectionHeader
        title={t('progress.statistics.title')}
        caption={
          count > 0 ? t('progress.statistics.tradeCount', { count, value: formatNumber(count) }) : undefined
        }
      />
      <Card testID="progress-statistics">
        {bestTrade ? (
          <StatisticsGrid statistics={statistics} bestTrade={bestTrade} />
        ) : (
          <EmptyNotice
            isCompact
            icon={ChartNoAxesColumn}
            title={t('progress.statistics.emptyTitle')}
            message={t('progress.statistics.emptyMessage')}
            action={{ label: t('progress.statistics.emptyAction'), onPress: onOpenTrading }}
          />
        )}
      </Card>
    </>
  );
}

type StatisticsGridProps = {
  statistics: ProgressStatistics;
  bestTrade: NonNullable<ProgressStatistics['bestTrade']>;
};

function StatisticsGrid({ statistics, bestTrade }: StatisticsGridProps) {
  const { t } = useTranslation();
  const { formatDuration, formatNumber, formatPercent, formatSignedUsdtAmount } = useFormatters();
  const bestCoin = useCoin(bestTrade.coinId);
  const cells = [
    { label: t('progress.statistics.winRate'), value: formatPercent(statistics.winRatePct, 0) },
    { label: t('progress.statistics.averageHold'), value: formatDuration(statistics.averageHoldMs ?? 0) },
    {
      label: [t('progress.statistics.bestTrade'), bestCoin?.symbol].filter(Boolean).join(' · '),
      value: formatSignedUsdtAmount(bestTrade.pnlUsdt),
      color: getChangeColor(bestTrade.pnlUsdt),
    },
    { label: t('progress.statistics.profitFactor'), value: formatNumber(statistics.profitFactor, 2) },
    { label: t('progress.statistics.currentWinStreak'), value: formatNumber(statistics.currentWinStreak) },
    { label: t('progress.statistics.bestWinStreak'), value: formatNumber(statistics.bestWinStreak) },
  ];
  return (
    <>
      <View style={styles.grid}>
        {cells.map((cell) => (
          <View key={cell.label} style={styles.cell}>
            <StatCell {...cell} />
          </View>
        ))}
      </View>
      <AppText variant="bodySmall" color="textTertiary">
        {t('progress.statistics.profitFactorHint')}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.lg },
  cell: { width: '50%', paddingRight: spacing.sm },
});
