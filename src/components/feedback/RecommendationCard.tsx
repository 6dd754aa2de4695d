import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Finding, MockTrade } from '../../api/generated';
import { useFormatters } from '../../i18n/useFormatters';
import { colors, getTint, radii, spacing } from '../../theme';
import { AppText, Card, Tag, TextButton } from '../common';
import { TradeListItem } from '../trading/TradeListItem';
import { useTradeNavigation } from '../trading/useTradeNavigation';

type RecommendationCardProps = { rank: number; finding: Finding; reviewedTrades: MockTrade[] };

export function RecommendationCard({ rank, finding, reviewedTrades }: RecommendationCardProps) {
  const { t } = useTranslation();
  const { formatUsdtAmount } = useFormatters();
  const openTrade = useTradeNavigation();
  const [isExpanded, setIsExpanded] = useState(false);
  const trades = reviewedTrades.filter(({ id }) => finding.tradeIds.includes(id));
  // The summary card of a single trade's review already shows that trade and its result.
  const hasTradeList = reviewedTrades.length > 1;
  const impactKey = finding.code === 'low_profit_capture' ? 'feedback.givenBack' : 'feedback.losses';

  return (
    <Card style={hasTradeList && styles.cardWithFooter} testID="recommendation">
      <View style={styles.row}>
        <View style={styles.rank}>
          <AppText variant="bodySmall" weight="semibold" color="accent">
            {rank}
          </AppText>
        </View>
        <View style={styles.texts}>
          <AppText weight="semibold" role="heading">
            {finding.title}
          </AppText>
          <AppText>{finding.evidence}</AppText>
          <AppText color="textSecondary">{finding.advice}</AppText>
          {hasTradeList && (
            <View style={styles.footer}>
              <TextButton
                label={
                  isExpanded ? t('feedback.hideTrades') : t('feedback.showTrades', { count: trades.length })
                }
                icon={isExpanded ? ChevronUp : ChevronDown}
                onPress={() => setIsExpanded(!isExpanded)}
              />
              {Number(finding.impactUsdt) > 0 && (
                <Tag
                  color="negative"
                  label={t(impactKey, { amount: formatUsdtAmount(finding.impactUsdt) })}
                />
              )}
            </View>
          )}
        </View>
      </View>
      {isExpanded &&
        trades.map((trade, index) => (
          <TradeListItem
            key={trade.id}
            trade={trade}
            onPress={openTrade}
            hasDivider={index < trades.length - 1}
          />
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  cardWithFooter: { gap: 0, paddingBottom: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  rank: {
    minWidth: 26,
    minHeight: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: getTint(colors.accent),
  },
  texts: { flex: 1, gap: spacing.xs },
  footer: {
    flexDirection: 'row',
    // Without room beside the toggle, the tag wraps above it.
    flexWrap: 'wrap-reverse',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
