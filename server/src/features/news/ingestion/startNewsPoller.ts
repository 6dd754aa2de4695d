import type { Dependencies } from '../../../dependencies.js';
import type { StopService } from '../../../backgroundServices.js';
import { pollNews } from './pollNews.js';

const MAX_CHECK_INTERVAL_SECONDS = 5;

/**
 * Every instance checks for due feeds. Checks may overlap, since a claimed feed is no longer due:
 * a slow publisher delays only its own feed.
 */
export function startNewsPoller(dependencies: Dependencies): StopService {
  const { config, logger } = dependencies;
  const runningPolls = new Set<Promise<void>>();

  function startPoll() {
    const poll = pollNews(dependencies)
      .catch((error: unknown) => logger.error({ error }, 'News poll failed'))
      .finally(() => runningPolls.delete(poll));
    runningPolls.add(poll);
  }

  startPoll();
  const timer = setInterval(
    startPoll,
    Math.min(config.NEWS_POLL_INTERVAL_SECONDS, MAX_CHECK_INTERVAL_SECONDS) * 1000,
  );
  return async () => {
    clearInterval(timer);
    await Promise.all(runningPolls);
  };
}
