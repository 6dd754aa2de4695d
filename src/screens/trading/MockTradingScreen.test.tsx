import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { createUser } from '../../../test/factories';
import { flushPromises } from '../../../test/fakeDevice';
import { pressButton, runAndFlush, selectTab } from '../../../test/interactions';
import { createProgress } from '../../../test/progressFactories';
import { renderScreen } from '../../../test/renderScreen';
import {
  createClosedTrade,
  createMockAccount,
  createPosition,
  createReceipt,
  createUuid,
} from '../../../test/tradingFactories';
import { createTradingDevice, getTimeAgo, renderTrading, submitBuy } from '../../../test/tradingScreens';
import { SheetProvider } from '../../components/common';
import { CelebrationHost } from '../../components/progress/CelebrationHost';
import type { TabScreenProps } from '../../routes/routes';
import { MockTradingScreen } from './MockTradingScreen';

function TradingWithCelebrations(props: TabScreenProps<'Trade'>) {
  return (
    <SheetProvider>
      <MockTradingScreen {...props} />
      <CelebrationHost />
    </SheetProvider>
  );
}

async function buyWithCelebration() {
  const device = createTradingDevice();
  await renderScreen(TradingWithCelebrations, { device, user: createUser() });
  await screen.findByTestId('order-form');
  const celebration = { id: 1, kind: 'achievement', code: 'first_trade' } as const;
  device.api.on('GET /v1/progress', createProgress({ celebrations: [celebration] }));
  await submitBuy('100');
  await act(flushPromises);
}

async function sellBitcoin(positions = [createPosition()]) {
  const device = createTradingDevice({ account: { positions } });
  device.api.on('POST /v1/mock/orders', { ...createReceipt({ side: 'sell' }), trade: createClosedTrade() });
  const result = await renderTrading(device, { side: 'sell' });
  await pressButton('Sell all BTC');
  return result;
}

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

  it('is not celebrated while its receipt is open', async () => {
    await buyWithCelebration();
    expect(screen.queryByTestId('celebration', { includeHiddenElements: true })).toBeNull();
  });

  it('is celebrated after its receipt has closed', async () => {
    await buyWithCelebration();
    await pressButton('Done');
    expect(await screen.findByTestId('celebration')).toHaveTextContent(/First trade/);
  });

  it("values the new position at the fill's price", async () => {
    const { device } = await renderTrading();
    const position = createPosition({ costUsdt: '30500', entryPrice: '61000' });
    device.api.on('POST /v1/mock/orders', {
      ...createReceipt({ priceUsd: '61000', filledAt: getTimeAgo(-1000) }),
      trade: position,
    });
    device.api.on('GET /v1/mock/account', createMockAccount({ cashUsdt: '19500', positions: [position] }));
    await submitBuy('30500');
    expect(await screen.findByText('0.00 (0.00%)')).toBeOnTheScreen();
  });

  it('triggers the success haptic', async () => {
    const { device } = await renderTrading();
    await submitBuy('100');
    expect(device.services.haptics.trigger).toHaveBeenCalledWith('success');
  });

  it('selects the open positions after a buy', async () => {
    await renderTrading();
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

describe('after a restart offline', () => {
  async function restartOffline() {
    const device = createTradingDevice({ account: { cashUsdt: '21000', positions: [createPosition()] } });
    const { getOrders } = await renderTrading(device);
    await waitFor(() => expect([...device.storedItems.values()].join()).toContain('21000'));
    screen.unmount();
    device.setOnline(false);
    await device.restart();
    return { getOrders, ...(await renderScreen(MockTradingScreen, { device })) };
  }

  it('shows the stored account', async () => {
    await restartOffline();
    expect(screen.getByTestId('mock-balance')).toHaveTextContent('51,000.00 USDT');
  });

  it('blocks an order with a toast', async () => {
    const { getOrders } = await restartOffline();
    await submitBuy('100');
    expect(screen.getByTestId('toast')).toHaveTextContent(/Mock orders need a live price/);
    expect(getOrders()).toEqual([]);
  });

  it('blocks a review with a toast', async () => {
    const { onNavigate } = await restartOffline();
    await selectTab('Closed');
    await pressButton('Review my last 20 trades');
    expect(screen.getByTestId('toast')).toHaveTextContent(/Connect to get a review/);
    expect(onNavigate).not.toHaveBeenCalled();
  });
});

describe('the account', () => {
  it('disables a reset until nextResetAt', async () => {
    await renderTrading(createTradingDevice({ account: { nextResetAt: getTimeAgo(-3_600_000) } }));
    await pressButton('Reset account');
    expect(await screen.findByLabelText('Reset now')).toBeDisabled();
  });

  it('offers no review before the first sell', async () => {
    const device = createTradingDevice();
    const statistics = { ...createProgress().statistics, closedTradeCount: 0 };
    device.api.on('GET /v1/progress', createProgress({ statistics }));
    await renderTrading(device);
    await selectTab('Closed');
    await waitFor(() => expect(screen.queryByLabelText('Review my last 20 trades')).toBeNull());
  });

  it('lists a trade that another device closed, on return to the app', async () => {
    const { device } = await renderTrading();
    await selectTab('Closed');
    await runAndFlush(() => device.setAppState('background'));
    device.api.on('GET /v1/mock/account', createMockAccount({ orderCount: 2 }));
    device.api.on('GET /v1/mock/trades', { items: [createClosedTrade()], nextCursor: null });
    await runAndFlush(() => device.setAppState('active'));
    expect(await screen.findByText('+3,000.00')).toBeOnTheScreen();
  });

  it('abbreviates a quantity of a million or more in a narrow row', async () => {
    const windowSize = Dimensions.get('window');
    Dimensions.set({ window: { ...windowSize, width: 320, fontScale: 1 } });
    await renderTrading(
      createTradingDevice({ account: { positions: [createPosition({ quantity: '134643866' })] } }),
    );
    await selectTab('Open (1)');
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
    await selectTab('Closed');
    fireEvent(screen.getByTestId('trade-list'), 'endReached');
    expect(await screen.findByText('−250.00')).toBeOnTheScreen();
    expect(screen.getByText('+3,000.00')).toBeOnTheScreen();
  });
});
