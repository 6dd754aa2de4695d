import Big from 'big.js';
import type { AlertCondition } from '../api/generated';

const PRESET_SIGNIFICANT_DIGITS = 5;

export function hasSameCondition(first: AlertCondition, second: AlertCondition): boolean {
  return (
    first.coinId === second.coinId &&
    first.direction === second.direction &&
    Big(first.target).eq(second.target)
  );
}

/** An alert fires on a crossing, so one for which this is true needs a crossing in the other direction first. */
export function isPastTarget(
  { direction, target }: Pick<AlertCondition, 'direction' | 'target'>,
  priceUsd: string,
): boolean {
  return direction === 'above' ? Big(priceUsd).gte(target) : Big(priceUsd).lte(target);
}

/** The unsigned move from `priceUsd` to `target`, in percent. For display only. */
export function calculateDistancePct(target: string, priceUsd: string): number {
  return Math.abs(Number(target) / Number(priceUsd) - 1) * 100;
}

/** The direction in which the price has to move to reach `target`. */
export function inferDirection(target: string, priceUsd: string): AlertCondition['direction'] {
  return Big(target).lt(priceUsd) ? 'below' : 'above';
}

export function calculatePresetTarget(priceUsd: string, changePct: number): string {
  return Big(priceUsd)
    .times(String(100 + changePct))
    .times('0.01')
    .prec(PRESET_SIGNIFICANT_DIGITS)
    .toFixed();
}
