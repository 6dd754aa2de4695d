import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Target from 'lucide-react-native/icons/target';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { MockAccount } from '../../api/generated';
import { checkOrderAgainstGoal, type GoalOrder } from '../../domain/feedback/checkOrderAgainstGoal';
import { useFormatters } from '../../i18n/useFormatters';
import { usePracticeGoal } from '../../store/feedback/usePracticeGoal';
import { useServerClock } from '../../store/hooks';
import { useCoin } from '../../store/market';
import { sizes, spacing, useColors } from '../../theme';
import { AppText } from '../common';
import { useAccountValuation } from '../trading/useAccountValuation';

const APPEARANCES = {
  undecided: { Icon: Target, color: 'textSecondary' },
  not_counted: { Icon: Target, color: 'textSecondary' },
  compliant: { Icon: CircleCheck, color: 'positiveText' },
  noncompliant: { Icon: CircleX, color: 'accentText' },
} as const;

type GoalOrderLineProps = {
  account: MockAccount;
  coinId: string;
  /** Null while the form has no valid amount. */
  order: GoalOrder | null;
};

/** Says whether a buy keeps to the user's goal, and never blocks it. Renders nothing without a running goal. */
export function GoalOrderLine({ account, coinId, order }: GoalOrderLineProps) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const colors = useColors();
  const goal = usePracticeGoal();
  const coin = useCoin(coinId);
  const valuation = useAccountValuation(account);
  const getServerTimeMs = useServerClock();
  if (goal?.status !== 'in_progress') return null;

  const verdict =
    order && coin && valuation
      ? checkOrderAgainstGoal(goal, order, {
          position: account.positions.find((position) => position.coinId === coinId),
          equityUsdt: Number(valuation.equityUsdt),
          change24hPct: coin.change24hPct,
          rank: coin.rank,
          nowMs: getServerTimeMs(),
        })
      : 'undecided';
  const { Icon, color } = APPEARANCES[verdict];

  return (
    <View accessible aria-live="polite" style={styles.row} testID="goal-order-line">
      <Icon color={colors[color]} size={sizes.iconSmall} />
      <AppText variant="bodySmall" color={color} style={styles.text}>
        {verdict === 'undecided'
          ? t('goal.named', { title: goal.title })
          : t(`goal.order.${verdict}`, { title: goal.title, amount: formatNumber(goal.minCostUsdt) })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  text: { flex: 1 },
});
