import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CURRENCIES } from '../../i18n/currencies';
import { useServices } from '../../services/useServices';
import { currencyChanged } from '../../store/currency/currencySlices';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { SectionHeader, SegmentedControl } from '../common';

/** Offers the currency of the phone's region beside USD. Renders nothing when the app or the feed lacks it. */
export function RegionCurrencyChoice() {
  const { t } = useTranslation();
  const { locale } = useServices();
  const dispatch = useAppDispatch();
  const [regionCurrency] = useState(() =>
    CURRENCIES.find((currency) => currency === locale.getCurrencyCode()),
  );
  const selectedCurrency = useAppSelector((state) => state.displayCurrency.currency);
  const feedRates = useAppSelector((state) => state.feedRates);
  if (!regionCurrency || regionCurrency === 'USD') return null;
  if (feedRates && !feedRates.rateDates[regionCurrency]) return null;

  return (
    <>
      <SectionHeader title={t('currency.showPricesIn')} />
      <SegmentedControl
        options={(['USD', regionCurrency] as const).map((value) => ({
          value,
          label: t(`currency.names.${value}`),
        }))}
        value={selectedCurrency}
        onChange={(currency) => dispatch(currencyChanged(currency))}
      />
    </>
  );
}
