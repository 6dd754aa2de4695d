import { millisecondsInDay } from 'date-fns/constants';
import { useTranslation } from 'react-i18next';
import type { StyleProp, TextStyle } from 'react-native';
import { useFormatters } from '../../i18n/useFormatters';
import { useCurrencyConverter } from '../../store/currency/useCurrencyConverter';
import { useServerClock } from '../../store/hooks';
import { AppText } from '../common';

const MAX_CURRENT_AGE_DAY_COUNT = 3;

/** Gives the date of the display currency's rate once that is over three days old. */
export function OldRateNote({ style }: { style?: StyleProp<TextStyle> }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { currency, rateDate } = useCurrencyConverter();
  const getServerTimeMs = useServerClock();
  if (rateDate === null) return null;
  const ageDayCount = Math.floor((getServerTimeMs() - Date.parse(rateDate)) / millisecondsInDay);
  if (ageDayCount <= MAX_CURRENT_AGE_DAY_COUNT) return null;

  return (
    <AppText variant="bodySmall" color="accent" style={style} testID="old-rate-note">
      {t('currency.oldRate', { currency, date: formatDate(rateDate) })}
    </AppText>
  );
}
