import { createSelector } from '@reduxjs/toolkit';
import { bisectRight } from 'd3-array';
import type { Currency } from '../../api/generated';
import {
  createCurrencyConverter,
  USD_CONVERTER,
  type CurrencyConverter,
} from '../../domain/currency/currencyConverter';
import type { RootState } from '../rootReducer';

/** Undefined until the phone has rates for `currency`, which a feed may never supply. */
export const selectConverterOf = createSelector(
  [
    (state: RootState) => state.referenceRates,
    (state: RootState) => state.feedRates,
    (state: RootState) => state.marketData.quotedAt?.slice(0, 10),
    (_state: RootState, currency: Currency) => currency,
  ],
  (referenceRates, feedRates, quoteDate, currency): CurrencyConverter | undefined => {
    if (currency === 'USD') return USD_CONVERTER;
    const rateDate = feedRates?.rateDates[currency];
    if (!referenceRates || !feedRates || !rateDate) return undefined;
    // The feed's table repeats a currency's last rate on later days that only other currencies have.
    const feedDayCount = bisectRight(feedRates.feedTable.dates, rateDate);
    const series = {
      dates: [...referenceRates.dates, ...feedRates.feedTable.dates.slice(0, feedDayCount)],
      rates: [
        ...(referenceRates.unitsPerUsd[currency] ?? []),
        ...(feedRates.feedTable.unitsPerUsd[currency] ?? []).slice(0, feedDayCount),
      ],
    };
    return createCurrencyConverter(currency, series, quoteDate ?? rateDate);
  },
);

/** The chosen currency's converter, or USD's while that currency has no rate. */
export const selectCurrencyConverter = (state: RootState): CurrencyConverter =>
  selectConverterOf(state, state.displayCurrency.currency) ?? USD_CONVERTER;
