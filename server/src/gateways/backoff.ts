import type { Clock } from '../clock.js';

const INITIAL_DELAY_MS = 2000;
const MAX_DELAY_MS = 60_000;
const MAX_RETRY_AFTER_MS = 3_600_000;

/** `Retry-After` is a number of seconds or an HTTP date. */
export function parseRetryAfterMs(header: unknown, now: Date): number | undefined {
  if (typeof header !== 'string') return undefined;
  const delayMs = /^\d+$/.test(header) ? Number(header) * 1000 : Date.parse(header) - now.getTime();
  return delayMs >= 0 ? Math.min(delayMs, MAX_RETRY_AFTER_MS) : undefined;
}

/** Exponential back-off. Requests that fail during one delay count as one failure. */
export function createBackoff(clock: Clock) {
  let failureCount = 0;
  let resumeTimeMs = 0;
  const isActive = () => clock.now().getTime() < resumeTimeMs;
  return {
    isActive,
    recordSuccess() {
      failureCount = 0;
    },
    recordFailure(requestedDelayMs?: number) {
      if (!isActive()) failureCount += 1;
      const delayMs = requestedDelayMs ?? Math.min(INITIAL_DELAY_MS * 2 ** (failureCount - 1), MAX_DELAY_MS);
      resumeTimeMs = Math.max(resumeTimeMs, clock.now().getTime() + delayMs);
    },
  };
}

export type Backoff = ReturnType<typeof createBackoff>;
