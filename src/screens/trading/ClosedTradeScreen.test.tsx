import { screen } from '@testing-library/react-native';
import { layOutChart } from '../../../test/charts';
import { createUser } from '../../../test/factories';
import { failWithNetworkError } from '../../../test/fakeApi';
import { createFakeDevice } from '../../../test/fakeDevice';
import { pressButton, runAndFlush } from '../../../test/interactions';
import { createCoinList } from '../../../test/marketFactories';
import { renderScreen } from '../../../test/renderScreen';
import { createClosedTrade, createReceipt, createUuid } from '../../../test/tradingFactories';
import type { MockTrade } from '../../api/generated';
import { tradingApi } from '../../store/api/tradingApi';
import { ClosedTradeScreen } from './ClosedTradeScreen';

const STOPPED_TRADE: Partial<MockTrade> = {
  exitReason: 'stop',
  exitPrice: '57900',
  pnlUsdt: '-1050',
  stopPriceUsd: '58000',
  firstStopPriceUsd: '58000',
  plannedRiskUsdt: '1000',
  rMultiple: -1.05,
  isPlanFollowed: true,
};

async function renderTrade(fields: Partial<MockTrade> = {}, feedbackId: string | null = null) {
  const trade = createClosedTrade(fields);
  const device = createFakeDevice();
  device.api.on('GET /v1/coins', createCoinList([{ priceUsd: '72000' }]));
  device.api.on('GET /v1/mock/trades/:id', { trade, orders: [createReceipt().order], feedbackId });
  device.api.on('GET /v1/mock/trades/:id/chart', {
    points: [
      { time: trade.entryAt, priceUsd: '60000' },
      { time: trade.exitAt, priceUsd: '66000' },
    ],
  });
  const { onNavigate } = await renderScreen(ClosedTradeScreen, {
    device,
    user: createUser(),
    params: { tradeId: trade.id },
  });
  await screen.findByText('Timeline');
  return onNavigate;
}

it.each(['3 h 10 min', '+4,500.00 (+15.00%)', '−600.00 (−2.00%)', '+6,000.00'])(
  'shows the holding time, the excursions and the P/L of still holding: %s',
  async (text) => {
    await renderTrade();
    expect(screen.getByText(text)).toBeOnTheScreen();
  },
);

it('marks the buy and the sell on the chart', async () => {
  await renderTrade();
  await layOutChart('closed-trade-chart');
  expect(screen.getByLabelText(/^Buy, 60,000.00/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Sell, 66,000.00/)).toBeOnTheScreen();
});

it('gives the result of a stop in multiples of the planned risk', async () => {
  await renderTrade(STOPPED_TRADE);
  expect(screen.getByText('−3.50% · Sold by your stop')).toBeOnTheScreen();
  expect(screen.getByText('−1.05 × risk')).toBeOnTheScreen();
});

it.each<[string, Partial<MockTrade>]>([
  ['Plan followed', STOPPED_TRADE],
  ['Stop moved down', { ...STOPPED_TRADE, isPlanFollowed: false, wasStopLowered: true }],
  ['Stop removed', { firstStopPriceUsd: '58000', wasStopRemoved: true }],
  ['No stop', {}],
])('labels the plan "%s"', async (expectedText, fields) => {
  await renderTrade(fields);
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('omits the best moment of a trade that was never in profit', async () => {
  await renderTrade({
    maxFavorableExcursion: { ...createClosedTrade().maxFavorableExcursion, pnlUsdt: '0' },
  });
  expect(screen.queryByText('Best moment')).toBeNull();
  expect(screen.getByText('Worst moment')).toBeOnTheScreen();
});

it('opens the existing feedback on a trade instead of using a slot', async () => {
  const onNavigate = await renderTrade({}, createUuid(4));
  await pressButton('Open its review');
  expect(onNavigate.mock.lastCall[0].params).toEqual({ feedbackId: createUuid(4) });
});

it('shows a listed trade whose detail cannot be loaded', async () => {
  const trade = createClosedTrade();
  const device = createFakeDevice();
  device.api.on('GET /v1/mock/trades', { items: [trade], nextCursor: null });
  device.api.on('GET /v1/mock/trades/:id', failWithNetworkError);
  const { store } = await renderScreen(ClosedTradeScreen, {
    device,
    user: createUser(),
    params: { tradeId: trade.id },
  });
  await runAndFlush(() => store.dispatch(tradingApi.endpoints.getClosedTrades.initiate({ archived: false })));
  expect(await screen.findByTestId('trade-pnl')).toHaveTextContent('+3,000.00 USDT');
});

it('offers no feedback on a position that a reset closed', async () => {
  await renderTrade({ exitPrice: null, pnlUsdt: null, exitReason: 'reset' });
  expect(screen.queryByLabelText('Review this trade')).toBeNull();
});
