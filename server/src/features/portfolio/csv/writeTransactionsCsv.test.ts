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
      side: 'sell',
      symbol: 'S'.repeat(200),
      coinId: 'c'.repeat(200),
      quantity: longestDecimal,
      priceUsd: longestDecimal,
      isPriceEstimated: true,
      note: '€'.repeat(MAX_NOTE_LENGTH),
    },
  ]);
  expect(Buffer.byteLength(singleRowCsv) * MAX_TRANSACTION_COUNT).toBeLessThan(MAX_IMPORT_BYTES);
});
