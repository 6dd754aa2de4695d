import { once } from 'node:events';
import { createServer } from 'node:http';
import type { Router } from 'express';
import { createApp } from './app.js';
import type { Dependencies } from './dependencies.js';
import { backgroundServices, type StopService } from './backgroundServices.js';

const SHUTDOWN_GRACE_PERIOD_MS = 3000;

/** Starts the background services and listens. On SIGINT or SIGTERM it finishes the open requests and exits. */
export async function startServer(dependencies: Dependencies, additionalRouters?: Router[]): Promise<void> {
  const { config, logger, eventBus, pool } = dependencies;
  const stopFunctions: StopService[] = [];
  for (const startService of backgroundServices) stopFunctions.unshift(await startService(dependencies));

  const server = createServer(createApp(dependencies, additionalRouters));
  await once(server.listen(config.PORT, config.HOST), 'listening');
  logger.info({ address: server.address() }, 'Server listening');

  async function shutDown() {
    logger.info('Server shutting down');
    const closed = once(server.close(), 'close');
    // Requests that wait for a notification would otherwise hold the shutdown open.
    setTimeout(() => server.closeAllConnections(), SHUTDOWN_GRACE_PERIOD_MS);
    await closed;
    for (const stopService of stopFunctions) await stopService();
    await eventBus.close();
    await pool.end();
  }

  void Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')])
    .then(shutDown)
    .then(() => process.exit(0));
}
