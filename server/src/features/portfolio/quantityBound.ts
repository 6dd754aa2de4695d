import { sql } from 'drizzle-orm';
import type { Database } from '../../db/database.js';

/**
 * True when a lower bound of the holding at the end of each date is not negative, and covers that date's largest
 * withdrawal to the user's own wallet. `replayQuantities` then finds no shortfall, so its rows need not be loaded.
 * False proves nothing. The bound counts deposits only as far as they exceed all such withdrawals.
 */
export async function isHoldingProvenCovered(database: Database, userId: string, coinId: string) {
  const { rows } = await database.execute<{ isCovered: boolean | null }>(sql`
    SELECT bool_and(min_quantity >= max_withdrawal) AS "isCovered"
    FROM (
      SELECT sum(sum(quantity_change)) OVER dates + greatest(sum(sum(own_transfer)) OVER dates, 0) AS min_quantity,
        greatest(-min(own_transfer), 0) AS max_withdrawal
      FROM (
        SELECT date, CASE WHEN coin_id <> ${coinId} THEN 0 WHEN side = 'buy' THEN quantity ELSE -quantity END AS signed_quantity,
          kind = 'transfer' AND NOT is_external AS is_own_transfer,
          CASE WHEN fee_coin_id = ${coinId} THEN fee ELSE 0 END AS coin_fee
        FROM transactions WHERE user_id = ${userId} AND (coin_id = ${coinId} OR fee_coin_id = ${coinId})
      ) AS affecting, LATERAL (
        SELECT CASE WHEN is_own_transfer THEN 0 ELSE signed_quantity END - coin_fee AS quantity_change,
          CASE WHEN is_own_transfer THEN signed_quantity ELSE 0 END AS own_transfer
      ) AS effect
      GROUP BY date WINDOW dates AS (ORDER BY date)
    ) AS bounds`);
  return rows[0]?.isCovered ?? true;
}
