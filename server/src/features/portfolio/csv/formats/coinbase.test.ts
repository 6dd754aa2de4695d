import { describe, expect, it } from 'vitest';
import { createRowReader } from '../../../../../test/import/readText.js';

describe('transaction history', () => {
  const readRows = createRowReader(
    'Timestamp,Transaction Type,Asset,Quantity Transacted,Price Currency,Price at Transaction,Subtotal,Fees and/or Spread,Notes',
  );
  const readRow = (cells: string) => readRows(`2025-03-04 08:00:00 UTC,${cells}`);

  it('reads a sell with a negative quantity and a fee', () => {
    expect(readRow('Advanced Trade Sell,SOL,-2.5,USD,$140.10,-$350.25,$1.40,').movements).toMatchObject([
      {
        kind: 'trade',
        side: 'sell',
        asset: { symbol: 'SOL', quantity: '2.5' },
        price: { amount: '140.1', currency: 'USD' },
        fee: { symbol: 'USD', quantity: '1.4', isCash: true },
        counter: null,
      },
    ]);
  });

  it('takes the price from the subtotal where the spot price leaves out the spread', () => {
    expect(readRow('Buy,SOL,2,EUR,€100.00,€201.00,€0,').movements[0]?.price?.amount).toBe('100.5');
  });

  it.each([
    ['kr1400.00', 'NOK'],
    ['"1 400,00 Kč"', 'CZK'],
    ['R$1400.00', 'BRL'],
    ['৳1400.00', 'BDT'],
  ])('reads the price %s in %s', (price, currency) => {
    expect(readRow(`Buy,SOL,2,${currency},${price},,,`).movements[0]?.price).toMatchObject({
      amount: '1400',
      currency,
    });
  });

  it.each([
    ['Converted 2 SOL to 1,400.5 DOGE', '1400.5'],
    ['Converted 2 SOL to 0,31250001 DOGE', '0.31250001'],
    ['Converted 2 SOL to 1.400,5 DOGE', '1400.5'],
    ['2 SOL in 1 400,5 DOGE umgewandelt', '1400.5'],
    ['converted 2 sol to 14 doge', '14'],
  ])('reads the received coin from "%s"', (note, quantity) => {
    expect(readRow(`Convert,SOL,2,EUR,140.00,,,"${note}"`).movements).toMatchObject([
      { side: 'sell', asset: { symbol: 'SOL' }, counter: { symbol: 'DOGE', quantity } },
    ]);
  });

  it("asks about a note's number that no other note disambiguates", () => {
    const { numberQuestion } = readRow('Convert,SOL,2,EUR,140.00,,,Converted 2 SOL to 1.400 DOGE');
    expect(numberQuestion?.options.map(({ value }) => value)).toEqual(['1.4', '1400']);
  });

  it('joins the two rows of a conversion, with the exact quantity of each', () => {
    const note = 'Converted 2 SOL to 1400.12 DOGE';
    expect(
      readRows(
        `2025-03-04 08:00:01 UTC,Convert,DOGE,1400.123456,USD,$0.2,,$3,${note}`,
        `2025-03-04 08:00:00 UTC,Convert,SOL,-2,USD,$140,,$0,${note}`,
      ).movements,
    ).toMatchObject([
      {
        line: 2,
        asset: { symbol: 'SOL', quantity: '2' },
        counter: { symbol: 'DOGE', quantity: '1400.123456' },
      },
    ]);
  });

  it('keeps two equal one-row conversions apart', () => {
    const row = '2025-03-04 08:00:00 UTC,Convert,SOL,-2,USD,$140,,,Converted 2 SOL to 14 DOGE';
    expect(readRows(row, row).movements).toHaveLength(2);
  });

  it('skips a trade whose fee is not a number', () => {
    expect(readRow('Buy,SOL,2,USD,$140,,$1.2.3,').skippedRows).toMatchObject([
      { reason: 'invalid_price', text: '$1.2.3' },
    ]);
  });

  it('skips a conversion whose other coin is not named', () => {
    expect(readRow('Convert,SOL,2,USD,$140,,,').skippedRows).toMatchObject([
      { reason: 'not_a_trade', symbol: 'SOL' },
    ]);
  });

  it.each([
    ['Sold 2 SOL for 0.1 ETH on SOL-ETH at 0.05 ETH/SOL', { symbol: 'ETH', quantity: '0.1' }],
    ['Sold 2 SOL for 280 USD on SOL-ETH', { symbol: 'ETH', quantity: null }],
    ['Sold 2 SOL for 280 USDC on SOL-USDC at 140 USDC/SOL', { symbol: 'USDC', quantity: '280' }],
    ['Sold 2 SOL for 260 EUR on SOL-EUR at 130 EUR/SOL', null],
    ['Sold 2 SOL for $280.00 USD', null],
    ['Sold 2 SOL for 2900 kr', null],
  ])('reads the other side of "%s"', (note, counter) => {
    expect(readRow(`Advanced Trade Sell,SOL,-2,USD,$140,,,${note}`).movements).toMatchObject([{ counter }]);
  });

  it.each([
    ['Staking Income', '', 'reward', 'buy'],
    ['Learning Reward', '', 'reward', 'buy'],
    ['Receive', 'Received 1 ETH from Coinbase Earn', 'reward', 'buy'],
    ['Receive', 'Received 1 ETH from an external account', 'transfer', 'buy'],
    ['Send', '', 'transfer', 'sell'],
    ['Card Spend', '', 'trade', 'sell'],
    ['Donation', '', 'payment', 'sell'],
  ])('reads %s "%s" as a %s', (type, note, kind, side) => {
    expect(readRow(`${type},ETH,1,USD,$2000,,,${note}`).movements).toMatchObject([{ kind, side }]);
  });

  it.each([
    ['Retail Staking Transfer,ETH', 'transfer'],
    ['Pro Deposit,ETH', 'transfer'],
    ['Deposit,EUR', 'cash'],
    ['Something New,EUR', 'cash'],
    ['Something New,ETH', 'not_a_trade'],
  ])('skips %s as %s, with its date and quantity', (cells, reason) => {
    expect(readRow(`${cells},5,USD,$1,,,`).skippedRows).toMatchObject([
      { line: 2, reason, date: '2025-03-04', quantity: '5' },
    ]);
  });

  it('puts a withdrawal before a deposit of the same second', () => {
    const { movements } = readRows(
      '2025-03-04 08:00:00 UTC,Receive,ETH,1,USD,$2000,,,',
      '2025-03-04 08:00:00 UTC,Send,ETH2,-1,USD,$2000,,,',
    );
    expect(movements).toMatchObject([{ side: 'sell', asset: { symbol: 'ETH' } }, { side: 'buy' }]);
  });
});

it('reads the currency from a column name', () => {
  const readRows = createRowReader(
    'Timestamp,Transaction Type,Asset,Quantity Transacted,GBP Spot Price at Transaction,GBP Fees',
  );
  expect(readRows('2020-05-01T10:00:00Z,Buy,BTC,0.5,7000,2.99').movements).toMatchObject([
    { price: { amount: '7000', currency: 'GBP' }, fee: { symbol: 'GBP', quantity: '2.99' } },
  ]);
});

it('reads a Pro fill against another coin', () => {
  const readRows = createRowReader(
    'trade id,product,side,created at,size,size unit,price,fee,total,price/fee/total unit',
  );
  expect(
    readRows('7,ETH-BTC,SELL,2021-05-01T10:00:00.000Z,2,ETH,0.05,0.0005,0.0995,BTC').movements,
  ).toMatchObject([
    {
      rowId: '7',
      side: 'sell',
      counter: { symbol: 'BTC', quantity: '0.1' },
      fee: { symbol: 'BTC', quantity: '0.0005' },
    },
  ]);
});

it('joins the rows of a trade in a Pro account statement', () => {
  const readRows = createRowReader(
    'portfolio,type,time,amount,balance,amount/balance unit,transfer id,trade id,order id',
  );
  expect(
    readRows(
      'default,match,2021-05-01T10:00:00.000Z,-500.00,0,EUR,,7,a',
      'default,match,2021-05-01T10:00:00.000Z,0.25,0,ETH,,7,a',
      'default,fee,2021-05-01T10:00:00.000Z,-2.50,0,EUR,,7,a',
    ).movements,
  ).toMatchObject([{ side: 'buy', price: { amount: '2000', currency: 'EUR' }, fee: { quantity: '2.5' } }]);
});
