import { addCalendarDays, getLocalDate, getStartOfDate } from '../../localDate.js';
import { createFirstDayTasks, generateTasks, type DailyTask } from './dailyTasks.js';

export interface TaskDay {
  date: string;
  /** The next midnight in the time zone that the user had when the day started. */
  endsAtMs: number;
  tasks: DailyTask[];
}

const getEndOfDateMs = (date: string, timeZone: string) =>
  getStartOfDate(addCalendarDays(date, 1), timeZone).getTime();

/** The first local midnight at or after `timeMs`. */
export function roundUpToMidnightMs(timeMs: number, timeZone: string): number {
  return getEndOfDateMs(getLocalDate(new Date(timeMs - 1), timeZone), timeZone);
}

/** A day lasts until it has ended in both the old and the new time zone, so a change of zone gives no second set. */
export function getDayEndMs(day: TaskDay, timeZone: string): number {
  return Math.max(day.endsAtMs, getEndOfDateMs(day.date, timeZone));
}

export function hasDayEnded(day: TaskDay, timeZone: string, now: Date): boolean {
  // The first comparison spares almost every call the time zone arithmetic.
  return now.getTime() >= day.endsAtMs && now.getTime() >= getDayEndMs(day, timeZone);
}

export function startDay(user: { id: string; timeZone: string }, now: Date): TaskDay {
  const date = getLocalDate(now, user.timeZone);
  return { date, endsAtMs: getEndOfDateMs(date, user.timeZone), tasks: generateTasks(user.id, date) };
}

export function startFirstDay(user: { id: string; timeZone: string }, now: Date): TaskDay {
  return { ...startDay(user, now), tasks: createFirstDayTasks() };
}
