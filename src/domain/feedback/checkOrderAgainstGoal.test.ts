import { createPracticeGoal } from '../../../test/feedbackFactories';
import { createPosition } from '../../../test/tradingFactories';
import type { GoalRule } from '../../api/generated';
import { checkOrderAgainstGoal, type GoalOrder, type GoalOrderContext } from './checkOrderAgainstGoal';

const PAUSE_END = '2027-01-08T12:30:00.000Z';
const plannedPosition = createPosition({
  firstStopPriceUsd: '58000',
  stopPriceUsd: '58000',
  targetPriceUsd: '70000',
});

type Fields = Partial<GoalOrder & GoalOrderContext>;

/** By default a buy of 6,000 USDT at 60,000 without a plan, from an equity of 50,000. */
function checkOrder(rule: GoalRule, fields: Fields) {
  const order = {
    amountUsdt: 6000,
    priceUsd: 60_000,
    stopPriceUsd: null,
    targetPriceUsd: null,
    hasSetupTag: false,
    hasEntryNote: false,
  };
  const context = { position: undefined, equityUsdt: 50_000, change24hPct: 0, rank: 1, nowMs: 0 };
  const goal = createPracticeGoal({ rule, pauseEndsAt: PAUSE_END });
  return checkOrderAgainstGoal(goal, { ...order, ...fields }, { ...context, ...fields });
}

describe.each<[GoalRule, string, compliant: Fields, noncompliant: Fields]>([
  ['set_stop', 'a stop', { stopPriceUsd: 59_000 }, {}],
  ['set_stop', "the position's stop", { position: plannedPosition }, { position: createPosition() }],
  [
    'keep_stop',
    'a second buy with a new stop',
    { position: plannedPosition, stopPriceUsd: 58_500 },
    { position: plannedPosition, stopPriceUsd: 57_000 },
  ],
  ['set_target', 'a target', { targetPriceUsd: 70_000 }, { stopPriceUsd: 59_000 }],
  ['limit_risk', 'a risk around 1,000 USDT', { stopPriceUsd: 50_000 }, { stopPriceUsd: 49_000 }],
  ['limit_size', 'a size around 20%', { amountUsdt: 10_000 }, { amountUsdt: 10_050 }],
  ['limit_size', 'the held position', {}, { position: createPosition() }],
  [
    'pause_after_loss',
    'the end of the pause',
    { nowMs: Date.parse(PAUSE_END) },
    { nowMs: Date.parse(PAUSE_END) - 1 },
  ],
  ['avoid_spike', 'a rise around 10%', { change24hPct: 9.9 }, { change24hPct: 10 }],
  ['large_coins', 'the rank', { rank: 300 }, { rank: null }],
  ['give_reason', 'a reason', { hasSetupTag: true }, {}],
  ['note_duration', 'a note', { hasEntryNote: true }, { hasSetupTag: true }],
])('%s, judged on %s', (rule, _description, compliant, noncompliant) => {
  it('accepts a compliant order', () => expect(checkOrder(rule, compliant)).toBe('compliant'));
  it('rejects a noncompliant order', () => expect(checkOrder(rule, noncompliant)).toBe('noncompliant'));
});

it('does not count a trade under 100 USDT', () => {
  expect(checkOrder('set_stop', { amountUsdt: 99.99 })).toBe('not_counted');
});

it('gives no verdict on a goal that depends on a note after the sell', () => {
  expect(checkOrder('note_market_comparison', {})).toBe('undecided');
});
