import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import type { Currency } from '../../api/generated';
import { CURRENCIES } from '../../i18n/currencies';

// The rates are stored outside the cache, so that the chosen currency still applies offline after a sign-out or update.

export const displayCurrencySchema = z.object({ currency: z.enum(CURRENCIES) });

const rateTableSchema = z.object({
  dates: z.array(z.string()),
  unitsPerUsd: z.record(z.string(), z.array(z.number())),
});

// A compiled schema validates 37,000 rates several times faster on Hermes.
export const referenceRatesSchema = z.compile(rateTableSchema.nullable());

export const feedRatesSchema = z
  .object({ rateDates: z.record(z.string(), z.string().optional()), feedTable: rateTableSchema })
  .nullable();

type RateTable = z.infer<typeof rateTableSchema>;
type FeedRates = z.infer<typeof feedRatesSchema>;

const initialDisplayCurrency: z.infer<typeof displayCurrencySchema> = { currency: 'USD' };

export const displayCurrencySlice = createSlice({
  name: 'displayCurrency',
  initialState: initialDisplayCurrency,
  reducers: {
    currencyChanged(state, { payload }: PayloadAction<Currency>) {
      state.currency = payload;
    },
  },
});

/** The server's shipped table. It is large and downloaded once. */
export const referenceRatesSlice = createSlice({
  name: 'referenceRates',
  initialState: null as RateTable | null,
  reducers: {
    referenceRatesReceived: (_state, { payload }: PayloadAction<RateTable>) => payload,
  },
});

/** The days after the shipped table, up to the current rates. */
export const feedRatesSlice = createSlice({
  name: 'feedRates',
  initialState: null as FeedRates,
  reducers: {
    feedRatesReceived: (_state, { payload }: PayloadAction<FeedRates>) => payload,
  },
});

export const { currencyChanged } = displayCurrencySlice.actions;
export const { referenceRatesReceived } = referenceRatesSlice.actions;
export const { feedRatesReceived } = feedRatesSlice.actions;
