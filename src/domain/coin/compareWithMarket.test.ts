import fc from 'fast-check';
import { compareWithMarket } from './compareWithMarket';

const createMarket = (changePct, risingCount) => ({
  changePct,
  coinCount: 100,
  risingCount,
  fallingCount: 100 - risingCount,
});

it.each([
  [-5.6, -4.6, 20, 'mostFell'],
  [3, 3.2, 80, 'mostRose'],
  [-5.6, -4.6, 50, 'similar'],
  [0.3, 0.05, 80, 'similar'],
  [-9, -4.6, 20, 'fellMore'],
  [-1, -4.6, 20, 'fellLess'],
  [9, 2, 80, 'roseMore'],
  [1, 4, 80, 'roseLess'],
  [2, -1, 20, 'roseAgainst'],
  [-2, 1, 80, 'fellAgainst'],
  [0.02, -4.6, 20, 'flat'],
])(
  'classifies %p percent against a market of %p percent with %p rising coins as %s',
  (coinPct, marketPct, risingCount, expected) => {
    expect(compareWithMarket(coinPct, createMarket(marketPct, risingCount))).toBe(expected);
  },
);

it('makes no claim that the changes and the breadth contradict', () => {
  const claims = {
    mostRose: (coin, market, risingCount) => coin > 0 && market > 0 && risingCount > 50,
    mostFell: (coin, market, risingCount) => coin < 0 && market < 0 && risingCount < 50,
    similar: (coin, market) => Math.abs(coin - market) <= Math.max(0.5, Math.abs(market) / 4),
    flat: (coin) => Math.abs(coin) < 0.1,
    roseMore: (coin, market) => coin > 0 && coin > market,
    roseLess: (coin, market) => coin > 0 && coin < market,
    fellMore: (coin, market) => coin < 0 && coin < market,
    fellLess: (coin, market) => coin < 0 && coin > market,
    roseAgainst: (coin, market) => coin > 0 && market < 0,
    fellAgainst: (coin, market) => coin < 0 && market > 0,
  };
  const changeArbitrary = fc.integer({ min: -500, max: 500 }).map((basisPoints) => basisPoints / 100);

  fc.assert(
    fc.property(changeArbitrary, changeArbitrary, fc.nat(100), (coin, market, risingCount) =>
      claims[compareWithMarket(coin, createMarket(market, risingCount))](coin, market, risingCount),
    ),
    { seed: 1, numRuns: 2000 },
  );
});
