import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { publishPrices } from '../support/prices.js';
import { useTestServer } from '../support/useTestServer.js';
import { createTrader } from '../trading/trader.js';

const PATH = '/v1/notifications/preferences';

const server = useTestServer();

/** One fall of the price fires the user's alert and their stop. */
async function triggerAlertAndFill(changes: object) {
  const trader = await createTrader(server);
  await publishPrices(server, { bitcoin: '60000' });
  await trader.patch(PATH, changes);
  await trader.buyCoin('bitcoin', { amountUsdt: '500', stopPriceUsd: '57000' });
  await trader.put(`/v1/alerts/${randomUUID()}`, {
    coinId: 'bitcoin',
    direction: 'below',
    target: '57000',
    active: true,
  });
  server.clock.advance(15_000);
  await publishPrices(server, { bitcoin: '56000' });
  await server.runJobs();
  return trader;
}

it('pushes every category by default', async () => {
  expect((await (await server.createUser()).get(PATH)).body).toEqual({ priceAlerts: true, orderFills: true });
});

it('changes only the given category', async () => {
  const user = await server.createUser();
  await user.patch(PATH, { orderFills: false });
  await user.patch(PATH, { priceAlerts: true });
  expect((await user.get(PATH)).body).toEqual({ priceAlerts: true, orderFills: false });
});

it.each([
  [{ priceAlerts: false }, /stop/i],
  [{ orderFills: false }, /BTC is below/],
])('with %j pushes only the other category', async (changes, expectedTitle) => {
  await triggerAlertAndFill(changes);
  expect(server.pushGateway.sends).toMatchObject([{ title: expect.stringMatching(expectedTitle) }]);
});

it('still lists the notifications that were not pushed', async () => {
  const trader = await triggerAlertAndFill({ priceAlerts: false, orderFills: false });
  expect((await trader.get('/v1/notifications')).body.items).toHaveLength(2);
});
