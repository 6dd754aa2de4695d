import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/durations.js';
import { FEED_RESPONSE_TIMEOUT_MS } from '../../src/features/markets/historyBackfill.js';
import { findPricePoints, insertPricePoints } from '../../src/features/markets/historyRepository.js';
import { backfillListedCoins, downsamplePriceHistory } from '../../src/features/markets/jobs.js';
import { calculateSparkline, updateSparklines } from '../../src/features/markets/sparklines.js';
import type { PriceSample } from '../../src/gateways/priceSource.js';
import { createHistory, publishPrices } from '../support/prices.js';
import { startTestInstance } from '../support/testInstance.js';
import { useHistoryServer } from './useHistoryServer.js';

const { server, getChart, setFeedHistory } = useHistoryServer();

const getRequests = () =>
  server.priceSource.state.historyRequests.map(({ coinId, dayCount }) => `${coinId} ${dayCount}`);
const findAllPoints = () =>
  findPricePoints(server.database, 'bitcoin', { from: new Date(0), to: new Date('2030'), intervalMs: 1 });

describe('backfill', () => {
  it('asks the feed once for concurrent and repeated requests', async () => {
    await Promise.all([getChart('7D'), getChart('7D'), getChart('7D')]);
    await getChart('7D');
    expect(getRequests()).toEqual(['bitcoin 90']);
  });

  it('asks again after a gap in polling', async () => {
    await getChart('1D');
    server.clock.advance(HOUR_MS);
    await publishPrices(server, { bitcoin: '60000' });
    await getChart('1D');
    expect(getRequests()).toEqual(['bitcoin 1', 'bitcoin 1']);
  });

  it('serves what is stored when the feed fails', async () => {
    server.priceSource.state.histories.bitcoin = new Error('401');
    expect(await getChart('1Y')).toMatchObject({ points: [{ priceUsd: '60000' }], isHistoryPending: true });
  });

  it.each([
    [29_999, 1, true],
    [30_000, 2, false],
  ])('%i ms after a failure has sent %i requests', async (delayMs, expectedCount, expectedIsPending) => {
    server.priceSource.state.histories.bitcoin = new Error('401');
    await getChart('1Y');
    setFeedHistory(365, DAY_MS);
    server.clock.advance(delayMs);
    expect((await getChart('1Y')).isHistoryPending).toBe(expectedIsPending);
    expect(getRequests()).toHaveLength(expectedCount);
  });

  it('serves what is stored when the feed does not answer within FEED_RESPONSE_TIMEOUT_MS', async () => {
    vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
    onTestFinished(() => void vi.useRealTimers());
    vi.spyOn(server.dependencies.priceSource, 'fetchHistory').mockImplementation(() => {
      vi.advanceTimersByTime(FEED_RESPONSE_TIMEOUT_MS);
      return new Promise(() => undefined);
    });
    expect(await getChart('1Y')).toMatchObject({ points: [{ priceUsd: '60000' }], isHistoryPending: true });
  });

  it("sends 4 requests for a guest's 12 charts, and still serves a guest at another address", async () => {
    const config = { ...server.dependencies.config, PRICE_FEED_REQUESTS_PER_MINUTE: 30, TRUST_PROXY: 1 };
    const instance = await startTestInstance(config.DATABASE_URL, {
      config,
      priceSource: server.priceSource,
    });
    onTestFinished(instance.stop);
    const coinIds = Array.from({ length: 12 }, (_, index) => `coin-${index}`);
    await publishPrices(server, Object.fromEntries(coinIds.map((coinId) => [coinId, '1'])));
    const requestChart = (coinId: string, address: string) =>
      instance.guest.get(`/v1/coins/${coinId}/chart?range=1D`).set('X-Forwarded-For', address);
    await Promise.all(coinIds.map((coinId) => requestChart(coinId, '192.0.2.1')));
    expect((await requestChart('bitcoin', '192.0.2.2')).body.isHistoryPending).toBe(false);
    expect(getRequests()).toHaveLength(4 + 1);
  });

  it("stores neither the feed's live last sample nor one from the future", async () => {
    const nowMs = server.clock.now().getTime();
    server.priceSource.state.histories.bitcoin = [-HOUR_MS + 40_000, -20_000, HOUR_MS].map((offsetMs) => ({
      timeMs: nowMs + offsetMs,
      priceUsd: 7,
    }));
    await getChart('7D');
    expect(await findAllPoints()).toEqual([
      { timeMs: nowMs - HOUR_MS, priceUsd: '7' },
      { timeMs: nowMs, priceUsd: '60000' },
    ]);
  });

  it.each([
    ['1D', '7D', '1Y'],
    ['1Y', '7D', '1D'],
    ['7D', '1D', '1Y'],
  ])(
    'keeps only the finest series of each period when %s, %s and %s are fetched in turn',
    async (...ranges) => {
      const now = server.clock.now();
      const shiftedNow = new Date(now.getTime() - DAY_MS);
      const histories: Record<string, PriceSample[]> = {
        '1D': createHistory(now, 289, 5 * MINUTE_MS, () => 5),
        '7D': createHistory(now, 169, HOUR_MS, () => 60),
        // Off the grid of the other two.
        '1Y': createHistory(shiftedNow, 30, DAY_MS, () => 1440).map((sample) => ({
          ...sample,
          timeMs: sample.timeMs + 20 * MINUTE_MS,
        })),
      };
      for (const range of ranges) {
        server.priceSource.state.histories.bitcoin = histories[range] ?? [];
        await getChart(range);
      }
      const prices = (await findAllPoints()).map(({ priceUsd }) => priceUsd);
      expect(prices.filter((price, index) => price !== prices[index - 1])).toEqual([
        '1440',
        '60',
        '5',
        '60000',
      ]);
      expect(prices.filter((price) => price === '5')).toHaveLength(288);
    },
  );

  it('fetches hourly history by rank in the background, then daily history', async () => {
    await publishPrices(server, { ethereum: '3000' });
    await backfillListedCoins(server.dependencies);
    expect(getRequests()).toEqual(['bitcoin 90', 'ethereum 90', 'bitcoin 365', 'ethereum 365']);
  });

  it('moves past a coin whose history keeps failing', async () => {
    await publishPrices(server, { ethereum: '3000' });
    server.priceSource.state.histories.bitcoin = new Error('500');
    await backfillListedCoins(server.dependencies);
    await backfillListedCoins(server.dependencies);
    expect(getRequests().slice(0, 2)).toEqual(['bitcoin 90', 'ethereum 90']);
  });
});

describe('stored samples', () => {
  it('keeps the first quote of each five minutes', async () => {
    for (const priceUsd of ['60001', '60002', '60003']) {
      server.clock.advance(2 * MINUTE_MS);
      await publishPrices(server, { bitcoin: priceUsd });
    }
    expect((await findAllPoints()).map(({ priceUsd }) => priceUsd)).toEqual(['60000', '60003']);
  });

  it('downsamples to 5 minutes for 2 days, hourly for 35 days and daily before that, also when run twice', async () => {
    const history = createHistory(server.clock.now(), 37 * 288 + 145, 5 * MINUTE_MS, (index) => index + 1);
    await insertPricePoints(
      server.database,
      history.map((sample) => ({ coinId: 'bitcoin', ...sample })),
    );
    await downsamplePriceHistory(server.dependencies);
    await downsamplePriceHistory(server.dependencies);
    const points = await findAllPoints();
    const countPoints = (minAgeDays: number, maxAgeDays: number) =>
      points
        .map(({ timeMs }) => (server.clock.now().getTime() - timeMs) / DAY_MS)
        .filter((age) => age > minAgeDays && age <= maxAgeDays).length;
    expect(countPoints(0, 2)).toBe(2 * 288);
    expect(countPoints(2, 35)).toBe(33 * 24);
    expect(countPoints(35, 99)).toBe(3);
    expect(points.slice(0, 3).map(({ priceUsd }) => priceUsd)).toEqual(['1', '289', '577']);
  });
});

describe('sparklines', () => {
  const getSparkline = async () => (await server.guest.get('/v1/coins?ids=bitcoin')).body.coins[0].sparkline;

  it('scales from 0 to 15', () => {
    expect(calculateSparkline([...Array<number>(18).fill(2), 1, 4])?.slice(-3)).toEqual([5, 0, 15]);
  });

  it.each([
    ['a constant price', [1, 1]],
    ["a stablecoin's noise", [0.9991, 1.0008]],
  ])('draws %s as a centered line', (_name, lastPrices) => {
    expect(new Set(calculateSparkline([...Array<number>(22).fill(1), ...lastPrices]))).toEqual(new Set([8]));
  });

  it('is absent without a day of history', async () => {
    await updateSparklines(server.database, server.clock.now());
    expect(await getSparkline()).toBeNull();
  });

  it('appears once a day of history is stored', async () => {
    setFeedHistory(48, HOUR_MS);
    await getChart('7D');
    expect(await getSparkline()).toEqual([...Array<number>(23).fill(0), 15]);
  });

  it('disappears when the samples are older than a day', async () => {
    setFeedHistory(48, HOUR_MS);
    await getChart('7D');
    await updateSparklines(server.database, new Date(server.clock.now().getTime() + DAY_MS));
    expect(await getSparkline()).toBeNull();
  });
});
