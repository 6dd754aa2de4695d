import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { CoinStatistics } from '../../api/generated';
import { useFormatters } from '../../i18n/useFormatters';
import { spacing } from '../../theme';
import { Card, ProgressBar, ValueRow } from '../common';
import type { ExplainStatistic } from './statisticNames';
import { StatisticRows, type StatisticRow } from './StatisticRows';

type SupplyCardProps = { symbol: string; statistics: CoinStatistics; onExplain: ExplainStatistic };

export function SupplyCard({ symbol, statistics, onExplain }: SupplyCardProps) {
  const { t } = useTranslation();
  const { formatCompactNumber, formatPercent } = useFormatters();
  const { circulatingSupply, totalSupply, maxSupply, circulatingSharePct } = statistics;
  const circulatingText = formatCompactNumber(circulatingSupply);
  const limitRows: StatisticRow[] = [
    { name: 'totalSupply', value: formatCompactNumber(totalSupply) },
    { name: 'maxSupply', value: formatCompactNumber(maxSupply) },
  ];

  if (circulatingSharePct === null) {
    return (
      <Card variant="list">
        <StatisticRows
          rows={[{ name: 'circulatingSupply', value: circulatingText }, ...limitRows]}
          onExplain={onExplain}
        />
      </Card>
    );
  }
  return (
    <Card variant="list">
      <ValueRow
        label={t('coin.circulatingAmount', { amount: circulatingText, symbol })}
        value={formatPercent(circulatingSharePct, 1)}
        color="accent"
        onExplain={() => onExplain('circulatingSupply')}
      />
      <View style={styles.share}>
        <ProgressBar
          fraction={circulatingSharePct / 100}
          accessibilityLabel={t('coin.statistics.circulatingSupply.name')}
        />
      </View>
      <StatisticRows rows={limitRows} onExplain={onExplain} />
    </Card>
  );
}

const styles = StyleSheet.create({
  share: { paddingBottom: spacing.sm },
});
