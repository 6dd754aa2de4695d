import type { Dependencies } from '../../src/dependencies.js';
import { DAY_MS, HOUR_MS } from '../../src/durations.js';
import { refreshCategories } from '../../src/features/markets/categories/refreshCategories.js';
import { insertPricePoints } from '../../src/features/markets/historyRepository.js';
import { floorTimeMs } from '../../src/features/markets/historyRules.js';
import { pollPrices } from '../../src/features/markets/pollPrices.js';
import { updateSparklines } from '../../src/features/markets/sparklines.js';
import {
  calculateFearAndGreed,
  measureSentimentInputs,
  VOLATILITY_RETURN_COUNT,
} from '../../src/features/sentiment/fearAndGreed.js';
import { HISTORY_DAY_COUNT } from '../../src/features/sentiment/sentimentSummary.js';
import { sentimentReadings } from '../../src/features/sentiment/tables.js';
import { simulatedCoins, type SimulatedCoin } from '../prices/catalog.js';
import { calculateChangePct, calculatePriceUsd } from '../prices/simulatedPrices.js';
import { createSimulatedHistory } from '../prices/simulatedPriceSource.js';
import { seedExchangeRates } from './seedExchangeRates.js';

const READING_INTERVAL_MS = 12 * HOUR_MS;

const calculateDailyChangePct = (coin: SimulatedCoin, timeMs: number) =>
  calculateChangePct(coin, calculatePriceUsd(coin, timeMs), timeMs - DAY_MS);

function createReadings(timeMs: number) {
  const changes = simulatedCoins.map((coin) =>
    coin.hasKnownChange ? calculateDailyChangePct(coin, timeMs) : null,
  );
  const midnightsMs = Array.from(
    { length: VOLATILITY_RETURN_COUNT },
    (_, index) => floorTimeMs(timeMs, DAY_MS) - index * DAY_MS,
  );
  const topCoinReturns = simulatedCoins
    .slice(0, 1)
    .flatMap((coin) => midnightsMs.map((midnightMs) => calculateDailyChangePct(coin, midnightMs)));
  const inputs = measureSentimentInputs(changes, topCoinReturns);
  return inputs ? [{ hour: new Date(timeMs), value: calculateFearAndGreed(inputs), ...inputs }] : [];
}

/**
 * Stores what the simulated market did while the server was stopped: a day of prices for the sparklines, and a month
 * of sentiment. It runs at every start. Longer history is backfilled on request, as in production.
 */
export async function seedMarkets(dependencies: Dependencies): Promise<void> {
  const { database, clock } = dependencies;
  const now = clock.now();
  await refreshCategories(dependencies);
  await seedExchangeRates(dependencies);
  await pollPrices(dependencies);

  const points = simulatedCoins.flatMap((coin) =>
    createSimulatedHistory(coin, now, 1, HOUR_MS).map((sample) => ({ coinId: coin.id, ...sample })),
  );
  await insertPricePoints(database, points);
  await updateSparklines(database, now);

  const readingCount = (HISTORY_DAY_COUNT * DAY_MS) / READING_INTERVAL_MS + 1;
  const timesMs = Array.from(
    { length: readingCount },
    (_, index) => floorTimeMs(now.getTime(), HOUR_MS) - index * READING_INTERVAL_MS,
  );
  await database.insert(sentimentReadings).values(timesMs.flatMap(createReadings)).onConflictDoNothing();
}
