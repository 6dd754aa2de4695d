import { foldForSearch } from '../../i18n/text';
import type { MarketCoin } from './marketData';

type SearchableCoin = Pick<MarketCoin, 'id' | 'symbol' | 'name'>;

const searchKeysByCoin = new WeakMap<SearchableCoin, { symbol: string; name: string; id: string }>();

/** Also removes a ticker's "$" or "#" and the separators between words, so that "shiba-inu" equals "Shiba Inu". */
export const toSearchKey = (text: string) => foldForSearch(text).replace(/[\s$#_-]/g, '');

function getSearchKeys(coin: SearchableCoin) {
  let keys = searchKeysByCoin.get(coin);
  if (!keys) {
    keys = { symbol: toSearchKey(coin.symbol), name: toSearchKey(coin.name), id: toSearchKey(coin.id) };
    searchKeysByCoin.set(coin, keys);
  }
  return keys;
}

/**
 * Returns exact matches, prefixes, `categoryCoinIds`, then substrings, keeping the order of `coins` within each. The
 * id counts as a name, because it often holds a former or common one: "ripple" for XRP, "binancecoin" for BNB.
 */
export function searchCoins<Coin extends SearchableCoin>(
  coins: readonly Coin[],
  query: string,
  categoryCoinIds: readonly string[] = [],
): Coin[] {
  const term = toSearchKey(query);
  if (term === '') return coins.slice();
  const categoryIdSet = new Set(categoryCoinIds);
  const exactMatches: Coin[] = [];
  const prefixMatches: Coin[] = [];
  const categoryMatches: Coin[] = [];
  const substringMatches: Coin[] = [];
  for (const coin of coins) {
    const { symbol, name, id } = getSearchKeys(coin);
    if (symbol === term || name === term || id === term) exactMatches.push(coin);
    else if (symbol.startsWith(term) || name.startsWith(term) || id.startsWith(term))
      prefixMatches.push(coin);
    else if (categoryIdSet.has(coin.id)) categoryMatches.push(coin);
    else if (symbol.includes(term) || name.includes(term)) substringMatches.push(coin);
  }
  return exactMatches.concat(prefixMatches, categoryMatches, substringMatches);
}
