import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { MockAccount } from '../../api/generated';
import { addTradeSizes, calculateDistancePct, hasExitPlan } from '../../domain/trading/tradePlan';
import { useFormatters } from '../../i18n/useFormatters';
import type { BuyDraft } from '../../routes/routes';
import type { MarketCoin } from '../../store/market';
import { spacing } from '../../theme';
import { AmountField } from '../common';
import { GoalOrderLine } from '../feedback/GoalOrderLine';
import { BuyAmountField } from './BuyAmountField';
import { BuyCautionLine } from './BuyCautionLine';
import { CashShareControls } from './CashShareControls';
import { OrderSubmitButton } from './OrderSubmitButton';
import { PlanRow } from './plan/PlanRow';
import { useCanSuggestPlan } from './plan/useSuggestedPlan';
import { useAccountValuation } from './useAccountValuation';
import { useBuyForm } from './useBuyForm';
import type { OrderPlacement } from './useOrderPlacement';

type BuyPanelProps = {
  account: MockAccount;
  coin: MarketCoin;
  draft: BuyDraft | undefined;
  isLimit: boolean;
  placement: OrderPlacement;
  /** A hidden panel keeps its fields. */
  isHidden: boolean;
};

export function BuyPanel({ isHidden, ...formOptions }: BuyPanelProps) {
  const { account, coin, draft, isLimit, placement } = formOptions;
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const navigation = useNavigation();
  const form = useBuyForm(formOptions);
  const valuation = useAccountValuation(account);
  // Loads what Plan this trade waits for.
  useCanSuggestPlan(coin.id);
  const { estimate, limit } = form;
  const position = account.positions.find(({ coinId }) => coinId === coin.id);

  // A buy without an exit plan keeps that of the position.
  const exitPlan = hasExitPlan(form.plan) ? form.plan : (position ?? form.plan);
  const goalOrder = estimate && {
    amountUsdt: Number(estimate.amountUsdt),
    priceUsd: Number(form.priceUsd),
    stopPriceUsd: Number(exitPlan.stopPriceUsd) || null,
    targetPriceUsd: Number(exitPlan.targetPriceUsd) || null,
    hasSetupTag: Boolean(form.plan.setupTag),
    hasEntryNote: Boolean(form.plan.entryNote),
  };

  async function openPlan() {
    const currentDraft = await form.readDraft();
    if (currentDraft) navigation.navigate('PlanTrade', { coinId: coin.id, draft: currentDraft });
  }

  const limitLabel = draft?.editedOrder ? t('trading.limit.save') : t('trading.limit.submit');
  return (
    <View style={[styles.panel, isHidden && styles.hidden]}>
      {isLimit && (
        <AmountField
          label={t('trading.limit.price')}
          value={limit.text}
          onChangeText={form.setLimitText}
          unit="USDT"
          hint={
            limit.priceUsd
              ? t('trading.limit.distance', {
                  distance: formatPercent(-calculateDistancePct(limit.priceUsd, coin.priceUsd), 1),
                })
              : t('trading.limit.priceHint')
          }
          error={limit.error}
          isInline
        />
      )}
      <View testID="buy-amount">
        <BuyAmountField coin={coin} form={form} />
        <CashShareControls
          cashUsdt={form.spendableUsdt}
          amountUsdt={estimate?.amountUsdt}
          onChange={form.setAmountUsdt}
        />
      </View>
      <PlanRow
        plan={exitPlan}
        priceUsd={form.priceUsd}
        size={addTradeSizes(position, estimate)}
        equityUsdt={valuation?.equityUsdt}
        error={placement.getFieldError('plan')}
        onPress={() => void openPlan()}
      />
      {estimate && <BuyCautionLine account={account} coin={coin} amountUsdt={estimate.amountUsdt} />}
      <GoalOrderLine account={account} coinId={coin.id} order={goalOrder ?? null} />
      <OrderSubmitButton
        coin={coin}
        side="buy"
        label={isLimit ? limitLabel : t('trading.order.submit.buy', { symbol: coin.symbol })}
        placement={placement}
        onPress={form.submitOrder}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.sm },
  hidden: { display: 'none' },
});
