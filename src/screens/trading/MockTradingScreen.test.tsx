import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { createUser } from '../../../test/factories';
import { createErrorResponse, failWithTimeout } from '../../../test/fakeApi';
import { createFakeDevice, flushPromises } from '../../../test/fakeDevice';
import { createCoinList, createQuoteList } from '../../../test/marketFactories';
import { createProgress } from '../../../test/progressFactories';
import { renderScreen } from '../../../test/renderScreen';
import {
  createClosedTrade,
  createMockAccount,
  createPosition,
  createReceipt,
  createUuid,
} from '../../../test/tradingFactories';
import { SheetProvider } from '../../components/common';
import { CelebrationHost } from '../../components/progress/CelebrationHost';
import type { TabScreenProps } from '../../routes/routes';
import { MockTradingScreen } from './MockTradingScreen';

const ETHEREUM = { id: 'ethereum', symbol: 'ETH', name: 'Ethereum', priceUsd: '3000' };

const getTimeAgo = (ageMs: number) => new Date(Date.now() - ageMs).toISOString();

function createTradingDevice({ account = {}, coinList = createCoinList([{}, ETHEREUM]) } = {}) {
  const device = createFakeDevice();
  device.api.on('GET /v1/coins', coinList);
  device.api.on('GET /v1/mock/account', createMockAccount(account));
  device.api.on('GET /v1/mock/equity', { points: [], bitcoinStartPriceUsd: null });
  device.api.on('GET /v1/mock/trades', { items: [], nextCursor: null });
  device.api.on('POST /v1/mock/orders', createReceipt());
  device.api.on('GET /v1/progress', createProgress());
  return device;
}

async function renderTrading(device = createTradingDevice(), params?: object) {
  const { onNavigate } = await renderScreen(MockTradingScreen, { device, user: createUser(), params });
  await screen.findByTestId('order-form');
  const getOrders = () => device.api.getRequests('POST /v1/mock/orders').map(({ body }) => body);
  return { device, onNavigate, getOrders };
}

function TradingWithCelebrations(props: TabScreenProps<'Trade'>) {
  return (
    <SheetProvider>
      <MockTradingScreen {...props} />
      <CelebrationHost />
    </SheetProvider>
  );
}

async function pressButton(name: string) {
  fireEvent.press(screen.getByLabelText(name));
  await act(flushPromises);
}

async function submitBuy(text: string) {
  fireEvent.changeText(screen.getByLabelText('Amount'), text);
  await pressButton('Buy BTC');
}

async function selectEthereum() {
  await pressButton('Change coin, now Bitcoin');
  fireEvent.press(await screen.findByText('Ethereum'));
  await screen.findByLabelText('Buy ETH');
}

async function sellBitcoin(positions = [createPosition()]) {
  const device = createTradingDevice({ account: { positions } });
  device.api.on('POST /v1/mock/orders', { ...createReceipt({ side: 'sell' }), trade: createClosedTrade() });
  const result = await renderTrading(device, { side: 'sell' });
  await pressButton('Sell all BTC');
  return result;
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

  it('keeps an amount in USDT when the coin changes', async () => {
    await renderTrading();
    fireEvent.changeText(screen.getByLabelText('Amount'), '1500');
    await selectEthereum();
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('1500');
  });

  it('keeps the amount while the Sell side is shown', async () => {
    await renderTrading();
    fireEvent.changeText(screen.getByLabelText('Amount'), '1500');
    await pressButton('Sell');
    expect(screen.queryByLabelText('Amount')).toBeNull();
    await pressButton('Buy');
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('1500');
  });

  it('clears a quantity when the coin changes', async () => {
    await renderTrading();
    await pressButton('Enter the amount in BTC');
    fireEvent.changeText(screen.getByLabelText('Amount'), '0.5');
    await selectEthereum();
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('');
  });

  it("drops the server's refusal when the coin changes", async () => {
    const { device } = await renderTrading();
    device.api.on('POST /v1/mock/orders', createErrorResponse(422, 'position_limit_reached', 'Refused.'));
    await submitBuy('100');
    expect(screen.getByText('Refused.')).toBeOnTheScreen();
    await selectEthereum();
    expect(screen.queryByText('Refused.')).toBeNull();
  });

  it('sends one order id for a double tap', async () => {
    const { getOrders } = await renderTrading();
    fireEvent.changeText(screen.getByLabelText('Amount'), '100');
    fireEvent.press(screen.getByLabelText('Buy BTC'));
    await pressButton('Buy BTC');
    expect(new Set(getOrders().map(({ id }) => id)).size).toBe(1);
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
    ['0', 'The smallest order is 1.00 USDT.'],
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
    expect(screen.getByText('You would have 50% of your balance in one coin.')).toBeOnTheScreen();
    await pressButton('Buy BTC');
    expect(getOrders()).toHaveLength(1);
  });

  it("counts the coin's open position in the caution", async () => {
    await renderTrading(
      createTradingDevice({ account: { cashUsdt: '20000', positions: [createPosition()] } }),
    );
    await pressButton('25%');
    expect(screen.getByText('You would have 70% of your balance in one coin.')).toBeOnTheScreen();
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

describe('a filled order', () => {
  it.each([
    ['60012.3456', '60,012.3456 USDT'],
    ['60012.5', '60,012.50 USDT'],
  ])('shows the fill price %s as %s on the receipt', async (priceUsd, expectedText) => {
    const { device } = await renderTrading();
    device.api.on('POST /v1/mock/orders', createReceipt({ priceUsd }));
    await submitBuy('100');
    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('is celebrated only after its receipt has closed', async () => {
    const device = createTradingDevice();
    await renderScreen(TradingWithCelebrations, { device, user: createUser() });
    await screen.findByTestId('order-form');
    const celebration = { id: 1, kind: 'achievement', code: 'first_trade' } as const;
    device.api.on('GET /v1/progress', createProgress({ celebrations: [celebration] }));
    await submitBuy('100');
    await act(flushPromises);
    expect(screen.queryByTestId('celebration', { includeHiddenElements: true })).toBeNull();
    await pressButton('Done');
    expect(await screen.findByTestId('celebration')).toHaveTextContent(/First trade/);
  });

  it('triggers the success haptic', async () => {
    const { device } = await renderTrading();
    await submitBuy('100');
    expect(device.services.haptics.trigger).toHaveBeenCalledWith('success');
  });

  it('selects the open positions after a buy', async () => {
    await renderTrading();
    await pressButton('Closed');
    await submitBuy('100');
    expect(screen.getByLabelText('Open (0)')).toBeSelected();
  });

  it('selects the closed trades after a sell of the last position', async () => {
    await sellBitcoin();
    expect(screen.getByLabelText('Closed')).toBeSelected();
  });

  it('stays on the open positions after a sell that leaves one', async () => {
    await sellBitcoin([createPosition(), createPosition({ id: createUuid(8), coinId: 'ethereum' })]);
    expect(screen.getByLabelText('Closed')).not.toBeSelected();
  });

  it("opens a review of the sold trade from a sell's receipt", async () => {
    const { onNavigate } = await sellBitcoin();
    await pressButton('Review this trade');
    expect(onNavigate.mock.lastCall[0]).toMatchObject({
      name: 'TradeFeedback',
      params: { tradeIds: [createClosedTrade().id] },
    });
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

  it('offers reviews only after the first sell', async () => {
    const device = createTradingDevice({ account: { positions: [createPosition()] } });
    const statistics = { ...createProgress().statistics, closedTradeCount: 0 };
    device.api.on('GET /v1/progress', createProgress({ statistics }));
    await renderTrading(device, { side: 'sell' });
    await pressButton('Closed');
    await waitFor(() => expect(screen.queryAllByLabelText(/Review my last|Past reviews/)).toHaveLength(0));

    device.api.on('GET /v1/progress', createProgress());
    await pressButton('Sell all BTC');
    expect(await screen.findByText('Review my last 20 trades', { hidden: true })).toBeOnTheScreen();
  });

  it('abbreviates a quantity of a million or more in a narrow row', async () => {
    const windowSize = Dimensions.get('window');
    Dimensions.set({ window: { ...windowSize, width: 320, fontScale: 1 } });
    await renderTrading(
      createTradingDevice({ account: { positions: [createPosition({ quantity: '134643866' })] } }),
    );
    const subtitles = screen.queryAllByText(/^135M · /);
    act(() => Dimensions.set({ window: windowSize }));
    expect(subtitles).toHaveLength(1);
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
