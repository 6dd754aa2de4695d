import { describe, expect, it } from 'vitest';
import { BUY, createClosedTrade } from '../../../test/progress/activities.js';
import { createClosedTrades, createLearner } from '../../../test/progress/learner.js';
import { HOUR_MS } from '../../durations.js';

describe('weekXp', () => {
  function closeTrades(learner: ReturnType<typeof createLearner>, count: number) {
    const awards = learner.applyActivities(Array.from({ length: count }, () => createClosedTrade()));
    return awards.filter(({ taskType }) => taskType === null);
  }

  it('counts only the first 5 closed trades of a UTC day', () => {
    expect(closeTrades(createLearner(), 6).slice(4)).toMatchObject([
      { xp: 5, weekXp: 5 },
      { xp: 5, weekXp: 0 },
    ]);
  });

  it('counts closed trades again after UTC midnight', () => {
    const learner = createLearner('Asia/Tokyo', '2027-01-06T23:00:00Z');
    closeTrades(learner, 6);
    learner.advanceTime(HOUR_MS);
    expect(closeTrades(learner, 1)).toMatchObject([{ xp: 5, weekXp: 5 }]);
  });
});

describe('statistics', () => {
  it('are null before the first closed trade', () => {
    expect(createLearner().getOverview().statistics).toMatchObject({
      winRatePct: null,
      averageHoldMs: null,
      profitFactor: null,
      bestTrade: null,
    });
  });

  it('summarize all closed trades', () => {
    const learner = createLearner();
    const bestTrade = createClosedTrade('200.5', { coinId: 'solana', holdMs: 300_000 });
    learner.applyActivities([createClosedTrade('50'), bestTrade, ...createClosedTrades('-100', '49.5')]);
    expect(learner.getOverview().statistics).toEqual({
      closedTradeCount: 4,
      winRatePct: 75,
      averageHoldMs: 120_000,
      profitFactor: 3,
      currentWinStreak: 1,
      bestWinStreak: 2,
      bestTrade: { id: bestTrade.tradeId, coinId: 'solana', pnlUsdt: '200.5' },
    });
  });

  it('end a win streak at a P/L of exactly 0', () => {
    const learner = createLearner();
    learner.applyActivities(createClosedTrades('1', '0'));
    expect(learner.getOverview().statistics).toMatchObject({ currentWinStreak: 0, bestWinStreak: 1 });
  });
});

describe('celebrations', () => {
  it('are queued once for a task, an achievement and a level', () => {
    const learner = createLearner();
    learner.applyActivities([BUY, ...Array.from({ length: 16 }, () => createClosedTrade())]);
    expect(learner.getOverview().celebrations).toEqual([
      { id: 1, kind: 'achievement', code: 'first_trade' },
      { id: 2, kind: 'task', taskType: 'make_trade', target: 3, xp: 25 },
      { id: 3, kind: 'level', level: 2 },
    ]);
  });
});
