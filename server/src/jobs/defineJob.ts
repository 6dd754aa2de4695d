import { sql } from 'drizzle-orm';
import type { z } from 'zod';
import type { Database } from '../db/database.js';
import type { Dependencies } from '../dependencies.js';

export interface Job {
  name: string;
  /** A cron expression in UTC. A scheduled job also runs at start-up, so it catches up after downtime. */
  schedule?: string;
  run(dependencies: Dependencies, payload: unknown): Promise<void>;
}

interface QueuedJobDefinition<Schema extends z.ZodType> {
  name: string;
  payload: Schema;
  /** Retries wait e^attempt seconds. */
  maxAttempts: number;
  run: (dependencies: Dependencies, payload: z.output<Schema>) => Promise<void>;
}

interface QueuedJob<Payload> extends Job {
  /** Inside a SQL transaction, the job exists only if that commits. */
  enqueue(database: Database, payload: Payload): Promise<void>;
}

/** A job can run more than once, also on two instances together, so `run` must be idempotent. */
export function defineQueuedJob<Schema extends z.ZodType>(
  definition: QueuedJobDefinition<Schema>,
): QueuedJob<z.input<Schema>> {
  const { name, maxAttempts } = definition;
  return {
    name,
    run: (dependencies, payload) => definition.run(dependencies, definition.payload.parse(payload)),
    async enqueue(database, payload) {
      await database.execute(
        sql`SELECT graphile_worker.add_job(${name}, ${JSON.stringify(payload)}::json, max_attempts => ${maxAttempts})`,
      );
    },
  };
}
