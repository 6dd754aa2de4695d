import { deu, eng, fra, ita, nld, porBr, spa, tur } from 'stopword';
import type { Language } from '../../i18n/languages.js';
import { createWordSet } from './words.js';

const createStopWordSet = (words: string[]) => createWordSet(words.join(' '));

/** Each language's function words, folded. */
export const STOP_WORDS: Record<Language, ReadonlySet<string>> = {
  en: createStopWordSet(eng),
  tr: createStopWordSet(tur),
  es: createStopWordSet(spa),
  fr: createStopWordSet(fra),
  de: createStopWordSet(deu),
  it: createStopWordSet(ita),
  pt: createStopWordSet(porBr),
  nl: createStopWordSet(nld),
};
