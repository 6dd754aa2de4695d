import { beforeEach, describe, expect, it } from 'vitest';
import { MINUTE_MS } from '../../src/durations.js';
import { publishPrices, publishRow } from '../support/prices.js';
import { useTestServer } from '../support/useTestServer.js';
import { createTrader, publishPricePath, type Trader } from './trader.js';

const server = useTestServer();
let trader: Trader;

beforeEach(async () => {
  await publishPrices(server, { bitcoin: '7229.58', ethereum: '100' });
  trader = await createTrader(server);
});

async function buyEthereum(plan: object = { stopPriceUsd: '90', targetPriceUsd: '120' }): Promise<string> {
  return (await trader.buyCoin('ethereum', { quantity: '10', ...plan })).body.trade.id;
}

async function moveEthereum(...prices: string[]) {
  await publishPricePath(server, 'ethereum', prices);
  await server.runJobs();
}

describe('setting a plan', () => {
  it('stores the plan and the reason of a buy', async () => {
    await buyEthereum({
      stopPriceUsd: '90',
      targetPriceUsd: '120',
      setupTag: 'dip',
      entryNote: ' Held twice ',
    });
    expect((await trader.getAccount()).positions).toMatchObject([
      {
        stopPriceUsd: '90',
        targetPriceUsd: '120',
        setupTag: 'dip',
        entryNote: 'Held twice',
        plannedRiskUsdt: '100',
        isPlanFollowed: true,
      },
    ]);
  });

  it.each([
    [{ stopPriceUsd: '100' }, 'stop_not_below_price'],
    [{ targetPriceUsd: '100' }, 'target_not_above_price'],
    [{ stopPriceUsd: '0' }, 'invalid_request'],
    [{ entryNote: 'a'.repeat(501) }, 'invalid_request'],
  ])('refuses a buy at 100 with %o', async (plan, expectedCode) => {
    expect((await trader.buyCoin('ethereum', { quantity: '1', ...plan })).body.code).toBe(expectedCode);
  });

  it('keeps the plan when a second buy brings none', async () => {
    await buyEthereum();
    expect(await trader.getTrade(await buyEthereum({}))).toMatchObject({
      stopPriceUsd: '90',
      targetPriceUsd: '120',
      plannedRiskUsdt: '200',
    });
  });

  it('replaces the plan when a second buy brings one', async () => {
    await buyEthereum();
    expect(await trader.getTrade(await buyEthereum({ stopPriceUsd: '95' }))).toMatchObject({
      stopPriceUsd: '95',
      targetPriceUsd: null,
      firstStopPriceUsd: '90',
    });
  });

  it.each([
    ['95', { wasStopLowered: false, wasStopRemoved: false, isPlanFollowed: true }],
    ['85', { wasStopLowered: true, wasStopRemoved: false, isPlanFollowed: false }],
    [null, { wasStopLowered: false, wasStopRemoved: true, isPlanFollowed: false }],
  ])('records a change of the stop from 90 to %s', async (stopPriceUsd, expectedFlags) => {
    const { body } = await trader.saveExitPlan(await buyEthereum(), stopPriceUsd);
    expect(body).toMatchObject({ ...expectedFlags, stopPriceUsd, firstStopPriceUsd: '90' });
  });

  it('gives no planned risk for a first stop above the entry price', async () => {
    const tradeId = await buyEthereum({});
    await moveEthereum('120');
    await trader.saveExitPlan(tradeId, '110');
    await moveEthereum('109');
    expect(await trader.getTrade(tradeId)).toMatchObject({
      pnlUsdt: '90',
      plannedRiskUsdt: null,
      rMultiple: null,
    });
  });

  it("keeps another device's stop when only the target is sent", async () => {
    const tradeId = await buyEthereum();
    await trader.saveExitPlan(tradeId, '95', '120');
    const { body } = await trader.put(`/v1/mock/trades/${tradeId}/exit-plan`, { targetPriceUsd: '130' });
    expect(body).toMatchObject({ stopPriceUsd: '95', targetPriceUsd: '130', isPlanFollowed: true });
  });

  it('refuses a stop above the current price', async () => {
    expect((await trader.saveExitPlan(await buyEthereum(), '101')).body.code).toBe('stop_not_below_price');
  });

  it('refuses a plan for a closed trade', async () => {
    expect((await trader.saveExitPlan((await trader.closeTrade()).id, '50')).body.code).toBe(
      'position_closed',
    );
  });
});

describe('triggering', () => {
  it.each([
    ['90', { exitReason: 'stop', exitPrice: '90', rMultiple: -1 }],
    ['120', { exitReason: 'target', exitPrice: '120', rMultiple: 2 }],
    ['130', { exitReason: 'target', exitPrice: '130', rMultiple: 3 }],
    ['90.01', { status: 'open' }],
    ['119.99', { status: 'open' }],
  ])('at a quote of %s, with stop 90 and target 120, gives %o', async (priceUsd, expectedTrade) => {
    const tradeId = await buyEthereum();
    await moveEthereum(priceUsd);
    expect(await trader.getTrade(tradeId)).toMatchObject(expectedTrade);
  });

  it('gives 5 XP for the closed trade', async () => {
    await buyEthereum();
    await moveEthereum('89');
    expect(await trader.getXp()).toBe(5);
  });

  it('notifies once, explains the gap and links to the trade', async () => {
    const tradeId = await buyEthereum();
    await moveEthereum('88', '87');
    expect((await trader.get('/v1/notifications')).body.items).toMatchObject([
      {
        title: 'Your stop-loss sold ETH',
        body: 'Sold at $88.00: a loss of 120.00 virtual USDT. The price jumped past your $90.00.',
        target: { tradeId },
      },
    ]);
  });

  it('ignores a stale quote', async () => {
    const tradeId = await buyEthereum();
    server.clock.advance(10 * MINUTE_MS);
    const feedUpdatedAt = new Date(server.clock.now().getTime() - 6 * MINUTE_MS);
    await publishPrices(server, { ethereum: { priceUsd: '80', feedUpdatedAt } });
    await server.runJobs();
    expect((await trader.getTrade(tradeId)).status).toBe('open');
  });

  it('ignores an unconfirmed quote', async () => {
    const tradeId = await buyEthereum();
    server.clock.advance(15_000);
    await publishRow(server, 'ethereum', { priceUsd: '1' });
    await moveEthereum('100');
    expect((await trader.getTrade(tradeId)).status).toBe('open');
  });

  it('fills at the triggering quote and its time when the price recovers before the job runs', async () => {
    const tradeId = await buyEthereum();
    await publishPricePath(server, 'ethereum', ['104', '88']);
    const exitAt = server.clock.now().toISOString();
    await moveEthereum('80', '125');
    expect(await trader.getTrade(tradeId)).toMatchObject({
      exitReason: 'stop',
      exitPrice: '88',
      exitAt,
      maxFavorableExcursion: { priceUsd: '104' },
      maxAdverseExcursion: { priceUsd: '88' },
    });
  });
});
