import { useNavigation } from '@react-navigation/native';
import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ProgressStatistics } from '../../api/generated';
import { useFormatters } from '../../i18n/useFormatters';
import { useCoin } from '../../store/market';
import { spacing } from '../../theme';
import { Card, Divider, EmptyNotice, getChangeColor, ListRow, SectionHeader, StatCell } from '../common';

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
  const { formatDuration, formatNumber, formatPercent, formatSignedNumber } = useFormatters();
  const navigation = useNavigation();
  const bestCoin = useCoin(bestTrade.coinId);
  const cells = [
    { label: t('progress.statistics.winRate'), value: formatPercent(statistics.winRatePct, 0) },
    { label: t('progress.statistics.averageHold'), value: formatDuration(statistics.averageHoldMs ?? 0) },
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
      <View style={styles.rows}>
        <Divider />
        <ListRow
          title={t('progress.statistics.profitFactor')}
          subtitle={t('progress.statistics.profitFactorHint')}
          value={formatNumber(statistics.profitFactor, 2)}
        />
        {Number(bestTrade.pnlUsdt) > 0 && (
          <ListRow
            title={t('progress.statistics.bestTrade')}
            subtitle={bestCoin?.name}
            value={formatSignedNumber(bestTrade.pnlUsdt)}
            valueColor={getChangeColor(bestTrade.pnlUsdt)}
            detail="USDT"
            hasChevron
            onPress={() => navigation.navigate('ClosedTrade', { tradeId: bestTrade.id })}
          />
        )}
        <ListRow
          title={t('statistics.seeAll')}
          titleColor="accent"
          hasChevron
          hasDivider={false}
          onPress={() => navigation.navigate('Statistics')}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end', rowGap: spacing.lg },
  cell: { width: '50%', paddingRight: spacing.sm },
  rows: { marginTop: spacing.xs, marginBottom: -spacing.md },
});
