import type { AnalyzedTrade, Finding } from '../tradeAnalyzer.js';

export interface HabitResult extends Omit<Finding, 'code'> {
  isTriggered: boolean;
  /** The non-negative measure that the rule's threshold applies to. Higher is worse. */
  severity: number;
}

/**
 * Returns null when `trades` holds nothing that the rule can measure.
 * `contextTrades` includes `trades`, and may add earlier ones, which are not judged.
 */
export type HabitRule = (trades: AnalyzedTrade[], contextTrades: AnalyzedTrade[]) => HabitResult | null;
