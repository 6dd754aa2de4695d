import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { MockAccount, MockOrderReceipt } from '../../api/generated';
import { FORM_DIGIT_COUNT, shortenQuantity } from '../../domain/trading/shortenQuantity';
import { useFormatters } from '../../i18n/useFormatters';
import type { MarketCoin } from '../../store/market';
import { createStyles, radii, sizes, spacing, useColors } from '../../theme';
import { AmountField, AppText, Touchable } from '../common';
import { BuyCautionLine } from './BuyCautionLine';
import { CashShareControls } from './CashShareControls';
import { OrderSubmitButton } from './OrderSubmitButton';
import { useBuyForm } from './useBuyForm';

type BuyPanelProps = {
  account: MockAccount;
  coin: MarketCoin;
  /** A hidden panel keeps its amount. */
  isHidden: boolean;
  onFilled: (receipt: MockOrderReceipt) => void;
};

export function BuyPanel({ account, coin, isHidden, onFilled }: BuyPanelProps) {
  const colors = useColors();
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatQuantity, formatUsdtAmount } = useFormatters();
  const form = useBuyForm(account, coin, onFilled);
  const { estimate } = form;
  const isUsdt = form.unit === 'usdt';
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

  return (
    <View style={isHidden && styles.hidden}>
      <AmountField
        label={t('trading.order.amount')}
        value={form.text}
        onChangeText={form.setText}
        unit={unitLabel}
        trailing={unitSwitch}
        // Holds the line of the echo, so that the slider does not move when its first step fills the field.
        hint={t('trading.order.available', { amount: formatUsdtAmount(account.cashUsdt) })}
        error={form.errorMessage}
        isInline
      />
      <CashShareControls
        cashUsdt={account.cashUsdt}
        amountUsdt={estimate?.amountUsdt}
        onChange={form.setAmountUsdt}
      />
      <View accessible style={styles.estimate}>
        <AppText color="textSecondary">
          {isUsdt ? t('trading.order.youGet') : t('trading.order.youPay')}
        </AppText>
        <AppText weight="medium" align="right" isNumeric style={styles.estimateValue}>
          {isUsdt
            ? formatQuantity(estimate && shortenQuantity(estimate.quantity, FORM_DIGIT_COUNT), coin.symbol)
            : formatUsdtAmount(estimate?.amountUsdt)}
        </AppText>
      </View>
      {estimate && <BuyCautionLine account={account} coin={coin} amountUsdt={estimate.amountUsdt} />}
      <OrderSubmitButton coin={coin} side="buy" isLoading={form.isPlacing} onPress={form.submitOrder} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  hidden: { display: 'none' },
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
  estimate: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    paddingBottom: spacing.sm,
  },
  estimateValue: { flexGrow: 1, flexShrink: 1 },
}));
