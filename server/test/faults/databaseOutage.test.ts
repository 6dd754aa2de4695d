import { randomUUID } from 'node:crypto';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { createLeaderLock } from '../../src/db/leaderLock.js';
import { runInTransaction } from '../../src/db/runInTransaction.js';
import { startJobRunner } from '../../src/jobs/startJobRunner.js';
import { publishPrices } from '../support/prices.js';
import { startTcpProxy, type TcpProxy } from '../support/tcpProxy.js';
import { startTestInstance, type TestInstance } from '../support/testInstance.js';
import { useTestServer } from '../support/useTestServer.js';

const WAIT_OPTIONS = { timeout: 30_000 };
const LOCK_IDLE_TIMEOUT_MS = 600_000;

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
  await instance.stop();
  proxy.stop();
});

describe('while PostgreSQL is unreachable', () => {
  it.each(['/v1/coins', '/v1/quotes', '/v1/sentiment'])('serves %s from memory', async (path) => {
    const { body } = await instance.guest.get(path).expect(200);
    proxy.stop();
    await expect(instance.dependencies.marketCache.reloadValue()).rejects.toThrow();
    expect((await instance.guest.get(path)).body).toEqual(body);
  });

  it('answers a write with 503, and accepts it afterwards', async () => {
    const user = await instance.createUser();
    const path = `/v1/alerts/${randomUUID()}`;
    const saveAlert = () =>
      user.put(path, { coinId: 'bitcoin', direction: 'above', target: '70000', active: true });
    proxy.stop();
    const refusal = await saveAlert();
    expect([refusal.status, refusal.body.code, refusal.headers['retry-after']]).toEqual([
      503,
      'service_unavailable',
      '5',
    ]);
    await proxy.restart();
    expect((await saveAlert()).status).toBe(200);
  });

  it('is alive but not ready', async () => {
    proxy.stop();
    expect([
      (await instance.guest.get('/healthz')).status,
      (await instance.guest.get('/readyz')).status,
    ]).toEqual([200, 503]);
  });
});

describe('after PostgreSQL returns', () => {
  it('serves the snapshot that was published in the meantime', async () => {
    const getPrice = async () => (await instance.guest.get('/v1/coins')).body.coins[0].priceUsd;
    expect(await getPrice()).toBe('60000');
    proxy.stop();
    await publishPrices(otherInstance, { bitcoin: '61000' });
    await proxy.restart();
    await vi.waitFor(async () => expect(await getPrice()).toBe('61000'), WAIT_OPTIONS);
  });

  it('has lost no pool connection to a BEGIN that failed', async () => {
    const { pool } = instance.dependencies;
    await pool.query('SELECT');
    proxy.dropConnections();
    await expect(runInTransaction(pool, () => Promise.resolve())).rejects.toThrow();
    expect(pool.totalCount - pool.idleCount).toBe(0);
  });

  it('runs jobs again, although one ended during the outage and another never ends', async () => {
    const stopRunner = await startJobRunner(instance.dependencies);
    const requestLink = (email: string) => otherInstance.guest.post('/v1/auth/links').send({ email });
    const send = vi
      .spyOn(instance.mailer, 'send')
      .mockImplementationOnce(() => new Promise(() => undefined))
      .mockImplementationOnce(() => Promise.resolve(proxy.stop()));
    await requestLink('unfinished@example.com');
    await vi.waitFor(() => expect(send).toHaveBeenCalled(), WAIT_OPTIONS);
    await requestLink('first@example.com');
    await vi.waitFor(
      async () => expect((await instance.dependencies.metrics.jobFailures.get()).values).not.toEqual([]),
      WAIT_OPTIONS,
    );
    await proxy.restart();
    await requestLink('second@example.com');
    await vi.waitFor(
      () => expect(send).toHaveBeenCalledWith(expect.objectContaining({ to: 'second@example.com' })),
      WAIT_OPTIONS,
    );
    await stopRunner();
  });
});

describe('the leader lock', () => {
  const createLocks = () =>
    [
      createLeaderLock(instance.dependencies.pool, 'example', LOCK_IDLE_TIMEOUT_MS),
      createLeaderLock(otherInstance.dependencies.pool, 'example', LOCK_IDLE_TIMEOUT_MS),
    ] as const;

  it('has one holder at a time', async () => {
    const [lock, otherLock] = createLocks();
    expect([
      await lock.tryAcquireLock(),
      await otherLock.tryAcquireLock(),
      await lock.tryAcquireLock(),
    ]).toEqual([true, false, true]);
    lock.releaseLock();
  });

  it('is held on a connection that PostgreSQL drops 30 s after its host stops answering', async () => {
    const { rows } = await instance.dependencies.pool.query(`
      SELECT current_setting('tcp_keepalives_idle')::int
        + current_setting('tcp_keepalives_interval')::int * current_setting('tcp_keepalives_count')::int AS seconds`);
    expect(rows).toEqual([{ seconds: 30 }]);
  });

  it('passes to another instance when its holder is cut off, and the former holder notices', async () => {
    const [lock, otherLock] = createLocks();
    await vi.waitFor(async () => expect(await lock.tryAcquireLock()).toBe(true), WAIT_OPTIONS);
    proxy.dropConnections();
    await vi.waitFor(async () => expect(await otherLock.tryAcquireLock()).toBe(true), WAIT_OPTIONS);
    expect(await lock.tryAcquireLock()).toBe(false);
    otherLock.releaseLock();
  });
});
