import { and, isNull, or, sql } from 'drizzle-orm';
import type { Dependencies } from '../../dependencies.js';
import { coins } from './tables.js';

/** The coins outside the list that someone holds, watches or has an alert on, least recently requested first. */
export async function findTrackedCoinIds({
  database,
  marketConsumers,
}: Pick<Dependencies, 'database' | 'marketConsumers'>): Promise<string[]> {
  const conditions = marketConsumers.trackingConditions.map((createCondition) => createCondition(coins.id));
  const rows = await database
    .select({ id: coins.id })
    .from(coins)
    .where(and(isNull(coins.rank), or(...conditions)))
    .orderBy(sql`${coins.requestedAt} NULLS FIRST`, coins.id);
  return rows.map(({ id }) => id);
}
