import { describe, expect, it } from 'vitest';
import { DAY_MS } from '../../src/durations.js';
import { publishPrices } from '../support/prices.js';
import { useTestServer } from '../support/useTestServer.js';
import { createFeed, listClusters, listTitles, publishArticles } from './publishArticles.js';

const server = useTestServer();
const url = 'https://wire.example/digest';

describe('one item per article', () => {
  it('changes nothing on a second poll of the same entries', async () => {
    const articles = [
      { title: 'Dated', publishedAt: server.clock.now() },
      { title: 'Undated', publishedAt: null },
    ];
    await publishArticles(server, articles);
    const clusters = await listClusters(server);
    await publishArticles(server, articles);
    expect(clusters).toHaveLength(2);
    expect(await listClusters(server)).toEqual(clusters);
  });

  it('takes a title that was edited in place', async () => {
    const publishedAt = server.clock.now();
    await publishArticles(server, [{ url, title: 'Draft', publishedAt }]);
    const [cluster] = await listClusters(server);
    await publishArticles(server, [{ url, title: 'Edited', publishedAt }]);
    expect(await listClusters(server, { search: 'edited' })).toEqual([{ ...cluster, title: 'Edited' }]);
  });

  it('keeps the version with the newest date, in whatever order versions arrive', async () => {
    await publishArticles(server, [{ url, title: 'Monday', ageMinutes: 3000 }]);
    await publishArticles(server, [
      { url, title: 'Wednesday', ageMinutes: 10 },
      { url, title: 'Sunday', ageMinutes: 4500 },
    ]);
    await publishArticles(server, [{ url, title: 'Tuesday', ageMinutes: 1500 }], createFeed('mirror'));
    expect(await listTitles(server)).toEqual(['Wednesday']);
  });

  it.each([
    ['next year', new Date('2028-01-06T12:00:00Z')],
    ['unreadable', null],
  ])('dates an item when first seen, and not as breaking, if its date is %s', async (_name, publishedAt) => {
    const articles = [{ title: 'BREAKING: Fees fall', publishedAt }];
    await publishArticles(server, articles);
    const firstSeenAt = server.clock.now().toISOString();
    await publishArticles(server, articles);
    expect(await listClusters(server)).toMatchObject([{ publishedAt: firstSeenAt, breaking: false }]);
  });

  it('does not re-date an item when its future date passes', async () => {
    const articles = [
      { title: 'BREAKING: Fees fall', publishedAt: new Date(server.clock.now().getTime() + DAY_MS) },
    ];
    await publishArticles(server, articles);
    const clusters = await listClusters(server);
    server.clock.advance(DAY_MS);
    await publishArticles(server, articles);
    expect(await listClusters(server)).toEqual(clusters);
  });

  it('tags an item that was stored before the first price poll', async () => {
    const articles = [{ title: 'Bitcoin steadies', publishedAt: server.clock.now() }];
    await publishArticles(server, articles);
    await publishPrices(server, { bitcoin: '60000' });
    await publishArticles(server, articles);
    expect(await listTitles(server, { coinId: 'bitcoin' })).toEqual(['Bitcoin steadies']);
  });
});

describe('clusters', () => {
  it("shows two publishers' articles once, with both sources", async () => {
    await publishArticles(server, [{ title: 'Acme Bank opens custody desk in Oslo' }]);
    await publishArticles(server, [{ title: 'Oslo gets custody desk from Acme Bank' }], createFeed('ledger'));
    expect(await listClusters(server)).toMatchObject([
      { source: 'wire', relatedItems: [{ source: 'ledger' }] },
    ]);
  });

  it('keeps the languages apart', async () => {
    await publishArticles(server, [{ title: 'Acme Bank Oslo Custody' }]);
    await publishArticles(server, [{ title: 'Acme Bank Oslo Custody' }], createFeed('kurier', 'de'));
    expect(await listClusters(server)).toHaveLength(2);
  });
});
