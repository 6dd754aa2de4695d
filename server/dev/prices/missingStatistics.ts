import type { FeedStatistics } from '../../src/gateways/priceSource.js';

export const MISSING_STATISTICS: FeedStatistics = {
  change1hPct: null,
  change7dPct: null,
  change30dPct: null,
  change1yPct: null,
  high24hUsd: null,
  low24hUsd: null,
  fullyDilutedValueUsd: null,
  circulatingSupply: null,
  totalSupply: null,
  maxSupply: null,
  allTimeHighUsd: null,
  allTimeHighAt: null,
  allTimeLowUsd: null,
  allTimeLowAt: null,
};
