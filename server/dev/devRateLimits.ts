import type { RateLimits } from '../src/http/rateLimits.js';

const RELAXED_LIMIT = { requestCount: 10_000, windowSeconds: 60, isShared: false };

/** The preview and the end-to-end tests share one address and sign in to the test accounts repeatedly. */
export const DEV_RATE_LIMITS: Partial<RateLimits> = {
  expensiveRead: RELAXED_LIMIT,
  signUpPerAddress: RELAXED_LIMIT,
  signInPerAddress: RELAXED_LIMIT,
  signInPerEmailAndAddress: RELAXED_LIMIT,
  signInPerEmail: RELAXED_LIMIT,
  linkPerAddress: RELAXED_LIMIT,
  passwordPerAccount: RELAXED_LIMIT,
};
