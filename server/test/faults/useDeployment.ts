import { randomUUID } from 'node:crypto';
import { afterEach, beforeEach, expect, inject, vi } from 'vitest';
import { systemClock } from '../../src/clock.js';
import { createOutboxPushGateway } from '../../src/features/notifications/outboxPushGateway.js';
import { startFeedServer } from '../support/feedServer.js';
import { findFreePort, startProductionServer, type ProductionServer } from '../support/productionServer.js';
import { startTcpProxy } from '../support/tcpProxy.js';
import { createTestDatabase } from '../support/testDatabase.js';
import { startTestInstance } from '../support/testInstance.js';

export const waitUntil = (check: () => unknown) => vi.waitFor(check, { timeout: 120_000, interval: 200 });

/** A database behind a proxy, a price feed, and the production servers that a test starts on them. */
async function startDeployment() {
  const database = await createTestDatabase(inject('templateDatabaseName'));
  const databaseProxy = await startTcpProxy(database.url);
  const feed = await startFeedServer();
  // Creates users and inspects the database. It runs no job and no poll.
  const observer = await startTestInstance(database.url, { clock: systemClock });
  observer.dependencies.pushGateway = createOutboxPushGateway(observer.dependencies.pool);
  const servers: ProductionServer[] = [];

  async function startServer(variables: Record<string, string> = {}) {
    const METRICS_PORT = String(await findFreePort());
    const defaults = {
      DATABASE_URL: databaseProxy.url,
      PRICE_FEED_URL: feed.url,
      PRICE_POLL_INTERVAL_SECONDS: '1',
      METRICS_PORT,
    };
    const server = await startProductionServer({ ...defaults, ...variables });
    servers.push(server);
    return {
      ...server,
      isLeader: async () =>
        (await (await fetch(`http://127.0.0.1:${METRICS_PORT}/metrics`)).text()).includes(
          '\npaperwick_price_poll_leader 1',
        ),
      getQuotes: async () =>
        (await (await fetch(`${server.url}/v1/quotes`)).json()) as { quotedAt: string; quotes: string[][] },
    };
  }

  async function createUserWithDevice() {
    const user = await observer.createUser();
    expect((await user.put('/v1/push/device', { token: randomUUID(), platform: 'android' })).ok).toBe(true);
    return user;
  }

  function setBitcoinPrice(priceUsd: number) {
    feed.state.rows = feed.state.rows.map((row) =>
      row.id === 'bitcoin' ? { ...row, current_price: priceUsd } : row,
    );
  }

  /** From now on, each poll crosses every alert of the write stream in one direction or the other. */
  function alternateBitcoinPrice() {
    let pollCount = 0;
    feed.state.fault = (url) => {
      if (url.searchParams.get('page') === '1') setBitcoinPrice(pollCount++ % 2 ? 61_000 : 59_000);
      return false;
    };
  }

  async function stopDeployment() {
    await Promise.all(servers.map((server) => server.stop('SIGKILL')));
    feed.stop();
    databaseProxy.stop();
    await observer.stop();
    await database.drop();
  }

  const { pool } = observer.dependencies;
  return {
    databaseProxy,
    feed,
    observer,
    pool,
    startServer,
    createUserWithDevice,
    setBitcoinPrice,
    alternateBitcoinPrice,
    stop: stopDeployment,
  };
}

export function useDeployment() {
  const deployment = {} as Awaited<ReturnType<typeof startDeployment>>;
  beforeEach(async () => void Object.assign(deployment, await startDeployment()));
  afterEach(() => deployment.stop());
  return deployment;
}
