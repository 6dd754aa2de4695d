import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect, useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Transaction } from '../../api/generated';
import { toTransactionFields } from '../../components/portfolio/form/toTransactionFields';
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
import { useEditTarget } from '../../components/portfolio/form/useEditTarget';
import { useTransactionForm } from '../../components/portfolio/form/useTransactionForm';
import { useTransactionSummary } from '../../components/portfolio/useTransactionSummary';
import { getOutcomeError } from '../../components/writeQueue/getOutcomeError';
import type { RootScreenProps } from '../../routes/routes';
import { useAppDispatch, useAppStore } from '../../store/hooks';
import {
  submitTransactionWrite,
  type TransactionOutcome,
} from '../../store/portfolio/submitTransactionWrite';
import { discardWrite } from '../../store/writeQueue/submitWrite';

const isConflict = (outcome: TransactionOutcome) =>
  outcome.status === 'refused' &&
  ['transaction_conflict', 'transaction_deleted'].includes(outcome.error.code);

const isSellAboveHolding = (outcome: TransactionOutcome) =>
  outcome.status === 'exceedsHolding' ||
  (outcome.status === 'refused' && outcome.error.code === 'sell_exceeds_holding');

export function TransactionFormScreen({ navigation, route: { params } }: RootScreenProps<'TransactionForm'>) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const summarizeTransaction = useTransactionSummary();
  const { id, recorded, draft, createOperation, acknowledgeConflict } = useEditTarget(params);
  const { form, today, hasChanges } = useTransactionForm(draft, params?.coinId);
  const { errors, isSubmitting } = form.formState;
  const [isFinished, setIsFinished] = useState(false);

  // Navigates back in an effect, after the render that disables DiscardChangesDialog.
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

  const describeConflict = (current: Transaction | undefined) =>
    current
      ? t('portfolio.form.changedElsewhere', { summary: summarizeTransaction(current) })
      : t('portfolio.form.deletedElsewhere');

  const saveTransaction = form.handleSubmit(async (values) => {
    const fields = toTransactionFields(values, draft, store.getState());
    const outcome = await dispatch(submitTransactionWrite(createOperation(fields)));
    const message = getOutcomeError(outcome, t);
    if (!message) return finishEditing(outcome, t('portfolio.form.saved'));
    haptics.trigger('error');
    if (isConflict(outcome))
      return form.setError('root', { message: describeConflict(acknowledgeConflict()) });
    // Under `root`, because a change of the type, coin or date also resolves the refusal.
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
