import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useAlertPrice } from '../../components/alerts/useAlertPrice';
import { alertsApi, useDeleteAlertMutation, useSaveAlertMutation } from '../../store/api/alertsApi';
import type { AlertDirection, PriceAlert } from '../../api/generated';
import { zPriceAlertInput } from '../../api/generated/zod.gen';
import { showToast } from '../../components/common';
import { inferDirection } from '../../domain/alertTargets';
import { useDecimalInput } from '../../i18n/useDecimalInput';
import type { RootRouteParams } from '../../routes/routes';
import { useNotificationPermission } from '../../store/alerts/useNotificationPermission';
import { useCurrencyConverter } from '../../store/currency/useCurrencyConverter';
import { useCoin } from '../../store/market';
import { useAlertSave } from './useAlertSave';
import { useAlertWrite } from './useAlertWrite';

type AlertFormValues = {
  coinId: string;
  /** Null while the direction follows the target. */
  chosenDirection: AlertDirection | null;
  targetText: string;
};

/** The alert form's state and its two writes. The screen closes when either succeeds. */
export function useAlertForm(editedAlert: PriceAlert | undefined, prefill: RootRouteParams['AlertForm']) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { parseInput, formatInput } = useDecimalInput();
  const writeAlert = useAlertWrite();
  const { requestPermissionOnce } = useNotificationPermission();
  const [saveAlert] = useSaveAlertMutation();
  const { id, saveCondition, conflict, isSaved } = useAlertSave(editedAlert);
  const [deleteAlert, deletion] = useDeleteAlertMutation();
  const latestAlert = alertsApi.endpoints.listAlerts
    .useQueryState()
    .data?.items.find((alert) => alert.id === id);
  const initialAlert = editedAlert ?? prefill;
  const displayCurrency = useCurrencyConverter().currency;
  const [currency] = useState(initialAlert?.currency ?? (initialAlert?.target ? 'USD' : displayCurrency));
  const form = useForm<AlertFormValues>({
    defaultValues: {
      coinId: initialAlert?.coinId ?? '',
      chosenDirection: initialAlert?.direction ?? null,
      targetText: initialAlert?.target ? formatInput(initialAlert.target) : '',
    },
  });
  const [coinId, chosenDirection, targetText] = useWatch({
    control: form.control,
    name: ['coinId', 'chosenDirection', 'targetText'],
  });
  const coin = useCoin(coinId);
  const target = readTarget(targetText);
  const price = useAlertPrice(coinId, currency, target);
  const direction = chosenDirection ?? (price && target ? inferDirection(target, price.value) : 'above');
  const condition = coinId && target ? { coinId, direction, target, currency } : undefined;
  const isFinished = isSaved || deletion.isSuccess;

  // In an effect, so that DiscardChangesDialog has received hasUnsavedChanges = false.
  useEffect(() => {
    if (isFinished) navigation.goBack();
  }, [isFinished, navigation]);

  function readTarget(text: string): string | undefined {
    const input = parseInput(text);
    return input.status === 'valid' ? zPriceAlertInput.shape.target.safeParse(input.value).data : undefined;
  }

  const saveForm = form.handleSubmit(async () => {
    Keyboard.dismiss();
    if (!condition || !(await writeAlert(() => saveCondition(condition)))) return;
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
    id,
    form,
    coin,
    currency,
    price,
    direction,
    condition,
    conflict,
    readTarget,
    submitForm: () => void saveForm(),
    deleteEditedAlert: () => void (editedAlert && deleteWithUndo(latestAlert ?? editedAlert)),
    hasUnsavedChanges: form.formState.isDirty && !isFinished,
  };
}
