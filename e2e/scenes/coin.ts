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

const selectTab = (app: AppDriver, name: string) => app.page.getByRole('tab', { name, exact: true }).click();

async function openChart(app: AppDriver, rangeName: string, coinId?: string) {
  await openLoadedCoin(app, coinId);
  await selectTab(app, rangeName);
  await app.page.getByRole('img', { name: rangeName }).waitFor();
}

async function showCandles(app: AppDriver) {
  await app.pressButton('Show candles');
  await app.page.getByTestId('price-tick').first().waitFor({ state: 'attached' });
}

async function dragAcrossChart(app: AppDriver) {
  await app.page.getByTestId('coin-chart').hover({ position: { x: 100, y: 60 } });
  await app.page.mouse.down();
  await app.page.mouse.move(220, 300, { steps: 5 });
  await app.page.getByTestId('scrub-price').waitFor();
}

async function openFullScreenChart(app: AppDriver, coinId = 'bitcoin') {
  await app.start();
  await app.navigate('CoinChart', { coinId });
  await app.page.getByTestId('price-tick').first().waitFor({ state: 'attached' });
}

async function toggleIndicators(app: AppDriver, names: RegExp[]) {
  await app.pressButton('Indicators');
  for (const name of names) await app.page.getByRole('switch', { name }).click();
  await app.pressButton('Close');
  await app.page.getByRole('dialog').waitFor({ state: 'detached' });
}

async function openComparison(app: AppDriver, coinId: string) {
  await app.start();
  await app.navigate('CoinComparison', { coinId });
  await app.page.getByRole('img', { name: /Comparison chart.*BTC/ }).waitFor();
}

export const scenes: Scenes = {
  async overview(app) {
    await openChart(app, 'Past 24 hours', 'ethereum');
    await app.page.getByTestId('market-move-card').waitFor();
  },
  line: (app) => openChart(app, 'Past 7 days'),
  async scrubbing(app) {
    await openChart(app, 'Past 7 days');
    await dragAcrossChart(app);
  },
  async headline(app) {
    await openChart(app, 'Past 24 hours');
    await app.page.getByRole('button', { name: 'Story: ' }).first().click();
    await app.page.getByTestId('cluster-popover').waitFor();
  },
  async candles(app) {
    await openChart(app, 'Past month');
    await showCandles(app);
  },
  async candleScrubbing(app) {
    await openChart(app, 'Past 3 months');
    await showCandles(app);
    await dragAcrossChart(app);
  },
  fullScreen: (app) => openFullScreenChart(app),
  async fullScreenCrosshair(app) {
    await openFullScreenChart(app);
    await toggleIndicators(app, [/^Moving averages/, /^EMA 20$/, /^MACD/]);
    await app.page.getByTestId('full-screen-chart').hover({ position: { x: 150, y: 200 } });
    await app.page.mouse.down();
    await app.page.getByRole('button', { name: 'Set an alert at this price' }).waitFor();
    await app.page.mouse.up();
  },
  async fullScreenTinyPrice(app) {
    await openFullScreenChart(app, 'pha');
    await toggleIndicators(app, [/^Bollinger/, /^EMA 50/, /^EMA 200/, /^Relative strength/, /^MACD/]);
  },
  async fullScreenSignedIn(app) {
    await app.signInAsDemo();
    await openFullScreenChart(app);
    await selectTab(app, '4-hour candles');
    await app.page.getByTestId('full-screen-chart').getByText('Alert').first().waitFor();
  },
  async fullScreenOffline(app) {
    await openFullScreenChart(app);
    await app.setOnline(false);
    await selectTab(app, 'Weekly candles');
    await app.page.getByText('The chart will load').waitFor();
  },
  async indicators(app) {
    await openFullScreenChart(app);
    await app.pressButton('Indicators');
    await app.page.getByRole('switch').first().waitFor();
  },
  async explanation(app) {
    await openLoadedCoin(app);
    await app.page.getByRole('button', { name: 'Fully diluted value' }).click();
    await app.page.getByRole('dialog').waitFor();
  },
  stablecoin: (app) => openChart(app, 'Past 24 hours', 'tether'),
  async noHistory(app) {
    const chart = await app.sendRequest('GET', '/v1/coins/dimitra/chart?range=1D');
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
    await app.page.getByTestId('coin-detail').getByRole('tab', { name: 'News' }).click();
    await app.page.getByTestId('coin-news').getByTestId('cluster-row').first().waitFor();
  },
  async about(app) {
    await openLoadedCoin(app);
    await selectTab(app, 'About');
    await app.page.getByText('White paper').waitFor();
  },
  async aboutEmpty(app) {
    await openLoadedCoin(app, 'xana');
    await selectTab(app, 'About');
    await app.page.getByText('No description of this coin').waitFor();
  },
  async comparison(app) {
    await openComparison(app, 'solana');
    await selectTab(app, 'Past month');
    await app.pressButton('Add coin');
    await app.pressButton(/Ethereum,/);
    await app.page.getByRole('dialog').waitFor({ state: 'detached' });
    await app.page.getByRole('img', { name: /Past month.*ETH/ }).waitFor();
  },
  comparisonTinyPrice: (app) => openComparison(app, 'pha'),
  nullStatistics: (app) => openLoadedCoin(app, 'xana'),
  async oldStatistics(app) {
    const detail = await app.sendRequest('GET', '/v1/coins/bitcoin');
    await app.stubRequests('/v1/coins/bitcoin', {
      ...detail,
      updatedAt: new Date(Date.now() - 3 * 86_400_000),
    });
    await openLoadedCoin(app);
    await app.page.getByText('As of').last().scrollIntoViewIfNeeded();
  },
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
    for (const path of ['/v1/coins/bitcoin', '/v1/coins/bitcoin/chart']) await app.failRequests(path);
    await openCoin(app);
    await app.page.getByTestId('coin-detail').getByRole('button', { name: 'Retry' }).nth(1).waitFor();
  },
  async offlineUncached(app) {
    await app.start();
    await app.page.getByTestId('coin-row-bitcoin').waitFor();
    await app.setOnline(false);
    await app.navigate('CoinDetail', { coinId: 'bitcoin' });
    await app.page.getByText('More statistics will load').waitFor();
  },
  async offline(app) {
    await openChart(app, 'Past 24 hours');
    await app.setOnline(false);
    await app.page.getByTestId('coin-detail').getByTestId('stale-prices-banner').waitFor();
  },
};
