import { describe, expect, it } from 'vitest';
import { nearMissHistories, triggeringHistories } from '../../../test/feedback/habitHistories.js';
import { createHistory, repeatTrade, type TradeFields } from '../../../test/feedback/analyzedTrades.js';
import { analyzeTradesByRules } from './ruleBasedAnalyzer.js';

const analyzeHistory = (trades: TradeFields[]) => analyzeTradesByRules(createHistory(trades), null);
const getCodes = (findings: { code: string }[]) => findings.map(({ code }) => code);

describe('habit rules', () => {
  it.each(triggeringHistories)('$code flags $description', ({ code, trades, flaggedIndexes, impactUsdt }) => {
    expect(analyzeHistory(trades).habits).toMatchObject([
      { code, impactUsdt, tradeIds: flaggedIndexes.map((index) => `trade-${index}`) },
    ]);
  });

  it.each(nearMissHistories)('%s ignores %s', (code, _description, trades) => {
    expect(getCodes(analyzeHistory(trades).habits)).not.toContain(code);
  });

  it('counts a coin without a rank as a small cap', () => {
    expect(getCodes(analyzeHistory([{ buy: { coinRank: null } }]).habits)).toEqual(['small_cap_exposure']);
  });
});

describe('recommendations', () => {
  it('ranks habits by impact, before any baseline finding', () => {
    const { recommendations } = analyzeHistory([{ pnlUsdt: -100 }, { pnlUsdt: -200, costUsdt: 25_000 }]);
    expect(getCodes(recommendations)).toEqual(['position_concentration', 'large_loss', 'benchmark_return']);
  });

  it.each([{ pnlUsdt: 10 }, { pnlUsdt: -10 }, { pnlUsdt: 0, holdMinutes: 0 }, { exitBitcoinPriceUsd: null }])(
    'gives three distinct findings that link to the single trade %o',
    (trade) => {
      const { recommendations } = analyzeHistory([trade]);
      expect(new Set(getCodes(recommendations)).size).toBe(3);
      expect(recommendations.map(({ tradeIds }) => tradeIds)).toEqual([
        ['trade-0'],
        ['trade-0'],
        ['trade-0'],
      ]);
    },
  );

  it.each([
    [66_000, 'behindBitcoin', 10],
    [60_600, 'levelWithBitcoin', 1],
    [54_000, 'aheadOfBitcoin', -10],
  ])(
    'compares a 1%% gain with Bitcoin moving from 60000 to %d',
    (exitBitcoinPriceUsd, evidenceKey, bitcoinReturnPct) => {
      expect(analyzeHistory([{ exitBitcoinPriceUsd }]).recommendations[0]).toMatchObject({
        code: 'benchmark_return',
        evidenceKey,
        parameters: { returnPct: 1, bitcoinReturnPct: expect.closeTo(bitcoinReturnPct) },
      });
    },
  );

  it.each([
    ['benchmark_return', 'the shortfall against Bitcoin', { pnlUsdt: -20, exitBitcoinPriceUsd: 59_100 }, 5],
    [
      'exit_efficiency',
      'the gain given back',
      { pnlUsdt: -20, bestPnlUsdt: 15, exitBitcoinPriceUsd: null },
      15,
    ],
    ['exit_efficiency', '0 without a gain', { pnlUsdt: -20, exitBitcoinPriceUsd: null }, 0],
  ])('sets impactUsdt of %s to %s', (code, _description, trade, expectedImpactUsdt) => {
    const finding = analyzeHistory([trade]).recommendations.find((candidate) => candidate.code === code);
    expect(finding?.impactUsdt).toBeCloseTo(expectedImpactUsdt);
  });
});

describe('overview', () => {
  it.each([
    [59, 'scalper'],
    [60, 'day_trader'],
    [24 * 60 - 1, 'day_trader'],
    [24 * 60, 'swing_trader'],
    [14 * 24 * 60 - 1, 'swing_trader'],
    [14 * 24 * 60, 'position_trader'],
  ])('classifies a median hold of %d minutes as %s', (holdMinutes, style) => {
    expect(analyzeHistory([{ holdMinutes }]).style).toBe(style);
  });

  it('counts a P/L of 0 as neither a win nor a loss', () => {
    expect(analyzeHistory([{ pnlUsdt: 30 }, { pnlUsdt: 0 }, { pnlUsdt: -20 }]).statistics).toMatchObject({
      tradeCount: 3,
      winCount: 1,
      lossCount: 1,
      netPnlUsdt: 10,
      profitFactor: 1.5,
    });
  });

  it.each([
    [9, true],
    [10, false],
  ])('sets isEarlySign for %d trades to %s', (tradeCount, isEarlySign) => {
    expect(analyzeHistory(repeatTrade(tradeCount)).isEarlySign).toBe(isEarlySign);
  });

  it('calls disposition_effect an early sign even over 20 trades', () => {
    const trades = [...repeatTrade(10), ...repeatTrade(10, { pnlUsdt: -5, holdMinutes: 600 })];
    expect(analyzeHistory(trades).isEarlySign).toBe(true);
  });

  it('names a clearly passed rule as the strength', () => {
    const trades = [...repeatTrade(3), ...repeatTrade(3, { pnlUsdt: -5, holdMinutes: 30 })];
    expect(analyzeHistory(trades).strength?.code).toBe('disposition_effect');
  });

  it('names no strength for a narrow pass', () => {
    expect(analyzeHistory([{ costUsdt: 19_000 }]).strength).toBeNull();
  });
});

describe('habitChanges', () => {
  const concentrated = { costUsdt: 25_000 };
  const earlierTrades = [concentrated, concentrated, {}, {}];

  function compareWithEarlierReview(laterTrades: TradeFields[], firstReviewedIndex = 0) {
    const history = createHistory([...earlierTrades, ...laterTrades]);
    const previousAnalysis = analyzeTradesByRules(history.slice(0, earlierTrades.length), null);
    return analyzeTradesByRules(history.slice(firstReviewedIndex), previousAnalysis).habitChanges;
  }

  it('is null for a first review', () => {
    expect(analyzeHistory(earlierTrades).habitChanges).toBeNull();
  });

  it.each([
    ['improved', 'the habit is gone', repeatTrade(4), 4],
    ['improved', 'the habit is rarer', repeatTrade(4), 0],
    ['unchanged', 'the habit is as frequent', [concentrated, {}], 0],
    ['worse', 'the habit is more frequent', repeatTrade(4, concentrated), 0],
    ['unknown', 'no trade is new', [], 0],
    ['unknown', 'one trade is compared with four', [{}], 4],
  ])('reports %s when %s', (trend, _description, laterTrades, firstReviewedIndex) => {
    expect(compareWithEarlierReview(laterTrades, firstReviewedIndex)).toEqual([
      { code: 'position_concentration', trend },
    ]);
  });
});
