import { describe, expect, it } from 'vitest';
import { useTestServer } from '../support/useTestServer.js';
import { createFeed, listClusters, listTitles, publishArticles } from './publishArticles.js';

const server = useTestServer();
const url = 'https://wire.example/live';
const publishedAt = new Date('2027-01-01T12:00:00Z');

const listSortedTitles = async () => (await listTitles(server)).sort();

describe('an article that changes', () => {
  it.each([
    'http://wire.example/live',
    'https://www.wire.example/live',
    'https://wire.example/live/',
    'https://wire.example/live#top',
  ])('is one item when its link becomes %s, with a new title and date', async (newUrl) => {
    await publishArticles(server, [{ guid: 'a', url, title: 'Draft' }]);
    const [cluster] = await listClusters(server);
    await publishArticles(server, [{ guid: 'a', url: newUrl, title: 'Edited' }]);
    expect(await listClusters(server)).toMatchObject([{ id: cluster?.id, url: newUrl, title: 'Edited' }]);
  });

  it('is one item when its title and path change under one guid', async () => {
    await publishArticles(server, [{ guid: 'a', title: 'Draft', publishedAt }]);
    await publishArticles(server, [{ guid: 'a', title: 'Edited', publishedAt }]);
    expect(await listTitles(server)).toEqual(['Edited']);
  });

  it('is one item when its link returns with a new guid and title', async () => {
    await publishArticles(server, [{ guid: 'a', url, title: 'Draft' }]);
    await publishArticles(server, [{ guid: 'b', url, title: 'Edited' }]);
    expect(await listTitles(server)).toEqual(['Edited']);
  });
});

describe('different articles', () => {
  const first = { guid: 'a', url, title: 'First', publishedAt };
  const second = { guid: 'b', url, title: 'Second', publishedAt };
  const third = { guid: 'c', url, title: 'Third', publishedAt };

  it('are all kept, once each, when they share a link', async () => {
    await publishArticles(server, [first, second]);
    await publishArticles(server, [third, second]);
    expect(await listSortedTitles()).toEqual(['First', 'Second', 'Third']);
  });

  it('are distinguished by their anchors in a feed without guids', async () => {
    await publishArticles(server, [
      { url: `${url}#first`, title: 'First' },
      { url: `${url}#second`, title: 'Second' },
    ]);
    expect(await listSortedTitles()).toEqual(['First', 'Second']);
  });

  it('are kept when their feed reuses a guid', async () => {
    await publishArticles(server, [{ guid: '1', title: 'First' }]);
    await publishArticles(server, [{ guid: '1', title: 'Second' }]);
    expect(await listSortedTitles()).toEqual(['First', 'Second']);
  });

  it('are kept when two publishers use one guid', async () => {
    await publishArticles(server, [{ guid: '1', title: 'First', publishedAt }]);
    await publishArticles(server, [{ guid: '1', title: 'Second', publishedAt }], createFeed('ledger'));
    expect(await listSortedTitles()).toEqual(['First', 'Second']);
  });
});

describe('an item that release 1 stored without a guid', () => {
  it.each([
    ['the same link', { url, title: 'Edited' }],
    ['another form of the link', { url: 'http://www.wire.example/live/#top', title: 'Edited' }],
    ['a link resolved against xml:base', { url: 'https://news.wire.example/live', title: 'Stored' }],
  ])('is not duplicated by an entry with %s', async (_name, fields) => {
    await publishArticles(server, [{ url, title: 'Stored', publishedAt }]);
    const [cluster] = await listClusters(server);
    await publishArticles(server, [{ guid: 'a', publishedAt, ...fields }]);
    expect(await listClusters(server)).toMatchObject([{ id: cluster?.id, ...fields }]);
  });

  it('keeps its id when other articles share its link', async () => {
    await publishArticles(server, [{ url, title: 'Stored', publishedAt }]);
    const [cluster] = await listClusters(server);
    await publishArticles(server, [
      { guid: 'a', url, title: 'Other', ageMinutes: 1 },
      { guid: 'b', url, title: 'Stored', publishedAt },
    ]);
    expect(await listClusters(server)).toMatchObject([
      { title: 'Other' },
      { id: cluster?.id, title: 'Stored' },
    ]);
  });
});
