import { expect, it } from 'vitest';
import { createHistory, repeatTrade, type TradeFields } from '../../../test/feedback/analyzedTrades.js';
import { describeSample } from './describeSample.js';
import { analyzeTradesByRules } from './ruleBasedAnalyzer.js';

const describeHistory = (trades: TradeFields[]) =>
  describeSample(analyzeTradesByRules(createHistory(trades), null));

it.each([
  [59, 'scalper'],
  [60, 'day_trader'],
  [24 * 60 - 1, 'day_trader'],
  [24 * 60, 'swing_trader'],
  [14 * 24 * 60 - 1, 'swing_trader'],
  [14 * 24 * 60, 'position_trader'],
])('classifies a median hold of %d minutes as %s', (holdMinutes, style) => {
  expect(describeHistory(repeatTrade(5, { holdMinutes }))).toMatchObject({ style, isStyleEstablished: true });
});

it.each([1, 4])('establishes no style from %d trades of 5 seconds', (tradeCount) => {
  expect(describeHistory(repeatTrade(tradeCount, { holdMinutes: 5 / 60 })).isStyleEstablished).toBe(false);
});

it.each([
  [9, { isEarlySign: true, earlySignReason: 'few_trades' }],
  [10, { isEarlySign: false, earlySignReason: null }],
])('describes %d trades as %o', (tradeCount, expected) => {
  expect(describeHistory(repeatTrade(tradeCount))).toMatchObject(expected);
});

it('calls disposition_effect over 20 trades an early sign because of chance, not of few trades', () => {
  const trades = [...repeatTrade(10), ...repeatTrade(10, { pnlUsdt: -5, holdMinutes: 600 })];
  expect(describeHistory(trades)).toMatchObject({ isEarlySign: true, earlySignReason: 'chance_pattern' });
});
