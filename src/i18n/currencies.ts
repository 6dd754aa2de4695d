import { createContext } from 'react';
import type { Currency } from '../api/generated';

export const CURRENCIES = [
  'USD',
  'EUR',
  'GBP',
  'CHF',
  'TRY',
  'BRL',
  'MXN',
  'CAD',
  'AUD',
] as const satisfies Currency[];

export const CURRENCY_SYMBOLS: Record<Currency, string> = {
  USD: '$',
  EUR: '€',
  GBP: '£',
  CHF: 'CHF',
  TRY: '₺',
  BRL: 'R$',
  MXN: 'MX$',
  CAD: 'CA$',
  AUD: 'A$',
};

export interface DisplayCurrency {
  currency: Currency;
  /** The current rate, in units of `currency` per USD. */
  currentRate: number;
}

export const USD_DISPLAY: DisplayCurrency = { currency: 'USD', currentRate: 1 };

export const DisplayCurrencyContext = createContext(USD_DISPLAY);
