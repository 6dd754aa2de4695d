import Big from 'big.js';
import type { MockAccount } from '../../api/generated';

export type OrderSide = 'buy' | 'sell';
export type AmountUnit = 'usdt' | 'coin';

const QUANTITY_DECIMAL_PLACES = 8;
const MAX_REQUEST_DECIMAL_PLACES = 20;

// Division rounds once, at the constructor's precision, as on the server.
const Quantity = Big();
Quantity.DP = QUANTITY_DECIMAL_PLACES;
Quantity.RM = Big.roundDown;

/** Cash is shown rounded down, so that the amount on screen can always be spent. */
export const roundDownToCents = (amountUsdt: Big.BigSource) =>
  Big(amountUsdt).round(2, Big.roundDown).toFixed();

export const toRequestDecimal = (value: string) =>
  Big(value).round(MAX_REQUEST_DECIMAL_PLACES, Big.roundDown).toFixed();

export const calculateCashShare = (availableUsdt: string, percent: number) =>
  roundDownToCents(Big(availableUsdt).times(String(percent)).div('100'));

/** An amount equal to the shown cash includes the fraction of a cent that is not shown, so that none remains. */
export const resolveBuyAmount = (amountUsdt: string, availableUsdt: string) =>
  toRequestDecimal(Big(amountUsdt).eq(roundDownToCents(availableUsdt)) ? availableUsdt : amountUsdt);

/** The server's result for a buy typed in `unit`, if it fills at `priceUsd`. `amountUsdt` is the cash that it needs. */
export function estimateBuy(amount: string, unit: AmountUnit, priceUsd: string) {
  const quantity =
    unit === 'coin'
      ? Big(amount).round(QUANTITY_DECIMAL_PLACES, Big.roundDown)
      : Quantity(amount).div(priceUsd);
  const costUsdt = quantity.times(priceUsd).toFixed();
  return { quantity: quantity.toFixed(), costUsdt, amountUsdt: unit === 'coin' ? costUsdt : amount };
}

type BuyCaution = { code: 'postLoss' } | { code: 'concentration'; sharePct: number };

/** At most one caution, and none for a buy that the cash cannot pay for. `heldValueUsdt` is the coin's open position. */
export function findBuyCaution(
  { amountUsdt, heldValueUsdt }: { amountUsdt: string; heldValueUsdt: string },
  { availableUsdt, postLossCaution, concentrationLimitPct }: MockAccount,
  equityUsdt: string | undefined,
  nowMs: number,
): BuyCaution | null {
  if (Big(amountUsdt).gt(availableUsdt)) return null;
  if (
    postLossCaution &&
    nowMs <= Date.parse(postLossCaution.expiresAt) &&
    Number(amountUsdt) >= postLossCaution.minAmountUsdt
  ) {
    return { code: 'postLoss' };
  }
  if (equityUsdt === undefined) return null;
  const sharePct = (100 * (Number(heldValueUsdt) + Number(amountUsdt))) / Number(equityUsdt);
  return sharePct > concentrationLimitPct ? { code: 'concentration', sharePct } : null;
}
