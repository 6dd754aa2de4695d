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
 * Equity at each time: the cash and positions after the last order up to then. A position takes the latest
 * price sample since that order, or else its price at that order.
 */
async function selectEquityAtTimes(database: Database, account: MockAccountRow, times: string[]) {
  const { rows } = await database.execute<{ time: string; equityUsdt: string }>(sql`
    SELECT sample.time, round(last_order.cash_after_usdt + coalesce(valuation.value_usdt, 0), 2) AS "equityUsdt"
    FROM unnest(${sql.param(times)}::text[]) AS sample (time)
    CROSS JOIN LATERAL (
      SELECT filled_at, cash_after_usdt, positions_after FROM mock_orders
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

/** From the first order since the last reset until just before now; the app appends the live value. */
export async function getEquityCurve(
  { database, clock }: Pick<Dependencies, 'database' | 'clock'>,
  userId: string,
): Promise<EquityCurve> {
  const account = await getAccount(database, userId);
  const firstOrder = await findFirstOrder(database, account);
  if (!firstOrder) return { points: [], bitcoinStartPriceUsd: null };

  const startMs = firstOrder.filledAt.getTime();
  const intervalMs = Math.floor((clock.now().getTime() - startMs) / INTERVAL_COUNT);
  const times = Array.from({ length: intervalMs > 0 ? INTERVAL_COUNT - 1 : 0 }, (_, index) =>
    new Date(startMs + (index + 1) * intervalMs).toISOString(),
  );
  const startPoint = { time: firstOrder.filledAt.toISOString(), equityUsdt: INITIAL_CASH_USDT };
  return {
    points: [startPoint, ...(await selectEquityAtTimes(database, account, times))],
    bitcoinStartPriceUsd: firstOrder.bitcoinPriceUsd,
  };
}
