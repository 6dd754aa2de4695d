import type { ExitPlan } from '../trading/tradePlan';
import type { ReplayPlan } from './simulateReplay';

/** The plan in the form that mock trading's controls take. */
export const toExitPlan = (plan: ReplayPlan | null): ExitPlan => ({
  stopPriceUsd: plan?.stopPrice?.toString() ?? null,
  targetPriceUsd: plan?.targetPrice?.toString() ?? null,
});

export const toReplayPlan = ({ stopPriceUsd, targetPriceUsd }: ExitPlan): ReplayPlan => ({
  stopPrice: stopPriceUsd === null ? null : Number(stopPriceUsd),
  targetPrice: targetPriceUsd === null ? null : Number(targetPriceUsd),
});
