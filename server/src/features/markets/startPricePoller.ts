import pTimeout from 'p-timeout';
import { createLeaderLock } from '../../db/leaderLock.js';
import type { Dependencies } from '../../dependencies.js';
import type { StopService } from '../../backgroundServices.js';
import { startRepeatingTask } from '../../jobs/startRepeatingTask.js';
import { pollPrices } from './pollPrices.js';

const FIRST_POLL_WAIT_MS = 5000;
// Longer than two of the longest poll intervals, since a slow poll makes the leader skip one interval.
const LOCK_IDLE_TIMEOUT_MS = 60_000;

/** Every instance runs the timer, and the one that holds the lock polls. */
export async function startPricePoller(dependencies: Dependencies): Promise<StopService> {
  const { config, logger, pool, marketCache, metrics } = dependencies;
  const leaderLock = createLeaderLock(pool, 'price_poll', LOCK_IDLE_TIMEOUT_MS);

  async function pollIfLeader() {
    const recordDuration = metrics.pollDuration.startTimer();
    try {
      metrics.isPollLeader.set(0);
      if (!(await leaderLock.tryAcquireLock())) return;
      metrics.isPollLeader.set(1);
      recordDuration({ outcome: await pollPrices(dependencies) });
    } catch (error) {
      recordDuration({ outcome: 'error' });
      logger.error({ error }, 'Price poll failed');
    }
  }

  const task = startRepeatingTask(pollIfLeader, config.PRICE_POLL_INTERVAL_SECONDS * 1000);
  // The first request then finds prices, unless the feed is slow.
  await pTimeout(task.firstRun, { milliseconds: FIRST_POLL_WAIT_MS, message: false });
  await marketCache.reloadValue();

  return async () => {
    await task.stop();
    leaderLock.releaseLock();
  };
}
