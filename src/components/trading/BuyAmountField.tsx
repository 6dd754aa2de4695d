import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { roundDownToCents } from '../../domain/trading/orderSize';
import { LIST_DIGIT_COUNT, shortenQuantity } from '../../domain/trading/shortenQuantity';
import { useFormatters } from '../../i18n/useFormatters';
import type { MarketCoin } from '../../store/market';
import { createStyles, radii, sizes, spacing, useColors } from '../../theme';
import { AmountField, AppText, Touchable } from '../common';
import type { BuyForm } from './useBuyForm';

/** The amount in USDT or in the coin, above the available cash and the estimate in the other unit. */
export function BuyAmountField({ coin, form }: { coin: MarketCoin; form: BuyForm }) {
  const { t } = useTranslation();
  const { formatNumber, formatQuantity, formatUsdtAmount } = useFormatters();
  const colors = useColors();
  const styles = useStyles();
  const { estimate } = form;
  const isUsdt = form.amount.unit === 'usdt';
  const unitLabel = isUsdt ? 'USDT' : coin.symbol;

  const unitSwitch = (
    <Touchable
      accessibilityLabel={t('trading.order.switchUnit', { unit: isUsdt ? coin.symbol : 'USDT' })}
      onPress={form.switchUnit}
      style={styles.unitTarget}
    >
      <View style={styles.unit}>
        <AppText
          variant="bodySmall"
          weight="semibold"
          color="textSecondary"
          numberOfLines={1}
          style={styles.unitLabel}
        >
          {unitLabel}
        </AppText>
        <ArrowDownUp color={colors.textSecondary} size={12} />
      </View>
    </Touchable>
  );

  const estimateText =
    estimate &&
    (isUsdt
      ? t('trading.order.getEstimate', {
          quantity: formatQuantity(shortenQuantity(estimate.quantity, LIST_DIGIT_COUNT), coin.symbol),
        })
      : t('trading.order.payEstimate', { amount: formatUsdtAmount(estimate.amountUsdt) }));

  return (
    <AmountField
      label={t('trading.order.amount')}
      value={form.amount.text}
      onChangeText={form.setAmountText}
      unit={unitLabel}
      trailing={unitSwitch}
      caption={t('trading.order.available', {
        amount: formatNumber(roundDownToCents(form.spendableUsdt), 2),
      })}
      // A space keeps the line's height, so that the slider does not move at its first step.
      hint={estimateText ?? ' '}
      error={form.amount.error}
      isInline
    />
  );
}

const useStyles = createStyles((colors) => ({
  unitTarget: { minHeight: sizes.touchTarget, maxWidth: '40%', justifyContent: 'center' },
  unit: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.badge,
    backgroundColor: colors.border,
  },
  unitLabel: { flexShrink: 1 },
}));
