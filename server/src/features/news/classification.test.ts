import { describe, expect, it } from 'vitest';
import type { Language } from '../../i18n/languages.js';
import { findMajorEvent, isAnalysis, isMarkedBreaking, removeBreakingLabel } from './classification.js';

describe('isAnalysis', () => {
  const article = {
    title: 'Fees fall',
    categories: [],
    url: 'https://a.example/news/fees',
    language: 'en' as Language,
  };

  it.each([
    { title: 'Solana price analysis' },
    { categories: ['Opinion'] },
    { url: 'https://a.example/analysis/fees' },
    { title: 'Bitcoin fiyat analizi', language: 'tr' as const },
    { title: 'Bitcoin-Kursanalyse', language: 'de' as const },
  ])('marks %j', (fields) => {
    expect(isAnalysis({ ...article, ...fields })).toBe(true);
  });

  it('does not mark a report that names Chainalysis', () => {
    expect(isAnalysis({ ...article, title: 'Chainalysis hires a chief' })).toBe(false);
  });
});

describe('isMarkedBreaking', () => {
  it.each([
    'BREAKING: Fees fall',
    '[Breaking] Fees fall',
    '🚨 JUST IN - Fees fall',
    'SON DAKİKA: Ücretler düştü',
    'Ultim’ora | Commissioni giù',
    'Dernière minute : frais en baisse',
  ])('accepts the label in "%s"', (title) => {
    expect(isMarkedBreaking({ title, categories: [] })).toBe(true);
  });

  it('accepts a category', () => {
    expect(isMarkedBreaking({ title: 'Fees fall', categories: ['Breaking News'] })).toBe(true);
  });

  it.each([
    'Bitcoin is breaking out: here is why',
    'Breaking down the upgrade: a guide',
    'Record-breaking: fees fall',
  ])('rejects "%s"', (title) => {
    expect(isMarkedBreaking({ title, categories: [] })).toBe(false);
  });
});

describe('removeBreakingLabel', () => {
  it.each([
    ['BREAKING: Fees fall', 'Fees fall'],
    ['[Breaking]: Fees fall', 'Fees fall'],
    ['🚨 JUST IN - Fees fall', 'Fees fall'],
    ['+++ Eilmeldung +++ Gebühren fallen', 'Gebühren fallen'],
    ['SON DAKİKA! Flaş: Ücretler düştü', 'Ücretler düştü'],
    ['Última hora: -5% en un día', '-5% en un día'],
  ])('shortens "%s"', (title, expected) => {
    expect(removeBreakingLabel(title)).toBe(expected);
  });

  it.each(['Breaking down the upgrade: a guide', 'BREAKING:'])('keeps "%s"', (title) => {
    expect(removeBreakingLabel(title)).toBe(title);
  });
});

describe('findMajorEvent', () => {
  it.each<[string, Language, string | null]>([
    ['Bridge hacked for $40M', 'en', 'hack'],
    ['Borsa çekimleri durdurdu', 'tr', 'halt'],
    ['El país prohíbe la minería', 'es', 'ban'],
    ['Feu vert pour un ETF', 'fr', 'approval'],
    ['Kryptobörse meldet Insolvenz', 'de', 'insolvency'],
    ['Stablecoin loses its peg', 'en', 'depeg'],
    ['Bank hosts a hackathon', 'en', null],
    ['Fund seeks approval for an ETF', 'en', null],
    ['Will Norway ban mining?', 'en', null],
    ['Regulator hands former lender chief an industry ban', 'en', null],
    ['Founder banned for life from trading', 'en', null],
    ['Lebenslanges Verbot für Ex-Börsenchef', 'de', null],
    ['Lifetime savings stolen in wallet hack', 'en', 'hack'],
  ])('classifies "%s"', (title, language, expected) => {
    expect(findMajorEvent(title, language)).toBe(expected);
  });
});
