import { randomUUID } from 'node:crypto';
import { runInUserTransaction } from '../../src/features/accounts/userTransaction.js';
import type { Activity, ClosedTradeActivity } from '../../src/features/progress/activity.js';
import { recordActivity } from '../../src/features/progress/recordActivity.js';
import type { TestInstance } from '../support/testInstance.js';

export const WATCHLIST_VISIT: Activity = { type: 'watchlist_visited' };

export const BUY: Activity = { type: 'buy_filled', positionShare: 0.5, amountUsdt: '1000' };

export function createClosedTrade(
  pnlUsdt = '0',
  fields: Partial<ClosedTradeActivity> = {},
): ClosedTradeActivity {
  return {
    type: 'trade_closed',
    tradeId: randomUUID(),
    coinId: 'bitcoin',
    pnlUsdt,
    costUsdt: '1000',
    holdMs: 60_000,
    ...fields,
  };
}

export const createArticleOpening = (newsItemId: string = randomUUID()): Activity => ({
  type: 'article_opened',
  newsItemId,
});

/** Completes at least one task of any day, without closing a trade. */
export const createTaskActivities = (): Activity[] => [
  WATCHLIST_VISIT,
  ...Array.from({ length: 4 }, () => createArticleOpening()),
];

/** Completes all three tasks of any day, with one closed trade. */
export const createPerfectDayActivities = (): Activity[] => [
  ...createTaskActivities(),
  BUY,
  BUY,
  createClosedTrade('1'),
  { type: 'trade_planned', tradeId: randomUUID(), costUsdt: '1000' },
  { type: 'lesson_finished', isFirstCompletion: false },
  { type: 'replay_finished', replayId: randomUUID() },
];

export function submitActivity({ dependencies }: TestInstance, user: { id: string }, activity: Activity) {
  return runInUserTransaction(dependencies, user.id, (transaction) =>
    recordActivity(transaction, user.id, activity, dependencies.clock.now()),
  );
}
