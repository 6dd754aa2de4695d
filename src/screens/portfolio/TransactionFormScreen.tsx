import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect, useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import type { Transaction } from '../../api/generated';
import { toTransactionFields } from '../../components/portfolio/form/toTransactionFields';
import type { TransactionType } from '../../domain/portfolio/transactions';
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

type RefusedField = 'quantity' | 'fee' | 'date';

const FIELDS_BY_ERROR_CODE: Record<string, RefusedField> = {
  sell_exceeds_holding: 'quantity',
  fee_exceeds_quantity: 'fee',
  transaction_date_in_future: 'date',
  transaction_date_too_early: 'date',
};

function getRefusedField(outcome: TransactionOutcome, type: TransactionType): RefusedField | undefined {
  if (outcome.status === 'exceedsHolding') return 'quantity';
  if (outcome.status !== 'refused') return undefined;
  // Only a withdrawal's quantity, or a fee paid in a coin, can cause this code.
  if (outcome.error.code === 'holding_too_small') return type === 'withdrawal' ? 'quantity' : 'fee';
  return FIELDS_BY_ERROR_CODE[outcome.error.code];
}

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
    Keyboard.dismiss();
    const fields = toTransactionFields(values, draft, store.getState());
    const outcome = await dispatch(submitTransactionWrite(createOperation(fields)));
    const message = getOutcomeError(outcome, t);
    if (!message) return finishEditing(outcome, t('portfolio.form.saved'));
    haptics.trigger('error');
    if (isConflict(outcome))
      return form.setError('root', { message: describeConflict(acknowledgeConflict()) });
    const field = getRefusedField(outcome, values.type);
    // Under `root`, because a change of the type, coin or date also resolves the refusal.
    form.setError(field ? `root.${field}` : 'root', { message });
    if (field === 'quantity') form.setFocus('quantity');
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
      <ScreenScroll isForm isSubmitting={isSubmitting}>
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
