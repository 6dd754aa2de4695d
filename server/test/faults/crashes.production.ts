import { setTimeout } from 'node:timers/promises';
import supertest from 'supertest';
import { expect, it } from 'vitest';
import { expectReconciled } from './reconcile.js';
import { useDeployment, waitUntil } from './useDeployment.js';
import { startWriteStream, type WriteLog } from './writeStream.js';

const USER_COUNT = 30;
const FAULT_COUNT = 5;
const OUTAGE_DURATION_MS = 3000;

const deployment = useDeployment();
const createUsers = () => Promise.all(Array.from({ length: USER_COUNT }, deployment.createUserWithDevice));

async function waitForOrders(log: WriteLog) {
  const expectedCount = log.orderIds.length + 5 * USER_COUNT;
  await waitUntil(() => expect(log.orderIds.length).toBeGreaterThan(expectedCount));
}

it('loses and doubles no acknowledged write when the server is killed repeatedly', async () => {
  deployment.alternateBitcoinPrice();
  let server = await deployment.startServer();
  const stream = startWriteStream(await createUsers(), () => server.url);
  for (let index = 0; index < FAULT_COUNT; index += 1) {
    await waitForOrders(stream.log);
    await server.stop('SIGKILL');
    server = await deployment.startServer({ PORT: server.port });
  }
  await stream.stop();

  expect(stream.log.statuses).not.toContain(500);
  await expectReconciled(deployment.pool, stream.log);
});

it.each([
  ['is down', 'stop'],
  ['hangs', 'stopForwarding'],
] as const)('serves cached prices while PostgreSQL %s', async (_name, proxyMethod) => {
  const server = await deployment.startServer();
  await waitUntil(async () => expect((await server.getQuotes()).quotes).toHaveLength(7));
  const requestLink = () =>
    supertest(server.url).post('/v1/auth/links').send({ email: 'learner@example.com' });

  deployment.databaseProxy[proxyMethod]();
  await waitUntil(async () => expect((await requestLink()).status).toBe(503));

  expect((await server.getQuotes()).quotes).toHaveLength(7);
});

it('refuses writes with 503 while PostgreSQL restarts, then recovers', async () => {
  deployment.alternateBitcoinPrice();
  const server = await deployment.startServer();
  const stream = startWriteStream(await createUsers(), () => server.url);
  for (let index = 0; index < FAULT_COUNT; index += 1) {
    await waitForOrders(stream.log);
    deployment.databaseProxy.stop();
    await setTimeout(OUTAGE_DURATION_MS);
    await deployment.databaseProxy.restart();
    // A newer snapshot requires both the poll lock and LISTEN.
    const restartTime = new Date().toISOString();
    await waitUntil(async () => expect((await server.getQuotes()).quotedAt > restartTime).toBe(true));
  }
  await stream.stop();

  expect([...stream.log.statuses].filter((status) => status >= 500)).toEqual([503]);
  await expectReconciled(deployment.pool, stream.log);
});

it('refuses writes with 503 while PostgreSQL hangs, then recovers on new connections', async () => {
  deployment.alternateBitcoinPrice();
  const server = await deployment.startServer();
  const stream = startWriteStream(await createUsers(), () => server.url);
  await waitForOrders(stream.log);
  deployment.databaseProxy.stopForwarding();
  await waitUntil(() => expect(stream.log.statuses).toContain(503));
  deployment.databaseProxy.forwardNewConnections();
  // The hung sessions hold the poll lock and row locks until PostgreSQL times them out.
  const recoveryTime = new Date().toISOString();
  await waitUntil(async () => expect((await server.getQuotes()).quotedAt > recoveryTime).toBe(true));
  await waitForOrders(stream.log);
  await stream.stop();

  expect([...stream.log.statuses].filter((status) => status >= 500)).toEqual([503]);
  await expectReconciled(deployment.pool, stream.log);
});
