import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { CoinStatistics } from '../../api/generated';
import { toUtcDate } from '../../domain/utcDate';
import { useFormatters } from '../../i18n/useFormatters';
import { spacing, useColors } from '../../theme';
import { AppText, Card, SignedText } from '../common';
import type { ExplainStatistic } from './statisticNames';

const RECORD_NAMES = ['allTimeHigh', 'allTimeLow'] as const;

type RecordCardsProps = { statistics: CoinStatistics; onExplain: ExplainStatistic };

export function RecordCards({ statistics, onExplain }: RecordCardsProps) {
  const colors = useColors();
  const { t } = useTranslation();
  const { formatUsdPrice, formatSignedPercent, formatDate } = useFormatters();

  function renderCard(name: (typeof RECORD_NAMES)[number]) {
    const record = statistics[name];
    const label = t(`coin.statistics.${name}.name`);
    const price = formatUsdPrice(record?.priceUsd);
    const distance = record && formatSignedPercent(record.distancePct, record.distancePct >= 1000 ? 0 : 1);
    // The UTC date is that of the daily candle which contains the record.
    const date = record?.time && formatDate(toUtcDate(record.time));
    return (
      <Card
        key={name}
        onPress={() => onExplain(name)}
        accessibilityLabel={[label, price, distance, date].filter(Boolean).join(', ')}
        style={styles.card}
      >
        <View style={styles.labelRow}>
          <AppText variant="bodySmall" color="textTertiary" style={styles.label}>
            {label}
          </AppText>
          <Info color={colors.textTertiary} size={12} />
        </View>
        <AppText variant="heading" isNumeric>
          {price}
        </AppText>
        {record && (
          <SignedText value={record.distancePct} variant="bodySmall">
            {distance}
          </SignedText>
        )}
        {date && (
          <AppText variant="bodySmall" color="textTertiary">
            {date}
          </AppText>
        )}
      </Card>
    );
  }

  return <View style={styles.row}>{RECORD_NAMES.map(renderCard)}</View>;
}

const styles = StyleSheet.create({
  // The cards stack when a price needs more than half the width.
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  card: { flexGrow: 1, minWidth: '48%', gap: 2, padding: spacing.md },
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  label: { flexShrink: 1 },
});
