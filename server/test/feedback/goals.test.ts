import { beforeEach, describe, expect, it } from 'vitest';
import { MINUTE_MS } from '../../src/durations.js';
import { publishPrices } from '../support/prices.js';
import { useTestServer } from '../support/useTestServer.js';
import { createTrader } from '../trading/trader.js';

const server = useTestServer();
let trader: Awaited<ReturnType<typeof createTrader>>;
let feedbackId: string;

const requestFeedback = async () => (await trader.post('/v1/feedback')).body;
const setGoal = (code: string) => trader.put('/v1/practice-goal', { feedbackId, code });
const getGoal = async () => (await trader.get('/v1/practice-goal')).body.goal;

async function closeTrades(amountsUsdt: string[]) {
  for (const amountUsdt of amountsUsdt) await trader.closeTrade('101', amountUsdt);
}

beforeEach(async () => {
  await publishPrices(server, { bitcoin: '60000', ethereum: '100' });
  trader = await createTrader(server);
});

describe('a goal on position size', () => {
  beforeEach(async () => {
    await trader.closeTrade('80', '30000');
    feedbackId = (await requestFeedback()).id;
    await setGoal('position_concentration');
  });

  it('starts without the trades that closed before it', async () => {
    expect(await getGoal()).toMatchObject({
      rule: 'limit_size',
      title: 'Put 20% of your balance or less in one coin',
      status: 'in_progress',
      results: [],
      feedbackId,
    });
  });

  it('counts only trades of 100 USDT or more', async () => {
    await closeTrades(['99.99', '100', '20000']);
    expect((await getGoal()).results).toMatchObject([{ isCompliant: true }, { isCompliant: false }]);
  });

  it('counts a buy of 100 USDT whose quantity was rounded down', async () => {
    await publishPrices(server, { bitcoin: '60000' });
    await trader.buyCoin('bitcoin', { amountUsdt: '100' });
    server.clock.advance(1);
    await trader.sellCoin('bitcoin');
    expect((await getGoal()).results).toHaveLength(1);
  });

  it('covers only the next five trades', async () => {
    await closeTrades(['20000', '20000', '100', '100', '100', '100']);
    expect((await getGoal()).status).toBe('missed');
  });

  it('keeps its progress when the request is repeated', async () => {
    await closeTrades(['100']);
    expect((await setGoal('position_concentration')).body.goal.results).toHaveLength(1);
  });

  it('is replaced by another recommendation', async () => {
    await closeTrades(['100']);
    expect((await setGoal('large_loss')).body.goal).toMatchObject({ rule: 'set_stop', results: [] });
  });

  it('is not replaced by a finding that the feedback does not recommend', async () => {
    expect((await setGoal('overtrading')).status).toBe(404);
  });

  it('can be ended', async () => {
    await trader.delete('/v1/practice-goal');
    expect(await getGoal()).toBeNull();
  });

  it('continues after a feedback that reports it as in progress', async () => {
    await closeTrades(['100']);
    expect((await requestFeedback()).goalProgress.status).toBe('in_progress');
    expect(await getGoal()).not.toBeNull();
  });

  it('is graded by the next feedback, which ends it and keeps the grade', async () => {
    await closeTrades(['20000', '100', '100', '100', '100']);
    const { id } = await requestFeedback();
    expect(await getGoal()).toBeNull();
    expect((await trader.get(`/v1/feedback/${id}`)).body.goalProgress).toMatchObject({ status: 'met' });
  });
});

describe('a goal to pause after a loss', () => {
  beforeEach(async () => {
    for (const amountUsdt of ['1000', '8000', '9000']) await trader.closeTrade('99', amountUsdt);
    feedbackId = (await requestFeedback()).id;
    await setGoal('post_loss_size_increase');
  });

  it('gives the end of the running pause', async () => {
    const expectedEnd = new Date(server.clock.now().getTime() + 30 * MINUTE_MS);
    expect((await getGoal()).pauseEndsAt).toBe(expectedEnd.toISOString());
  });

  it('counts a buy within the pause after a loss from before the goal', async () => {
    await closeTrades(['100']);
    expect((await getGoal()).results).toMatchObject([{ isCompliant: false }]);
  });
});

it('turns the comparison with the market into a note after each sell', async () => {
  await trader.closeTrade('95');
  feedbackId = (await requestFeedback()).id;
  await setGoal('benchmark_return');
  const { id } = await trader.closeTrade();
  await trader.closeTrade();
  await trader.patch(`/v1/mock/trades/${id}/journal`, { exitNote: 'Bitcoin rose just as much' });
  expect(await getGoal()).toMatchObject({
    title: 'After selling, note how you did against the market',
    results: [{ isCompliant: true }, { isCompliant: false }],
  });
});
