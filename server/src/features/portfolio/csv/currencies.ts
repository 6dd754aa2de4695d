import { CURRENCIES } from '../../markets/exchangeRates/currencies.js';

/** Also a coin's ticker, so it counts as money only as a quote or on Binance, where Ronin is RONIN. */
export const ROMANIAN_LEU = 'RON';

// Not every ISO code: MNT, BOB and SOS are coins wherever an exchange lists them.
const FIAT_CURRENCIES = new Set([
  ...CURRENCIES,
  ...['AED', 'ARS', 'BGN', 'CLP', 'CNY', 'COP', 'CZK'],
  ...[
    'DKK',
    'EGP',
    'GHS',
    'HKD',
    'HRK',
    'HUF',
    'IDR',
    'ILS',
    'INR',
    'ISK',
    'JPY',
    'KES',
    'KRW',
    'KZT',
    'MYR',
    'NGN',
  ],
  ...[
    'NOK',
    'NZD',
    'PEN',
    'PHP',
    'PKR',
    'PLN',
    'RUB',
    'SAR',
    'SEK',
    'SGD',
    'THB',
    'TWD',
    'UAH',
    'VND',
    'ZAR',
  ],
  ROMANIAN_LEU,
]);

const ISO_CURRENCIES = new Set(Intl.supportedValuesOf('currency'));

const DOLLAR_STABLECOINS = new Set([
  ...[
    'USDT',
    'USDC',
    'BUSD',
    'FDUSD',
    'TUSD',
    'USDP',
    'PAX',
    'DAI',
    'PYUSD',
    'RLUSD',
    'USD1',
    'USDS',
    'USDG',
    'GUSD',
  ],
]);

const CURRENCY_SIGNS: [sign: RegExp, currency: string][] = [
  [/€/, 'EUR'],
  [/£/, 'GBP'],
  [/₺|\bTL\b/, 'TRY'],
  [/R\$/, 'BRL'],
  [/CA?\$/, 'CAD'],
  [/AU?\$/, 'AUD'],
  [/MX\$/, 'MXN'],
  [/¥/, 'JPY'],
  [/₹/, 'INR'],
  [/ZŁ/, 'PLN'],
];

export const isFiat = (symbol: string) => FIAT_CURRENCIES.has(symbol);

/** As the currency of a price, any ISO code is money but MNT, in which one exchange quotes coins. */
export const isQuoteFiat = (symbol: string) =>
  symbol !== 'MNT' && (isFiat(symbol) || ISO_CURRENCIES.has(symbol));

export const isDollarStablecoin = (symbol: string) => DOLLAR_STABLECOINS.has(symbol);

/** The currency that an amount's sign or code names. A bare `$` names none. */
export function findSignCurrency(amountText: string): string | undefined {
  const text = amountText.toUpperCase();
  return CURRENCY_SIGNS.find(([sign]) => sign.test(text))?.[1] ?? text.match(/[A-Z]+/g)?.find(isFiat);
}
