import type { Language } from '../../../i18n/languages.js';
import { STOP_WORDS } from '../stopWords.js';
import { compilePhrases, createWordSet, foldText, normalizePhrase, splitFoldedWords } from '../words.js';

export interface HeadlineFeatures {
  normalizedTitle: string;
  /** The stems that distinguish one event from another. */
  distinctiveStems: Set<string>;
  /** Figures at full scale, so that "$87M" equals "87 million". */
  amounts: number[];
  /** 1 for a rise, -1 for a fall, 0 for neither or both. */
  priceDirection: number;
  /** 1 for approved, bought or resumed, -1 for their opposites, 0 for neither or both. */
  outcome: number;
  /** A digest, forecast or question. */
  isCommentary: boolean;
}

/** A prefix replaces a stemmer in all eight languages: "sanctions" and "sanctioned" share one. */
const STEM_LENGTH = 5;
const getStem = (word: string) => word.replace(/(?<=...)s$/, '').slice(0, STEM_LENGTH);

const GENERIC_STEMS = new Set(
  [
    ...createWordSet(`
      bitcoin btc ethereum ether eth xrp crypto kripto cripto krypto coin altcoin token blockchain price market
      million billion news today week month year new says amid will could why next analyst trader investor
      stablecoin rally surge soar jump pump rocket breakout hit high low time top lead whale
      fiyat piyasa milyon milyar dolar precio mercado millones prix cours marché dollar kurs preis markt
      prezzo mercato milioni preço milhões koers prijs miljoen`),
  ].map(getStem),
);

const POLARITY_PATTERNS = {
  price: {
    positive: compilePhrases(`
      rise, rises, rose, climb*, jump*, surge*, soar*, spike*, rall*, rebound*, yüksel*, sube*, subida, hausse, grimpe*,
      bondit, steigt, steigen, rialzo, balza, sobe*, dispara, stijg*`),
    negative: compilePhrases(`
      fall*, fell, drop*, slid*, slip*, plunge*, plummet*, crash*, sink*, tumble*, düş*, cae, caen, caída, baisse, chute*,
      recule*, fällt, sinkt, scende, calo, crolla, cai, caem, queda, despenca, daal*, daling, zakt`),
  },
  outcome: {
    positive: compilePhrases(`
      inflow*, approve*, buys, resume*, reopen*, onayla*, aprueba, approuve, genehmigt, approva, aprova`),
    negative: compilePhrases(`
      outflow*, reject*, denies, delay*, sells, halt*, redde*, rechaza, rejette, lehnt, respinge, rejeita`),
  },
};

/** Digests and forecasts, whose titles resemble each other without sharing an event. */
const COMMENTARY_PATTERN = compilePhrases(`
  what happened, live updates, digest, roundup, recap, morning minute, and more, prediction for, market prediction, price prediction*,
  predicts, price analysis, forecast, to buy, presale*, fiyat tahmini, predicción, pronóstico, prévision*, prognose,
  kursprognose, previsione, previsioni, previsão, koersverwachting`);

const AMOUNT_PATTERN = /(?<![\p{L}\d])(\d+(?:[.,]\d+)*)(?:\s?(\p{L}+))?/gu;
const SCALE_PATTERNS: [RegExp, number][] = [
  [/^(b|bn|billions?|mrd|milliard\w*|milyar|miliard\w*|miljard|bilh\w+)$/, 1e9],
  [/^(m|mio|mill?[iyjh]?o\w+)$/, 1e6],
  [/^k$/, 1e3],
];

function extractAmounts(title: string): number[] {
  return [...foldText(title).matchAll(AMOUNT_PATTERN)].map(([, digits = '', suffix = '']) => {
    // A separator before exactly three digits groups thousands in every supported language.
    const value = Number.parseFloat(digits.replace(/[.,](?=\d{3}(\D|$))/g, '').replace(',', '.'));
    return value * (SCALE_PATTERNS.find(([pattern]) => pattern.test(suffix))?.[1] ?? 1);
  });
}

function getPolarity(phrase: string, patterns: { positive: RegExp; negative: RegExp }): number {
  return Number(patterns.positive.test(phrase)) - Number(patterns.negative.test(phrase));
}

export function extractHeadlineFeatures(title: string, language: Language): HeadlineFeatures {
  const phrase = normalizePhrase(title);
  const stems = splitFoldedWords(title)
    .filter((word) => word.length > 1 && !/^\d/.test(word) && !STOP_WORDS[language].has(word))
    .map(getStem);
  return {
    normalizedTitle: phrase,
    distinctiveStems: new Set(stems.filter((stem) => !GENERIC_STEMS.has(stem))),
    amounts: extractAmounts(title),
    priceDirection: getPolarity(phrase, POLARITY_PATTERNS.price),
    outcome: getPolarity(phrase, POLARITY_PATTERNS.outcome),
    isCommentary: title.endsWith('?') || COMMENTARY_PATTERN.test(phrase),
  };
}
