import { range } from 'd3-array';
import fc from 'fast-check';
import { createBuy, createSell } from '../../../test/holdingFactories';
import type { Transaction } from '../../api/generated';
import { calculateHolding } from './holdings';
import { calculateSellableQuantity } from './sellableQuantity';

const TRANSFER = { kind: 'transfer' } as const;
const dayArbitrary = fc.integer({ min: 1, max: 9 });
const isValid = (transactions: Transaction[]) => calculateHolding('ethereum', transactions) !== null;
const getSellable = (history: Transaction[], { id, date, time, entryNumber }: Transaction) =>
  calculateSellableQuantity('ethereum', history, { id, date, time, entryNumber });

const createHistoryArbitrary = (...variants: Partial<Transaction>[]) =>
  fc
    .array(fc.tuple(fc.boolean(), dayArbitrary, fc.integer({ min: 1, max: 9 }), fc.constantFrom(...variants)))
    .map((entries) =>
      entries
        .map(([isBuy, day, quantity, fields]) =>
          (isBuy ? createBuy : createSell)(day, `${quantity}`, '100', fields),
        )
        .reduce<Transaction[]>((valid, item) => (isValid([...valid, item]) ? [...valid, item] : valid), []),
    );

it('is exactly the most that keeps a history of trades valid', () => {
  fc.assert(
    fc.property(createHistoryArbitrary({}), dayArbitrary, (history, day) => {
      const sellable = getSellable(history, createSell(day, '0'));
      expect(isValid([...history, createSell(day, sellable.toFixed())])).toBe(true);
      expect(isValid([...history, createSell(day, sellable.plus('0.01').toFixed())])).toBe(false);
    }),
    { seed: 7 },
  );
});

it('is the most that keeps a history of trades and withdrawals valid', () => {
  const fewDaysArbitrary = createHistoryArbitrary({}, { ...TRANSFER, side: 'sell' }).map((history) =>
    history.map((item) => ({ ...item, date: item.date < '2024-03-05' ? '2024-03-01' : '2024-03-02' })),
  );
  fc.assert(
    fc.property(fewDaysArbitrary, fc.integer({ min: 1, max: 2 }), fc.nat(10), (history, day, index) => {
      fc.pre(isValid(history));
      const entryNumber = history[index]?.entryNumber ?? Number.MAX_SAFE_INTEGER;
      const createTrialSell = (quantity: number) =>
        createSell(day, `${quantity}`, '100', { id: '0', entryNumber });
      const validQuantities = range(100).filter((quantity) =>
        isValid([...history, createTrialSell(quantity)]),
      );
      expect(getSellable(history, createTrialSell(0)).toNumber()).toBe(Math.max(...validQuantities));
    }),
    { seed: 7, numRuns: 100 },
  );
});

it('keeps a history with transfers valid', () => {
  fc.assert(
    fc.property(createHistoryArbitrary({}, TRANSFER), dayArbitrary, (history, day) => {
      const sellable = getSellable(history, createSell(day, '0'));
      expect(isValid([...history, createSell(day, sellable.toFixed())])).toBe(true);
    }),
    { seed: 7, numRuns: 1000 },
  );
});

it("excludes what a later withdrawal to the user's own wallet needs", () => {
  const history = [createBuy(1, '10'), createSell(5, '8', '100', TRANSFER)];
  expect(getSellable(history, createSell(3, '0')).toFixed()).toBe('2');
});

it('excludes what a withdrawal entered later on the same date needs', () => {
  const editedSell = createSell(5, '1');
  const history = [createBuy(1, '10'), createSell(5, '8', '100', TRANSFER)];
  expect(getSellable(history, editedSell).toFixed()).toBe('2');
});

it("includes what a withdrawal can take from its date's later buys", () => {
  const history = [createBuy(1, '10'), createSell(5, '8', '100', TRANSFER), createBuy(5, '5')];
  expect(getSellable(history, createSell(3, '0')).toFixed()).toBe('7');
});

it("includes its date's later buys, for which it waits until after a withdrawal", () => {
  const editedSell = createSell(5, '1');
  const history = [createBuy(1, '10'), createSell(5, '8', '100', TRANSFER), createBuy(5, '5')];
  expect(getSellable(history, editedSell).toFixed()).toBe('15');
});

it('includes what was withdrawn earlier on the same date', () => {
  const history = [createBuy(1, '10'), createSell(5, '8', '100', TRANSFER)];
  expect(getSellable(history, createSell(5, '0')).toFixed()).toBe('10');
});
