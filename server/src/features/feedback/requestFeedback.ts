import type { Database } from '../../db/database.js';
import type { Dependencies } from '../../dependencies.js';
import { ApiError } from '../../http/ApiError.js';
import type { Language } from '../../i18n/languages.js';
import type { AuthenticatedUser } from '../accounts/authenticateRequest.js';
import { runInUserTransaction, type UserTransactionDependencies } from '../accounts/userTransaction.js';
import { recordActivity } from '../progress/recordActivity.js';
import type { MockTradeRow } from '../trading/tables.js';
import { findSoldTrades, findTradesByIds } from '../trading/tradeRepository.js';
import { getReviewDate } from './getReviewDate.js';
import { DAILY_FEEDBACK_LIMIT, MAX_ANALYZED_TRADE_COUNT } from './limits.js';
import { loadAnalyzedTrades } from './loadAnalyzedTrades.js';
import { renderFeedback } from './renderFeedback.js';
import { countUsedSlots, findPreviousAnalysis, insertPendingFeedback, updateFeedback } from './repository.js';
import type { TradeFeedback } from './schemas.js';
import type { TradeFeedbackRow } from './tables.js';
import type { TradeAnalysis } from './tradeAnalyzer.js';

type FeedbackUser = Pick<AuthenticatedUser, 'id'>;
type FeedbackDependencies = UserTransactionDependencies &
  Pick<Dependencies, 'database' | 'clock' | 'logger' | 'tradeAnalyzer'>;

async function findTradesToAnalyze(database: Database, userId: string, tradeIds: string[] | undefined) {
  const trades = tradeIds
    ? await findTradesByIds(database, userId, tradeIds)
    : await findSoldTrades(database, userId, MAX_ANALYZED_TRADE_COUNT);
  if (trades.length < new Set(tradeIds).size) throw new ApiError(404, 'not_found');
  if (trades.length === 0 || trades.some(({ pnlUsdt }) => pnlUsdt === null)) {
    throw new ApiError(422, 'feedback_needs_closed_trade');
  }
  return trades;
}

/** Commits a pending row before the analysis starts, so that concurrent requests count each other. */
async function reserveSlot(dependencies: FeedbackDependencies, user: FeedbackUser, trades: MockTradeRow[]) {
  const now = dependencies.clock.now();
  const localDate = await getReviewDate(dependencies, user.id, now);
  return runInUserTransaction(dependencies, user.id, async (transaction) => {
    if ((await countUsedSlots(transaction, user.id, localDate, now)) >= DAILY_FEEDBACK_LIMIT) {
      throw new ApiError(429, 'feedback_limit_reached', { limit: DAILY_FEEDBACK_LIMIT });
    }
    const tradeIds = trades.map(({ id }) => id);
    return insertPendingFeedback(transaction, { userId: user.id, tradeIds, createdAt: now, localDate });
  });
}

function saveAnalysis(
  dependencies: FeedbackDependencies,
  { id, userId }: TradeFeedbackRow,
  analysis: TradeAnalysis,
  now: Date,
) {
  return runInUserTransaction(dependencies, userId, async (transaction) => {
    await recordActivity(transaction, userId, { type: 'review_read', feedbackId: id }, now);
    for (const { code, trend } of analysis.habitChanges ?? []) {
      if (trend === 'improved')
        await recordActivity(transaction, userId, { type: 'habit_improved', habitCode: code }, now);
    }
    await updateFeedback(transaction, id, { status: 'ready', analysis });
  });
}

export async function requestFeedback(
  dependencies: FeedbackDependencies,
  user: FeedbackUser,
  tradeIds: string[] | undefined,
  language: Language,
): Promise<TradeFeedback> {
  const { database, clock, logger, tradeAnalyzer } = dependencies;
  const trades = await findTradesToAnalyze(database, user.id, tradeIds);
  const pending = await reserveSlot(dependencies, user, trades);
  try {
    const analysis = await tradeAnalyzer.analyzeTrades(
      await loadAnalyzedTrades(database, trades),
      await findPreviousAnalysis(database, user.id, trades.length === 1),
    );
    const feedback = renderFeedback({ ...pending, status: 'ready', analysis }, trades, language);
    await saveAnalysis(dependencies, pending, analysis, clock.now());
    return feedback;
  } catch (error) {
    if (error instanceof ApiError && error.status === 401) throw error;
    logger.error({ error, feedbackId: pending.id }, 'Trade analysis failed');
    await updateFeedback(database, pending.id, { status: 'failed' });
    throw new ApiError(503, 'feedback_failed');
  }
}
