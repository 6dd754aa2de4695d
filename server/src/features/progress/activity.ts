export interface ClosedTradeActivity {
  type: 'trade_closed';
  tradeId: string;
  coinId: string;
  pnlUsdt: string;
  costUsdt: string;
  holdMs: number;
}

/** Something a user did that counts toward tasks, statistics or achievements. */
export type Activity =
  /** `positionShare` is the position's value after the buy divided by the account's equity, from 0 to 1. */
  | { type: 'buy_filled'; positionShare: number; amountUsdt: string }
  /** A position has received a stop. */
  | { type: 'trade_planned'; tradeId: string; costUsdt: string }
  | ClosedTradeActivity
  | { type: 'article_opened'; newsItemId: string }
  /** A repeated lesson counts toward the task, but not toward achievements. */
  | { type: 'lesson_finished'; isFirstCompletion: boolean }
  | { type: 'replay_finished'; replayId: string }
  | { type: 'watchlist_visited' }
  | { type: 'feedback_read'; feedbackId: string }
  | { type: 'habit_improved'; habitCode: string }
  | { type: 'alert_created' }
  | { type: 'transaction_recorded' };

/** An activity with a key counts once per user, however often it is reported. */
export function getDeduplicationKey(activity: Activity): string | null {
  switch (activity.type) {
    case 'article_opened':
      return `article:${activity.newsItemId}`;
    case 'trade_planned':
      return `plan:${activity.tradeId}`;
    case 'replay_finished':
      return `replay:${activity.replayId}`;
    case 'feedback_read':
      return `review:${activity.feedbackId}`;
    case 'habit_improved':
      return `habit:${activity.habitCode}`;
    default:
      return null;
  }
}
