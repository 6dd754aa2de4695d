export const INITIAL_CASH_USDT = '50000';
export const MIN_BUY_USDT = '1';
export const QUANTITY_DECIMAL_PLACES = 8;
export const MAX_POSITION_COUNT = 100;
/** Between two resets. Only buys are refused past it, so that a position can always be sold. */
export const MAX_ORDER_COUNT = 100_000;
export const RESET_INTERVAL_HOURS = 168;
export const MAX_NOTE_LENGTH = 500;
