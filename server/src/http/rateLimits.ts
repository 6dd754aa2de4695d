export interface RateLimit {
  requestCount: number;
  windowSeconds: number;
  /** Counted in PostgreSQL across all instances, at the cost of one query per request. */
  isShared: boolean;
}

export const DEFAULT_RATE_LIMITS = {
  /** Every authenticated request other than GET, per user. */
  write: { requestCount: 600, windowSeconds: 60, isShared: false },
} satisfies Record<string, RateLimit>;

export type RateLimitName = keyof typeof DEFAULT_RATE_LIMITS;

export type RateLimits = Record<RateLimitName, RateLimit>;
