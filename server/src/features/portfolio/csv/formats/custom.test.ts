import { describe, expect, it } from 'vitest';
import { readText } from '../../../../../test/import/readText.js';
import { describeColumns } from '../describeColumns.js';

describe('describeColumns', () => {
  it('finds the header below title rows, and suggests fields in any language', () => {
    const text =
      'Meine Trades;;;;\n\nDatum;Art;Coin;Menge;Kurs (EUR)\n16.01.2024;Kauf;BTC;0,5;40.000,00\n17.01.2024;Kauf;ETH;2;2.300,00';
    expect(describeColumns(Buffer.from(text))).toEqual([
      { name: 'Datum', samples: ['16.01.2024', '17.01.2024'], suggestedField: 'date' },
      { name: 'Art', samples: ['Kauf', 'Kauf'], suggestedField: 'type' },
      { name: 'Coin', samples: ['BTC', 'ETH'], suggestedField: 'asset' },
      { name: 'Menge', samples: ['0,5', '2'], suggestedField: 'quantity' },
      { name: 'Kurs (EUR)', samples: ['40.000,00', '2.300,00'], suggestedField: 'price' },
    ]);
  });

  it('takes a first row with a date as data', () => {
    expect(describeColumns(Buffer.from('2024-01-16,BTC,1\n2024-01-17,ETH,2'))[1]).toEqual({
      name: '',
      samples: ['BTC', 'ETH'],
      suggestedField: null,
    });
  });

  it('suggests the date and the side by their values', () => {
    const columns = describeColumns(Buffer.from('45000,2024-01-16,Venda\n46000,2024-01-17,Compra'));
    expect(columns.map(({ suggestedField }) => suggestedField)).toEqual([null, 'date', 'type']);
  });

  it('refuses text without a table', () => {
    expect(() => describeColumns(Buffer.from('Dear reader'))).toThrow('import_format_unknown');
  });
});

describe('mapped columns', () => {
  it('takes the direction from the sign when no column gives it, and the currency from the answer', () => {
    const { movements } = readText('2024-01-16,BTC,0.5,20000\n2024-01-17,BTC,-0.25,11000', {
      columnFields: ['date', 'asset', 'quantity', 'total'],
      currency: 'CHF',
    });
    expect(movements).toMatchObject([
      { kind: 'trade', side: 'buy', price: { amount: '40000', currency: 'CHF' } },
      { kind: 'trade', side: 'sell', price: { amount: '44000' } },
    ]);
  });

  it("prefers the currency in a column's name to the answer", () => {
    const { movements } = readText('When,What,How many,Each (£)\n2024-01-16,BTC,1,30000', {
      columnFields: ['date', 'asset', 'quantity', 'price'],
      currency: 'USD',
    });
    expect(movements[0]?.price?.currency).toBe('GBP');
  });

  it.each([
    ["a buy's total that includes it", 'buy,2,100,203', '100'],
    ["a sell's total that is net of it", 'sell,2,100,197', '100'],
    ['a total that differs from the price for another reason', 'buy,2,100,210', '105'],
  ])('counts the fee once beside %s', (_name, cells, expectedPrice) => {
    const { movements } = readText(`Date,Coin,Side,Qty,Price,Total,Fee\n2024-01-16,SOL,${cells},3`, {
      columnFields: ['date', 'asset', 'type', 'quantity', 'price', 'total', 'fee'],
    });
    expect(movements).toMatchObject([{ price: { amount: expectedPrice }, fee: { quantity: '3' } }]);
  });

  it('skips a side in a language that it does not know', () => {
    const { skippedRows } = readText('2024-01-16,Продажа,BTC,1', {
      columnFields: ['date', 'type', 'asset', 'quantity'],
    });
    expect(skippedRows).toMatchObject([{ reason: 'not_a_trade', text: 'Продажа' }]);
  });

  it('splits a pair by its currency column', () => {
    const { movements } = readText('Day,Code,Cur,Price,Qty,Action\n2021-12-12,BTCUSD,USD,44000,1,buy', {
      columnFields: ['date', 'pair', 'currency', 'price', 'quantity', 'type'],
    });
    expect(movements[0]?.asset.symbol).toBe('BTC');
  });

  it('reads rows with a sent and a received side', () => {
    const text =
      'Date,Out,Out coin,In,In coin,Label\n2024-01-16,400,EUR,0.01,BTC,\n2024-01-17,,,2,DOT,staking\n2024-01-18,1,DOT,,,';
    const { movements } = readText(text, {
      columnFields: ['date', 'sentQuantity', 'sentAsset', 'receivedQuantity', 'receivedAsset', 'type'],
    });
    expect(movements).toMatchObject([
      { kind: 'trade', side: 'buy', asset: { symbol: 'BTC' }, price: { amount: '40000', currency: 'EUR' } },
      { kind: 'reward', asset: { symbol: 'DOT', quantity: '2' } },
      { kind: 'transfer', side: 'sell' },
    ]);
  });
});
