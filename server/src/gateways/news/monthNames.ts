import { LANGUAGES } from '../../i18n/languages.js';

const MIN_ABBREVIATION_LENGTH = 3;
/** German systems write "Mrz", which the Unicode locale data lacks. */
const ADDITIONAL_NAMES = [{ name: 'mrz', monthNumber: 3 }];

const normalizeName = (name: string) =>
  name.normalize('NFKD').replace(/\P{L}/gu, '').toLowerCase().replaceAll('ı', 'i');

function listMonthNames(language: string, month: 'long' | 'short') {
  const formatter = new Intl.DateTimeFormat(language, { month, timeZone: 'UTC' });
  return Array.from({ length: 12 }, (_value, monthIndex) => ({
    name: normalizeName(formatter.format(Date.UTC(2000, monthIndex))),
    monthNumber: monthIndex + 1,
  }));
}

const MONTH_NAMES = [
  ...LANGUAGES.flatMap((language) => [
    ...listMonthNames(language, 'long'),
    ...listMonthNames(language, 'short'),
  ]),
  ...ADDITIONAL_NAMES,
];

/** The month, from 1 to 12, that `text` names or abbreviates in a supported language. Undefined if it is ambiguous. */
export function findMonthNumber(text: string): number | undefined {
  const prefix = normalizeName(text);
  if (prefix.length < MIN_ABBREVIATION_LENGTH) return undefined;
  const matches = MONTH_NAMES.filter(({ name }) => name.startsWith(prefix));
  const [monthNumber, ...otherNumbers] = new Set(matches.map((match) => match.monthNumber));
  return otherNumbers.length === 0 ? monthNumber : undefined;
}
