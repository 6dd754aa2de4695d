import { subMilliseconds } from 'date-fns/subMilliseconds';
import { z } from 'zod';
import { DAY_MS } from '../../durations.js';
import { defineQueuedJob, type Job } from '../../jobs/defineJob.js';
import { deleteCanceledRequests } from './canceledRequests.js';
import { deleteEndedLimitOrders } from './limitOrders/limitOrderRepository.js';
import { expireLimitOrders } from './limitOrders/limitOrderService.js';
import { fillAllTriggers } from './triggers/fillTriggers.js';

/** How long the id of an ended limit order or a canceled request is kept, to refuse a late request with it. */
const REQUEST_ID_RETENTION_MS = 30 * DAY_MS;

/** Queued by each snapshot with new triggers. The schedule resumes the work of a killed instance. */
export const fillTriggersJob = {
  ...defineQueuedJob({
    name: 'fill_order_triggers',
    payload: z.object({}),
    maxAttempts: 3,
    run: fillAllTriggers,
  }),
  schedule: '* * * * *',
};

const expireLimitOrdersJob: Job = {
  name: 'expire_limit_orders',
  schedule: '*/5 * * * *',
  run: expireLimitOrders,
};

const deleteOldRequestIdsJob: Job = {
  name: 'delete_old_mock_request_ids',
  schedule: '23 4 * * *',
  async run({ database, clock }) {
    const cutoff = subMilliseconds(clock.now(), REQUEST_ID_RETENTION_MS);
    await deleteEndedLimitOrders(database, cutoff);
    await deleteCanceledRequests(database, cutoff);
  },
};

export const tradingJobs: Job[] = [fillTriggersJob, expireLimitOrdersJob, deleteOldRequestIdsJob];
