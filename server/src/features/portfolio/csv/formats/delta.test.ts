import { expect, it } from 'vitest';
import { readText } from '../../../../../test/import/readText.js';

const readRow = (row: string) =>
  readText(
    `Date,Way,Base amount,Base currency (name),Base type,Quote amount,Quote currency,Sent/Received from,Notes\n${row}`,
  );

it('derives the unit price from the total', () => {
  expect(
    readRow('2025-03-04 20:00:00-05:00,BUY,4,TON (Toncoin),CRYPTO,14,USD,,Monthly').movements,
  ).toMatchObject([
    { asset: { symbol: 'TON', coinName: 'Toncoin' }, price: { amount: '3.5' }, note: 'Monthly' },
  ]);
});

it('reads a deposit from dividends as a reward', () => {
  expect(readRow('2025-03-04,DEPOSIT,4,DOT,CRYPTO,,,DIVIDENDS,').movements).toMatchObject([
    { kind: 'reward' },
  ]);
});

it('skips a stock', () => {
  expect(readRow('2025-03-04,BUY,4,LINK,STOCK,14,USD,,').skippedRows).toMatchObject([
    { reason: 'not_a_trade', text: 'STOCK' },
  ]);
});
