import { CONCENTRATION_LIMIT_PCT, POST_LOSS_SIZE_RATIO, POST_LOSS_WINDOW_MS } from '../../trading/limits.js';
import { max, median } from 'simple-statistics';
import { STABLECOIN_IDS } from '../stablecoinIds.js';
import type { AnalyzedBuy } from '../tradeAnalyzer.js';
import {
  getMaxEquitySharePct,
  isLoss,
  sumCostUsdt,
  summarizeFlaggedTrades,
  toPercent,
} from '../tradeMetrics.js';
import type { HabitRule } from './habitRule.js';

const MIN_POST_LOSS_BUY_COUNT = 2;

export const evaluatePostLossSizeIncrease: HabitRule = (trades) => {
  const losses = trades.filter(isLoss);
  if (losses.length === 0 || trades.length <= MIN_POST_LOSS_BUY_COUNT) return null;

  const buys = trades.flatMap((trade) => trade.buys);
  const medianBuyUsdt = median(buys.map((buy) => buy.amountUsdt));
  const isLargeAfterLoss = (buy: AnalyzedBuy) =>
    buy.amountUsdt >= POST_LOSS_SIZE_RATIO * medianBuyUsdt &&
    losses.some((loss) => {
      const delayMs = buy.filledAt.getTime() - loss.exitAt.getTime();
      return !loss.buys.includes(buy) && delayMs >= 0 && delayMs <= POST_LOSS_WINDOW_MS;
    });
  const buyCount = buys.filter(isLargeAfterLoss).length;
  return {
    isTriggered: buyCount >= MIN_POST_LOSS_BUY_COUNT,
    isClearPass: buyCount === 0 && losses.length >= 3,
    severity: buyCount / losses.length,
    evidenceKey: 'postLossBuys',
    parameters: {
      count: buyCount,
      lossCount: losses.length,
      medianBuyUsdt,
      sizeRatio: POST_LOSS_SIZE_RATIO,
      windowMs: POST_LOSS_WINDOW_MS,
    },
    ...summarizeFlaggedTrades(trades.filter((trade) => trade.buys.some(isLargeAfterLoss))),
  };
};

export const evaluatePositionConcentration: HabitRule = (trades) => {
  const volatileTrades = trades.filter((trade) => !STABLECOIN_IDS.has(trade.coinId));
  if (volatileTrades.length === 0) return null;

  const maxSharePct = max(volatileTrades.map(getMaxEquitySharePct));
  const flaggedTrades = volatileTrades.filter(
    (trade) => getMaxEquitySharePct(trade) > CONCENTRATION_LIMIT_PCT,
  );
  return {
    isTriggered: flaggedTrades.length > 0,
    isClearPass: maxSharePct <= CONCENTRATION_LIMIT_PCT / 2,
    severity: flaggedTrades.length / volatileTrades.length,
    evidenceKey: 'concentratedPositions',
    parameters: { count: flaggedTrades.length, maxSharePct, limitPct: CONCENTRATION_LIMIT_PCT },
    ...summarizeFlaggedTrades(flaggedTrades),
  };
};

const SMALL_CAP_RANK = 300;
const SMALL_CAP_LIMIT_PCT = 50;

export const evaluateSmallCapExposure: HabitRule = (trades) => {
  const flaggedTrades = trades.filter(({ buys }) =>
    buys.some(({ coinRank }) => coinRank === null || coinRank > SMALL_CAP_RANK),
  );
  const sharePct = toPercent(sumCostUsdt(flaggedTrades), sumCostUsdt(trades));
  return {
    isTriggered: sharePct > SMALL_CAP_LIMIT_PCT,
    isClearPass: flaggedTrades.length === 0 && trades.length >= 5,
    severity: sharePct,
    evidenceKey: 'smallCapShare',
    parameters: { sharePct, rank: SMALL_CAP_RANK },
    ...summarizeFlaggedTrades(flaggedTrades),
  };
};
