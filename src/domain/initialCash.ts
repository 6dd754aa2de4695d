/** For text shown before an account exists. A signed-in user's balance comes from the server. */
export const INITIAL_CASH_USDT = 50_000;
