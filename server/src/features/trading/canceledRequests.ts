import { and, eq, lt } from 'drizzle-orm';
import type { Database } from '../../db/database.js';
import { ApiError } from '../../http/ApiError.js';
import { mockCanceledRequests } from './tables.js';

export async function insertCanceledRequest(
  transaction: Database,
  userId: string,
  id: string,
  canceledAt: Date,
): Promise<void> {
  await transaction.insert(mockCanceledRequests).values({ userId, id, canceledAt }).onConflictDoNothing();
}

export async function checkRequestNotCanceled(
  transaction: Database,
  userId: string,
  id: string,
): Promise<void> {
  const condition = and(eq(mockCanceledRequests.userId, userId), eq(mockCanceledRequests.id, id));
  if ((await transaction.$count(mockCanceledRequests, condition)) > 0)
    throw new ApiError(409, 'request_canceled');
}

export async function deleteCanceledRequests(database: Database, before: Date): Promise<void> {
  await database.delete(mockCanceledRequests).where(lt(mockCanceledRequests.canceledAt, before));
}
