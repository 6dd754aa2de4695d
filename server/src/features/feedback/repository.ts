import { subDays } from 'date-fns/subDays';
import { subMilliseconds } from 'date-fns/subMilliseconds';
import { and, desc, eq, gt, or, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../../db/database.js';
import { getSingleRow } from '../../db/rows.js';
import { PENDING_TIMEOUT_MS } from './limits.js';
import { tradeFeedback, type TradeFeedbackRow } from './tables.js';
import type { TradeAnalysis } from './tradeAnalyzer.js';

export type ReadyFeedback = TradeFeedbackRow & { analysis: TradeAnalysis };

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

export async function insertPendingFeedback(
  database: Database,
  fields: Pick<TradeFeedbackRow, 'userId' | 'tradeIds' | 'createdAt' | 'localDate'>,
): Promise<TradeFeedbackRow> {
  return getSingleRow(
    await database
      .insert(tradeFeedback)
      .values({ ...fields, status: 'pending' })
      .returning(),
  );
}

export async function updateFeedback(database: Database, id: string, fields: Partial<TradeFeedbackRow>) {
  await database.update(tradeFeedback).set(fields).where(eq(tradeFeedback.id, id));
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
  return rows.flatMap(({ analysis, ...row }) => (analysis ? [{ ...row, analysis }] : []));
}

export function findFeedbackPage(
  database: Database,
  userId: string,
  { before, limit }: { before?: [createdAt: string, id: string]; limit: number },
) {
  const condition = before && sql`(${tradeFeedback.createdAt}, ${tradeFeedback.id}) < ${before}`;
  return selectReadyFeedback(database, userId, condition, limit);
}

export async function findFeedback(database: Database, userId: string, id: string) {
  const [feedback] = await selectReadyFeedback(database, userId, eq(tradeFeedback.id, id), 1);
  return feedback;
}

export async function findSingleTradeFeedbackId(database: Database, userId: string, tradeId: string) {
  const [feedback] = await selectReadyFeedback(database, userId, eq(tradeFeedback.tradeIds, [tradeId]), 1);
  return feedback?.id ?? null;
}

/** The latest review of the same kind (one trade, or several), or else the latest of the other kind. */
export async function findPreviousAnalysis(database: Database, userId: string, isSingleTrade: boolean) {
  const isSameKind = sql`(cardinality(${tradeFeedback.tradeIds}) = 1) = ${isSingleTrade}`;
  const [sameKind] = await selectReadyFeedback(database, userId, isSameKind, 1);
  const previous = sameKind ?? (await selectReadyFeedback(database, userId, undefined, 1))[0];
  return previous?.analysis ?? null;
}
