import { act, fireEvent, screen } from '@testing-library/react-native';
import { createFakeDevice } from '../../../test/fakeDevice';
import { installFakeExchangeRates } from '../../../test/fakeExchangeRates';
import { renderScreen } from '../../../test/renderScreen';
import type { Currency } from '../../api/generated';
import { feedRatesReceived } from '../../store/currency/currencySlices';
import { refreshExchangeRates } from '../../store/currency/useExchangeRateRefresh';
import { CurrencySheet } from './CurrencySheet';
import { RegionCurrencyChoice } from './RegionCurrencyChoice';

/** The feed has a rate for `feedCurrency` only. */
async function renderWithRates(Component, feedCurrency: Currency, regionCurrencyCode = 'EUR') {
  const device = createFakeDevice();
  device.services.locale.getCurrencyCode.mockReturnValue(regionCurrencyCode);
  installFakeExchangeRates(device, feedCurrency, { '2026-12-31': 0.9, '2027-01-08': 0.95 });
  const { store } = await renderScreen(Component, { device });
  await act(() => store.dispatch(refreshExchangeRates()));
  return store;
}

describe("the region's currency", () => {
  it('leaves USD selected until the user chooses it', async () => {
    await renderWithRates(RegionCurrencyChoice, 'EUR');
    expect(screen.getByRole('tab', { name: 'US dollar' })).toBeSelected();
  });

  it('becomes the display currency when chosen', async () => {
    const store = await renderWithRates(RegionCurrencyChoice, 'EUR');
    fireEvent.press(screen.getByRole('tab', { name: 'Euro' }));
    expect(store.getState().displayCurrency.currency).toBe('EUR');
  });

  it.each([
    ['the app lacks it', 'EUR', 'JPY'],
    ['the feed lacks it', 'TRY', 'EUR'],
  ] as const)('is not offered when %s', async (_reason, feedCurrency, regionCurrencyCode) => {
    await renderWithRates(RegionCurrencyChoice, feedCurrency, regionCurrencyCode);
    expect(screen.queryByRole('tab')).toBeNull();
  });
});

describe('the list of currencies', () => {
  const OpenSheet = () => (
    <CurrencySheet isOpen selectedCurrency="USD" onSelect={jest.fn()} onClose={jest.fn()} />
  );

  it('has USD and the currencies that the feed has a rate for', async () => {
    await renderWithRates(OpenSheet, 'EUR');
    expect(screen.getAllByTestId(/^currency-option/).map(({ props }) => props.testID)).toEqual([
      'currency-option-USD',
      'currency-option-EUR',
    ]);
  });

  it('says that a feed has no rates', async () => {
    const { store } = await renderScreen(OpenSheet);
    act(
      () =>
        void store.dispatch(feedRatesReceived({ rateDates: {}, feedTable: { dates: [], unitsPerUsd: {} } })),
    );
    expect(screen.getByText(/has no exchange rates/)).toBeOnTheScreen();
  });
});
