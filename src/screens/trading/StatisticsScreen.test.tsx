import { screen } from '@testing-library/react-native';
import { createUser } from '../../../test/factories';
import { createFakeDevice } from '../../../test/fakeDevice';
import { createTradeStatistics } from '../../../test/feedbackFactories';
import { pressButton, selectTab } from '../../../test/interactions';
import { createCoinList } from '../../../test/marketFactories';
import { renderScreen } from '../../../test/renderScreen';
import { createMockAccount, createUuid } from '../../../test/tradingFactories';
import { StatisticsScreen } from './StatisticsScreen';

async function renderStatistics(statistics = createTradeStatistics()) {
  const device = createFakeDevice();
  device.api.on('GET /v1/coins', createCoinList([{ priceUsd: '66000' }]));
  device.api.on('GET /v1/mock/account', createMockAccount({ cashUsdt: '50200' }));
  device.api.on('GET /v1/mock/statistics', statistics);
  device.api.on('GET /v1/mock/daily-results', ({ query }) => ({
    days: [{ date: `${query.month}-01`, tradeCount: 2, netPnlUsdt: '-1249' }],
    hasEarlierTrades: true,
  }));
  device.api.on('GET /v1/mock/trade-export', { csv: 'Symbol' });
  const rendered = await renderScreen(StatisticsScreen, { device, user: createUser() });
  await screen.findByText(statistics.tradeCount > 0 ? 'Per trade' : 'No closed trades yet');
  return rendered;
}

it('ends both lines at the current balance and the current price of Bitcoin', async () => {
  await renderStatistics();
  expect(
    await screen.findByLabelText('Chart of your return, +0.4%, against holding Bitcoin, +10.0%'),
  ).toBeOnTheScreen();
});

it('explains a figure', async () => {
  await renderStatistics();
  await pressButton('Deepest fall, −0.2%');
  expect(screen.getByText(/^The furthest your balance fell/)).toBeOnTheScreen();
});

it('opens the worst trade', async () => {
  const { onNavigate } = await renderStatistics();
  await pressButton('Worst trade, −100.00');
  await pressButton('Open this trade');
  expect(onNavigate.mock.lastCall[0]).toMatchObject({
    name: 'ClosedTrade',
    params: { tradeId: createUuid(3) },
  });
});

it('requests the selected period', async () => {
  const { device } = await renderStatistics();
  await selectTab('Past 7 days');
  expect(device.api.getRequests('GET /v1/mock/statistics').at(-1)).toMatchObject({ query: { period: '7D' } });
});

it("shortens a day's P/L, and gives screen readers the exact amount", async () => {
  await renderStatistics();
  expect(await screen.findByLabelText(/−1,249.00 USDT$/)).toHaveTextContent('1−1.2k');
});

it('lists the results by exit', async () => {
  await renderStatistics();
  await selectTab('By exit');
  expect(screen.getByTestId('result-breakdown')).toHaveTextContent(
    /Sold by your stop1 trade · 0% won−100.00/,
  );
});

it('shares the export as a CSV file', async () => {
  const { device } = await renderStatistics();
  await pressButton('Export trades as CSV');
  expect(device.services.sharing.shareCsvFile).toHaveBeenCalledWith({
    baseName: expect.stringMatching(/^paperwick-mock-trades-/),
    text: 'Symbol',
  });
});

it('leads to mock trading without a closed trade', async () => {
  const { onNavigate } = await renderStatistics(createTradeStatistics({ tradeCount: 0, equityPoints: [] }));
  await pressButton('Back to Mock Trading');
  expect(onNavigate.mock.lastCall[0]).toMatchObject({ name: 'Tabs', params: { screen: 'Trade' } });
});
