import { TZDate } from '@date-fns/tz';
import { lightFormat } from 'date-fns/lightFormat';
import { DAY_MS } from './durations.js';

// A date in this file is a calendar date in the form YYYY-MM-DD, so dates compare as strings.

export function getLocalDate(time: Date, timeZone: string): string {
  return lightFormat(new TZDate(time, timeZone), 'yyyy-MM-dd');
}

/** As YYYY-MM-DDTHH:mm:ss, which also compares as a string. */
export function getLocalDateTime(time: Date, timeZone: string): string {
  return lightFormat(new TZDate(time, timeZone), "yyyy-MM-dd'T'HH:mm:ss");
}

/** The start time of `date` in `timeZone`: 01:00 where daylight saving time skips midnight. */
export function getStartOfDate(date: string, timeZone: string): Date {
  const utcMidnight = new Date(date);
  const start = new TZDate(
    utcMidnight.getUTCFullYear(),
    utcMidnight.getUTCMonth(),
    utcMidnight.getUTCDate(),
    timeZone,
  );
  return new Date(start.getTime());
}

export function getUtcDate(time: Date): string {
  return time.toISOString().slice(0, 10);
}

export function addCalendarDays(date: string, dayCount: number): string {
  return getUtcDate(new Date(Date.parse(date) + dayCount * DAY_MS));
}

/** The Monday on or before `date`. */
export function getWeekStartDate(date: string): string {
  return addCalendarDays(date, -((new Date(date).getUTCDay() + 6) % 7));
}
