import pLimit from 'p-limit';
import { ApiError } from './ApiError.js';

const MEGABYTE = 1024 * 1024;
const MAX_PENDING_COUNT = 50;

/**
 * Bounds the request bodies in memory. A request that waits leaves its body in the socket. Each size class has its own
 * slots, so a slow upload of the largest size delays no file of a usual size.
 */
export function createUploadQueue() {
  const [limitSmallUploads, limitMediumUploads, limitLargeUploads] = [pLimit(6), pLimit(2), pLimit(1)];

  function selectLimit(sizeBytes: number) {
    if (sizeBytes <= MEGABYTE) return limitSmallUploads;
    return sizeBytes <= 8 * MEGABYTE ? limitMediumUploads : limitLargeUploads;
  }

  async function runUpload<Result>(sizeBytes: number, run: () => Promise<Result>): Promise<Result> {
    const limitUploads = selectLimit(sizeBytes);
    if (limitUploads.pendingCount >= MAX_PENDING_COUNT)
      throw new ApiError(503, 'service_unavailable', {}, { 'Retry-After': '30' });
    return limitUploads(run);
  }

  return { runUpload };
}

export type UploadQueue = ReturnType<typeof createUploadQueue>;
