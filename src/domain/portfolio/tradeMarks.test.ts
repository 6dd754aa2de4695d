import { createBuy, createSell } from '../../../test/holdingFactories';
import type { Transaction } from '../../api/generated';
import { createTradeMarks } from './tradeMarks';

const TIME_DOMAIN = [new Date(2024, 2, 2).getTime(), new Date(2024, 2, 9, 8).getTime()] as const;

const listMarks = (transactions: Transaction[]) =>
  createTradeMarks('ethereum', transactions, TIME_DOMAIN).marks.map((mark) => ({
    ...mark,
    quantity: mark.quantity.toFixed(),
  }));

it('sums the buys of one day and keeps its sell apart', () => {
  expect(listMarks([createBuy(3, '1'), createBuy(3, '2'), createSell(3, '1')])).toMatchObject([
    { side: 'buy', quantity: '3' },
    { side: 'sell', quantity: '1' },
  ]);
});

it('omits rewards and earlier trades', () => {
  expect(listMarks([createBuy(1, '1'), createBuy(3, '1', '100', { kind: 'reward' })])).toEqual([]);
});

it('counts the trades that precede the chart', () => {
  expect(
    createTradeMarks('ethereum', [createBuy(1, '1'), createBuy(3, '1')], TIME_DOMAIN).earlierTradeCount,
  ).toBe(1);
});

it("marks this morning's trade without a time at the end of the chart", () => {
  expect(listMarks([createBuy(9, '1')])).toMatchObject([{ timeMs: TIME_DOMAIN[1] }]);
});
