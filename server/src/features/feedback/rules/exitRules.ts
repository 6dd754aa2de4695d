import { median, sum } from 'simple-statistics';
import {
  calculateProfitCapture,
  getLossPct,
  getMaximum,
  getTradeIds,
  isLoss,
  isWin,
  sumCostUsdt,
  sumLossesUsdt,
  summarizeFlaggedTrades,
  sumPnlUsdt,
  toPercent,
} from '../tradeMetrics.js';
import type { HabitRule } from './habitRule.js';

export const MIN_PEAK_GAIN_PCT = 2;
const MIN_GAINING_TRADE_COUNT = 3;
const LOW_CAPTURE_PCT = 40;

export const evaluateLowProfitCapture: HabitRule = (trades) => {
  const gainingTrades = trades.filter((trade) => trade.bestReturnPct >= MIN_PEAK_GAIN_PCT);
  if (gainingTrades.length === 0) return null;

  const { capturePct, uncapturedGainUsdt } = calculateProfitCapture(gainingTrades);
  return {
    isTriggered: gainingTrades.length >= MIN_GAINING_TRADE_COUNT && capturePct < LOW_CAPTURE_PCT,
    severity: Math.max(100 - capturePct, 0),
    evidenceKey: 'lowCapture',
    parameters: { count: gainingTrades.length, capturePct, gainPct: MIN_PEAK_GAIN_PCT },
    tradeIds: getTradeIds(gainingTrades),
    impactUsdt: uncapturedGainUsdt,
  };
};

const DEEP_LOSS_PCT = 10;

export const evaluateDeepLosses: HabitRule = (trades) => {
  const worstLossPct = getMaximum(trades.map(getLossPct));
  const flaggedTrades = trades.filter((trade) => getLossPct(trade) >= DEEP_LOSS_PCT);
  return {
    isTriggered: flaggedTrades.length > 0,
    severity: worstLossPct,
    evidenceKey: 'deepLosses',
    parameters: { count: flaggedTrades.length, limitPct: DEEP_LOSS_PCT, worstLossPct },
    ...summarizeFlaggedTrades(flaggedTrades),
  };
};

const OUTLIER_LOSS_RATIO = 3;
/** A smaller loss is not large, whatever its ratio to the median loss. */
const MIN_OUTLIER_LOSS_PCT = 2;

export const evaluateOutlierLoss: HabitRule = (trades, contextTrades) => {
  const contextLosses = contextTrades.filter(isLoss);
  if (contextLosses.length === 0) return null;

  const medianLossUsdt = median(contextLosses.map((trade) => -trade.pnlUsdt));
  const worstLossUsdt = getMaximum(trades.map((trade) => -trade.pnlUsdt));
  const flaggedTrades = trades.filter(
    (trade) =>
      -trade.pnlUsdt >= OUTLIER_LOSS_RATIO * medianLossUsdt && getLossPct(trade) >= MIN_OUTLIER_LOSS_PCT,
  );
  const lossRatio = worstLossUsdt / medianLossUsdt;
  return {
    isTriggered: flaggedTrades.length > 0,
    severity: lossRatio,
    evidenceKey: 'outlierLoss',
    parameters: { worstLossUsdt, medianLossUsdt, lossRatio },
    ...summarizeFlaggedTrades(flaggedTrades),
  };
};

const MIN_EXPECTANCY_TRADE_COUNT = 5;

export const evaluateNegativeExpectancy: HabitRule = (trades) => {
  const wins = trades.filter(isWin);
  const losses = trades.filter(isLoss);
  const winRatePct = toPercent(wins.length, trades.length);
  const netLossPct = toPercent(-sumPnlUsdt(trades), sumCostUsdt(trades));
  return {
    isTriggered: trades.length >= MIN_EXPECTANCY_TRADE_COUNT && winRatePct >= 50 && netLossPct > 0,
    severity: Math.max(netLossPct, 0),
    evidenceKey: 'negativeExpectancy',
    parameters: {
      winRatePct,
      meanWinUsdt: sumPnlUsdt(wins) / Math.max(wins.length, 1),
      meanLossUsdt: sumLossesUsdt(losses) / Math.max(losses.length, 1),
    },
    ...summarizeFlaggedTrades(losses),
  };
};

export const evaluateFrequentLosses: HabitRule = (trades) => {
  const losses = trades.filter(isLoss);
  const lossRatePct = toPercent(losses.length, trades.length);
  return {
    isTriggered: trades.length >= MIN_EXPECTANCY_TRADE_COUNT && lossRatePct > 50 && sumPnlUsdt(trades) < 0,
    severity: lossRatePct,
    evidenceKey: 'frequentLosses',
    parameters: {
      count: losses.length,
      tradeCount: trades.length,
      meanLossPct: sum(losses.map(getLossPct)) / Math.max(losses.length, 1),
    },
    ...summarizeFlaggedTrades(losses),
  };
};
