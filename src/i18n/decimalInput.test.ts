import Big from 'big.js';
import fc from 'fast-check';
import { CONVENTIONS } from './conventions';
import { formatDecimalDisplay, formatDecimalInput, parseDecimalInput } from './decimalInput';
import { LANGUAGES, type Language } from './languages';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 1000 };

const getSeparators = (language: Language, region: Language = language) => ({
  language: CONVENTIONS[language],
  region: CONVENTIONS[region],
});
const anySeparators = fc
  .tuple(fc.constantFrom(...LANGUAGES), fc.constantFrom(...LANGUAGES))
  .map(([language, region]) => getSeparators(language, region));

it.each([
  ['en', '0,024', '0.024'],
  ['en', '1,5', '1.5'],
  ['en', '60,000', '60000'],
  ['en', '1,234.56', '1234.56'],
  ['en', ' .5 ', '0.5'],
  ['en', '5.', '5'],
  ['en', '1234,567', '1234.567'],
  ['en', '0.00000001', '0.00000001'],
  ['de', '0.024', '0.024'],
  ['de', '1,500', '1.5'],
  ['de', '60.000', '60000'],
  ['de', '1.234,56', '1234.56'],
  ['fr', '1 234,56', '1234.56'],
  ['fr', '1\u202f234,56', '1234.56'],
  ['fr', '1.500', '1.5'],
] as const)('in %s reads "%s" as %s', (language, text, value) => {
  expect(parseDecimalInput(text, getSeparators(language))).toEqual({ status: 'valid', value });
});

it.each(['1e5', '-3', '+3', '1,2,3', '1.2.3', '.', 'abc', '1 2', '12,34.5', '0x10', 'Infinity', '١٢'])(
  'refuses "%s" in every language',
  (text) => {
    for (const language of LANGUAGES) {
      expect(parseDecimalInput(text, getSeparators(language))).toEqual({ status: 'invalid' });
    }
  },
);

it('reports blank text as empty', () => {
  expect(parseDecimalInput('  ', getSeparators('en'))).toEqual({ status: 'empty' });
});

it('reads "0,024" in English on a German phone as 0.024', () => {
  expect(parseDecimalInput('0,024', getSeparators('en', 'de'))).toEqual({ status: 'valid', value: '0.024' });
});

it.each([
  ['en', 'de', '1,500'],
  ['de', 'en', '1,500'],
  ['en', 'de', '1.500'],
] as const)('in %s on a phone set to %s offers both readings of "%s"', (language, region, text) => {
  expect(parseDecimalInput(text, getSeparators(language, region))).toEqual({
    status: 'ambiguous',
    readings: ['1.5', '1500'],
  });
});

it('reads prefilled text back as the same value for any language and region', () => {
  const anyValue = fc
    .tuple(fc.oneof(fc.nat(999_999), fc.maxSafeNat()), fc.nat(8))
    .map(([digits, scale]) => new Big(`${digits}e-${scale}`).toFixed());
  fc.assert(
    fc.property(anyValue, anySeparators, (value, separators) => {
      expect(parseDecimalInput(formatDecimalInput(value, separators), separators)).toEqual({
        status: 'valid',
        value,
      });
    }),
    PROPERTY_OPTIONS,
  );
});

it('yields only plain non-negative decimals from arbitrary text', () => {
  const anyText = fc.string({ unit: fc.constantFrom(...'0019,,.. -e\0'), maxLength: 10 });
  fc.assert(
    fc.property(anyText, anySeparators, (text, separators) => {
      const input = parseDecimalInput(text, separators);
      return input.status !== 'valid' || /^\d+(\.\d+)?$/.test(input.value);
    }),
    PROPERTY_OPTIONS,
  );
});

describe('formatDecimalDisplay', () => {
  it.each([
    ['de', 'de', '6246', 2, '6.246,00'],
    ['fr', 'fr', '6246.5', 2, '6\u202f246,50'],
    ['en', 'en', '1500', 0, '1,500'],
    ['en', 'de', '1500', 0, '1500'],
    ['de', 'en', '1.234', 2, '1,2340'],
  ])(
    'in %s on a phone in %s writes %s with %d decimals as %s',
    (language, region, value, minDecimals, text) => {
      expect(formatDecimalDisplay(value, minDecimals, getSeparators(language, region))).toBe(text);
    },
  );

  it('returns text that reads as exactly the value', () => {
    const anyValue = fc
      .tuple(fc.nat(99_999_999), fc.nat(10))
      .map(([digits, decimalCount]) => new Big(`${digits}e-${decimalCount}`).toFixed());
    fc.assert(
      fc.property(anyValue, fc.constantFrom(0, 2), anySeparators, (value, minDecimals, separators) => {
        const text = formatDecimalDisplay(value, minDecimals, separators);
        expect(parseDecimalInput(text, separators)).toEqual({ status: 'valid', value });
      }),
      PROPERTY_OPTIONS,
    );
  });
});
