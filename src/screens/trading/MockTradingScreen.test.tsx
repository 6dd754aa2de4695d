import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createUser } from '../../../test/factories';
import { createErrorResponse, failWithTimeout } from '../../../test/fakeApi';
import { createFakeDevice, flushPromises } from '../../../test/fakeDevice';
import { createCoinList, createQuoteList } from '../../../test/marketFactories';
import { renderScreen } from '../../../test/renderScreen';
import {
  createClosedTrade,
  createMockAccount,
  createPosition,
  createReceipt,
  createUuid,
} from '../../../test/tradingFactories';
import { MockTradingScreen } from './MockTradingScreen';

const getTimeAgo = (ageMs: number) => new Date(Date.now() - ageMs).toISOString();

function createTradingDevice({ account = {}, coinList = createCoinList() } = {}) {
  const device = createFakeDevice();
  device.api.on('GET /v1/coins', coinList);
  device.api.on('GET /v1/mock/account', createMockAccount(account));
  device.api.on('GET /v1/mock/equity', { points: [], bitcoinStartPriceUsd: null });
  device.api.on('GET /v1/mock/trades', { items: [], nextCursor: null });
  device.api.on('POST /v1/mock/orders', createReceipt());
  return device;
}

async function renderTrading(device = createTradingDevice(), params?: object) {
  const { onNavigate } = await renderScreen(MockTradingScreen, { device, user: createUser(), params });
  await screen.findByTestId('order-form');
  const getOrders = () => device.api.getRequests('POST /v1/mock/orders').map(({ body }) => body);
  return { device, onNavigate, getOrders };
}

async function pressButton(name: string) {
  fireEvent.press(screen.getByLabelText(name));
  await act(flushPromises);
}

async function submitBuy(text: string) {
  fireEvent.changeText(screen.getByLabelText('Amount'), text);
  await pressButton('Buy BTC');
}

describe('the order form', () => {
  it('sends amountUsdt from a chip, also after switching to the coin unit', async () => {
    const { getOrders } = await renderTrading(createTradingDevice({ account: { cashUsdt: '100.009' } }));
    await pressButton('Enter the amount in BTC');
    await pressButton('Max');
    await pressButton('Buy BTC');
    expect(getOrders()).toEqual([
      {
        id: expect.any(String),
        quotedAt: expect.any(String),
        coinId: 'bitcoin',
        side: 'buy',
        amountUsdt: '100',
      },
    ]);
  });

  it('previews the share of cash that the slider selects', async () => {
    await renderTrading();
    fireEvent(screen.getByLabelText('Share of your cash'), 'valueChange', 30);
    expect(screen.getByText('0.25 BTC')).toBeOnTheScreen();
  });

  it('shows every digit of the fill price on the receipt, with a haptic', async () => {
    const { device } = await renderTrading();
    device.api.on('POST /v1/mock/orders', createReceipt({ priceUsd: '60012.3456' }));
    await submitBuy('100');
    expect(await screen.findByText('60,012.3456 USDT')).toBeOnTheScreen();
    expect(device.services.haptics.trigger).toHaveBeenCalledWith('success');
  });

  it('repeats the order id after a timeout, and takes a new one after an answer', async () => {
    const { device, getOrders } = await renderTrading();
    device.api.on('POST /v1/mock/orders', failWithTimeout);
    await submitBuy('100');
    device.api.on('POST /v1/mock/orders', createErrorResponse(422, 'insufficient_balance'));
    await pressButton('Buy BTC');
    await pressButton('Buy BTC');
    const [first, retry, next] = getOrders();
    expect(retry.id).toBe(first.id);
    expect(next.id).not.toBe(first.id);
  });

  it.each([
    ['', 'Enter an amount.'],
    ['0.99', 'The smallest order is 1.00 USDT.'],
  ])('refuses the amount "%s" without a request', async (text, message) => {
    const { getOrders } = await renderTrading();
    await submitBuy(text);
    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(getOrders()).toEqual([]);
  });

  it('cautions about a buy over 40% of equity without blocking it', async () => {
    const { getOrders } = await renderTrading();
    await pressButton('50%');
    expect(screen.getByText('This order puts 50% of your balance in one coin.')).toBeOnTheScreen();
    await pressButton('Buy BTC');
    expect(getOrders()).toHaveLength(1);
  });

  it('stops on a quote over 60 s old until it is refreshed', async () => {
    const { device } = await renderTrading(
      createTradingDevice({ coinList: createCoinList([{}], getTimeAgo(62_000)) }),
    );
    expect(screen.queryByLabelText('Buy BTC')).toBeNull();
    device.api.on('GET /v1/quotes', createQuoteList(createCoinList()));
    await pressButton('Refresh price');
    expect(await screen.findByLabelText('Buy BTC')).toBeOnTheScreen();
  });

  it('offers a sell at the last known price after 24 hours without a quote', async () => {
    const coinList = createCoinList([{ updatedAt: getTimeAgo(25 * 3_600_000) }]);
    await renderTrading(createTradingDevice({ coinList, account: { positions: [createPosition()] } }), {
      side: 'sell',
    });
    expect(screen.getByText(/sell at its last known price/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Sell all BTC')).toBeOnTheScreen();
  });
});

describe('offline', () => {
  it('shows the stored account after a restart and blocks orders and reviews with a toast', async () => {
    const device = createTradingDevice({ account: { cashUsdt: '21000', positions: [createPosition()] } });
    const { getOrders } = await renderTrading(device);
    await waitFor(() => expect([...device.storedItems.values()].join()).toContain('21000'));
    screen.unmount();
    device.setOnline(false);
    await device.restart();
    const { onNavigate } = await renderScreen(MockTradingScreen, { device });

    expect(screen.getByTestId('mock-balance')).toHaveTextContent('51,000.00 USDT');
    await submitBuy('100');
    expect(screen.getByTestId('toast')).toHaveTextContent(/Mock orders need a live price/);
    await pressButton('Review my last 20 trades');
    expect(screen.getByTestId('toast')).toHaveTextContent(/Connect to get a review/);
    expect([getOrders(), onNavigate.mock.calls]).toEqual([[], []]);
  });
});

describe('the account', () => {
  it('disables a reset until nextResetAt', async () => {
    await renderTrading(createTradingDevice({ account: { nextResetAt: getTimeAgo(-3_600_000) } }));
    await pressButton('Reset account');
    expect(await screen.findByLabelText('Reset now')).toBeDisabled();
  });

  it('loads the next page of closed trades at the end of the list', async () => {
    const device = createTradingDevice();
    device.api.on('GET /v1/mock/trades', ({ query }) =>
      query.cursor
        ? { items: [createClosedTrade({ id: createUuid(9), pnlUsdt: '-250' })], nextCursor: null }
        : { items: [createClosedTrade()], nextCursor: 'next' },
    );
    await renderTrading(device);
    await pressButton('Closed');
    fireEvent(screen.getByTestId('trade-list'), 'endReached');
    expect(await screen.findByText('−250.00')).toBeOnTheScreen();
    expect(screen.getByText('+3,000.00')).toBeOnTheScreen();
  });
});
