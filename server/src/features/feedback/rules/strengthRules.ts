import { DAY_MS, HOUR_MS } from '../../../durations.js';
import type { AnalyzedTrade, FindingCode, Strength, StrengthCode, TextParameters } from '../tradeAnalyzer.js';
import {
  calculateProfitCapture,
  getLossPct,
  getMaxEquitySharePct,
  getMaximum,
  getMedianHoldMs,
  isLoss,
  isVolatileCoin,
  isWin,
  sumLossesUsdt,
  sumPnlUsdt,
} from '../tradeMetrics.js';
import { MIN_PEAK_GAIN_PCT } from './exitRules.js';
import {
  ADVISED_POSITION_PCT,
  calculateUsualBuyUsdt,
  isSmallCapTrade,
  SMALL_CAP_RANK,
} from './sizingRules.js';
import {
  findPeakDayTrades,
  MIN_OUTCOME_COUNT,
  MIN_PACE_TRADE_COUNT,
  MOMENTUM_RISE_PCT,
} from './timingRules.js';

interface StrengthRule {
  code: StrengthCode;
  /** Findings that the strength's sentence would contradict, beside the habit of the same code. */
  contradictedBy: FindingCode[];
  /** The sentence's parameters, or null unless the trades stay well inside the habit's threshold. */
  evaluate: (trades: AnalyzedTrade[]) => TextParameters | null;
}

const MIN_TRADE_COUNT = 3;
const SMALL_LOSS_PCT = 5;
const HIGH_CAPTURE_PCT = 70;
const MEASURED_DAILY_CLOSE_COUNT = 3;
const HIGH_WIN_LOSS_RATIO = 1.5;
/** Allows for the rounding of a buy's quantity, which changes the amount of equal orders slightly. */
const EQUAL_SIZE_RATIO = 1.01;

const LOSS_FINDINGS: FindingCode[] = ['large_loss', 'negative_expectancy', 'frequent_losses', 'stop_lowered'];

const getWorstLossPct = (trades: AnalyzedTrade[]) => getMaximum(trades.map(getLossPct));

function evaluatePromptLossExits(trades: AnalyzedTrade[]) {
  const wins = trades.filter(isWin);
  const losses = trades.filter(isLoss);
  if (Math.min(wins.length, losses.length) < MIN_OUTCOME_COUNT) return null;

  const winHoldMs = getMedianHoldMs(wins);
  const lossHoldMs = getMedianHoldMs(losses);
  const isPrompt = lossHoldMs < Math.min(winHoldMs, DAY_MS) && getWorstLossPct(trades) <= SMALL_LOSS_PCT;
  return isPrompt ? { winHoldMs, lossHoldMs } : null;
}

function evaluatePostLossRestraint(trades: AnalyzedTrade[]) {
  const losses = trades.filter(isLoss);
  const usualBuyUsdt = calculateUsualBuyUsdt(trades);
  const hasLargerBuy = losses.some(
    ({ maxNextBuyUsdt, costUsdt }) => maxNextBuyUsdt > EQUAL_SIZE_RATIO * Math.min(costUsdt, usualBuyUsdt),
  );
  return losses.length >= MIN_OUTCOME_COUNT && !hasLargerBuy ? { lossCount: losses.length } : null;
}

function evaluateSmallLosses(trades: AnalyzedTrade[]) {
  const worstLossPct = getWorstLossPct(trades);
  return trades.filter(isLoss).length >= 2 && worstLossPct <= SMALL_LOSS_PCT ? { worstLossPct } : null;
}

function evaluateSmallPositions(trades: AnalyzedTrade[]) {
  const sharesPct = trades.filter(isVolatileCoin).map(getMaxEquitySharePct);
  const maxSharePct = getMaximum(sharesPct);
  return sharesPct.length >= MIN_TRADE_COUNT && maxSharePct <= ADVISED_POSITION_PCT ? { maxSharePct } : null;
}

function evaluateMeasuredPace(trades: AnalyzedTrade[]) {
  const medianHoldMs = getMedianHoldMs(trades);
  const isMeasured =
    medianHoldMs >= HOUR_MS && findPeakDayTrades(trades).length <= MEASURED_DAILY_CLOSE_COUNT;
  return trades.length >= MIN_PACE_TRADE_COUNT && isMeasured ? { medianHoldMs } : null;
}

function evaluateEntriesWithoutRise(trades: AnalyzedTrade[]) {
  const hasNoRise = trades
    .flatMap((trade) => trade.buys)
    .every(({ change24hPct }) => change24hPct !== null && change24hPct < MOMENTUM_RISE_PCT / 2);
  return hasNoRise ? { tradeCount: trades.length } : null;
}

function evaluateHighCapture(trades: AnalyzedTrade[]) {
  const gainingTrades = trades.filter((trade) => trade.bestReturnPct >= MIN_PEAK_GAIN_PCT);
  if (gainingTrades.length < MIN_TRADE_COUNT) return null;
  const { capturePct } = calculateProfitCapture(trades);
  return capturePct >= HIGH_CAPTURE_PCT ? { capturePct } : null;
}

function evaluateLargerWins(trades: AnalyzedTrade[]) {
  const wins = trades.filter(isWin);
  const losses = trades.filter(isLoss);
  if (Math.min(wins.length, losses.length) < 2 || sumPnlUsdt(trades) <= 0) return null;

  const meanWinUsdt = sumPnlUsdt(wins) / wins.length;
  const meanLossUsdt = sumLossesUsdt(losses) / losses.length;
  return meanWinUsdt >= HIGH_WIN_LOSS_RATIO * meanLossUsdt ? { meanWinUsdt, meanLossUsdt } : null;
}

const evaluateFollowedPlans = (trades: AnalyzedTrade[]) =>
  trades.every((trade) => trade.hasStop && !trade.isStopLowered) ? { tradeCount: trades.length } : null;

const evaluateLargeCaps = (trades: AnalyzedTrade[]) =>
  trades.some(isSmallCapTrade) ? null : { rank: SMALL_CAP_RANK };

/** In order of preference. */
const STRENGTH_RULES: StrengthRule[] = [
  { code: 'disposition_effect', contradictedBy: LOSS_FINDINGS, evaluate: evaluatePromptLossExits },
  {
    code: 'missing_stop',
    contradictedBy: ['early_exit', 'large_loss', 'excessive_risk'],
    evaluate: evaluateFollowedPlans,
  },
  {
    code: 'post_loss_size_increase',
    contradictedBy: ['overtrading', 'momentum_entry', 'stop_lowered'],
    evaluate: evaluatePostLossRestraint,
  },
  {
    code: 'large_loss',
    contradictedBy: [...LOSS_FINDINGS, 'position_concentration', 'excessive_risk', 'disposition_effect'],
    evaluate: evaluateSmallLosses,
  },
  {
    code: 'position_concentration',
    contradictedBy: ['post_loss_size_increase', 'excessive_risk', 'position_size'],
    evaluate: evaluateSmallPositions,
  },
  {
    code: 'overtrading',
    contradictedBy: ['post_loss_size_increase', 'holding_time'],
    evaluate: evaluateMeasuredPace,
  },
  { code: 'momentum_entry', contradictedBy: [], evaluate: evaluateEntriesWithoutRise },
  {
    code: 'low_profit_capture',
    contradictedBy: ['exit_efficiency', 'early_exit'],
    evaluate: evaluateHighCapture,
  },
  { code: 'negative_expectancy', contradictedBy: LOSS_FINDINGS, evaluate: evaluateLargerWins },
  { code: 'small_cap_exposure', contradictedBy: [], evaluate: evaluateLargeCaps },
];

/** The first strength that the trades show and that none of `findingCodes` contradicts. */
export function findStrength(trades: AnalyzedTrade[], findingCodes: FindingCode[]): Strength | null {
  if (trades.length < MIN_TRADE_COUNT) return null;
  for (const { code, contradictedBy, evaluate } of STRENGTH_RULES) {
    const isContradicted = [code, ...contradictedBy].some((other) => findingCodes.includes(other));
    const parameters = isContradicted ? null : evaluate(trades);
    if (parameters) return { code, parameters };
  }
  return null;
}
