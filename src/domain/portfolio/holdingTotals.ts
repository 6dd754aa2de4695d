import type { Transaction } from '../../api/generated';
import type { CurrencyConverter } from '../currency/currencyConverter';
import { FIXED_ONE, getMinimum, toFixedPoint } from './fixedPoint';

export type DayRates = Pick<CurrencyConverter, 'currency' | 'getRate'>;

/** The running totals of one coin's replay, in fixed point. Amounts of money are in the display currency. */
export const createTotals = () => ({
  quantity: 0n,
  /** The part of `quantity` that was withdrawn to the user's own wallet and has not been deposited again. */
  withdrawnQuantity: 0n,
  costBasis: 0n,
  realizedPnl: 0n,
  rewards: 0n,
  moneyIn: 0n,
  moneyOut: 0n,
});

export type Totals = ReturnType<typeof createTotals>;

const getCoinFee = (coinId: string, { fee, feeCoinId }: Transaction) =>
  feeCoinId === coinId ? toFixedPoint(fee) : 0n;

/** How much of the coin must be held before `transaction`. A fee in a coin that arrives is taken from what arrives. */
export function getRequiredQuantity(coinId: string, transaction: Transaction): bigint {
  if (transaction.coinId !== coinId) return getCoinFee(coinId, transaction);
  return transaction.side === 'sell'
    ? toFixedPoint(transaction.quantity) + getCoinFee(coinId, transaction)
    : 0n;
}

const fixedPointRates = new Map<number, bigint>();

/** Many transactions share a day's rate, which is therefore parsed once. */
function convertUsd(valueUsd: string, date: string, { currency, getRate }: DayRates): bigint {
  if (currency === 'USD') return toFixedPoint(valueUsd);
  const rate = getRate(date);
  const fixedPointRate = fixedPointRates.get(rate) ?? toFixedPoint(String(rate));
  fixedPointRates.set(rate, fixedPointRate);
  return (toFixedPoint(valueUsd) * fixedPointRate) / FIXED_ONE;
}

/** What was paid in the display currency counts exactly. Anything else converts at the rate of its date. */
const getPrice = ({ price, currency, priceUsd, date }: Transaction, rates: DayRates) =>
  currency === rates.currency ? toFixedPoint(price) : convertUsd(priceUsd, date, rates);

/** Converted like the price. A fee in the transaction's own coin changes the quantity instead. */
function getFeeAmount({ coinId, currency, fee, feeCoinId, feeUsd, date }: Transaction, rates: DayRates) {
  if (fee === '0' || feeCoinId === coinId) return 0n;
  const isPaidInCurrency = currency === rates.currency && feeCoinId === null;
  return (isPaidInCurrency ? toFixedPoint(fee) : convertUsd(feeUsd, date, rates)) * FIXED_ONE;
}

function addQuantity(totals: Totals, quantity: bigint, paidAmount: bigint): void {
  totals.quantity += quantity;
  totals.costBasis += paidAmount;
  totals.moneyIn += paidAmount;
}

/** Removes `quantity` at the average cost, and returns the cost that it removed. */
function removeQuantity(totals: Totals, quantity: bigint): bigint {
  const cost = quantity > 0n ? (totals.costBasis * quantity) / totals.quantity : 0n;
  totals.quantity -= quantity;
  totals.costBasis -= cost;
  return cost;
}

function sellQuantity(totals: Totals, quantity: bigint, proceeds: bigint): void {
  totals.realizedPnl += proceeds - removeQuantity(totals, quantity);
  totals.moneyOut += proceeds;
}

function transferQuantity(
  totals: Totals,
  { side, isExternal }: Transaction,
  quantity: bigint,
  price: bigint,
): void {
  if (side === 'buy') {
    const returnedQuantity = getMinimum(quantity, totals.withdrawnQuantity);
    totals.withdrawnQuantity -= returnedQuantity;
    addQuantity(totals, quantity - returnedQuantity, (quantity - returnedQuantity) * price);
  } else if (isExternal) {
    // A withdrawal to someone else realizes no P/L. It counts at that day's price, or at cost without one.
    const cost = removeQuantity(totals, quantity);
    totals.moneyOut += price > 0n ? quantity * price : cost;
  } else totals.withdrawnQuantity += quantity;
}

/** `totals` must cover `getRequiredQuantity`. */
export function applyTransaction(
  totals: Totals,
  coinId: string,
  transaction: Transaction,
  rates: DayRates,
): void {
  const quantity = toFixedPoint(transaction.quantity);
  const coinFee = getCoinFee(coinId, transaction);
  const price = getPrice(transaction, rates);
  const feeAmount = getFeeAmount(transaction, rates);

  // Paying another coin's fee sells this coin at the fee's value.
  if (transaction.coinId !== coinId) sellQuantity(totals, coinFee, feeAmount);
  else if (transaction.kind === 'transfer') {
    transferQuantity(totals, transaction, quantity, price);
    sellQuantity(totals, coinFee, -feeAmount);
  } else if (transaction.kind === 'reward') {
    const value = (quantity - coinFee) * price;
    addQuantity(totals, quantity - coinFee, feeAmount);
    totals.costBasis += value;
    totals.rewards += value;
  } else if (transaction.side === 'buy')
    addQuantity(totals, quantity - coinFee, quantity * price + feeAmount);
  else sellQuantity(totals, quantity + coinFee, quantity * price - feeAmount);

  totals.withdrawnQuantity = getMinimum(totals.withdrawnQuantity, totals.quantity);
}
