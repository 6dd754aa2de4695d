import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import type { MockAccount } from '../../../api/generated';
import { getSpendableCash } from '../../../domain/trading/buyDraft';
import { estimateBuy } from '../../../domain/trading/orderSize';
import { LIST_DIGIT_COUNT, shortenQuantity } from '../../../domain/trading/shortenQuantity';
import {
  addTradeSizes,
  calculatePlanOutcome,
  calculateRiskAmount,
  EMPTY_PLAN,
  hasExitPlan,
} from '../../../domain/trading/tradePlan';
import { useFormatters } from '../../../i18n/useFormatters';
import type { BuyDraft } from '../../../routes/routes';
import type { MarketCoin } from '../../../store/market';
import { AppText, DiscardChangesDialog, ScreenScroll } from '../../common';
import { StalePricesBanner } from '../../markets/StalePricesBanner';
import { useAccountValuation } from '../useAccountValuation';
import { CoinPlanEditor } from './CoinPlanEditor';
import { PlanFooter } from './PlanFooter';
import { PlanOutcomeCard } from './PlanOutcomeCard';
import { ReasonFields, type TradeReason } from './ReasonFields';
import { RiskChips } from './RiskChips';
import { useExitPlanForm } from './useExitPlanForm';
import { useFormExit } from './useFormExit';
import { useSuggestedPlan } from './useSuggestedPlan';

type BuyPlanFormProps = {
  account: MockAccount;
  coin: MarketCoin;
  draft: BuyDraft;
  onDone: (draft: BuyDraft) => void;
};

export function BuyPlanForm({ account, coin, draft, onDone }: BuyPlanFormProps) {
  const { t } = useTranslation();
  const { formatQuantity, formatUsdtAmount } = useFormatters();
  const { isExiting, exitForm } = useFormExit();
  const equityUsdt = useAccountValuation(account)?.equityUsdt;
  const position = account.positions.find(({ coinId }) => coinId === coin.id);
  const priceUsd = draft.limitPriceUsd ?? coin.priceUsd;

  const existingPlan = [draft.plan, position ?? EMPTY_PLAN].find(hasExitPlan);
  const suggestedPlan = useSuggestedPlan(coin.id, priceUsd);
  const form = useExitPlanForm(existingPlan ?? suggestedPlan, priceUsd);
  const [initialReason] = useState<TradeReason>({
    setupTag: draft.plan.setupTag ?? position?.setupTag ?? null,
    entryNote: draft.plan.entryNote ?? position?.entryNote ?? null,
  });
  const [reason, setReason] = useState(initialReason);
  const [riskPct, setRiskPct] = useState<number>();

  // While a risk is selected, the amount follows the stop.
  const { stopPriceUsd } = form.plan;
  const availableUsdt = getSpendableCash(account, draft.editedOrder?.id);
  const riskAmount =
    riskPct && stopPriceUsd && equityUsdt
      ? calculateRiskAmount({ riskPct, equityUsdt, availableUsdt, priceUsd, stopPriceUsd })
      : undefined;
  const amount = riskAmount ? ({ value: riskAmount.amountUsdt, unit: 'usdt' } as const) : draft.amount;
  const estimate = amount && estimateBuy(amount.value, amount.unit, priceUsd);

  const notes = [
    estimate &&
      t(riskAmount?.isCapped ? 'trading.plan.cappedAmount' : 'trading.plan.amount', {
        amount: formatUsdtAmount(estimate.amountUsdt),
      }),
    position &&
      t('trading.plan.includesPosition', {
        quantity: formatQuantity(shortenQuantity(position.quantity, LIST_DIGIT_COUNT), coin.symbol),
      }),
  ].filter(Boolean);

  function submitPlan() {
    // Leaving a field shows its error.
    Keyboard.dismiss();
    if (form.isValid) exitForm(() => onDone({ ...draft, amount, plan: { ...form.plan, ...reason } }));
  }

  const hasChanges = form.isDirty || reason !== initialReason || riskPct !== undefined;
  return (
    <>
      <ScreenScroll>
        <StalePricesBanner coinId={coin.id} />
        <CoinPlanEditor coin={coin} form={form} priceUsd={priceUsd} entryPrice={priceUsd} />
        <PlanOutcomeCard
          outcome={calculatePlanOutcome(form.plan, priceUsd, addTradeSizes(position, estimate))}
        >
          <RiskChips
            selectedPct={riskPct}
            onSelect={(nextPct) => setRiskPct(nextPct === riskPct ? undefined : nextPct)}
            disabled={!stopPriceUsd || !equityUsdt}
          />
          {notes.length > 0 && (
            <AppText variant="bodySmall" color="textTertiary">
              {notes.join(' ')}
            </AppText>
          )}
        </PlanOutcomeCard>
        <ReasonFields reason={reason} onChange={setReason} />
      </ScreenScroll>
      <PlanFooter
        submitLabel={t('trading.plan.use')}
        onSubmit={submitPlan}
        onRemove={
          hasExitPlan(draft.plan) ? () => exitForm(() => onDone({ ...draft, plan: EMPTY_PLAN })) : undefined
        }
      />
      <DiscardChangesDialog hasUnsavedChanges={hasChanges && !isExiting} />
    </>
  );
}
