import { describe, expect, it } from 'vitest';
import { nearMissHistories, triggeringHistories } from '../../../test/feedback/habitHistories.js';
import {
  createHistory,
  NO_STOP,
  repeatTrade,
  type TradeFields,
} from '../../../test/feedback/analyzedTrades.js';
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
    'compares a gain of 1 percent with Bitcoin moving from 60000 to %d',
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
      'the uncaptured gain',
      { pnlUsdt: -20, bestPnlUsdt: 15, exitBitcoinPriceUsd: null },
      15,
    ],
    ['exit_efficiency', '0 without a gain', { pnlUsdt: -20, exitBitcoinPriceUsd: null }, 0],
  ])('sets impactUsdt of %s to %s', (code, _description, trade, expectedImpactUsdt) => {
    const finding = analyzeHistory([trade]).recommendations.find((candidate) => candidate.code === code);
    expect(finding?.impactUsdt).toBeCloseTo(expectedImpactUsdt);
  });
});

describe('findings that must be true of the trades', () => {
  it('flags growing buys after losses, although they raise the median buy', () => {
    const trades = [1000, 8000, 9000, 10_000].map((costUsdt) => ({ costUsdt, pnlUsdt: -50, gapMinutes: 1 }));
    expect(analyzeHistory(trades).habits).toMatchObject([
      { code: 'post_loss_size_increase', parameters: { count: 3, medianBuyUsdt: 1000 } },
    ]);
  });

  it('names frequent losses after twenty straight losses of 8%', () => {
    expect(analyzeHistory(repeatTrade(20, { pnlUsdt: -80 })).habits[0]).toMatchObject({
      code: 'frequent_losses',
      parameters: { count: 20, meanLossPct: 8 },
    });
  });

  it('ranks frequent losses after a habit that explains them', () => {
    const trades = [1000, 1000, 8000, 9000, 10_000].map((costUsdt) => ({
      costUsdt,
      pnlUsdt: -50,
      gapMinutes: 1,
    }));
    expect(getCodes(analyzeHistory(trades).habits)).toEqual(['post_loss_size_increase', 'frequent_losses']);
  });

  it('compares the peak gain with the net result, losses included', () => {
    const { recommendations } = analyzeHistory([{ pnlUsdt: 90, bestPnlUsdt: 120 }, { pnlUsdt: -70 }]);
    expect(recommendations.find(({ code }) => code === 'exit_efficiency')).toMatchObject({
      parameters: { peakGainUsdt: 120, netPnlUsdt: 20 },
      impactUsdt: 100,
    });
  });

  it('does not repeat a concentrated position as the position size', () => {
    const { recommendations } = analyzeHistory([{ costUsdt: 25_000, pnlUsdt: -10 }]);
    expect(getCodes(recommendations)).not.toContain('position_size');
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
});

describe('strength', () => {
  it('is the first habit that the trades stayed well inside of', () => {
    const trades = [...repeatTrade(3), ...repeatTrade(3, { pnlUsdt: -5, holdMinutes: 30 })];
    expect(analyzeHistory(trades).strength?.code).toBe('disposition_effect');
  });

  it('is null for a single trade', () => {
    expect(analyzeHistory([{}]).strength).toBeNull();
  });

  it('is not prompt exits after three losses of 40% held for 20 days', () => {
    const trades = [
      ...repeatTrade(3, { holdMinutes: 30 * 24 * 60 }),
      ...repeatTrade(3, { pnlUsdt: -400, holdMinutes: 20 * 24 * 60 }),
    ];
    expect(analyzeHistory(trades).strength?.code).not.toBe('disposition_effect');
  });
});

describe('strategy comparisons', () => {
  const unplanned = { pnlUsdt: -20, plan: NO_STOP };

  it('compares three trades with a stop and three without', () => {
    expect(analyzeHistory([...repeatTrade(3), ...repeatTrade(3, unplanned)]).planComparison).toEqual({
      planned: { tradeCount: 3, netPnlUsdt: 30, returnPct: 1 },
      unplanned: { tradeCount: 3, netPnlUsdt: -60, returnPct: -2 },
    });
  });

  it('does not compare with only two trades without a stop', () => {
    expect(analyzeHistory([...repeatTrade(9), ...repeatTrade(2, unplanned)]).planComparison).toBeNull();
  });

  it('ranks the setup tags that have three trades by return', () => {
    const trades = [
      ...repeatTrade(3, { pnlUsdt: -10, plan: { setupTag: 'news' } }),
      ...repeatTrade(3, { pnlUsdt: 20, plan: { setupTag: 'dip' } }),
      ...repeatTrade(2, { pnlUsdt: 90, plan: { setupTag: 'trend' } }),
    ];
    expect(analyzeHistory(trades).setupComparison).toEqual([
      { setupTag: 'dip', tradeCount: 3, netPnlUsdt: 60, returnPct: 2 },
      { setupTag: 'news', tradeCount: 3, netPnlUsdt: -30, returnPct: -1 },
    ]);
  });

  it('does not compare a single setup tag', () => {
    expect(analyzeHistory(repeatTrade(5, { plan: { setupTag: 'dip' } })).setupComparison).toEqual([]);
  });

  it('has no habit changes in a first feedback', () => {
    expect(analyzeHistory([{ costUsdt: 25_000 }]).habitChanges).toBeNull();
  });
});
