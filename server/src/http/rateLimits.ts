export interface RateLimit {
  requestCount: number;
  windowSeconds: number;
  /** Counted in PostgreSQL across all instances, at the cost of one query per request. */
  isShared: boolean;
}

export const DEFAULT_RATE_LIMITS = {
  /** Every authenticated request other than GET, per user. */
  write: { requestCount: 600, windowSeconds: 60, isShared: false },
  /** Routes with `requestClass: 'expensiveRead'`, per user. */
  expensiveRead: { requestCount: 120, windowSeconds: 60, isShared: false },
  signUpPerAddress: { requestCount: 20, windowSeconds: 3600, isShared: true },
  /** The three sign-in limits count failures only. */
  signInPerAddress: { requestCount: 60, windowSeconds: 900, isShared: true },
  signInPerEmailAndAddress: { requestCount: 10, windowSeconds: 900, isShared: true },
  /** Far above the limit per address, so that failures from one address cannot block the owner's sign-in. */
  signInPerEmail: { requestCount: 200, windowSeconds: 900, isShared: true },
  /** Password and email changes, per user. */
  passwordPerAccount: { requestCount: 10, windowSeconds: 900, isShared: true },
  /** Each rotation stores a row for 90 days. A session needs 4 an hour. */
  refreshPerSession: { requestCount: 60, windowSeconds: 3600, isShared: false },
  linkPerAddress: { requestCount: 30, windowSeconds: 3600, isShared: true },
  linkPerEmailAndAddress: { requestCount: 5, windowSeconds: 900, isShared: true },
  linkPerEmail: { requestCount: 50, windowSeconds: 900, isShared: true },
  /** Import previews, imports and exports, per user. */
  portfolioFile: { requestCount: 120, windowSeconds: 300, isShared: false },
} satisfies Record<string, RateLimit>;

export type RateLimitName = keyof typeof DEFAULT_RATE_LIMITS;

export type RateLimits = Record<RateLimitName, RateLimit>;
