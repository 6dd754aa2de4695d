import type { RateLimiter } from '../../http/rateLimiter.js';
import type { RateLimitName } from '../../http/rateLimits.js';

/**
 * Counts `runAttempt` against each limit unless it succeeds. It is counted beforehand, so that concurrent attempts cannot
 * exceed a limit. A refusal by one limit is not counted against the later ones.
 */
export async function limitFailures<Result>(
  rateLimiter: RateLimiter,
  limits: [name: RateLimitName, subject: string][],
  runAttempt: () => Promise<Result>,
): Promise<Result> {
  for (const [name, subject] of limits) await rateLimiter.consume(name, subject);
  const result = await runAttempt();
  for (const [name, subject] of limits) await rateLimiter.refund(name, subject);
  return result;
}
