export const DAILY_FEEDBACK_LIMIT = 5;
export const MAX_ANALYZED_TRADE_COUNT = 20;
/** A request still pending after this long was interrupted, and no longer holds a slot. */
export const PENDING_TIMEOUT_MS = 120_000;
export const RECOMMENDATION_COUNT = 3;
