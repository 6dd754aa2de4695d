import { expect, it } from 'vitest';
import { createHistory, repeatTrade, type TradeFields } from '../../../test/feedback/analyzedTrades.js';
import { compareHabits } from './compareHabits.js';
import type { HabitCode, HabitTrend } from './tradeAnalyzer.js';

type TrendCase = [HabitCode, HabitTrend, description: string, previous: TradeFields[], added: TradeFields[]];

const concentrated = { costUsdt: 25_000 };
const twoConcentrated = [concentrated, concentrated, {}, {}];
const longLosses = [...repeatTrade(3), ...repeatTrade(3, { pnlUsdt: -5, holdMinutes: 600 })];
const largeBuyAfterLoss = { costUsdt: 8000, pnlUsdt: -10, gapMinutes: 1 };

const cases: TrendCase[] = [
  ['position_concentration', 'improved', 'the new positions are small', twoConcentrated, repeatTrade(4)],
  ['position_concentration', 'unchanged', 'a new position is as large', twoConcentrated, [concentrated, {}]],
  [
    'position_concentration',
    'worse',
    '42% is followed by 99%',
    [{ costUsdt: 21_000 }],
    [{ costUsdt: 49_500 }],
  ],
  ['position_concentration', 'unknown', 'no trade is new', twoConcentrated, []],
  ['position_concentration', 'unknown', 'one small trade follows four', twoConcentrated, [{}]],
  [
    'large_loss',
    'worse',
    'a 12% loss on 10,000 is followed by a 40% loss on 2,000',
    [{ costUsdt: 10_000, pnlUsdt: -1200 }],
    [{ costUsdt: 2000, pnlUsdt: -800 }],
  ],
  [
    'large_loss',
    'worse',
    'an outlier of 3% is followed by a smaller amount that is a 40% loss',
    [{ pnlUsdt: -10 }, { pnlUsdt: -10 }, { pnlUsdt: -30 }],
    repeatTrade(3, { costUsdt: 10, pnlUsdt: -4 }),
  ],
  [
    'post_loss_size_increase',
    'worse',
    'every new buy is large and follows a loss',
    [{ pnlUsdt: -10 }, largeBuyAfterLoss, largeBuyAfterLoss],
    repeatTrade(5, largeBuyAfterLoss),
  ],
  ['disposition_effect', 'not_measurable', '20 new trades hold no loss', longLosses, repeatTrade(20)],
  [
    'negative_expectancy',
    'worse',
    '20 new trades all lose',
    [...repeatTrade(3), ...repeatTrade(3, { pnlUsdt: -11 })],
    repeatTrade(20, { pnlUsdt: -11 }),
  ],
];

it.each(cases)('reports %s as %s when %s', (code, trend, _description, previousTrades, addedTrades) => {
  const history = createHistory([...previousTrades, ...addedTrades]);
  const previous = { habitCodes: [code], trades: history.slice(0, previousTrades.length) };
  expect(compareHabits(previous, history.slice(-20))).toEqual([{ code, trend }]);
});
