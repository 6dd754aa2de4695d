import { Big } from '../../decimal.js';
import { ApiError } from '../../http/ApiError.js';
import { MIN_BUY_USDT, QUANTITY_DECIMAL_PLACES } from './limits.js';
import type { PositionSnapshot } from './tables.js';

const ENTRY_PRICE_SIGNIFICANT_DIGITS = 15;

// Division rounds once, at the constructor's precision. Rounding the default 20 places down afterwards
// could give a quantity whose cost exceeds the amount.
const Quantity = Big();
Quantity.DP = QUANTITY_DECIMAL_PLACES;
Quantity.RM = Big.roundDown;

const Price = Big();
Price.DP = 60;

export type BuySize = { quantity: string } | { amountUsdt: string };

/** The quantity and exact cost of a buy. Throws an ApiError when it is below the minimum or above `availableUsdt`. */
export function calculateBuy(size: BuySize, priceUsd: string, availableUsdt: string) {
  const isAmount = 'amountUsdt' in size;
  const requestedUsdt = isAmount ? Big(size.amountUsdt) : Big(size.quantity).times(priceUsd);
  if (requestedUsdt.lt(MIN_BUY_USDT))
    throw new ApiError(422, 'order_below_minimum', { minimum: MIN_BUY_USDT });

  const quantity = isAmount
    ? Quantity(size.amountUsdt).div(priceUsd)
    : Big(size.quantity).round(QUANTITY_DECIMAL_PLACES, Big.roundDown);
  const costUsdt = quantity.times(priceUsd);
  if ((isAmount ? requestedUsdt : costUsdt).gt(availableUsdt))
    throw new ApiError(422, 'insufficient_balance');
  if (quantity.eq('0')) throw new ApiError(422, 'order_quantity_too_small');
  return { quantity: quantity.toFixed(), costUsdt: costUsdt.toFixed() };
}

interface PositionSize {
  quantity: string;
  costUsdt: string;
}

export function calculateSell({ quantity, costUsdt }: PositionSize, priceUsd: string) {
  const proceedsUsdt = Big(quantity).times(priceUsd);
  return { proceedsUsdt: proceedsUsdt.toFixed(), pnlUsdt: proceedsUsdt.minus(costUsdt).toFixed() };
}

/** The weighted price of a position's buys. For display only: P/L uses the exact `costUsdt`. */
export function calculateEntryPrice({ quantity, costUsdt }: PositionSize): string {
  return Price(costUsdt).div(quantity).prec(ENTRY_PRICE_SIGNIFICANT_DIGITS).toFixed();
}

export function calculateEquity(cashUsdt: string, positions: PositionSnapshot[]): string {
  return positions
    .reduce((total, { quantity, priceUsd }) => total.plus(Big(quantity).times(priceUsd)), Big(cashUsdt))
    .toFixed();
}

export const calculateReservedCash = (limitOrders: { amountUsdt: string }[]): string =>
  limitOrders.reduce((total, { amountUsdt }) => total.plus(amountUsdt), Big('0')).toFixed();
