import { z } from 'zod';

export const FOREIGN_CURRENCIES = ['EUR', 'GBP', 'CHF', 'TRY', 'BRL', 'MXN', 'CAD', 'AUD'] as const;
export const CURRENCIES = ['USD', ...FOREIGN_CURRENCIES] as const;

export type Currency = (typeof CURRENCIES)[number];
export type ForeignCurrency = (typeof FOREIGN_CURRENCIES)[number];

export const currencySchema = z.enum(CURRENCIES).meta({ id: 'Currency' });

export const isCurrency = (code: string): code is Currency =>
  CURRENCIES.some((currency) => currency === code);

export function mapForeignCurrencies<Value>(getValue: (currency: ForeignCurrency) => Value) {
  const entries = FOREIGN_CURRENCIES.map((currency) => [currency, getValue(currency)]);
  return Object.fromEntries(entries) as Record<ForeignCurrency, Value>;
}
