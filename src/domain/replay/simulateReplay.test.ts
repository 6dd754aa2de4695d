import fc from 'fast-check';
import { createFlatCandles, getRealCandles } from '../../../test/replayFactories';
import { rescaleCandles } from './candles';
import { simulateReplay } from './simulateReplay';

const buyAll = (day = 0) => ({ day, type: 'buy', amountUsdt: 10_000 });
const setPlan = (stopPrice, targetPrice = null) => ({ day: 0, type: 'plan', stopPrice, targetPrice });

describe('March 2020', () => {
  it('sells at a stop of 7,500 on 12 March, for −5.48%', () => {
    const state = simulateReplay(getRealCandles('2020-03-11'), [buyAll(), setPlan(7500)], 1);

    expect(state.trades[0].exit).toEqual({ day: 1, price: 7500, reason: 'stop' });
    expect(state.trades[0].pnlUsdt / 100).toBeCloseTo(-5.48, 2);
  });

  it('loses 38.98% without a stop, sold at the close of 12 March', () => {
    const state = simulateReplay(getRealCandles('2020-03-11'), [buyAll(), { day: 1, type: 'sell' }], 1);

    expect(state.trades[0].pnlUsdt / 100).toBeCloseTo(-38.98, 2);
  });

  it('sells at the stop when 13 March reaches both the stop and the target', () => {
    const state = simulateReplay(getRealCandles('2020-03-12'), [buyAll(), setPlan(4000, 5500)], 1);

    expect(state.trades[0].exit).toEqual({ day: 1, price: 4000, reason: 'stop' });
  });
});

it.each([
  ['a stop at the open below it', { open: 80, low: 75 }, { price: 80, reason: 'stop' }],
  ['a stop that the low just reaches', { low: 90 }, { price: 90, reason: 'stop' }],
  ['a target at the open above it', { open: 130, high: 140 }, { price: 130, reason: 'target' }],
  ['a target that the high passes', { high: 140 }, { price: 120, reason: 'target' }],
])('fills %s', (_name, candle, expectedExit) => {
  const state = simulateReplay(createFlatCandles({ 3: candle }), [buyAll(), setPlan(90, 120)], 5);

  expect(state.trades[0].exit).toEqual({ day: 3, ...expectedExit });
});

it('does not apply a stop to the candle on which it was set', () => {
  const state = simulateReplay(createFlatCandles({ 0: { low: 50 } }), [buyAll(), setPlan(90)], 1);

  expect(state.position).toMatchObject({ stopPrice: 90 });
});

it('joins a second buy to the position and keeps its plan', () => {
  const decisions = [
    { day: 0, type: 'buy', amountUsdt: 1000 },
    setPlan(90),
    { day: 1, type: 'buy', amountUsdt: 1000 },
  ];

  const state = simulateReplay(createFlatCandles({ 1: { close: 200 } }), decisions, 1);

  expect(state.position).toMatchObject({ quantity: 15, costUsdt: 2000, stopPrice: 90 });
});

it('spends no more than the cash', () => {
  expect(simulateReplay(createFlatCandles(), [buyAll(), buyAll()], 0).cashUsdt).toBe(0);
});

it('ends an open position at the last close', () => {
  const state = simulateReplay(createFlatCandles({ 90: { close: 110 } }), [buyAll()], 90);

  expect(state).toMatchObject({ position: null, cashUsdt: 11_000, trades: [{ exit: { reason: 'end' } }] });
});

it('rescales prices so that the first close is 100', () => {
  const candles = getRealCandles('2020-03-11');

  const rescaled = rescaleCandles(candles);

  expect(rescaled[0].close).toBe(100);
  expect(rescaled[80].low / rescaled[0].close).toBeCloseTo(candles[80].low / candles[0].close, 3);
});

it("keeps the Covid period's change of −11.0496% in the rescaled prices", () => {
  const rescaled = rescaleCandles(getRealCandles('2020-01-10'));

  expect(100 * (rescaled[149].close / rescaled[59].close - 1)).toBeCloseTo(-11.0496, 4);
});

describe('for any decisions', () => {
  const day = fc.integer({ min: 0, max: 90 });
  const price = fc.option(fc.integer({ min: 50, max: 160 }));
  const decisions = fc.array(
    fc.oneof(
      fc.record({ day, type: fc.constant('buy'), amountUsdt: fc.integer({ min: 1, max: 12_000 }) }),
      fc.record({ day, type: fc.constant('sell') }),
      fc.record({ day, type: fc.constant('plan'), stopPrice: price, targetPrice: price }),
    ),
    { maxLength: 30, size: 'max' },
  );
  const candles = rescaleCandles(getRealCandles('2020-01-10'));
  const otherCandles = rescaleCandles(getRealCandles('2021-03-19'));

  it('gives a state that does not depend on a later candle', () => {
    const property = fc.property(decisions, day, (decisions, currentDay) => {
      const changedCandles = [...candles.slice(0, 60 + currentDay), ...otherCandles.slice(60 + currentDay)];

      expect(simulateReplay(changedCandles, decisions, currentDay)).toEqual(
        simulateReplay(candles, decisions, currentDay),
      );
    });
    fc.assert(property, { seed: 1 });
  });

  it("ends with the starting cash plus the trades' P/L", () => {
    const property = fc.property(decisions, (decisions) => {
      const { equityUsdt, trades } = simulateReplay(candles, decisions, 90);

      expect(equityUsdt).toBeCloseTo(
        trades.reduce((total, trade) => total + trade.pnlUsdt, 10_000),
        6,
      );
    });
    fc.assert(property, { seed: 1 });
  });
});
