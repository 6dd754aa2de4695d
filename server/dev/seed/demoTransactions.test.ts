import { addWeeks } from 'date-fns';
import { expect, it } from 'vitest';
import { getSimulatedPrice } from '../prices/simulatedPrices.js';
import { createDemoTransactions } from './demoTransactions.js';

/** The current value of all buys, as a multiple of their cost. */
function calculateReturnRatio(now: Date): number {
  let valueUsd = 0;
  let costUsd = 0;
  for (const { coinId, side, quantity, priceUsd } of createDemoTransactions(now)) {
    if (side === 'sell') continue;
    valueUsd += Number(quantity) * Number(getSimulatedPrice(coinId, now));
    costUsd += Number(quantity) * Number(priceUsd);
  }
  return valueUsd / costUsd;
}

it('is 10% to 45% in profit in every week of ten years', () => {
  const ratios = Array.from({ length: 520 }, (_, index) =>
    calculateReturnRatio(addWeeks(new Date('2027-01-01'), index)),
  );
  expect(ratios.filter((ratio) => ratio < 1.1 || ratio > 1.45)).toEqual([]);
});
