import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { CoinStatistics } from '../../api/generated';
import { useFormatters } from '../../i18n/useFormatters';
import { useCurrencyConverter } from '../../store/currency/useCurrencyConverter';
import { spacing, VERY_NARROW_WINDOW_WIDTH } from '../../theme';
import { AppText, Card, getChangeColor, useIsNarrowLayout } from '../common';
import type { ExplainStatistic } from './statisticNames';

type ChangeCardProps = {
  change24hPct: number | null;
  statistics: CoinStatistics;
  onExplain: ExplainStatistic;
};

export function ChangeCard({ change24hPct, statistics, onExplain }: ChangeCardProps) {
  const { t } = useTranslation();
  const { formatSignedPercent } = useFormatters();
  const decimals = useIsNarrowLayout() ? 1 : 2;
  const isGrid = useIsNarrowLayout(VERY_NARROW_WINDOW_WIDTH);
  const { convertChangePct } = useCurrencyConverter();
  const changes = [
    { label: t('coin.period.hour'), changePct: statistics.change1hPct },
    { label: t('coin.period.day'), changePct: convertChangePct(change24hPct, 1) },
    { label: t('coin.period.week'), changePct: convertChangePct(statistics.change7dPct, 7) },
    { label: t('coin.period.month'), changePct: convertChangePct(statistics.change30dPct, 30) },
    { label: t('coin.period.year'), changePct: convertChangePct(statistics.change1yPct, 365) },
  ].map((change) => ({
    ...change,
    text: formatSignedPercent(change.changePct, Math.abs(change.changePct ?? 0) >= 100 ? 0 : decimals),
  }));
  const spokenParts = [
    t('coin.statistics.change.name'),
    ...changes.map(({ label, text }) => `${label} ${text}`),
  ];

  return (
    <Card onPress={() => onExplain('change')} accessibilityLabel={spokenParts.join(', ')} style={styles.card}>
      {changes.map(({ label, changePct, text }) => (
        <View key={label} style={[styles.cell, isGrid && styles.gridCell]}>
          <AppText variant="bodySmall" color="textTertiary">
            {label}
          </AppText>
          <AppText
            color={getChangeColor(changePct, decimals)}
            isNumeric
            variant="bodySmall"
            weight="semibold"
          >
            {text}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 2,
    rowGap: spacing.md,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
  },
  cell: { flexGrow: 1, alignItems: 'center', gap: spacing.xs },
  gridCell: { flexGrow: 0, width: '32%' },
});
