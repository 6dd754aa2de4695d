import AsyncLock from 'async-lock';
import pLimit from 'p-limit';
import { ApiError } from './ApiError.js';

const MAX_SMALL_UPLOAD_BYTES = 1024 * 1024;
const SMALL_UPLOAD_CONCURRENCY = 8;
// Two, so that one user's slow connection cannot occupy every slot.
const LARGE_UPLOAD_CONCURRENCY = 2;
const MAX_PENDING_COUNT = 50;

/** Bounds the number of request bodies in memory. A request that waits leaves its body in the socket. */
export function createUploadQueue() {
  const userMutex = new AsyncLock();
  const limitSmallUploads = pLimit(SMALL_UPLOAD_CONCURRENCY);
  const limitLargeUploads = pLimit(LARGE_UPLOAD_CONCURRENCY);

  /** Runs one upload per `userId` at a time. */
  function runUpload<Result>(userId: string, sizeBytes: number, run: () => Promise<Result>) {
    const isSmall = sizeBytes <= MAX_SMALL_UPLOAD_BYTES;
    const limitUploads = isSmall ? limitSmallUploads : limitLargeUploads;
    return userMutex.acquire(userId, async () => {
      if (limitUploads.pendingCount >= MAX_PENDING_COUNT)
        throw new ApiError(503, 'service_unavailable', {}, { 'Retry-After': '30' });
      return limitUploads(run);
    });
  }

  return { runUpload };
}

export type UploadQueue = ReturnType<typeof createUploadQueue>;
