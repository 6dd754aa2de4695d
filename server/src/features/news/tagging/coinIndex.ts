import { normalizePhrase, splitWords } from '../words.js';
import { COIN_ALIASES, NON_COIN_PHRASES } from './vocabulary.js';

export interface TaggableCoin {
  id: string;
  name: string;
  symbol: string;
  rank: number;
}

export interface CoinName {
  /** Null for a phrase of NON_COIN_PHRASES. */
  coin: TaggableCoin | null;
  /** The name as its source spells it. */
  text: string;
  isAlias: boolean;
}

/** Both maps are keyed by normalized phrase. A shared name or symbol belongs to the best rank. */
export interface CoinIndex {
  names: Map<string, CoinName>;
  symbols: Map<string, TaggableCoin>;
}

export const MAX_NAME_WORD_COUNT = 5;
const PARENTHESIS_PATTERN = /\s*[([].*$/;
const GENERIC_SUFFIX_PATTERN = / (protocol|network|finance)$/i;
/** Shares and funds issued as tokens carry the name of the company, which news is usually about. */
const WRAPPED_ASSET_PATTERN = /tokenized|pre-ipo|xstock|\[old\]/i;

function listNames({ name }: TaggableCoin): string[] {
  if (WRAPPED_ASSET_PATTERN.test(name)) return [];
  const fullName = name.replace(PARENTHESIS_PATTERN, '');
  const shortName = fullName.replace(GENERIC_SUFFIX_PATTERN, '');
  return splitWords(shortName).length === 1 ? [fullName, shortName] : [fullName];
}

export function buildCoinIndex(coins: TaggableCoin[]): CoinIndex {
  const index: CoinIndex = { names: new Map(), symbols: new Map() };
  const setName = (name: CoinName) => index.names.set(normalizePhrase(name.text), name);

  // Later writes take precedence: the best rank among coins, then aliases, then the excluded phrases.
  for (const coin of coins.toSorted((first, second) => second.rank - first.rank)) {
    index.symbols.set(normalizePhrase(coin.symbol), coin);
    for (const text of listNames(coin)) setName({ coin, text, isAlias: false });
  }
  for (const coin of coins) {
    const aliases = Object.hasOwn(COIN_ALIASES, coin.id) ? COIN_ALIASES[coin.id] : undefined;
    for (const text of aliases ?? []) setName({ coin, text, isAlias: true });
  }
  for (const text of NON_COIN_PHRASES) setName({ coin: null, text, isAlias: true });
  return index;
}
