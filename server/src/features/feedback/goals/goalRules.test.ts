import { expect, it } from 'vitest';
import {
  createHistory,
  NO_STOP,
  repeatTrade,
  type TradeFields,
} from '../../../../test/feedback/analyzedTrades.js';
import { gradeGoal, type GoalRule } from './goalRules.js';

it.each<[GoalRule, compliant: TradeFields, noncompliant: TradeFields]>([
  ['set_stop', { plan: { isStopLowered: true } }, { plan: NO_STOP }],
  ['keep_stop', {}, { plan: { isStopLowered: true } }],
  ['set_target', { plan: { targetPnlUsdt: 100 } }, {}],
  ['hold_to_target', { plan: { targetPnlUsdt: 20 } }, { plan: { targetPnlUsdt: 21 } }],
  ['limit_risk', { plan: { plannedRiskUsdt: 1000 } }, { plan: { plannedRiskUsdt: 1050 } }],
  ['limit_risk', {}, { plan: NO_STOP }],
  ['limit_size', { costUsdt: 10_000 }, { costUsdt: 10_050 }],
  ['avoid_spike', { buy: { change24hPct: 9.9 } }, { buy: { change24hPct: 10 } }],
  ['large_coins', { buy: { coinRank: 300 } }, { buy: { coinRank: 301 } }],
  ['give_reason', { plan: { setupTag: 'dip' } }, {}],
  ['give_reason', { plan: { hasEntryNote: true } }, {}],
  ['note_duration', { plan: { hasEntryNote: true } }, { plan: { setupTag: 'dip' } }],
])('%s accepts %j and rejects %j', (rule, compliant, noncompliant) => {
  expect(gradeGoal(rule, createHistory([compliant, noncompliant]), []).results).toEqual([
    { tradeId: 'trade-0', isCompliant: true },
    { tradeId: 'trade-1', isCompliant: false },
  ]);
});

it.each([
  [29, false],
  [30, true],
])('pause_after_loss grades a buy %d minutes after a loss as %s', (gapMinutes, isCompliant) => {
  const trades = createHistory([{ pnlUsdt: -10 }, { gapMinutes }]);
  const lossExits = trades.slice(0, 1).map(({ id, exitAt }) => ({ tradeId: id, exitAt }));
  expect(gradeGoal('pause_after_loss', trades.slice(1), lossExits).results).toMatchObject([{ isCompliant }]);
});

it.each([
  [4, 0, 'in_progress'],
  [4, 1, 'met'],
  [3, 2, 'missed'],
])('grades %d compliant and %d other trades as %s', (compliantCount, otherCount, status) => {
  const trades = createHistory([
    ...repeatTrade(compliantCount),
    ...repeatTrade(otherCount, { plan: NO_STOP }),
  ]);
  expect(gradeGoal('set_stop', trades, []).status).toBe(status);
});
