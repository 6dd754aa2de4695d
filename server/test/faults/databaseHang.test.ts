import { randomUUID } from 'node:crypto';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { createLeaderLock } from '../../src/db/leaderLock.js';
import { publishPrices } from '../support/prices.js';
import { startTcpProxy, type TcpProxy } from '../support/tcpProxy.js';
import { startTestInstance, type TestInstance } from '../support/testInstance.js';
import { useTestServer } from '../support/useTestServer.js';

const WAIT_OPTIONS = { timeout: 45_000 };

/** Connected directly, so it stays up. */
const otherInstance = useTestServer();
let proxy: TcpProxy;
let instance: TestInstance;

beforeEach(async () => {
  proxy = await startTcpProxy(otherInstance.dependencies.config.DATABASE_URL);
  await publishPrices(otherInstance, { bitcoin: '60000' });
  instance = await startTestInstance(proxy.url);
});
afterEach(async () => {
  proxy.stop();
  await instance.stop();
});

describe('when PostgreSQL stops answering without closing its connections', () => {
  it('answers 503 both on an open connection and on a new one', async () => {
    const user = await instance.createUser();
    const alert = { coinId: 'bitcoin', direction: 'above', target: '70000', active: true };
    proxy.stopForwarding();
    const responses = await Promise.all([
      user.put(`/v1/alerts/${randomUUID()}`, alert),
      user.get('/v1/alerts'),
    ]);
    expect(responses.map(({ status, body }) => `${status} ${body.code}`)).toEqual([
      '503 service_unavailable',
      '503 service_unavailable',
    ]);
  });

  it('serves the next snapshot once new connections work', async () => {
    const getPrice = async () => (await instance.guest.get('/v1/coins')).body.coins[0].priceUsd;
    expect(await getPrice()).toBe('60000');
    proxy.stopForwarding();
    proxy.forwardNewConnections();
    await publishPrices(otherInstance, { bitcoin: '61000' });
    await vi.waitFor(async () => expect(await getPrice()).toBe('61000'), WAIT_OPTIONS);
  });

  it('passes the leader lock to another instance after its idle timeout', async () => {
    const lock = createLeaderLock(instance.dependencies.pool, 'example', 500);
    const otherLock = createLeaderLock(otherInstance.dependencies.pool, 'example', 600_000);
    expect(await lock.tryAcquireLock()).toBe(true);
    proxy.stopForwarding();
    await vi.waitFor(async () => expect(await otherLock.tryAcquireLock()).toBe(true), WAIT_OPTIONS);
    lock.releaseLock();
    otherLock.releaseLock();
  });
});

it('finishes a query that outlasts the heartbeat timeout while PostgreSQL answers', async () => {
  expect((await instance.dependencies.pool.query('SELECT pg_sleep(11)')).rowCount).toBe(1);
});
