import { dropDatabase, getDatabaseName } from './databases.js';
import { readDevConfig } from './devConfig.js';

const databaseName = getDatabaseName(readDevConfig().DATABASE_URL);
await dropDatabase(databaseName);
console.log(`Dropped the database ${databaseName}.`);
