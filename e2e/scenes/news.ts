import type { NewsItem, NewsPage } from '../../src/api/generated';
import type { AppDriver } from '../support/AppDriver';
import type { Scenes } from '../support/scenes';

const EMPTY_PAGE: NewsPage = { items: [], nextCursor: null };

async function fetchClusters(app: AppDriver): Promise<NewsItem[]> {
  return (await app.sendRequest('GET', '/v1/news?language=en')).items;
}

async function startOnNews(app: AppDriver) {
  await app.start();
  await app.navigate('News');
}

async function openFeed(app: AppDriver) {
  await startOnNews(app);
  await app.page.getByTestId('lead-cluster').getByRole('button').first().waitFor();
}

async function openGroupedCluster(app: AppDriver) {
  const cluster = (await fetchClusters(app)).find(({ relatedItems }) => relatedItems.length > 0);
  await app.start();
  await app.navigate('Article', { newsItemId: cluster?.id });
  await app.page.getByRole('button', { name: 'Share' }).waitFor();
}

async function searchFor(app: AppDriver, text: string) {
  await app.start();
  await app.navigate('NewsSearch');
  await app.page.getByPlaceholder('Search news').fill(text);
}

async function openSavedNews(app: AppDriver, expectedText: string) {
  await app.start();
  await app.navigate('SavedNews');
  await app.page.getByText(expectedText).first().waitFor();
}

export const scenes: Scenes = {
  feed: openFeed,
  async extremes(app) {
    const [cluster] = await fetchClusters(app);
    const variants = [
      {
        source: 'Demo '.repeat(12).trim(),
        title: 'Lorem ipsum dolor sit amet. '.repeat(10),
        analysis: true,
        coinTags: ['bitcoin', 'ethereum', 'solana', 'xana'],
      },
      { coinTags: [], imageUrl: 'http://127.0.0.1/missing.png' },
      { coinTags: ['xana', 'bitcoin', 'solana'], publishedAt: '2026-03-04T10:00:00.000Z' },
    ];
    const items = variants.map((fields) => ({ ...cluster, id: crypto.randomUUID(), ...fields }));
    await app.stubRequests('/v1/news', { items, nextCursor: null });
    await openFeed(app);
  },
  async newClusters(app) {
    const clusters = await fetchClusters(app);
    await app.stubRequests('/v1/news', { items: clusters.slice(2), nextCursor: null });
    await openFeed(app);
    await app.stubRequests('/v1/news', { items: clusters, nextCursor: null });
    await app.page.evaluate(() => window.preview.refreshData());
    await app.page.getByRole('button', { name: 'New stories' }).waitFor();
  },
  async coinFilter(app) {
    await app.start();
    await app.navigate('News', { coinId: 'bitcoin' });
    await app.page.getByTestId('lead-cluster').waitFor();
  },
  async coinPicker(app) {
    await openFeed(app);
    await app.pressButton('Filter by coin');
    await app.page.getByTestId('coin-option-bitcoin').waitFor();
  },
  async languages(app) {
    await openFeed(app);
    await app.pressButton(/^News languages/);
    await app.page.getByText('Nederlands').waitFor();
  },
  async myCoinsGuest(app) {
    await startOnNews(app);
    await app.pressButton('My coins');
  },
  async myCoinsEmpty(app) {
    await app.signUp();
    await startOnNews(app);
    await app.pressButton('My coins');
  },
  async loading(app) {
    await app.hangRequests('/v1/news');
    await startOnNews(app);
    await app.page.getByTestId('news-feed').getByLabel('Loading').waitFor();
  },
  async empty(app) {
    await app.stubRequests('/v1/news', EMPTY_PAGE);
    await startOnNews(app);
    await app.page.getByText('No stories yet').waitFor();
  },
  async error(app) {
    await app.failRequests('/v1/news');
    await startOnNews(app);
    await app.page.getByTestId('news-feed').getByRole('button', { name: 'Retry' }).waitFor();
  },
  async offline(app) {
    await app.signUp();
    // With chosen languages, the cached feed stays on screen when the app's language changes.
    await app.sendRequest('PATCH', '/v1/news/preferences', { languages: ['en'] });
    await openFeed(app);
    await app.setOnline(false);
    await app.page.getByTestId('stale-news-banner').waitFor();
  },
  async article(app) {
    await openGroupedCluster(app);
    await app.page.frameLocator('iframe').getByRole('heading').waitFor();
  },
  async articleOffline(app) {
    await openGroupedCluster(app);
    await app.setOnline(false);
    await app.page.getByText('The page didn’t load').waitFor();
  },
  async articleLoading(app) {
    const newsItemId = crypto.randomUUID();
    await app.hangRequests(`/v1/news/${newsItemId}`);
    await app.start();
    await app.navigate('Article', { newsItemId });
    await app.page.getByTestId('article-screen').getByLabel('Loading').waitFor();
  },
  async articleUnavailable(app) {
    await app.start();
    await app.navigate('Article', { newsItemId: crypto.randomUUID() });
    await app.page.getByText('This article is no longer available').waitFor();
  },
  searchBlank: (app) => searchFor(app, ''),
  async search(app) {
    await searchFor(app, 'bitcoin');
    await app.page.getByTestId('cluster-row').first().waitFor();
  },
  async searchNoMatch(app) {
    await searchFor(app, 'zzzz');
    await app.page.getByText('No stories match').waitFor();
  },
  async saved(app) {
    await app.signUp();
    for (const { id } of (await fetchClusters(app)).slice(0, 4))
      await app.sendRequest('PUT', `/v1/saved-news/${id}`);
    await openSavedNews(app, 'Demo');
  },
  async savedEmpty(app) {
    await app.signUp();
    await openSavedNews(app, 'See the latest news');
  },
  async savedError(app) {
    await app.signUp();
    await app.failRequests('/v1/saved-news');
    await openSavedNews(app, 'reach the server');
  },
  savedGuest: (app) => openSavedNews(app, 'Keep articles for later'),
};
