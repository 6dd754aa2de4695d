import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ReplayAccount } from '../../domain/replay/simulateReplay';
import { useFormatters } from '../../i18n/useFormatters';
import { spacing, VERY_NARROW_WINDOW_WIDTH } from '../../theme';
import {
  AppText,
  Card,
  getChangeColor,
  HeaderAction,
  SignedText,
  StatCell,
  StatGroup,
  TextButton,
  useIsNarrowLayout,
} from '../common';

const MIN_CARD_HEIGHT = 66;

type ReplayPositionCardProps = { account: ReplayAccount; price: number; onEditPlan: () => void };

/** The open position, or else how the last one ended. */
export function ReplayPositionCard({
  account: { position, trades },
  price,
  onEditPlan,
}: ReplayPositionCardProps) {
  const { t } = useTranslation();
  const { formatNumber, formatPlainPrice, formatSignedNumber } = useFormatters();
  const isVeryNarrow = useIsNarrowLayout(VERY_NARROW_WINDOW_WIDTH);
  const lastTrade = trades.at(-1);

  if (position) {
    const valueUsdt = position.quantity * price;
    const pnlUsdt = valueUsdt - position.costUsdt;
    const planLabel = position.stopPrice === null ? t('replay.play.setStop') : t('replay.play.editStop');
    return (
      <Card style={styles.card}>
        <View style={styles.content}>
          <StatGroup>
            <StatCell label={t('replay.play.position')} value={formatNumber(valueUsdt, 2)} />
            <StatCell
              label={t('trading.trade.pnl')}
              value={formatSignedNumber(pnlUsdt)}
              color={getChangeColor(pnlUsdt)}
              testID="replay-position-pnl"
            />
          </StatGroup>
        </View>
        {isVeryNarrow ? (
          <HeaderAction
            icon={ShieldCheck}
            color="accent"
            accessibilityLabel={planLabel}
            onPress={onEditPlan}
          />
        ) : (
          <TextButton label={planLabel} icon={ShieldCheck} onPress={onEditPlan} style={styles.action} />
        )}
      </Card>
    );
  }

  if (!lastTrade) {
    return (
      <Card style={styles.card}>
        <AppText color="textSecondary" style={styles.content}>
          {t('replay.play.noPosition')}
        </AppText>
      </Card>
    );
  }

  const { exit, pnlUsdt } = lastTrade;
  return (
    <Card style={styles.card} testID="replay-last-trade">
      <View style={styles.content} accessible aria-live="polite">
        <AppText weight="semibold">{t(`replay.exit.${exit.reason}`)}</AppText>
        <AppText variant="bodySmall" color="textTertiary">
          {t('replay.play.exitDetail', { day: exit.day, price: formatPlainPrice(exit.price) })}
        </AppText>
      </View>
      <SignedText value={pnlUsdt} weight="semibold">
        {formatSignedNumber(pnlUsdt)}
      </SignedText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: MIN_CARD_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.sm,
  },
  content: { flex: 1 },
  action: { maxWidth: '38%' },
});
