import { isExists } from 'date-fns/isExists';
import { DAY_MS } from '../../../durations.js';
import { LANGUAGES } from '../../../i18n/languages.js';
import { MIN_TRANSACTION_DATE } from '../limits.js';
import { toPlainWords } from './cellText.js';
import type { Readings } from './createNotationReader.js';
import { SPREADSHEET_SERIAL_PATTERN, TIME_PATTERN } from './readTimeOfDay.js';

export const DATE_ORDERS = ['day_first', 'month_first', 'year_first'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

const MAX_CELL_LENGTH = 80;
// Far enough from the year 10000 that no zone's offset reaches it.
const MAX_DATE = '8999-12-31';
const SPREADSHEET_EPOCH_MS = Date.UTC(1899, 11, 30);

const MONTH_NUMBERS = new Map(
  [...LANGUAGES, 'en-GB'].flatMap((language) =>
    (['long', 'short'] as const).flatMap((month) => {
      const formatter = new Intl.DateTimeFormat(language, { month, timeZone: 'UTC' });
      return Array.from(
        { length: 12 },
        (_, index) => [toPlainWords(formatter.format(Date.UTC(2001, index))), `${index + 1}`] as const,
      );
    }),
  ),
);

function toCalendarDate(yearText = '', month = '', day = ''): string | undefined {
  if (![2, 4].includes(yearText.length) || month.length > 2 || day.length > 2) return undefined;
  const year = yearText.padStart(4, '20');
  const date = `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return isExists(Number(year), Number(month) - 1, Number(day)) &&
    date >= MIN_TRANSACTION_DATE &&
    date <= MAX_DATE
    ? date
    : undefined;
}

/** Reads the spellings whose field order is not in doubt: 20240116, a spreadsheet's day number, or a month name. */
function readUnambiguousDate(text: string, numbers: string[]): string | undefined {
  const compactMatch = /^(\d{4})(\d{2})(\d{2})(?:T\d{4,6}Z?)?$/.exec(text);
  if (compactMatch) return toCalendarDate(compactMatch[1], compactMatch[2], compactMatch[3]);
  if (SPREADSHEET_SERIAL_PATTERN.test(text)) {
    return new Date(SPREADSHEET_EPOCH_MS + parseInt(text, 10) * DAY_MS).toISOString().slice(0, 10);
  }
  // The last name wins, because a leading weekday can spell a month: "mar., 16 ene 2024".
  const month = text
    .match(/\p{L}+/gu)
    ?.map((word) => MONTH_NUMBERS.get(toPlainWords(word)))
    .findLast(Boolean);
  const [first, second] = numbers;
  if (!month || numbers.length !== 2) return undefined;
  return first?.length === 4 ? toCalendarDate(first, month, second) : toCalendarDate(second, month, first);
}

/** The calendar date as written, whatever its time of day and zone. */
export function getDateReadings(cellText: string): Readings<DateOrder> {
  if (cellText.length > MAX_CELL_LENGTH) return [];
  const text = cellText.replace(TIME_PATTERN, ' ').trim();
  const numbers = text.match(/\d+/g) ?? [];
  const [first = '', second, third] = numbers;

  if (numbers.length !== 3 || first.length === 4) {
    const value =
      numbers.length === 3 ? toCalendarDate(first, second, third) : readUnambiguousDate(text, numbers);
    return value ? DATE_ORDERS.map((notation) => ({ notation, value })) : [];
  }
  const values = {
    day_first: toCalendarDate(third, second, first),
    month_first: toCalendarDate(third, first, second),
    // Binance writes 24-01-16. With other separators, a two-digit year comes last.
    year_first: text.includes('-') ? toCalendarDate(first, second, third) : undefined,
  };
  return DATE_ORDERS.flatMap((notation) => (values[notation] ? [{ notation, value: values[notation] }] : []));
}
