import { addDays } from 'date-fns/addDays';
import { lightFormat } from 'date-fns/lightFormat';

// iOS keeps at most 64 scheduled notifications.
const SCHEDULED_DAY_COUNT = 30;

/** `timeOfDay`, of the form HH:mm, on the calendar day of `day`, in the phone's time zone. */
export function toLocalTime(timeOfDay: string, day: Date | number = Date.now()): Date {
  return new Date(`${lightFormat(day, 'yyyy-MM-dd')}T${timeOfDay}:00`);
}

/** The reminders of the next `SCHEDULED_DAY_COUNT` days that are due after both `nowMs` and `skipUntilMs`. */
export function listReminderTimes(timeOfDay: string, nowMs: number, skipUntilMs: number): Date[] {
  return Array.from({ length: SCHEDULED_DAY_COUNT }, (_value, index) =>
    toLocalTime(timeOfDay, addDays(nowMs, index)),
  ).filter((time) => time.getTime() > nowMs && time.getTime() >= skipUntilMs);
}
