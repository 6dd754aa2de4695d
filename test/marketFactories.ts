import type { Coin, CoinList, QuoteList } from '../src/api/generated';

export function createCoin(fields: Partial<Coin> = {}): Coin {
  return {
    id: 'bitcoin',
    symbol: 'BTC',
    name: 'Bitcoin',
    logoUrl: null,
    rank: 1,
    priceUsd: '60000',
    marketCapUsd: '1200000000000',
    volume24hUsd: '30000000000',
    change1hPct: 0.4,
    change24hPct: 2.5,
    change7dPct: 6,
    change30dPct: -12,
    updatedAt: new Date().toISOString(),
    sparkline: [0, 20, 63, 40],
    ...fields,
  };
}

/** Ranks `coins` in the given order and quotes them at `quotedAt`, unless they set `updatedAt`. */
export function createCoinList(coins: Partial<Coin>[] = [{}], quotedAt = new Date().toISOString()): CoinList {
  return {
    quotedAt,
    priceSourceName: null,
    coins: coins.map((fields, index) => createCoin({ rank: index + 1, updatedAt: quotedAt, ...fields })),
  };
}

/** Coins `coin-1` to `coin-N`, with symbols `C1` to `CN` and falling market caps. */
export function createNumberedCoins(coinCount: number): Partial<Coin>[] {
  return Array.from({ length: coinCount }, (_, index) => ({
    id: `coin-${index + 1}`,
    symbol: `C${index + 1}`,
    name: `Coin ${index + 1}`,
    priceUsd: String(100 + index),
    marketCapUsd: String(Math.round(1e12 / (index + 1))),
  }));
}

export function createQuoteList({ coins, quotedAt, redenominations }: CoinList, period = '24h'): QuoteList {
  return {
    quotedAt,
    redenominations,
    periodChangesPct: period === '24h' ? undefined : coins.map((coin) => coin[`change${period}Pct`]),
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
