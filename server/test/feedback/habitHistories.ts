import type { HabitCode } from '../../src/features/feedback/tradeAnalyzer.js';
import { NO_STOP, repeatTrade, type TradeFields } from './analyzedTrades.js';

interface TriggeringHistory {
  code: HabitCode;
  description: string;
  trades: TradeFields[];
  flaggedIndexes: number[];
  impactUsdt: number;
}

const loss = { pnlUsdt: -10 };
const buyAfterLoss = { pnlUsdt: -20, costUsdt: 1500, gapMinutes: 30 };
const lowCapture = { pnlUsdt: 7, bestPnlUsdt: 20 };

/** Each history is exactly at its rule's threshold, or one step past an exclusive one. */
export const triggeringHistories: TriggeringHistory[] = [
  {
    code: 'disposition_effect',
    description: '3 losses held twice as long as 3 wins',
    trades: [...repeatTrade(3), ...repeatTrade(3, { ...loss, holdMinutes: 240 })],
    flaggedIndexes: [3, 4, 5],
    impactUsdt: 30,
  },
  {
    code: 'post_loss_size_increase',
    description: '2 buys of 1.5 times the median, 30 minutes after a loss',
    trades: [{ pnlUsdt: 70 }, loss, buyAfterLoss, loss, buyAfterLoss],
    flaggedIndexes: [2, 4],
    impactUsdt: 40,
  },
  {
    code: 'overtrading',
    description: '10 closes within 24 hours',
    trades: [loss, ...repeatTrade(9, { gapMinutes: 40 }), loss],
    flaggedIndexes: [0, 1, 2, 3, 4, 5, 6, 7, 8, 9],
    impactUsdt: 10,
  },
  {
    code: 'overtrading',
    description: 'a median hold of 14 minutes over 5 trades',
    trades: [...repeatTrade(3, { ...loss, holdMinutes: 14 }), loss, { pnlUsdt: 40 }],
    flaggedIndexes: [0, 1, 2],
    impactUsdt: 30,
  },
  {
    code: 'momentum_entry',
    description: '3 entries after a rise of 10%',
    trades: [loss, ...repeatTrade(3, { ...loss, buy: { change24hPct: 10 } })],
    flaggedIndexes: [1, 2, 3],
    impactUsdt: 30,
  },
  {
    code: 'position_concentration',
    description: 'a position just above 40% of equity',
    trades: [{}, { ...loss, costUsdt: 20_001 }],
    flaggedIndexes: [1],
    impactUsdt: 10,
  },
  {
    code: 'low_profit_capture',
    description: '35% kept over 3 trades that were up 2%',
    trades: [...repeatTrade(3, lowCapture), {}],
    flaggedIndexes: [0, 1, 2],
    impactUsdt: 39,
  },
  {
    code: 'large_loss',
    description: 'a loss of 10%',
    trades: [{}, { pnlUsdt: -100 }],
    flaggedIndexes: [1],
    impactUsdt: 100,
  },
  {
    code: 'large_loss',
    description: 'a loss of 3 times the median loss',
    trades: [loss, loss, { pnlUsdt: -30 }],
    flaggedIndexes: [2],
    impactUsdt: 30,
  },
  {
    code: 'negative_expectancy',
    description: 'a win rate of 50% with a negative mean',
    trades: [...repeatTrade(3), ...repeatTrade(3, { pnlUsdt: -11 })],
    flaggedIndexes: [3, 4, 5],
    impactUsdt: 33,
  },
  {
    code: 'small_cap_exposure',
    description: 'just over half of the cost at rank 301',
    trades: [{}, { ...loss, costUsdt: 1001, buy: { coinRank: 301 } }],
    flaggedIndexes: [1],
    impactUsdt: 10,
  },
  {
    code: 'frequent_losses',
    description: '3 losses in 5 trades with a negative result',
    trades: [...repeatTrade(2), ...repeatTrade(3, loss)],
    flaggedIndexes: [2, 3, 4],
    impactUsdt: 30,
  },
  {
    code: 'missing_stop',
    description: '3 of 10 trades without a stop',
    trades: [...repeatTrade(3, { ...loss, plan: NO_STOP }), ...repeatTrade(7)],
    flaggedIndexes: [0, 1, 2],
    impactUsdt: 30,
  },
  {
    code: 'stop_lowered',
    description: 'one lowered stop',
    trades: [{}, { ...loss, plan: { isStopLowered: true } }],
    flaggedIndexes: [1],
    impactUsdt: 10,
  },
  {
    code: 'excessive_risk',
    description: 'a planned risk of 2.1% of equity',
    trades: [{}, { ...loss, costUsdt: 10_000, plan: { plannedRiskUsdt: 1050 } }],
    flaggedIndexes: [1],
    impactUsdt: 10,
  },
  {
    code: 'early_exit',
    description: '2 manual sells just under halfway to the target',
    trades: [{}, ...repeatTrade(2, { plan: { targetPnlUsdt: 21 } })],
    flaggedIndexes: [1, 2],
    impactUsdt: 0,
  },
];

export const nearMissHistories: [code: HabitCode, description: string, trades: TradeFields[]][] = [
  [
    'disposition_effect',
    'losses held just under twice as long',
    [...repeatTrade(3), ...repeatTrade(3, { ...loss, holdMinutes: 239 })],
  ],
  [
    'disposition_effect',
    'only 2 losses',
    [...repeatTrade(3), ...repeatTrade(2, { ...loss, holdMinutes: 900 })],
  ],
  [
    'post_loss_size_increase',
    'a second buy after 31 minutes',
    [{}, loss, buyAfterLoss, loss, { ...buyAfterLoss, gapMinutes: 31 }],
  ],
  [
    'post_loss_size_increase',
    'a second buy just under 1.5 times the median',
    [{}, loss, buyAfterLoss, loss, { ...buyAfterLoss, costUsdt: 1499 }],
  ],
  ['post_loss_size_increase', 'a second buy after a win', [loss, buyAfterLoss, loss, {}, buyAfterLoss]],
  ['overtrading', '10 closes in just over 24 hours', repeatTrade(10, { gapMinutes: 41 })],
  ['overtrading', 'a median hold of 15 minutes', repeatTrade(5, { holdMinutes: 15 })],
  ['overtrading', 'only 4 brief trades', repeatTrade(4, { holdMinutes: 1 })],
  [
    'momentum_entry',
    'a third entry after a rise of 9.9%',
    [...repeatTrade(2, { buy: { change24hPct: 25 } }), { buy: { change24hPct: 9.9 } }],
  ],
  ['position_concentration', 'a position of exactly 40%', [{ costUsdt: 20_000 }]],
  ['position_concentration', 'all equity in a stablecoin', [{ costUsdt: 50_000, coinId: 'usd-coin' }]],
  ['low_profit_capture', 'exactly 40% kept', repeatTrade(3, { ...lowCapture, pnlUsdt: 8 })],
  [
    'low_profit_capture',
    'a third trade that was up 1.9%',
    [lowCapture, lowCapture, { pnlUsdt: 0, bestPnlUsdt: 19 }],
  ],
  ['large_loss', 'a loss of 9.9%', [{ pnlUsdt: -99 }]],
  ['large_loss', 'a loss of 2.9 times the median loss', [loss, loss, { pnlUsdt: -29 }]],
  ['negative_expectancy', 'a mean of exactly 0', [...repeatTrade(3), ...repeatTrade(3, loss)]],
  ['negative_expectancy', 'a win rate of 40%', [...repeatTrade(2), ...repeatTrade(3, loss)]],
  ['negative_expectancy', 'only 4 trades', [...repeatTrade(3), { pnlUsdt: -50 }]],
  ['small_cap_exposure', 'exactly half of the cost at rank 301', [{}, { buy: { coinRank: 301 } }]],
  ['small_cap_exposure', 'all of the cost at rank 300', [{ buy: { coinRank: 300 } }]],
  [
    'large_loss',
    'a loss of 0.5% that is 5 times the median loss',
    [{ pnlUsdt: -1 }, { pnlUsdt: -1 }, { pnlUsdt: -5 }],
  ],
  [
    'frequent_losses',
    '3 losses in 5 trades with a positive result',
    [...repeatTrade(2, { pnlUsdt: 16 }), ...repeatTrade(3, loss)],
  ],
  [
    'missing_stop',
    '3 of 11 trades without a stop',
    [...repeatTrade(3, { plan: NO_STOP }), ...repeatTrade(8)],
  ],
  ['missing_stop', 'stablecoins without a stop', repeatTrade(3, { plan: NO_STOP, coinId: 'usd-coin' })],
  [
    'excessive_risk',
    'a planned risk that rounds to 2.0%',
    [{ costUsdt: 10_000, plan: { plannedRiskUsdt: 1020 } }],
  ],
  ['early_exit', 'sells exactly halfway to the target', repeatTrade(2, { plan: { targetPnlUsdt: 20 } })],
  [
    'early_exit',
    'gains that a raised stop sold',
    repeatTrade(2, { plan: { targetPnlUsdt: 99, isManualExit: false } }),
  ],
];
