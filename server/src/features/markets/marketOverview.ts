import { sum } from 'simple-statistics';
import { toDecimal } from '../../decimal.js';
import { roundPercent } from './coinList.js';
import type { ListedCoin } from './coinRepository.js';

export const BITCOIN_ID = 'bitcoin';
const COMPARED_COIN_COUNT = 50;

type OverviewCoin = Pick<
  ListedCoin,
  'id' | 'marketCapUsd' | 'volume24hUsd' | 'change24hPct' | 'change30dPct'
>;

export const sumUsd = (amountsUsd: (string | null)[]) => toDecimal(Math.round(sum(amountsUsd.map(Number))));

/** Values each coin's current supply at its price of 24 hours ago. */
export function calculateMarketCapChangePct(coins: OverviewCoin[]): number | null {
  let currentUsd = 0;
  let previousUsd = 0;
  for (const { marketCapUsd, change24hPct } of coins) {
    if (marketCapUsd === null || change24hPct === null || change24hPct <= -100) continue;
    currentUsd += Number(marketCapUsd);
    previousUsd += Number(marketCapUsd) / (1 + change24hPct / 100);
  }
  return previousUsd > 0 ? roundPercent((currentUsd / previousUsd - 1) * 100) : null;
}

/** Of the 50 largest coins other than Bitcoin, those with a known 30-day change are compared. */
function compareWithBitcoin(coins: OverviewCoin[], bitcoinChangePct: number | null) {
  const changes = coins
    .filter(({ id }) => id !== BITCOIN_ID)
    .slice(0, COMPARED_COIN_COUNT)
    .flatMap(({ change30dPct }) => change30dPct ?? []);
  if (bitcoinChangePct === null || changes.length === 0) return null;
  return {
    outperformerCount: changes.filter((change) => change > bitcoinChangePct).length,
    comparedCount: changes.length,
  };
}

/** `coins` is the list, in rank order. */
export function calculateMarketOverview(coins: OverviewCoin[]) {
  const totalMarketCapUsd = sumUsd(coins.map((coin) => coin.marketCapUsd));
  const changes = coins.flatMap(({ change24hPct }) => change24hPct ?? []);
  const bitcoin = coins.find(({ id }) => id === BITCOIN_ID);
  return {
    totalMarketCapUsd,
    totalMarketCapChange24hPct: calculateMarketCapChangePct(coins),
    totalVolume24hUsd: sumUsd(coins.map((coin) => coin.volume24hUsd)),
    bitcoinDominancePct: bitcoin?.marketCapUsd
      ? roundPercent((Number(bitcoin.marketCapUsd) / Number(totalMarketCapUsd)) * 100)
      : null,
    risingCount: changes.filter((change) => change > 0).length,
    fallingCount: changes.filter((change) => change < 0).length,
    unchangedCount: changes.filter((change) => change === 0).length,
    bitcoinComparison30d: compareWithBitcoin(coins, bitcoin?.change30dPct ?? null),
  };
}

export type MarketOverview = ReturnType<typeof calculateMarketOverview>;
