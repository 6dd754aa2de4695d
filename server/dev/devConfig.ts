import type { z } from 'zod';
import { coreConfigSchema, gatewayConfigSchema, parseConfig } from '../src/config.js';
import { getDatabaseName, getDatabaseUrl } from './databases.js';

/** A gateway whose variable is unset gets its stand-in. */
const devConfigSchema = coreConfigSchema.extend(gatewayConfigSchema.partial().shape);

type DevConfig = z.infer<typeof devConfigSchema>;

export function readDevConfig(): DevConfig {
  const databaseName = getDatabaseName(getDatabaseUrl());
  return parseConfig(devConfigSchema, {
    HOST: '127.0.0.1',
    PUBLIC_URL: `http://127.0.0.1:${process.env.PORT || 4000}`,
    JWT_SECRET: 'paperwick-dev-secret-never-for-production',
    LOG_LEVEL: 'warn',
    // The simulator has no request limit.
    PRICE_FEED_REQUESTS_PER_MINUTE: process.env.PRICE_FEED_URL ? undefined : '1000000',
    ...process.env,
    // Real prices must not mix with simulated history.
    DATABASE_URL: getDatabaseUrl(process.env.PRICE_FEED_URL ? `${databaseName}_feed` : databaseName),
  });
}
