import { describe, expect, it } from 'vitest';
import {
  BUY,
  createArticleOpening,
  createClosedTrade,
  WATCHLIST_VISIT,
} from '../../../test/progress/activities.js';
import { createClosedTrades, createLearner } from '../../../test/progress/learner.js';
import { DAY_MS } from '../../durations.js';
import { ACHIEVEMENTS } from './achievements.js';
import type { Activity } from './activity.js';

describe('achievements', () => {
  const repeatActivity = (count: number, activity: Activity) => Array.from({ length: count }, () => activity);

  it('have distinct codes', () => {
    expect(new Set(ACHIEVEMENTS.map(({ code }) => code)).size).toBe(ACHIEVEMENTS.length);
  });

  it('number at least 24', () => {
    expect(ACHIEVEMENTS.length).toBeGreaterThanOrEqual(24);
  });

  describe.each<[string, Activity[], Activity]>([
    ['first_trade', [], BUY],
    [
      'ten_wins',
      [...repeatActivity(9, createClosedTrade('1')), createClosedTrade('0')],
      createClosedTrade('1'),
    ],
    [
      'small_positions_5',
      [...repeatActivity(4, { ...BUY, positionShare: 0.1 }), { ...BUY, positionShare: 0.101 }],
      { ...BUY, positionShare: 0.1 },
    ],
    ['small_losses_3', createClosedTrades('-1', '-50', '-50.01', '0'), createClosedTrade('-50')],
    [
      'long_hold_win',
      [createClosedTrade('1', { holdMs: DAY_MS - 1 }), createClosedTrade('-1', { holdMs: DAY_MS })],
      createClosedTrade('1', { holdMs: DAY_MS }),
    ],
    [
      'all_daily_tasks',
      [...repeatActivity(3, BUY), WATCHLIST_VISIT, createArticleOpening()],
      createArticleOpening(),
    ],
    [
      'first_plan',
      [{ type: 'trade_planned', tradeId: 'first', costUsdt: '99.99' }],
      { type: 'trade_planned', tradeId: 'second', costUsdt: '100' },
    ],
    [
      'first_lesson',
      [{ type: 'lesson_finished', isFirstCompletion: false }],
      { type: 'lesson_finished', isFirstCompletion: true },
    ],
    ['first_replay', [], { type: 'replay_finished', replayId: 'id' }],
    ['first_review', [], { type: 'feedback_read', feedbackId: 'id' }],
    ['first_improved_habit', [], { type: 'habit_improved', habitCode: 'overtrading' }],
  ])('%s', (code, earlierActivities, lastActivity) => {
    it('is locked below its target', () => {
      const learner = createLearner();
      learner.applyActivities(earlierActivities);
      expect(learner.listUnlockedCodes()).not.toContain(code);
    });

    it('is unlocked at its target', () => {
      const learner = createLearner();
      learner.applyActivities([...earlierActivities, lastActivity]);
      expect(learner.listUnlockedCodes()).toContain(code);
    });
  });

  it.each<[string, Activity]>([
    ['small_positions_5', { type: 'buy_filled', positionShare: 0.002, amountUsdt: '99.99' }],
    ['small_losses_3', createClosedTrade('-0.01', { costUsdt: '99.99' })],
    ['long_hold_win', createClosedTrade('1', { costUsdt: '99.99', holdMs: DAY_MS })],
  ])('do not count a trade under 100 USDT toward %s', (code, activity) => {
    const learner = createLearner();
    learner.applyActivities([activity]);
    expect(learner.getOverview().achievements).toContainEqual(expect.objectContaining({ code, progress: 0 }));
  });

  it('keep streak_7 unlocked after the streak is lost', () => {
    const learner = createLearner();
    for (let day = 0; day < 7; day++) {
      learner.completeTask();
      learner.advanceTime(DAY_MS);
    }
    learner.advanceTime(DAY_MS);
    expect(learner.getOverview().achievements).toContainEqual({
      code: 'streak_7',
      metric: 'streakDays',
      progress: 7,
      target: 7,
      unlockedAt: '2027-01-12T12:00:00.000Z',
    });
  });

  it.each([
    ['2027-01-31T23:59:59-08:00', false],
    ['2027-02-01T00:00:00-08:00', true],
  ])('have first_profitable_month unlocked at %s in Los Angeles: %s', (time, isUnlocked) => {
    const learner = createLearner('America/Los_Angeles');
    learner.applyActivities(createClosedTrades('10', '-9.99'));
    learner.setTime(time);
    expect(learner.listUnlockedCodes().includes('first_profitable_month')).toBe(isUnlocked);
  });

  it('evaluate each month by its own P/L, where 0 is not a profit', () => {
    const learner = createLearner();
    for (const pnlValues of [['-100'], ['10', '-10'], ['1'], []]) {
      learner.applyActivities(createClosedTrades(...pnlValues));
      learner.advanceTime(31 * DAY_MS);
    }
    expect(
      learner.getOverview().achievements.find(({ code }) => code === 'profitable_months_3')?.progress,
    ).toBe(1);
  });
});
