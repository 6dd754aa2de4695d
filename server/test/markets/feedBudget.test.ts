import { randomUUID } from 'node:crypto';
import { afterEach, beforeEach, describe, expect, it } from 'vitest';
import type { Dependencies } from '../../src/dependencies.js';
import { MINUTE_MS } from '../../src/durations.js';
import { createFeedBudget } from '../../src/features/markets/feedBudget.js';
import { createHistoryBackfill } from '../../src/features/markets/historyBackfill.js';
import { pollPrices } from '../../src/features/markets/pollPrices.js';
import { watchItems } from '../../src/features/watchlist/tables.js';
import { createHttpPriceSource } from '../../src/gateways/httpPriceSource.js';
import { createStatusFault, startFeedServer, type FeedServer } from '../support/feedServer.js';
import { publishPrices } from '../support/prices.js';
import { useTestServer } from '../support/useTestServer.js';

const POLL_INTERVAL_MS = 15_000;
const FEED_LIMIT = 30;
const rows = Array.from({ length: 1250 }, (_, index) => ({
  id: index === 0 ? 'bitcoin' : `coin-${index}`,
  current_price: 1,
  market_cap: 10_000 - index,
}));
const unlistedIds = rows.slice(1000).map(({ id }) => id);

const server = useTestServer();
let feed: FeedServer;
let dependencies: Dependencies;
let requestTimesMs: number[];

const createBudget = () =>
  createFeedBudget({
    ...server.dependencies,
    config: { ...server.dependencies.config, PRICE_FEED_REQUESTS_PER_MINUTE: FEED_LIMIT },
  });

async function countGranted(feedClients: string[], feedBudget = createBudget()) {
  const results = await Promise.all(feedClients.map((client) => feedBudget.reserveOptionalRequest(client)));
  return results.filter(Boolean).length;
}

const createClients = (count: number) => Array.from({ length: count }, () => randomUUID());

describe('optional requests', () => {
  it('gives one client 4 of its 12 requests', async () => {
    expect(await countGranted(Array<string>(12).fill('guest'))).toBe(4);
  });

  it('serves a second client after the first has used its share', async () => {
    await countGranted(Array<string>(12).fill('guest'));
    expect(await countGranted(['other guest'])).toBe(1);
  });

  it('grants 10 a minute across two instances', async () => {
    const counts = await Promise.all([countGranted(createClients(10)), countGranted(createClients(10))]);
    expect(counts[0] + counts[1]).toBe(10);
  });

  it.each([
    [MINUTE_MS - 1, 0],
    [MINUTE_MS, 1],
  ])('%i ms after the budget was exhausted, grants %i', async (delayMs, expectedCount) => {
    await countGranted(createClients(10));
    server.clock.advance(delayMs);
    expect(await countGranted(['guest'])).toBe(expectedCount);
  });
});

describe('polls with 250 followed coins outside the list', () => {
  beforeEach(async () => {
    const { clock, logger, config } = server.dependencies;
    feed = await startFeedServer(rows, clock);
    requestTimesMs = [];
    feed.state.fault = () => {
      requestTimesMs.push(clock.now().getTime());
      return false;
    };
    const priceSource = createHttpPriceSource({ ...config, PRICE_FEED_URL: feed.url }, clock, logger);
    const core = { ...server.dependencies, priceSource, feedBudget: createBudget() };
    dependencies = { ...core, historyBackfill: createHistoryBackfill(core) };

    await publishPrices(
      server,
      Object.fromEntries(rows.map((row) => [row.id, { marketCapUsd: row.market_cap }])),
    );
    const user = await server.createUser();
    await server.database
      .insert(watchItems)
      .values(
        unlistedIds.map((coinId, position) => ({ userId: user.id, coinId, position, addedAt: clock.now() })),
      );
  });
  afterEach(() => feed.stop());

  /** Before each poll, `chartCount` different clients each request the history of another coin. */
  async function runPolls(pollCount: number, chartCount: number) {
    for (let pollIndex = 0; pollIndex < pollCount; pollIndex += 1) {
      server.clock.advance(POLL_INTERVAL_MS);
      for (const [index, client] of createClients(chartCount).entries())
        await dependencies.historyBackfill.fetchWindow(`coin-${index + 1}`, 'daily', client);
      await pollPrices(dependencies);
    }
  }

  async function findOldestQuoteAgeMs(coinIds: string[]) {
    const result = await server.dependencies.pool.query<{ time: Date }>(
      'SELECT min(quoted_at) AS time FROM coins WHERE id = ANY($1)',
      [coinIds],
    );
    return server.clock.now().getTime() - Number(new Date(result.rows[0]?.time ?? 0));
  }

  it("stays within the feed's limit in every minute, with history requests in between", async () => {
    await runPolls(9, 12);
    const countsPerMinute = requestTimesMs.map(
      (startMs) =>
        requestTimesMs.filter((timeMs) => timeMs >= startMs && timeMs < startMs + MINUTE_MS).length,
    );
    expect(Math.max(...countsPerMinute)).toBeLessThanOrEqual(FEED_LIMIT);
  });

  it('requests every followed coin within two polls', async () => {
    await runPolls(2, 0);
    expect(await findOldestQuoteAgeMs(unlistedIds)).toBeLessThanOrEqual(POLL_INTERVAL_MS);
  });

  it('keeps followed coins tradable while clients exhaust the optional requests', async () => {
    await runPolls(9, 12);
    expect(await findOldestQuoteAgeMs(unlistedIds)).toBeLessThan(MINUTE_MS);
  });

  it('keeps polling the list after the feed refuses a request for followed coins', async () => {
    const refuse = createStatusFault(429, '', { 'Retry-After': '60' });
    feed.state.fault = (url, response) => url.searchParams.has('ids') && refuse(url, response);
    await runPolls(2, 0);
    expect(await findOldestQuoteAgeMs(['bitcoin'])).toBe(0);
  });
});
