import { Big } from '../../../decimal.js';
import { MAX_FRACTION_DIGIT_COUNT, MAX_INTEGER_DIGIT_COUNT } from '../limits.js';
import type { Readings } from './createNotationReader.js';

export const DECIMAL_SEPARATORS = ['point', 'comma'] as const;
export type DecimalSeparator = (typeof DECIMAL_SEPARATORS)[number];

const MAX_CELL_LENGTH = 80;
// A symbol or a few letters at either end, as in R$5, kr5 or 5 zł. One trailing letter would be a magnitude, as in 5k.
const CURRENCY_PATTERN = /[A-Z]{0,2}\p{Sc}|(?<=^[-−–+(]?)\p{L}{1,4}\.?|\p{L}{2,5}\.?(?=\)?$)/u;
const createNumberPattern = (decimalSeparator: string, groupSeparator: string) =>
  new RegExp(
    `^(?=\\D?\\d)([1-9]\\d{0,2}(?:[${groupSeparator}\\s'’]\\d{2,3})*[${groupSeparator}\\s'’]\\d{3}|\\d*)(?:[${decimalSeparator}](\\d*))?(E[+-]?\\d{1,2})?$`,
  );
const NUMBER_PATTERNS = { point: createNumberPattern('.', ','), comma: createNumberPattern(',', '.') };

/** Rounds to the stored precision. Returns undefined for a value with more integer digits than are stored. */
export function toStoredDecimal(value: Big): string | undefined {
  return value.e < MAX_INTEGER_DIGIT_COUNT ? value.round(MAX_FRACTION_DIGIT_COUNT).toFixed() : undefined;
}

/** Accepts digit grouping, a currency sign, an exponent, and a minus sign or accounting parentheses. */
export function getNumberReadings(text: string): Readings<DecimalSeparator> {
  if (text.length > MAX_CELL_LENGTH) return [];
  const signedText = text
    .toUpperCase()
    .replace(CURRENCY_PATTERN, '')
    .trim()
    .replace(/^\((.*)\)$|^(.*)-$/, '-$1$2');
  const sign = /^[-−–]/.test(signedText) ? '-' : '';
  const unsignedText = signedText.replace(/^[-−–+']/, '').trim();

  return DECIMAL_SEPARATORS.flatMap((notation) => {
    const match = NUMBER_PATTERNS[notation].exec(unsignedText);
    if (!match) return [];
    const [, integer = '', fraction = '', exponent = ''] = match;
    const value = toStoredDecimal(new Big(`${sign}0${integer.replace(/\D/g, '')}.${fraction}0${exponent}`));
    return value === undefined ? [] : [{ notation, value }];
  });
}
