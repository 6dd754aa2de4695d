import { lightFormat } from 'date-fns/lightFormat';
import { useTranslation } from 'react-i18next';
import type { DatePickerProps } from '../services/PlatformServices';
import { NativePicker } from './NativePicker';

const toLocalTime = (date: string, time: string) => new Date(`${date}T${time}`);

export function DatePicker({ value, minimumDate, maximumDate, onConfirm, onCancel }: DatePickerProps) {
  const { t } = useTranslation();
  return (
    <NativePicker
      mode="date"
      title={t('app.chooseDate')}
      value={toLocalTime(value, '12:00:00')}
      minimumDate={minimumDate === undefined ? undefined : toLocalTime(minimumDate, '00:00:00')}
      maximumDate={maximumDate === undefined ? undefined : toLocalTime(maximumDate, '23:59:59')}
      onConfirm={(date) => onConfirm(lightFormat(date, 'yyyy-MM-dd'))}
      onCancel={onCancel}
    />
  );
}
