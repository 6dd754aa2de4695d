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

interface EnqueueOptions {
  /** The job replaces a waiting one with the same key. */
  jobKey?: string;
  /** `preserve_run_at` keeps the time of the replaced job. */
  jobKeyMode?: 'replace' | 'preserve_run_at';
  /** Sets `run_at`, by PostgreSQL's clock, which the queue compares it with. */
  delaySeconds?: number;
}

interface QueuedJob<Payload> extends Job {
  /** Inside a SQL transaction, the job exists only if that commits. */
  enqueue(database: Database, payload: Payload, options?: EnqueueOptions): Promise<void>;
}

/** A job can run more than once, also on two instances together, so `run` must be idempotent. */
export function defineQueuedJob<Schema extends z.ZodType>(
  definition: QueuedJobDefinition<Schema>,
): QueuedJob<z.input<Schema>> {
  const { name, maxAttempts } = definition;
  return {
    name,
    run: (dependencies, payload) => definition.run(dependencies, definition.payload.parse(payload)),
    async enqueue(database, payload, { jobKey, jobKeyMode = 'replace', delaySeconds = 0 } = {}) {
      await database.execute(sql`
        SELECT graphile_worker.add_job(${name}, ${JSON.stringify(payload)}::json, max_attempts => ${maxAttempts},
          job_key => ${jobKey ?? null}, job_key_mode => ${jobKeyMode}, run_at => now() + make_interval(secs => ${delaySeconds}))`);
    },
  };
}
