import { subDays } from 'date-fns';
import type { Dependencies } from '../../src/dependencies.js';
import { findCoins } from '../../src/features/markets/coinRepository.js';
import { incrementRevision, insertTransactionRows } from '../../src/features/portfolio/repository.js';
import { addWatchItem } from '../../src/features/watchlist/service.js';
import { getLocalDate } from '../../src/localDate.js';
import { getSimulatedPrice } from '../prices/simulatedPrices.js';
import { DEMO_USER_ID } from './seedAccounts.js';

const WATCHED_COIN_IDS = ['bitcoin', 'ethereum', 'solana', 'dogecoin', 'chainlink', 'pepe'];

const TRANSACTIONS = [
  { daysAgo: 340, coinId: 'bitcoin', side: 'buy', quantity: '0.12', note: 'First buy' },
  { daysAgo: 300, coinId: 'ethereum', side: 'buy', quantity: '2', note: '' },
  { daysAgo: 230, coinId: 'solana', side: 'buy', quantity: '30', note: '' },
  { daysAgo: 180, coinId: 'bitcoin', side: 'buy', quantity: '0.04', note: 'Monthly plan' },
  { daysAgo: 150, coinId: 'bitcoin', side: 'buy', quantity: '0.025', note: 'Monthly plan' },
  { daysAgo: 110, coinId: 'chainlink', side: 'buy', quantity: '76', note: '' },
  { daysAgo: 70, coinId: 'solana', side: 'sell', quantity: '6', note: 'Rebalancing' },
  { daysAgo: 40, coinId: 'ethereum', side: 'buy', quantity: '0.6', note: '' },
] as const;

/** Gives the demo learner a watchlist, and transactions at the simulated prices of their dates. */
export async function seedPortfolio(dependencies: Dependencies): Promise<void> {
  const { database, clock } = dependencies;
  // Without the simulator, a feed may lack these coins or have no price yet.
  const knownCoinIds = (await findCoins(database, WATCHED_COIN_IDS)).map(({ id }) => id);
  if (knownCoinIds.length < WATCHED_COIN_IDS.length) return;

  for (const coinId of WATCHED_COIN_IDS) await addWatchItem(dependencies, { userId: DEMO_USER_ID }, coinId);
  const rows = TRANSACTIONS.map(({ daysAgo, ...fields }) => {
    const time = subDays(clock.now(), daysAgo);
    return {
      ...fields,
      date: getLocalDate(time, 'UTC'),
      priceUsd: getSimulatedPrice(fields.coinId, time),
      isPriceEstimated: false,
    };
  });
  await insertTransactionRows(database, DEMO_USER_ID, rows);
  await incrementRevision(database, DEMO_USER_ID);
}
