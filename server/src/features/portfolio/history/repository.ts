import { sql } from 'drizzle-orm';
import type { Database } from '../../../db/database.js';
import { coins, pricePoints } from '../../markets/tables.js';
import { transactions } from '../tables.js';
import type { QuantitySteps } from './calculateValueSeries.js';

/** Each coin's quantity from `startDate` on; earlier transactions are summed into that date. The sums are exact. */
export async function findQuantitySteps(
  database: Database,
  userId: string,
  startDate: string,
): Promise<QuantitySteps[]> {
  const { rows } = await database.execute<{ coinId: string; dates: string[]; quantities: number[] }>(sql`
    WITH changes AS (
      SELECT coin_id, greatest(date, ${startDate}::date) AS date, sum(CASE side WHEN 'buy' THEN quantity ELSE -quantity END) AS change
      FROM ${transactions} WHERE user_id = ${userId} GROUP BY 1, 2
    ), steps AS (
      SELECT coin_id, date, sum(change) OVER (PARTITION BY coin_id ORDER BY date) AS quantity FROM changes
    )
    SELECT coin_id AS "coinId", json_agg(date ORDER BY date) AS dates, json_agg(quantity ORDER BY date) AS quantities
    FROM steps GROUP BY coin_id HAVING max(quantity) > 0`);
  return rows;
}

/** Each coin's last stored price at each of `times`, or null where it has none yet, followed by its current price. */
export async function findPriceSeries(
  database: Database,
  coinIds: string[],
  times: Date[],
): Promise<Map<string, (number | null)[]>> {
  const { rows } = await database.execute<{ coinId: string; prices: (number | null)[] }>(sql`
    SELECT id AS "coinId", to_json(ARRAY(
      SELECT (SELECT price_usd FROM ${pricePoints} WHERE coin_id = coins.id AND time <= sample.time ORDER BY time DESC LIMIT 1)
      FROM unnest(${sql.param(times)}::timestamptz[]) WITH ORDINALITY AS sample (time, ordinal) ORDER BY ordinal
    ) || price_usd) AS prices
    FROM ${coins} WHERE id = ANY(${sql.param(coinIds)})`);
  return new Map(rows.map(({ coinId, prices }) => [coinId, prices]));
}
