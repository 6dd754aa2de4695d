import type { HabitCode } from '../tradeAnalyzer.js';
import {
  evaluateDeepLosses,
  evaluateFrequentLosses,
  evaluateLowProfitCapture,
  evaluateNegativeExpectancy,
  evaluateOutlierLoss,
} from './exitRules.js';
import type { HabitRule } from './habitRule.js';
import {
  evaluateEarlyExit,
  evaluateExcessiveRisk,
  evaluateMissingStop,
  evaluateStopLowered,
} from './planRules.js';
import {
  evaluatePositionConcentration,
  evaluatePostLossSizeIncrease,
  evaluateSmallCapExposure,
} from './sizingRules.js';
import {
  evaluateBriefHolds,
  evaluateDispositionEffect,
  evaluateFrequentCloses,
  evaluateMomentumEntry,
} from './timingRules.js';

/** Each rule has one measure. The first triggered rule of a habit gives its finding. */
export const HABIT_RULES: Record<HabitCode, HabitRule[]> = {
  disposition_effect: [evaluateDispositionEffect],
  post_loss_size_increase: [evaluatePostLossSizeIncrease],
  stop_lowered: [evaluateStopLowered],
  large_loss: [evaluateDeepLosses, evaluateOutlierLoss],
  position_concentration: [evaluatePositionConcentration],
  excessive_risk: [evaluateExcessiveRisk],
  overtrading: [evaluateFrequentCloses, evaluateBriefHolds],
  momentum_entry: [evaluateMomentumEntry],
  low_profit_capture: [evaluateLowProfitCapture],
  negative_expectancy: [evaluateNegativeExpectancy],
  frequent_losses: [evaluateFrequentLosses],
  missing_stop: [evaluateMissingStop],
  early_exit: [evaluateEarlyExit],
  small_cap_exposure: [evaluateSmallCapExposure],
};
