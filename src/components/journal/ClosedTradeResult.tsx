import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { MockTrade } from '../../api/generated';
import { calculateReturnPct } from '../../domain/trading/valuation';
import { useFormatters } from '../../i18n/useFormatters';
import { spacing } from '../../theme';
import { AppText, SignedText, Tag } from '../common';

const PLAN_TAGS = {
  followed: { icon: ShieldCheck, color: 'positive' },
  lowered: { icon: ShieldAlert, color: 'negative' },
  removed: { icon: ShieldAlert, color: 'negative' },
  noStop: { icon: ShieldOff, color: 'textSecondary' },
} as const;

function getPlanOutcome({ isPlanFollowed, firstStopPriceUsd, wasStopRemoved }: MockTrade) {
  if (isPlanFollowed) return 'followed';
  if (firstStopPriceUsd === null) return 'noStop';
  return wasStopRemoved ? 'removed' : 'lowered';
}

/** The P/L, how the trade ended, and whether its plan was followed. */
export function ClosedTradeResult({ trade }: { trade: MockTrade }) {
  const { t } = useTranslation();
  const { formatSignedNumber, formatSignedPercent } = useFormatters();
  const { pnlUsdt, costUsdt, exitReason } = trade;
  if (pnlUsdt === null || exitReason === null || exitReason === 'reset') {
    return (
      <View accessible style={styles.container}>
        <AppText variant="title">{t('trading.trade.closedByReset')}</AppText>
        <AppText color="textSecondary">{t('closedTrade.resetHint')}</AppText>
      </View>
    );
  }

  const planOutcome = getPlanOutcome(trade);
  return (
    <View accessible style={styles.container}>
      <View style={styles.header}>
        <AppText variant="bodySmall" color="textSecondary">
          {t('trading.trade.realizedPnl')}
        </AppText>
        <Tag label={t(`closedTrade.plan.${planOutcome}`)} {...PLAN_TAGS[planOutcome]} />
      </View>
      <SignedText variant="display" weight="bold" value={pnlUsdt} testID="trade-pnl">
        {formatSignedNumber(pnlUsdt)}
        <AppText color="textSecondary">{' USDT'}</AppText>
      </SignedText>
      <AppText color="textSecondary">
        <SignedText value={pnlUsdt}>{formatSignedPercent(calculateReturnPct(pnlUsdt, costUsdt))}</SignedText>
        {` · ${t(`closedTrade.exit.${exitReason}`)}`}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 2, paddingTop: spacing.sm },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
