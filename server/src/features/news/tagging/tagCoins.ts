import type { Language } from '../../../i18n/languages.js';
import { normalizePhrase, splitWords, type Word } from '../words.js';
import { MAX_NAME_WORD_COUNT, type CoinIndex } from './coinIndex.js';
import { isCapitalized, isNameMention, isSymbolMention, type Mention } from './mentionRules.js';

const MAX_COIN_TAG_COUNT = 10;
/** Title Case leaves shorter words, such as "with", in lower case. */
const MIN_CONTENT_WORD_LENGTH = 5;
const NAME_SEPARATOR_PATTERN = /^[ .-]$/;

/** The phrases that start with `firstWord`, longest first, so "Bitcoin Cash" precedes "Bitcoin". */
function listPhrases(firstWord: Word, followingWords: Word[]): Mention['words'][] {
  const endIndex = followingWords.findIndex((word) => !NAME_SEPARATOR_PATTERN.test(word.separator));
  const joinedWords = endIndex === -1 ? followingWords : followingWords.slice(0, endIndex);
  const longerPhrases = joinedWords.map((_word, wordIndex): Mention['words'] => [
    firstWord,
    ...joinedWords.slice(0, wordIndex + 1),
  ]);
  return [...longerPhrases.reverse(), [firstWord]];
}

function findCoinIds(index: CoinIndex, text: string, language: Language): string[] {
  const words = splitWords(text);
  const lowerCaseWords = words.filter(
    (word) => word.text.length >= MIN_CONTENT_WORD_LENGTH && !isCapitalized(word),
  );
  const isCapitalizationSignificant = language !== 'de' && lowerCaseWords.length >= 2;

  const coinIds: string[] = [];
  let nextIndex = 0;
  for (const [wordIndex, word] of words.entries()) {
    if (wordIndex < nextIndex) continue;
    const createMention = (phrase: Mention['words']): Mention => ({
      words: phrase,
      previous: words[wordIndex - 1],
      next: words[wordIndex + phrase.length],
      language,
      isCapitalizationSignificant,
    });

    const followingWords = words.slice(wordIndex + 1, wordIndex + MAX_NAME_WORD_COUNT);
    const [nameMatch] = listPhrases(word, followingWords).flatMap((phrase) => {
      const name = index.names.get(phrase.map(({ folded }) => folded).join(' '));
      return name && isNameMention(name, createMention(phrase))
        ? { coin: name.coin, wordCount: phrase.length }
        : [];
    });
    if (nameMatch) {
      nextIndex = wordIndex + nameMatch.wordCount;
      if (nameMatch.coin) coinIds.push(nameMatch.coin.id);
      continue;
    }

    const coin = index.symbols.get(word.folded);
    if (coin && isSymbolMention(coin, createMention([word]))) coinIds.push(coin.id);
  }
  return coinIds;
}

/**
 * A category counts only when all of it names a coin. "Bitcoin News" does not: publishers use
 * such sections for any crypto article.
 */
function findCategoryCoinIds(index: CoinIndex, category: string, language: Language): string[] {
  const phrase = normalizePhrase(category.replace(/\(.*\)/, ''));
  const isWholeCategory = index.names.has(phrase) || index.symbols.has(phrase);
  return isWholeCategory ? findCoinIds(index, category, language) : [];
}

/** The ids of the coins that an article is about, in order of first mention. */
export function tagCoins(
  index: CoinIndex,
  { title, categories, language }: { title: string; categories: string[]; language: Language },
): string[] {
  const coinIds = [
    ...findCoinIds(index, title, language),
    ...categories.flatMap((category) => findCategoryCoinIds(index, category, language)),
  ];
  return [...new Set(coinIds)].slice(0, MAX_COIN_TAG_COUNT);
}
