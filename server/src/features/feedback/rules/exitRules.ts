import { max, median } from 'simple-statistics';
import type { AnalyzedTrade } from '../tradeAnalyzer.js';
import {
  calculateProfitCapture,
  getTradeIds,
  isLoss,
  isWin,
  sumLossesUsdt,
  summarizeFlaggedTrades,
  sumPnlUsdt,
  toPercent,
} from '../tradeMetrics.js';
import type { HabitResult, HabitRule } from './habitRule.js';

const MIN_BEST_GAIN_PCT = 2;
const MIN_GAINING_TRADE_COUNT = 3;
const LOW_CAPTURE_PCT = 40;

export const evaluateLowProfitCapture: HabitRule = (trades) => {
  const gainingTrades = trades.filter(
    (trade) => toPercent(trade.maxFavorableExcursionUsdt, trade.costUsdt) >= MIN_BEST_GAIN_PCT,
  );
  if (gainingTrades.length < MIN_GAINING_TRADE_COUNT) return null;

  const { keptPct, givenBackUsdt } = calculateProfitCapture(gainingTrades);
  return {
    isTriggered: keptPct < LOW_CAPTURE_PCT,
    isClearPass: keptPct >= 70,
    severity: 100 - keptPct,
    evidenceKey: 'lowCapture',
    parameters: { count: gainingTrades.length, keptPct, gainPct: MIN_BEST_GAIN_PCT },
    tradeIds: getTradeIds(gainingTrades),
    impactUsdt: givenBackUsdt,
  };
};

const LARGE_LOSS_PCT = 10;
const OUTLIER_LOSS_RATIO = 3;

const getLossPct = (trade: AnalyzedTrade) => toPercent(-trade.pnlUsdt, trade.costUsdt);

export const evaluateLargeLoss: HabitRule = (trades): HabitResult => {
  const losses = trades.filter(isLoss);
  if (losses.length === 0) {
    return {
      isTriggered: false,
      isClearPass: false,
      severity: 0,
      evidenceKey: 'deepLosses',
      parameters: {},
      tradeIds: [],
      impactUsdt: 0,
    };
  }

  const lossAmounts = losses.map((trade) => -trade.pnlUsdt);
  const medianLossUsdt = median(lossAmounts);
  const worstLossUsdt = max(lossAmounts);
  const worstLossPct = max(losses.map(getLossPct));
  const deepLosses = losses.filter((trade) => getLossPct(trade) >= LARGE_LOSS_PCT);
  const outliers = losses.filter((trade) => -trade.pnlUsdt >= OUTLIER_LOSS_RATIO * medianLossUsdt);
  const flaggedTrades = deepLosses.length > 0 ? deepLosses : outliers;
  return {
    isTriggered: flaggedTrades.length > 0,
    isClearPass: flaggedTrades.length === 0 && losses.length >= 2 && worstLossPct <= LARGE_LOSS_PCT / 2,
    severity: sumLossesUsdt(flaggedTrades) / trades.length,
    evidenceKey: deepLosses.length > 0 ? 'deepLosses' : 'outlierLoss',
    parameters: {
      count: flaggedTrades.length,
      limitPct: LARGE_LOSS_PCT,
      worstLossPct,
      worstLossUsdt,
      medianLossUsdt,
      lossRatio: worstLossUsdt / medianLossUsdt,
    },
    ...summarizeFlaggedTrades(flaggedTrades),
  };
};

const MIN_EXPECTANCY_TRADE_COUNT = 5;

export const evaluateNegativeExpectancy: HabitRule = (trades) => {
  if (trades.length < MIN_EXPECTANCY_TRADE_COUNT) return null;

  const wins = trades.filter(isWin);
  const losses = trades.filter(isLoss);
  const winRatePct = toPercent(wins.length, trades.length);
  const meanPnlUsdt = sumPnlUsdt(trades) / trades.length;
  // A trader who now wins less often and still loses money has not improved, so the rule cannot judge.
  if (winRatePct < 50 && meanPnlUsdt < 0) return null;

  const meanWinUsdt = sumPnlUsdt(wins) / Math.max(wins.length, 1);
  const meanLossUsdt = sumLossesUsdt(losses) / Math.max(losses.length, 1);
  return {
    isTriggered: meanPnlUsdt < 0,
    isClearPass: losses.length >= 2 && meanPnlUsdt > 0 && meanWinUsdt >= 1.5 * meanLossUsdt,
    severity: -meanPnlUsdt,
    evidenceKey: 'negativeExpectancy',
    parameters: { winRatePct, meanWinUsdt, meanLossUsdt },
    ...summarizeFlaggedTrades(losses),
  };
};
