import { subDays } from 'date-fns/subDays';
import { subMilliseconds } from 'date-fns/subMilliseconds';
import { and, arrayContained, arrayContains, desc, eq, gt, or, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../../db/database.js';
import { PENDING_TIMEOUT_MS } from './limits.js';
import { readStoredAnalysis } from './storedAnalysis.js';
import { tradeFeedback, type TradeFeedbackRow } from './tables.js';
import { ANALYSIS_VERSION, type TradeAnalysis } from './tradeAnalyzer.js';

export type ReadyFeedback = Omit<TradeFeedbackRow, 'analysis'> & { analysis: TradeAnalysis };

/** Ready requests of `localDate`, and pending ones that have not timed out. */
export function countUsedSlots(
  database: Database,
  userId: string,
  localDate: string,
  now: Date,
): Promise<number> {
  return database.$count(
    tradeFeedback,
    and(
      eq(tradeFeedback.userId, userId),
      // Bounds the index scan: one local date spans at most 50 hours over all time zones.
      gt(tradeFeedback.createdAt, subDays(now, 3)),
      eq(tradeFeedback.localDate, localDate),
      or(
        eq(tradeFeedback.status, 'ready'),
        and(
          eq(tradeFeedback.status, 'pending'),
          gt(tradeFeedback.createdAt, subMilliseconds(now, PENDING_TIMEOUT_MS)),
        ),
      ),
    ),
  );
}

/** Does nothing if `id` exists, for any user. */
export async function insertFeedback(database: Database, row: typeof tradeFeedback.$inferInsert) {
  await database.insert(tradeFeedback).values(row).onConflictDoNothing();
}

export async function findFeedbackRequest(database: Database, userId: string, id: string) {
  const [request] = await database
    .select({ status: tradeFeedback.status, tradeIds: tradeFeedback.tradeIds })
    .from(tradeFeedback)
    .where(and(eq(tradeFeedback.id, id), eq(tradeFeedback.userId, userId)));
  return request;
}

/** `ready` and `failed` are final, so only a pending row changes. */
export async function finishFeedback(
  database: Database,
  { id, userId }: Pick<TradeFeedbackRow, 'id' | 'userId'>,
  fields: Partial<TradeFeedbackRow>,
) {
  await database
    .update(tradeFeedback)
    .set(fields)
    .where(
      and(eq(tradeFeedback.id, id), eq(tradeFeedback.userId, userId), eq(tradeFeedback.status, 'pending')),
    );
}

/** Newest first. */
async function selectReadyFeedback(
  database: Database,
  userId: string,
  condition: SQL | undefined,
  limit: number,
): Promise<ReadyFeedback[]> {
  const rows = await database
    .select()
    .from(tradeFeedback)
    .where(and(eq(tradeFeedback.userId, userId), eq(tradeFeedback.status, 'ready'), condition))
    .orderBy(desc(tradeFeedback.createdAt), desc(tradeFeedback.id))
    .limit(limit);
  return rows.flatMap(({ analysis, ...row }) =>
    analysis ? [{ ...row, analysis: readStoredAnalysis(analysis) }] : [],
  );
}

export function findFeedbackPage(
  database: Database,
  userId: string,
  { before, limit }: { before?: [createdAt: string, id: string]; limit: number },
) {
  const condition = before && sql`(${tradeFeedback.createdAt}, ${tradeFeedback.id}) < ${before}`;
  return selectReadyFeedback(database, userId, condition, limit);
}

export async function findReadyFeedback(database: Database, userId: string, id: string) {
  const [feedback] = await selectReadyFeedback(database, userId, eq(tradeFeedback.id, id), 1);
  return feedback;
}

export async function findSingleTradeFeedbackId(database: Database, userId: string, tradeId: string) {
  const [feedback] = await selectReadyFeedback(database, userId, eq(tradeFeedback.tradeIds, [tradeId]), 1);
  return feedback?.id ?? null;
}

/** The latest feedback on exactly `tradeIds` that the current rules wrote. */
export async function findFeedbackOnTrades(database: Database, userId: string, tradeIds: string[]) {
  const condition = and(
    arrayContains(tradeFeedback.tradeIds, tradeIds),
    arrayContained(tradeFeedback.tradeIds, tradeIds),
    sql`${tradeFeedback.analysis}->>'version' = ${String(ANALYSIS_VERSION)}`,
  );
  const [feedback] = await selectReadyFeedback(database, userId, condition, 1);
  return feedback;
}

/** The latest feedback of the same kind (one trade, or several), or else the latest of the other kind. */
export async function findPreviousFeedback(database: Database, userId: string, isSingleTrade: boolean) {
  const kindCondition = sql`(cardinality(${tradeFeedback.tradeIds}) = 1) = ${isSingleTrade}`;
  const [sameKind] = await selectReadyFeedback(database, userId, kindCondition, 1);
  return sameKind ?? (await selectReadyFeedback(database, userId, undefined, 1))[0];
}
