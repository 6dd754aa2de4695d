import { createCoin } from '../../../test/marketFactories';
import { USD_CONVERTER } from '../currency/currencyConverter';
import { getCoinDirection } from './changePeriods';

it.each([
  ["a stablecoin's noise", 0.08, [8, 8, 8], 'neutral'],
  ['a stablecoin that settled below its peg', -3, [8, 8, 8], 'falling'],
  ['a small change of a volatile coin', 0.08, [0, 15, 7], 'rising'],
  ['a small change without a sparkline', -0.08, null, 'falling'],
  ['a change that rounds to 0.00', -0.001, [0, 15, 7], 'neutral'],
  ['a missing change', null, [0, 15, 7], 'neutral'],
])('gives %s its direction', (_name, change24hPct, sparkline, expectedDirection) => {
  expect(getCoinDirection(createCoin({ change24hPct, sparkline }), '24h', USD_CONVERTER)).toBe(
    expectedDirection,
  );
});
