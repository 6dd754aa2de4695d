import AsyncLock from 'async-lock';
import type { Logger } from 'pino';
import type { Clock } from './clock.js';
import type { Config } from './config.js';
import { createDatabase, type Database, type DatabasePool } from './db/database.js';
import { connectEventBus, type EventBus } from './db/eventBus.js';
import { createAccessTokens, type AccessTokens } from './features/accounts/accessTokens.js';
import { createRequestAuthenticator } from './features/accounts/authenticateRequest.js';
import type { TradeAnalyzer } from './features/feedback/tradeAnalyzer.js';
import { createHistoryBackfill, type HistoryBackfill } from './features/markets/historyBackfill.js';
import { createFeedBudget, type FeedBudget } from './features/markets/feedBudget.js';
import { createMarketCache, type MarketCache } from './features/markets/marketCache.js';
import type { MarketConsumers } from './features/markets/marketConsumers.js';
import { blockSnapshots } from './features/markets/snapshotRepository.js';
import type { FollowedCoinQuery } from './features/news/breaking/recipients.js';
import { selectHeldCoinIds } from './features/portfolio/trackingCondition.js';
import { selectWatchedCoinIds } from './features/watchlist/followedCoins.js';
import type { NotificationKind } from './features/notifications/notificationKind.js';
import { releaseLeagueSlot } from './features/progress/leagues/freeSlots.js';
import { getProgressSummary } from './features/progress/progressService.js';
import { createSentimentCache, type SentimentCache } from './features/sentiment/sentimentCache.js';
import type { Mailer } from './gateways/mailer.js';
import type { NewsSource } from './gateways/news/newsSource.js';
import type { PriceSource } from './gateways/priceSource.js';
import type { PushGateway } from './gateways/pushGateway.js';
import { createRateLimiter, type RateLimiter } from './http/rateLimiter.js';
import { DEFAULT_RATE_LIMITS, type RateLimits } from './http/rateLimits.js';
import { createUserRequestQueue, type UserRequestQueue } from './http/userRequestQueue.js';
import { jobs } from './jobs.js';
import type { Job } from './jobs/defineJob.js';
import { marketConsumers } from './marketConsumers.js';
import { createUploadQueue, type UploadQueue } from './http/uploadQueue.js';
import { createMetrics, type Metrics } from './metrics/metrics.js';
import { notificationKinds } from './notificationKinds.js';
import type { UserProgress } from './progressSummary.js';

/** What an entry point supplies: the real gateways in production, stand-ins in dev and tests. */
export interface InjectedDependencies {
  config: Config;
  clock: Clock;
  logger: Logger;
  pool: DatabasePool;
  mailer: Mailer;
  priceSource: PriceSource;
  newsSource: NewsSource;
  pushGateway: PushGateway;
  tradeAnalyzer: TradeAnalyzer;
  rateLimits?: Partial<RateLimits>;
}

export interface Dependencies extends InjectedDependencies {
  database: Database;
  eventBus: EventBus;
  rateLimiter: RateLimiter;
  /** Keyed by user id; only `runInUserTransaction` acquires it. */
  userMutex: AsyncLock;
  userRequestQueue: UserRequestQueue;
  uploadQueue: UploadQueue;
  accessTokens: AccessTokens;
  authenticateRequest: ReturnType<typeof createRequestAuthenticator>;
  jobs: Job[];
  userProgress: UserProgress;
  metrics: Metrics;
  notificationKinds: NotificationKind[];
  followedCoinQueries: FollowedCoinQuery[];
  /** No snapshot runs until `transaction` ends. */
  blockSnapshots: (transaction: Database) => Promise<void>;
  feedBudget: FeedBudget;
  marketCache: MarketCache;
  marketConsumers: MarketConsumers;
  sentimentCache: SentimentCache;
  historyBackfill: HistoryBackfill;
}

export async function createDependencies(injected: InjectedDependencies): Promise<Dependencies> {
  const { config, clock, logger, pool } = injected;
  const database = createDatabase(pool);
  const feedBudget = createFeedBudget(injected);
  // A timeout per query would also end slow queries on a healthy database; a missed heartbeat distinguishes the two.
  const eventBus = await connectEventBus(config.DATABASE_URL, logger, () => pool.destroyConnections());
  const rateLimits = {
    ...DEFAULT_RATE_LIMITS,
    ...injected.rateLimits,
  };
  const accessTokens = await createAccessTokens(config.JWT_SECRET, clock);
  const core = {
    ...injected,
    database,
    feedBudget,
    eventBus,
    rateLimiter: createRateLimiter(rateLimits, pool),
  };
  return {
    ...core,
    userMutex: new AsyncLock({ maxPending: Infinity }),
    userProgress: { getSummary: getProgressSummary, releaseLeagueSlot },
    uploadQueue: createUploadQueue(),
    metrics: createMetrics(),
    notificationKinds,
    followedCoinQueries: [selectWatchedCoinIds, selectHeldCoinIds],
    blockSnapshots,
    marketCache: createMarketCache(core),
    marketConsumers,
    sentimentCache: createSentimentCache(core),
    historyBackfill: createHistoryBackfill(core),
    userRequestQueue: createUserRequestQueue(),
    accessTokens,
    authenticateRequest: createRequestAuthenticator(database, accessTokens),
    jobs,
  };
}
