import { median } from 'simple-statistics';
import { CONCENTRATION_LIMIT_PCT, POST_LOSS_SIZE_RATIO, POST_LOSS_WINDOW_MS } from '../../trading/limits.js';
import type { AnalyzedBuy, AnalyzedTrade } from '../tradeAnalyzer.js';
import {
  getMaxEquitySharePct,
  getMaximum,
  isLoss,
  isVolatileCoin,
  sumCostUsdt,
  summarizeFlaggedTrades,
  toPercent,
} from '../tradeMetrics.js';
import type { HabitRule } from './habitRule.js';

const MIN_POST_LOSS_BUY_COUNT = 2;

/** The losing trades among `trades` that closed within `POST_LOSS_WINDOW_MS` before `buy`. */
function findPrecedingLosses(buy: AnalyzedBuy, trades: AnalyzedTrade[]): AnalyzedTrade[] {
  return trades.filter((trade) => {
    const delayMs = buy.filledAt.getTime() - trade.exitAt.getTime();
    return isLoss(trade) && !trade.buys.includes(buy) && delayMs >= 0 && delayMs <= POST_LOSS_WINDOW_MS;
  });
}

/** The median of the buys that follow no loss, so that the buys being judged cannot raise it. */
export function calculateUsualBuyUsdt(trades: AnalyzedTrade[]): number {
  const buys = trades.flatMap((trade) => trade.buys);
  const ordinaryBuys = buys.filter((buy) => findPrecedingLosses(buy, trades).length === 0);
  // Empty only when the first buys and losing exits share one timestamp.
  return median((ordinaryBuys.length > 0 ? ordinaryBuys : buys).map((buy) => buy.amountUsdt));
}

export const evaluatePostLossSizeIncrease: HabitRule = (trades, contextTrades) => {
  const medianBuyUsdt = calculateUsualBuyUsdt(contextTrades);
  const isLargeAfterLoss = (buy: AnalyzedBuy) =>
    buy.amountUsdt >= POST_LOSS_SIZE_RATIO * medianBuyUsdt &&
    findPrecedingLosses(buy, contextTrades).length > 0;
  const count = trades.flatMap((trade) => trade.buys).filter(isLargeAfterLoss).length;
  if (count === 0 && !trades.some(isLoss)) return null;

  return {
    isTriggered: count >= MIN_POST_LOSS_BUY_COUNT,
    severity: count / trades.length,
    evidenceKey: 'postLossBuys',
    parameters: { count, medianBuyUsdt, sizeRatio: POST_LOSS_SIZE_RATIO, windowMs: POST_LOSS_WINDOW_MS },
    ...summarizeFlaggedTrades(trades.filter((trade) => trade.buys.some(isLargeAfterLoss))),
  };
};

/** The share of equity that the advice, the what-if and the goal on position size name. */
export const ADVISED_POSITION_PCT = 20;

export const evaluatePositionConcentration: HabitRule = (trades) => {
  const volatileTrades = trades.filter(isVolatileCoin);
  const maxSharePct = getMaximum(volatileTrades.map(getMaxEquitySharePct));
  const flaggedTrades = volatileTrades.filter(
    (trade) => getMaxEquitySharePct(trade) > CONCENTRATION_LIMIT_PCT,
  );
  return {
    isTriggered: flaggedTrades.length > 0,
    severity: maxSharePct,
    evidenceKey: 'concentratedPositions',
    parameters: { count: flaggedTrades.length, maxSharePct, limitPct: CONCENTRATION_LIMIT_PCT },
    ...summarizeFlaggedTrades(flaggedTrades),
  };
};

export const SMALL_CAP_RANK = 300;
const SMALL_CAP_LIMIT_PCT = 50;

export const isSmallCapTrade = ({ buys }: AnalyzedTrade) =>
  buys.some(({ coinRank }) => coinRank === null || coinRank > SMALL_CAP_RANK);

export const evaluateSmallCapExposure: HabitRule = (trades) => {
  const flaggedTrades = trades.filter(isSmallCapTrade);
  const sharePct = toPercent(sumCostUsdt(flaggedTrades), sumCostUsdt(trades));
  return {
    isTriggered: sharePct > SMALL_CAP_LIMIT_PCT,
    severity: sharePct,
    evidenceKey: 'smallCapShare',
    parameters: { sharePct, rank: SMALL_CAP_RANK },
    ...summarizeFlaggedTrades(flaggedTrades),
  };
};
