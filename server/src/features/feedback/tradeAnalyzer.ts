import type { translations, WithoutPluralSuffix } from '../../i18n/translator.js';
import type { SETUP_TAGS } from '../trading/tables.js';

/** In the order that breaks a tie in impact. */
export const HABIT_CODES = [
  'disposition_effect',
  'post_loss_size_increase',
  'stop_lowered',
  'large_loss',
  'position_concentration',
  'excessive_risk',
  'overtrading',
  'momentum_entry',
  'low_profit_capture',
  'negative_expectancy',
  'frequent_losses',
  'missing_stop',
  'early_exit',
  'small_cap_exposure',
] as const;

export const BASELINE_CODES = [
  'benchmark_return',
  'position_size',
  'exit_efficiency',
  'holding_time',
] as const;
export const FINDING_CODES = [...HABIT_CODES, ...BASELINE_CODES] as const;
export const TRADING_STYLES = ['scalper', 'day_trader', 'swing_trader', 'position_trader'] as const;
/** `unknown`: too few new trades. `not_measurable`: enough new trades, but none of the kind that the habit needs. */
export const HABIT_TRENDS = ['improved', 'unchanged', 'worse', 'unknown', 'not_measurable'] as const;
export const COUNTERFACTUAL_RULES = [
  'stop',
  'first_stop',
  'target',
  'size_cap',
  'risk_cap',
  'skip',
  'reason_only',
  'bitcoin',
] as const;

export const ANALYSIS_VERSION = 2;

export type HabitCode = (typeof HABIT_CODES)[number];
export type BaselineCode = (typeof BASELINE_CODES)[number];
export type FindingCode = (typeof FINDING_CODES)[number];
type SetupTag = (typeof SETUP_TAGS)[number];
export type TradingStyle = (typeof TRADING_STYLES)[number];
export type HabitTrend = (typeof HABIT_TRENDS)[number];
export type CounterfactualRule = (typeof COUNTERFACTUAL_RULES)[number];

type FeedbackTexts = typeof translations.en.feedback;
/** A habit with several rules has one sentence for each. */
export type EvidenceKey = WithoutPluralSuffix<keyof FeedbackTexts['evidence']>;
export type StrengthCode = keyof FeedbackTexts['strength'];

/** A name's suffix (`Usdt`, `Pct`, `Ms`) selects its format; `count` also selects the plural form. */
export type TextParameters = Record<string, number>;

export interface AnalyzedBuy {
  filledAt: Date;
  amountUsdt: number;
  equityUsdt: number;
  /** The value of the whole position right after this buy. */
  positionValueUsdt: number;
  change24hPct: number | null;
  /** Null for a coin outside the list. */
  coinRank: number | null;
  bitcoinPriceUsd: number | null;
  fearGreedValue: number | null;
}

/** A sold trade. Amounts are floats because the analysis yields statistics and never moves money. */
export interface AnalyzedTrade {
  id: string;
  coinId: string;
  costUsdt: number;
  pnlUsdt: number;
  entryAt: Date;
  exitAt: Date;
  exitBitcoinPriceUsd: number | null;
  maxFavorableExcursionUsdt: number;
  /** The best and worst unrealized return; at least and at most 0. */
  bestReturnPct: number;
  worstReturnPct: number;
  hasStop: boolean;
  /** The loss at the first stop; null without a stop below the entry price. */
  plannedRiskUsdt: number | null;
  /** The stop was lowered or removed. */
  isStopLowered: boolean;
  /** A quote since the first stop was set has been at or below it. */
  isFirstStopReached: boolean;
  /** The P/L at the last target; null without a target. */
  targetPnlUsdt: number | null;
  isManualExit: boolean;
  setupTag: SetupTag | null;
  hasEntryNote: boolean;
  hasExitNote: boolean;
  buys: AnalyzedBuy[];
  /** The largest buy within `POST_LOSS_WINDOW_MS` after the exit, of any other trade, open or closed; 0 without one. */
  maxNextBuyUsdt: number;
}

export interface Finding<Code = FindingCode> {
  code: Code;
  evidenceKey: EvidenceKey;
  parameters: TextParameters;
  tradeIds: string[];
  impactUsdt: number;
}

/** The same trades under one changed rule. Both curves hold the cumulative P/L after each exit, from 0. */
export interface Counterfactual {
  rule: CounterfactualRule;
  parameters: TextParameters;
  actualCurveUsdt: number[];
  curveUsdt: number[];
  differenceUsdt: number;
  /** Wins that are no longer wins under the rule. */
  lostWinCount: number;
}

export interface Recommendation extends Finding {
  counterfactual: Counterfactual | null;
}

export interface Strength {
  code: StrengthCode;
  parameters: TextParameters;
}

export interface AnalysisStatistics {
  tradeCount: number;
  winCount: number;
  lossCount: number;
  netPnlUsdt: number;
  /** Gross wins over gross losses; null without a loss. */
  profitFactor: number | null;
  medianHoldMs: number;
  medianWinHoldMs: number | null;
  medianLossHoldMs: number | null;
}

export interface GroupResult {
  tradeCount: number;
  netPnlUsdt: number;
  /** `netPnlUsdt` as a share of the group's cost. */
  returnPct: number;
}

export interface HabitChange {
  code: HabitCode;
  trend: HabitTrend;
}

/** Stored as JSON. It holds no text, so it renders in any language. */
export interface TradeAnalysis {
  version: typeof ANALYSIS_VERSION;
  statistics: AnalysisStatistics;
  /** Every triggered habit, in rank order. */
  habits: Finding<HabitCode>[];
  /** Exactly three, of which no two state the same fact. */
  recommendations: Recommendation[];
  strength: Strength | null;
  /** Trades with a stop against those without; null with fewer than three of either. */
  planComparison: { planned: GroupResult; unplanned: GroupResult } | null;
  /** The setup tags with at least three trades, best return first; empty with fewer than two such tags. */
  setupComparison: (GroupResult & { setupTag: SetupTag })[];
  /** Null for a user's first feedback. */
  habitChanges: HabitChange[] | null;
}

export interface PreviousFeedback {
  habitCodes: HabitCode[];
  trades: AnalyzedTrade[];
}

export interface TradeAnalyzer {
  /** `trades` holds at least one trade. */
  analyzeTrades(trades: AnalyzedTrade[], previous: PreviousFeedback | null): Promise<TradeAnalysis>;
}
