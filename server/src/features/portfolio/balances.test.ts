import fc from 'fast-check';
import { expect, it } from 'vitest';
import { findFirstNegativeBalance, findUncoveredSells, type QuantityChange } from './balances.js';

const createChange = (side: 'buy' | 'sell', quantity: number, day: number): QuantityChange => ({
  side,
  quantity: `${quantity}`,
  date: `2024-03-0${day}`,
});

it('applies buys before sells within one date', () => {
  expect(findFirstNegativeBalance([createChange('sell', 1, 5), createChange('buy', 1, 5)])).toBeUndefined();
});

it('finds a negative balance that a later buy makes up for', () => {
  expect(findFirstNegativeBalance([createChange('buy', 5, 9), createChange('sell', 1, 5)])?.date).toBe(
    '2024-03-05',
  );
});

it('refuses a sell whose quantity an accepted later sell needs', () => {
  const sell = createChange('sell', 1, 2);
  expect(findUncoveredSells([createChange('buy', 1, 1), createChange('sell', 1, 3)], [sell])).toEqual([sell]);
});

it('refuses exactly the sells that a check of the whole history refuses', () => {
  const createChangesArbitrary = (side: 'buy' | 'sell') =>
    fc.array(
      fc
        .tuple(fc.integer({ min: 1, max: 5 }), fc.integer({ min: 1, max: 9 }))
        .map(([quantity, day]) => createChange(side, quantity, day)),
    );
  fc.assert(
    fc.property(
      createChangesArbitrary('buy'),
      createChangesArbitrary('sell'),
      createChangesArbitrary('sell'),
      (buys, storedSells, sells) => {
        const history = [...buys];
        const tryAppend = (sell: QuantityChange) =>
          !findFirstNegativeBalance([...history, sell]) && history.push(sell) > 0;
        storedSells.forEach(tryAppend);
        const uncoveredSells = findUncoveredSells(history, sells);
        const sellsByDate = sells.toSorted((first, second) => first.date.localeCompare(second.date));
        expect(uncoveredSells).toEqual(sellsByDate.filter((sell) => !tryAppend(sell)));
      },
    ),
    { seed: 7, numRuns: 200 },
  );
});
