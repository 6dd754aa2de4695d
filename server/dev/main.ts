import type { Router } from 'express';
import { systemClock } from '../src/clock.js';
import { applyMigrations } from '../src/db/applyMigrations.js';
import { createPool } from '../src/db/database.js';
import { createDependencies } from '../src/dependencies.js';
import { createLogger } from '../src/logger.js';
import { startServer } from '../src/startServer.js';
import { createDatabaseIfMissing, getDatabaseName } from './databases.js';
import { readDevConfig } from './devConfig.js';
import { seedDatabase } from './seed/seedDatabase.js';

const config = readDevConfig();
const logger = createLogger(config.LOG_LEVEL);
await createDatabaseIfMissing(getDatabaseName(config.DATABASE_URL));
const pool = createPool(config.DATABASE_URL, logger);
await applyMigrations(pool);

const dependencies = await createDependencies({
  config,
  clock: systemClock,
  logger,
  pool,
});
await seedDatabase(dependencies);

/** Routes under /dev, for the preview's control panel and the end-to-end tests. */
const devRouters: Router[] = [];

await startServer(dependencies, devRouters);
console.log(`API ready at http://127.0.0.1:${config.PORT}`);
