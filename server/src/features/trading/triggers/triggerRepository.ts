import { eq, notInArray, sql } from 'drizzle-orm';
import type { Database } from '../../../db/database.js';
import type { Snapshot } from '../../markets/marketConsumers.js';
import { mockOrderTriggers, type OrderTriggerRow } from '../tables.js';

/** Returns the number of new triggers. An order that is already triggered keeps its first quote. */
export async function insertTriggers(
  transaction: Database,
  { quotedAt, tradableQuotes }: Snapshot,
): Promise<number> {
  const { rowCount } = await transaction.execute(sql`
    INSERT INTO mock_order_triggers (user_id, kind, subject_id, coin_id, price_usd, quoted_at)
    SELECT reached.user_id, reached.kind, reached.id, quote."coinId", quote."priceUsd", ${quotedAt}::timestamptz
    FROM json_to_recordset(${JSON.stringify(tradableQuotes)}::json) AS quote ("coinId" text, "priceUsd" numeric)
    CROSS JOIN LATERAL (
      SELECT user_id, 'exit' AS kind, id FROM mock_trades
      WHERE status = 'open' AND coin_id = quote."coinId" AND stop_price_usd >= quote."priceUsd"
      UNION ALL
      SELECT user_id, 'exit', id FROM mock_trades
      WHERE status = 'open' AND coin_id = quote."coinId" AND target_price_usd <= quote."priceUsd"
      UNION ALL
      SELECT user_id, 'limit', id FROM mock_limit_orders
      WHERE status = 'waiting' AND coin_id = quote."coinId" AND limit_price_usd >= quote."priceUsd" AND expires_at > ${quotedAt}
    ) AS reached
    ON CONFLICT DO NOTHING`);
  return rowCount ?? 0;
}

export const hasTriggers = async (database: Database, userId: string): Promise<boolean> =>
  (await database.$count(mockOrderTriggers, eq(mockOrderTriggers.userId, userId))) > 0;

/** In random order, so that concurrent jobs rarely select the same user. */
export async function findTriggeredUserIds(
  database: Database,
  excludedIds: string[],
  limit: number,
): Promise<string[]> {
  const { userId } = mockOrderTriggers;
  const rows = await database
    .select({ userId })
    .from(mockOrderTriggers)
    .where(notInArray(userId, excludedIds))
    .groupBy(userId)
    .orderBy(sql`random()`)
    .limit(limit);
  return rows.map((row) => row.userId);
}

/** Returns the deleted triggers in the order of their quotes; within a snapshot, exits precede limit buys. */
export async function deleteTriggers(database: Database, userId: string): Promise<OrderTriggerRow[]> {
  const triggers = await database
    .delete(mockOrderTriggers)
    .where(eq(mockOrderTriggers.userId, userId))
    .returning();
  return triggers.sort(
    (first, second) =>
      first.quotedAt.getTime() - second.quotedAt.getTime() || first.kind.localeCompare(second.kind),
  );
}
