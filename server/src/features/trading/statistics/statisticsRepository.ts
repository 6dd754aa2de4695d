import { and, asc, count, desc, eq, gt, gte, isNotNull, lt, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../../../db/database.js';
import { mockTrades, type MockAccountRow, type MockTradeRow } from '../tables.js';

const { id, coinId, exitAt, pnlUsdt } = mockTrades;

/** The trades that a sell closed since the account's last reset. */
const createSoldCondition = (account: MockAccountRow, ...conditions: SQL[]) =>
  and(
    eq(mockTrades.userId, account.userId),
    eq(mockTrades.resetCount, account.resetCount),
    isNotNull(pnlUsdt),
    ...conditions,
  );

export type ResultGroup = Pick<MockTradeRow, 'coinId' | 'setupTag' | 'exitReason'> & {
  /** The column that the row is a total of. The other two are null. */
  dimension: 'coinId' | 'setupTag' | 'exitReason';
  tradeCount: number;
  winCount: number;
  lossCount: number;
  grossWinUsdt: string;
  netPnlUsdt: string;
};

/** The totals of each coin, each setup tag and each exit reason, highest P/L first. */
export async function findResultGroups(database: Database, account: MockAccountRow, from: Date) {
  // The inner query aggregates each trade once; grouping sets over the trades would do so three times.
  const { rows } = await database.execute<ResultGroup>(sql`
    SELECT coin_id AS "coinId", setup_tag AS "setupTag", exit_reason AS "exitReason",
      CASE 0 WHEN grouping(coin_id) THEN 'coinId' WHEN grouping(setup_tag) THEN 'setupTag' ELSE 'exitReason' END AS dimension,
      sum(trade_count)::int AS "tradeCount", sum(win_count)::int AS "winCount", sum(loss_count)::int AS "lossCount",
      coalesce(sum(gross_win_usdt), 0) AS "grossWinUsdt", trim_scale(sum(net_pnl_usdt)) AS "netPnlUsdt"
    FROM (
      SELECT coin_id, setup_tag, exit_reason, count(*)::int AS trade_count, sum(pnl_usdt) AS net_pnl_usdt,
        count(*) FILTER (WHERE pnl_usdt > 0)::int AS win_count, count(*) FILTER (WHERE pnl_usdt < 0)::int AS loss_count,
        sum(pnl_usdt) FILTER (WHERE pnl_usdt > 0) AS gross_win_usdt
      FROM mock_trades WHERE ${createSoldCondition(account, gte(exitAt, from))}
      GROUP BY coin_id, setup_tag, exit_reason
    ) AS combinations
    GROUP BY GROUPING SETS (coin_id, setup_tag, exit_reason)
    ORDER BY "netPnlUsdt" DESC, coin_id, setup_tag, exit_reason`);
  return rows;
}

/** The largest win or the largest loss; of equal ones, the earliest. */
export async function findExtremeTrade(
  database: Database,
  account: MockAccountRow,
  from: Date,
  kind: 'win' | 'loss',
) {
  const [trade] = await database
    .select({ id, coinId, pnlUsdt: sql<string>`${pnlUsdt}` })
    .from(mockTrades)
    .where(createSoldCondition(account, gte(exitAt, from), (kind === 'win' ? gt : lt)(pnlUsdt, '0')))
    .orderBy((kind === 'win' ? desc : asc)(pnlUsdt), exitAt)
    .limit(1);
  return trade ?? null;
}

/** The equity at each order since `from` and at each of `samples`, which alone would miss a brief fall, oldest first. */
export async function findEquitiesUsdt(
  database: Database,
  account: MockAccountRow,
  from: Date,
  samples: { time: string; equityUsdt: string }[],
): Promise<number[]> {
  // One JSON value, because the driver parses 20,000 rows several times more slowly.
  const { rows } = await database.execute<{ equitiesUsdt: number[] }>(sql`
    SELECT to_json(ARRAY(
      SELECT equity_usdt FROM (
        SELECT filled_at AS time, sequence_number, equity_usdt FROM mock_orders
        WHERE user_id = ${account.userId} AND reset_count = ${account.resetCount} AND filled_at >= ${from}
        UNION ALL
        SELECT time, NULL, "equityUsdt"
        FROM json_to_recordset(${JSON.stringify(samples)}::json) AS sample (time timestamptz, "equityUsdt" numeric)
      ) AS equity ORDER BY time, sequence_number
    )) AS "equitiesUsdt"`);
  return rows[0]?.equitiesUsdt ?? [];
}

/** `dayStarts` ascend from `from`, and `to` ends the last day. A row's `dayIndex` is an index of `dayStarts`. */
export function findResultsByDay(
  database: Database,
  account: MockAccountRow,
  { from, to, dayStarts }: { from: Date; to: Date; dayStarts: Date[] },
) {
  return database
    .select({
      dayIndex: sql`width_bucket(${exitAt}, ${sql.param(dayStarts)}::timestamptz[]) - 1`.mapWith(Number),
      tradeCount: count(),
      netPnlUsdt: sql<string>`sum(${pnlUsdt})`,
    })
    .from(mockTrades)
    .where(createSoldCondition(account, gte(exitAt, from), lt(exitAt, to)))
    .groupBy(sql`1`)
    .orderBy(sql`1`);
}

export async function hasTradeSoldBefore(database: Database, account: MockAccountRow, time: Date) {
  const rows = await database
    .select({ id })
    .from(mockTrades)
    .where(createSoldCondition(account, lt(exitAt, time)))
    .limit(1);
  return rows.length > 0;
}
