import { eq, gt } from 'drizzle-orm';
import type { Database } from '../../../db/database.js';
import { DAY_MS } from '../../../durations.js';
import { coins, pricePoints, redenominations, type Redenomination } from '../tables.js';
import { convertPriceSql } from './convertUnits.js';

/** Oldest first. */
export function findRedenominationsAfter(database: Database, time: Date): Promise<Redenomination[]> {
  return database
    .select()
    .from(redenominations)
    .where(gt(redenominations.time, time))
    .orderBy(redenominations.time);
}

/** Those of the `dayCount` days before `now`, oldest first. */
export const findRecentRedenominations = (database: Database, dayCount: number, now: Date) =>
  findRedenominationsAfter(database, new Date(now.getTime() - dayCount * DAY_MS));

/** Those of one coin, oldest first, each with the coin's current price. */
export function findCoinRedenominations(database: Database, coinId: string) {
  return database
    .select({ redenomination: redenominations, priceUsd: coins.priceUsd })
    .from(redenominations)
    .innerJoin(coins, eq(coins.id, redenominations.coinId))
    .where(eq(redenominations.coinId, coinId))
    .orderBy(redenominations.time);
}

/** Also converts the coin's stored history to the new unit. */
export async function insertRedenomination(
  transaction: Database,
  redenomination: Redenomination,
): Promise<void> {
  await transaction.insert(redenominations).values(redenomination);
  await transaction
    .update(pricePoints)
    .set({
      priceUsd: convertPriceSql(pricePoints.priceUsd, redenomination),
      highUsd: convertPriceSql(pricePoints.highUsd, redenomination),
      lowUsd: convertPriceSql(pricePoints.lowUsd, redenomination),
    })
    .where(eq(pricePoints.coinId, redenomination.coinId));
}
