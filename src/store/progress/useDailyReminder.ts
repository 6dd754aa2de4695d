import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { listReminderTimes } from '../../domain/dailyReminder';
import { useServices } from '../../services/useServices';
import { useGetProgressQuery } from '../api/progressApi';
import { useAppSelector, useIsForeground } from '../hooks';

const REMINDER_URL = 'paperwick://tabs/Progress';
// Notifee refuses a time that has passed when the native call is made.
const SCHEDULING_MARGIN_MS = 5000;

/**
 * Keeps the phone's scheduled reminders in line with the setting, the language and today's tasks. Each day has its own
 * notification, since a repeating one cannot skip a day. Every return to the foreground extends the schedule.
 */
export function useDailyReminder(): void {
  const { t } = useTranslation();
  const { notifications, crashReporter } = useServices();
  const { isEnabled, timeOfDay } = useAppSelector((state) => state.dailyReminder);
  const isForeground = useIsForeground();
  const { data: progress } = useGetProgressQuery(undefined, { skip: !isEnabled });
  const skipUntilMs = progress?.tasks.some(({ done }) => done) ? Date.parse(progress.tasksEndAt) : 0;

  useEffect(() => {
    // A suspended process could stop between cancelling and scheduling.
    if (!isForeground) return;
    const times = isEnabled
      ? listReminderTimes(timeOfDay, Date.now() + SCHEDULING_MARGIN_MS, skipUntilMs)
      : [];
    const reminders = times.map((time) => ({
      id: `reminder-${time.getTime()}`,
      channel: { id: 'daily_reminder', name: t('settings.reminder.title') },
      title: t('settings.reminder.notificationTitle'),
      body: t('settings.reminder.notificationBody'),
      url: REMINDER_URL,
      timeMs: time.getTime(),
    }));
    notifications.replaceScheduled(reminders).catch((error: unknown) => crashReporter.reportError(error));
  }, [isEnabled, timeOfDay, skipUntilMs, isForeground, t, notifications, crashReporter]);
}
