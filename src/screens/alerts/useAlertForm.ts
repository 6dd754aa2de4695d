import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import uuid from 'react-native-uuid';
import { useDeleteAlertMutation, useSaveAlertMutation } from '../../api/alertsApi';
import type { PriceAlert } from '../../api/generated';
import { zPriceAlertInput } from '../../api/generated/zod.gen';
import { showToast } from '../../components/common';
import { useDecimalInput } from '../../i18n/useDecimalInput';
import type { RootRouteParams } from '../../navigation/routes';
import { useRequireAccount } from '../../navigation/useRequireAccount';
import { useNotificationPermission } from '../../store/alerts/useNotificationPermission';
import { useAlertWrite } from './useAlertWrite';

/** The alert form's state and its two writes. The screen closes when either succeeds. */
export function useAlertForm(editedAlert: PriceAlert | undefined, prefill: RootRouteParams['AlertForm']) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { parseInput, formatInput } = useDecimalInput();
  const requireAccount = useRequireAccount();
  const writeAlert = useAlertWrite();
  const { requestPermissionOnce } = useNotificationPermission();
  const [saveAlert, saving] = useSaveAlertMutation();
  const [deleteAlert, deletion] = useDeleteAlertMutation();
  // One id for the form's lifetime, so that a retry after a lost response creates no second alert.
  const [id] = useState(() => editedAlert?.id ?? uuid.v4());
  const { coinId = '', direction = 'above', target } = editedAlert ?? prefill ?? {};
  const form = useForm({
    defaultValues: { coinId, direction, targetText: target ? formatInput(target) : '' },
  });
  const isFinished = saving.isSuccess || deletion.isSuccess;

  // In an effect, so that DiscardChangesDialog is disarmed first.
  useEffect(() => {
    if (isFinished) navigation.goBack();
  }, [isFinished, navigation]);

  function readTarget(text: string): string | undefined {
    const input = parseInput(text);
    return input.status === 'valid' ? zPriceAlertInput.shape.target.safeParse(input.value).data : undefined;
  }

  const save = form.handleSubmit(async ({ targetText, ...values }) => {
    const alert = { ...values, id, target: readTarget(targetText) ?? '', active: true };
    if (!(await writeAlert(() => saveAlert(alert)))) return;
    showToast({ tone: 'success', message: t('alerts.form.saved') });
    await requestPermissionOnce();
  });

  async function deleteWithUndo(alert: PriceAlert) {
    if (!(await writeAlert(() => deleteAlert(alert.id)))) return;
    const restoreAlert = () => void writeAlert(() => saveAlert(alert));
    showToast({
      message: t('alerts.form.deleted'),
      action: { label: t('common.undo'), onPress: restoreAlert },
    });
  }

  return {
    form,
    readTarget,
    submit: () => requireAccount(t('alerts.guest.reason'), () => void save()),
    deleteEditedAlert: () => void (editedAlert && deleteWithUndo(editedAlert)),
    hasUnsavedChanges: form.formState.isDirty && !isFinished,
  };
}
