import { listCalendarWeeks, shiftMonth } from './calendarMonth';

it('starts January 2027 on Monday 28 December and ends it on Sunday 31 January', () => {
  const weeks = listCalendarWeeks('2027-01');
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
  expect(listCalendarWeeks('2027-02')).toHaveLength(4);
});

it('shifts a month across the start of a year', () => {
  expect(shiftMonth('2027-01', -1)).toBe('2026-12');
});
