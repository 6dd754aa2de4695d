import pLimit from 'p-limit';
import { ApiError } from './ApiError.js';

const MAX_SMALL_UPLOAD_BYTES = 1024 * 1024;
const SMALL_UPLOAD_CONCURRENCY = 8;
// A user has one upload at a time, so one slow connection cannot occupy both slots.
const LARGE_UPLOAD_CONCURRENCY = 2;
const MAX_PENDING_COUNT = 50;

/** Bounds the number of request bodies in memory. A request that waits leaves its body in the socket. */
export function createUploadQueue() {
  const limitSmallUploads = pLimit(SMALL_UPLOAD_CONCURRENCY);
  const limitLargeUploads = pLimit(LARGE_UPLOAD_CONCURRENCY);

  async function runUpload<Result>(sizeBytes: number, run: () => Promise<Result>): Promise<Result> {
    const limitUploads = sizeBytes <= MAX_SMALL_UPLOAD_BYTES ? limitSmallUploads : limitLargeUploads;
    if (limitUploads.pendingCount >= MAX_PENDING_COUNT)
      throw new ApiError(503, 'service_unavailable', {}, { 'Retry-After': '30' });
    return limitUploads(run);
  }

  return { runUpload };
}

export type UploadQueue = ReturnType<typeof createUploadQueue>;
