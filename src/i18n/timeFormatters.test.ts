import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { createI18n } from './createI18n';
import type { Language } from './languages';
import { getFormatters } from './useFormatters';

const NOW_MS = new Date(2027, 0, 10, 14, 2).getTime();

const getFormattersIn = (language: Language) => getFormatters(createI18n(language));
const normalizeSpaces = (text: string) => text.replace(/\s/g, ' ');
const english = getFormattersIn('en');

it.each([
  [-5, '0 s'],
  [45_000, '45 s'],
  [3 * millisecondsInHour + 10 * millisecondsInMinute + 59_000, '3 h 10 min'],
  [48 * millisecondsInHour + 5 * millisecondsInMinute, '2 d'],
])('formats a duration of %s ms as %s', (durationMs, expected) => {
  expect(normalizeSpaces(english.formatDuration(durationMs))).toBe(expected);
});

it.each([
  ['en', '12 min ago'],
  ['tr', '12 dk önce'],
  ['es', 'hace 12 min'],
  ['fr', 'il y a 12 min'],
  ['de', 'vor 12 Min.'],
  ['it', '12 min fa'],
  ['pt', 'há 12 min'],
  ['nl', '12 min geleden'],
] as const)('formats a relative time in %s as %s', (language, expected) => {
  const text = getFormattersIn(language).formatRelativeTime(NOW_MS - 12.5 * millisecondsInMinute, NOW_MS);
  expect(normalizeSpaces(text)).toBe(expected);
});

it.each([
  ['en', 1.5, '1 day ago'],
  ['en', 2, '2 days ago'],
  ['de', 2, 'vor 2 Tagen'],
  ['it', 2, '2 giorni fa'],
] as const)('in %s formats an age of %s days as %s', (language, dayCount, expected) => {
  const text = getFormattersIn(language).formatRelativeTime(NOW_MS - dayCount * millisecondsInDay, NOW_MS);
  expect(text).toBe(expected);
});

it.each([
  ['en', 0.5, '12 h'],
  ['en', 1, '1 day'],
  ['de', 6.5, '6 Tagen'],
] as const)('in %s formats %s remaining days as %s', (language, dayCount, expected) => {
  const text = getFormattersIn(language).formatRemainingTime(dayCount * millisecondsInDay);
  expect(normalizeSpaces(text)).toBe(expected);
});

it('formats a time in the future as just now', () => {
  expect(english.formatRelativeTime(NOW_MS + millisecondsInMinute, NOW_MS)).toBe('just now');
});

it('formats a time over a week old as a date', () => {
  expect(english.formatRelativeTime(new Date(2026, 11, 17, 12), NOW_MS)).toBe('17 Dec 2026');
});

it('formats a timestamp in the local time zone', () => {
  expect(english.formatTime(NOW_MS)).toBe('14:02');
});

it('formats a calendar date in UTC, so that no time zone shifts its day', () => {
  expect(english.formatTime('2027-03-01')).toBe('00:00');
  expect(getFormattersIn('tr').formatDate('2027-02-01')).toBe('1 Şub 2027');
});
