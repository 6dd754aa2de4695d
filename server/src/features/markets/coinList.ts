import { Big } from '../../decimal.js';
import type { ListedCoin } from './coinRepository.js';
import { getQuoteTime } from './quoteRules.js';
import type { ChangePeriod, Coin, CoinList, QuoteList } from './schemas.js';

/** Rounds a percentage to the two decimals that the app shows. Adding 0 turns -0 into 0. */
export const roundPercent = (percent: number) => Math.round(percent * 100) / 100 + 0;

const roundOptionalPercent = (percent: number | null) => (percent === null ? null : roundPercent(percent));

/** The app shows 3 significant digits. Truncating to 4 shortens the list and never changes how they round. */
function truncateTotal(totalUsd: string | null): string | null {
  return totalUsd === null ? null : new Big(totalUsd).prec(4, Big.roundDown).toFixed();
}

/** The order of the fields saves 1 KB of the gzipped list: similar values are adjacent, and so are constant ones. */
export function toCoin(coin: ListedCoin): Coin {
  return {
    id: coin.id,
    name: coin.name,
    symbol: coin.symbol,
    priceUsd: coin.priceUsd,
    marketCapUsd: truncateTotal(coin.marketCapUsd),
    volume24hUsd: truncateTotal(coin.volume24hUsd),
    rank: coin.rank,
    sparklineRangePct: coin.sparklineRangePct ?? undefined,
    sparkline: coin.sparkline,
    change24hPct: roundOptionalPercent(coin.change24hPct),
    change1hPct: roundOptionalPercent(coin.change1hPct),
    change7dPct: roundOptionalPercent(coin.change7dPct),
    change30dPct: roundOptionalPercent(coin.change30dPct),
    updatedAt: getQuoteTime(coin).toISOString(),
    logoUrl: coin.logoUrl,
  };
}

export function toQuoteList({ quotedAt, coins, redenominations }: CoinList, period: ChangePeriod): QuoteList {
  return {
    quotedAt,
    quotes: coins.map((coin) => [
      coin.id,
      coin.priceUsd,
      coin.change24hPct,
      coin.marketCapUsd,
      coin.volume24hUsd,
    ]),
    staleQuotedAt: Object.fromEntries(
      coins.filter((coin) => coin.updatedAt < quotedAt).map((coin) => [coin.id, coin.updatedAt]),
    ),
    periodChangesPct: period === '24h' ? undefined : coins.map((coin) => coin[`change${period}Pct`]),
    redenominations,
  };
}
