import Big from 'big.js';
import type { TFunction } from 'i18next';
import type { Currency } from '../api/generated';
import { CONVENTIONS } from './conventions';
import { CURRENCY_SYMBOLS, type DisplayCurrency } from './currencies';
import {
  applySeparators,
  toDecimal,
  toDigits,
  toExactPriceDigits,
  toPriceDigits,
  type OptionalNumeric,
} from './digits';
import type { Language } from './languages';

export const MISSING_VALUE = '—';

const MINUS_SIGN = '−';
const MAX_QUANTITY_DECIMALS = 18;
const COMPACT_SIGNIFICANT_DIGITS = 3;
const COMPACT_UNITS = [
  { exponent: 12, key: 'format.compact.trillion' },
  { exponent: 9, key: 'format.compact.billion' },
  { exponent: 6, key: 'format.compact.million' },
  { exponent: 3, key: 'format.compact.thousand' },
] as const;

type NumberStyle = { pattern?: string; isSigned?: boolean };

/**
 * Digits come from big.js rather than Intl.NumberFormat, which takes only doubles on Hermes and lacks compact
 * notation and sign display on iOS. Every formatter returns a dash for a missing value.
 */
export function createNumberFormatters(language: Language, t: TFunction, display: DisplayCurrency) {
  const { currencyPattern, usdSymbol, percentPattern, omitsTrillionUnit } = CONVENTIONS[language];
  // Each row of a list has two compact values, and `t` costs more than the rest of their formatting.
  const compactUnits = COMPACT_UNITS.filter(
    ({ key }) => !omitsTrillionUnit || key !== 'format.compact.trillion',
  ).map(({ exponent, key }) => ({ exponent, pattern: t(key, { value: '#' }) }));

  const localizeDigits = (digits: string) => applySeparators(digits, CONVENTIONS[language]);

  function formatValue(
    value: OptionalNumeric,
    render: (magnitude: Big) => string,
    style: NumberStyle = {},
  ): string {
    const decimal = toDecimal(value);
    if (decimal === null) return MISSING_VALUE;
    const text = render(decimal.abs());
    const unsigned = style.pattern?.replace('#', text) ?? text;
    // A value that rounds to zero has no direction.
    if (!/[1-9]/.test(text)) return unsigned;
    if (decimal.s < 0) return MINUS_SIGN + unsigned;
    return style.isSigned ? `+${unsigned}` : unsigned;
  }

  const renderFixed = (decimals: number) => (magnitude: Big) =>
    localizeDigits(toDigits(magnitude, decimals, decimals));
  const renderMoney = renderFixed(2);
  const renderPrice = (magnitude: Big) => localizeDigits(toPriceDigits(magnitude, 2));

  function renderCompact(magnitude: Big): string {
    const rounded = magnitude.prec(COMPACT_SIGNIFICANT_DIGITS, Big.roundHalfUp);
    const unit = compactUnits.find(({ exponent }) => rounded.e >= exponent);
    if (!unit) return localizeDigits(toDigits(rounded, 0, 2));
    const scaled = rounded.times(`1e-${unit.exponent}`);
    const decimals = Math.max(0, COMPACT_SIGNIFICANT_DIGITS - 1 - scaled.e);
    return unit.pattern.replace('#', renderFixed(decimals)(scaled));
  }

  const ordinalRules = new Intl.PluralRules(language, { type: 'ordinal' });
  function getCurrencyStyle(currency: Currency, isSigned = false): NumberStyle {
    const symbol = (currency === 'USD' && usdSymbol) || CURRENCY_SYMBOLS[currency];
    // A symbol that ends in a letter must not touch the digits: `CHF 12.50`.
    const pattern = /[A-Z]$/.test(symbol) ? currencyPattern.replace('¤#', '¤\u00a0#') : currencyPattern;
    return { pattern: pattern.split('¤').join(symbol), isSigned };
  }

  const createCurrencyFormatter =
    (render: (magnitude: Big) => string, isSigned = false) =>
    (value: OptionalNumeric, currency = display.currency) =>
      formatValue(value, render, getCurrencyStyle(currency, isSigned));

  const currentRate = new Big(String(display.currentRate));
  const displayStyle = getCurrencyStyle(display.currency);
  const createConvertingFormatter = (render: (magnitude: Big) => string) => (valueUsd: OptionalNumeric) =>
    formatValue(valueUsd, (magnitude) => render(magnitude.times(currentRate)), displayStyle);

  const usd = getCurrencyStyle('USD');
  const usdt = { pattern: '#\u00a0USDT' };

  return {
    /** `€91,080.89` for a current price in USD: converts to the display currency at the current rate. */
    formatConvertedPrice: createConvertingFormatter(renderPrice),
    /** `€16,849.96` for a current amount in USD. */
    formatConvertedAmount: createConvertingFormatter(renderMoney),
    /** `€1.80T` for a current amount in USD. */
    formatConvertedCompact: createConvertingFormatter(renderCompact),
    /** `€0.3129` for a price that is already in `currency`, by default the display currency. */
    formatCurrencyPrice: createCurrencyFormatter(renderPrice),
    /** `−€0.0559` */
    formatSignedCurrencyPrice: createCurrencyFormatter(renderPrice, true),
    /** `€30,784.53` */
    formatCurrencyAmount: createCurrencyFormatter(renderMoney),
    /** `+€1,412.08` */
    formatSignedCurrencyAmount: createCurrencyFormatter(renderMoney, true),
    /** `€45.5B` */
    formatCompactCurrency: createCurrencyFormatter(renderCompact),
    /** `$96,412.50`, `$0.3342`, `$0.0₆64` */
    formatUsdPrice: (value: OptionalNumeric) => formatValue(value, renderPrice, usd),
    /** `$0.99995`: every digit, for a price that the user typed. */
    formatExactCurrencyPrice: createCurrencyFormatter((magnitude) =>
      localizeDigits(toExactPriceDigits(magnitude)),
    ),
    /** `191.36 USDT` */
    formatUsdtPrice: (value: OptionalNumeric) => formatValue(value, renderPrice, usdt),
    /** `92,000.00`: a price without its currency. */
    formatPlainPrice: (value: OptionalNumeric) => formatValue(value, renderPrice),
    /** `104,000`, `0.0₆64`: a price without currency or trailing zeros. */
    formatAxisPrice: (value: OptionalNumeric) =>
      formatValue(value, (magnitude) => localizeDigits(toPriceDigits(magnitude, 0))),
    /** `50,000.00 USDT` */
    formatUsdtAmount: (value: OptionalNumeric) => formatValue(value, renderMoney, usdt),
    /** `1,240`; with `decimals` 2, `32,400.00` */
    formatNumber: (value: OptionalNumeric, decimals = 0) => formatValue(value, renderFixed(decimals)),
    /** `+784.20` */
    formatSignedNumber: (value: OptionalNumeric, decimals = 2) =>
      formatValue(value, renderFixed(decimals), { isSigned: true }),
    /** `0.185`; with `symbol`, `0.185 BTC`. Exact to 18 decimals. */
    formatQuantity: (value: OptionalNumeric, symbol?: string) => {
      const quantity = formatValue(value, (magnitude) =>
        localizeDigits(toDigits(magnitude, 0, MAX_QUANTITY_DECIMALS)),
      );
      return symbol && quantity !== MISSING_VALUE ? `${quantity}\u00a0${symbol}` : quantity;
    },
    /** `54.70%` for 54.7 */
    formatPercent: (percent: OptionalNumeric, decimals = 2) =>
      formatValue(percent, renderFixed(decimals), { pattern: percentPattern }),
    /** `+2.34%` for 2.34 */
    formatSignedPercent: (percent: OptionalNumeric, decimals = 2) =>
      formatValue(percent, renderFixed(decimals), { pattern: percentPattern, isSigned: true }),
    /** `19.8M` */
    formatCompactNumber: (value: OptionalNumeric) => formatValue(value, renderCompact),
    /** `3rd` */
    formatOrdinal: (position: number) => {
      const category = ordinalRules.select(position);
      return t(`format.position.${category === 'zero' || category === 'many' ? 'other' : category}`, {
        position,
      });
    },
  };
}
