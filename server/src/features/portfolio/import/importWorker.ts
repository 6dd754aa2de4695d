import { ApiError } from '../../../http/ApiError.js';
import { importTasks } from './importTasks.js';
import { listTransferables } from './listTransferables.js';

export type TaskName = keyof typeof importTasks;

/** A thrown error loses its class and fields between threads, so a refusal is returned as a value. */
export type TaskOutcome =
  { result: unknown } | { refusal: Pick<ApiError, 'status' | 'code' | 'parameters' | 'fields'> };

export function runTask({ name, input }: { name: TaskName; input: never }): TaskOutcome {
  try {
    return { result: importTasks[name](input) };
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    const { status, code, parameters, fields } = error;
    return { refusal: { status, code, parameters, fields } };
  } finally {
    // The clone owns the bytes and is freed by the next minor collection; the originals would need a major one.
    const buffers = listTransferables(input);
    structuredClone(buffers, { transfer: buffers });
  }
}
