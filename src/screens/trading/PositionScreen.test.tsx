import { act, fireEvent, screen } from '@testing-library/react-native';
import { createUser } from '../../../test/factories';
import { failWithNetworkError } from '../../../test/fakeApi';
import { createFakeDevice, flushPromises } from '../../../test/fakeDevice';
import { createCoinList } from '../../../test/marketFactories';
import { renderScreen } from '../../../test/renderScreen';
import { createClosedTrade, createPosition, createReceipt } from '../../../test/tradingFactories';
import { createTradingDevice } from '../../../test/tradingScreens';
import type { MockTrade } from '../../api/generated';
import { PositionScreen } from './PositionScreen';

async function renderTrade(trade: MockTrade) {
  const device = createFakeDevice();
  device.api.on('GET /v1/coins', createCoinList([{ priceUsd: '72000' }]));
  device.api.on('GET /v1/mock/trades/:id', { trade, orders: [createReceipt().order], feedbackId: null });
  const { onNavigate } = await renderScreen(PositionScreen, {
    device,
    user: createUser(),
    params: { tradeId: trade.id },
  });
  await act(flushPromises);
  return onNavigate;
}

it("leads with the position's own P/L", async () => {
  await renderTrade(createPosition());
  expect(screen.getByTestId('trade-pnl')).toHaveTextContent('+6,000.00 USDT');
});

it('shows the P/L at the stop and at the target', async () => {
  await renderTrade(createPosition({ stopPriceUsd: '57000', targetPriceUsd: '80000' }));
  expect(screen.getByTestId('exit-plan')).toHaveTextContent(/57,000.00−1,500.00.*80,000.00\+10,000.00/);
});

it('offers an exit plan for a position without one', async () => {
  const onNavigate = await renderTrade(createPosition());
  fireEvent.press(screen.getByTestId('add-exit-plan'));
  expect(onNavigate.mock.lastCall[0]).toMatchObject({
    name: 'ExitPlan',
    params: { tradeId: createPosition().id },
  });
});

it('shows the return of the best moment on the cost at that time', async () => {
  const maxFavorableExcursion = {
    pnlUsdt: '1000',
    returnPct: 33.333,
    priceUsd: '4000',
    time: '2027-01-05T12:00:00.000Z',
  };
  await renderTrade(createPosition({ costUsdt: '11000', maxFavorableExcursion }));
  expect(screen.getByText('+1,000.00 (+33.33%)')).toBeOnTheScreen();
});

it('opens a listed position whose details cannot be loaded', async () => {
  const device = createTradingDevice({ account: { positions: [createPosition()] } });
  device.api.on('GET /v1/mock/trades/:id', failWithNetworkError);
  await renderScreen(PositionScreen, {
    device,
    user: createUser(),
    params: { tradeId: createPosition().id },
  });
  expect(await screen.findByText('0.5 BTC')).toBeOnTheScreen();
});

it('shows both excursions', async () => {
  await renderTrade(createPosition());
  expect(screen.getByText('+4,500.00 (+15.00%)')).toBeOnTheScreen();
  expect(screen.getByText('−600.00 (−2.00%)')).toBeOnTheScreen();
});

it('omits the best moment of a trade that was never in profit', async () => {
  const trade = createPosition();
  await renderTrade({ ...trade, maxFavorableExcursion: { ...trade.maxFavorableExcursion, pnlUsdt: '0' } });
  expect(screen.queryByText('Best moment')).toBeNull();
  expect(screen.getByText('Worst moment')).toBeOnTheScreen();
});

it('leads to the closed trade when the position has been sold', async () => {
  const onNavigate = await renderTrade(createClosedTrade());
  expect(onNavigate.mock.lastCall[0]).toMatchObject({
    name: 'ClosedTrade',
    params: { tradeId: createClosedTrade().id },
  });
});
