import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { DAY_MS, MINUTE_MS } from '../../src/durations.js';
import { getCoin } from '../../src/features/markets/coinRepository.js';
import { pollPrices } from '../../src/features/markets/pollPrices.js';
import { publishSnapshot } from '../../src/features/markets/publishSnapshot.js';
import { coinListSchema, quoteListSchema } from '../../src/features/markets/schemas.js';
import type { FeedCoin } from '../../src/gateways/priceSource.js';
import { createFeedCoin, publishPrices } from '../support/prices.js';
import { startTestInstance } from '../support/testInstance.js';
import { useTestServer } from '../support/useTestServer.js';

const server = useTestServer();
const START_TIME = '2027-01-06T12:00:00.000Z';

async function pollFeed(coins?: FeedCoin[]) {
  server.priceSource.state.coins = coins;
  const outcome = await pollPrices(server.dependencies);
  await server.dependencies.marketCache.reloadValue();
  return outcome;
}

const getCoins = async (query = '') =>
  coinListSchema.parse((await server.guest.get(`/v1/coins${query}`)).body).coins;
const getQuotes = async (query = '') =>
  quoteListSchema.parse((await server.guest.get(`/v1/quotes${query}`)).body);
const createBitcoinRow = (priceUsd: string) => createFeedCoin('bitcoin', server.clock.now(), { priceUsd });
const createRankedRows = (count: number) =>
  Array.from({ length: count }, (_, index) =>
    createFeedCoin(`coin-${index + 1}`, server.clock.now(), { marketCapUsd: 1e6 - index }),
  );

describe('GET /v1/coins', () => {
  it('answers 503 before the first snapshot', async () => {
    const response = await server.guest.get('/v1/coins');
    expect(response).toMatchObject({ status: 503, body: { code: 'prices_unavailable' } });
  });

  it("numbers the coins by market cap, ignoring the feed's repeated, reversed and null ranks", async () => {
    await pollFeed();
    const labels = (await getCoins()).map(({ rank, symbol }) => `${rank} ${symbol}`);
    expect(labels).toEqual(['1 BTC', '2 ETH', '3 USDT', '4 SOL', '5 TON', '6 TON', '7 TINY']);
  });

  it('sorts a missing market cap last', async () => {
    await publishPrices(server, { first: { marketCapUsd: null }, second: { marketCapUsd: 1 } });
    expect((await getCoins()).map(({ id }) => id)).toEqual(['second', 'first']);
  });

  it('writes a tiny price without exponent and missing values as null', async () => {
    await pollFeed();
    expect((await getCoins()).at(-1)).toMatchObject({
      name: 'Tiny 币 🐸',
      priceUsd: '0.000000000172',
      volume24hUsd: null,
      change24hPct: null,
      logoUrl: null,
      sparkline: null,
    });
  });

  it('truncates market cap and volume to 4 significant digits', async () => {
    await publishPrices(server, { bitcoin: { marketCapUsd: 1_234_999_999, volume24hUsd: 683.56 } });
    expect(await getCoins()).toMatchObject([{ marketCapUsd: '1234000000', volume24hUsd: '683.5' }]);
  });

  it('names the price source and the time of the snapshot', async () => {
    await pollFeed();
    expect((await server.guest.get('/v1/coins')).body).toMatchObject({
      priceSourceName: 'Fixture feed',
      quotedAt: START_TIME,
    });
  });

  it('sends the same list with and without gzip', async () => {
    await pollFeed();
    const gzipped = await server.guest.get('/v1/coins').set('Accept-Encoding', 'gzip');
    const plain = await server.guest.get('/v1/coins').set('Accept-Encoding', 'identity');
    expect(gzipped.headers['content-encoding']).toBe('gzip');
    expect(plain.headers['content-encoding']).toBeUndefined();
    expect(gzipped.body).toEqual(plain.body);
  });

  it('answers 304 to its ETag', async () => {
    await pollFeed();
    const { headers } = await server.guest.get('/v1/coins');
    expect((await server.guest.get('/v1/coins').set('If-None-Match', String(headers.etag))).status).toBe(304);
  });

  it("answers 200 to the previous snapshot's ETag", async () => {
    await pollFeed();
    const { headers } = await server.guest.get('/v1/coins');
    server.clock.advance(15_000);
    await pollFeed();
    expect((await server.guest.get('/v1/coins').set('If-None-Match', String(headers.etag))).status).toBe(200);
  });

  it('lets a reverse proxy cache the list for 5 s', async () => {
    await pollFeed();
    expect((await server.guest.get('/v1/coins')).headers['cache-control']).toBe(
      'public, max-age=0, s-maxage=5',
    );
  });

  it('shows a snapshot on another instance through NOTIFY', async () => {
    await publishPrices(server, { bitcoin: '60000' });
    const otherInstance = await startTestInstance(server.dependencies.config.DATABASE_URL);
    onTestFinished(otherInstance.stop);
    await otherInstance.dependencies.marketCache.reloadValue();
    await publishPrices(server, { bitcoin: '61000' });
    const getPrice = async () => (await otherInstance.guest.get('/v1/coins')).body.coins[0].priceUsd;
    await vi.waitFor(async () => expect(await getPrice()).toBe('61000'), { timeout: 20_000 });
  });
});

describe('GET /v1/quotes', () => {
  it('gives the changing numbers as tuples', async () => {
    await pollFeed();
    const { quotes, staleQuotedAt } = await getQuotes();
    expect(quotes[1]).toEqual(['ethereum', '3000', -1.5, '360000000000', '20000000000']);
    expect(staleQuotedAt).toEqual({});
  });

  it.each([
    ['1h', [0.12, null]],
    ['24h', undefined],
    ['7d', [-7, null]],
    ['30d', [30, null]],
  ])('gives period=%s the changes %j', async (period, expectedChanges) => {
    const statistics = { change1hPct: 0.123, change7dPct: -7, change30dPct: 30 };
    await publishPrices(server, { bitcoin: { statistics }, ethereum: '3000' });
    expect((await getQuotes(`?period=${period}`)).periodChangesPct).toEqual(expectedChanges);
  });

  it('gives a coin whose feed row is over 5 minutes old the time of that row', async () => {
    const getTimeAgo = (minutes: number) => new Date(Date.parse(START_TIME) - minutes * MINUTE_MS);
    await publishPrices(server, {
      recent: { feedUpdatedAt: getTimeAgo(5) },
      stale: { feedUpdatedAt: getTimeAgo(6) },
    });
    expect((await getQuotes()).staleQuotedAt).toEqual({ stale: getTimeAgo(6).toISOString() });
  });

  it('returns only the known coins of ids', async () => {
    await pollFeed();
    expect((await getQuotes('?ids=solana,unknown')).quotes.map(([id]) => id)).toEqual(['solana']);
  });

  it('refuses more than 100 ids', async () => {
    expect((await server.guest.get(`/v1/quotes?ids=${Array(101).fill('a').join(',')}`)).status).toBe(400);
  });
});

describe('pollPrices', () => {
  it('keeps the last quotes and their time after a failed poll', async () => {
    await pollFeed();
    server.clock.advance(15_000);
    expect(await pollFeed([])).toBe('failed');
    const { quotedAt, quotes } = await getQuotes();
    expect(quotedAt).toBe(START_TIME);
    expect(quotes).toHaveLength(7);
  });

  it('keeps the coins that a partial poll lacks, with their earlier quote time', async () => {
    await publishPrices(server, { bitcoin: '60000', ethereum: '3000' });
    server.clock.advance(15_000);
    server.priceSource.state.isComplete = false;
    expect(await pollFeed([createBitcoinRow('60100')])).toBe('partial');
    const { quotes, staleQuotedAt } = await getQuotes();
    expect(quotes.map(([, priceUsd]) => priceUsd)).toEqual(['60100', '3000']);
    expect(staleQuotedAt).toEqual({ ethereum: START_TIME });
  });

  it('lists a coin once when two pages hold it', async () => {
    await pollFeed([createBitcoinRow('60000'), createBitcoinRow('60000')]);
    expect(await getCoins()).toHaveLength(1);
  });

  it('shows no spike in the quote that orders and alerts read', async () => {
    const prices = [];
    for (const priceUsd of ['60000', '6000000', '60010']) {
      await pollFeed([createBitcoinRow(priceUsd)]);
      prices.push((await getCoin(server.database, 'bitcoin')).priceUsd);
      server.clock.advance(15_000);
    }
    expect(prices).toEqual(['60000', '60000', '60010']);
  });

  it('ignores a snapshot that is older than the stored one', async () => {
    await pollFeed([createBitcoinRow('61000')]);
    await publishSnapshot(
      server.dependencies,
      [createBitcoinRow('60000')],
      new Date(Date.parse(START_TIME) - 1),
    );
    expect((await getCoin(server.database, 'bitcoin')).priceUsd).toBe('61000');
  });

  it('takes a coin that falls to rank 1,001 off the list and still serves it by id', async () => {
    await pollFeed(createRankedRows(1000));
    server.clock.advance(15_000);
    await pollFeed([
      ...createRankedRows(1001).slice(1),
      createFeedCoin('coin-1', server.clock.now(), { marketCapUsd: 5 }),
    ]);
    const coins = await getCoins();
    expect(coins.map(({ id }) => id)).toEqual(
      createRankedRows(1001)
        .slice(1)
        .map(({ id }) => id),
    );
    expect(await getCoins('?ids=coin-1')).toMatchObject([{ rank: null, marketCapUsd: '5' }]);
  });

  it('replaces a coin that the feed has left out for over a day', async () => {
    await pollFeed(createRankedRows(1000));
    server.clock.advance(DAY_MS + 1);
    await pollFeed(createRankedRows(1001).slice(1));
    expect((await getCoins()).map(({ id }) => id)).not.toContain('coin-1');
  });
});
