import Big from 'big.js';
import type { MockAccount } from '../../api/generated';

export type OrderSide = 'buy' | 'sell';
export type AmountUnit = 'usdt' | 'coin';

const QUANTITY_DECIMAL_PLACES = 8;

/** Rounded down to cents, so that 100% never exceeds the cash. */
export const calculateCashShare = (cashUsdt: string, percent: number) =>
  Big(cashUsdt).times(String(percent)).div('100').round(2, Big.roundDown).toFixed();

/** What a buy typed in `unit` comes to at `priceUsd`. The server decides the real fill. */
export function estimateBuy(amount: string, unit: AmountUnit, priceUsd: string) {
  const exactQuantity = unit === 'coin' ? Big(amount) : Big(amount).div(priceUsd);
  return {
    quantity: exactQuantity.round(QUANTITY_DECIMAL_PLACES, Big.roundDown).toFixed(),
    amountUsdt: unit === 'coin' ? exactQuantity.times(priceUsd).toFixed() : amount,
  };
}

type BuyCaution = { code: 'postLoss' } | { code: 'concentration'; sharePct: number };

/** At most one caution, and none for a buy that the cash cannot pay for. `heldValueUsdt` is the coin's open position. */
export function findBuyCaution(
  { amountUsdt, heldValueUsdt }: { amountUsdt: string; heldValueUsdt: string },
  { cashUsdt, postLossCaution, concentrationLimitPct }: MockAccount,
  equityUsdt: string | undefined,
  nowMs: number,
): BuyCaution | null {
  if (Big(amountUsdt).gt(cashUsdt)) return null;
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
