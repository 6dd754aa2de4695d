import { addMonths } from 'date-fns/addMonths';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { endOfISOWeek } from 'date-fns/endOfISOWeek';
import { endOfMonth } from 'date-fns/endOfMonth';
import { lightFormat } from 'date-fns/lightFormat';
import { min } from 'date-fns/min';
import { parseISO } from 'date-fns/parseISO';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';

// A month in this file has the form `2027-01`, and a date the form `2027-01-10`. Both are in the phone's time zone.

const WEEKDAY_COUNT = 7;

export const getMonth = (time: number | Date) => lightFormat(time, 'yyyy-MM');

export const shiftMonth = (month: string, monthCount: number) =>
  getMonth(addMonths(parseISO(month), monthCount));

/** The weeks from Monday that overlap `month` and have begun by `nowMs`, with the dates of the adjacent months that complete them. */
export function listCalendarWeeks(month: string, nowMs: number): string[][] {
  const firstDay = parseISO(month);
  const dates = eachDayOfInterval({
    start: startOfISOWeek(firstDay),
    end: endOfISOWeek(min([endOfMonth(firstDay), nowMs])),
  }).map((day) => lightFormat(day, 'yyyy-MM-dd'));
  return Array.from({ length: dates.length / WEEKDAY_COUNT }, (_, index) =>
    dates.slice(index * WEEKDAY_COUNT, (index + 1) * WEEKDAY_COUNT),
  );
}
