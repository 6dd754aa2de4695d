import type { Language } from '../../../i18n/languages.js';
import { foldText, type Word } from '../words.js';
import type { CoinName, TaggableCoin } from './coinIndex.js';
import {
  COIN_CONTEXT_WORDS,
  CONJUNCTIONS,
  DETERMINERS,
  isFrequentWord,
  isLocalWord,
  isOrdinaryWord,
  LEADING_CONTEXT_WORDS,
  NON_COIN_TERMS,
  NOUN_FIRST_LANGUAGES,
} from './vocabulary.js';

/** The words that spell a name or symbol, with their surroundings. */
export interface Mention {
  words: [Word, ...Word[]];
  previous: Word | undefined;
  next: Word | undefined;
  language: Language;
  /** False in Title Case and in German, where ordinary nouns are capitalized too. */
  isCapitalizationSignificant: boolean;
}

/** Headlines name coins up to this rank without introducing them. */
const MAX_WELL_KNOWN_RANK = 200;
/** Up to this rank, a capitalized rare word ("Stellar") more often means the coin than not. */
const MAX_MAJOR_RANK = 60;
const MAX_SHORT_SYMBOL_RANK = 350;
const MIN_UNAMBIGUOUS_LENGTH = 3;
const CLAUSE_BOUNDARY_PATTERN = /[.:;!?|–—‘“"«¿¡]| [-']/;
const NON_ASCII_PATTERN = /\P{ASCII}/u;
const LIST_SEPARATOR_PATTERN = /^(, | & |\/)$/;

export const isCapitalized = ({ text }: Word): boolean => !/^\p{Ll}/u.test(text);
const isUpperCase = (text: string) => /\p{Lu}/u.test(text) && !/\p{Ll}/u.test(text);
const isLowerCase = (text: string) => text === text.toLowerCase();
const startsClause = ({ previous, words }: Mention) =>
  !previous || CLAUSE_BOUNDARY_PATTERN.test(words[0].separator);

/** "Sonic price", "Render-Kurs", "el token Sonic" */
function hasCoinContext({ previous, words, next, language }: Mention): boolean {
  const followsNoun = words[0].separator === ' ' && LEADING_CONTEXT_WORDS.has(previous?.folded ?? '');
  if (followsNoun && NOUN_FIRST_LANGUAGES.includes(language)) return true;
  return next !== undefined && /^[ -]$/.test(next.separator) && COIN_CONTEXT_WORDS.has(next.folded);
}

function isPartOfLongerName({ previous, words, next }: Mention): boolean {
  const continuesName = previous !== undefined && words[0].separator === ' ' && isCapitalized(previous);
  const startsLongerName = next?.separator === ' ' && /^\p{Lu}/u.test(next.text);
  return continuesName || startsLongerName;
}

/** A capitalized word that neither starts a clause nor belongs to a longer name. */
function isProperNoun(mention: Mention): boolean {
  return mention.isCapitalizationSignificant && !startsClause(mention) && !isPartOfLongerName(mention);
}

/** Capitalized English words in a sentence of another language are a name, unless they are frequent enough to be a brand too. */
function isEnglishNameInForeignText(mention: Mention): boolean {
  const { words, language, isCapitalizationSignificant } = mention;
  return (
    language !== 'en' &&
    isCapitalizationSignificant &&
    words.every((word) => isCapitalized(word) && !isLocalWord(word.folded, language)) &&
    !words.every((word) => isFrequentWord(word.folded)) &&
    !isPartOfLongerName(mention)
  );
}

/** "Zcash, Dash and Monero" */
function isListItem({ previous, words, next }: Mention): boolean {
  const followsItem =
    LIST_SEPARATOR_PATTERN.test(words[0].separator) || CONJUNCTIONS.has(previous?.folded ?? '');
  const precedesItem = !next || LIST_SEPARATOR_PATTERN.test(next.separator) || CONJUNCTIONS.has(next.folded);
  return followsItem && precedesItem;
}

function isRareWordUsedAsName({ previous, words: [word], next, language }: Mention): boolean {
  const isInNounPhrase = DETERMINERS.has(previous?.folded ?? '') || next?.folded === 'of';
  return !isFrequentWord(word.folded) && !isLocalWord(word.folded, language) && !isInNounPhrase;
}

/** Whether `mention`, which spells `name`, means that coin. */
export function isNameMention({ coin, text, isAlias }: CoinName, mention: Mention): boolean {
  const { words, next, language } = mention;
  const writtenText = words.map((word) => word.text).join('');
  const hasCapital = !isLowerCase(writtenText);
  const isOrdinary = words.every((word) => isOrdinaryWord(word.folded, language));

  if (!coin) return true;
  // Turkish "adı" folds to the name ADI, but is a word of its own.
  if (!hasCapital && NON_ASCII_PATTERN.test(writtenText) && !NON_ASCII_PATTERN.test(text)) return false;
  if (isAlias) return hasCapital || !isOrdinary || isLowerCase(text);
  // "Stellar (XLM)"
  if (next?.separator.includes('(') && next.folded === foldText(coin.symbol)) return true;
  if (words.every((word) => NON_COIN_TERMS.has(word.folded))) return false;

  const isWellKnown = coin.rank <= MAX_WELL_KNOWN_RANK;
  if (!isOrdinary && writtenText.length >= MIN_UNAMBIGUOUS_LENGTH) {
    if (isWellKnown || isLowerCase(text)) return true;
    return isUpperCase(text) ? isUpperCase(writtenText) : hasCapital;
  }

  if (!isUpperCase(writtenText) && isEnglishNameInForeignText(mention)) return true;
  if (!hasCapital || !isWellKnown) return false;
  if (words.length > 1 || hasCoinContext(mention) || isListItem(mention) || isProperNoun(mention))
    return true;
  return (
    coin.rank <= MAX_MAJOR_RANK &&
    writtenText.length >= MIN_UNAMBIGUOUS_LENGTH &&
    isRareWordUsedAsName(mention)
  );
}

/** True inside a run of capitals such as "JUST IN", but not in a list such as "LINK, DOT". */
function isEmphasized({ previous, words, next, language }: Mention): boolean {
  const isEmphasizedWord = (word: Word | undefined, separator: string | undefined) =>
    word !== undefined &&
    separator === ' ' &&
    word.text.length > 1 &&
    isUpperCase(word.text) &&
    !NON_COIN_TERMS.has(word.folded) &&
    (isOrdinaryWord(word.folded, language) || NON_ASCII_PATTERN.test(word.text));
  return isEmphasizedWord(previous, words[0].separator) || isEmphasizedWord(next, next?.separator);
}

/** Whether `mention`, which spells the symbol of `coin`, means that coin. */
export function isSymbolMention(coin: TaggableCoin, mention: Mention): boolean {
  const [{ text, folded, separator }] = mention.words;
  // "$SOL", but not "$100" or "$1B".
  if (separator.endsWith('$')) return /^\p{L}/u.test(text);
  if (NON_COIN_TERMS.has(folded) || text.length === 1) return false;

  const isOrdinary = isOrdinaryWord(folded, mention.language);
  const isWellKnown = coin.rank <= MAX_WELL_KNOWN_RANK;
  // Mixed-case symbols such as "USDe".
  if (!isUpperCase(text)) return !isOrdinary && isWellKnown && /^\p{Lu}{2}/u.test(text);
  if (hasCoinContext(mention)) return true;
  if (text.length < MIN_UNAMBIGUOUS_LENGTH) return isWellKnown && isListItem(mention);
  // In a sentence-case headline, a local word in capitals is rarely that word: "el airdrop de LUNA".
  const isLocalWordAsSymbol =
    mention.language !== 'en' &&
    mention.isCapitalizationSignificant &&
    text.length > MIN_UNAMBIGUOUS_LENGTH &&
    isLocalWord(folded, mention.language);
  if (isOrdinary) return (isWellKnown || isLocalWordAsSymbol) && !isEmphasized(mention);
  // Most three-letter abbreviations are also the symbol of some minor coin.
  return text.length > MIN_UNAMBIGUOUS_LENGTH || coin.rank <= MAX_SHORT_SYMBOL_RANK;
}
