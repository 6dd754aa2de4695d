import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { runOnce } from 'graphile-worker';
import supertest from 'supertest';
import { createFakePushGateway } from '../../dev/push/fakePushGateway.js';
import { createApp } from '../../src/app.js';
import { coreConfigSchema, parseConfig } from '../../src/config.js';
import { createPool } from '../../src/db/database.js';
import { createDependencies, type InjectedDependencies } from '../../src/dependencies.js';
import { createRunnerOptions } from '../../src/jobs/startJobRunner.js';
import { createLogger } from '../../src/logger.js';
import { createFakeTradeAnalyzer } from '../feedback/fakeTradeAnalyzer.js';
import { createFakeClock } from './fakeClock.js';
import { createFakeMailer } from './fakeMailer.js';
import { createFakeNewsSource } from './fakeNewsSource.js';
import { createFixturePriceSource } from './fixturePriceSource.js';
import { createTestUser, type TestUserFields } from './testUser.js';

function createFakes() {
  const clock = createFakeClock();
  return {
    clock,
    priceSource: createFixturePriceSource(clock),
    newsSource: createFakeNewsSource(),
    pushGateway: createFakePushGateway(),
    mailer: createFakeMailer(),
    tradeAnalyzer: createFakeTradeAnalyzer(),
  };
}

/** One API instance on a loopback port, with fake gateways and no background service. */
export async function startTestInstance(databaseUrl: string, overrides: Partial<InjectedDependencies> = {}) {
  const config = parseConfig(coreConfigSchema, {
    DATABASE_URL: databaseUrl,
    PUBLIC_URL: 'https://paperwick.example',
    PRICE_FEED_REQUESTS_PER_MINUTE: '1000',
    JWT_SECRET: 'test-secret-with-at-least-32-characters',
  });
  const logger = createLogger(process.env.LOG_LEVEL ?? 'silent');
  const pool = createPool(databaseUrl, logger);
  const fakes = createFakes();
  const dependencies = await createDependencies({
    config,
    logger,
    pool,
    ...fakes,
    ...overrides,
  });
  const httpServer = createServer(createApp(dependencies));
  await once(httpServer.listen(0, '127.0.0.1'), 'listening');
  const url = `http://127.0.0.1:${(httpServer.address() as AddressInfo).port}`;

  return {
    ...fakes,
    url,
    dependencies,
    database: dependencies.database,
    guest: supertest(url),
    createUser: (fields?: TestUserFields) => createTestUser(dependencies, url, fields),
    /** Runs every queued job that is due. */
    runJobs: () => runOnce(createRunnerOptions(dependencies)),
    /** Also runs the jobs that wait for a retry or for their `runAt`. */
    async runDelayedJobs() {
      await pool.query(
        'SELECT graphile_worker.reschedule_jobs(ARRAY(SELECT id FROM graphile_worker.jobs), run_at => now())',
      );
      await runOnce(createRunnerOptions(dependencies));
    },
    async stop() {
      httpServer.close().closeAllConnections();
      await dependencies.eventBus.close();
      await pool.end();
    },
  };
}

export type TestInstance = Awaited<ReturnType<typeof startTestInstance>>;
