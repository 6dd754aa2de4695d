import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Finding, MockTrade } from '../../api/generated';
import { useFormatters } from '../../i18n/useFormatters';
import { createStyles, getTint, radii, spacing } from '../../theme';
import { AppText, Card, Tag, TextButton, useIsNarrowLayout } from '../common';
import { TradeListItem } from '../trading/TradeListItem';
import { useTradeNavigation } from '../trading/useTradeNavigation';

const RANK_SIZE = 26;

function getImpactKey({ code }: Finding) {
  if (code === 'benchmark_return') return 'feedback.behindBitcoin';
  return code === 'low_profit_capture' || code === 'exit_efficiency'
    ? 'feedback.missedGains'
    : 'feedback.losses';
}

type RecommendationCardProps = { rank: number; finding: Finding; analyzedTrades: MockTrade[] };

export function RecommendationCard({ rank, finding, analyzedTrades }: RecommendationCardProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatUsdtAmount } = useFormatters();
  const openTrade = useTradeNavigation();
  const isNarrow = useIsNarrowLayout();
  const [isExpanded, setIsExpanded] = useState(false);
  const trades = analyzedTrades.filter(({ id }) => finding.tradeIds.includes(id));
  // The summary card of a single trade's review already shows that trade and its result.
  const hasTradeList = analyzedTrades.length > 1;

  return (
    <Card style={[styles.card, hasTradeList && styles.cardWithFooter]} testID="recommendation">
      <View style={styles.row}>
        <View style={styles.rank}>
          <AppText variant="bodySmall" weight="semibold" color="accent">
            {rank}
          </AppText>
        </View>
        <AppText weight="semibold" role="heading" style={styles.title}>
          {finding.title}
        </AppText>
      </View>
      <View style={[styles.texts, !isNarrow && styles.indentedTexts]}>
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
                label={t(getImpactKey(finding), { amount: formatUsdtAmount(finding.impactUsdt) })}
              />
            )}
          </View>
        )}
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

const useStyles = createStyles((colors) => ({
  card: { gap: 0 },
  cardWithFooter: { paddingBottom: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  rank: {
    minWidth: RANK_SIZE,
    minHeight: RANK_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: getTint(colors.accent),
  },
  title: { flex: 1 },
  texts: { gap: spacing.xs, marginTop: spacing.sm },
  indentedTexts: { marginTop: 0, marginLeft: RANK_SIZE + spacing.md },
  footer: {
    flexDirection: 'row',
    // Without room beside the toggle, the tag wraps above it.
    flexWrap: 'wrap-reverse',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
}));
