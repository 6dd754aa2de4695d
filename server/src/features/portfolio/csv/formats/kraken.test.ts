import { describe, expect, it } from 'vitest';
import { readText } from '../../../../../test/import/readText.js';

describe('trades', () => {
  const readRow = (row: string) => readText(`pair,time,type,price,cost,fee,vol,margin\n${row}`);

  it.each([
    ['XXBTZUSD', 'BTC', 'USD'],
    ['XTZUSD', 'XTZ', 'USD'],
    ['DOTUSD', 'DOT', 'USD'],
    ['XDGEUR', 'DOGE', 'EUR'],
    ['SOL/USDC', 'SOL', 'USDC'],
    ['MNTUSD', 'MNT', 'USD'],
  ])('splits %s into %s and %s', (pair, symbol, currency) => {
    expect(
      readRow(`${pair},2025-03-04 08:00:00.1234,buy,8.00000,80.00000,0.2,10.00000000,0.00000`).movements,
    ).toMatchObject([
      {
        asset: { symbol, quantity: '10' },
        price: { amount: '8', currency },
        fee: { symbol: currency, quantity: '0.2' },
      },
    ]);
  });

  it('reads a pair of two prefixed coins', () => {
    expect(readRow('XETHXXBT,2025-03-04 08:00:00,buy,0.03,0.06,0.0001,2,0').movements).toMatchObject([
      { asset: { symbol: 'ETH' }, counter: { symbol: 'BTC', quantity: '0.06' }, fee: { symbol: 'BTC' } },
    ]);
  });

  it('skips a margin trade', () => {
    expect(readRow('XXBTZUSD,2025-03-04 08:00:00,buy,80000,800,1,0.01,160').skippedRows).toMatchObject([
      { reason: 'not_a_trade' },
    ]);
  });
});

describe('ledger', () => {
  const readEntries = (...entries: string[]) =>
    readText(
      [
        'time,txid,refid,type,subtype,asset,amount,fee',
        ...entries.map((entry) => `2025-03-04 08:00:00,${entry}`),
      ].join('\n'),
    );

  it('joins the rows of each refid', () => {
    const { movements } = readEntries(
      'L1,R1,trade,,ZEUR,-800,2',
      'L2,R2,trade,,XXDG,-100,0',
      'L3,R1,trade,,XXBT,0.01,0',
      'L4,R2,trade,,ZEUR,20,0',
    );
    expect(movements).toMatchObject([
      {
        side: 'buy',
        asset: { symbol: 'BTC' },
        price: { amount: '80000', currency: 'EUR' },
        fee: { symbol: 'EUR', quantity: '2' },
      },
      { side: 'sell', asset: { symbol: 'DOGE' }, price: { amount: '0.2' } },
    ]);
  });

  it('records the second fee of a trade by itself', () => {
    expect(readEntries('L1,R1,trade,,ZEUR,-800,2', 'L2,R1,trade,,XXBT,0.01,0.00001').movements).toMatchObject(
      [
        { line: 2, kind: 'trade', fee: { symbol: 'EUR' } },
        { line: 2, kind: 'fee', asset: { symbol: 'BTC', quantity: '0.00001' } },
      ],
    );
  });

  it.each([
    ['DOT28.S', 'DOT'],
    ['ETH2.S', 'ETH'],
    ['XBT.M', 'BTC'],
    ['SOL.F', 'SOL'],
  ])('reads a reward of %s as %s', (asset, symbol) => {
    expect(readEntries(`L1,R1,staking,,${asset},0.5,0.1`).movements).toMatchObject([
      { kind: 'reward', asset: { symbol, quantity: '0.5' }, fee: { symbol, quantity: '0.1' } },
    ]);
  });

  it.each([
    'L1,R1,transfer,spottostaking,DOT,-5,0',
    'L1,R1,earn,autoallocation,DOT,5,0',
    ',R1,deposit,,DOT,5,0',
  ])('skips %s, which changes no holding', (entry) => {
    expect(readEntries(entry).skippedRows).toMatchObject([{ reason: 'transfer' }]);
  });

  it('reads an earn row without a subtype as a reward when it has a commission', () => {
    expect(readEntries('L1,R1,earn,,DOT,0.5,0.1').movements).toMatchObject([{ kind: 'reward' }]);
  });

  it('reads a row whose txid was removed but which has a balance', () => {
    const text = 'txid,refid,time,type,asset,amount,balance\n,R1,2025-03-04 08:00:00,deposit,DOT,5,5';
    expect(readText(text).movements).toMatchObject([{ kind: 'transfer' }]);
  });

  it('values a reward by the column amountusd', () => {
    const text =
      'txid,refid,time,type,subtype,asset,amount,fee,amountusd\nL1,R1,2025-03-04 08:00:00,earn,reward,DOT,0.5,0,2.25';
    expect(readText(text).movements[0]?.price).toMatchObject({ amount: '4.5', currency: 'USD' });
  });
});
