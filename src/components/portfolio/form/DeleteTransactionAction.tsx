import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Transaction } from '../../../api/generated';
import { useAppDispatch } from '../../../store/hooks';
import {
  submitTransactionWrite,
  type TransactionOutcome,
} from '../../../store/portfolio/submitTransactionWrite';
import { Banner, ConfirmDialog, HeaderAction } from '../../common';
import { getOutcomeError } from '../../writeQueue/getOutcomeError';

type DeleteTransactionActionProps = {
  transaction: Transaction;
  onDeleted: (outcome: TransactionOutcome) => void;
};

export function DeleteTransactionAction({ transaction, onDeleted }: DeleteTransactionActionProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  /** Null while the dialog is closed. */
  const [dialog, setDialog] = useState<{ isDeleting?: boolean; error?: string } | null>(null);

  async function deleteTransaction() {
    setDialog({ isDeleting: true });
    const outcome = await dispatch(submitTransactionWrite({ type: 'deleteTransaction', transaction }));
    const error = getOutcomeError(outcome, t);
    setDialog(error ? { error } : null);
    if (!error) onDeleted(outcome);
  }

  return (
    <>
      <HeaderAction
        icon={Trash2}
        accessibilityLabel={t('portfolio.form.delete')}
        onPress={() => setDialog({})}
      />
      <ConfirmDialog
        isOpen={dialog !== null}
        title={t('portfolio.form.deleteTitle')}
        message={t('portfolio.form.deleteMessage')}
        confirmLabel={t('common.delete')}
        isDestructive
        isLoading={dialog?.isDeleting}
        onConfirm={() => void deleteTransaction()}
        onCancel={() => setDialog(null)}
      >
        {dialog?.error !== undefined && <Banner icon={CircleAlert} color="negative" message={dialog.error} />}
      </ConfirmDialog>
    </>
  );
}
