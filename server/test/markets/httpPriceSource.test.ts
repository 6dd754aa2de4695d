import { afterEach, beforeEach, describe, expect, it } from 'vitest';
import { createHttpPriceSource } from '../../src/gateways/httpPriceSource.js';
import type { PriceSource } from '../../src/gateways/priceSource.js';
import { createLogger } from '../../src/logger.js';
import { createFakeClock } from '../support/fakeClock.js';
import {
  createStatusFault,
  startFeedServer,
  type FeedFault,
  type FeedServer,
} from '../support/feedServer.js';

const rows = Array.from({ length: 1100 }, (_, index) => ({ id: `coin-${index}`, current_price: 1 }));
let feed: FeedServer;
let clock: ReturnType<typeof createFakeClock>;
let source: PriceSource;

const createSource = (timeoutMs = 30_000) =>
  createHttpPriceSource(
    { PRICE_FEED_URL: feed.url, PRICE_FEED_HEADERS: { 'x-key': 'abc' }, PRICE_FEED_TIMEOUT_MS: timeoutMs },
    clock,
    createLogger('silent'),
  );

const failSecondPage: FeedFault = (url, response) =>
  url.searchParams.get('page') === '2' && createStatusFault(500)(url, response);

const countPolledCoins = async () => (await source.fetchTopCoins()).coins.length;

beforeEach(async () => {
  feed = await startFeedServer(rows);
  clock = createFakeClock();
  source = createSource();
});
afterEach(() => feed.stop());

describe('polling the feed', () => {
  it('reads 1,000 coins in four requests that carry the configured headers', async () => {
    const { coins, isComplete } = await source.fetchTopCoins();
    expect(new Set(coins.map(({ id }) => id)).size).toBe(1000);
    expect(isComplete).toBe(true);
    expect(feed.state.requests.map(({ headers }) => headers['x-key'])).toEqual(['abc', 'abc', 'abc', 'abc']);
  });

  it('requests selected coins 100 at a time', async () => {
    const { coins } = await source.fetchCoins(rows.slice(950).map(({ id }) => id));
    expect(coins).toHaveLength(150);
    expect(feed.state.requests).toHaveLength(2);
  });

  it('requests full precision for pages and for selected coins', async () => {
    await source.fetchTopCoins();
    await source.fetchCoins(['coin-1']);
    const precisions = feed.state.requests.map(({ url }) => url.searchParams.get('precision'));
    expect(new Set(precisions)).toEqual(new Set(['full']));
  });

  it('keeps 10 significant digits of a price', async () => {
    feed.state.rows = [{ id: 'ripple', current_price: 1.153456789123456 }];
    expect((await source.fetchTopCoins()).coins).toMatchObject([{ priceUsd: '1.153456789' }]);
  });

  it('reports a poll with one failed page as incomplete', async () => {
    feed.state.fault = failSecondPage;
    expect((await source.fetchTopCoins()).isComplete).toBe(false);
  });

  it('returns the other pages without a back-off while one page fails', async () => {
    feed.state.fault = failSecondPage;
    await source.fetchTopCoins();
    expect(await countPolledCoins()).toBe(750);
  });

  it.each([
    [200, '<html>Maintenance</html>'],
    [200, '{"status":{"error_code":429}}'],
    [403, 'Forbidden'],
    [502, '<html>Bad gateway</html>'],
  ])('fails without throwing on status %i with the body %s', async (status, body) => {
    feed.state.fault = createStatusFault(status, body);
    expect(await source.fetchTopCoins()).toEqual({ coins: [], isComplete: false });
  });

  it('times out on a response that never ends', async () => {
    feed.state.fault = (_url, response) => response.write('[') || true;
    expect(await createSource(20).fetchTopCoins()).toEqual({ coins: [], isComplete: false });
  });

  it('does not follow a redirect', async () => {
    feed.state.fault = createStatusFault(302, '', { Location: `${feed.url}/elsewhere` });
    await source.fetchTopCoins();
    expect(feed.state.requests.map(({ url }) => url.pathname)).not.toContain('/elsewhere');
  });

  describe.each(['90', 'Wed, 06 Jan 2027 12:01:30 GMT'])('after Retry-After: %s', (retryAfter) => {
    beforeEach(async () => {
      feed.state.fault = createStatusFault(429, '', { 'Retry-After': retryAfter });
      await source.fetchTopCoins();
      feed.state.fault = undefined;
    });

    it('sends nothing for 89 s', async () => {
      clock.advance(89_000);
      expect(await countPolledCoins()).toBe(0);
      expect(feed.state.requests).toHaveLength(4);
    });

    it('polls again after 90 s', async () => {
      clock.advance(90_000);
      expect(await countPolledCoins()).toBe(1000);
    });
  });

  it.each([429, 503])(
    'doubles the delay up to a minute while status %i has no Retry-After',
    async (status) => {
      feed.state.fault = createStatusFault(status);
      const requestSeconds = [];
      for (let second = 0; second <= 182; second += 1) {
        feed.state.requests = [];
        await source.fetchTopCoins();
        if (feed.state.requests.length > 0) requestSeconds.push(second);
        clock.advance(1000);
      }
      expect(requestSeconds).toEqual([0, 2, 6, 14, 30, 62, 122, 182]);
    },
  );
});

describe('fetching history', () => {
  it('returns no samples for a coin that the feed does not know', async () => {
    feed.state.fault = createStatusFault(404, '{"error":"coin not found"}');
    expect(await source.fetchHistory('gone', 1)).toEqual([]);
  });

  describe('59 s after a 429', () => {
    beforeEach(async () => {
      feed.state.fault = createStatusFault(429);
      await expect(source.fetchHistory('coin-1', 1)).rejects.toThrow('429');
      feed.state.fault = undefined;
      clock.advance(59_000);
    });

    it('still pauses history', async () => {
      await expect(source.fetchHistory('coin-1', 1)).rejects.toThrow('back-off');
    });

    it('polls as before', async () => {
      expect(await countPolledCoins()).toBe(1000);
    });
  });

  it('continues after the feed refuses another route with a 401', async () => {
    feed.state.fault = createStatusFault(401);
    await source.fetchCategoryIds().catch(() => undefined);
    feed.state.fault = undefined;
    expect(await source.fetchHistory('coin-1', 1)).toEqual([]);
  });

  it('sends no history request while polls are backing off', async () => {
    feed.state.fault = createStatusFault(429);
    await source.fetchTopCoins();
    await expect(source.fetchHistory('coin-1', 1)).rejects.toThrow('back-off');
  });
});

describe('fetching categories', () => {
  it('reads the valid entries of the list', async () => {
    feed.state.fault = createStatusFault(
      200,
      '[{"category_id":"gaming","name":"Gaming"},{"name":"No id"},7]',
    );
    expect(await source.fetchCategoryIds()).toEqual(['gaming']);
  });

  it('returns none from a feed without the route', async () => {
    feed.state.fault = createStatusFault(404);
    expect(await source.fetchCategoryIds()).toEqual([]);
  });

  it("requests a category's coins by its id", async () => {
    expect(await source.fetchCategoryCoinIds('meme-token')).toHaveLength(250);
    expect(feed.state.requests[0]?.url.searchParams.get('category')).toBe('meme-token');
  });
});
