import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { Button, Sheet } from '../components/common';
import { useAppColorScheme, useColors } from '../theme';

type NativePickerProps = {
  mode: 'date' | 'time';
  /** Shown on iOS only. */
  title: string;
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  onConfirm: (value: Date) => void;
  onCancel: () => void;
};

function AndroidPicker({ mode, value, minimumDate, maximumDate, onConfirm, onCancel }: NativePickerProps) {
  const { t } = useTranslation();
  // The declarative component would reset the dialog's selection on each render of the form.
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value,
      minimumDate,
      maximumDate,
      positiveButton: { label: t('common.done') },
      negativeButton: { label: t('common.cancel') },
      onValueChange: (_event, date) => onConfirm(date),
      onDismiss: onCancel,
    }),
  );

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}

function IosPicker({ title, value: initialValue, onConfirm, onCancel, ...pickerProps }: NativePickerProps) {
  const colors = useColors();
  const colorScheme = useAppColorScheme();
  const { t, i18n } = useTranslation();
  const [value, setValue] = useState(initialValue);

  return (
    <Sheet isOpen title={title} onClose={onCancel}>
      <DateTimePicker
        {...pickerProps}
        value={value}
        display={pickerProps.mode === 'date' ? 'inline' : 'spinner'}
        themeVariant={colorScheme}
        accentColor={colors.accentText}
        locale={i18n.language}
        onValueChange={(_event, date) => setValue(date)}
        style={styles.picker}
      />
      <Button label={t('common.done')} onPress={() => onConfirm(value)} />
    </Sheet>
  );
}

/** The system's date or time picker, which works in the device's time zone. */
export function NativePicker(props: NativePickerProps) {
  return Platform.OS === 'android' ? <AndroidPicker {...props} /> : <IosPicker {...props} />;
}

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
