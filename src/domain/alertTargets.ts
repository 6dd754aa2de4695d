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

export function createPresetCondition(priceUsd: string, changePct: number): AlertCondition {
  const target = Big(priceUsd)
    .times(String(100 + changePct))
    .times('0.01');
  return {
    direction: changePct > 0 ? 'above' : 'below',
    target: target.prec(PRESET_SIGNIFICANT_DIGITS).toFixed(),
  };
}
