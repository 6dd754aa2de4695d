import { millisecondsInMinute } from 'date-fns/constants';
import { useTranslation } from 'react-i18next';
import { toNonBreaking } from '../../i18n/text';
import { useFormatters } from '../../i18n/useFormatters';

/** Formats an age against a `nowMs` that advances once a minute, where a count of seconds would be out of date. */
export function useAgeFormatter(): (time: string, nowMs: number) => string {
  const { t } = useTranslation();
  const { formatRelativeTime } = useFormatters();
  return (time, nowMs) =>
    toNonBreaking(
      nowMs - Date.parse(time) < millisecondsInMinute ? t('format.justNow') : formatRelativeTime(time, nowMs),
    );
}
