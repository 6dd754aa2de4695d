import type { Dependencies } from '../../src/dependencies.js';
import { findCoins } from '../../src/features/markets/coinRepository.js';
import { incrementRevision, insertTransactionRows } from '../../src/features/portfolio/repository.js';
import { addWatchItem } from '../../src/features/watchlist/service.js';
import { createDemoTransactions } from './demoTransactions.js';
import { DEMO_USER_ID } from './seedAccounts.js';

const WATCHED_COIN_IDS = ['bitcoin', 'ethereum', 'solana', 'dogecoin', 'chainlink', 'pepe'];

/** Gives the demo learner a watchlist and a portfolio. */
export async function seedPortfolio(dependencies: Dependencies): Promise<void> {
  const { database, clock } = dependencies;
  // Without the simulator, a feed may lack these coins or have no price yet.
  const knownCoinIds = (await findCoins(database, WATCHED_COIN_IDS)).map(({ id }) => id);
  if (knownCoinIds.length < WATCHED_COIN_IDS.length) return;

  for (const coinId of WATCHED_COIN_IDS) await addWatchItem(dependencies, { userId: DEMO_USER_ID }, coinId);
  await insertTransactionRows(database, DEMO_USER_ID, createDemoTransactions(clock.now()));
  await incrementRevision(database, DEMO_USER_ID);
}
