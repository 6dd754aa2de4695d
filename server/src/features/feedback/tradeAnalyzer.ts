import type { translations, WithoutPluralSuffix } from '../../i18n/translator.js';

/** In the order that breaks a tie in impact. */
export const HABIT_CODES = [
  'disposition_effect',
  'post_loss_size_increase',
  'large_loss',
  'position_concentration',
  'overtrading',
  'momentum_entry',
  'low_profit_capture',
  'negative_expectancy',
  'small_cap_exposure',
] as const;

export const BASELINE_CODES = [
  'benchmark_return',
  'position_size',
  'exit_efficiency',
  'holding_time',
] as const;
export const TRADING_STYLES = ['scalper', 'day_trader', 'swing_trader', 'position_trader'] as const;
export const HABIT_TRENDS = ['improved', 'unchanged', 'worse', 'unknown'] as const;

export type HabitCode = (typeof HABIT_CODES)[number];
export type BaselineCode = (typeof BASELINE_CODES)[number];
export type TradingStyle = (typeof TRADING_STYLES)[number];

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

/** A closed trade. Amounts are floats because the analysis yields statistics and never moves money. */
export interface AnalyzedTrade {
  id: string;
  coinId: string;
  costUsdt: number;
  pnlUsdt: number;
  entryAt: Date;
  exitAt: Date;
  exitBitcoinPriceUsd: number | null;
  maxFavorableExcursionUsdt: number;
  buys: AnalyzedBuy[];
}

/** A rule with several outcomes has one sentence for each. */
type EvidenceKey = WithoutPluralSuffix<keyof typeof translations.en.feedback.evidence>;

export interface Finding<Code = HabitCode | BaselineCode> {
  code: Code;
  evidenceKey: EvidenceKey;
  /** A name's suffix (`Usdt`, `Pct`, `Ms`, `Ratio`) selects its format; `count` also selects the plural form. */
  parameters: Record<string, number>;
  tradeIds: string[];
  impactUsdt: number;
}

export interface HabitFinding extends Finding<HabitCode> {
  /** Higher is worse. Comparable only between findings of one code. */
  severity: number;
}

export interface TradeStatistics {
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

export interface HabitChange {
  code: HabitCode;
  trend: (typeof HABIT_TRENDS)[number];
}

/** Stored as JSON. It holds no text, so it renders in any language. */
export interface TradeAnalysis {
  statistics: TradeStatistics;
  style: TradingStyle;
  isEarlySign: boolean;
  latestExitAt: string;
  /** Every triggered rule, by impact. */
  habits: HabitFinding[];
  /** Exactly three, with distinct codes. */
  recommendations: Finding[];
  strength: Finding<HabitCode> | null;
  /** Null for a user's first review. */
  habitChanges: HabitChange[] | null;
}

export interface TradeAnalyzer {
  /** `trades` holds at least one trade. */
  analyzeTrades(trades: AnalyzedTrade[], previousAnalysis: TradeAnalysis | null): Promise<TradeAnalysis>;
}
