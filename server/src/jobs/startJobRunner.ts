import {
  Logger as WorkerLogger,
  parseCronItems,
  run,
  type Runner,
  type RunnerOptions,
} from 'graphile-worker';
import type { Dependencies } from '../dependencies.js';
import type { StopService } from '../backgroundServices.js';
import { startRepeatingTask } from './startRepeatingTask.js';

const JOB_CONCURRENCY = 4;
const RUNNER_CHECK_INTERVAL_MS = 5000;

export function createRunnerOptions(dependencies: Dependencies): RunnerOptions {
  const { pool, logger, metrics, jobs } = dependencies;
  return {
    pgPool: pool,
    noHandleSignals: true,
    // The worker's own messages quote error messages unredacted, so failures are logged below instead.
    logger: new WorkerLogger(() => () => undefined),
    taskList: Object.fromEntries(
      jobs.map((job) => [
        job.name,
        (payload: unknown) =>
          job.run(dependencies, payload).catch((error: unknown) => {
            logger.error({ error, job: job.name }, 'Job failed');
            metrics.jobFailures.inc({ job: job.name });
            // The worker stores this message in its table, so it must hold no user data either.
            throw new Error(`Job ${job.name} failed; the server log has the cause`);
          }),
      ]),
    ),
  };
}

async function startRunner(dependencies: Dependencies): Promise<Runner> {
  const cronItems = dependencies.jobs.flatMap(({ name, schedule }) =>
    schedule ? [{ task: name, match: schedule, options: { jobKey: name } }] : [],
  );
  for (const { task } of cronItems) {
    await dependencies.pool.query('SELECT graphile_worker.add_job($1, job_key => $1)', [task]);
  }
  return run({
    ...createRunnerOptions(dependencies),
    concurrency: JOB_CONCURRENCY,
    parsedCronItems: parseCronItems(cronItems),
    // A batched result that cannot be stored emits `pool:fatalError`. An unbatched one would end the process.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
  });
}

/** A runner is unusable once a job has ended during a database outage, so a timer replaces a stopped one. */
export async function startJobRunner(dependencies: Dependencies): Promise<StopService> {
  let runner: Runner | undefined;

  async function startRunnerIfStopped() {
    if (runner) return;
    try {
      const startedRunner = await startRunner(dependencies);
      runner = startedRunner;
      startedRunner.events.once('stop', () => (runner = undefined));
      // The runner's own shutdown can hang after several such errors; `stop()` emits 'stop' without waiting for it.
      startedRunner.events.once('pool:fatalError', ({ error }) => {
        dependencies.logger.warn({ error }, 'Job runner stopped');
        startedRunner.stop().catch(() => undefined);
      });
    } catch (error) {
      dependencies.logger.error({ error }, 'Job runner failed to start');
    }
  }

  const supervisor = startRepeatingTask(startRunnerIfStopped, RUNNER_CHECK_INTERVAL_MS);
  await supervisor.firstRun;
  return async () => {
    await supervisor.stop();
    await runner?.stop();
  };
}
