import { randomUUID } from 'node:crypto';
import { describe, expect, it, onTestFinished } from 'vitest';
import { pollPrices } from '../../src/features/markets/pollPrices.js';
import { createHttpPriceSource } from '../../src/gateways/httpPriceSource.js';
import { startFeedServer } from '../support/feedServer.js';
import { useTestServer } from '../support/useTestServer.js';
import { FEED_FAULTS, TWO_PAGES_OF_ROWS } from './feedFaults.js';

const server = useTestServer();

/** Starts a healthy feed and polls it once. */
async function setUpFeed() {
  const { clock, dependencies } = server;
  const feed = await startFeedServer(TWO_PAGES_OF_ROWS, clock);
  onTestFinished(feed.stop);
  const createSource = (timeoutMs: number) =>
    createHttpPriceSource(
      { PRICE_FEED_URL: feed.url, PRICE_FEED_TIMEOUT_MS: timeoutMs },
      clock,
      dependencies.logger,
    );
  const priceSource = createSource(30_000);
  const user = await server.createUser();

  async function pollAndBuy(source = priceSource) {
    clock.advance(61_000);
    await pollPrices({ ...dependencies, priceSource: source });
    const order = {
      id: randomUUID(),
      coinId: 'bitcoin',
      side: 'buy',
      amountUsdt: '100',
      quotedAt: clock.now().toISOString(),
    };
    return (await user.post('/v1/mock/orders', order)).status;
  }

  await pollAndBuy();
  return { feed, createSource, pollAndBuy };
}

describe.each(Object.entries(FEED_FAULTS))('a feed that %s', (name, fault) => {
  async function pollWithFault() {
    const { feed, createSource, pollAndBuy } = await setUpFeed();
    feed.state.fault = fault;
    const orderStatus = await pollAndBuy(name === 'hangs' ? createSource(20) : undefined);
    return { feed, pollAndBuy, orderStatus };
  }

  it('stops orders', async () => {
    expect((await pollWithFault()).orderStatus).toBe(409);
  });

  it('leaves the coin list whole', async () => {
    await pollWithFault();
    expect((await server.guest.get('/v1/coins')).body.coins).toHaveLength(TWO_PAGES_OF_ROWS.length);
  });

  it('allows orders again once it has recovered', async () => {
    const { feed, pollAndBuy } = await pollWithFault();
    feed.state.fault = undefined;
    expect(await pollAndBuy()).toBe(200);
  });
});
