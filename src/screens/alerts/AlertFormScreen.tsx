import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { alertsApi } from '../../store/api/alertsApi';
import { AlertCoinField } from '../../components/alerts/AlertCoinField';
import { AlertFormWarning } from '../../components/alerts/AlertFormWarning';
import { AlertSummary } from '../../components/alerts/AlertSummary';
import { useIsPriceStale } from '../../components/alerts/useIsPriceStale';
import {
  AmountField,
  Button,
  Chip,
  DiscardChangesDialog,
  HeaderAction,
  ScreenContainer,
  ScreenScroll,
  SegmentedControl,
  StackHeader,
  StickyFooter,
} from '../../components/common';
import { StalePricesBanner } from '../../components/markets/StalePricesBanner';
import { calculatePresetTarget } from '../../domain/alertTargets';
import { useDecimalInput } from '../../i18n/useDecimalInput';
import { useFormatters } from '../../i18n/useFormatters';
import type { RootScreenProps } from '../../routes/routes';
import { useLiveQuotes } from '../../store/market';
import { spacing } from '../../theme';
import { useAlertForm } from './useAlertForm';

const PRESET_CHANGES_PCT = [-10, -5, 5, 10];
// Keeps the chips and the footer, which follow the target field, above the keyboard.
const KEYBOARD_OFFSET = 170;

export function AlertFormScreen({ route: { params } }: RootScreenProps<'AlertForm'>) {
  const { t } = useTranslation();
  const { formatSignedPercent } = useFormatters();
  const { formatInput } = useDecimalInput();
  const { data: alertList } = alertsApi.endpoints.listAlerts.useQueryState();
  // Read once: the form must not change when the alert fires or is deleted while it is open.
  const [editedAlert] = useState(() => alertList?.items.find(({ id }) => id === params?.alertId));
  const {
    id,
    form,
    coin,
    currency,
    price,
    direction,
    condition,
    conflict,
    readTarget,
    submitForm,
    deleteEditedAlert,
    hasUnsavedChanges,
  } = useAlertForm(editedAlert, params);
  const isStale = useIsPriceStale(coin?.id ?? '');
  const { control } = form;
  const coinId = useController({ control, name: 'coinId', rules: { required: true } });
  const chosenDirection = useController({ control, name: 'chosenDirection' }).field;
  const targetText = useController({
    control,
    name: 'targetText',
    rules: { validate: (text) => readTarget(text) !== undefined },
  });
  useLiveQuotes();

  function applyPreset(changePct: number) {
    if (!price) return;
    chosenDirection.onChange(null);
    targetText.field.onChange(formatInput(calculatePresetTarget(price.value, changePct)));
  }

  const editLabel = editedAlert?.active ? t('common.save') : t('alerts.form.saveAndEnable');
  return (
    <ScreenContainer>
      <StackHeader
        isModal
        title={editedAlert ? t('alerts.form.editTitle') : t('alerts.form.newTitle')}
        actions={
          editedAlert && (
            <HeaderAction
              icon={Trash}
              accessibilityLabel={t('alerts.form.delete')}
              onPress={deleteEditedAlert}
            />
          )
        }
      />
      <ScreenScroll isForm isSubmitting={form.formState.isSubmitting} keyboardOffset={KEYBOARD_OFFSET}>
        <StalePricesBanner coinId={coin?.id} />
        <AlertCoinField
          coinId={coinId.field.value}
          price={price}
          onChange={coinId.field.onChange}
          error={coinId.fieldState.error && t('alerts.form.chooseCoin')}
        />
        <SegmentedControl
          options={[
            { value: 'above', label: t('alerts.form.above'), color: 'positive' },
            { value: 'below', label: t('alerts.form.below'), color: 'negative' },
          ]}
          value={direction}
          onChange={chosenDirection.onChange}
        />
        <AmountField
          label={t('alerts.form.target')}
          unit={currency}
          hint={t('alerts.form.targetHint')}
          value={targetText.field.value}
          onChangeText={targetText.field.onChange}
          error={targetText.fieldState.error && t('alerts.form.targetInvalid')}
        />
        <View style={styles.presets}>
          {PRESET_CHANGES_PCT.map((changePct) => (
            <Chip
              key={changePct}
              variant="block"
              label={formatSignedPercent(changePct, 0)}
              disabled={!price || isStale}
              onPress={() => applyPreset(changePct)}
            />
          ))}
        </View>
        {coin && price && condition && (
          <AlertSummary symbol={coin.symbol} condition={condition} price={price.value} isStale={isStale} />
        )}
      </ScreenScroll>
      <StickyFooter>
        <AlertFormWarning alertId={id} condition={condition} conflict={conflict} />
        <Button
          label={editedAlert ? editLabel : t('alerts.form.create')}
          isLoading={form.formState.isSubmitting}
          onPress={submitForm}
        />
      </StickyFooter>
      <DiscardChangesDialog hasUnsavedChanges={hasUnsavedChanges} />
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  presets: { flexDirection: 'row', gap: spacing.sm, marginTop: -spacing.md, marginBottom: -spacing.xs },
});
