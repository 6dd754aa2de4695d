import type { HabitFinding, AnalyzedTrade } from '../tradeAnalyzer.js';

export interface HabitResult extends Omit<HabitFinding, 'code'> {
  isTriggered: boolean;
  /** The trades gave the habit a chance to appear and stayed well clear of its trigger. */
  isClearPass: boolean;
}

/** Returns null when the trades are too few to judge the habit. */
export type HabitRule = (trades: AnalyzedTrade[]) => HabitResult | null;
