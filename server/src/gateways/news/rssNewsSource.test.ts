import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { gzipSync } from 'node:zlib';
import iconv from 'iconv-lite';
import { expect, it, onTestFinished, vi } from 'vitest';
import { createRssDocument, createRssItem } from '../../../test/support/rssDocuments.js';
import type { CacheValidators } from './newsSource.js';
import { createRssNewsSource, MAX_FEED_SIZE_BYTES } from './rssNewsSource.js';

const DOCUMENT = createRssDocument([createRssItem()]);
const NO_VALIDATORS = { etag: null, lastModified: null };

async function startPublisher(listener: RequestListener) {
  const server = createServer(listener);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  const feed = {
    name: 'Publisher',
    language: 'en',
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}/feed`,
  } as const;
  return (validators: CacheValidators = NO_VALIDATORS) =>
    createRssNewsSource([feed]).fetchFeed(feed, validators);
}

it('returns the entries of a feed', async () => {
  const fetchFeed = await startPublisher((_request, response) => response.end(DOCUMENT));
  expect((await fetchFeed()).entries).toHaveLength(1);
});

it('repeats the validators of the last response, and returns no entries on 304', async () => {
  const lastModified = 'Wed, 06 Jan 2027 11:00:00 GMT';
  const fetchFeed = await startPublisher(({ headers }, response) => {
    const isCurrent = headers['if-none-match'] === '"v1"' && headers['if-modified-since'] === lastModified;
    if (isCurrent) response.writeHead(304).end();
    else response.writeHead(200, { ETag: '"v1"', 'Last-Modified': lastModified }).end(DOCUMENT);
  });
  const firstResponse = await fetchFeed();
  expect(await fetchFeed(firstResponse.validators)).toEqual({
    entries: [],
    validators: { etag: '"v1"', lastModified },
  });
});

it('decodes the charset that only the Content-Type header names', async () => {
  const xml = createRssDocument([createRssItem({ title: 'Ağ güncellemesi' })]).replace(/<\?xml.*?>/, '');
  const fetchFeed = await startPublisher((_request, response) => {
    response
      .writeHead(200, { 'Content-Type': 'text/xml; charset=windows-1254' })
      .end(iconv.encode(xml, 'windows-1254'));
  });
  expect((await fetchFeed()).entries[0]?.title).toBe('Ağ güncellemesi');
});

it('rejects a refusal', async () => {
  const fetchFeed = await startPublisher((_request, response) => response.writeHead(403).end(DOCUMENT));
  await expect(fetchFeed()).rejects.toThrow('403');
});

it('rejects a body that never ends', async () => {
  const fetchFeed = await startPublisher((_request, response) => response.writeHead(200).write('<rss>'));
  const shortTimeoutSignal = AbortSignal.timeout(100);
  vi.spyOn(AbortSignal, 'timeout').mockReturnValueOnce(shortTimeoutSignal);
  await expect(fetchFeed()).rejects.toThrow('canceled');
});

it('rejects a body that exceeds the size limit once decompressed', async () => {
  const body = gzipSync(DOCUMENT + ' '.repeat(MAX_FEED_SIZE_BYTES));
  const fetchFeed = await startPublisher((_request, response) =>
    response.writeHead(200, { 'Content-Encoding': 'gzip' }).end(body),
  );
  await expect(fetchFeed()).rejects.toThrow('maxContentLength');
});

it('resolves a relative link against the address after redirects', async () => {
  const fetchFeed = await startPublisher(({ url }, response) => {
    if (url === '/feed') response.writeHead(301, { Location: '/blog/feed' }).end();
    else response.end(createRssDocument([createRssItem({ link: 'fees' })]));
  });
  expect((await fetchFeed()).entries[0]?.url).toMatch(/:\d+\/blog\/fees$/);
});
