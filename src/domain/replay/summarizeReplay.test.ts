import { mean } from 'd3-array';
import { randomInt, randomLcg } from 'd3-random';
import { createFlatCandles, getRealCandles } from '../../../test/replayFactories';
import { summarizeReplay } from './summarizeReplay';

const SEED = 0.5;
const COVID_CANDLES = getRealCandles('2020-01-10');

const createTrade = (entryDay: number, exitDay: number, amountUsdt = 10_000) => [
  { day: entryDay, type: 'buy', amountUsdt },
  { day: exitDay, type: 'sell' },
];

it('reveals the played dates', () => {
  expect(summarizeReplay(COVID_CANDLES, [], SEED)).toMatchObject({
    startDate: '2020-01-11',
    endDate: '2020-04-09',
  });
});

it('gives a user who holds from day 0 the return of just holding', () => {
  const summary = summarizeReplay(COVID_CANDLES, [{ day: 0, type: 'buy', amountUsdt: 10_000 }], SEED);

  expect(summary.returnPct).toBeCloseTo(summary.holdingReturnPct, 9);
});

it('measures the deepest fall from the earlier high', () => {
  const candles = createFlatCandles({ 1: { close: 120 }, 2: { close: 90 } });

  expect(summarizeReplay(candles, createTrade(0, 5), SEED).maxDrawdownPct).toBeCloseTo(-25, 9);
});

describe('the largest move', () => {
  const setPlan = (day: number, plan) => ({ day, type: 'plan', stopPrice: null, targetPrice: null, ...plan });

  it('is the fall of 12 March 2020 in the Covid crash', () => {
    expect(summarizeReplay(COVID_CANDLES, [], SEED).largestMove.changePct).toBeCloseTo(-38.98, 2);
  });

  it('is a rise when that outweighs every fall', () => {
    const candles = createFlatCandles({ 1: { close: 130 }, 2: { close: 115 } });

    expect(summarizeReplay(candles, [], SEED).largestMove.changePct).toBeCloseTo(30, 9);
  });

  // 12 March is day 62. The low of 26 February, day 47, is the first under 9,000 after day 40.
  it.each([
    ['made no trade', [], { type: 'noTrade' }],
    ['first bought at its close', createTrade(62, 70), { type: 'notBought' }],
    ['sold at its close', createTrade(50, 62), { type: 'held' }],
    [
      'sold the day before',
      [...createTrade(1, 5), ...createTrade(50, 61)],
      { type: 'soldEarlier', dayCount: 1 },
    ],
    ['was stopped out on it', [...createTrade(61, 70), setPlan(61, { stopPrice: 7500 })], { type: 'stop' }],
    [
      'was stopped out earlier and bought again later',
      [...createTrade(40, 55), setPlan(40, { stopPrice: 9000 }), ...createTrade(65, 70)],
      { type: 'stoppedEarlier', dayCount: 15 },
    ],
  ])('gives the position of a user who %s', (_name, decisions, expectedExposure) => {
    expect(summarizeReplay(COVID_CANDLES, decisions, SEED).largestMove.exposure).toEqual(expectedExposure);
  });
});

describe('the random baseline', () => {
  const calculateBaseline = (decisions, candles = COVID_CANDLES, seed = SEED) =>
    summarizeReplay(candles, decisions, seed).randomBaseline;

  it('is absent without a trade', () => {
    expect(calculateBaseline([])).toBeNull();
  });

  it('is absent after 81 held days', () => {
    expect(calculateBaseline(createTrade(0, 81))).toBeNull();
  });

  it('has 1,000 traders after 80 held days', () => {
    expect(calculateBaseline(createTrade(0, 80)).returnsPct).toHaveLength(1000);
  });

  it('counts ties half', () => {
    expect(calculateBaseline(createTrade(3, 9), createFlatCandles()).percentile).toBe(50);
  });

  it('is the same for the same seed', () => {
    expect(calculateBaseline(createTrade(3, 9))).toEqual(calculateBaseline(createTrade(3, 9)));
  });

  it('is close to the exact rank among all entry days of one trade', () => {
    const getGrowth = (entryDay) => COVID_CANDLES[69 + entryDay].close / COVID_CANDLES[59 + entryDay].close;
    const growths = Array.from({ length: 81 }, (_, entryDay) => getGrowth(entryDay));
    const expectedPercentile = (100 * (growths.filter((growth) => growth < getGrowth(20)).length + 0.5)) / 81;

    const { percentile } = calculateBaseline(createTrade(20, 30, 2500));

    expect(Math.abs(percentile - expectedPercentile)).toBeLessThan(4);
  });

  it('never holds two trades on one day', () => {
    const doubledFromDay45 = Object.fromEntries(
      Array.from({ length: 46 }, (_, index) => [45 + index, { close: 200 }]),
    );

    const { returnsPct } = calculateBaseline(
      [...createTrade(0, 30), ...createTrade(50, 80)],
      createFlatCandles(doubledFromDay45),
    );

    expect(new Set(returnsPct)).toEqual(new Set([0, 100]));
  });

  it('scores users who trade on random days at about 50 on average', () => {
    const random = randomLcg(0.1);
    const drawGap = randomInt.source(random)(0, 71);
    const percentiles = Array.from({ length: 150 }, () => {
      const [firstGap, secondGap] = [drawGap(), drawGap()].sort((first, second) => first - second);
      const decisions = [
        ...createTrade(firstGap, firstGap + 10, 5000),
        ...createTrade(secondGap + 10, secondGap + 20, 5000),
      ];
      return calculateBaseline(decisions, COVID_CANDLES, random()).percentile;
    });

    expect(Math.abs(mean(percentiles) - 50)).toBeLessThan(5);
  });
});
