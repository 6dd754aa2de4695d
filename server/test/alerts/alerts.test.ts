import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { runInTransaction } from '../../src/db/runInTransaction.js';
import { MINUTE_MS } from '../../src/durations.js';
import { evaluateAlerts } from '../../src/features/alerts/evaluateAlerts.js';
import { priceAlerts } from '../../src/features/alerts/tables.js';
import { coins } from '../../src/features/markets/tables.js';
import { findTrackedCoinIds } from '../../src/features/markets/trackedCoins.js';
import { publishPrices, publishRow } from '../support/prices.js';
import type { TestUser } from '../support/testUser.js';
import { useTestServer } from '../support/useTestServer.js';
import { publishBitcoinPrices, putAlert } from './alertRequests.js';

const server = useTestServer();
let user: TestUser;

beforeEach(async () => {
  await publishPrices(server, { bitcoin: '69900' });
  user = await server.createUser();
});

const listAlerts = async () => (await user.get('/v1/alerts')).body.items;

async function collectSends() {
  await server.runJobs();
  return server.pushGateway.sends;
}

async function insertAlerts(count: number, active: boolean) {
  const alert = {
    userId: user.id,
    coinId: 'bitcoin',
    direction: 'above',
    target: '80000',
    active,
    createdAt: server.clock.now(),
  } as const;
  return server.database
    .insert(priceAlerts)
    .values(Array.from({ length: count }, () => ({ ...alert, id: randomUUID() })))
    .returning();
}

describe('alert routes', () => {
  it('replace an alert', async () => {
    const { id } = (await putAlert(user)).body;
    await putAlert(user, { direction: 'below', target: '0.00000064' }, id);
    expect(await listAlerts()).toMatchObject([
      { id, direction: 'below', target: '0.00000064', active: true, firedAt: null },
    ]);
  });

  it('delete an alert', async () => {
    const { id } = (await putAlert(user)).body;
    await user.delete(`/v1/alerts/${id}`);
    expect(await listAlerts()).toEqual([]);
  });

  it("neither edit nor delete another user's alert with the same id", async () => {
    const { id } = (await putAlert(user)).body;
    const otherUser = await server.createUser();
    await putAlert(otherUser, { target: '1' }, id);
    await otherUser.delete(`/v1/alerts/${id}`);
    expect(await listAlerts()).toMatchObject([{ target: '70000' }]);
  });

  it.each([
    [{ target: '0' }, 400],
    [{ target: '-1' }, 400],
    [{ target: '1e5' }, 400],
    [{ coinId: 'unknown' }, 404],
  ])('refuse %o with %i', async (fields, expectedStatus) => {
    expect((await putAlert(user, fields)).status).toBe(expectedStatus);
  });

  it('keep a coin outside the list tracked', async () => {
    await server.database.update(coins).set({ rank: null });
    await putAlert(user);
    expect(await findTrackedCoinIds(server.dependencies)).toEqual(['bitcoin']);
  });
});

describe('alert limits', () => {
  it('allow 20 active alerts under concurrent requests', async () => {
    await insertAlerts(17, true);
    const responses = await Promise.all(Array.from({ length: 8 }, () => putAlert(user)));
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 200, 200, 409, 409, 409, 409, 409]);
  });

  it('count switching an alert on again', async () => {
    await insertAlerts(20, true);
    const { id } = (await putAlert(user, { active: false })).body;
    expect((await putAlert(user, {}, id)).body.code).toBe('active_alert_limit_reached');
  });

  it('allow editing one of 20 active alerts', async () => {
    const [alert] = await insertAlerts(20, true);
    expect((await putAlert(user, {}, alert.id)).status).toBe(200);
  });

  it('allow a 100th alert', async () => {
    await insertAlerts(99, false);
    expect((await putAlert(user)).status).toBe(200);
  });

  it('refuse a 101st alert', async () => {
    await insertAlerts(100, false);
    expect((await putAlert(user)).body.code).toBe('alert_limit_reached');
  });
});

describe('alert evaluation', () => {
  it('acceptance check 8: sends one push for a crossing and deactivates the alert', async () => {
    await putAlert(user);
    await publishBitcoinPrices(server, ['70100', '69900', '70200']);
    expect(await collectSends()).toMatchObject([
      {
        userId: user.id,
        title: 'BTC is above $70,000.00',
        body: 'Bitcoin traded at $70,100.00 on 6 Jan, 12:00.',
        target: { type: 'coin', coinId: 'bitcoin' },
      },
    ]);
    expect(await listAlerts()).toMatchObject([
      { active: false, firedAt: '2027-01-06T12:00:15.000Z', firedPriceUsd: '70100' },
    ]);
  });

  it.each([
    ['above', '70000', ['70000'], 1],
    ['above', '70000', ['69999.99'], 0],
    ['above', '69900', ['70000'], 0],
    ['above', '69000', ['70000', '68000'], 0],
    ['above', '69000', ['68000', '69500'], 1],
    ['below', '69000', ['69000'], 1],
    ['below', '69000', ['69000.01'], 0],
    ['below', '69900', ['69000'], 0],
    ['below', '70000', ['69000', '71000'], 0],
    ['below', '70000', ['71000', '69500'], 1],
  ] as const)('fires "%s %s" on 69900 then %j %i times', async (direction, target, prices, expectedCount) => {
    await putAlert(user, { direction, target });
    await publishBitcoinPrices(server, [...prices]);
    expect(await collectSends()).toHaveLength(expectedCount);
  });

  it('clears firedAt when the alert is switched on again', async () => {
    const { id } = (await putAlert(user)).body;
    await publishBitcoinPrices(server, ['70100']);
    expect((await putAlert(user, {}, id)).body.firedAt).toBeNull();
  });

  it('fires again after the alert is switched on again', async () => {
    const { id } = (await putAlert(user)).body;
    await publishBitcoinPrices(server, ['70100', '69900']);
    await putAlert(user, {}, id);
    await publishBitcoinPrices(server, ['70200']);
    expect(await collectSends()).toHaveLength(2);
  });

  it('ignores an unconfirmed spike', async () => {
    await putAlert(user);
    server.clock.advance(15_000);
    await publishRow(server, 'bitcoin', { priceUsd: '6000000' });
    await publishBitcoinPrices(server, ['69910']);
    expect(await collectSends()).toEqual([]);
  });

  it('ignores a stale feed row', async () => {
    await putAlert(user);
    const feedUpdatedAt = server.clock.now();
    server.clock.advance(16 * MINUTE_MS);
    await publishPrices(server, { bitcoin: { priceUsd: '70100', feedUpdatedAt } });
    expect(await collectSends()).toEqual([]);
  });

  it('keeps two coins with one symbol apart', async () => {
    const publishTon = (priceUsd: string) =>
      publishPrices(server, { first: { symbol: 'TON', priceUsd: '5' }, second: { symbol: 'TON', priceUsd } });
    await publishTon('5');
    for (const coinId of ['first', 'second']) await putAlert(user, { coinId, target: '6' });
    server.clock.advance(15_000);
    await publishTon('7');
    expect(await collectSends()).toMatchObject([{ target: { coinId: 'second' } }]);
  });

  it('neither deactivates nor notifies when the snapshot rolls back', async () => {
    await putAlert(user);
    const priceChanges = [{ coinId: 'bitcoin', previousPriceUsd: '69900', priceUsd: '70100' }];
    const attempt = runInTransaction(server.dependencies.pool, async (transaction) => {
      await evaluateAlerts(transaction, {
        quotedAt: server.clock.now(),
        priceChanges,
        tradableQuotes: priceChanges,
      });
      transaction.rollback();
    });
    await expect(attempt).rejects.toThrow('Rollback');
    expect(await collectSends()).toEqual([]);
    expect(await listAlerts()).toMatchObject([{ active: true }]);
  });
});
