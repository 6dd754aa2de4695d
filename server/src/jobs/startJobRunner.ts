import { Logger as WorkerLogger, parseCronItems, run, type RunnerOptions } from 'graphile-worker';
import type { Dependencies } from '../dependencies.js';
import type { StopService } from './backgroundServices.js';
import { jobs } from './jobs.js';

const JOB_CONCURRENCY = 4;

export function createRunnerOptions(dependencies: Dependencies): RunnerOptions {
  const { pool, logger, metrics } = dependencies;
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

export async function startJobRunner(dependencies: Dependencies): Promise<StopService> {
  const cronItems = jobs.flatMap(({ name, schedule }) =>
    schedule ? [{ task: name, match: schedule, options: { jobKey: name } }] : [],
  );
  const runner = await run({
    ...createRunnerOptions(dependencies),
    concurrency: JOB_CONCURRENCY,
    parsedCronItems: parseCronItems(cronItems),
  });
  for (const { task } of cronItems) await runner.addJob(task, {}, { jobKey: task });
  return () => runner.stop();
}
