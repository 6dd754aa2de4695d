export interface Word {
  /** As written. */
  text: string;
  /** The result of `foldText`. */
  folded: string;
  /** The characters between the previous word and this one. */
  separator: string;
}

const WORD_PATTERN = /([^\p{L}\p{N}]*)([\p{L}\p{N}][\p{L}\p{N}\p{M}]*)/guy;

/** Lower case without diacritics. Turkish dotted and dotless i both become "i". */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/\p{M}/gu, '')
    .toLowerCase()
    .replaceAll('ı', 'i')
    .replaceAll('ß', 'ss');
}

/** Apostrophes and hyphens end a word, so "Bitcoin'in" and "Bitcoin-Kurs" both yield "Bitcoin". */
export function splitWords(text: string): Word[] {
  return [...text.matchAll(WORD_PATTERN)].map(([, separator = '', word = '']) => ({
    text: word,
    folded: foldText(word),
    separator,
  }));
}

export const splitFoldedWords = (text: string): string[] =>
  splitWords(foldText(text)).map((word) => word.folded);

/** Folded words joined by single spaces: the form in which phrases are compared. */
export const normalizePhrase = (text: string): string => splitFoldedWords(text).join(' ');

export const createWordSet = (text: string): ReadonlySet<string> => new Set(splitFoldedWords(text));

/**
 * Compiles comma-separated phrases to a pattern that matches whole words of a normalized phrase.
 * A trailing `*` matches any ending.
 */
export function compilePhrases(phrases: string): RegExp {
  const alternatives = phrases
    .split(',')
    .map((phrase) => normalizePhrase(phrase) + (phrase.trim().endsWith('*') ? '\\S*' : ''));
  return new RegExp(`(?<!\\S)(?:${alternatives.join('|')})(?!\\S)`);
}
