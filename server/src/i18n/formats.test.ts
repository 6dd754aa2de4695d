import { expect, it } from 'vitest';
import {
  formatCalendarDate,
  formatDateTime,
  formatDuration,
  formatPercent,
  formatPrice,
  formatUsdtAmount,
} from './formats.js';

it.each([
  ['en', '1,234\u00a0USDT'],
  ['es', '1.234\u00a0USDT'],
  ['it', '1.234\u00a0USDT'],
  ['fr', '1\u202f234\u00a0USDT'],
] as const)('groups a four-digit amount in %s', (language, expectedText) => {
  expect(formatUsdtAmount(1234.4, language)).toBe(expectedText);
});

it('gives an amount that rounds to zero no sign', () => {
  expect(formatUsdtAmount(-0.001, 'en')).toBe('0.00\u00a0USDT');
});

it('keeps every digit of a price', () => {
  expect(formatPrice(1234.56789, 'es')).toBe('1.234,56789\u00a0$');
});

it('shows a percentage below 0.1% as non-zero', () => {
  expect(formatPercent(-0.02, 'en')).toBe('−0.02%');
});

it.each([
  [999, '0 s'],
  [37_559_000, '10 h 25 min'],
  [86_460_000, '1 d'],
  [216_000_000, '2 d 12 h'],
])('formats a duration of %d ms as %s', (durationMs, expectedText) => {
  expect(formatDuration(durationMs, 'en')).toBe(expectedText.replaceAll(' ', '\u00a0'));
});

it('formats an English time with the day first and a 24-hour clock', () => {
  expect(formatDateTime(new Date('2027-01-06T20:05:00Z'), 'en', 'Europe/Berlin')).toBe('6 Jan, 21:05');
});

it('formats a calendar date with the day first', () => {
  expect(formatCalendarDate('2027-03-05', 'en')).toBe('5 March 2027');
});
