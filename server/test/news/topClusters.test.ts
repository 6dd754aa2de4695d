import { beforeEach, describe, expect, it } from 'vitest';
import type { NewsItem } from '../../src/features/news/schemas.js';
import { publishPrices } from '../support/prices.js';
import { useTestServer } from '../support/useTestServer.js';
import { createFeed, publishArticles } from './publishArticles.js';

const MINERS = 'Bitcoin miners upgraded their machines in Texas';
const WALLET = 'A new Bitcoin wallet supports paper backups';
const MUSEUM = 'Museum exhibits an early Bitcoin laptop';

const server = useTestServer();

async function listTitles(query = {}): Promise<string[]> {
  const request = server.guest
    .get('/v1/top-news-clusters')
    .query({ coinId: 'bitcoin', dayCount: 1, ...query });
  return (await request.expect(200)).body.items.map((cluster: NewsItem) => cluster.title);
}

beforeEach(() => publishPrices(server, { bitcoin: '60000', ethereum: '3000' }));

describe('GET /v1/top-news-clusters', () => {
  it('returns the newest cluster of each fifth of the period', async () => {
    await publishArticles(server, [
      { title: MINERS, ageMinutes: 10 },
      { title: WALLET, ageMinutes: 20 },
      { title: MUSEUM, ageMinutes: 600 },
    ]);
    expect(await listTitles()).toEqual([MINERS, MUSEUM]);
  });

  it('ranks a cluster with more publishers above newer ones', async () => {
    await publishArticles(server, [
      { title: WALLET, ageMinutes: 10 },
      { title: MUSEUM, ageMinutes: 590 },
      { title: MINERS, ageMinutes: 600 },
    ]);
    await publishArticles(server, [{ title: MINERS, ageMinutes: 600 }], createFeed('daily'));
    expect(await listTitles()).toEqual([MINERS, WALLET]);
  });

  it('ranks a report above a newer analysis', async () => {
    await publishArticles(server, [
      { title: `Analysis: ${WALLET}`, ageMinutes: 10 },
      { title: MINERS, ageMinutes: 20 },
    ]);
    expect(await listTitles()).toEqual([MINERS]);
  });

  it.each([
    ['before the period', { dayCount: 1 }],
    ['about another coin', { dayCount: 7, coinId: 'ethereum' }],
    ['in another language', { dayCount: 7, language: 'de' }],
  ])('omits a story %s', async (_name, query) => {
    await publishArticles(server, [{ title: MINERS, ageMinutes: 1441 }]);
    expect(await listTitles(query)).toEqual([]);
  });
});
