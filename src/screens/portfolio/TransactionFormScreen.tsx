import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect, useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import uuid from 'react-native-uuid';
import { useServices } from '../../services/useServices';
import {
  Banner,
  Button,
  DiscardChangesDialog,
  ScreenContainer,
  ScreenScroll,
  showToast,
  StackHeader,
  StickyFooter,
} from '../../components/common';
import { DeleteTransactionAction } from '../../components/portfolio/form/DeleteTransactionAction';
import { TransactionFields } from '../../components/portfolio/form/TransactionFields';
import { useTransactionForm } from '../../components/portfolio/form/useTransactionForm';
import { getOutcomeError } from '../../components/writeQueue/getOutcomeError';
import type { RootRouteParams, RootScreenProps } from '../../routes/routes';
import { useAppDispatch, useAppStore } from '../../store/hooks';
import { selectTransactions } from '../../store/portfolio/selectors';
import {
  submitTransactionWrite,
  type TransactionOutcome,
} from '../../store/portfolio/submitTransactionWrite';
import type { RootState } from '../../store/rootReducer';
import { selectWrites } from '../../store/writeQueue/selectors';
import { discardWrite } from '../../store/writeQueue/submitWrite';

/** `draft` is what the form starts from, and `recorded` is the transaction that it replaces. */
function findEditTarget(
  state: RootState,
  { transactionId, refusedWriteId }: RootRouteParams['TransactionForm'] = {},
) {
  const refusedOperation = selectWrites(state).find(({ id }) => id === refusedWriteId)?.operation;
  const refused = refusedOperation?.type === 'saveTransaction' ? refusedOperation.transaction : undefined;
  const id = refused?.id ?? transactionId ?? uuid.v4();
  const recorded = selectTransactions(state).find((transaction) => transaction.id === id);
  return { id, recorded, draft: refused ?? recorded };
}

const isSellAboveHolding = (outcome: TransactionOutcome) =>
  outcome.status === 'exceedsHolding' ||
  (outcome.status === 'refused' && outcome.error.code === 'sell_exceeds_holding');

export function TransactionFormScreen({ navigation, route: { params } }: RootScreenProps<'TransactionForm'>) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const dispatch = useAppDispatch();
  const store = useAppStore();
  // Read once, because saving changes the store while the form is still on screen.
  const [{ id, recorded, draft }] = useState(() => findEditTarget(store.getState(), params));
  const { form, today, hasChanges } = useTransactionForm(draft, params?.coinId);
  const { errors, isSubmitting } = form.formState;
  const [isFinished, setIsFinished] = useState(false);

  // Going back is an effect so that the discard guard is off by then.
  useEffect(() => {
    if (isFinished) navigation.goBack();
  }, [isFinished, navigation]);

  function finishEditing(outcome: TransactionOutcome, successMessage: string) {
    if (params?.refusedWriteId) void dispatch(discardWrite(params.refusedWriteId));
    haptics.trigger('success');
    showToast(
      outcome.status === 'waiting'
        ? { message: t('queue.savedOffline') }
        : { tone: 'success', message: successMessage },
    );
    setIsFinished(true);
  }

  const saveTransaction = form.handleSubmit(async ({ isPricePrefilled: _isPricePrefilled, ...fields }) => {
    const isPriceEstimated =
      draft !== undefined && draft.isPriceEstimated && draft.priceUsd === fields.priceUsd;
    const outcome = await dispatch(
      submitTransactionWrite({ type: 'saveTransaction', transaction: { ...fields, id, isPriceEstimated } }),
    );
    const message = getOutcomeError(outcome, t);
    if (!message) return finishEditing(outcome, t('portfolio.form.saved'));
    haptics.trigger('error');
    // Under `root`, because a change of the side, coin or date also resolves the refusal.
    form.setError(isSellAboveHolding(outcome) ? 'root.quantity' : 'root', { message });
    if (isSellAboveHolding(outcome)) form.setFocus('quantity');
  });

  return (
    <ScreenContainer testID="transaction-form">
      <StackHeader
        title={t(draft ? 'portfolio.form.editTitle' : 'portfolio.addTransaction')}
        isModal
        actions={
          recorded && (
            <DeleteTransactionAction
              transaction={recorded}
              onDeleted={(outcome) => finishEditing(outcome, t('portfolio.form.deleted'))}
            />
          )
        }
      />
      <ScreenScroll isForm>
        <FormProvider {...form}>
          <TransactionFields transactionId={id} today={today} />
        </FormProvider>
      </ScreenScroll>
      <StickyFooter>
        {errors.root?.message !== undefined && (
          <Banner
            icon={CircleAlert}
            color="negative"
            message={errors.root.message}
            testID="transaction-error"
          />
        )}
        <Button
          label={t('common.save')}
          isLoading={isSubmitting || isFinished}
          onPress={() => void saveTransaction()}
        />
      </StickyFooter>
      <DiscardChangesDialog hasUnsavedChanges={hasChanges && !isFinished && !isSubmitting} />
    </ScreenContainer>
  );
}
