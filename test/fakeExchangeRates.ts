import type { Currency } from '../src/api/generated';
import { CURRENCIES } from '../src/i18n/currencies';
import { currencyChanged } from '../src/store/currency/currencySlices';
import { refreshExchangeRates } from '../src/store/currency/useExchangeRateRefresh';

/** Adds the rate routes for one currency. `ratesByDate` ascends; its last entry is the feed's current rate. */
export function installFakeExchangeRates({ api }, currency: Currency, ratesByDate: Record<string, number>) {
  const entries = Object.entries({ '2009-01-02': Object.values(ratesByDate)[0], ...ratesByDate });
  const createTable = (tableEntries: typeof entries) => ({
    dates: tableEntries.map(([date]) => date),
    unitsPerUsd: Object.fromEntries(CURRENCIES.map((code) => [code, tableEntries.map(([, rate]) => rate)])),
  });
  const [rateDate, currentRate] = entries.at(-1);
  api.on('GET /v1/exchange-rates/reference', createTable(entries.slice(0, -1)));
  api.on('GET /v1/exchange-rates', {
    rates: { [currency]: String(currentRate) },
    rateDates: { [currency]: rateDate },
    referenceEndDate: entries.at(-2)[0],
    feedTable: createTable(entries.slice(-1)),
  });
}

/** Downloads `ratesByDate` and makes `currency` the display currency. After a render, call it inside `act`. */
export async function selectDisplayCurrency(
  { device, store },
  currency: Currency,
  ratesByDate: Record<string, number>,
) {
  installFakeExchangeRates(device, currency, ratesByDate);
  await store.dispatch(refreshExchangeRates());
  store.dispatch(currencyChanged(currency));
}
