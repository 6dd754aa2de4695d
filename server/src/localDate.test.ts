import { describe, expect, it } from 'vitest';
import { addCalendarDays, getLocalDate, getStartOfDate, getWeekStartDate } from './localDate.js';

describe('local dates', () => {
  it.each([
    ['Pacific/Pago_Pago', '2027-03-09'],
    ['UTC', '2027-03-10'],
    ['Pacific/Kiritimati', '2027-03-11'],
  ])('reads 10:30 UTC in %s as %s', (timeZone, expectedDate) => {
    expect(getLocalDate(new Date('2027-03-10T10:30:00Z'), timeZone)).toBe(expectedDate);
  });

  it.each([
    ['2027-10-31', 'Europe/Berlin', '2027-10-30T22:00:00.000Z'],
    ['2027-11-01', 'Europe/Berlin', '2027-10-31T23:00:00.000Z'],
    ['2027-01-01', 'Asia/Kathmandu', '2026-12-31T18:15:00.000Z'],
    // Midnight does not exist on this date.
    ['2023-09-03', 'America/Santiago', '2023-09-03T04:00:00.000Z'],
  ])('starts %s in %s at %s', (date, timeZone, expectedTime) => {
    expect(getStartOfDate(date, timeZone).toISOString()).toBe(expectedTime);
  });

  it('adds days across a leap day', () => {
    expect(addCalendarDays('2028-02-28', 2)).toBe('2028-03-01');
  });

  it.each(['2027-01-04', '2027-01-10'])('starts the week of %s on Monday', (date) => {
    expect(getWeekStartDate(date)).toBe('2027-01-04');
  });
});
