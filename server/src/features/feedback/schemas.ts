import { z } from 'zod';
import { createPageLimitSchema, decimalSchema, timestampSchema } from '../../http/schemas.js';
import { mockTradeSchema, setupTagSchema } from '../trading/schemas.js';
import { goalProgressSchema, goalRuleSchema } from './goals/schemas.js';
import { MAX_ANALYZED_TRADE_COUNT, RECOMMENDATION_COUNT } from './limits.js';
import { FEEDBACK_STATUSES } from './tables.js';
import {
  COUNTERFACTUAL_RULES,
  FINDING_CODES,
  HABIT_CODES,
  HABIT_TRENDS,
  TRADING_STYLES,
} from './tradeAnalyzer.js';

export const feedbackRequestSchema = z
  .object({
    id: z
      .uuid()
      .toLowerCase()
      .optional()
      .meta({ description: 'A repeated id returns the first result and uses no slot' }),
    preferExisting: z.boolean().optional().meta({
      description: 'Returns the latest feedback on the same trades, if there is one, and uses no slot',
    }),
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

const counterfactualSchema = z
  .object({
    rule: z.enum(COUNTERFACTUAL_RULES),
    sentence: z.string(),
    differenceText: z.string().meta({ description: 'The amount as `sentence` writes it' }),
    differenceUsdt: decimalSchema.meta({ description: 'Negative when the rule would have cost money' }),
    assumption: z.string().nullable(),
    actualCurveUsdt: z.array(z.number()).meta({ description: 'The cumulative P/L after each exit, from 0' }),
    curveUsdt: z.array(z.number()).meta({ description: 'The same under `rule`' }),
  })
  .meta({ id: 'Counterfactual' });

const groupResultSchema = z
  .object({ tradeCount: z.int(), netPnlUsdt: decimalSchema, returnPct: z.number() })
  .meta({ id: 'TradeGroupResult' });

const findingSchema = z
  .object({
    code: z.enum(FINDING_CODES),
    title: z.string(),
    evidence: z.string(),
    advice: z.string(),
    impactUsdt: decimalSchema,
    tradeIds: z.array(z.uuid()),
    counterfactual: counterfactualSchema.nullable(),
    goal: z.object({ rule: goalRuleSchema, title: z.string() }),
  })
  .meta({ id: 'Finding' });

export const tradeFeedbackSchema = feedbackSummarySchema
  .extend({
    recommendations: z.array(z.string()).length(RECOMMENDATION_COUNT),
    findings: z.array(findingSchema).meta({ description: 'The recommendations in parts, in the same order' }),
    isEarlySign: z.boolean(),
    earlySignReason: z.enum(['few_trades', 'chance_pattern']).nullable(),
    style: z.enum(TRADING_STYLES).meta({ description: 'The band of the median holding time' }),
    isStyleEstablished: z
      .boolean()
      .meta({ description: 'False when the trades are too few to show a style' }),
    statistics: statisticsSchema,
    strength: z.string().nullable(),
    habitChanges: z
      .array(z.object({ code: z.enum(HABIT_CODES), trend: z.enum(HABIT_TRENDS) }))
      .nullable()
      .meta({ description: "The previous feedback's habits; null for a first feedback" }),
    planComparison: z.object({ planned: groupResultSchema, unplanned: groupResultSchema }).nullable(),
    setupComparison: z
      .array(groupResultSchema.extend({ setupTag: setupTagSchema }))
      .meta({ description: 'Best return first' }),
    goalProgress: goalProgressSchema.nullable(),
    trades: z.array(mockTradeSchema),
    disclaimer: z.string(),
  })
  .meta({ id: 'TradeFeedback' });

export const feedbackResponseSchema = tradeFeedbackSchema
  .extend({ isExisting: z.boolean().meta({ description: '`preferExisting` returned an earlier feedback' }) })
  .meta({ id: 'TradeFeedbackResponse' });

export const feedbackSettlementSchema = z
  .object({
    feedback: tradeFeedbackSchema
      .nullable()
      .meta({ description: 'Null if the request used no slot, and never will' }),
  })
  .meta({ id: 'TradeFeedbackSettlement' });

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
export type FeedbackRequest = z.infer<typeof feedbackRequestSchema>;
export type FeedbackResponse = z.infer<typeof feedbackResponseSchema>;
export type TradeFeedbackSummary = z.infer<typeof feedbackSummarySchema>;
export type FeedbackPageQuery = z.infer<typeof feedbackPageQuerySchema>;
