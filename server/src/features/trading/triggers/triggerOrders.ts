import type { SnapshotStep } from '../../markets/marketConsumers.js';
import { fillTriggersJob } from '../jobs.js';
import { insertTriggers } from './triggerRepository.js';

/** Records the stops, targets and limits that the snapshot reaches. A job fills them after it has been published. */
export const triggerOrders: SnapshotStep = async (transaction, snapshot) => {
  if ((await insertTriggers(transaction, snapshot)) > 0) await fillTriggersJob.enqueue(transaction, {});
};
