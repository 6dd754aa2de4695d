import { DAY_MS, MINUTE_MS } from '../../durations.js';

export const INITIAL_CASH_USDT = '50000';
export const MIN_BUY_USDT = '1';
export const QUANTITY_DECIMAL_PLACES = 8;
export const MAX_POSITION_COUNT = 100;
/** Between two resets. Only buys are refused past it, so that a position can always be sold. */
export const MAX_ORDER_COUNT = 100_000;
export const RESET_INTERVAL_HOURS = 168;
export const MAX_NOTE_LENGTH = 500;
/** An order is refused if its fill price is worse than `expectedPriceUsd` by more than this ratio. */
export const MAX_SLIPPAGE_RATIO = '0.02';
export const MAX_WAITING_ORDER_COUNT = 20;
export const LIMIT_ORDER_LIFETIME_MS = 30 * DAY_MS;

// The thresholds of the caution before a buy, which the feedback rules share.
export const CONCENTRATION_LIMIT_PCT = 40;
export const POST_LOSS_WINDOW_MS = 30 * MINUTE_MS;
export const POST_LOSS_SIZE_RATIO = 1.5;
