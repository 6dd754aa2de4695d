import { createUser } from '../../../test/factories';
import { createFakeDevice } from '../../../test/fakeDevice';
import { selectDisplayCurrency } from '../../../test/fakeExchangeRates';
import { endSession } from '../session/sessionThunks';
import { currencyChanged } from './currencySlices';
import { selectCurrencyConverter } from './selectors';
import { refreshExchangeRates } from './useExchangeRateRefresh';

async function setUpEuroDevice() {
  const device = createFakeDevice();
  const store = await device.openStore({ user: createUser() });
  await selectDisplayCurrency({ device, store }, 'EUR', { '2021-03-12': 0.8, '2027-01-08': 0.95 });
  return { device, store };
}

it('converts at current and past rates after a sign-out and an offline restart', async () => {
  const { device, store } = await setUpEuroDevice();
  await store.dispatch(endSession('signedOut'));
  device.setOnline(false);
  await device.restart();
  const converter = selectCurrencyConverter((await device.openStore()).getState());
  expect(converter).toMatchObject({ currency: 'EUR', currentRate: 0.95 });
  expect(converter.getRate('2021-03-13')).toBe(0.8);
});

it('stays in USD for a currency that the feed has no rate for', async () => {
  const { store } = await setUpEuroDevice();
  store.dispatch(currencyChanged('TRY'));
  expect(selectCurrencyConverter(store.getState()).currency).toBe('USD');
});

it('downloads the reference rates once', async () => {
  const { device, store } = await setUpEuroDevice();
  await store.dispatch(refreshExchangeRates());
  expect(device.api.getRequests('GET /v1/exchange-rates/reference')).toHaveLength(1);
});

it('keeps the converter through a refresh that changes no rate', async () => {
  const { store } = await setUpEuroDevice();
  const converter = selectCurrencyConverter(store.getState());
  await store.dispatch(refreshExchangeRates());
  expect(selectCurrencyConverter(store.getState())).toBe(converter);
});
