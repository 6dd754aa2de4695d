import { addCalendarDays, getLocalDate, getStartOfDate } from '../../localDate.js';
import { createFirstDayTasks, generateTasks, type DailyTask } from './dailyTasks.js';

export interface TaskDay {
  date: string;
  /** The next midnight in the time zone that the user had when the day started. */
  endsAt: Date;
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
  return Math.max(day.endsAt.getTime(), getEndOfDateMs(day.date, timeZone));
}

export function hasDayEnded(day: TaskDay, timeZone: string, now: Date): boolean {
  // The first comparison skips the time zone arithmetic in almost every call.
  return now >= day.endsAt && now.getTime() >= getDayEndMs(day, timeZone);
}

function getLocalDay(timeZone: string, now: Date): Omit<TaskDay, 'tasks'> {
  const date = getLocalDate(now, timeZone);
  return { date, endsAt: new Date(getEndOfDateMs(date, timeZone)) };
}

export function startDay(user: { userId: string; timeZone: string }, now: Date): TaskDay {
  const day = getLocalDay(user.timeZone, now);
  return { ...day, tasks: generateTasks(user.userId, day.date) };
}

export function startFirstDay(user: { timeZone: string }, now: Date): TaskDay {
  return { ...getLocalDay(user.timeZone, now), tasks: createFirstDayTasks() };
}
