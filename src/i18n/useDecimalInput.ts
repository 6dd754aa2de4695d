import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../services/useServices';
import { CONVENTIONS } from './conventions';
import { CURRENCIES } from './currencies';
import {
  formatDecimalDisplay,
  formatDecimalInput,
  parseDecimalInput,
  type DecimalInput,
} from './decimalInput';
import type { Numeric } from './digits';
import { useAppLanguage } from './useAppLanguage';

const MONEY_UNITS: readonly string[] = [...CURRENCIES, 'USDT'];
const MONEY_DECIMALS = 2;

/** Reads and writes the text of an `AmountField` for the app's language and the phone's region. */
export function useDecimalInput() {
  const { t } = useTranslation();
  const language = useAppLanguage();
  const { locale } = useServices();

  return useMemo(() => {
    const separators = { language: CONVENTIONS[language], region: locale.getNumberSeparators() };
    const formatReading = (value: string) => value.replace('.', separators.language.decimalSeparator);

    function getInputError(input: DecimalInput): string | undefined {
      switch (input.status) {
        case 'valid':
          return undefined;
        case 'empty':
          return t('common.amount.required');
        case 'invalid':
          return t('common.amount.invalid', { example: formatReading('1234.56') });
        case 'ambiguous':
          return t('common.amount.ambiguous', {
            first: formatReading(input.readings[0]),
            second: formatReading(input.readings[1]),
          });
      }
    }

    return {
      parseInput: (text: string) => parseDecimalInput(text, separators),
      /** Returns text to prefill a field with. */
      formatInput: (value: Numeric) => formatDecimalInput(value, separators),
      /** Returns text to show in a field that is not being edited. */
      formatDisplay: (value: string, unit: string) =>
        formatDecimalDisplay(value, MONEY_UNITS.includes(unit) ? MONEY_DECIMALS : 0, separators),
      /** Formats a decimal string without grouping, which is what made its text ambiguous. */
      formatReading,
      getInputError,
    };
  }, [language, locale, t]);
}
