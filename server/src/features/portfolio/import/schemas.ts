import { z } from 'zod';
import { coinIdSchema, decimalInputSchema, decimalSchema } from '../../../http/schemas.js';
import { currencySchema } from '../../markets/exchangeRates/currencies.js';
import { CSV_FORMAT_NAMES, MAPPABLE_FIELDS } from '../csv/formats/csvFormat.js';
import { DATE_ORDERS } from '../csv/getDateReadings.js';
import { DECIMAL_SEPARATORS } from '../csv/getNumberReadings.js';
import { SKIP_REASONS } from '../csv/movement.js';
import { MAX_CELL_COUNT } from '../csv/readRecords.js';
import { MAX_IMPORT_ROW_COUNT } from '../limits.js';
import { transactionFieldsSchema } from '../schemas.js';

const MAX_ANSWER_COUNT = 1_000;

const coinDateSchema = z.object({ coinId: coinIdSchema, date: z.iso.date() });
const columnFieldSchema = z.enum(MAPPABLE_FIELDS).meta({ id: 'ImportColumnField' });
const coinKeySchema = z
  .string()
  .meta({ description: "The `symbol` of the coinChoices entry that sets this row's coin." });

const importAnswersSchema = z
  .object({
    dateOrder: z.enum(DATE_ORDERS).optional(),
    decimalSeparator: z.enum(DECIMAL_SEPARATORS).optional(),
    columnFields: z
      .array(columnFieldSchema.nullable())
      .max(MAX_CELL_COUNT)
      .optional()
      .meta({ description: 'The field of each column, by index. It replaces the recognition of a format.' }),
    currency: currencySchema
      .optional()
      .meta({ description: 'The currency of prices for which the file names none.' }),
    coinChoices: z
      .array(
        z.object({
          symbol: z.string().max(400),
          coinId: coinIdSchema.nullable().meta({ description: 'Any coin. Null skips the rows.' }),
        }),
      )
      .max(MAX_ANSWER_COUNT)
      .optional(),
    prices: z
      .array(coinDateSchema.extend({ priceUsd: decimalInputSchema }))
      .max(MAX_ANSWER_COUNT)
      .optional()
      .meta({ description: "The user's prices for the missingPrice of rows." }),
    skipEstimated: z.boolean().optional(),
    areWithdrawalsExternal: z.boolean().optional().meta({
      description: "True when the withdrawals went to other people rather than to the user's own wallets.",
    }),
    excludedLines: z.array(z.int32()).max(MAX_IMPORT_ROW_COUNT).optional(),
  })
  .meta({ id: 'ImportAnswers' });

export const importFileSchema = z.object({ fileBase64: z.string() });

export const importPreviewRequestSchema = importFileSchema.extend({
  fileName: z.string().max(1_000).optional().meta({ description: 'Read for a zone, as in `(UTC+2)`.' }),
  answers: importAnswersSchema.optional(),
});

export const importRequestSchema = importPreviewRequestSchema.extend({
  expectedAddedCount: z.int32().min(0).meta({ description: "The length of the preview's addedRows." }),
});

export const importColumnsSchema = z
  .object({
    columns: z.array(
      z
        .object({
          name: z.string().meta({ description: 'Empty in a file without a header.' }),
          samples: z.array(z.string()),
          suggestedField: columnFieldSchema.nullable(),
        })
        .meta({ id: 'ImportColumn' }),
    ),
  })
  .meta({ id: 'ImportColumns' });

const createNotationQuestionSchema = <Notation extends z.ZodEnum>(notation: Notation) =>
  z
    .object({
      line: z.int32(),
      text: z.string(),
      options: z.array(z.object({ notation, value: z.string() })),
    })
    .nullable();

const importRowSchema = transactionFieldsSchema
  .omit({ note: true })
  .extend({
    line: z.int32().meta({ description: 'Shared by the rows that are added or excluded together.' }),
    symbol: z.string(),
    coinKey: coinKeySchema,
    addition: z
      .enum(['opening_balance', 'outside_cash'])
      .optional()
      .meta({ description: 'Set on a buy that is not in the file and covers a sell that is.' }),
    missingPrice: coinDateSchema
      .optional()
      .meta({ description: 'Set while the price is 0 for want of a known one.' }),
  })
  .meta({ id: 'ImportRow' });

const skippedRowSchema = z
  .object({
    line: z.int32(),
    reason: z.enum(SKIP_REASONS),
    text: z.string(),
    date: z.iso.date().optional(),
    symbol: z.string().optional(),
    quantity: decimalSchema.optional(),
    coinKey: coinKeySchema.optional(),
    missingPrice: coinDateSchema.optional(),
  })
  .meta({ id: 'SkippedImportRow' });

const coinQuestionSchema = z
  .object({
    symbol: z.string(),
    reason: z.enum(['shared_ticker', 'reused_ticker', 'impossible_price', 'impossible_date']),
    options: z.array(z.object({ coinId: z.string(), name: z.string(), rank: z.int32().nullable() })),
  })
  .meta({ id: 'ImportCoinQuestion' });

const holdingAfterSchema = z
  .object({
    coinId: z.string(),
    quantity: decimalSchema,
    quantityBefore: decimalSchema,
    name: z.string(),
    symbol: z.string(),
  })
  .meta({ id: 'ImportHolding' });

export const importPreviewSchema = z
  .object({
    format: z.enum(CSV_FORMAT_NAMES),
    dateQuestion: createNotationQuestionSchema(z.enum(DATE_ORDERS)),
    numberQuestion: createNotationQuestionSchema(z.enum(DECIMAL_SEPARATORS)),
    coinQuestions: z.array(coinQuestionSchema),
    holdingsAfter: z
      .array(holdingAfterSchema)
      .meta({ description: 'The whole portfolio after the import, by name.' }),
    addedRows: z.array(importRowSchema),
    excludedRows: z.array(importRowSchema).meta({ description: 'The rows of answers.excludedLines.' }),
    existingRows: z.array(importRowSchema),
    skippedRows: z.array(skippedRowSchema),
    replacedOpeningBalanceCount: z.int32().meta({
      description: "Earlier imports' opening balances that this file's rows cover in whole or in part.",
    }),
    correctedCount: z.int32().meta({
      description:
        'Transactions that version 1 imported with a wrong coin or quantity, and that addedRows replace.',
    }),
    shortenedNoteCount: z.int32(),
  })
  .meta({ id: 'ImportPreview' });

export type ImportAnswers = z.output<typeof importAnswersSchema>;
export type ImportPreview = z.output<typeof importPreviewSchema>;
export type ImportRow = z.output<typeof importRowSchema>;
export type SkippedImportRow = z.output<typeof skippedRowSchema>;
export type CoinQuestion = z.output<typeof coinQuestionSchema>;
