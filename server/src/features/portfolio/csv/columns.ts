import { toPlainWords } from './cellText.js';
import { isDollarStablecoin, isFiat } from './currencies.js';
import { COLUMN_TRANSLATIONS } from './formats/columnTranslations.js';
import { findUtcOffset } from './readTimeOfDay.js';

const MAX_NAME_LENGTH = 100;
const ZONE_PATTERN = /(?:UTC|GMT)(?:null|\s*[+−-]+\s*[\d:]+)?/i;

export interface Column {
  /** The whole name, and the name without its currency or zone. */
  keys: string[];
  /** From a name such as `USD Subtotal` or `Price (EUR)`. */
  currency: string | undefined;
  /** From a name such as `Date(UTC+2)`. */
  utcOffsetMinutes: number | undefined;
}

const toKey = (name: string) => toPlainWords(name).replaceAll(' ', '');

const TRANSLATED_KEYS = new Map(
  Object.entries(COLUMN_TRANSLATIONS).map(([name, translations]) => [toKey(name), translations.map(toKey)]),
);
const keysByName = new Map<string, string[]>();

function getKeys(englishName: string): string[] {
  const keys = keysByName.get(englishName) ?? [
    toKey(englishName),
    ...(TRANSLATED_KEYS.get(toKey(englishName)) ?? []),
  ];
  keysByName.set(englishName, keys);
  return keys;
}

const isCurrencyWord = (word: string) => isFiat(word.toUpperCase()) || isDollarStablecoin(word.toUpperCase());

export function parseColumnName(cell: string): Column {
  const name = cell.slice(0, MAX_NAME_LENGTH).replace('€', ' EUR').replace('£', ' GBP').replace('$', ' USD');
  const words = toPlainWords(name.replace(ZONE_PATTERN, ' ')).split(' ');
  const key = toKey(name);
  return {
    keys: [key, words.filter((word) => !isCurrencyWord(word)).join('')],
    // Kraken's ledger has the column amountusd.
    currency: (words.find(isCurrencyWord) ?? /usd$/.exec(key)?.[0])?.toUpperCase(),
    utcOffsetMinutes: findUtcOffset(name),
  };
}

/** The indexes of the columns with the first of `englishNames` that occurs, in any language. */
export function findColumnIndexes(columns: Column[], englishNames: string[]): number[] {
  for (const key of englishNames.flatMap(getKeys)) {
    for (const keyIndex of [0, 1]) {
      const indexes = columns.flatMap(({ keys }, index) => (keys[keyIndex] === key ? [index] : []));
      if (indexes.length > 0) return indexes;
    }
  }
  return [];
}
