import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toLocalTime } from '../../domain/dailyReminder';
import { useFormatters } from '../../i18n/useFormatters';
import { useServices } from '../../services/useServices';
import { Card, ListRow } from '../common';
import { SwitchRow } from './SwitchRow';

type DailyReminderCardProps = {
  isEnabled: boolean;
  /** Of the form HH:mm. */
  timeOfDay: string;
  onToggle: (isEnabled: boolean) => void;
  onTimeChange: (timeOfDay: string) => void;
};

export function DailyReminderCard({ isEnabled, timeOfDay, onToggle, onTimeChange }: DailyReminderCardProps) {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const { TimePicker } = useServices();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function confirmTime(selectedTime: string) {
    setIsPickerOpen(false);
    onTimeChange(selectedTime);
  }

  return (
    <Card variant="list">
      <SwitchRow
        icon={AlarmClock}
        title={t('settings.reminder.title')}
        subtitle={t('settings.reminder.description')}
        value={isEnabled}
        onValueChange={onToggle}
        hasDivider={isEnabled}
      />
      {isEnabled && (
        <ListRow
          title={t('settings.reminder.time')}
          value={formatTime(toLocalTime(timeOfDay))}
          hasChevron
          hasDivider={false}
          onPress={() => setIsPickerOpen(true)}
        />
      )}
      {isPickerOpen && (
        <TimePicker value={timeOfDay} onConfirm={confirmTime} onCancel={() => setIsPickerOpen(false)} />
      )}
    </Card>
  );
}
