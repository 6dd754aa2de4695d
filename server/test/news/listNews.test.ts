import { beforeEach, describe, expect, it } from 'vitest';
import { MAX_SORTED_MATCH_COUNT } from '../../src/features/news/repository.js';
import type { NewsItem } from '../../src/features/news/schemas.js';
import { publishPrices } from '../support/prices.js';
import { useTestServer } from '../support/useTestServer.js';
import { createFeed, listClusters, listTitles, publishArticles } from './publishArticles.js';

const server = useTestServer();

describe('filters', () => {
  const BITCOIN = 'Bitcoin miners upgraded their machines';
  const ETHEREUM = 'Analysis: Ethereum staking queues';
  const TURKISH = "İstanbul'da Bitcoin ağı güncellendi";

  beforeEach(async () => {
    await publishPrices(server, { bitcoin: '60000', ethereum: '3000' });
    await publishArticles(server, [
      { title: BITCOIN, summary: 'Hashrate grows.', ageMinutes: 1 },
      { title: ETHEREUM, ageMinutes: 2 },
    ]);
    await publishArticles(server, [{ title: TURKISH }], createFeed('haber', 'tr'));
  });

  it.each<[Record<string, string>, string[]]>([
    [{}, [TURKISH, BITCOIN, ETHEREUM]],
    [{ coinId: 'bitcoin' }, [TURKISH, BITCOIN]],
    [{ coinId: 'bitcoin,ethereum', language: 'en,de' }, [BITCOIN, ETHEREUM]],
    [{ coinId: 'unknown"{}' }, []],
    [{ analysis: 'true' }, [ETHEREUM]],
    [{ search: 'bitc hashrate' }, [BITCOIN]],
    [{ search: 'upgrading machine', language: 'en' }, [BITCOIN]],
    [{ search: 'ISTANBUL agi' }, [TURKISH]],
    [{ search: "staking' & !(:* |" }, [ETHEREUM]],
    [{ search: '!?' }, []],
  ])('applies %j', async (query, expected) => {
    expect(await listTitles(server, query)).toEqual(expected);
  });
});

it('returns the newest matches of a word with more matches than it sorts directly', async () => {
  const matchCount = MAX_SORTED_MATCH_COUNT + 10;
  await publishArticles(
    server,
    Array.from({ length: matchCount }, (_value, index) => ({
      title: `Fees ${index + 1}?`,
      ageMinutes: matchCount - index,
    })),
  );
  expect(await listTitles(server, { search: 'fees', limit: 1 })).toEqual([`Fees ${matchCount}?`]);
});

it('neither repeats nor skips a cluster while new items arrive', async () => {
  const titles = ['A', 'B', 'C', 'D', 'E'].map(
    (letter) => `Acme${letter} Bank${letter} opens desk ${letter.charCodeAt(0) ** 3}`,
  );
  await publishArticles(
    server,
    titles.map((title) => ({ title, ageMinutes: 30 })),
  );

  const seenTitles: string[] = [];
  let cursor: string | undefined;
  do {
    const { body } = await server.guest.get('/v1/news').query({ limit: 2, cursor });
    seenTitles.push(...body.items.map((item: NewsItem) => item.title));
    cursor = body.nextCursor;
    // A new cluster, and a second publisher's article on every existing one.
    await publishArticles(
      server,
      [`New ${seenTitles.length}`, ...titles].map((title) => ({ title, ageMinutes: 1 })),
      createFeed(`feed${seenTitles.length}`),
    );
  } while (cursor);

  expect(seenTitles.toSorted()).toEqual(titles);
});

it.each([
  { limit: 101 },
  { limit: 0 },
  { language: 'xx' },
  { cursor: 'abc' },
  { search: 'a\0' },
  { analysis: 'maybe' },
])('refuses %j', async (query) => {
  expect((await server.guest.get('/v1/news').query(query)).status).toBe(400);
});

it('returns one article by id, and 404 for an unknown id', async () => {
  await publishArticles(server, [{ title: 'Fees fall' }]);
  const [cluster] = await listClusters(server);
  expect((await server.guest.get(`/v1/news/${cluster?.id}`)).body).toEqual(cluster);
  expect((await server.guest.get(`/v1/news/${crypto.randomUUID()}`)).status).toBe(404);
});

it('counts an opened article toward the reading task once', async () => {
  const user = await server.createUser();
  await publishArticles(server, [{ title: 'Fees fall' }]);
  const path = `/v1/news/${(await listClusters(server))[0]?.id}/reads`;
  await user.post(path);
  await user.post(path);
  expect((await user.get('/v1/progress')).body.tasks).toContainEqual(
    expect.objectContaining({ type: 'read_news', progress: 1 }),
  );
});
