import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { analyzeTradesByRules } from '../../src/features/feedback/ruleBasedAnalyzer.js';
import type { AnalyzedTrade } from '../../src/features/feedback/tradeAnalyzer.js';
import { createHistory } from './analyzedTrades.js';
import { createHistoryArbitrary } from './historyArbitraries.js';

// Every expected value here is recomputed from the trades; nothing is imported from the rules.

const SEED = 14;
const MINUTE_MS = 60_000;
const EQUITY_USDT = 50_000;

const getSum = (values: number[]) => values.reduce((total, value) => total + value, 0);
const getMean = (values: number[]) => getSum(values) / values.length;
function getMedian(values: number[]) {
  const sorted = values.toSorted((first, second) => first - second);
  return getMean(sorted.slice(Math.floor((sorted.length - 1) / 2), Math.floor(sorted.length / 2) + 1));
}
const getPnl = (trade: AnalyzedTrade) => trade.pnlUsdt;
const getCost = (trade: AnalyzedTrade) => trade.costUsdt;
const getPeak = (trade: AnalyzedTrade) => trade.maxFavorableExcursionUsdt;
const getHold = (trade: AnalyzedTrade) => trade.exitAt.getTime() - trade.entryAt.getTime();
const getLossPct = (trade: AnalyzedTrade) => (-100 * trade.pnlUsdt) / trade.costUsdt;
const getSharePct = (trade: AnalyzedTrade) => (100 * trade.costUsdt) / EQUITY_USDT;
const getRiskPct = (trade: AnalyzedTrade) => (100 * (trade.plannedRiskUsdt ?? 0)) / EQUITY_USDT;
const getRisePct = (trade: AnalyzedTrade) => trade.buys[0]?.change24hPct ?? 0;
const isSmallCap = (trade: AnalyzedTrade) => (trade.buys[0]?.coinRank ?? Infinity) > 300;
const getWins = (trades: AnalyzedTrade[]) => trades.filter((trade) => trade.pnlUsdt > 0);
const getLosses = (trades: AnalyzedTrade[]) => trades.filter((trade) => trade.pnlUsdt < 0);
const getRecentLosses = (trade: AnalyzedTrade, trades: AnalyzedTrade[]) =>
  getLosses(trades.slice(0, trades.indexOf(trade))).filter(
    (loss) => trade.entryAt.getTime() - loss.exitAt.getTime() <= 30 * MINUTE_MS,
  );
const getMaxDailyCloseCount = (trades: AnalyzedTrade[]) =>
  Math.max(
    ...trades.map(
      (last, index) =>
        trades.slice(0, index + 1).filter((trade) => +last.exitAt - +trade.exitAt <= 1440 * MINUTE_MS).length,
    ),
  );
const getCapturePct = (trades: AnalyzedTrade[]) =>
  Math.max(0, (100 * getSum(trades.map(getPnl))) / getSum(trades.map(getPeak)));

const samples = fc.sample(createHistoryArbitrary(), { seed: SEED, numRuns: 4000 }).map((fields) => {
  const trades = createHistory(fields);
  return { trades, analysis: analyzeTradesByRules(trades, null) };
});

function expectParameters(actual: Record<string, number>, expected: Record<string, number>) {
  for (const [name, value] of Object.entries(expected)) expect(actual[name], name).toBeCloseTo(value, 6);
}

describe('evidence', () => {
  const expectedParameters: Record<string, (trades: AnalyzedTrade[]) => Record<string, number>> = {
    longLosses: (trades) => ({
      winHoldMs: getMedian(getWins(trades).map(getHold)),
      lossHoldMs: getMedian(getLosses(trades).map(getHold)),
    }),
    postLossBuys: (trades) => {
      const afterLoss = trades.filter((trade) => getRecentLosses(trade, trades).length > 0);
      const medianBuyUsdt = getMedian(trades.filter((trade) => !afterLoss.includes(trade)).map(getCost));
      return {
        medianBuyUsdt,
        count: afterLoss.filter((trade) => trade.costUsdt >= 1.5 * medianBuyUsdt).length,
      };
    },
    frequentCloses: (trades) => ({ count: getMaxDailyCloseCount(trades) }),
    briefHolds: (trades) => ({
      count: trades.filter((trade) => getHold(trade) < 15 * MINUTE_MS).length,
      medianHoldMs: getMedian(trades.map(getHold)),
    }),
    momentumEntries: (trades) => ({ count: trades.filter((trade) => getRisePct(trade) >= 10).length }),
    concentratedPositions: (trades) => ({
      count: trades.filter((trade) => getSharePct(trade) > 40).length,
      maxSharePct: Math.max(...trades.map(getSharePct)),
    }),
    lowCapture: (trades) => {
      const gaining = trades.filter((trade) => getPeak(trade) >= 0.02 * trade.costUsdt);
      return { count: gaining.length, capturePct: getCapturePct(gaining) };
    },
    deepLosses: (trades) => ({
      count: trades.filter((trade) => getLossPct(trade) >= 10).length,
      worstLossPct: Math.max(...trades.map(getLossPct)),
    }),
    outlierLoss: (trades) => ({
      worstLossUsdt: -Math.min(...trades.map(getPnl)),
      medianLossUsdt: -getMedian(getLosses(trades).map(getPnl)),
    }),
    negativeExpectancy: (trades) => ({
      winRatePct: (100 * getWins(trades).length) / trades.length,
      meanWinUsdt: getMean(getWins(trades).map(getPnl)),
      meanLossUsdt: -getMean(getLosses(trades).map(getPnl)),
    }),
    frequentLosses: (trades) => ({
      count: getLosses(trades).length,
      meanLossPct: getMean(getLosses(trades).map(getLossPct)),
    }),
    missingStops: (trades) => ({ count: trades.filter((trade) => trade.plannedRiskUsdt === null).length }),
    loweredStops: (trades) => ({
      netPnlUsdt: getSum(trades.filter((trade) => trade.isStopLowered).map(getPnl)),
    }),
    excessiveRisk: (trades) => ({ maxRiskPct: Math.max(...trades.map(getRiskPct)) }),
    earlyExits: (trades) => ({
      count: getWins(trades).filter((trade) => 2 * trade.pnlUsdt < (trade.targetPnlUsdt ?? 0)).length,
    }),
    smallCapShare: (trades) => ({
      sharePct: (100 * getSum(trades.filter(isSmallCap).map(getCost))) / getSum(trades.map(getCost)),
    }),
    peakGain: (trades) => ({
      peakGainUsdt: getSum(trades.map(getPeak)),
      netPnlUsdt: getSum(trades.map(getPnl)),
    }),
    positionSize: (trades) => ({ medianSharePct: getMedian(trades.map(getSharePct)) }),
    holdingTime: (trades) => ({ maxHoldMs: Math.max(...trades.map(getHold)) }),
  };

  it.each(Object.entries(expectedParameters))(
    '%s quotes figures that the trades give',
    (key, getExpected) => {
      const cases = samples.flatMap(({ trades, analysis }) =>
        [...analysis.habits, ...analysis.recommendations]
          .filter(({ evidenceKey }) => evidenceKey === key)
          .map(({ parameters }) => ({ trades, parameters })),
      );
      expect(cases.length).toBeGreaterThan(0);
      for (const { trades, parameters } of cases) expectParameters(parameters, getExpected(trades));
    },
  );
});

describe('a strength', () => {
  const claims: Record<string, (trades: AnalyzedTrade[]) => boolean> = {
    disposition_effect: (trades) =>
      getMedian(getLosses(trades).map(getHold)) <=
        Math.min(getMedian(getWins(trades).map(getHold)), 1440 * MINUTE_MS) &&
      trades.every((trade) => getLossPct(trade) <= 5),
    missing_stop: (trades) => trades.every((trade) => trade.plannedRiskUsdt !== null && !trade.isStopLowered),
    post_loss_size_increase: (trades) =>
      trades.every((trade) =>
        getRecentLosses(trade, trades).every((loss) => trade.costUsdt <= loss.costUsdt),
      ),
    large_loss: (trades) =>
      trades.every((trade) => getLossPct(trade) <= 5 && trade.pnlUsdt >= -0.02 * EQUITY_USDT),
    position_concentration: (trades) => trades.every((trade) => getSharePct(trade) <= 20),
    overtrading: (trades) =>
      getMaxDailyCloseCount(trades) <= 3 && getMedian(trades.map(getHold)) >= 60 * MINUTE_MS,
    momentum_entry: (trades) => trades.every(({ buys }) => (buys[0]?.change24hPct ?? Infinity) < 10),
    low_profit_capture: (trades) => getCapturePct(trades) >= 70,
    negative_expectancy: (trades) =>
      getSum(trades.map(getPnl)) > 0 &&
      getMean(getWins(trades).map(getPnl)) > -getMean(getLosses(trades).map(getPnl)),
    small_cap_exposure: (trades) => !trades.some(isSmallCap),
  };

  it.each(Object.entries(claims))('in %s is true of the trades', (code, isTrueOf) => {
    const cases = samples.filter(({ analysis }) => analysis.strength?.code === code);
    expect(cases.length).toBeGreaterThan(0);
    expect(cases.find(({ trades }) => !isTrueOf(trades))).toBeUndefined();
  });

  it.each([
    [
      'losses',
      ['disposition_effect', 'large_loss', 'negative_expectancy'],
      ['large_loss', 'negative_expectancy', 'frequent_losses', 'stop_lowered'],
    ],
    [
      'size',
      ['position_concentration'],
      ['position_concentration', 'position_size', 'post_loss_size_increase', 'excessive_risk'],
    ],
    ['pace', ['overtrading', 'post_loss_size_increase'], ['overtrading', 'post_loss_size_increase']],
    ['gains', ['low_profit_capture'], ['low_profit_capture', 'exit_efficiency', 'early_exit']],
    ['plans', ['missing_stop'], ['missing_stop', 'stop_lowered', 'early_exit']],
  ])('never praises the %s that a finding criticizes', (_subject, strengthCodes, findingCodes) => {
    const contradiction = samples.find(
      ({ analysis: { strength, habits, recommendations } }) =>
        strengthCodes.includes(strength?.code ?? '') &&
        [...habits, ...recommendations].some(({ code }) => findingCodes.includes(code)),
    );
    expect(contradiction).toBeUndefined();
  });
});

describe('the recommendations', () => {
  it('are always three, each linked to a trade', () => {
    for (const { analysis } of samples) {
      expect(analysis.recommendations.filter(({ tradeIds }) => tradeIds.length > 0)).toHaveLength(3);
    }
  });

  it.each(['maxSharePct', 'medianHoldMs'])('quote %s at most once', (name) => {
    for (const { analysis } of samples) {
      expect(analysis.recommendations.filter(({ parameters }) => name in parameters).length).toBeLessThan(2);
    }
  });

  it('include a habit whenever five or more trades lost money overall, most of them losing', () => {
    const losingSamples = samples.filter(
      ({ trades }) =>
        trades.length >= 5 &&
        getSum(trades.map(getPnl)) < -0.01 &&
        2 * getLosses(trades).length > trades.length,
    );
    expect(losingSamples.find(({ analysis }) => analysis.habits.length === 0)).toBeUndefined();
  });

  it('price a stop as a loss of its distance on every trade that fell that far', () => {
    for (const { trades, analysis } of samples) {
      for (const { counterfactual } of analysis.recommendations) {
        if (counterfactual?.rule !== 'stop') continue;
        const stopPct = counterfactual.parameters.stopPct ?? NaN;
        const stopped = trades.filter((trade) => -trade.worstReturnPct >= stopPct);
        const expectedUsdt = (-stopPct / 100) * getSum(stopped.map(getCost)) - getSum(stopped.map(getPnl));
        expect(counterfactual.differenceUsdt).toBeCloseTo(expectedUsdt, 6);
      }
    }
  });
});

describe('a trend', () => {
  const pairs = fc
    .sample(fc.tuple(createHistoryArbitrary(), createHistoryArbitrary(5)), { seed: SEED, numRuns: 1500 })
    .map(([previousFields, newFields]) => {
      const history = createHistory([...previousFields, ...newFields]);
      const previousTrades = history.slice(0, previousFields.length);
      const { habits } = analyzeTradesByRules(previousTrades, null);
      const previous = { habitCodes: habits.map(({ code }) => code), trades: previousTrades };
      const changes = analyzeTradesByRules(history.slice(-20), previous).habitChanges ?? [];
      return { previousTrades, newTrades: history.slice(previousFields.length), changes };
    });
  const getShare = (trades: AnalyzedTrade[], isFlagged: (trade: AnalyzedTrade) => boolean) =>
    trades.filter(isFlagged).length / trades.length;
  const measures: Record<string, (trades: AnalyzedTrade[]) => number> = {
    position_concentration: (trades) => Math.max(...trades.map(getSharePct)),
    excessive_risk: (trades) => Math.max(...trades.map(getRiskPct)),
    disposition_effect: (trades) =>
      getMedian(getLosses(trades).map(getHold)) / getMedian(getWins(trades).map(getHold)),
    momentum_entry: (trades) => getShare(trades, (trade) => getRisePct(trade) >= 10),
    frequent_losses: (trades) => getShare(trades, (trade) => trade.pnlUsdt < 0),
    missing_stop: (trades) => getShare(trades, (trade) => trade.plannedRiskUsdt === null),
    low_profit_capture: (trades) =>
      100 - getCapturePct(trades.filter((trade) => getPeak(trade) >= 0.02 * trade.costUsdt)),
    negative_expectancy: (trades) => -getSum(trades.map(getPnl)) / getSum(trades.map(getCost)),
    small_cap_exposure: (trades) =>
      getSum(trades.filter(isSmallCap).map(getCost)) / getSum(trades.map(getCost)),
  };
  const findCases = (code: string) =>
    pairs.flatMap(({ changes, ...trades }) =>
      changes.filter((change) => change.code === code).map(({ trend }) => ({ ...trades, trend })),
    );

  it.each(Object.entries(measures))('of %s moves with its measure', (code, getMeasure) => {
    const cases = findCases(code).filter(({ trend }) => trend !== 'not_measurable');
    expect(cases.length).toBeGreaterThan(0);
    for (const { previousTrades, newTrades, trend } of cases) {
      const ratio = getMeasure(newTrades) / getMeasure(previousTrades);
      if (ratio > 1.11) expect(trend).toBe('worse');
      else if (ratio < 0.89) expect(trend).toBe('improved');
      else if (Math.abs(ratio - 1) < 0.09) expect(trend).toBe('unchanged');
    }
  });

  it('of large_loss is worse whenever a new loss of 10% or more is clearly deeper than any before', () => {
    const cases = findCases('large_loss').filter(
      ({ previousTrades, newTrades }) =>
        Math.max(...newTrades.map(getLossPct)) >=
        Math.max(10, 1.2 * Math.max(...previousTrades.map(getLossPct))),
    );
    expect(new Set(cases.map(({ trend }) => trend))).toEqual(new Set(['worse']));
  });

  it('is never unknown after five or more new trades', () => {
    expect(pairs.flatMap(({ changes }) => changes).filter(({ trend }) => trend === 'unknown')).toEqual([]);
  });
});
