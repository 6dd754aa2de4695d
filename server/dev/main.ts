import type { Router } from 'express';
import { systemClock } from '../src/clock.js';
import { applyMigrations } from '../src/db/applyMigrations.js';
import { createPool } from '../src/db/database.js';
import { createDependencies } from '../src/dependencies.js';
import { ruleBasedAnalyzer } from '../src/features/feedback/ruleBasedAnalyzer.js';
import { pollPrices } from '../src/features/markets/pollPrices.js';
import { importFeed } from '../src/features/news/ingestion/importFeed.js';
import { createOutboxPushGateway } from '../src/features/notifications/outboxPushGateway.js';
import { createHttpPriceSource } from '../src/gateways/httpPriceSource.js';
import { createSmtpMailer } from '../src/gateways/mailer.js';
import { readNewsFeedsFile } from '../src/gateways/news/readNewsFeedsFile.js';
import { createRssNewsSource } from '../src/gateways/news/rssNewsSource.js';
import { createLogger } from '../src/logger.js';
import { startServer } from '../src/startServer.js';
import { createDatabaseIfMissing, getDatabaseName } from './databases.js';
import { readDevConfig } from './devConfig.js';
import { DEV_RATE_LIMITS } from './devRateLimits.js';
import { createLeagueRouter } from './leagues/createLeagueRouter.js';
import { createOutboxRouter } from './mail/createOutboxRouter.js';
import { startSmtpOutbox } from './mail/smtpOutbox.js';
import { createNewsRouter } from './news/createNewsRouter.js';
import { createSimulatedNewsSource } from './news/simulatedNewsSource.js';
import { createPriceRouter } from './prices/createPriceRouter.js';
import { createSimulatedPriceSource } from './prices/simulatedPriceSource.js';
import { seedDatabase } from './seed/seedDatabase.js';
import { DEMO_LOGIN, EMPTY_LOGIN } from './seed/testLogins.js';
import { seedMarkets } from './seed/seedMarkets.js';

const config = readDevConfig();
const logger = createLogger(config.LOG_LEVEL);
await createDatabaseIfMissing(getDatabaseName(config.DATABASE_URL));
const pool = createPool(config.DATABASE_URL, logger);
await applyMigrations(pool);

const outbox = await startSmtpOutbox();
const { PRICE_FEED_URL, NEWS_FEEDS_FILE } = config;
const simulatedPriceSource = createSimulatedPriceSource(systemClock, config.PUBLIC_URL);
const simulatedNewsSource = createSimulatedNewsSource(systemClock, config.PUBLIC_URL);

const dependencies = await createDependencies({
  config,
  clock: systemClock,
  logger,
  pool,
  tradeAnalyzer: ruleBasedAnalyzer,
  priceSource: PRICE_FEED_URL
    ? createHttpPriceSource({ ...config, PRICE_FEED_URL }, systemClock, logger)
    : simulatedPriceSource,
  newsSource: NEWS_FEEDS_FILE ? createRssNewsSource(readNewsFeedsFile(NEWS_FEEDS_FILE)) : simulatedNewsSource,
  pushGateway: createOutboxPushGateway(pool),
  mailer: createSmtpMailer(config.SMTP_URL ?? outbox.url, config.MAIL_FROM ?? 'no-reply@paperwick.test'),
  rateLimits: DEV_RATE_LIMITS,
});
await (PRICE_FEED_URL ? pollPrices(dependencies) : seedMarkets(dependencies));
if (!NEWS_FEEDS_FILE) for (const feed of simulatedNewsSource.feeds) await importFeed(dependencies, feed);
await seedDatabase(dependencies);

/** Routes under /dev, for the preview's control panel and the end-to-end tests. */
const devRouters: Router[] = [createOutboxRouter(outbox.emails), createLeagueRouter(dependencies)];
if (!PRICE_FEED_URL) devRouters.push(createPriceRouter(dependencies, simulatedPriceSource));
if (!NEWS_FEEDS_FILE) devRouters.push(createNewsRouter(dependencies, simulatedNewsSource));

await startServer(dependencies, devRouters);
console.log(`API ready at http://127.0.0.1:${config.PORT}`);
for (const { email, password } of [DEMO_LOGIN, EMPTY_LOGIN])
  console.log(`Test login: ${email} / ${password}`);
