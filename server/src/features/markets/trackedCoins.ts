import { and, eq, isNull, or, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../../db/database.js';
import { priceAlerts } from '../alerts/tables.js';
import { transactions } from '../portfolio/tables.js';
import { watchItems } from '../watchlist/tables.js';
import { isOpenTrade, mockTrades } from '../trading/tables.js';
import { coins } from './tables.js';

/** Each condition is true while a user depends on `coins.id`. It runs once per unlisted coin, so it needs an index. */
function createTrackingConditions(): SQL[] {
  return [
    sql`EXISTS (SELECT FROM ${mockTrades} WHERE ${mockTrades.coinId} = ${coins.id} AND ${isOpenTrade})`,
    sql`EXISTS (SELECT FROM ${watchItems} WHERE ${watchItems.coinId} = ${coins.id})`,
    sql`EXISTS (
      SELECT FROM ${transactions} WHERE ${transactions.coinId} = ${coins.id} GROUP BY ${transactions.userId}
      HAVING sum(CASE ${transactions.side} WHEN 'buy' THEN ${transactions.quantity} ELSE -${transactions.quantity} END) > 0
    )`,
    sql`EXISTS (SELECT FROM ${priceAlerts} WHERE ${eq(priceAlerts.coinId, coins.id)})`,
  ];
}

/** The coins outside the list that someone holds, watches or has an alert on. */
export async function findTrackedCoinIds(database: Database): Promise<string[]> {
  const rows = await database
    .select({ id: coins.id })
    .from(coins)
    .where(and(isNull(coins.rank), or(...createTrackingConditions())));
  return rows.map(({ id }) => id);
}
