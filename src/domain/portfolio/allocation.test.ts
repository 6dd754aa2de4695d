import Big from 'big.js';
import { calculateAllocation } from './allocation';

const allocateValues = (...values: number[]) =>
  calculateAllocation(values.map((value) => ({ coinId: `coin-${value}`, value: new Big(`${value}`) })));

it('gives one holding the whole ring', () => {
  expect(allocateValues(5, 0)).toMatchObject([{ coinId: 'coin-5', sharePct: 100 }]);
});

it('joins small holdings as the last slice', () => {
  expect(allocateValues(1, 98, 1)).toMatchObject([
    { coinId: 'coin-98', sharePct: 98 },
    { coinId: null, sharePct: 2 },
  ]);
});

it('names a single small holding', () => {
  expect(allocateValues(1, 99)).toMatchObject([
    { coinId: 'coin-99', sharePct: 99 },
    { coinId: 'coin-1', sharePct: 1 },
  ]);
});
