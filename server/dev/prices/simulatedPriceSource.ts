import type { Clock } from '../../src/clock.js';
import { DAY_MS, HOUR_MS } from '../../src/durations.js';
import { FOREIGN_CURRENCIES } from '../../src/features/markets/exchangeRates/currencies.js';
import { SAMPLE_INTERVAL_MS } from '../../src/features/markets/historyRules.js';
import type { PriceSample, PriceSource } from '../../src/gateways/priceSource.js';
import { EDGE_CASE_INDEXES, simulatedCoins, simulatedCoinsById, type SimulatedCoin } from './catalog.js';
import { simulatedCategories } from './simulatedCategories.js';
import { roundPriceUsd } from './simulatedPrices.js';
import { getSimulatedRate } from './simulatedRates.js';
import { getSimulatedProfile } from './simulatedProfiles.js';
import { calculateVolumeUsd, createFeedRow, createSamples, getRowTimeMs } from './simulatedRows.js';

export interface SimulatedPriceSource extends PriceSource {
  /** Coin ids with the price that they keep until the entry is deleted. */
  pinnedPrices: Map<string, string>;
}

export function createSimulatedHistory(
  coin: SimulatedCoin,
  now: Date,
  dayCount: number,
  intervalMs: number,
): PriceSample[] {
  if (coin.index === EDGE_CASE_INDEXES.noHistory) return [];
  const samples = createSamples(coin, getRowTimeMs(coin, now.getTime()), dayCount, intervalMs);
  return samples.map(({ timeMs, priceUsd }) => ({
    timeMs,
    priceUsd: roundPriceUsd(priceUsd),
    volume24hUsd: calculateVolumeUsd(coin, priceUsd * coin.circulatingSupply, timeMs),
  }));
}

function getSampleIntervalMs(dayCount: number): number {
  if (dayCount <= 1) return SAMPLE_INTERVAL_MS;
  return dayCount <= 90 ? HOUR_MS : DAY_MS;
}

export function createSimulatedPriceSource(clock: Clock, publicUrl: string): SimulatedPriceSource {
  const pinnedPrices = new Map<string, string>();

  function createResult(coins: SimulatedCoin[]) {
    const now = clock.now();
    const rows = coins.map((coin) =>
      createFeedRow(
        coin,
        now,
        `${publicUrl}/dev/logos/${encodeURIComponent(coin.id)}.png`,
        pinnedPrices.get(coin.id),
      ),
    );
    return Promise.resolve({ coins: rows, isComplete: true });
  }

  return {
    name: 'Simulator',
    pinnedPrices,
    fetchTopCoins: () => createResult(simulatedCoins),
    fetchCoins: (coinIds) => createResult(simulatedCoins.filter(({ id }) => coinIds.includes(id))),
    fetchExchangeRates: () =>
      Promise.resolve(
        new Map(
          FOREIGN_CURRENCIES.map((currency) => [currency, getSimulatedRate(currency, clock.now().getTime())]),
        ),
      ),
    // seedExchangeRates stores the rates of past days.
    fetchBitcoinYear: () => Promise.resolve([]),
    fetchCategoryIds: () => Promise.resolve([...simulatedCategories.keys()]),
    fetchCategoryCoinIds: (categoryId) => Promise.resolve(simulatedCategories.get(categoryId) ?? []),
    fetchProfile: (coinId) => Promise.resolve(getSimulatedProfile(coinId)),
    fetchHistory(coinId, dayCount) {
      const coin = simulatedCoinsById.get(coinId);
      return Promise.resolve(
        coin ? createSimulatedHistory(coin, clock.now(), dayCount, getSampleIntervalMs(dayCount)) : [],
      );
    },
  };
}
