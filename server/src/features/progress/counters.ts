import { Big } from '../../decimal.js';
import { DAY_MS } from '../../durations.js';
import type { Activity, ClosedTradeActivity } from './activity.js';

const MAX_SMALL_POSITION_SHARE = 0.1;
const MAX_SMALL_LOSS_RATIO = '0.05';

export type CounterName =
  | 'buyCount'
  | 'smallPositionBuyCount'
  | 'smallLossCount'
  | 'longHoldWinCount'
  | 'profitableMonthCount'
  | 'articleCount'
  | 'reviewCount'
  | 'improvedHabitCount'
  | 'alertCount'
  | 'transactionCount'
  | 'completedTaskCount'
  | 'completedDayCount';

/** A missing counter is 0, so a new one needs no migration. */
export type Counters = Partial<Record<CounterName, number>>;

export function incrementCounters(counters: Counters, names: CounterName[]): Counters {
  const incremented = { ...counters };
  for (const name of names) incremented[name] = (incremented[name] ?? 0) + 1;
  return incremented;
}

function getClosedTradeCounterNames({ pnlUsdt, costUsdt, holdMs }: ClosedTradeActivity): CounterName[] {
  const pnl = new Big(pnlUsdt);
  if (pnl.gt('0')) return holdMs >= DAY_MS ? ['longHoldWinCount'] : [];
  return pnl.lt('0') && pnl.abs().lte(new Big(costUsdt).times(MAX_SMALL_LOSS_RATIO))
    ? ['smallLossCount']
    : [];
}

export function getCounterNames(activity: Activity): CounterName[] {
  switch (activity.type) {
    case 'buy_filled':
      return activity.positionShare <= MAX_SMALL_POSITION_SHARE
        ? ['buyCount', 'smallPositionBuyCount']
        : ['buyCount'];
    case 'trade_closed':
      return getClosedTradeCounterNames(activity);
    case 'article_opened':
      return ['articleCount'];
    case 'review_read':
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
