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

  it('number at least 24, with distinct codes', () => {
    expect(new Set(ACHIEVEMENTS.map(({ code }) => code)).size).toBe(ACHIEVEMENTS.length);
    expect(ACHIEVEMENTS.length).toBeGreaterThanOrEqual(24);
  });

  it.each<[string, Activity[], Activity]>([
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
    ['first_review', [], { type: 'review_read', feedbackId: 'id' }],
    ['first_improved_habit', [], { type: 'habit_improved', habitCode: 'overtrading' }],
  ])('unlock %s exactly at its target', (code, earlierActivities, lastActivity) => {
    const learner = createLearner();
    learner.applyActivities(earlierActivities);
    expect(learner.listUnlockedCodes()).not.toContain(code);
    learner.applyActivities([lastActivity]);
    expect(learner.listUnlockedCodes()).toContain(code);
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

  it('unlock first_profitable_month only when the local month has finished', () => {
    const learner = createLearner('America/Los_Angeles');
    learner.applyActivities(createClosedTrades('10', '-9.99'));
    learner.setTime('2027-01-31T23:59:59-08:00');
    expect(learner.listUnlockedCodes()).not.toContain('first_profitable_month');
    learner.advanceTime(1000);
    expect(learner.listUnlockedCodes()).toContain('first_profitable_month');
  });

  it('judge each month by its own P/L, where 0 is not a profit', () => {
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
