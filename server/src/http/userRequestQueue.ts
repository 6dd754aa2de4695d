import pLimit, { type LimitFunction } from 'p-limit';
import { createRateLimitError } from './rateLimiter.js';

/** Per user and instance. `maxRequestCount` includes the running requests. */
export const REQUEST_CLASSES = {
  /** Per token, since the user is not known yet. It spreads a burst over many event-loop iterations. */
  authentication: { concurrency: 2, maxRequestCount: 1000 },
  read: { concurrency: 4, maxRequestCount: 100 },
  /** A read whose cost grows with the user's records. */
  expensiveRead: { concurrency: 1, maxRequestCount: 20 },
  /** A read that waits for an event without holding a connection. */
  longPoll: { concurrency: Infinity, maxRequestCount: 100 },
  /** `runInUserTransaction` limits a user's writes to one connection. */
  write: { concurrency: Infinity, maxRequestCount: 100 },
  /** A request with a file, whose body is read only when it runs. */
  upload: { concurrency: 1, maxRequestCount: 20 },
};

export type RequestClass = keyof typeof REQUEST_CLASSES;

const RETRY_AFTER_SECONDS = 1;

/** Keeps one user's requests from occupying the connection pool. A request beyond `maxRequestCount` gets a 429. */
export function createUserRequestQueue() {
  const queues = new Map<string, { limit: LimitFunction; requestCount: number }>();

  /** `subject` is a user id, or the Authorization header for `authentication`. */
  async function runRequest<Result>(
    subject: string,
    requestClass: RequestClass,
    run: () => Result | Promise<Result>,
  ): Promise<Result> {
    const { concurrency, maxRequestCount } = REQUEST_CLASSES[requestClass];
    const key = `${requestClass}:${subject}`;
    const queue = queues.get(key) ?? { limit: pLimit(concurrency), requestCount: 0 };
    if (queue.requestCount >= maxRequestCount) throw createRateLimitError(RETRY_AFTER_SECONDS);
    queues.set(key, queue);
    queue.requestCount += 1;
    try {
      return await queue.limit(run);
    } finally {
      queue.requestCount -= 1;
      if (queue.requestCount === 0) queues.delete(key);
    }
  }

  return { runRequest };
}

export type UserRequestQueue = ReturnType<typeof createUserRequestQueue>;
