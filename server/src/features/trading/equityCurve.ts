import { sql } from 'drizzle-orm';
import type { Dependencies } from '../../dependencies.js';
import type { Database } from '../../db/database.js';
import { getAccount } from './accountRepository.js';
import { INITIAL_CASH_USDT } from './limits.js';
import { findFirstOrder } from './orderRepository.js';
import type { EquityCurve } from './schemas.js';
import type { MockAccountRow } from './tables.js';

const INTERVAL_COUNT = 96;

/**
 * Equity at each time: the cash and positions after the last order up to then. A position, like Bitcoin, takes
 * the latest price sample since that order, or else its price at that order.
 */
async function selectEquityAtTimes(database: Database, account: MockAccountRow, times: string[]) {
  const { rows } = await database.execute<{
    time: string;
    equityUsdt: string;
    bitcoinPriceUsd: string | null;
  }>(sql`
    SELECT sample.time, round(last_order.cash_after_usdt + coalesce(valuation.value_usdt, 0), 2) AS "equityUsdt",
      coalesce((
        SELECT price_usd FROM price_points
        WHERE coin_id = 'bitcoin' AND time > last_order.filled_at AND time <= sample.time::timestamptz
        ORDER BY time DESC LIMIT 1
      ), last_order.bitcoin_price_usd) AS "bitcoinPriceUsd"
    FROM unnest(${sql.param(times)}::text[]) AS sample (time)
    CROSS JOIN LATERAL (
      SELECT filled_at, cash_after_usdt, positions_after, bitcoin_price_usd FROM mock_orders
      WHERE user_id = ${account.userId} AND reset_count = ${account.resetCount}
        AND filled_at <= sample.time::timestamptz
      ORDER BY filled_at DESC, sequence_number DESC LIMIT 1
    ) AS last_order
    CROSS JOIN LATERAL (
      SELECT sum(held.quantity * coalesce((
        SELECT price_usd FROM price_points
        WHERE coin_id = held."coinId" AND time > last_order.filled_at AND time <= sample.time::timestamptz
        ORDER BY time DESC LIMIT 1
      ), held."priceUsd")) AS value_usdt
      FROM jsonb_to_recordset(last_order.positions_after) AS held ("coinId" text, quantity numeric, "priceUsd" numeric)
    ) AS valuation
    ORDER BY sample.time`);
  return rows;
}

/**
 * Evenly spaced points from `from`, or from the first order since the last reset if that is later, until just
 * before `now`. The app appends the live value.
 */
export async function loadEquityPoints(database: Database, account: MockAccountRow, now: Date, from?: Date) {
  const firstOrder = await findFirstOrder(database, account);
  if (!firstOrder) return [];

  const startMs = Math.max(firstOrder.filledAt.getTime(), from?.getTime() ?? 0);
  const intervalMs = Math.floor((now.getTime() - startMs) / INTERVAL_COUNT);
  const times = Array.from({ length: intervalMs > 0 ? INTERVAL_COUNT : 1 }, (_, index) =>
    new Date(startMs + index * intervalMs).toISOString(),
  );
  if (startMs > firstOrder.filledAt.getTime()) return selectEquityAtTimes(database, account, times);

  const startPoint = {
    time: firstOrder.filledAt.toISOString(),
    equityUsdt: INITIAL_CASH_USDT,
    bitcoinPriceUsd: firstOrder.bitcoinPriceUsd,
  };
  return [startPoint, ...(await selectEquityAtTimes(database, account, times.slice(1)))];
}

export async function getEquityCurve(
  { database, clock }: Pick<Dependencies, 'database' | 'clock'>,
  userId: string,
): Promise<EquityCurve> {
  const points = await loadEquityPoints(database, await getAccount(database, userId), clock.now());
  return { points, bitcoinStartPriceUsd: points[0]?.bitcoinPriceUsd ?? null };
}
