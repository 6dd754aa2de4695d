import type { MockTrade } from '../../src/api/generated';
import type { AppDriver } from '../support/AppDriver';
import { buyCoin, closeTrade, selectTab } from '../support/mockTrading';
import type { Scenes } from '../support/scenes';
import { goOffline, openDemoRoute, openRoute, UNKNOWN_ID, waitForText } from '../support/sceneSteps';

async function openDemoStatistics(app: AppDriver) {
  await openDemoRoute(app, 'Statistics');
  await app.page.getByTestId('daily-results').waitFor();
}

async function openDemoTrade(app: AppDriver, routeName: string, isMatch: (trade: MockTrade) => boolean) {
  await app.signInAsDemo();
  const { items }: { items: MockTrade[] } = await app.sendRequest('GET', '/v1/mock/trades');
  await openDemoRoute(app, routeName, { tradeId: items.find(isMatch)?.id });
}

async function openClosedDemoTrade(app: AppDriver, isMatch: (trade: MockTrade) => boolean) {
  await openDemoTrade(app, 'ClosedTrade', isMatch);
  await app.page.getByTestId('closed-trade-chart').waitFor();
}

export const scenes: Scenes = {
  overview: openDemoStatistics,
  async byCoinOffline(app) {
    await openDemoStatistics(app);
    await selectTab(app, 'By coin');
    await goOffline(app);
  },
  async byExit(app) {
    await openDemoStatistics(app);
    await app.pressButton('Previous month');
    await selectTab(app, 'By exit');
  },
  async explanation(app) {
    await openDemoStatistics(app);
    await app.pressButton(/^Worst trade/);
    await waitForText(app, 'Open this trade');
  },
  async oneTrade(app) {
    await app.signUp();
    await closeTrade(app, 'bitcoin');
    await openRoute(app, 'Statistics');
    await app.page.getByTestId('daily-results').waitFor();
  },
  async empty(app) {
    await app.signUp();
    await openRoute(app, 'Statistics');
    await waitForText(app, 'No closed trades yet');
  },
  async loading(app) {
    await app.hangRequests('/v1/mock/statistics');
    await openDemoRoute(app, 'Statistics');
    await waitForText(app, 'Statistics');
  },
  async error(app) {
    await app.failRequests('/v1/mock/statistics');
    await openDemoRoute(app, 'Statistics');
    await waitForText(app, 'Retry');
  },
  stoppedTrade: (app) => openClosedDemoTrade(app, ({ exitReason }) => exitReason === 'stop'),
  unplannedTrade: (app) => openClosedDemoTrade(app, ({ firstStopPriceUsd }) => firstStopPriceUsd === null),
  async resetTrade(app) {
    await app.signUp();
    const { trade } = await buyCoin(app, 'pha', { amountUsdt: '1000' });
    await app.sendRequest('POST', '/v1/mock/reset');
    await openRoute(app, 'ClosedTrade', { tradeId: trade.id });
    await app.page.getByTestId('closed-trade-chart').waitFor();
  },
  async tradeError(app) {
    await app.failRequests(`/v1/mock/trades/${UNKNOWN_ID}`);
    await openDemoRoute(app, 'ClosedTrade', { tradeId: UNKNOWN_ID });
    await waitForText(app, 'Retry');
  },
  async journal(app) {
    await openDemoTrade(app, 'TradeJournal', ({ setupTag }) => setupTag !== null);
    await waitForText(app, 'Why this trade?');
  },
};
