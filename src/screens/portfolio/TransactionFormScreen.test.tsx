import { act, fireEvent, screen } from '@testing-library/react-native';
import { createErrorResponse } from '../../../test/fakeApi';
import { flushPromises } from '../../../test/fakeDevice';
import { selectDisplayCurrency } from '../../../test/fakeExchangeRates';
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

  it("prefills the chosen date's price", async () => {
    const context = await setUpDevice();
    context.device.api.on('GET /v1/coins/:id/price', { date: '2024-05-01', priceUsd: '2950.5' });
    await renderForm(context);
    await pickDate('2024-05-01');
    expect(await screen.findByDisplayValue('2950.5')).toBeOnTheScreen();
  });

  it('prefills no late price while the price field is focused', async () => {
    const context = await setUpDevice();
    let respond;
    context.device.api.on('GET /v1/coins/:id/price', () => new Promise((resolve) => (respond = resolve)));
    await renderForm(context);
    await pickDate('2024-05-01');
    const field = screen.getByTestId('price-field');
    fireEvent(field, 'focus');
    respond({ date: '2024-05-01', priceUsd: '2950.5' });
    await screen.findByRole('button', { name: 'Use market price' });
    expect(field).toHaveDisplayValue('');
    fireEvent(field, 'blur');
    expect(field).toHaveDisplayValue('2950.5');
  });

  it('clears the price of a date that has none, and says so', async () => {
    const context = await setUpDevice();
    context.device.api.on('GET /v1/coins/:id/price', { date: '2015-05-01', priceUsd: null });
    await renderForm(context);
    await pickDate('2015-05-01');
    expect(await screen.findByText(/No market price for this date/)).toBeOnTheScreen();
    expect(screen.getByTestId('price-field')).toHaveDisplayValue('');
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
    ['sell_exceeds_holding', 'under the quantity', true],
    ['transaction_date_in_future', 'under the date', true],
    ['portfolio_full', 'in the footer', false],
  ])('shows the refusal %s %s', async (code, _description, isFieldError) => {
    const context = await setUpDevice();
    context.device.api.on('PUT /v1/transactions/:id', createErrorResponse(409, code, 'Refused.'));
    await submitSell(context);
    expect(screen.getByText('Refused.')).toBeOnTheScreen();
    expect(screen.queryAllByTestId('transaction-error')).toHaveLength(isFieldError ? 0 : 1);
  });

  it.each([
    ['quantity', () => pressButton('Max')],
    ['date', () => pickDate('2024-05-01')],
  ])('removes an offline refusal when the %s changes', async (_fieldName, changeField) => {
    const context = await setUpDevice();
    context.device.setOnline(false);
    await submitSell(context);
    await screen.findByText(/wouldn’t have enough coins/);
    await changeField();
    expect(screen.queryByText(/wouldn’t have enough coins/)).toBeNull();
  });

  it('keeps a typed price when the date changes', async () => {
    const context = await setUpDevice();
    context.device.api.on('GET /v1/coins/:id/price', { date: '2024-05-01', priceUsd: '2950.5' });
    await renderForm(context);
    fireEvent.changeText(screen.getByTestId('price-field'), '123');
    await pickDate('2024-05-01');
    await screen.findByRole('button', { name: 'Use market price' });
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

  describe('details', () => {
    async function saveWith(fillDetails: () => Promise<void> | void) {
      const context = await setUpDevice();
      await renderForm(context);
      fireEvent.changeText(screen.getByTestId('quantity-field'), '1');
      await fillDetails();
      await pressButton('Save');
      return context.server.transactions[1];
    }

    async function chooseOtherType(name: string) {
      fireEvent.press(screen.getByRole('tab', { name: 'Other' }));
      await pressButton(name);
    }

    async function enterFee(fee: string, unit?: string) {
      await pressButton('Add a fee');
      fireEvent.changeText(screen.getByTestId('fee-field'), fee);
      if (!unit) return;
      await pressButton(/^Fee paid in/);
      await pressButton(unit);
    }

    it('are absent until the user asks for them', async () => {
      await renderForm(await setUpDevice());
      expect(screen.queryByTestId('fee-field')).toBeNull();
      expect(screen.queryByText('Reward')).toBeNull();
    });

    it('include a fee in money', async () => {
      expect(await saveWith(() => enterFee('4.5'))).toMatchObject({ fee: '4.5', feeCoinId: null });
    });

    it('include a fee in the coin', async () => {
      expect(await saveWith(() => enterFee('0.01', 'ETH'))).toMatchObject({
        fee: '0.01',
        feeCoinId: 'ethereum',
      });
    });

    it('refuse a fee that takes the whole bought quantity', async () => {
      expect(await saveWith(() => enterFee('1', 'ETH'))).toBeUndefined();
      expect(screen.getByText('The fee must be less than the quantity.')).toBeOnTheScreen();
    });

    it("take a sell's fee off the total", async () => {
      await renderForm(await setUpDevice());
      fireEvent.press(screen.getByRole('tab', { name: 'Sell' }));
      fireEvent.changeText(screen.getByTestId('quantity-field'), '1');
      await enterFee('10');
      expect(screen.getByTestId('transaction-total')).toHaveTextContent('$2,990.00');
    });

    it('include a time', async () => {
      const transaction = await saveWith(async () => {
        await pressButton('Add a time');
        fireEvent(screen.getByTestId('time-picker'), 'confirm', '09:30');
      });
      expect(transaction.time).toBe('09:30:00');
    });

    it("include a reward at the day's price", async () => {
      expect(await saveWith(() => chooseOtherType('Reward'))).toMatchObject({
        kind: 'reward',
        side: 'buy',
        price: '3000',
      });
    });

    it("include a withdrawal, which goes to the user's own wallet", async () => {
      expect(await saveWith(() => chooseOtherType('Withdrawal'))).toMatchObject({
        kind: 'transfer',
        side: 'sell',
        isExternal: false,
      });
    });
  });

  it("prefills a past price in the display currency, at that day's rate", async () => {
    const context = await setUpDevice();
    await selectDisplayCurrency(context, 'EUR', { '2024-05-01': 0.8, '2026-01-01': 0.95 });
    context.device.api.on('GET /v1/coins/:id/price', { date: '2024-05-01', priceUsd: '3000' });
    await renderForm(context);
    await pickDate('2024-05-01');
    expect(await screen.findByDisplayValue('2400')).toBeOnTheScreen();
  });

  describe('when another device has changed the same field', () => {
    async function saveConflictingEdit() {
      const transaction = createTransaction({ quantity: '2' });
      const context = await setUpDevice([transaction]);
      await renderForm(context, { transactionId: transaction.id });
      Object.assign(context.server, {
        transactions: [{ ...transaction, quantity: '5', note: 'Ledger' }],
        revision: 2,
      });
      fireEvent.changeText(screen.getByTestId('quantity-field'), '3');
      await pressButton('Save');
      return context.server;
    }

    it("shows that device's version", async () => {
      await saveConflictingEdit();
      expect(screen.getByTestId('transaction-error')).toHaveTextContent(/Buy 5\sETH at \$2,000\.00.*Ledger/);
    });

    it("applies only the user's change on a second save", async () => {
      const server = await saveConflictingEdit();
      await pressButton('Save');
      expect(server.transactions).toMatchObject([{ quantity: '3', note: 'Ledger' }]);
    });
  });
});
