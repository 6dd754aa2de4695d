import {
  millisecondsInDay,
  millisecondsInHour,
  millisecondsInMinute,
  millisecondsInSecond,
} from 'date-fns/constants';
import type { TFunction } from 'i18next';
import { CONVENTIONS } from './conventions';
import type { Language } from './languages';

/** Epoch milliseconds, a Date, an ISO timestamp, or a calendar date (`2027-01-10`). */
type TimeValue = number | string | Date;

const MAX_RELATIVE_AGE_MS = 7 * millisecondsInDay;
const CALENDAR_DATE_PATTERN = /^\d{4}-\d{2}-\d{2}$/;

const DURATION_UNITS = [
  { unitMs: millisecondsInDay, key: 'format.duration.days' },
  { unitMs: millisecondsInHour, key: 'format.duration.hours' },
  { unitMs: millisecondsInMinute, key: 'format.duration.minutes' },
  { unitMs: millisecondsInSecond, key: 'format.duration.seconds' },
] as const;

const TIME_OF_DAY = { hour: '2-digit', minute: '2-digit' } as const;
const DAY_AND_MONTH = { day: 'numeric', month: 'short' } as const;

export function createTimeFormatters(language: Language, t: TFunction) {
  function createDateFormatter(options: Intl.DateTimeFormatOptions) {
    // Constructing an Intl formatter is slow on Hermes, so each is built on first use and kept.
    const formatsByTimeZone = new Map<string | number, Intl.DateTimeFormat>();
    return (time: TimeValue): string => {
      // A calendar date parses as UTC midnight; formatting it in UTC gives the same day in every time zone.
      const timeZone = typeof time === 'string' && CALENDAR_DATE_PATTERN.test(time) ? 'UTC' : undefined;
      // A formatter keeps the zone it was built in, so a phone that changes its offset needs a new one.
      const zoneKey = timeZone ?? new Date().getTimezoneOffset();
      const format =
        formatsByTimeZone.get(zoneKey) ??
        new Intl.DateTimeFormat(CONVENTIONS[language].localeTag, { ...options, timeZone });
      formatsByTimeZone.set(zoneKey, format);
      return format.format(new Date(time));
    };
  }

  const formatDate = createDateFormatter({ ...DAY_AND_MONTH, year: 'numeric' });

  /** `3 h 10 min`; with `unitCount` 1, `3 h`. Rounds down. */
  function formatDuration(durationMs: number, unitCount: 1 | 2 = 2): string {
    const largestIndex = DURATION_UNITS.findIndex(({ unitMs }) => durationMs >= unitMs);
    if (largestIndex === -1) return t('format.duration.seconds', { value: 0 });
    let remainingMs = durationMs;
    return DURATION_UNITS.slice(largestIndex, largestIndex + unitCount)
      .flatMap(({ unitMs, key }) => {
        const value = Math.floor(remainingMs / unitMs);
        remainingMs -= value * unitMs;
        return value > 0 ? [t(key, { value })] : [];
      })
      .join(' ');
  }

  return {
    /** `10 Jan 2027` */
    formatDate,
    /** `10 Jan` */
    formatDayMonth: createDateFormatter(DAY_AND_MONTH),
    /** `Jan` */
    formatMonth: createDateFormatter({ month: 'short' }),
    /** `January 2027` */
    formatMonthYear: createDateFormatter({ month: 'long', year: 'numeric' }),
    /** `Jan 2027` */
    formatShortMonthYear: createDateFormatter({ month: 'short', year: 'numeric' }),
    /** `14:02` */
    formatTime: createDateFormatter(TIME_OF_DAY),
    /** `10 Jan, 14:02` */
    formatDateTime: createDateFormatter({ ...DAY_AND_MONTH, ...TIME_OF_DAY }),
    /** `Sun 10 Jan, 14:02` */
    formatWeekdayDateTime: createDateFormatter({ weekday: 'short', ...DAY_AND_MONTH, ...TIME_OF_DAY }),
    /** `Sunday` */
    formatWeekday: createDateFormatter({ weekday: 'long' }),
    /** `S` */
    formatWeekdayInitial: createDateFormatter({ weekday: 'narrow' }),
    formatDuration,
    /** `9 h`, `6 days`: declined to follow "in", as German needs. */
    formatRemainingTime: (remainingMs: number): string =>
      remainingMs >= millisecondsInDay
        ? t('format.remainingDays', { count: Math.floor(remainingMs / millisecondsInDay) })
        : formatDuration(remainingMs, 1),
    /** `just now`, `12 min ago`, `2 days ago`; the date from 7 days on. */
    formatRelativeTime: (time: TimeValue, nowMs: number): string => {
      const ageMs = nowMs - new Date(time).getTime();
      if (ageMs < millisecondsInSecond) return t('format.justNow');
      if (ageMs >= MAX_RELATIVE_AGE_MS) return formatDate(time);
      if (ageMs >= millisecondsInDay)
        return t('format.daysAgo', { count: Math.floor(ageMs / millisecondsInDay) });
      return t('format.ago', { duration: formatDuration(ageMs, 1) });
    },
  };
}
