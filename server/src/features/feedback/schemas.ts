import { z } from 'zod';
import { createPageLimitSchema, decimalSchema, timestampSchema } from '../../http/schemas.js';
import { mockTradeSchema } from '../trading/schemas.js';
import { MAX_ANALYZED_TRADE_COUNT } from './limits.js';
import { RECOMMENDATION_COUNT } from './ruleBasedAnalyzer.js';
import { FEEDBACK_STATUSES } from './tables.js';
import { BASELINE_CODES, HABIT_CODES, HABIT_TRENDS, TRADING_STYLES } from './tradeAnalyzer.js';

export const feedbackRequestSchema = z
  .object({
    tradeIds: z
      .array(z.uuid().toLowerCase())
      .min(1)
      .max(MAX_ANALYZED_TRADE_COUNT)
      .optional()
      .meta({ description: `Defaults to the last ${MAX_ANALYZED_TRADE_COUNT} closed trades` }),
  })
  .meta({ id: 'TradeFeedbackRequest' });

const feedbackSummarySchema = z
  .object({
    id: z.uuid(),
    tradeIds: z.array(z.uuid()),
    status: z.enum(FEEDBACK_STATUSES),
    createdAt: timestampSchema,
    summary: z.string(),
  })
  .meta({ id: 'TradeFeedbackSummary' });

const statisticsSchema = z
  .object({
    tradeCount: z.int(),
    winCount: z.int(),
    lossCount: z.int(),
    netPnlUsdt: decimalSchema,
    profitFactor: z.number().nullable(),
    medianHoldMs: z.number(),
    medianWinHoldMs: z.number().nullable(),
    medianLossHoldMs: z.number().nullable(),
  })
  .meta({ id: 'FeedbackStatistics' });

const findingSchema = z
  .object({
    code: z.enum([...HABIT_CODES, ...BASELINE_CODES]),
    title: z.string(),
    evidence: z.string(),
    advice: z.string(),
    impactUsdt: decimalSchema,
    tradeIds: z.array(z.uuid()),
  })
  .meta({ id: 'Finding' });

export const tradeFeedbackSchema = feedbackSummarySchema
  .extend({
    recommendations: z.array(z.string()).length(RECOMMENDATION_COUNT),
    findings: z.array(findingSchema).meta({ description: 'The recommendations in parts, in the same order' }),
    isEarlySign: z.boolean(),
    style: z.enum(TRADING_STYLES),
    statistics: statisticsSchema,
    strength: z.string().nullable(),
    habitChanges: z
      .array(z.object({ code: z.enum(HABIT_CODES), trend: z.enum(HABIT_TRENDS) }))
      .nullable()
      .meta({ description: "The previous review's habits; null for a first review" }),
    trades: z.array(mockTradeSchema),
    disclaimer: z.string(),
  })
  .meta({ id: 'TradeFeedback' });

export const feedbackPageQuerySchema = z.object({
  cursor: z.string().optional(),
  limit: createPageLimitSchema(20, 100),
});

export const feedbackPageSchema = z
  .object({ items: z.array(feedbackSummarySchema), nextCursor: z.string().nullable() })
  .meta({ id: 'TradeFeedbackPage' });

export const feedbackQuotaSchema = z
  .object({ dailyLimit: z.int(), remainingCount: z.int() })
  .meta({ id: 'TradeFeedbackQuota' });

export type TradeFeedback = z.infer<typeof tradeFeedbackSchema>;
export type TradeFeedbackSummary = z.infer<typeof feedbackSummarySchema>;
export type FeedbackPageQuery = z.infer<typeof feedbackPageQuerySchema>;
