import { systemClock } from './clock.js';
import { ConfigError, parseConfig, productionConfigSchema } from './config.js';
import { applyMigrations } from './db/applyMigrations.js';
import { createPool } from './db/database.js';
import { createDependencies } from './dependencies.js';
import { ruleBasedAnalyzer } from './features/feedback/ruleBasedAnalyzer.js';
import { createOutboxPushGateway } from './features/notifications/outboxPushGateway.js';
import { createHttpPriceSource } from './gateways/httpPriceSource.js';
import { createSmtpMailer } from './gateways/mailer.js';
import { readNewsFeedsFile } from './gateways/news/readNewsFeedsFile.js';
import { createRssNewsSource } from './gateways/news/rssNewsSource.js';
import { createLogger } from './logger.js';
import { startServer } from './startServer.js';

try {
  const config = parseConfig(productionConfigSchema, process.env);
  const newsFeeds = readNewsFeedsFile(config.NEWS_FEEDS_FILE);
  const logger = createLogger(config.LOG_LEVEL);
  const pool = createPool(config.DATABASE_URL, logger);
  await applyMigrations(pool);
  const dependencies = await createDependencies({
    config,
    clock: systemClock,
    logger,
    pool,
    tradeAnalyzer: ruleBasedAnalyzer,
    priceSource: createHttpPriceSource(config, systemClock, logger),
    newsSource: createRssNewsSource(newsFeeds),
    pushGateway: createOutboxPushGateway(pool),
    mailer: createSmtpMailer(config.SMTP_URL, config.MAIL_FROM),
  });
  await startServer(dependencies);
} catch (error) {
  if (!(error instanceof ConfigError)) throw error;
  process.stderr.write(`${error.message}\n`);
  process.exit(1);
}
