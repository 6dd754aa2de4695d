import type { AppDriver } from '../support/AppDriver';
import type { Scenes } from '../support/scenes';

/** Replace the fields of the first coins. */
const EXTREME_COIN_FIELDS = [
  { priceUsd: '1234567.89', change24hPct: 1234.5 },
  { name: 'A coin whose name fills all sixty-four characters of its own field', symbol: 'FIGR_HELOC' },
  { marketCapUsd: null, volume24hUsd: null, change24hPct: null, sparkline: null, logoUrl: null },
  { updatedAt: '2020-01-01T00:00:00.000Z' },
  { priceUsd: '0.000000000172', change24hPct: -99.99, rank: 1000 },
];

async function openMarkets(app: AppDriver) {
  await app.start();
  await app.page.getByTestId('coin-row-bitcoin').waitFor();
  await app.page.getByTestId('sentiment-card').waitFor();
}

async function openTab(app: AppDriver, name: string) {
  await openMarkets(app);
  await app.page.getByRole('tab', { name }).click();
}

async function openPeriodPicker(app: AppDriver) {
  await openMarkets(app);
  await app.pressButton('Choose the period');
  await app.page.getByRole('button', { name: 'Past 30 days' }).waitFor();
}

async function searchFor(app: AppDriver, query: string) {
  await openMarkets(app);
  await app.page.getByRole('searchbox').fill(query);
  await app.page.getByTestId('coin-search-results').waitFor();
}

async function openSentiment(app: AppDriver) {
  await app.start();
  await app.navigate('Sentiment');
}

export const scenes: Scenes = {
  list: openMarkets,
  gainers: (app) => openTab(app, 'Gainers'),
  heatmap: (app) => openTab(app, 'Heatmap'),
  categories: (app) => openTab(app, 'Categories'),
  async categoriesError(app) {
    await app.failRequests('/v1/categories');
    await openTab(app, 'Categories');
    await app.page.getByRole('button', { name: 'Retry' }).waitFor();
  },
  async category(app) {
    await openTab(app, 'Categories');
    await app.page.getByTestId('category-meme').click();
    await app.page.getByTestId('category-coins').getByTestId('coin-row-dogecoin').waitFor();
  },
  async categoryLoading(app) {
    await app.hangRequests('/v1/categories');
    await openMarkets(app);
    await app.navigate('Category', { categoryId: 'meme' });
    await app.page.getByTestId('category-screen').getByLabel('Loading').first().waitFor();
  },
  periodPicker: openPeriodPicker,
  async monthlyChange(app) {
    await openPeriodPicker(app);
    await app.pressButton('Past 30 days');
    await app.page.getByRole('dialog').waitFor({ state: 'hidden' });
    await app.pressButton('Sort by change in 30 days');
  },
  async extremes(app) {
    const list = await app.sendRequest('GET', '/v1/coins');
    const coins = list.coins.map((coin, index) => ({ ...coin, ...EXTREME_COIN_FIELDS[index] }));
    await app.stubRequests('/v1/coins', { ...list, coins });
    await openMarkets(app);
  },
  searchCategory: (app) => searchFor(app, 'meme'),
  async lowestPrices(app) {
    await openMarkets(app);
    await app.page.getByRole('button', { name: 'Sort by price' }).click();
    await app.page.getByRole('button', { name: 'Sort by price' }).click();
  },
  search: (app) => searchFor(app, 'x'),
  noMatch: (app) => searchFor(app, 'no such coin'),
  async recentCoins(app) {
    await searchFor(app, 'sol');
    await app.page.getByTestId('coin-search-results').getByTestId('coin-row-solana').click();
    await app.restart();
    await app.page.getByRole('searchbox').click();
    await app.page.getByRole('heading', { name: 'Recent' }).waitFor();
  },
  async loading(app) {
    await app.hangRequests('/v1/coins');
    await app.hangRequests('/v1/sentiment');
    await app.start();
    await app.page.getByLabel('Loading').first().waitFor();
  },
  async error(app) {
    await app.failRequests('/v1/coins');
    await app.failRequests('/v1/sentiment');
    await app.start();
    await app.page.getByRole('button', { name: 'Retry' }).waitFor();
  },
  async sentimentCardError(app) {
    await app.failRequests('/v1/sentiment');
    await app.start();
    await app.page.getByTestId('coin-row-bitcoin').waitFor();
    await app.page.getByRole('button', { name: 'Retry' }).waitFor();
  },
  async offline(app) {
    await openMarkets(app);
    await app.setOnline(false);
    await app.page.getByTestId('stale-prices-banner').waitFor();
  },
  async sentiment(app) {
    await openMarkets(app);
    await app.page.getByTestId('sentiment-card').click();
    await app.page.getByText('Past 30 days').waitFor();
  },
  async sentimentLoading(app) {
    await app.hangRequests('/v1/sentiment');
    await openSentiment(app);
    await app.page.getByTestId('sentiment-screen').getByLabel('Loading').first().waitFor();
  },
  async sentimentError(app) {
    await app.failRequests('/v1/sentiment');
    await openSentiment(app);
    await app.page.getByTestId('sentiment-screen').getByRole('button', { name: 'Retry' }).waitFor();
  },
  async sentimentOffline(app) {
    await openMarkets(app);
    await app.navigate('Sentiment');
    await app.setOnline(false);
    await app.page.getByTestId('sentiment-screen').getByTestId('stale-prices-banner').waitFor();
  },
  async sentimentPending(app) {
    const { market } = await app.sendRequest('GET', '/v1/sentiment');
    const readings = {
      value: null,
      band: null,
      computedAt: null,
      yesterday: null,
      lastWeek: null,
      lastMonth: null,
    };
    await app.stubRequests('/v1/sentiment', { ...readings, components: null, history: [], market });
    await openMarkets(app);
    await app.page.getByTestId('sentiment-card').click();
    await app.page.getByText('Other indicators').waitFor();
  },
};
