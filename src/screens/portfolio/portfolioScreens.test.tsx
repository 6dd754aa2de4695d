import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { Path } from 'react-native-svg';
import { createUser } from '../../../test/factories';
import { createErrorResponse } from '../../../test/fakeApi';
import { createFakeDevice, flushPromises } from '../../../test/fakeDevice';
import { createTransaction, installFakePortfolio } from '../../../test/fakePortfolio';
import { createCoinList } from '../../../test/marketFactories';
import { renderScreen } from '../../../test/renderScreen';
import { refreshMarket } from '../../store/market';
import { selectWrites } from '../../store/writeQueue/selectors';
import { submitWrite } from '../../store/writeQueue/submitWrite';
import { synchronizeWrites } from '../../store/writeQueue/synchronize';
import { HoldingScreen } from './HoldingScreen';
import { PortfolioImportScreen } from './PortfolioImportScreen';
import { PortfolioScreen } from './PortfolioScreen';
import { TransactionFormScreen } from './TransactionFormScreen';

async function setUpDevice(transactions = [createTransaction()]) {
  const device = createFakeDevice();
  const server = installFakePortfolio(device, { transactions });
  const store = await device.openStore({ user: createUser() });
  await store.dispatch(synchronizeWrites());
  await store.dispatch(refreshMarket());
  return { device, server, store };
}

async function pressButton(name: string | RegExp) {
  fireEvent.press(screen.getByRole('button', { name }));
  await act(flushPromises);
}

/** Queues a sell offline that the server refuses on reconnect. Resolves to the write's id. */
async function queueRefusedSell({ device, store }) {
  device.setOnline(false);
  await store.dispatch(
    submitWrite({
      type: 'saveTransaction',
      transaction: createTransaction({ side: 'sell', quantity: '1.5' }),
    }),
  );
  device.api.on(
    'PUT /v1/transactions/:id',
    createErrorResponse(409, 'sell_exceeds_holding', 'You hold less.'),
  );
  device.setOnline(true);
  await store.dispatch(synchronizeWrites());
  return selectWrites(store.getState())[0].id;
}

describe('Portfolio', () => {
  it('shows the value and P/L offline, from cached quotes', async () => {
    const { device } = await setUpDevice();
    device.setOnline(false);
    await renderScreen(PortfolioScreen, { device });
    expect(screen.getByTestId('total-value')).toHaveTextContent('$6,000.00');
    expect(screen.getByTestId('total-pnl')).toHaveTextContent('+$2,000.00 (+50.00%)');
  });

  it('shows a dash as the percentage of a holding that cost nothing', async () => {
    await renderScreen(PortfolioScreen, await setUpDevice([createTransaction({ priceUsd: '0' })]));
    expect(screen.getByTestId('total-pnl')).toHaveTextContent('+$6,000.00 (—)');
  });

  async function renderWithCoins(transactions, coins) {
    const context = await setUpDevice(transactions);
    context.device.api.on('GET /v1/coins', createCoinList(coins));
    await context.store.dispatch(refreshMarket({ reloadList: true }));
    context.device.setOnline(false);
    await renderScreen(PortfolioScreen, context);
  }

  it('keeps separate holdings for two coins with one symbol', async () => {
    await renderWithCoins(
      [createTransaction({ coinId: 'toncoin' }), createTransaction({ coinId: 'tokamak', quantity: '10' })],
      [
        { id: 'toncoin', symbol: 'TON', priceUsd: '5' },
        { id: 'tokamak', symbol: 'TON', priceUsd: '3' },
      ],
    );
    expect(screen.getByTestId('holding-row-toncoin')).toHaveAccessibleName(/\$10\.00/);
    expect(screen.getByTestId('holding-row-tokamak')).toHaveAccessibleName(/\$30\.00/);
  });

  it('values a holding without a current quote at its last price, marked as stale', async () => {
    const updatedAt = '2024-03-10T00:00:00.000Z';
    await renderWithCoins([createTransaction()], [{ id: 'ethereum', priceUsd: '2500', updatedAt }]);
    expect(screen.getByTestId('total-value')).toHaveTextContent('$5,000.00');
    expect(screen.getByTestId('holding-row-ethereum')).toHaveAccessibleName(/Stale price: \$2,500\.00/);
  });

  it('draws one holding as a full ring', async () => {
    await renderScreen(PortfolioScreen, await setUpDevice());
    const slices = screen.getByTestId('allocation-donut').findAllByType(Path);
    // SVG draws nothing for an arc that ends where it starts, so each circle takes two half arcs.
    expect(slices.map(({ props }) => props.d.match(/A/g).length)).toEqual([4]);
  });

  it('selects the tapped slice of the donut', async () => {
    const transactions = [createTransaction(), createTransaction({ coinId: 'bitcoin', quantity: '0.3' })];
    await renderScreen(PortfolioScreen, await setUpDevice(transactions));
    const donut = screen.getByTestId('allocation-donut');
    fireEvent(donut, 'pressIn', { nativeEvent: { locationX: 22, locationY: 22 } });
    fireEvent.press(donut);
    expect(donut).toHaveTextContent('25.0%ETH');
  });

  it('hides amounts from the screen and from screen readers', async () => {
    await renderScreen(PortfolioScreen, await setUpDevice());
    await pressButton('Hide amounts');
    const amountPattern = /\$[46],000\.00|\+\$2,000\.00/;
    expect([
      screen.queryAllByText(amountPattern, { hidden: true }),
      screen.queryAllByLabelText(amountPattern),
    ]).toEqual([[], []]);
  });

  it('shows a refused write with its reason until it is discarded', async () => {
    const context = await setUpDevice();
    await queueRefusedSell(context);
    await renderScreen(PortfolioScreen, context);
    expect(screen.getByTestId('refused-write')).toHaveTextContent(/Sell 1.5\sETH.*You hold less\./);
    await pressButton('Discard');
    fireEvent.press(
      within(screen.getByLabelText('Discard your changes?')).getByRole('button', { name: 'Discard' }),
    );
    await act(flushPromises);
    expect(screen.queryByTestId('refused-write')).toBeNull();
  });

  it('keeps a refused transaction when discarding it is canceled', async () => {
    const context = await setUpDevice();
    await queueRefusedSell(context);
    await renderScreen(PortfolioScreen, context);
    await pressButton('Discard');
    await pressButton('Cancel');
    expect(selectWrites(context.store.getState())).toHaveLength(1);
  });

  it('shows only the quantity and the P/L percent in a narrow holding row', async () => {
    const windowSize = Dimensions.get('window');
    Dimensions.set({ window: { ...windowSize, width: 320, fontScale: 1 } });
    await renderScreen(PortfolioScreen, await setUpDevice());
    const rowLabel = screen.getByTestId('holding-row-ethereum').props.accessibilityLabel;
    act(() => Dimensions.set({ window: windowSize }));
    expect(rowLabel).toMatch(/^ETH, 2\sETH, \$6,000\.00, \+50\.00%$/);
  });
});

describe('Holding', () => {
  it('shows the realized P/L as the total of a sold-out holding', async () => {
    const { device } = await setUpDevice([
      createTransaction(),
      createTransaction({ side: 'sell', priceUsd: '2400' }),
    ]);
    await renderScreen(HoldingScreen, { device, params: { coinId: 'ethereum' } });
    expect(screen.getByTestId('total-value')).toHaveAccessibleName('Realised P/L, +$800.00');
  });
});

describe('the transaction form', () => {
  async function renderForm(context, params = { coinId: 'ethereum' }) {
    await renderScreen(TransactionFormScreen, { device: context.device, params });
  }

  async function pickDate(date: string) {
    await pressButton(/^Date/);
    fireEvent(screen.getByTestId('date-picker'), 'confirm', date);
    await act(flushPromises);
  }

  it("prefills the chosen date's price, and clears it for a date without history", async () => {
    const context = await setUpDevice();
    context.device.api.on('GET /v1/coins/:id/price', ({ query }) => ({
      date: query.date,
      priceUsd: query.date === '2024-05-01' ? '2950.5' : null,
    }));
    await renderForm(context);
    await pickDate('2024-05-01');
    await screen.findByDisplayValue('2950.5');
    await pickDate('2015-05-01');
    expect(screen.getByTestId('price-field')).toHaveDisplayValue('');
  });

  it('says that a date has no market price', async () => {
    const context = await setUpDevice();
    context.device.api.on('GET /v1/coins/:id/price', { date: '2015-05-01', priceUsd: null });
    await renderForm(context);
    await pickDate('2015-05-01');
    expect(await screen.findByText(/No market price for this date/)).toBeOnTheScreen();
  });

  it('opens the coin picker when no coin is given', async () => {
    await renderForm(await setUpDevice(), {});
    expect(screen.getByTestId('coin-option-bitcoin')).toBeOnTheScreen();
  });

  async function submitSell(context) {
    await renderForm(context);
    fireEvent.press(screen.getByRole('tab', { name: 'Sell' }));
    fireEvent.changeText(screen.getByTestId('quantity-field'), '3');
    await pressButton('Save');
  }

  it.each([
    ['sell_exceeds_holding', 'in place of the echo of the quantity', true],
    ['transaction_date_in_future', 'in the footer', false],
  ])('shows the refusal %s %s', async (code, _description, isFieldError) => {
    const context = await setUpDevice();
    context.device.api.on('PUT /v1/transactions/:id', createErrorResponse(409, code, 'Refused.'));
    await submitSell(context);
    expect(screen.getByText('Refused.')).toBeOnTheScreen();
    expect(screen.queryAllByText('3 ETH')).toHaveLength(isFieldError ? 0 : 1);
    expect(screen.queryAllByTestId('transaction-error')).toHaveLength(isFieldError ? 0 : 1);
  });

  it.each([
    ['quantity', () => pressButton('Max')],
    ['date', () => pickDate('2024-05-01')],
  ])('removes an offline refusal when the %s changes', async (_fieldName, changeField) => {
    const context = await setUpDevice();
    context.device.setOnline(false);
    await submitSell(context);
    expect(screen.getByText(/can’t sell more/)).toBeOnTheScreen();
    await changeField();
    expect(screen.queryByText(/can’t sell more/)).toBeNull();
  });

  it('keeps a typed price when the date changes', async () => {
    const context = await setUpDevice();
    context.device.api.on('GET /v1/coins/:id/price', { date: '2024-05-01', priceUsd: '2950.5' });
    await renderForm(context);
    fireEvent.changeText(screen.getByTestId('price-field'), '123');
    await pickDate('2024-05-01');
    await screen.findByRole('button', { name: 'Market price' });
    expect(screen.getByTestId('price-field')).toHaveDisplayValue('123');
  });

  it('sells the exact holding with Max', async () => {
    const context = await setUpDevice([createTransaction({ quantity: '0.12345678901234567891' })]);
    await renderForm(context);
    fireEvent.press(screen.getByRole('tab', { name: 'Sell' }));
    await pressButton('Max');
    await pressButton('Save');
    expect(context.server.transactions[1]).toMatchObject({
      side: 'sell',
      quantity: '0.12345678901234567891',
      priceUsd: '3000',
    });
  });

  it('sends nothing for a quantity of 0', async () => {
    const context = await setUpDevice([]);
    await renderForm(context);
    fireEvent.changeText(screen.getByTestId('quantity-field'), '0');
    await pressButton('Save');
    expect(screen.getByText('Enter a quantity above 0.')).toBeOnTheScreen();
    expect(context.server.transactions).toEqual([]);
  });

  it('replaces a refused write with its corrected version', async () => {
    const context = await setUpDevice();
    const refusedWriteId = await queueRefusedSell(context);
    const server = installFakePortfolio(context.device);
    await renderForm(context, { refusedWriteId });
    fireEvent.changeText(screen.getByDisplayValue('1.5'), '1');
    await pressButton('Save');
    expect(server.transactions).toMatchObject([{ side: 'sell', quantity: '1', date: '2024-03-10' }]);
    expect(selectWrites(context.store.getState())).toEqual([]);
  });
});

describe('Import CSV', () => {
  it('refuses a file over 25 MB without reading it', async () => {
    const { device } = await setUpDevice();
    const readBase64 = jest.fn();
    device.services.documentPicker.pickCsvDocument.mockResolvedValue({
      name: 'large.csv',
      sizeBytes: 27e6,
      readBase64,
    });
    await renderScreen(PortfolioImportScreen, { device });
    await pressButton('Choose file');
    expect(screen.getByTestId('import-error')).toHaveTextContent(/25 MB/);
    expect(readBase64).not.toHaveBeenCalled();
  });

  const missingPrice = { coinId: 'ethereum', date: '2021-03-10' };

  const preview = {
    format: 'binance',
    dateQuestion: null,
    numberQuestion: null,
    coinQuestions: [],
    addedRows: [],
    existingRows: [],
    skippedRows: [{ line: 2, reason: 'no_stored_price', text: 'ETH', missingPrice }],
    shortenedNoteCount: 0,
  };

  async function typeMissingPrice() {
    const { device } = await setUpDevice();
    device.api.on('POST /v1/portfolio/import-previews', preview);
    device.services.documentPicker.pickCsvDocument.mockResolvedValue({
      name: 'trades.csv',
      readBase64: async () => '',
    });
    await renderScreen(PortfolioImportScreen, { device });
    await pressButton('Choose file');
    await pressButton(/Enter price/);
    fireEvent.changeText(screen.getByTestId('price-field'), '1,800.50');
    return device;
  }

  it('keeps a typed price when its preview fails', async () => {
    const device = await typeMissingPrice();
    device.api.on('POST /v1/portfolio/import-previews', createErrorResponse(503, 'service_unavailable'));
    await pressButton('Use this price');
    expect(screen.getByTestId('price-field')).toHaveDisplayValue('1,800.50');
  });

  it('shows only the tabs with rows, and leaves a tab whose last row was priced', async () => {
    const device = await typeMissingPrice();
    const addedRows = [{ ...createTransaction(), line: 2, symbol: 'ETH' }];
    device.api.on('POST /v1/portfolio/import-previews', { ...preview, addedRows, skippedRows: [] });
    await pressButton('Use this price');
    expect(await screen.findByRole('tab', { name: 'To add (1)' })).toBeSelected();
    expect(screen.getAllByRole('tab')).toHaveLength(1);
  });

  it('previews the file again with a price that the user enters', async () => {
    const device = await typeMissingPrice();
    await pressButton('Use this price');
    expect(device.api.getRequests('POST /v1/portfolio/import-previews')[1].body.answers).toEqual({
      prices: [{ ...missingPrice, priceUsd: '1800.5' }],
    });
  });
});
