import type { Language } from './languages';

export type NumberSeparators = { decimalSeparator: string; groupingSeparator: string };

type Conventions = NumberSeparators & {
  localeTag: string;
  /** `#` stands for the unsigned number, and `¤` for the currency's symbol. */
  currencyPattern: string;
  /** Replaces `$` where that alone would be read as the local currency. */
  usdSymbol?: string;
  percentPattern: string;
  /** Trillions are written as thousands of billions where their abbreviation would be read as "billion". */
  omitsTrillionUnit?: boolean;
};

const POINT_DECIMAL = { decimalSeparator: '.', groupingSeparator: ',' };
const COMMA_DECIMAL = { decimalSeparator: ',', groupingSeparator: '.' };
const SPACE_GROUPED = { decimalSeparator: ',', groupingSeparator: '\u202f' };

export const CONVENTIONS: Record<Language, Conventions> = {
  en: { localeTag: 'en-GB', ...POINT_DECIMAL, currencyPattern: '¤#', percentPattern: '#%' },
  tr: { localeTag: 'tr-TR', ...COMMA_DECIMAL, currencyPattern: '¤#', percentPattern: '%#' },
  es: { localeTag: 'es-ES', ...COMMA_DECIMAL, currencyPattern: '#\u00a0¤', percentPattern: '#\u00a0%' },
  fr: {
    localeTag: 'fr-FR',
    ...SPACE_GROUPED,
    currencyPattern: '#\u00a0¤',
    percentPattern: '#\u202f%',
    omitsTrillionUnit: true,
  },
  de: { localeTag: 'de-DE', ...COMMA_DECIMAL, currencyPattern: '#\u00a0¤', percentPattern: '#\u00a0%' },
  it: {
    localeTag: 'it-IT',
    ...COMMA_DECIMAL,
    currencyPattern: '#\u00a0¤',
    percentPattern: '#%',
    omitsTrillionUnit: true,
  },
  pt: {
    localeTag: 'pt-BR',
    ...COMMA_DECIMAL,
    usdSymbol: 'US$',
    currencyPattern: '¤\u00a0#',
    percentPattern: '#%',
  },
  nl: {
    localeTag: 'nl-NL',
    ...COMMA_DECIMAL,
    currencyPattern: '¤\u00a0#',
    percentPattern: '#%',
    omitsTrillionUnit: true,
  },
};
