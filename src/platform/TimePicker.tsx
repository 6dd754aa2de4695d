import { lightFormat } from 'date-fns/lightFormat';
import { useTranslation } from 'react-i18next';
import { toLocalTime } from '../domain/dailyReminder';
import type { PickerProps } from '../services/PlatformServices';
import { NativePicker } from './NativePicker';

export function TimePicker({ value, onConfirm, onCancel }: PickerProps) {
  const { t } = useTranslation();
  return (
    <NativePicker
      mode="time"
      title={t('app.chooseTime')}
      value={toLocalTime(value)}
      onConfirm={(time) => onConfirm(lightFormat(time, 'HH:mm'))}
      onCancel={onCancel}
    />
  );
}
