import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { CoinStatistics } from '../../api/generated';
import { useFormatters } from '../../i18n/useFormatters';
import { spacing } from '../../theme';
import { AppText, Card, ProgressBar } from '../common';
import type { ExplainStatistic } from './statisticNames';
import { StatisticRows, type StatisticRow } from './StatisticRows';

type SupplyCardProps = { symbol: string; statistics: CoinStatistics; onExplain: ExplainStatistic };

export function SupplyCard({ symbol, statistics, onExplain }: SupplyCardProps) {
  const { t } = useTranslation();
  const { formatCompactNumber, formatPercent } = useFormatters();
  const { circulatingSupply, totalSupply, maxSupply, circulatingSharePct } = statistics;
  const rows: StatisticRow[] = [
    { name: 'circulatingSupply', value: formatCompactNumber(circulatingSupply) },
    { name: 'totalSupply', value: formatCompactNumber(totalSupply) },
    { name: 'maxSupply', value: formatCompactNumber(maxSupply) },
  ];

  return (
    <Card variant="list">
      {circulatingSharePct !== null && (
        <View style={styles.share}>
          <View style={styles.shareRow}>
            <AppText weight="medium" style={styles.shareLabel}>
              {t('coin.circulatingAmount', { amount: formatCompactNumber(circulatingSupply), symbol })}
            </AppText>
            <AppText weight="semibold" color="accent" isNumeric>
              {formatPercent(circulatingSharePct, 1)}
            </AppText>
          </View>
          <ProgressBar
            fraction={circulatingSharePct / 100}
            accessibilityLabel={t('coin.statistics.circulatingSupply.name')}
          />
        </View>
      )}
      <StatisticRows rows={rows} onExplain={onExplain} />
    </Card>
  );
}

const styles = StyleSheet.create({
  share: { gap: spacing.sm, paddingTop: spacing.lg, paddingBottom: spacing.sm },
  shareRow: { flexDirection: 'row', gap: spacing.sm },
  shareLabel: { flex: 1 },
});
