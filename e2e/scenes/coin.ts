import type { AppDriver } from '../support/AppDriver';
import type { Scenes } from '../support/scenes';

async function openCoin(app: AppDriver, coinId = 'bitcoin') {
  await app.start();
  await app.navigate('CoinDetail', { coinId });
}

async function openLoadedCoin(app: AppDriver, coinId?: string) {
  await openCoin(app, coinId);
  await app.page.getByText('Records', { exact: true }).waitFor();
}

async function openChart(app: AppDriver, rangeName: string, coinId?: string) {
  await openLoadedCoin(app, coinId);
  await app.page.getByRole('tab', { name: rangeName }).click();
  await app.page.getByRole('img', { name: rangeName }).waitFor();
}

async function enableIndicators(app: AppDriver, names: string[]) {
  await app.page.getByRole('button', { name: 'Indicators' }).click();
  for (const name of names) await app.page.getByRole('switch', { name }).click();
  await app.page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
  await app.page.getByRole('dialog').waitFor({ state: 'detached' });
}

export const scenes: Scenes = {
  line: (app) => openChart(app, 'Past week'),
  async scrubbing(app) {
    await openChart(app, 'Past week');
    await app.page.getByTestId('coin-chart').hover({ position: { x: 100, y: 100 } });
    await app.page.mouse.down();
    await app.page.mouse.move(220, 300, { steps: 5 });
    await app.page.getByTestId('scrub-price').waitFor();
  },
  async candles(app) {
    await openChart(app, 'Past month');
    await enableIndicators(app, ['Relative strength']);
  },
  async tinyPrice(app) {
    await openChart(app, 'Past year', 'pha');
    await enableIndicators(app, ['Bollinger bands']);
  },
  async indicators(app) {
    await openLoadedCoin(app);
    await app.page.getByRole('button', { name: 'Indicators' }).click();
    await app.page.getByRole('switch').first().waitFor();
  },
  async explanation(app) {
    await openLoadedCoin(app);
    await app.page.getByRole('button', { name: 'Fully diluted value' }).click();
    await app.page.getByRole('dialog').waitFor();
  },
  stablecoin: (app) => openChart(app, 'Past day', 'tether'),
  async noHistory(app) {
    const chart = await app.request('GET', '/v1/coins/dimitra/chart?range=1D');
    await app.stubRequests('/v1/coins/dimitra/chart', {
      ...chart,
      points: [],
      candles: [],
      isHistoryPending: false,
    });
    await openLoadedCoin(app, 'dimitra');
    await app.page.getByText('No price history yet').waitFor();
  },
  async signedIn(app) {
    await app.signInAsDemo();
    await openChart(app, 'Past month');
    await app.page.getByTestId('coin-holding-card').waitFor();
  },
  async news(app) {
    await openLoadedCoin(app);
    await app.page.getByTestId('coin-news').getByTestId('story-row').last().scrollIntoViewIfNeeded();
  },
  nullStatistics: (app) => openLoadedCoin(app, 'xana'),
  async loading(app) {
    await app.hangRequests('/v1/coins/bitcoin');
    await app.hangRequests('/v1/coins/bitcoin/chart');
    await openCoin(app);
    await app.page.getByTestId('coin-price').waitFor();
  },
  async notFound(app) {
    await openCoin(app, 'unknown-coin');
    await app.page.getByRole('button', { name: 'Show all coins' }).waitFor();
  },
  async error(app) {
    await app.failRequests('/v1/coins/unknown-coin');
    await openCoin(app, 'unknown-coin');
    await app.page.getByRole('button', { name: 'Retry' }).waitFor();
  },
  async sectionErrors(app) {
    for (const path of ['/v1/coins/bitcoin', '/v1/coins/bitcoin/chart', '/v1/news'])
      await app.failRequests(path);
    await openCoin(app);
    await app.page.getByTestId('coin-detail').getByRole('button', { name: 'Retry' }).nth(2).waitFor();
  },
  async offlineUncached(app) {
    await app.start();
    await app.page.getByTestId('coin-row-bitcoin').waitFor();
    await app.setOnline(false);
    await app.navigate('CoinDetail', { coinId: 'bitcoin' });
    await app.page.getByText('More statistics will load').waitFor();
  },
  async offline(app) {
    await openChart(app, 'Past day');
    await app.setOnline(false);
    await app.page.getByTestId('coin-detail').getByTestId('stale-prices-banner').waitFor();
  },
};
