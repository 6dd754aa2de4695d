import { createI18n } from './createI18n';
import { expandSubscriptZeros } from './digits';
import { LANGUAGES, type Language } from './languages';
import { getFormatters } from './useFormatters';

const getFormattersIn = (language: Language) => getFormatters(createI18n(language));
const normalizeSpaces = (text: string) => text.replace(/\s/g, ' ');
const english = getFormattersIn('en');

describe('formatUsdPrice', () => {
  it.each([
    ['96412.5', '$96,412.50'],
    ['20.144', '$20.14'],
    ['2.31044', '$2.3104'],
    ['1', '$1.00'],
    ['0.99996', '$1.00'],
    ['0.33421', '$0.3342'],
    ['0.00001782', '$0.00001782'],
    ['0.000001234', '$0.0₅1234'],
    ['0.0000099999', '$0.00001'],
    ['0.00000064', '$0.0₆64'],
    [1.72e-10, '$0.0₉172'],
    [3e-14, '$0.0₁₃3'],
  ])('formats %s as %s', (price, expected) => {
    expect(english.formatUsdPrice(price)).toBe(expected);
  });

  it.each(LANGUAGES)('never shows a positive price as zero or with an exponent in %s', (language) => {
    const { formatUsdPrice } = getFormattersIn(language);
    for (let exponent = -30; exponent <= 25; exponent += 1) {
      const text = formatUsdPrice(Number(`1.7e${exponent}`));
      expect(text).toMatch(/1.?7/);
      expect(text).not.toMatch(/e/i);
    }
  });

  it('can be read out in full', () => {
    expect(expandSubscriptZeros(english.formatUsdPrice('0.00000064'))).toBe('$0.00000064');
    expect(expandSubscriptZeros(english.formatUsdPrice(3e-14))).toBe('$0.00000000000003');
  });
});

describe('signed values', () => {
  it.each([
    [2.34, '+2.34%'],
    [-1.86, '−1.86%'],
    [-0.001, '0.00%'],
    [0.004, '0.00%'],
    [-0.005, '−0.01%'],
  ])('formats a change of %s as %s', (changePct, expected) => {
    expect(english.formatSignedPercent(changePct)).toBe(expected);
  });

  it('puts the sign before the currency', () => {
    expect(english.formatSignedCurrencyAmount('-3725.12')).toBe('−$3,725.12');
  });

  it('gives no sign to an amount that rounds to zero', () => {
    expect(english.formatSignedNumber('-0.0004')).toBe('0.00');
  });
});

describe('compact amounts', () => {
  it.each([
    [1.2e9, '$1.20B'],
    [48.24e9, '$48.2B'],
    [400e9, '$400B'],
    [999_600_000, '$1.00B'],
    [999.7, '$1.00K'],
    [12.5, '$12.5'],
    [0, '$0'],
    [4.2e17, '$420,000T'],
  ])('formats %s as %s', (amount, expected) => {
    expect(english.formatCompactCurrency(amount)).toBe(expected);
  });

  it.each([
    ['de', 1.2e9, '1,20 Mrd. $'],
    ['de', 3.41e12, '3,41 Bio. $'],
    ['pt', 3.41e12, 'US$ 3,41 tri'],
    ['tr', 1.2e9, '$1,20 Mr'],
    ['tr', 1200, '$1,20 bin'],
    ['es', 1.9e12, '1,90 bill. $'],
    ['fr', 1.9e12, '1 900 Md $'],
    ['it', 1.9e12, '1.900 Mld $'],
    ['nl', 1.9e12, '$ 1.900 mld'],
  ] as const)('in %s formats %s as %s', (language, amount, expected) => {
    expect(normalizeSpaces(getFormattersIn(language).formatCompactCurrency(amount))).toBe(expected);
  });
});

describe('language conventions', () => {
  it.each([
    ['en', '2.34%', '50,000.00 USDT', '3rd'],
    ['tr', '%2,34', '50.000,00 USDT', '3.'],
    ['es', '2,34 %', '50.000,00 USDT', '3.º'],
    ['fr', '2,34 %', '50 000,00 USDT', '3e'],
    ['de', '2,34 %', '50.000,00 USDT', '3.'],
    ['it', '2,34%', '50.000,00 USDT', '3º'],
    ['pt', '2,34%', '50.000,00 USDT', '3º'],
    ['nl', '2,34%', '50.000,00 USDT', '3e'],
  ] as const)('%s writes %s, %s and %s', (language, ...expected) => {
    const { formatPercent, formatUsdtAmount, formatOrdinal } = getFormattersIn(language);
    expect([formatPercent(2.34), formatUsdtAmount('50000'), formatOrdinal(3)].map(normalizeSpaces)).toEqual(
      expected,
    );
  });

  it('picks the ordinal suffix by the plural rules', () => {
    expect([1, 2, 11, 12, 21, 23].map(english.formatOrdinal)).toEqual([
      '1st',
      '2nd',
      '11th',
      '12th',
      '21st',
      '23rd',
    ]);
    expect([1, 2].map(getFormattersIn('fr').formatOrdinal)).toEqual(['1er', '2e']);
  });
});

it('keeps digits that a double would lose', () => {
  expect(english.formatQuantity('12345678901234.12345678')).toBe('12,345,678,901,234.12345678');
  expect(english.formatCurrencyAmount('99999999999999.99')).toBe('$99,999,999,999,999.99');
});

it.each([null, undefined, NaN, Infinity])('formats %s as a dash', (value) => {
  expect(english.formatUsdPrice(value)).toBe('—');
  expect(english.formatQuantity(value, 'BTC')).toBe('—');
});

describe('a display currency', () => {
  it.each([
    ['en', 'EUR', '€1,234.50'],
    ['en', 'CHF', 'CHF 1,234.50'],
    ['de', 'EUR', '1.234,50 €'],
    ['tr', 'TRY', '₺1.234,50'],
    ['pt', 'BRL', 'R$ 1.234,50'],
    ['es', 'MXN', '1.234,50 MX$'],
  ] as const)('is written in %s with %s as %s', (language, currency, expectedText) => {
    const { formatConvertedPrice } = getFormatters(createI18n(language), { currency, currentRate: 0.5 });
    expect(normalizeSpaces(formatConvertedPrice('2469'))).toBe(expectedText);
  });

  it('leaves a value that is already in a currency unconverted', () => {
    const { formatCurrencyAmount } = getFormatters(createI18n('en'), { currency: 'EUR', currentRate: 0.5 });
    expect(formatCurrencyAmount('10', 'GBP')).toBe('£10.00');
  });
});
