import { Big } from '../../../decimal.js';
import { isDollarStablecoin, isFiat, isQuoteFiat, ROMANIAN_LEU } from './currencies.js';
import type { CsvFormat } from './formats/csvFormat.js';
import { toStoredDecimal } from './getNumberReadings.js';
import { shortenCell, type Asset } from './movement.js';

const SYMBOL_ALIASES = new Map([
  ['XBT', 'BTC'],
  ['XDG', 'DOGE'],
  // Staked ether at Coinbase and Kraken.
  ['ETH2', 'ETH'],
]);
// Within these, price × quantity and the total differ by rounding only.
const TOTAL_ROUNDING_AMOUNT = 0.005;
const TOTAL_ROUNDING_RATIO = 0.0001;

/** `position` is `quote` for the currency of a price, and `base` for what is bought or sold. */
export function createAsset(
  text: string,
  position: 'base' | 'quote',
  { name, stablecoinsAsCash }: CsvFormat,
): Asset {
  const symbol = shortenCell(SYMBOL_ALIASES.get(text) ?? text);
  if (isDollarStablecoin(symbol))
    return { symbol, isCash: stablecoinsAsCash === 'everywhere' || stablecoinsAsCash === position };
  if (position === 'quote') return { symbol, isCash: isQuoteFiat(symbol) };
  return { symbol, isCash: isFiat(symbol) && (symbol !== ROMANIAN_LEU || name === 'binance') };
}

const getTolerance = (total: string) => Number(total) * TOTAL_ROUNDING_RATIO + TOTAL_ROUNDING_AMOUNT;

/** True when `total` differs from `price` × `quantity` by `fee`, rather than by rounding. */
export function isFeeInTotal(quantity: string, price: string, total: string, fee: string): boolean {
  const difference = Math.abs(Number(price) * Number(quantity) - Number(total));
  return difference > getTolerance(total) && Math.abs(difference - Number(fee)) <= getTolerance(total);
}

/** The total is what was paid, so it overrides a price that contradicts it. */
function calculateUnitPrice(quantity: string, price: string | undefined, total: string | undefined) {
  if (total === undefined || (total === '0' && price !== undefined)) return price;
  if (
    price !== undefined &&
    Math.abs(Number(price) * Number(quantity) - Number(total)) <= getTolerance(total)
  )
    return price;
  return toStoredDecimal(new Big(total).div(quantity));
}

/** What `quantity` of an asset was exchanged for: a price in money, a quantity of another coin, or both. */
export function createQuote(
  quantity: string,
  quote: Asset,
  price: string | undefined,
  total: string | undefined,
) {
  const isMoney = quote.isCash || isDollarStablecoin(quote.symbol);
  const amount = isMoney ? calculateUnitPrice(quantity, price, total) : undefined;
  const counterQuantity = quote.isCash
    ? undefined
    : (total ?? (price && toStoredDecimal(new Big(price).times(quantity))));
  return {
    price: amount === undefined ? null : { amount, currency: quote.symbol, statedAmount: price },
    counter: counterQuantity && counterQuantity !== '0' ? { ...quote, quantity: counterQuantity } : null,
  };
}
