import type pg from 'pg';
import { expect, vi } from 'vitest';
import type { WriteLog } from './writeStream.js';

// An interrupted push stays locked for 2 minutes, and then waits for unlock_abandoned_jobs, which runs each minute.
const PUSH_WAIT_OPTIONS = { timeout: 200_000, interval: 500 };

/** Each query selects the rows that break one invariant. */
const VIOLATION_QUERIES = {
  cashDiffersFromOrders: `
    SELECT user_id FROM mock_accounts AS account WHERE cash_usdt <> 50000 + (
      SELECT coalesce(sum(CASE side WHEN 'buy' THEN -amount_usdt ELSE amount_usdt END), 0) FROM mock_orders WHERE user_id = account.user_id)`,
  tradeDiffersFromOrders: `
    SELECT id FROM mock_trades AS trade WHERE (quantity, cost_usdt, (status = 'closed')::int) IS DISTINCT FROM (
      SELECT (sum(quantity) FILTER (WHERE side = 'buy'), sum(amount_usdt) FILTER (WHERE side = 'buy'), count(*) FILTER (WHERE side = 'sell')::int)
      FROM mock_orders WHERE trade_id = trade.id)`,
  xpDiffersFromLedger:
    'SELECT user_id FROM user_progress WHERE xp <> (SELECT coalesce(sum(xp), 0) FROM xp_awards WHERE user_id = user_progress.user_id)',
  closeWithoutItsXp: `
    SELECT id FROM mock_trades AS trade WHERE (status = 'closed')::int * 5 <> (
      SELECT coalesce(sum(xp), 0) FROM xp_awards WHERE user_id = trade.user_id AND source LIKE '%' || trade.id)`,
  alertWithoutOneNotification: `
    SELECT id FROM price_alerts AS alert WHERE (NOT active)::int <> (
      SELECT count(*) FROM notifications WHERE user_id = alert.user_id AND (content #>> '{parameters,target}')::numeric = alert.target)`,
};

const UNPUSHED_NOTIFICATIONS_QUERY =
  'SELECT id FROM notifications WHERE (SELECT count(*) FROM push_messages WHERE notification_id = id) <> 1';

/** Every acknowledged write is stored once, nothing else is, and every account's balance matches its orders. */
export async function expectReconciled(pool: pg.Pool, log: WriteLog): Promise<void> {
  const selectIds = async (query: string) =>
    new Set((await pool.query<{ id: string }>(query)).rows.map(({ id }) => id));

  expect(await selectIds('SELECT id FROM mock_orders')).toEqual(new Set(log.orderIds));
  expect(await selectIds('SELECT id FROM transactions')).toEqual(new Set(log.transactionIds));
  expect([...(await selectIds('SELECT id FROM price_alerts'))]).toEqual(expect.arrayContaining(log.alertIds));
  for (const [name, query] of Object.entries(VIOLATION_QUERIES))
    expect((await pool.query(query)).rows, name).toEqual([]);

  expect((await selectIds('SELECT id FROM notifications')).size).toBeGreaterThan(0);
  await vi.waitFor(
    async () => expect(await selectIds(UNPUSHED_NOTIFICATIONS_QUERY)).toEqual(new Set()),
    PUSH_WAIT_OPTIONS,
  );
}
