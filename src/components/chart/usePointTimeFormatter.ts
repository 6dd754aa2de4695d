import { millisecondsInDay } from 'date-fns/constants';
import { toUtcDate } from '../../domain/utcDate';
import { useFormatters } from '../../i18n/useFormatters';

// The first sample of a day can be minutes after midnight.
const MIN_DAILY_INTERVAL_MS = 0.9 * millisecondsInDay;

/** A series with one sample per day or fewer is dated by UTC days; a denser one shows the local date and time. */
export function usePointTimeFormatter([first, second]: readonly { timeMs: number }[]): (
  timeMs: number,
) => string {
  const { formatDate, formatWeekdayDateTime } = useFormatters();
  const isDaily = first && second && second.timeMs - first.timeMs >= MIN_DAILY_INTERVAL_MS;
  return isDaily ? (timeMs) => formatDate(toUtcDate(timeMs)) : formatWeekdayDateTime;
}
