import { z } from 'zod';
import {
  coinIdSchema,
  decimalInputSchema,
  decimalSchema,
  positiveDecimalInputSchema,
  timestampSchema,
} from '../../http/schemas.js';
import { MAX_NOTE_LENGTH } from './limits.js';
import { TRANSACTION_SIDES } from './tables.js';

export const transactionInputSchema = z
  .object({
    coinId: coinIdSchema,
    side: z.enum(TRANSACTION_SIDES),
    quantity: positiveDecimalInputSchema,
    priceUsd: decimalInputSchema,
    date: z.iso.date(),
    note: z.string().trim().max(MAX_NOTE_LENGTH).optional(),
    isPriceEstimated: z.boolean().optional(),
  })
  .meta({ id: 'TransactionInput' });

export const transactionFieldsSchema = z.object({
  coinId: z.string(),
  side: z.enum(TRANSACTION_SIDES),
  quantity: decimalSchema,
  priceUsd: decimalSchema,
  date: z.iso.date(),
  note: z.string(),
  isPriceEstimated: z.boolean(),
});

const transactionSchema = transactionFieldsSchema.extend({ id: z.string() }).meta({ id: 'Transaction' });

const revisionSchema = z
  .int32()
  .meta({ description: "Rises by one with each change to the user's transactions." });

export const portfolioRevisionSchema = z
  .object({ revision: revisionSchema })
  .meta({ id: 'PortfolioRevision' });

export const transactionWriteResultSchema = z
  .object({
    revision: revisionSchema,
    isApplied: z
      .boolean()
      .meta({ description: 'False when the request changed nothing, as for a repeated writeId.' }),
  })
  .meta({ id: 'TransactionWriteResult' });

export const transactionPageSchema = z
  .object({ items: z.array(transactionSchema), nextCursor: z.string().nullable(), revision: revisionSchema })
  .meta({ id: 'TransactionPage' });

export const portfolioHistorySchema = z
  .object({
    points: z.array(z.object({ time: timestampSchema, valueUsd: z.number() })),
    excludedCoinIds: z
      .array(z.string())
      .meta({ description: 'Held coins left out for lack of price history.' }),
  })
  .meta({ id: 'PortfolioHistory' });

export const portfolioExportSchema = z.object({ csv: z.string() }).meta({ id: 'PortfolioExport' });

export type TransactionInput = z.output<typeof transactionInputSchema>;
export type TransactionFields = z.output<typeof transactionFieldsSchema>;
export type Transaction = z.output<typeof transactionSchema>;
