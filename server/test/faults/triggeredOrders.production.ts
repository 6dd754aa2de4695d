import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { useDeployment, waitUntil } from './useDeployment.js';

const USER_COUNT = 20;

const deployment = useDeployment();

const selectRows = async (query: string) => (await deployment.pool.query(query)).rows;

const waitForBitcoinPrice = (priceUsd: number) =>
  waitUntil(async () =>
    expect(await selectRows("SELECT price_usd::int FROM coins WHERE id = 'bitcoin'")).toEqual([
      { price_usd: priceUsd },
    ]),
  );

/** Each user holds 0.1 BTC bought at 60,000, with a stop at 58,000. Needs a running server. */
async function openPositions() {
  deployment.setBitcoinPrice(60_000);
  await waitForBitcoinPrice(60_000);
  for (let index = 0; index < USER_COUNT; index++) {
    const user = await deployment.createUserWithDevice();
    const order = {
      id: randomUUID(),
      coinId: 'bitcoin',
      side: 'buy',
      quantity: '0.1',
      stopPriceUsd: '58000',
    };
    expect(
      (await user.post('/v1/mock/orders', { ...order, quotedAt: new Date().toISOString() })).status,
    ).toBe(200);
  }
}

const RESULT_QUERY = `
  SELECT cash_usdt::int,
    (SELECT array_agg(price_usd::int) FROM mock_orders WHERE user_id = account.user_id AND side = 'sell') AS sell_prices,
    (SELECT count(*)::int FROM notifications WHERE user_id = account.user_id) AS notification_count
  FROM mock_accounts AS account`;

const expectOneSellPerUser = () =>
  waitUntil(async () =>
    expect(await selectRows(RESULT_QUERY)).toEqual(
      Array(USER_COUNT).fill({ cash_usdt: 49_700, sell_prices: [57_000], notification_count: 1 }),
    ),
  );

it('sells once at the triggering price when the server is killed before the fill and the price recovers', async () => {
  const server = await deployment.startServer();
  await openPositions();

  // Each fill waits for its user's lock, which is held here until the server has been killed.
  const lockHolder = await deployment.pool.connect();
  await lockHolder.query('BEGIN; SELECT FROM users FOR NO KEY UPDATE');
  deployment.setBitcoinPrice(57_000);
  await waitForBitcoinPrice(57_000);
  await server.stop('SIGKILL');
  await lockHolder.query('ROLLBACK').finally(() => lockHolder.release());

  deployment.setBitcoinPrice(61_000);
  await deployment.startServer();
  await expectOneSellPerUser();
});

it('sells once when two instances run', async () => {
  await Promise.all([deployment.startServer(), deployment.startServer()]);
  await openPositions();
  deployment.setBitcoinPrice(57_000);
  await expectOneSellPerUser();
});
