import { expect, it } from 'vitest';
import {
  MAX_FRACTION_DIGIT_COUNT,
  MAX_IMPORT_BYTES,
  MAX_INTEGER_DIGIT_COUNT,
  MAX_NOTE_LENGTH,
  MAX_TRANSACTION_COUNT,
} from '../limits.js';
import { writeTransactionsCsv } from './writeTransactionsCsv.js';

it('keeps the largest possible export within MAX_IMPORT_BYTES', () => {
  const longestDecimal = `${'9'.repeat(MAX_INTEGER_DIGIT_COUNT)}.${'9'.repeat(MAX_FRACTION_DIGIT_COUNT)}`;
  const singleRowCsv = writeTransactionsCsv([
    {
      date: '2024-03-10',
      time: '12:00:00',
      side: 'sell',
      kind: 'transfer',
      isExternal: false,
      symbol: 'S'.repeat(50),
      coinId: 'c'.repeat(150),
      feeCoinId: 'c'.repeat(150),
      quantity: longestDecimal,
      price: longestDecimal,
      currency: 'EUR',
      priceUsd: longestDecimal,
      fee: longestDecimal,
      feeUsd: longestDecimal,
      isPriceEstimated: true,
      note: '€'.repeat(MAX_NOTE_LENGTH),
    },
  ]);
  const headerBytes = Buffer.byteLength(writeTransactionsCsv([]));
  const rowBytes = Buffer.byteLength(singleRowCsv) - headerBytes;
  expect(headerBytes + rowBytes * MAX_TRANSACTION_COUNT).toBeLessThan(MAX_IMPORT_BYTES);
});
