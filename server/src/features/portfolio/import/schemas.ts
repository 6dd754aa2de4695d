import { z } from 'zod';
import { coinIdSchema, decimalInputSchema } from '../../../http/schemas.js';
import { CSV_FORMAT_NAMES } from '../csv/csvFormats.js';
import { DATE_ORDERS } from '../csv/getDateReadings.js';
import { DECIMAL_SEPARATORS } from '../csv/getNumberReadings.js';
import { SKIP_REASONS } from '../csv/importRows.js';
import { transactionFieldsSchema } from '../schemas.js';

const MAX_ANSWER_COUNT = 1_000;

const priceRequestSchema = z.object({ coinId: coinIdSchema, date: z.iso.date() });

const importAnswersSchema = z
  .object({
    dateOrder: z.enum(DATE_ORDERS).optional(),
    decimalSeparator: z.enum(DECIMAL_SEPARATORS).optional(),
    coinChoices: z
      .array(
        z.object({
          symbol: z.string().max(200),
          coinId: coinIdSchema.nullable().meta({ description: 'Null skips the rows.' }),
        }),
      )
      .max(MAX_ANSWER_COUNT)
      .optional(),
    prices: z
      .array(priceRequestSchema.extend({ priceUsd: decimalInputSchema }))
      .max(MAX_ANSWER_COUNT)
      .optional()
      .meta({ description: "The user's prices for the missingPrice of skipped rows." }),
    skipEstimated: z.boolean().optional(),
  })
  .meta({ id: 'ImportAnswers' });

export const importPreviewRequestSchema = z.object({
  fileBase64: z.string(),
  answers: importAnswersSchema.optional(),
});

export const importRequestSchema = importPreviewRequestSchema.extend({
  expectedAddedCount: z.int32().min(0).meta({ description: "The length of the preview's addedRows." }),
});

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
  .extend({ line: z.int32(), symbol: z.string() })
  .meta({ id: 'ImportRow' });

const coinQuestionSchema = z
  .object({
    symbol: z.string(),
    options: z.array(z.object({ coinId: z.string(), name: z.string(), rank: z.int32().nullable() })),
  })
  .meta({ id: 'ImportCoinQuestion' });

export const importPreviewSchema = z
  .object({
    format: z.enum(CSV_FORMAT_NAMES),
    dateQuestion: createNotationQuestionSchema(z.enum(DATE_ORDERS)),
    numberQuestion: createNotationQuestionSchema(z.enum(DECIMAL_SEPARATORS)),
    coinQuestions: z.array(coinQuestionSchema),
    addedRows: z.array(importRowSchema),
    existingRows: z.array(importRowSchema),
    skippedRows: z.array(
      z
        .object({
          line: z.int32(),
          reason: z.enum(SKIP_REASONS),
          text: z.string(),
          missingPrice: priceRequestSchema.optional(),
        })
        .meta({ id: 'SkippedImportRow' }),
    ),
    shortenedNoteCount: z.int32(),
  })
  .meta({ id: 'ImportPreview' });

export type ImportAnswers = z.output<typeof importAnswersSchema>;
export type ImportPreviewRequest = z.output<typeof importPreviewRequestSchema>;
export type ImportRequest = z.output<typeof importRequestSchema>;
export type CoinQuestion = z.output<typeof coinQuestionSchema>;
