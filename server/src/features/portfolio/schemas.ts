import { z } from 'zod';
import {
  coinIdSchema,
  decimalInputSchema,
  decimalSchema,
  positiveDecimalInputSchema,
  timestampSchema,
} from '../../http/schemas.js';
import { currencySchema } from '../markets/exchangeRates/currencies.js';
import { MAX_INPUT_ENTRY_NUMBER, MAX_NOTE_LENGTH } from './limits.js';
import { TRANSACTION_KINDS, TRANSACTION_SIDES } from './tables.js';

const sideSchema = z
  .enum(TRANSACTION_SIDES)
  .meta({ description: 'A reward or a deposit is a `buy`, and a withdrawal is a `sell`.' });
const kindSchema = z.enum(TRANSACTION_KINDS).meta({ id: 'TransactionKind' });
const isExternalSchema = z
  .boolean()
  .meta({ description: "True for a withdrawal to someone else rather than to the user's own wallet." });
const entryNumberSchema = z.int32().meta({ description: 'The order of entry. An edit keeps it.' });

const transactionChangesSchema = z
  .object({
    coinId: coinIdSchema,
    side: sideSchema,
    kind: kindSchema,
    isExternal: isExternalSchema,
    quantity: positiveDecimalInputSchema,
    price: decimalInputSchema.meta({ description: 'Per coin, in `currency`.' }),
    currency: currencySchema,
    isPriceEstimated: z.boolean(),
    fee: decimalInputSchema.meta({ description: 'In the coin of `feeCoinId`, or else in `currency`.' }),
    feeCoinId: coinIdSchema.nullable(),
    date: z.iso.date(),
    time: z
      .string()
      .regex(/^([01]\d|2[0-3]):[0-5]\d(:[0-5]\d)?$/)
      .nullable()
      .meta({ description: "The user's local time of day." }),
    note: z.string().trim().max(MAX_NOTE_LENGTH),
  })
  .partial()
  .meta({ id: 'TransactionChanges' });

export const transactionInputSchema = transactionChangesSchema
  .required({ coinId: true, side: true, quantity: true, date: true })
  .extend({
    priceUsd: decimalInputSchema.optional().meta({
      description: "Read when `price` is absent. With neither, a reward or transfer takes its day's price.",
    }),
    entryNumber: entryNumberSchema.min(0).max(MAX_INPUT_ENTRY_NUMBER).optional(),
  })
  .meta({ id: 'TransactionInput' });

export const transactionEditSchema = z
  .object({ changes: transactionChangesSchema, previous: transactionChangesSchema.optional() })
  .meta({ id: 'TransactionEdit' });

export const transactionFieldsSchema = z.object({
  coinId: z.string(),
  side: sideSchema,
  kind: kindSchema,
  isExternal: isExternalSchema,
  quantity: decimalSchema,
  price: decimalSchema,
  currency: currencySchema,
  priceUsd: decimalSchema.meta({ description: "`price` at the rate of the transaction's date." }),
  isPriceEstimated: z.boolean(),
  fee: decimalSchema,
  feeCoinId: z.string().nullable(),
  feeUsd: decimalSchema.meta({ description: "The fee's value on that date; 0 for a coin without a price." }),
  date: z.iso.date(),
  time: z.string().nullable(),
  note: z.string(),
});

const transactionSchema = transactionFieldsSchema
  .extend({ id: z.string(), entryNumber: entryNumberSchema })
  .meta({ id: 'Transaction' });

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

export const transactionSaveResultSchema = transactionWriteResultSchema
  .extend({
    transaction: transactionSchema.nullable().meta({ description: 'As now stored; null if deleted.' }),
  })
  .meta({ id: 'TransactionSaveResult' });

export const transactionPageSchema = z
  .object({ items: z.array(transactionSchema), nextCursor: z.string().nullable(), revision: revisionSchema })
  .meta({ id: 'TransactionPage' });

export const portfolioRangeSchema = z.enum(['1D', '7D', '1M', '1Y', 'ALL']).meta({ id: 'PortfolioRange' });

export const portfolioHistorySchema = z
  .object({
    points: z.array(z.object({ time: timestampSchema, valueUsd: z.number() })),
    excludedCoinIds: z
      .array(z.string())
      .meta({ description: 'Held coins left out for lack of price history.' }),
    opening: z
      .object({
        time: timestampSchema,
        localTime: z
          .string()
          .meta({ description: "`time` in the user's time zone, as YYYY-MM-DDTHH:mm:ss." }),
        prices: z.array(z.object({ coinId: z.string(), priceUsd: z.number() })),
      })
      .nullable()
      .meta({ description: 'The known prices at the start of the range. Null for range ALL.' }),
  })
  .meta({ id: 'PortfolioHistory' });

export const portfolioExportSchema = z.object({ csv: z.string() }).meta({ id: 'PortfolioExport' });

export type TransactionInput = z.output<typeof transactionInputSchema>;
export type TransactionFields = z.output<typeof transactionFieldsSchema>;
export type Transaction = z.output<typeof transactionSchema>;
export type TransactionChanges = z.output<typeof transactionChangesSchema>;
export type TransactionEdit = z.output<typeof transactionEditSchema>;
export type PortfolioRange = z.output<typeof portfolioRangeSchema>;
