import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { lightFormat } from 'date-fns/lightFormat';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import type { DatePickerProps } from '../services/PlatformServices';
import { Button, Sheet } from '../components/common';
import { useAppColorScheme, useColors } from '../theme';

// The native pickers work in the device's time zone.
const toLocalTime = (date: string, time: string) => new Date(`${date}T${time}`);
const toCalendarDate = (date: Date) => lightFormat(date, 'yyyy-MM-dd');

function getNativeDates({ value, minimumDate, maximumDate }: DatePickerProps) {
  return {
    value: toLocalTime(value, '12:00:00'),
    minimumDate: minimumDate === undefined ? undefined : toLocalTime(minimumDate, '00:00:00'),
    maximumDate: maximumDate === undefined ? undefined : toLocalTime(maximumDate, '23:59:59'),
  };
}

function AndroidDatePicker(props: DatePickerProps) {
  const { t } = useTranslation();
  // The declarative component would reset the dialog's selection on each render of the form.
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...getNativeDates(props),
      mode: 'date',
      positiveButton: { label: t('common.done') },
      negativeButton: { label: t('common.cancel') },
      onValueChange: (_event, date) => props.onConfirm(toCalendarDate(date)),
      onDismiss: props.onCancel,
    }),
  );

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss('date');
  }, []);

  return null;
}

function IosDatePicker(props: DatePickerProps) {
  const colors = useColors();
  const colorScheme = useAppColorScheme();
  const { t, i18n } = useTranslation();
  const [value, setValue] = useState(props.value);

  return (
    <Sheet isOpen title={t('app.chooseDate')} onClose={props.onCancel}>
      <DateTimePicker
        {...getNativeDates({ ...props, value })}
        mode="date"
        display="inline"
        themeVariant={colorScheme}
        accentColor={colors.accentText}
        locale={i18n.language}
        onValueChange={(_event, date) => setValue(toCalendarDate(date))}
        style={styles.calendar}
      />
      <Button label={t('common.done')} onPress={() => props.onConfirm(value)} />
    </Sheet>
  );
}

export function DatePicker(props: DatePickerProps) {
  return Platform.OS === 'android' ? <AndroidDatePicker {...props} /> : <IosDatePicker {...props} />;
}

const styles = StyleSheet.create({ calendar: { alignSelf: 'center' } });
