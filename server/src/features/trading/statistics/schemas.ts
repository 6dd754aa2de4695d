import { z } from 'zod';
import { decimalSchema, timestampSchema } from '../../../http/schemas.js';
import { exitReasonSchema, setupTagSchema } from '../schemas.js';

const periodSchema = z.enum(['7D', '1M', 'ALL']).meta({ id: 'StatisticsPeriod' });

export const statisticsQuerySchema = z.object({
  period: periodSchema.default('ALL').meta({ description: 'The last 7 or 30 days, or since the last reset' }),
});

const resultFields = { tradeCount: z.int(), winCount: z.int(), netPnlUsdt: decimalSchema };

const extremeTradeSchema = z
  .object({ id: z.uuid(), coinId: z.string(), pnlUsdt: decimalSchema })
  .meta({ id: 'ExtremeTrade' });

export const tradeStatisticsSchema = z
  .object({
    ...resultFields,
    lossCount: z.int(),
    expectancyUsdt: decimalSchema.nullable().meta({ description: 'The mean P/L of a trade' }),
    winRatePct: z.number().nullable(),
    profitFactor: z
      .number()
      .nullable()
      .meta({ description: 'Gross wins over gross losses; null without a loss' }),
    averageWinUsdt: decimalSchema.nullable(),
    averageLossUsdt: decimalSchema.nullable().meta({ description: 'Negative' }),
    bestTrade: extremeTradeSchema.nullable().meta({ description: 'Null without a win' }),
    worstTrade: extremeTradeSchema.nullable().meta({ description: 'Null without a loss' }),
    maxDrawdownPct: z
      .number()
      .nullable()
      .meta({ description: 'The deepest fall of the equity from an earlier high, as a positive number' }),
    equityPoints: z.array(
      z.object({
        time: timestampSchema,
        equityUsdt: decimalSchema,
        bitcoinPriceUsd: decimalSchema.nullable(),
      }),
    ),
    bySetupTag: z.array(z.object({ setupTag: setupTagSchema.nullable(), ...resultFields })),
    byCoin: z.array(z.object({ coinId: z.string(), ...resultFields })),
    byExitReason: z.array(z.object({ exitReason: exitReasonSchema, ...resultFields })),
  })
  .meta({ id: 'TradeStatistics' });

export const dailyResultsQuerySchema = z.object({
  month: z
    .string()
    .regex(/^2\d{3}-(0[1-9]|1[0-2])$/)
    .meta({ description: "YYYY-MM, in the device's time zone" }),
});

export const dailyResultsSchema = z
  .object({
    days: z
      .array(z.object({ date: z.iso.date(), tradeCount: z.int(), netPnlUsdt: decimalSchema }))
      .meta({ description: 'The days on which a trade was sold, oldest first' }),
    hasEarlierTrades: z.boolean(),
  })
  .meta({ id: 'DailyResults' });

export type StatisticsPeriod = z.infer<typeof periodSchema>;
export type TradeStatistics = z.infer<typeof tradeStatisticsSchema>;
export type DailyResults = z.infer<typeof dailyResultsSchema>;
