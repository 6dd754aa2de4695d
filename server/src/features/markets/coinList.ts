import { Big } from '../../decimal.js';
import type { ListedCoin } from './coinRepository.js';
import { getQuoteTime } from './quoteRules.js';
import type { Coin, CoinList, QuoteList } from './schemas.js';

/** Rounds a percentage to the two decimals that the app shows. Adding 0 turns -0 into 0. */
export const roundPercent = (percent: number) => Math.round(percent * 100) / 100 + 0;

/** The app shows 3 significant digits. Truncating to 4 shortens the list and never changes how they round. */
function truncateTotal(totalUsd: string | null): string | null {
  return totalUsd === null ? null : new Big(totalUsd).prec(4, Big.roundDown).toFixed();
}

export function toCoin(coin: Omit<ListedCoin, 'change30dPct'>): Coin {
  return {
    id: coin.id,
    symbol: coin.symbol,
    name: coin.name,
    logoUrl: coin.logoUrl,
    rank: coin.rank,
    priceUsd: coin.priceUsd,
    marketCapUsd: truncateTotal(coin.marketCapUsd),
    volume24hUsd: truncateTotal(coin.volume24hUsd),
    change24hPct: coin.change24hPct === null ? null : roundPercent(coin.change24hPct),
    updatedAt: getQuoteTime(coin).toISOString(),
    sparkline: coin.sparkline,
  };
}

export function toQuoteList({ quotedAt, coins }: CoinList): QuoteList {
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
  };
}
