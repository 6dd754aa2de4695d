import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { runInTransaction } from '../../src/db/runInTransaction.js';
import { HOUR_MS, MINUTE_MS } from '../../src/durations.js';
import { applyRedenomination } from '../../src/features/markets/redenomination/applyRedenomination.js';
import { createHistory, publishPrices, publishRow } from '../support/prices.js';
import type { TestUser } from '../support/testUser.js';
import { useTestServer } from '../support/useTestServer.js';
import { waitForBlockedQuery } from '../support/waitForBlockedQuery.js';

const server = useTestServer();
let user: TestUser;

function publishToken(priceUsd: string, circulatingSupply: number, change24hPct = 0) {
  server.clock.advance(5 * MINUTE_MS);
  return publishPrices(server, { token: { priceUsd, change24hPct, statistics: { circulatingSupply } } });
}

/** 1,000 units at 2 USD become one at 2,000. The feed reports the step as a change. */
const redenominateToken = () => publishToken('2000', 3000, 99_900);

const saveAlert = (target: string) =>
  user.put(`/v1/alerts/${randomUUID()}`, { coinId: 'token', direction: 'above', target, active: true });

const saveTransaction = (side: string, quantity: string) =>
  user.put(`/v1/transactions/${randomUUID()}`, {
    coinId: 'token',
    side,
    quantity,
    priceUsd: '1.5',
    date: '2027-01-01',
    note: '',
  });

const getItems = async (path: string) => (await user.get(path)).body.items;

async function getChartPrices() {
  const { body } = await server.guest.get('/v1/coins/token/chart?range=1D');
  return new Set(body.points.map((point: { priceUsd: string }) => point.priceUsd));
}

beforeEach(async () => {
  await publishToken('2', 3_000_000);
  user = await server.createUser();
});

describe('alerts', () => {
  it('converts the target and does not fire', async () => {
    await saveAlert('2.5');
    await redenominateToken();
    expect(await getItems('/v1/alerts')).toMatchObject([{ target: '2500', active: true }]);
  });

  it('fires at the converted target', async () => {
    await saveAlert('2.5');
    await redenominateToken();
    await publishToken('2600', 3000);
    expect(await getItems('/v1/alerts')).toMatchObject([{ active: false }]);
  });
});

describe('the portfolio', () => {
  it('restates a transaction at the same cost', async () => {
    await saveTransaction('buy', '5000');
    await redenominateToken();
    expect(await getItems('/v1/transactions')).toMatchObject([
      { quantity: '5', price: '1500', priceUsd: '1500' },
    ]);
  });

  it('restates a fee that was paid in the coin', async () => {
    const buy = {
      coinId: 'token',
      side: 'buy',
      quantity: '5000',
      priceUsd: '1.5',
      date: '2027-01-01',
      note: '',
    };
    await user.put(`/v1/transactions/${randomUUID()}`, { ...buy, fee: '10', feeCoinId: 'token' });
    await redenominateToken();
    expect(await getItems('/v1/transactions')).toMatchObject([{ fee: '0.01', feeUsd: '15' }]);
  });

  it('advances the revision, so that phones reload the transactions', async () => {
    await saveTransaction('buy', '5000');
    await redenominateToken();
    expect((await user.get('/v1/portfolio/revision')).body.revision).toBe(2);
  });

  it('keeps a sold holding at exactly 0 under a ratio that does not divide evenly', async () => {
    await saveTransaction('buy', '1');
    await saveTransaction('buy', '1');
    await saveTransaction('sell', '2');
    await publishToken('60', 100_000);
    const quantities = (await getItems('/v1/transactions')).map(
      (item: { quantity: string }) => item.quantity,
    );
    expect(quantities.sort()).toEqual(['0.03333333333', '0.03333333333', '0.06666666666']);
  });
});

describe('a change of unit that spans several polls', () => {
  type Poll = [priceUsd: string, circulatingSupply: number | null];

  async function getQuantityAfter(polls: Poll[], intervalMs = 15_000) {
    await saveTransaction('buy', '5000');
    for (const [priceUsd, circulatingSupply] of polls) {
      server.clock.advance(intervalMs);
      await publishRow(server, 'token', { priceUsd, statistics: { circulatingSupply } });
    }
    return (await getItems('/v1/transactions'))[0].quantity;
  }

  const oldPriceNewSupply: Poll = ['2', 3000];
  const newPriceOldSupply: Poll = ['2000', 3_000_000];
  const newUnit: Poll = ['2000', 3000];

  it.each<[string, Poll[]]>([
    ['the price changes first', [newPriceOldSupply, newUnit]],
    ['the supply changes first', [oldPriceNewSupply, newUnit, newUnit]],
    ['the supply changes several polls earlier', [oldPriceNewSupply, ['2.01', 3000], newUnit, newUnit]],
    ['the supply is missing in between', [['2', null], ['2', null], oldPriceNewSupply, newUnit, newUnit]],
  ])('is converted when %s', async (_name, polls) => {
    expect(await getQuantityAfter(polls)).toBe('5');
  });

  it('is converted once when the price later rises by the same factor', async () => {
    const risen: Poll = ['2000000', 3000];
    expect(await getQuantityAfter([oldPriceNewSupply, newUnit, newUnit, risen, risen])).toBe('5');
  });

  it('is a move when the supply has returned to its old value', async () => {
    const polls: Poll[] = [oldPriceNewSupply, ['2', 3_000_000], newPriceOldSupply, newPriceOldSupply];
    expect(await getQuantityAfter(polls)).toBe('5000');
  });

  it('is a move when the supply changed over an hour earlier', async () => {
    expect(await getQuantityAfter([oldPriceNewSupply, newUnit, newUnit], 31 * MINUTE_MS)).toBe('5000');
  });
});

describe('a write that was entered before the redenomination', () => {
  const buy = { coinId: 'token', side: 'buy', quantity: '5000', price: '1.5', date: '2027-01-01' };
  const createPath = (id: string = randomUUID()) =>
    `/v1/transactions/${id}?quotedAt=${server.clock.now().toISOString()}`;

  it('is stored in the new unit at the same cost', async () => {
    const path = createPath();
    await redenominateToken();
    expect((await user.put(path, { ...buy, fee: '10', feeCoinId: 'token' })).body.transaction).toMatchObject({
      quantity: '5',
      price: '1500',
      fee: '0.01',
      feeUsd: '15',
    });
  });

  it("converts only the fee of another coin's trade", async () => {
    await saveTransaction('buy', '5000');
    await publishPrices(server, { other: '1' });
    const path = createPath();
    await redenominateToken();
    const { body } = await user.put(path, { ...buy, coinId: 'other', fee: '10', feeCoinId: 'token' });
    expect(body.transaction).toMatchObject({ quantity: '5000', price: '1.5', fee: '0.01' });
  });

  it('applies an edit without a conflict, also under a ratio that does not divide evenly', async () => {
    const path = createPath((await saveTransaction('buy', '7')).body.transaction.id);
    await publishToken('0.0666', 90_000_000);
    const edit = { changes: { quantity: '8', price: '3' }, previous: { quantity: '7', price: '1.5' } };
    expect((await user.patch(path, edit)).body.transaction).toMatchObject({ quantity: '240', price: '0.1' });
  });

  it('is unchanged when its quotes were already in the new unit', async () => {
    await redenominateToken();
    expect((await user.put(createPath(), buy)).body.transaction).toMatchObject({ quantity: '5000' });
  });
});

describe('an edit that arrives before the redenomination commits', () => {
  async function patchDuringRedenomination(path: string, body: object) {
    const { pool, marketConsumers } = server.dependencies;
    const redenomination = {
      coinId: 'token',
      time: server.clock.now(),
      oldUnitCount: '1000',
      newUnitCount: '1',
    };
    const { response } = await runInTransaction(pool, async (transaction) => {
      await applyRedenomination(transaction, marketConsumers, redenomination, 'TOKEN');
      const response = Promise.resolve(user.patch(path, body));
      await waitForBlockedQuery(server.database);
      return { response };
    });
    return response;
  }

  it("keeps a transaction's converted quantity and price", async () => {
    const { body } = await saveTransaction('buy', '5000');
    await patchDuringRedenomination(`/v1/transactions/${body.transaction.id}`, { changes: { note: 'Gift' } });
    expect(await getItems('/v1/transactions')).toMatchObject([
      { quantity: '5', price: '1500', note: 'Gift' },
    ]);
  });

  it("is refused for an alert's target in the old unit", async () => {
    const { body: alert } = await saveAlert('2.5');
    const expectedCondition = { coinId: 'token', direction: 'above', target: '2.5' };
    const { body } = await patchDuringRedenomination(`/v1/alerts/${alert.id}`, {
      condition: { ...expectedCondition, target: '3' },
      expectedCondition,
    });
    expect(body.code).toBe('alert_changed');
  });
});

describe('market data', () => {
  it('converts the stored history', async () => {
    await redenominateToken();
    expect(await getChartPrices()).toEqual(new Set(['2000']));
  });

  it('converts history that the feed delivers in the old unit afterwards', async () => {
    server.priceSource.state.histories.token = createHistory(server.clock.now(), 12, HOUR_MS, () => 2);
    await redenominateToken();
    expect(await getChartPrices()).toEqual(new Set(['2000']));
  });

  it('shows no 24-hour change, also in later polls', async () => {
    await redenominateToken();
    await publishToken('2000', 3000, 99_900);
    expect((await server.guest.get('/v1/coins')).body.coins).toMatchObject([{ change24hPct: 0 }]);
  });

  it('reports the redenomination with the quotes', async () => {
    await redenominateToken();
    expect((await server.guest.get('/v1/quotes')).body.redenominations).toEqual([
      { coinId: 'token', time: server.clock.now().toISOString(), oldUnitCount: '1000', newUnitCount: '1' },
    ]);
  });

  it('treats the same price with an unchanged supply as a move', async () => {
    await publishToken('2000', 3_000_000);
    expect(await getChartPrices()).toEqual(new Set(['2', '2000']));
  });
});

describe('the notification', () => {
  it('reaches a user with a holding and an alert once', async () => {
    await saveAlert('2.5');
    await saveTransaction('buy', '5000');
    await redenominateToken();
    expect(await getItems('/v1/notifications')).toMatchObject([
      { title: 'TOKEN has a new unit', body: expect.stringContaining('1,000 TOKEN became 1 TOKEN') },
    ]);
  });

  it('does not reach other users', async () => {
    await redenominateToken();
    expect(await getItems('/v1/notifications')).toEqual([]);
  });
});
