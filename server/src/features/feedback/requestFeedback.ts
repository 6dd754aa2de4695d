import { randomUUID } from 'node:crypto';
import type { Database } from '../../db/database.js';
import type { Dependencies } from '../../dependencies.js';
import { ApiError } from '../../http/ApiError.js';
import type { Language } from '../../i18n/languages.js';
import { runInUserTransaction, type UserTransactionDependencies } from '../accounts/userTransaction.js';
import { recordActivity } from '../progress/recordActivity.js';
import { findSoldTrades, findTradesByIds } from '../trading/soldTradeService.js';
import { getQuotaDate } from './getQuotaDate.js';
import { takeGoalGrade } from './goals/goalService.js';
import { DAILY_FEEDBACK_LIMIT, MAX_ANALYZED_TRADE_COUNT } from './limits.js';
import { loadAnalyzedTrades } from './loadAnalyzedTrades.js';
import { getFeedback } from './readFeedback.js';
import {
  countUsedSlots,
  findFeedbackOnTrades,
  findFeedbackRequest,
  findPreviousFeedback,
  finishFeedback,
  insertFeedback,
} from './repository.js';
import type { FeedbackRequest, FeedbackResponse } from './schemas.js';
import type { PreviousFeedback, TradeAnalysis } from './tradeAnalyzer.js';

type FeedbackDependencies = UserTransactionDependencies &
  Pick<Dependencies, 'database' | 'clock' | 'logger' | 'tradeAnalyzer'>;

interface RequestKey {
  id: string;
  userId: string;
}

async function selectTradeIds(database: Database, userId: string, tradeIds: string[] | undefined) {
  const trades = tradeIds
    ? await findTradesByIds(database, userId, tradeIds)
    : await findSoldTrades(database, userId, MAX_ANALYZED_TRADE_COUNT);
  if (trades.length < new Set(tradeIds).size) throw new ApiError(404, 'not_found');
  if (trades.length === 0 || trades.some(({ pnlUsdt }) => pnlUsdt === null)) {
    throw new ApiError(422, 'feedback_needs_closed_trade');
  }
  return trades.map(({ id }) => id);
}

/**
 * Returns the stored request that answers `request`. A new one is committed as pending before the analysis starts,
 * so that concurrent requests count each other.
 */
async function reserveSlot(dependencies: FeedbackDependencies, key: RequestKey, request: FeedbackRequest) {
  const { id, userId } = key;
  const now = dependencies.clock.now();
  const localDate = await getQuotaDate(dependencies, userId, now);
  return runInUserTransaction(dependencies, userId, async (transaction) => {
    const repeated = await findFeedbackRequest(transaction, userId, id);
    if (repeated) return { id, ...repeated };

    const tradeIds = await selectTradeIds(transaction, userId, request.tradeIds);
    const existing = request.preferExisting && (await findFeedbackOnTrades(transaction, userId, tradeIds));
    if (existing) return existing;

    if ((await countUsedSlots(transaction, userId, localDate, now)) >= DAILY_FEEDBACK_LIMIT) {
      throw new ApiError(429, 'feedback_limit_reached', { limit: DAILY_FEEDBACK_LIMIT });
    }
    await insertFeedback(transaction, { ...key, tradeIds, status: 'pending', createdAt: now, localDate });
    const inserted = await findFeedbackRequest(transaction, userId, id);
    // `id` belongs to another user.
    if (!inserted) throw new ApiError(404, 'not_found');
    return { id, ...inserted };
  });
}

const loadTrades = async (database: Database, userId: string, tradeIds: string[]) =>
  loadAnalyzedTrades(database, await findTradesByIds(database, userId, tradeIds));

async function loadPreviousFeedback(
  database: Database,
  userId: string,
  isSingleTrade: boolean,
): Promise<PreviousFeedback | null> {
  const previous = await findPreviousFeedback(database, userId, isSingleTrade);
  if (!previous) return null;
  return {
    habitCodes: previous.analysis.habits.map(({ code }) => code),
    trades: await loadTrades(database, userId, previous.tradeIds),
  };
}

/** Does nothing if a repeated request or a settlement has finished the row first. */
function saveAnalysis(dependencies: FeedbackDependencies, key: RequestKey, analysis: TradeAnalysis) {
  const { id, userId } = key;
  return runInUserTransaction(dependencies, userId, async (transaction) => {
    if ((await findFeedbackRequest(transaction, userId, id))?.status !== 'pending') return;
    const now = dependencies.clock.now();
    await recordActivity(transaction, userId, { type: 'feedback_read', feedbackId: id }, now);
    for (const { code, trend } of analysis.habitChanges ?? []) {
      if (trend === 'improved')
        await recordActivity(transaction, userId, { type: 'habit_improved', habitCode: code }, now);
    }
    const goalProgress = await takeGoalGrade(transaction, userId, now);
    await finishFeedback(transaction, key, { status: 'ready', analysis, goalProgress });
  });
}

async function analyzePendingRequest(
  dependencies: FeedbackDependencies,
  key: RequestKey,
  tradeIds: string[],
) {
  const { database, logger, tradeAnalyzer } = dependencies;
  try {
    const analysis = await tradeAnalyzer.analyzeTrades(
      await loadTrades(database, key.userId, tradeIds),
      await loadPreviousFeedback(database, key.userId, tradeIds.length === 1),
    );
    await saveAnalysis(dependencies, key, analysis);
  } catch (error) {
    logger.error({ error, feedbackId: key.id }, 'Trade analysis failed');
    await runInUserTransaction(dependencies, key.userId, (transaction) =>
      finishFeedback(transaction, key, { status: 'failed' }),
    );
  }
}

export async function requestFeedback(
  dependencies: FeedbackDependencies,
  userId: string,
  request: FeedbackRequest,
  language: Language,
): Promise<FeedbackResponse> {
  const { database } = dependencies;
  const key = { id: request.id ?? randomUUID(), userId };
  const { id, status, tradeIds } = await reserveSlot(dependencies, key, request);
  if (status === 'pending') await analyzePendingRequest(dependencies, key, tradeIds);
  if ((await findFeedbackRequest(database, userId, id))?.status !== 'ready') {
    throw new ApiError(503, 'feedback_failed');
  }
  return { ...(await getFeedback(database, userId, id, language)), isExisting: id !== key.id };
}

/** Unless request `id` is ready, records it as failed, so that it uses no slot even if it arrives later. */
export async function settleFeedbackRequest(
  dependencies: FeedbackDependencies,
  userId: string,
  id: string,
  language: Language,
) {
  const key = { id, userId };
  const now = dependencies.clock.now();
  const localDate = await getQuotaDate(dependencies, userId, now);
  const request = await runInUserTransaction(dependencies, userId, async (transaction) => {
    await insertFeedback(transaction, { ...key, tradeIds: [], status: 'failed', createdAt: now, localDate });
    await finishFeedback(transaction, key, { status: 'failed' });
    return findFeedbackRequest(transaction, userId, id);
  });
  const isReady = request?.status === 'ready';
  return { feedback: isReady ? await getFeedback(dependencies.database, userId, id, language) : null };
}
