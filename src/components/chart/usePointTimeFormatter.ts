import { millisecondsInDay } from 'date-fns/constants';
import { useFormatters } from '../../i18n/useFormatters';

/** Series that are sampled daily or less often show a date; denser ones show the time of day too. */
export function usePointTimeFormatter([first, second]: readonly { timeMs: number }[]): (
  timeMs: number,
) => string {
  const { formatDate, formatWeekdayDateTime } = useFormatters();
  const isDaily = first && second && second.timeMs - first.timeMs >= millisecondsInDay;
  return isDaily ? formatDate : formatWeekdayDateTime;
}
