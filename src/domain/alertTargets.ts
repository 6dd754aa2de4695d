import Big from 'big.js';
import type { PriceAlert } from '../api/generated';

const PRESET_SIGNIFICANT_DIGITS = 5;

type AlertCondition = Pick<PriceAlert, 'direction' | 'target'>;

/** An alert fires on a crossing, so one whose target is already reached waits for the price to come back first. */
export function isPastTarget({ direction, target }: AlertCondition, priceUsd: string): boolean {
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
