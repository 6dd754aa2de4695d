import Big from 'big.js';
import type { AlertCondition } from '../api/generated';
import { calculateChangePct } from './changePct';

// Each `price` in this file is in the currency of the target.

const PRESET_SIGNIFICANT_DIGITS = 5;

export function hasSameCondition(first: AlertCondition, second: AlertCondition): boolean {
  return (
    first.coinId === second.coinId &&
    first.direction === second.direction &&
    Big(first.target).eq(second.target) &&
    first.currency === second.currency
  );
}

/** An alert fires on a crossing, so one for which this is true needs a crossing in the other direction first. */
export function isPastTarget(
  { direction, target }: Pick<AlertCondition, 'direction' | 'target'>,
  price: string,
): boolean {
  return direction === 'above' ? Big(price).gte(target) : Big(price).lte(target);
}

/** The unsigned move from `price` to `target`, in percent. For display only. */
export function calculateDistancePct(target: string, price: string): number {
  return Math.abs(calculateChangePct(Number(price), Number(target)));
}

/** The direction in which the price has to move to reach `target`. */
export function inferDirection(target: string, price: string): AlertCondition['direction'] {
  return Big(target).lt(price) ? 'below' : 'above';
}

export function calculatePresetTarget(price: string, changePct: number): string {
  return Big(price)
    .times(String(100 + changePct))
    .times('0.01')
    .prec(PRESET_SIGNIFICANT_DIGITS)
    .toFixed();
}
