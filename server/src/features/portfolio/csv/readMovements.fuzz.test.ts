import fc from 'fast-check';
import { expect, it } from 'vitest';
import { Big } from '../../../decimal.js';
import { ApiError } from '../../../http/ApiError.js';
import { decimalInputSchema, positiveDecimalInputSchema } from '../../../http/schemas.js';
import { createPlainTrade } from '../transactionFields.js';
import { readMovements } from './readMovements.js';
import { writeTransactionsCsv } from './writeTransactionsCsv.js';

const FUZZ_OPTIONS = { seed: 20270110, numRuns: Number(process.env.FUZZ_RUN_COUNT ?? 400) };

const VALID_FILES = [
  [
    'Date;Side;Symbol;Quantity;Price USD;Note',
    '16.01.2024;buy;BTC;0,5;42.000,25;a',
    '01.02.2024;sell;BTC;0,25;1.500;',
  ],
  ['Date(UTC),Pair,Side,Price,Executed,Amount', '2025-03-04 08:00:00,SOLETH,BUY,0.06,5SOL,0.3ETH'],
  ['pair,time,type,price,cost,vol', 'XXBTZUSD,2025-03-04 08:00:00.1234,buy,80000.0,800.0,0.01'],
  [
    'Date,Way,Base amount,Base currency (name),Quote amount,Quote currency',
    '4 Mar 2025,SELL,4,TON (Toncoin),14,USD',
  ],
  [
    'Timestamp,Transaction Type,Asset,Quantity Transacted,Price Currency,Price at Transaction,Notes',
    '2025-03-04 08:00:00 UTC,Convert,SOL,-2,USD,$140.5,Converted 2 SOL to 1400 DOGE',
  ],
];

const fragmentArbitrary = fc.oneof(
  fc.constantFrom(
    '"',
    ',',
    ';',
    '.',
    '-',
    '(',
    ')',
    '\n',
    '\r',
    ' ',
    '0',
    '000',
    'E99',
    'E-99',
    '€',
    '9'.repeat(25),
    '__proto__',
    '',
  ),
  fc.string({ unit: 'binary', maxLength: 3 }),
);

const mutatedFileArbitrary = fc
  .tuple(
    fc.constantFrom(...VALID_FILES),
    fc.array(fc.tuple(fc.nat(), fc.nat(3), fragmentArbitrary), { maxLength: 4 }),
  )
  .map(([[header, ...rows], mutations]) => {
    const body = mutations.reduce((text, [offset, deletedLength, fragment]) => {
      const index = offset % (text.length + 1);
      return text.slice(0, index) + fragment + text.slice(index + deletedLength);
    }, rows.join('\n'));
    return { header, body };
  });

function readUnlessRefused(text: string) {
  try {
    return readMovements(Buffer.from(text));
  } catch (error) {
    if (error instanceof ApiError) return undefined;
    throw error;
  }
}

it('refuses a mutated file with an ApiError or returns only amounts that the API would accept', () => {
  let movementCount = 0;
  fc.assert(
    fc.property(mutatedFileArbitrary, ({ header, body }) => {
      for (const { asset, counter, price } of readUnlessRefused(`${header}\n${body}`)?.movements ?? []) {
        movementCount += 1;
        expect(positiveDecimalInputSchema.safeParse(asset.quantity).error).toBeUndefined();
        expect(positiveDecimalInputSchema.nullish().safeParse(counter?.quantity).error).toBeUndefined();
        expect(decimalInputSchema.optional().safeParse(price?.amount).error).toBeUndefined();
      }
    }),
    FUZZ_OPTIONS,
  );
  expect(movementCount).toBeGreaterThan(FUZZ_OPTIONS.numRuns / 4);
});

it('reports every non-empty line of a mutated file exactly once', () => {
  fc.assert(
    fc.property(mutatedFileArbitrary, ({ header = '', body }) => {
      const file = body.includes('"') ? undefined : readUnlessRefused(`${header}\n${body}`);
      if (!file) return;
      const delimiter = header.includes(';') ? ';' : ',';
      const expectedLines = body
        .split(/\r\n|\n|\r/)
        .flatMap((text, index) => (text.replaceAll(delimiter, '').trim() ? [index + 2] : []));
      const reportedLines = [...file.movements, ...file.skippedRows].map(({ line }) => line);
      expect(reportedLines.sort((first, second) => first - second)).toEqual(expectedLines);
    }),
    FUZZ_OPTIONS,
  );
});

it('reads back exactly what writeTransactionsCsv wrote', () => {
  const decimalArbitrary = fc
    .tuple(fc.oneof(fc.integer({ min: 1, max: 99_999 }), fc.bigInt({ min: 1n, max: 10n ** 19n })), fc.nat(20))
    .map(([digits, scale]) => new Big(`${digits}e-${scale}`).toFixed());
  const noteArbitrary = fc
    .array(
      fc.oneof(
        fc.constantFrom('=', "'", '+', '@', '"', ',', ';', '\r\n', '\n', ' '),
        fc.string({ unit: 'grapheme', maxLength: 2 }),
      ),
    )
    .map((parts) => parts.join('').trim());
  const transactionArbitrary = fc.record({
    coinId: fc.constantFrom('bitcoin', '-dash-coin'),
    side: fc.constantFrom('buy', 'sell'),
    quantity: decimalArbitrary,
    priceUsd: fc.oneof(decimalArbitrary, fc.constant('0')),
    isPriceEstimated: fc.boolean(),
    date: fc.constantFrom('2024-01-02', '2024-02-29'),
    note: noteArbitrary,
  });
  fc.assert(
    fc.property(fc.array(transactionArbitrary, { maxLength: 3 }), (transactions) => {
      const csv = writeTransactionsCsv(
        transactions.map((fields) => ({ ...createPlainTrade(fields), symbol: 'BTC' })),
      );
      const movements = readMovements(Buffer.from(csv)).movements.toSorted(
        (first, second) => first.line - second.line,
      );
      expect(
        movements.map(({ asset, side, price, exported, timestamp, note }) => ({
          coinId: asset.coinId,
          side,
          quantity: asset.quantity,
          priceUsd: price?.amount,
          isPriceEstimated: exported?.isPriceEstimated,
          date: timestamp.date,
          note,
        })),
      ).toEqual(transactions);
    }),
    FUZZ_OPTIONS,
  );
});
