import { DAY_MS } from '../../../durations.js';

export const TIME_PATTERN =
  /T?(\d{1,2}):(\d{2})(?::(\d{2})(?:[.,]\d+)?)?\s*(?:([AP])\.?\s?M\b\.?)?\s*((?:Z|UTC|GMT)?\s*(?:[+−-]\d{1,2}(?::?\d{2})?)?)/i;
export const SPREADSHEET_SERIAL_PATTERN = /^([45]\d{4})(?:[.,](\d+))?$/;
const UNIX_TIME_PATTERN = /^1\d{9}(?:\d{3}|[.,]\d+)?$/;
// Binance writes a negative offset in a file name as UTC--6.
const OFFSET_PATTERN = /([+−-])\s*(\d{1,2})(?::?(\d{2}))?/;

interface TimeOfDay {
  /** HH:mm:ss */
  time: string;
  utcOffsetMinutes: number | undefined;
}

function parseUtcOffset(text: string): number {
  const [, sign, hours = '0', minutes = '0'] = OFFSET_PATTERN.exec(text) ?? [];
  return (sign === '+' ? 1 : -1) * (Number(hours) * 60 + Number(minutes)) || 0;
}

/** The offset that a column or file name states, as in `Date(UTC+2)`. */
export function findUtcOffset(name: string): number | undefined {
  const match = /(?:UTC|GMT)(\s*[+−-]+\s*\d{1,2}(?::?\d{2})?(?!\d))?/i.exec(name);
  return match ? parseUtcOffset(match[1] ?? '') : undefined;
}

/** Rewrites seconds or milliseconds since 1970 in ISO form, and returns any other text as it is. */
export function expandUnixTime(text: string): string {
  return UNIX_TIME_PATTERN.test(text) ? new Date(Number(text.slice(0, 10)) * 1000).toISOString() : text;
}

const formatTime = (timeMs: number) => new Date(timeMs).toISOString().slice(11, 19);

/** Undefined for a date without a valid time. */
export function readTimeOfDay(text: string): TimeOfDay | undefined {
  const dayFraction = SPREADSHEET_SERIAL_PATTERN.exec(text)?.[2];
  if (dayFraction) {
    const timeMs = Math.min(Number(`0.${dayFraction}`) * DAY_MS + 500, DAY_MS - 1);
    return { time: formatTime(timeMs), utcOffsetMinutes: undefined };
  }
  const [, hourText, minuteText, secondText = '0', meridiem, zone = ''] = TIME_PATTERN.exec(text) ?? [];
  const [hour, minute, second] = [Number(hourText), Number(minuteText), Number(secondText)];
  if (!(hour < 24 && minute < 60 && second < 60)) return undefined;
  const hourOfDay = meridiem ? (hour % 12) + (meridiem.toUpperCase() === 'P' ? 12 : 0) : hour;
  return {
    time: formatTime(Date.UTC(1970, 0, 1, hourOfDay, minute, second)),
    utcOffsetMinutes: zone.trim() ? parseUtcOffset(zone) : undefined,
  };
}
