import { createDatabaseIfMissing, getDatabaseName } from './databases.js';
import { readDevConfig } from './devConfig.js';

const { DATABASE_URL } = readDevConfig();
try {
  await createDatabaseIfMissing(getDatabaseName(DATABASE_URL));
} catch (error) {
  const cause = error instanceof Error ? error.message : String(error);
  console.error(
    `PostgreSQL at ${new URL(DATABASE_URL).host} cannot be used (${cause}): start it, or set DATABASE_URL to postgres://USER:PASSWORD@HOST:PORT/paperwick_dev.`,
  );
  process.exit(1);
}
