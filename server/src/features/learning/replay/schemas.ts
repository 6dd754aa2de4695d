import { z } from 'zod';
import { createPageLimitSchema, timestampSchema } from '../../../http/schemas.js';

export const replayScenarioIdSchema = z
  .enum([
    'peak_2017',
    'capitulation_2018',
    'recovery_2019',
    'covid_crash_2020',
    'breakout_2020',
    'may_crash_2021',
    'ftx_collapse_2022',
    'sideways_summer_2025',
  ])
  .meta({ id: 'ReplayScenarioId' });

export type ReplayScenarioId = z.infer<typeof replayScenarioIdSchema>;

const replayCandleSchema = z
  .object({
    date: z.iso.date(),
    open: z.number(),
    high: z.number(),
    low: z.number(),
    close: z.number(),
    volume: z.number().meta({ description: 'In BTC' }),
  })
  .meta({ id: 'ReplayCandle' });

export type ReplayCandle = z.infer<typeof replayCandleSchema>;

export const replayScenarioSchema = z
  .object({
    candles: z
      .array(replayCandleSchema)
      .meta({ description: "Bitcoin's daily candles in USD: 60 to show, then 90 to play" }),
  })
  .meta({ id: 'ReplayScenario' });

const returnPctSchema = z.number().min(-100).max(1e9);

export const replayResultInputSchema = z
  .object({
    scenarioId: replayScenarioIdSchema.nullable().meta({ description: 'Null for a random period' }),
    startDate: z.iso
      .date()
      .refine((date) => date >= '2015')
      .meta({ description: 'The first played day' }),
    returnPct: returnPctSchema,
    holdingReturnPct: returnPctSchema,
    tradeCount: z.int32().min(0),
    randomBaselinePercentile: z.number().min(0).max(100).nullable(),
  })
  .meta({ id: 'ReplayResultInput' });

export type ReplayResultInput = z.infer<typeof replayResultInputSchema>;

export const replayResultPageSchema = z
  .object({
    items: z.array(
      z
        .object({ ...replayResultInputSchema.shape, id: z.uuid(), createdAt: timestampSchema })
        .meta({ id: 'ReplayResult' }),
    ),
    nextCursor: z.string().nullable(),
  })
  .meta({ id: 'ReplayResultPage' });

export const replayResultQuerySchema = z.object({
  cursor: z.string().max(200).optional(),
  limit: createPageLimitSchema(30, 100),
});
