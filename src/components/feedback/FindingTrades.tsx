import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Finding, MockTrade } from '../../api/generated';
import { useFormatters } from '../../i18n/useFormatters';
import { spacing } from '../../theme';
import { Tag, TextButton } from '../common';
import { useOpenClosedTrade } from '../journal/useOpenClosedTrade';
import { TradeListItem } from '../trading/TradeListItem';

function getImpactKey({ code }: Finding) {
  if (code === 'benchmark_return') return 'feedback.behindBitcoin';
  return code === 'low_profit_capture' || code === 'exit_efficiency'
    ? 'feedback.missedGains'
    : 'feedback.losses';
}

/** A finding's impact, and a collapsed list of the trades behind it. */
export function FindingTrades({
  finding,
  analyzedTrades,
}: {
  finding: Finding;
  analyzedTrades: MockTrade[];
}) {
  const { t } = useTranslation();
  const { formatUsdtAmount } = useFormatters();
  const openTrade = useOpenClosedTrade();
  const [isExpanded, setIsExpanded] = useState(false);
  const trades = analyzedTrades.filter(({ id }) => finding.tradeIds.includes(id));

  return (
    <View style={styles.container}>
      <View style={styles.header}>
        <TextButton
          label={isExpanded ? t('feedback.hideTrades') : t('feedback.showTrades', { count: trades.length })}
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
      {isExpanded &&
        trades.map((trade, index) => (
          <TradeListItem
            key={trade.id}
            trade={trade}
            onPress={openTrade}
            hasDivider={index < trades.length - 1}
          />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { marginTop: -spacing.xs, marginBottom: -spacing.md },
  header: {
    flexDirection: 'row',
    // Without room beside the toggle, the tag wraps above it.
    flexWrap: 'wrap-reverse',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
