import { fireEvent, screen } from '@testing-library/react-native';
import { createUser } from '../../../test/factories';
import { failWithNetworkError } from '../../../test/fakeApi';
import { createFakeDevice } from '../../../test/fakeDevice';
import { createCoinList } from '../../../test/marketFactories';
import { renderScreen } from '../../../test/renderScreen';
import { createClosedTrade, createPosition, createReceipt, createUuid } from '../../../test/tradingFactories';
import { createTradingDevice } from '../../../test/tradingScreens';
import type { MockTrade } from '../../api/generated';
import { PositionScreen } from './PositionScreen';

async function renderTrade(trade: MockTrade, feedbackId: string | null = null) {
  const device = createFakeDevice();
  device.api.on('GET /v1/coins', createCoinList([{ priceUsd: '72000' }]));
  device.api.on('GET /v1/mock/trades/:id', { trade, orders: [createReceipt().order], feedbackId });
  const { onNavigate } = await renderScreen(PositionScreen, {
    device,
    user: createUser(),
    params: { tradeId: trade.id },
  });
  await screen.findByText('Timeline');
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

it('shows the holding time, both excursions and the result of holding until now', async () => {
  await renderTrade(createClosedTrade());
  for (const text of ['3 h 10 min', '+4,500.00 (+15.00%)', '−600.00 (−2.00%)', '+6,000.00 (+20.00%)']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

it('omits the best moment of a trade that was never in profit', async () => {
  const trade = createClosedTrade();
  await renderTrade({ ...trade, maxFavorableExcursion: { ...trade.maxFavorableExcursion, pnlUsdt: '0' } });
  expect(screen.queryByText('Best moment')).toBeNull();
  expect(screen.getByText('Worst moment')).toBeOnTheScreen();
});

it('opens the existing review of a trade instead of using a slot', async () => {
  const onNavigate = await renderTrade(createClosedTrade(), createUuid(4));
  fireEvent.press(screen.getByLabelText('Open its review'));
  expect(onNavigate.mock.lastCall[0].params).toEqual({ feedbackId: createUuid(4) });
});

it('offers no review of a position that a reset closed', async () => {
  await renderTrade(createClosedTrade({ exitPrice: null, pnlUsdt: null }));
  expect(screen.queryByLabelText('Review this trade')).toBeNull();
});
