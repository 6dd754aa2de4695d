import type { PracticeGoal, TradeStatistics } from '../src/api/generated';
import { createUuid } from './tradingFactories';

export function createPracticeGoal(fields: Partial<PracticeGoal> = {}): PracticeGoal {
  return {
    rule: 'set_stop',
    title: 'Set a stop',
    status: 'in_progress',
    tradeCount: 5,
    requiredCount: 4,
    results: [],
    feedbackId: createUuid(4),
    feedbackCreatedAt: '2027-01-08T12:00:00.000Z',
    minCostUsdt: 100,
    limits: { maxRiskPct: 2, maxPositionPct: 20, maxRisePct: 10, maxRank: 300 },
    pauseEndsAt: null,
    ...fields,
  };
}

/** A win of 300 and a loss of 100. */
export function createTradeStatistics(fields: Partial<TradeStatistics> = {}): TradeStatistics {
  const win = { tradeCount: 1, winCount: 1, netPnlUsdt: '300' };
  const loss = { tradeCount: 1, winCount: 0, netPnlUsdt: '-100' };
  return {
    tradeCount: 2,
    winCount: 1,
    lossCount: 1,
    netPnlUsdt: '200',
    expectancyUsdt: '100.00',
    winRatePct: 50,
    profitFactor: 3,
    averageWinUsdt: '300.00',
    averageLossUsdt: '-100.00',
    bestTrade: { id: createUuid(1), coinId: 'bitcoin', pnlUsdt: '300' },
    worstTrade: { id: createUuid(3), coinId: 'bitcoin', pnlUsdt: '-100' },
    maxDrawdownPct: 0.2,
    equityPoints: [{ time: '2020-01-05T10:00:00.000Z', equityUsdt: '50000', bitcoinPriceUsd: '60000' }],
    bySetupTag: [
      { setupTag: 'dip', ...win },
      { setupTag: null, ...loss },
    ],
    byCoin: [{ coinId: 'bitcoin', tradeCount: 2, winCount: 1, netPnlUsdt: '200' }],
    byExitReason: [
      { exitReason: 'target', ...win },
      { exitReason: 'stop', ...loss },
    ],
    ...fields,
  };
}
