import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { DAY_MS, MINUTE_MS } from '../../src/durations.js';
import type { Snapshot } from '../../src/features/markets/marketConsumers.js';
import { publishSnapshot } from '../../src/features/markets/publishSnapshot.js';
import { createFeedCoin, publishPrices } from '../support/prices.js';
import { useTestServer } from '../support/useTestServer.js';
import { createTrader } from '../trading/trader.js';

const POLL_INTERVAL_MS = 15_000;

const server = useTestServer();
let trader: Awaited<ReturnType<typeof createTrader>>;

beforeEach(async () => {
  await publishPrices(server, { bitcoin: '50000' });
  trader = await createTrader(server);
});

/** Publishes one Bitcoin row after `delayMs`, with no confirming row, and returns what the snapshot steps receive. */
async function pollBitcoin(priceUsd: string, { rowAgeMs = 0, delayMs = POLL_INTERVAL_MS } = {}) {
  server.clock.advance(delayMs);
  const now = server.clock.now();
  const row = createFeedCoin('bitcoin', new Date(now.getTime() - rowAgeMs), { priceUsd });
  const { pool, marketConsumers } = server.dependencies;
  let receivedSnapshot: Snapshot | undefined;
  const snapshotSteps = [
    ...marketConsumers.snapshotSteps,
    async (_transaction: unknown, snapshot: Snapshot) => void (receivedSnapshot = snapshot),
  ];
  await publishSnapshot({ pool, marketConsumers: { ...marketConsumers, snapshotSteps } }, [row], now);
  return receivedSnapshot;
}

const getBitcoin = async () => (await server.guest.get('/v1/coins?ids=bitcoin')).body.coins[0];
const buyBitcoin = async () => (await trader.buyCoin('bitcoin', { quantity: '0.1' })).body;

describe('a move of more than 50% that awaits confirmation', () => {
  it('refuses a buy', async () => {
    await pollBitcoin('100000');
    expect((await buyBitcoin()).code).toBe('coin_not_tradable');
  });

  it('refuses a sell', async () => {
    await buyBitcoin();
    await pollBitcoin('10000');
    expect((await trader.sellCoin('bitcoin')).body.code).toBe('coin_not_tradable');
  });

  it('refuses a sell at a last quote that is over 24 hours old', async () => {
    await buyBitcoin();
    await pollBitcoin('10000', { delayMs: 2 * DAY_MS });
    expect((await trader.sellCoin('bitcoin')).body.code).toBe('coin_not_tradable');
  });

  it('allows that sell once the unconfirmed row is 24 hours old too', async () => {
    await buyBitcoin();
    await pollBitcoin('10000');
    server.clock.advance(DAY_MS + 1);
    expect((await trader.sellCoin('bitcoin')).body.order).toMatchObject({ isAtLastQuote: true });
  });

  it('is not withdrawn by a row that is older than it', async () => {
    await pollBitcoin('100000');
    await pollBitcoin('50000', { rowAgeMs: 2 * POLL_INTERVAL_MS });
    expect((await buyBitcoin()).code).toBe('coin_not_tradable');
  });

  it('gives the snapshot steps no quote', async () => {
    expect(await pollBitcoin('100000')).toMatchObject({ tradableQuotes: [], priceChanges: [] });
  });

  it('fills at the new price once it is confirmed', async () => {
    await pollBitcoin('100000');
    await pollBitcoin('100100');
    expect((await buyBitcoin()).order.priceUsd).toBe('100100');
  });
});

describe('a row that is older than the stored one', () => {
  it('leaves the quote and its time', async () => {
    const quotedAt = server.clock.now().toISOString();
    await pollBitcoin('52000', { rowAgeMs: MINUTE_MS });
    expect(await getBitcoin()).toMatchObject({ priceUsd: '50000', updatedAt: quotedAt });
  });

  it('fires no alert', async () => {
    const user = await server.createUser();
    const alert = { coinId: 'bitcoin', direction: 'above', target: '51000', active: true };
    await user.put(`/v1/alerts/${randomUUID()}`, alert);
    await pollBitcoin('52000', { rowAgeMs: MINUTE_MS });
    expect((await user.get('/v1/alerts')).body.items).toMatchObject([{ active: true }]);
  });
});

describe('a row that is 14 minutes old on arrival', () => {
  const timing = { rowAgeMs: 14 * MINUTE_MS, delayMs: 20 * MINUTE_MS };

  it("is dated by the row's time", async () => {
    await pollBitcoin('52000', timing);
    expect((await getBitcoin()).updatedAt).toBe('2027-01-06T12:06:00.000Z');
  });

  it('refuses a buy', async () => {
    await pollBitcoin('52000', timing);
    expect((await buyBitcoin()).code).toBe('coin_not_tradable');
  });

  it('gives the snapshot steps no quote', async () => {
    expect(await pollBitcoin('52000', timing)).toMatchObject({ tradableQuotes: [], priceChanges: [] });
  });
});

it('gives the snapshot steps an unchanged price as a quote but not as a change', async () => {
  expect(await pollBitcoin('50000')).toMatchObject({
    tradableQuotes: [{ coinId: 'bitcoin', priceUsd: '50000' }],
    priceChanges: [],
  });
});
