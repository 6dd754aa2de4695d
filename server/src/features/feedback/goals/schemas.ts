import { z } from 'zod';
import { timestampSchema } from '../../../http/schemas.js';
import { FINDING_CODES } from '../tradeAnalyzer.js';
import { GOAL_RULES, GOAL_STATUSES } from './goalRules.js';

export const goalRuleSchema = z.enum(GOAL_RULES).meta({ id: 'GoalRule' });

export const goalProgressSchema = z
  .object({
    rule: goalRuleSchema,
    title: z.string(),
    status: z.enum(GOAL_STATUSES),
    tradeCount: z.int().meta({ description: 'The number of trades that the goal covers' }),
    requiredCount: z.int().meta({ description: 'The number of compliant trades that meets it' }),
    results: z.array(z.object({ tradeId: z.uuid(), isCompliant: z.boolean() })),
  })
  .meta({ id: 'GoalProgress' });

const practiceGoalSchema = goalProgressSchema
  .extend({
    feedbackId: z.uuid(),
    feedbackCreatedAt: timestampSchema,
    minCostUsdt: z.number().meta({ description: 'A trade that cost less is not counted' }),
    limits: z.object({
      maxRiskPct: z.number(),
      maxPositionPct: z.number(),
      maxRisePct: z.number(),
      maxRank: z.int(),
    }),
    pauseEndsAt: timestampSchema
      .nullable()
      .meta({ description: 'The end of the pause after the latest loss, if it is still running' }),
  })
  .meta({ id: 'PracticeGoal' });

export const goalStateSchema = z
  .object({ goal: practiceGoalSchema.nullable() })
  .meta({ id: 'PracticeGoalState' });

export const goalRequestSchema = z
  .object({ feedbackId: z.uuid().toLowerCase(), code: z.enum(FINDING_CODES) })
  .meta({ id: 'PracticeGoalRequest' });

export type GoalState = z.infer<typeof goalStateSchema>;
export type GoalRequest = z.infer<typeof goalRequestSchema>;
