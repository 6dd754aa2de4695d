import { listCalendarWeeks, shiftMonth } from './calendarMonth';

const LATER_TIME_MS = new Date(2027, 5, 1).getTime();

it('starts January 2027 on Monday 28 December and ends it on Sunday 31 January', () => {
  const weeks = listCalendarWeeks('2027-01', LATER_TIME_MS);
  expect(weeks.map(([monday]) => monday)).toEqual([
    '2026-12-28',
    '2027-01-04',
    '2027-01-11',
    '2027-01-18',
    '2027-01-25',
  ]);
  expect(weeks.at(-1)?.at(-1)).toBe('2027-01-31');
});

it('gives February 2027 exactly four weeks', () => {
  expect(listCalendarWeeks('2027-02', LATER_TIME_MS)).toHaveLength(4);
});

it('omits the weeks after the current one', () => {
  expect(listCalendarWeeks('2027-01', new Date(2027, 0, 11).getTime()).at(-1)?.[0]).toBe('2027-01-11');
});

it('shifts a month across the start of a year', () => {
  expect(shiftMonth('2027-01', -1)).toBe('2026-12');
});
