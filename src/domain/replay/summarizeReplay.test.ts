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

describe('the worst day', () => {
  it('is the fall of 12 March 2020', () => {
    expect(summarizeReplay(COVID_CANDLES, [], SEED).worstDay.changePct).toBeCloseTo(-38.98, 2);
  });

  it.each([
    ['none', 'sold the day before', createTrade(50, 61)],
    ['none', 'bought at its close', createTrade(62, 70)],
    ['held', 'sold at its close', createTrade(50, 62)],
    [
      'stop',
      'had a stop',
      [...createTrade(61, 70), { day: 61, type: 'plan', stopPrice: 7500, targetPrice: null }],
    ],
  ])('has the exposure "%s" for a user who %s', (expectedExposure, _name, decisions) => {
    expect(summarizeReplay(COVID_CANDLES, decisions, SEED).worstDay.exposure).toBe(expectedExposure);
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
