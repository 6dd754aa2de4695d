import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { parseApiError, translateError } from '../../../api/apiError';
import type { MockTrade } from '../../../api/generated';
import {
  calculatePlanOutcome,
  getChangedLevels,
  hasExitPlan,
  type ExitLevel,
  type ExitPlan,
} from '../../../domain/trading/tradePlan';
import { useNotificationPermission } from '../../../store/alerts/useNotificationPermission';
import { useSaveExitPlanMutation } from '../../../store/api/tradingApi';
import { useAppDispatch } from '../../../store/hooks';
import { refreshMarket, type MarketCoin } from '../../../store/market';
import {
  Banner,
  ConfirmDialog,
  DiscardChangesDialog,
  ScreenScroll,
  showErrorToast,
  useOnlineGuard,
} from '../../common';
import { StalePricesBanner } from '../../markets/StalePricesBanner';
import { CoinPlanEditor } from './CoinPlanEditor';
import { PlanFooter } from './PlanFooter';
import { PlanOutcomeCard } from './PlanOutcomeCard';
import { useExitPlanForm } from './useExitPlanForm';
import { useFormExit } from './useFormExit';
import { useSuggestedPlan } from './useSuggestedPlan';

const LEVELS_BY_ERROR_CODE: Record<string, ExitLevel> = {
  stop_not_below_price: 'stopPriceUsd',
  target_not_above_price: 'targetPriceUsd',
};

type PositionPlanFormProps = { position: MockTrade; coin: MarketCoin; onSaved: () => void };

export function PositionPlanForm({ position, coin, onSaved }: PositionPlanFormProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const checkOnline = useOnlineGuard();
  const { isExiting, exitForm } = useFormExit();
  const { requestPermissionOnce } = useNotificationPermission();
  const [saveExitPlan, { isLoading }] = useSaveExitPlanMutation();
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const { priceUsd } = coin;
  const suggestedPlan = useSuggestedPlan(coin.id, priceUsd);
  const form = useExitPlanForm(hasExitPlan(position) ? position : suggestedPlan, priceUsd);
  const isStopLoosened = form.isValid && Number(form.plan.stopPriceUsd) < Number(position.stopPriceUsd);

  function showRefusal(error: unknown) {
    const level = LEVELS_BY_ERROR_CODE[parseApiError(error)?.code ?? ''];
    if (!level) return showErrorToast(error, t);
    form.setRefusal(level, translateError(error, t));
    // The server's price is newer than the one that the level was checked against.
    void dispatch(refreshMarket());
  }

  async function savePlan(plan: ExitPlan) {
    const request = { ...getChangedLevels(position, plan), tradeId: position.id };
    const result = checkOnline(t('trading.plan.offline')) && (await saveExitPlan(request));
    setIsConfirmingRemoval(false);
    if (!result) return;
    if (result.error) return showRefusal(result.error);
    if (hasExitPlan(plan)) void requestPermissionOnce();
    exitForm(onSaved);
  }

  function submitPlan() {
    // Leaving a field shows its error.
    Keyboard.dismiss();
    if (form.isValid) void savePlan(form.plan);
  }

  return (
    <>
      <ScreenScroll isSubmitting={isLoading}>
        <StalePricesBanner coinId={coin.id} />
        <CoinPlanEditor coin={coin} form={form} priceUsd={priceUsd} entryPrice={position.entryPrice} />
        <PlanOutcomeCard outcome={calculatePlanOutcome(form.plan, priceUsd, position)} />
        {isStopLoosened && <Banner icon={CircleAlert} message={t('trading.plan.loosenedStop')} />}
      </ScreenScroll>
      <PlanFooter
        submitLabel={t('trading.plan.save')}
        onSubmit={submitPlan}
        onRemove={hasExitPlan(position) ? () => setIsConfirmingRemoval(true) : undefined}
        isLoading={isLoading}
      />
      <ConfirmDialog
        isOpen={isConfirmingRemoval}
        title={t('trading.plan.removeTitle')}
        message={t('trading.plan.removeMessage')}
        confirmLabel={t('trading.plan.removeConfirm')}
        isDestructive
        isLoading={isLoading}
        onConfirm={() => void savePlan({ stopPriceUsd: null, targetPriceUsd: null })}
        onCancel={() => setIsConfirmingRemoval(false)}
      />
      <DiscardChangesDialog hasUnsavedChanges={form.isDirty && !isExiting} />
    </>
  );
}
