import { Big } from '../../decimal.js';
import { DAY_MS } from '../../durations.js';
import type { Activity, ClosedTradeActivity } from './activity.js';
import type { Statistics } from './statistics.js';

/** The minimum size of a trade that counts toward an achievement for discipline. */
const MIN_DISCIPLINE_TRADE_USDT = '100';
const MAX_SMALL_POSITION_SHARE = 0.1;
const MAX_SMALL_LOSS_RATIO = '0.05';

export type CounterName = Extract<keyof Statistics, `${string}Count`>;

const countsTowardDiscipline = (amountUsdt: string) => new Big(amountUsdt).gte(MIN_DISCIPLINE_TRADE_USDT);

function getClosedTradeCounterNames({ pnlUsdt, costUsdt, holdMs }: ClosedTradeActivity): CounterName[] {
  if (!countsTowardDiscipline(costUsdt)) return [];
  const pnl = new Big(pnlUsdt);
  if (pnl.gt('0')) return holdMs >= DAY_MS ? ['longHoldWinCount'] : [];
  return pnl.lt('0') && pnl.abs().lte(new Big(costUsdt).times(MAX_SMALL_LOSS_RATIO))
    ? ['smallLossCount']
    : [];
}

/** The statistics that `activity` raises by 1. */
export function getCounterNames(activity: Activity): CounterName[] {
  switch (activity.type) {
    case 'buy_filled':
      return activity.positionShare <= MAX_SMALL_POSITION_SHARE && countsTowardDiscipline(activity.amountUsdt)
        ? ['buyCount', 'smallPositionBuyCount']
        : ['buyCount'];
    case 'trade_planned':
      return countsTowardDiscipline(activity.costUsdt) ? ['plannedTradeCount'] : [];
    case 'trade_closed':
      return getClosedTradeCounterNames(activity);
    case 'article_opened':
      return ['articleCount'];
    case 'lesson_finished':
      return activity.isFirstCompletion ? ['lessonCount'] : [];
    case 'replay_finished':
      return ['replayCount'];
    case 'feedback_read':
      return ['reviewCount'];
    case 'habit_improved':
      return ['improvedHabitCount'];
    case 'alert_created':
      return ['alertCount'];
    case 'transaction_recorded':
      return ['transactionCount'];
    case 'watchlist_visited':
      return [];
  }
}
