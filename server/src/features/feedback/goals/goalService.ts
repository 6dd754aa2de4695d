import { addMilliseconds } from 'date-fns/addMilliseconds';
import { min } from 'date-fns/min';
import { subMilliseconds } from 'date-fns/subMilliseconds';
import type { Database } from '../../../db/database.js';
import type { Dependencies } from '../../../dependencies.js';
import { ApiError } from '../../../http/ApiError.js';
import type { Language } from '../../../i18n/languages.js';
import { runInUserTransaction, type UserTransactionDependencies } from '../../accounts/userTransaction.js';
import { findLossExits, findTradesSoldAfter } from '../../trading/soldTradeService.js';
import { loadAnalyzedTrades } from '../loadAnalyzedTrades.js';
import { findReadyFeedback } from '../repository.js';
import type { PracticeGoalRow } from '../tables.js';
import { deleteGoal, findGoal, upsertGoal } from './goalRepository.js';
import {
  GOAL_LIMITS,
  GOAL_RULE_BY_FINDING,
  GOAL_TRADE_COUNT,
  gradeGoal,
  MIN_GOAL_COST_USDT,
  type GoalProgress,
} from './goalRules.js';
import { renderGoalProgress } from './renderGoal.js';
import type { GoalRequest, GoalState } from './schemas.js';

type GoalDependencies = UserTransactionDependencies & Pick<Dependencies, 'database' | 'clock'>;

async function loadGoalProgress(database: Database, { userId, rule, startedAt }: PracticeGoalRow, now: Date) {
  const rows = await findTradesSoldAfter(database, userId, {
    after: startedAt,
    minCostUsdt: MIN_GOAL_COST_USDT,
    limit: GOAL_TRADE_COUNT,
  });
  const earliestTime = min([now, ...rows.map(({ entryAt }) => entryAt)]);
  const lossExits =
    rule === 'pause_after_loss'
      ? await findLossExits(database, userId, subMilliseconds(earliestTime, GOAL_LIMITS.pauseMs), now)
      : [];
  return { progress: gradeGoal(rule, await loadAnalyzedTrades(database, rows), lossExits), lossExits };
}

export async function getGoalState(
  { database, clock }: Pick<Dependencies, 'database' | 'clock'>,
  userId: string,
  language: Language,
): Promise<GoalState> {
  const goal = await findGoal(database, userId);
  if (!goal) return { goal: null };

  const now = clock.now();
  const { progress, lossExits } = await loadGoalProgress(database, goal, now);
  const latestLoss = lossExits.at(-1);
  const pauseEndsAt = latestLoss && addMilliseconds(latestLoss.exitAt, GOAL_LIMITS.pauseMs);
  return {
    goal: {
      ...renderGoalProgress(progress, language),
      feedbackId: goal.feedbackId,
      feedbackCreatedAt: goal.feedbackCreatedAt.toISOString(),
      minCostUsdt: MIN_GOAL_COST_USDT,
      limits: GOAL_LIMITS,
      pauseEndsAt: pauseEndsAt && pauseEndsAt > now ? pauseEndsAt.toISOString() : null,
    },
  };
}

/** Replaces the user's goal. Choosing the current goal's rule again keeps its progress. */
export async function setGoal(
  dependencies: GoalDependencies,
  userId: string,
  { feedbackId, code }: GoalRequest,
  language: Language,
): Promise<GoalState> {
  await runInUserTransaction(dependencies, userId, async (transaction) => {
    const feedback = await findReadyFeedback(transaction, userId, feedbackId);
    if (!feedback?.analysis.recommendations.some((finding) => finding.code === code)) {
      throw new ApiError(404, 'not_found');
    }
    const rule = GOAL_RULE_BY_FINDING[code];
    if ((await findGoal(transaction, userId))?.rule === rule) return;
    await upsertGoal(transaction, { userId, feedbackId, rule, startedAt: dependencies.clock.now() });
  });
  return getGoalState(dependencies, userId, language);
}

export const removeGoal = (dependencies: UserTransactionDependencies, userId: string) =>
  runInUserTransaction(dependencies, userId, (transaction) => deleteGoal(transaction, userId));

/** The goal's progress for a new feedback. A finished goal is deleted, so that exactly one feedback holds its grade. */
export async function takeGoalGrade(
  transaction: Database,
  userId: string,
  now: Date,
): Promise<GoalProgress | null> {
  const goal = await findGoal(transaction, userId);
  if (!goal) return null;
  const { progress } = await loadGoalProgress(transaction, goal, now);
  if (progress.status !== 'in_progress') await deleteGoal(transaction, userId);
  return progress;
}
