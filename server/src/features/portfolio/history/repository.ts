import { sql } from 'drizzle-orm';
import type { Database } from '../../../db/database.js';
import { coins, pricePoints } from '../../markets/tables.js';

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
