import { sum } from 'simple-statistics';
import { toDecimal } from '../../decimal.js';
import { calculateChangePct } from './changePct.js';
import { roundPercent } from './coinList.js';
import type { ListedCoin } from './coinRepository.js';

export const BITCOIN_ID = 'bitcoin';
const COMPARED_COIN_COUNT = 50;

type OverviewCoin = Pick<
  ListedCoin,
  'id' | 'marketCapUsd' | 'volume24hUsd' | 'change24hPct' | 'change30dPct'
>;

export const sumUsd = (amountsUsd: (string | null)[]) => toDecimal(Math.round(sum(amountsUsd.map(Number))));

/** Values each coin's current supply at its price before `changePct`. */
export function calculateMarketCapChangePct<Coin extends { marketCapUsd: string | null }>(
  coins: Coin[],
  getChangePct: (coin: Coin) => number | null,
): number | null {
  let currentUsd = 0;
  let previousUsd = 0;
  for (const coin of coins) {
    const changePct = getChangePct(coin);
    if (coin.marketCapUsd === null || changePct === null || changePct <= -100) continue;
    currentUsd += Number(coin.marketCapUsd);
    previousUsd += Number(coin.marketCapUsd) / (1 + changePct / 100);
  }
  return previousUsd > 0 ? roundPercent(calculateChangePct(previousUsd, currentUsd)) : null;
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
    totalMarketCapChange24hPct: calculateMarketCapChangePct(coins, (coin) => coin.change24hPct),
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
