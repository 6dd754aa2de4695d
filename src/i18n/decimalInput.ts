import Big from 'big.js';
import type { NumberSeparators } from './conventions';
import { applySeparators, type Numeric } from './digits';

/** Values are non-negative decimal strings without an exponent. `readings` is in ascending order. */
export type DecimalInput =
  | { status: 'empty' }
  | { status: 'invalid' }
  | { status: 'ambiguous'; readings: [string, string] }
  | { status: 'valid'; value: string };

type InputSeparators = { language: NumberSeparators; region: NumberSeparators };

const normalizeSpaces = (text: string) => text.replace(/\s/g, ' ');

function toDecimalString(integer: string, fraction = ''): string {
  return new Big(`${integer || '0'}.${fraction || '0'}`).toFixed();
}

function readGroupedNumber(text: string, separators: NumberSeparators): string | null {
  const [integer = '', fraction = '', ...extraParts] = text.split(separators.decimalSeparator);
  const [leadingGroup = '', ...groups] = integer.split(normalizeSpaces(separators.groupingSeparator));
  const isWellFormed =
    extraParts.length === 0 &&
    /^[1-9]\d{0,2}$/.test(leadingGroup) &&
    groups.every((group) => /^\d{3}$/.test(group)) &&
    /^\d*$/.test(fraction);
  return isWellFormed ? toDecimalString(leadingGroup + groups.join(''), fraction) : null;
}

function readUngroupedNumber(text: string): string | null {
  const match = /^(\d*)(?:[.,](\d*))?$/.exec(text);
  return match && /\d/.test(text) ? toDecimalString(match[1] ?? '', match[2]) : null;
}

function readDecimal(text: string, separators: NumberSeparators): string | null {
  return readGroupedNumber(text, separators) ?? readUngroupedNumber(text);
}

/** The keypad follows the phone's region rather than the app's language, so both `,` and `.` are accepted. */
export function parseDecimalInput(input: string, separators: InputSeparators): DecimalInput {
  const text = normalizeSpaces(input).trim();
  if (text === '') return { status: 'empty' };
  const value = readDecimal(text, separators.language);
  if (value === null) return { status: 'invalid' };
  const regionValue = readDecimal(text, separators.region);
  if (regionValue === null || regionValue === value) return { status: 'valid', value };
  return {
    status: 'ambiguous',
    readings: new Big(value).lt(regionValue) ? [value, regionValue] : [regionValue, value],
  };
}

/** Returns field text that `parseDecimalInput` reads back as exactly `value`. */
export function formatDecimalInput(value: Numeric, separators: InputSeparators): string {
  const text = new Big(String(value)).toFixed().replace('.', separators.language.decimalSeparator);
  // Only a fraction of three digits can be mistaken for a group; a fourth digit rules that out.
  return parseDecimalInput(text, separators).status === 'ambiguous' ? `${text}0` : text;
}

/**
 * Returns `value` with grouping and at least `minDecimals` decimals, never rounded. Where the phone's region would
 * read that text as another number, it returns the result of `formatDecimalInput`.
 */
export function formatDecimalDisplay(
  value: string,
  minDecimals: number,
  separators: InputSeparators,
): string {
  const decimalCount = Math.max(minDecimals, value.split('.')[1]?.length ?? 0);
  const text = applySeparators(new Big(value).toFixed(decimalCount), separators.language);
  return parseDecimalInput(text, separators).status === 'valid'
    ? text
    : formatDecimalInput(value, separators);
}
