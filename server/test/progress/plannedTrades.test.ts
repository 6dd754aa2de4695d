import { beforeEach, expect, it } from 'vitest';
import { DAY_MS } from '../../src/durations.js';
import { publishPrices } from '../support/prices.js';
import { useTestServer } from '../support/useTestServer.js';
import { createTrader } from '../trading/trader.js';

const server = useTestServer();
let trader: Awaited<ReturnType<typeof createTrader>>;

const getProgress = async () => (await trader.get('/v1/progress')).body;
const getPlannedTradeCount = async () =>
  (await getProgress()).achievements.find(({ code }) => code === 'planned_trades_10').progress;
const saveStop = (tradeId: string, stopPriceUsd: string) =>
  trader.put(`/v1/mock/trades/${tradeId}/exit-plan`, { stopPriceUsd, targetPriceUsd: null });

beforeEach(async () => {
  trader = await createTrader(server);
  await publishPrices(server, { bitcoin: '60000' });
});

it('lists the XP of plan_trade on the receipt of a buy with a stop', async () => {
  while (!(await getProgress()).tasks.some(({ type }) => type === 'plan_trade')) server.clock.advance(DAY_MS);
  await publishPrices(server, { bitcoin: '60000' });
  const receipt = (await trader.buyCoin('bitcoin', { amountUsdt: '500', stopPriceUsd: '57000' })).body;
  expect(receipt.xpLines).toEqual([{ taskType: 'plan_trade', xp: 25 }]);
});

it('does not count a buy that has only a target', async () => {
  await trader.buyCoin('bitcoin', { amountUsdt: '500', targetPriceUsd: '66000' });
  expect(await getPlannedTradeCount()).toBe(0);
});

it('counts a position once, however often its stop is set', async () => {
  const { trade } = (await trader.buyCoin('bitcoin', { amountUsdt: '500' })).body;
  await saveStop(trade.id, '57000');
  await saveStop(trade.id, '58000');
  expect(await getPlannedTradeCount()).toBe(1);
});
