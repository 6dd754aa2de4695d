import type { Database } from '../../../db/database.js';
import { coins } from '../../markets/tables.js';
import type { KnownCoin } from './createCoinResolver.js';

/** In rank order, with unlisted coins last. */
export function findKnownCoins(database: Database): Promise<KnownCoin[]> {
  return database
    .select({ id: coins.id, symbol: coins.symbol, name: coins.name, rank: coins.rank })
    .from(coins)
    .orderBy(coins.rank, coins.id);
}
