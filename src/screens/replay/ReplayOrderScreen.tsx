import { useNavigation } from '@react-navigation/native';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useScrub } from '../../components/chart/useScrub';
import { AmountField, Button, ScreenContainer, ScreenScroll, StackHeader } from '../../components/common';
import { CashShareControls } from '../../components/trading/CashShareControls';
import { PlanChart } from '../../components/trading/plan/PlanChart';
import { PlanFields } from '../../components/trading/plan/PlanFields';
import { PlanFooter } from '../../components/trading/plan/PlanFooter';
import { PlanOutcomeCard } from '../../components/trading/plan/PlanOutcomeCard';
import { RISK_PERCENTS, RiskChips } from '../../components/trading/plan/RiskChips';
import { useExitPlanForm } from '../../components/trading/plan/useExitPlanForm';
import { getCandle, getCandleIndex } from '../../domain/replay/candles';
import { toExitPlan, toReplayPlan } from '../../domain/replay/exitPlan';
import { simulateReplay } from '../../domain/replay/simulateReplay';
import { estimateBuy, resolveBuyAmount, roundDownToCents } from '../../domain/trading/orderSize';
import {
  addTradeSizes,
  calculatePlanOutcome,
  calculateRiskAmount,
  EMPTY_PLAN,
  hasExitPlan,
  suggestExitPlan,
  type ExitPlan,
} from '../../domain/trading/tradePlan';
import { useFormatters } from '../../i18n/useFormatters';
import type { RootScreenProps } from '../../routes/routes';
import { useServices } from '../../services/useServices';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { replayDecisionMade, type ActiveReplay } from '../../store/replay/replaySlice';
import { useReplayAmount } from './useReplayAmount';

const PLAN_CHART_DAY_COUNT = 30;

const toDecimalText = (value: number) => value.toFixed(8);

export function ReplayOrderScreen({ route }: RootScreenProps<'ReplayOrder'>) {
  const currentReplay = useAppSelector((state) => state.replay.active);
  // The form keeps the replay as it was before the decision, so that it does not change while the screen closes.
  const [replay] = useState(currentReplay);
  return (
    <ScreenContainer>
      {replay && <ReplayOrderForm replay={replay} isBuy={route.params.type === 'buy'} />}
    </ScreenContainer>
  );
}

function ReplayOrderForm({
  replay: { candles, decisions, day },
  isBuy,
}: {
  replay: ActiveReplay;
  isBuy: boolean;
}) {
  const { t } = useTranslation();
  const { formatNumber, formatPlainPrice } = useFormatters();
  const { haptics } = useServices();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  // With a scrub of its parent's, the chart shows no readout, which would reveal the dates.
  const scrub = useScrub();

  const { position, cashUsdt, equityUsdt } = simulateReplay(candles, decisions, day);
  const priceUsd = String(getCandle(candles, day).close);
  const availableUsdt = toDecimalText(cashUsdt);
  const storedPlan = toExitPlan(position);
  const suggestedPlan = suggestExitPlan(priceUsd);
  const form = useExitPlanForm(isBuy || hasExitPlan(storedPlan) ? storedPlan : suggestedPlan, priceUsd);
  const [isPlanShown, setIsPlanShown] = useState(!isBuy || hasExitPlan(storedPlan));
  const amount = useReplayAmount(availableUsdt);

  const size = addTradeSizes(
    position
      ? { quantity: toDecimalText(position.quantity), costUsdt: toDecimalText(position.costUsdt) }
      : undefined,
    isBuy && amount.amountUsdt ? estimateBuy(amount.amountUsdt, 'usdt', priceUsd) : undefined,
  );
  const { stopPriceUsd } = form.plan;
  const calculateAmountAtRisk = (riskPct: number) =>
    stopPriceUsd &&
    calculateRiskAmount({
      riskPct,
      equityUsdt: toDecimalText(equityUsdt),
      availableUsdt,
      priceUsd,
      stopPriceUsd,
    }).amountUsdt;
  const points = candles
    .slice(getCandleIndex(day - PLAN_CHART_DAY_COUNT), getCandleIndex(day) + 1)
    .map(({ date, close }) => ({ timeMs: Date.parse(date), value: close }));

  function showPlan() {
    for (const level of ['stopPriceUsd', 'targetPriceUsd'] as const)
      form.setLevel(level, suggestedPlan[level] ?? '0');
    setIsPlanShown(true);
  }

  function savePlan(plan: ExitPlan) {
    dispatch(replayDecisionMade({ day, type: 'plan', ...toReplayPlan(plan) }));
    navigation.goBack();
  }

  function submitOrder() {
    // Leaving a field shows its error.
    Keyboard.dismiss();
    // The screen loses focus with the first press, so a double tap buys once.
    if (!form.isValid || !navigation.isFocused()) return;
    if (isBuy) {
      if (!amount.amountUsdt) return;
      haptics.trigger('success');
      const amountUsdt = Number(resolveBuyAmount(amount.amountUsdt, availableUsdt));
      dispatch(replayDecisionMade({ day, type: 'buy', amountUsdt }));
    }
    savePlan(form.plan);
  }

  return (
    <>
      <StackHeader title={isBuy ? t('replay.play.buy') : t('trading.plan.exitPlan')} />
      <ScreenScroll>
        {isBuy && (
          <>
            <AmountField
              isInline
              label={t('trading.order.amount')}
              unit="USDT"
              value={amount.text}
              onChangeText={amount.setText}
              error={amount.error}
              caption={t('trading.order.available', {
                amount: formatNumber(roundDownToCents(availableUsdt), 2),
              })}
            />
            <CashShareControls
              cashUsdt={availableUsdt}
              amountUsdt={amount.amountUsdt}
              onChange={amount.setAmount}
            />
          </>
        )}
        <PlanChart
          points={points}
          plan={form.plan}
          priceUsd={priceUsd}
          entryPrice={size ? String(Number(size.costUsdt) / Number(size.quantity)) : priceUsd}
          onLevelChange={form.setLevel}
          scrub={scrub}
        />
        {isPlanShown ? (
          <>
            <PlanFields form={form} priceUsd={priceUsd} unit="USDT" />
            <PlanOutcomeCard outcome={calculatePlanOutcome(form.plan, priceUsd, size)}>
              {isBuy && (
                <RiskChips
                  selectedPct={RISK_PERCENTS.find(
                    (riskPct) => calculateAmountAtRisk(riskPct) === amount.amountUsdt,
                  )}
                  onSelect={(riskPct) => amount.setAmount(calculateAmountAtRisk(riskPct) ?? '0')}
                  disabled={!stopPriceUsd}
                />
              )}
            </PlanOutcomeCard>
          </>
        ) : (
          <Button label={t('trading.plan.add')} icon={ShieldCheck} variant="secondary" onPress={showPlan} />
        )}
      </ScreenScroll>
      <PlanFooter
        submitLabel={
          isBuy
            ? t('trading.order.confirm.buy', { price: formatPlainPrice(priceUsd) })
            : t('trading.plan.save')
        }
        onSubmit={submitOrder}
        onRemove={!isBuy && hasExitPlan(storedPlan) ? () => savePlan(EMPTY_PLAN) : undefined}
      />
    </>
  );
}
