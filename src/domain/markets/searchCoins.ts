import { foldForSearch } from '../../i18n/text';
import type { MarketCoin } from './marketData';

/**
 * Returns exact matches, then prefixes, then substrings, keeping the order of `coins` within each. An exact name
 * counts as exact too, so that "bitcoin" finds Bitcoin before a small coin whose symbol is BITCOIN.
 */
export function searchCoins<Coin extends Pick<MarketCoin, 'symbol' | 'name'>>(
  coins: readonly Coin[],
  query: string,
): Coin[] {
  const term = foldForSearch(query);
  const exactMatches: Coin[] = [];
  const prefixMatches: Coin[] = [];
  const substringMatches: Coin[] = [];
  for (const coin of coins) {
    const symbol = foldForSearch(coin.symbol);
    const name = foldForSearch(coin.name);
    if (symbol === term || name === term) exactMatches.push(coin);
    else if (symbol.startsWith(term) || name.startsWith(term)) prefixMatches.push(coin);
    else if (symbol.includes(term) || name.includes(term)) substringMatches.push(coin);
  }
  return exactMatches.concat(prefixMatches, substringMatches);
}
