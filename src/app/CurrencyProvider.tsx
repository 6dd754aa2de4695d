import type { PropsWithChildren } from 'react';
import { DisplayCurrencyContext } from '../i18n/currencies';
import { useCurrencyConverter } from '../store/currency/useCurrencyConverter';

/** Gives the formatters the display currency and its current rate. */
export function CurrencyProvider({ children }: PropsWithChildren) {
  return <DisplayCurrencyContext value={useCurrencyConverter()}>{children}</DisplayCurrencyContext>;
}
