import { z } from 'zod';
import type { Database } from '../../db/database.js';
import type { Dependencies } from '../../dependencies.js';
import { ApiError } from '../../http/ApiError.js';
import { createNextCursor, cursorTimeSchema, decodeCursor } from '../../http/cursor.js';
import type { Language } from '../../i18n/languages.js';
import type { AuthenticatedUser } from '../accounts/authenticateRequest.js';
import { findTradesByIds } from '../trading/soldTradeService.js';
import { getQuotaDate } from './getQuotaDate.js';
import { DAILY_FEEDBACK_LIMIT } from './limits.js';
import { renderFeedback, renderFeedbackSummary } from './renderFeedback.js';
import { countUsedSlots, findReadyFeedback, findFeedbackPage } from './repository.js';
import type { FeedbackPageQuery } from './schemas.js';

const sortKeySchema = z.tuple([cursorTimeSchema, z.uuid()]);

export async function getFeedback(database: Database, userId: string, id: string, language: Language) {
  const feedback = await findReadyFeedback(database, userId, id);
  if (!feedback) throw new ApiError(404, 'not_found');
  return renderFeedback(feedback, await findTradesByIds(database, userId, feedback.tradeIds), language);
}

export async function listFeedback(
  database: Database,
  userId: string,
  { cursor, limit }: FeedbackPageQuery,
  language: Language,
) {
  const before = cursor ? decodeCursor(sortKeySchema, cursor) : undefined;
  const rows = await findFeedbackPage(database, userId, { before, limit: limit + 1 });
  return {
    items: rows.slice(0, limit).map((row) => renderFeedbackSummary(row, language)),
    nextCursor: createNextCursor(rows, limit, (row) => [row.createdAt, row.id]),
  };
}

export async function getFeedbackQuota(dependencies: Dependencies, user: AuthenticatedUser) {
  const { database, clock } = dependencies;
  const now = clock.now();
  const usedSlotCount = await countUsedSlots(
    database,
    user.id,
    await getQuotaDate(dependencies, user.id, now),
    now,
  );
  return {
    dailyLimit: DAILY_FEEDBACK_LIMIT,
    remainingCount: Math.max(0, DAILY_FEEDBACK_LIMIT - usedSlotCount),
  };
}
