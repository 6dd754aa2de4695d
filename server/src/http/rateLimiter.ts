import { createHash } from 'node:crypto';
import { getTableName } from 'drizzle-orm';
import type pg from 'pg';
import { RateLimiterMemory, RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { ApiError } from './ApiError.js';
import type { RateLimit, RateLimitName, RateLimits } from './rateLimits.js';
import { rateLimitCounters } from './tables.js';

export interface RateLimiter {
  /** Counts one request of `subject`, such as a user id or an IP address, and throws a 429 past the limit. */
  consume(name: RateLimitName, subject: string): Promise<void>;
  /** Reverses one `consume`. */
  refund(name: RateLimitName, subject: string): Promise<void>;
}

// The hash keeps emails and addresses out of the table and bounds the key's length.
const hashSubject = (subject: string) => createHash('sha256').update(subject).digest('base64url');

export function createRateLimitError(retryAfterSeconds: number): ApiError {
  return new ApiError(
    429,
    'rate_limited',
    { count: Math.ceil(retryAfterSeconds / 60) },
    { 'Retry-After': String(retryAfterSeconds) },
  );
}

function createCounter(name: string, limit: RateLimit, pool: pg.Pool) {
  const options = { keyPrefix: name, points: limit.requestCount, duration: limit.windowSeconds };
  if (!limit.isShared) return new RateLimiterMemory(options);
  return new RateLimiterPostgres({
    ...options,
    storeClient: pool,
    storeType: 'pool',
    tableName: getTableName(rateLimitCounters),
    tableCreated: true,
  });
}

export function createRateLimiter(limits: RateLimits, pool: pg.Pool): RateLimiter {
  const counters = new Map(
    Object.entries(limits).map(([name, limit]) => [name, createCounter(name, limit, pool)]),
  );
  return {
    async refund(name, subject) {
      await counters.get(name)?.reward(hashSubject(subject));
    },
    async consume(name, subject) {
      try {
        await counters.get(name)?.consume(hashSubject(subject));
      } catch (error) {
        if (!(error instanceof RateLimiterRes)) throw error;
        throw createRateLimitError(Math.max(1, Math.ceil(error.msBeforeNext / 1000)));
      }
    },
  };
}
