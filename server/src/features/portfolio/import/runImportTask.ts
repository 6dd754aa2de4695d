import { createRequire } from 'node:module';
import { extname } from 'node:path';
import { Piscina } from 'piscina';
import { ApiError, InvalidRequestError } from '../../../http/ApiError.js';
import type { importTasks } from './importTasks.js';
import type { TaskName, TaskOutcome } from './importWorker.js';
import { listTransferables } from './listTransferables.js';

type Task<Name extends TaskName> = (typeof importTasks)[Name];

const IDLE_TIMEOUT_MS = 60_000;
const extension = extname(import.meta.url);

// One thread per process bounds the memory of imports. It starts on first use, and ends when idle.
const workerPool = new Piscina({
  filename: new URL(`importWorker${extension}`, import.meta.url).href,
  name: 'runTask',
  minThreads: 0,
  maxThreads: 1,
  idleTimeout: IDLE_TIMEOUT_MS,
  resourceLimits: { maxYoungGenerationSizeMb: 12 },
  // A worker thread does not inherit the loader that runs uncompiled TypeScript.
  execArgv: extension === '.ts' ? ['--require', createRequire(import.meta.url).resolve('tsx/cjs')] : [],
});

/** Runs one of `importTasks` off the event loop. The byte arrays in `input` are unusable afterwards. */
export async function runImportTask<Name extends TaskName>(name: Name, input: Parameters<Task<Name>>[0]) {
  const outcome = (await workerPool.run(
    { name, input },
    { transferList: listTransferables(input) },
  )) as TaskOutcome;
  if ('result' in outcome) return outcome.result as ReturnType<Task<Name>>;
  const { status, code, parameters, fields } = outcome.refusal;
  throw fields ? new InvalidRequestError(fields) : new ApiError(status, code, parameters);
}
