import { act, fireEvent, screen } from '@testing-library/react-native';
import { createErrorResponse } from '../../../test/fakeApi';
import { flushPromises } from '../../../test/fakeDevice';
import { createTransaction, installFakePortfolio } from '../../../test/fakePortfolio';
import { pressButton } from '../../../test/interactions';
import { queueRefusedSell, setUpDevice } from '../../../test/portfolioScreens';
import { renderScreen } from '../../../test/renderScreen';
import { selectWrites } from '../../store/writeQueue/selectors';
import { TransactionFormScreen } from './TransactionFormScreen';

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
