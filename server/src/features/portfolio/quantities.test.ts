import { describe, expect, it } from 'vitest';
import { groupByAffectedCoin, replayQuantities, type QuantityFields } from './quantities.js';
import { groupByDateInOrder } from './transactionOrder.js';

const createRow = (fields: Partial<QuantityFields>): QuantityFields => ({
  coinId: 'bitcoin',
  side: 'buy',
  kind: 'trade',
  isExternal: false,
  quantity: '1',
  fee: '0',
  feeCoinId: null,
  date: '2024-03-10',
  time: null,
  ...fields,
});
const buy = createRow({});
const withdrawal = createRow({ kind: 'transfer', side: 'sell' });
const deposit = createRow({ kind: 'transfer' });

const getQuantity = (rows: QuantityFields[], coinId = 'bitcoin') =>
  replayQuantities(coinId, groupByAffectedCoin(rows).get(coinId) ?? []).quantity.toFixed();
const listMissingQuantities = (rows: QuantityFields[]) =>
  replayQuantities('bitcoin', rows).shortfalls.map(({ missingQuantity }) => missingQuantity.toFixed());

describe('the order within a date', () => {
  const listIds = (rows: QuantityFields[]) =>
    groupByDateInOrder(rows).flatMap(([, dateRows]) => dateRows.map(({ id }) => id));

  it('follows entryNumber for rows without a time', () => {
    expect(listIds([createRow({ id: 'a', entryNumber: 3 }), createRow({ id: 'b', entryNumber: 2 })])).toEqual(
      ['b', 'a'],
    );
  });

  it('sorts rows with a time and keeps the index of a row without one', () => {
    const rows = [
      createRow({ id: 'evening', entryNumber: 2, time: '20:00:00' }),
      createRow({ id: 'untimed', entryNumber: 3 }),
      createRow({ id: 'morning', entryNumber: 4, time: '08:00:00' }),
    ];
    expect(listIds(rows)).toEqual(['morning', 'untimed', 'evening']);
  });

  it('puts rows without an entryNumber last, in array order', () => {
    const rows = [
      createRow({ id: 'z' }),
      createRow({ id: 'y' }),
      createRow({ id: 'stored', entryNumber: 9 }),
    ];
    expect(listIds(rows)).toEqual(['stored', 'z', 'y']);
  });
});

describe('shortfalls', () => {
  it('has none for a sell that a later buy of the same date covers', () => {
    expect(listMissingQuantities([createRow({ side: 'sell' }), buy])).toEqual([]);
  });

  it('reports a sell that only a later date covers', () => {
    expect(listMissingQuantities([createRow({ side: 'sell', date: '2024-03-05' }), buy])).toEqual(['1']);
  });

  it('counts each missing quantity once', () => {
    const rows = [
      buy,
      createRow({ side: 'sell', quantity: '3' }),
      createRow({ side: 'sell', quantity: '4' }),
    ];
    expect(listMissingQuantities(rows)).toEqual(['2', '4']);
  });

  it("includes a sell's fee in its own coin", () => {
    expect(
      listMissingQuantities([buy, createRow({ side: 'sell', fee: '0.1', feeCoinId: 'bitcoin' })]),
    ).toEqual(['0.1']);
  });

  it('reports a withdrawal of more than is held', () => {
    expect(listMissingQuantities([buy, { ...withdrawal, quantity: '1.5' }])).toEqual(['0.5']);
  });
});

describe('the quantity', () => {
  it('loses a fee paid in the bought coin', () => {
    expect(getQuantity([createRow({ fee: '0.001', feeCoinId: 'bitcoin' })])).toBe('0.999');
  });

  it("loses a fee paid for another coin's trade", () => {
    const rows = [
      createRow({ coinId: 'binancecoin' }),
      createRow({ fee: '0.012', feeCoinId: 'binancecoin' }),
    ];
    expect(getQuantity(rows, 'binancecoin')).toBe('0.988');
  });

  it("loses only the fee of a withdrawal to the user's own wallet", () => {
    expect(
      getQuantity([buy, { ...withdrawal, quantity: '0.9995', fee: '0.0005', feeCoinId: 'bitcoin' }]),
    ).toBe('0.9995');
  });

  it('loses a withdrawal to someone else', () => {
    expect(getQuantity([buy, { ...withdrawal, quantity: '0.4', isExternal: true }])).toBe('0.6');
  });

  it('gains only the part of a deposit beyond what was withdrawn', () => {
    expect(getQuantity([buy, withdrawal, { ...deposit, quantity: '1.25' }])).toBe('1.25');
  });

  it('gains a whole deposit once the withdrawn coins have been sold', () => {
    expect(getQuantity([buy, withdrawal, createRow({ side: 'sell' }), deposit])).toBe('1');
  });

  it('gains a whole reward after a withdrawal', () => {
    expect(getQuantity([buy, withdrawal, createRow({ kind: 'reward', quantity: '0.05' })])).toBe('1.05');
  });
});
