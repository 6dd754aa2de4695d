import { randomUUID } from 'node:crypto';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { createLeaderLock } from '../../src/db/leaderLock.js';
import { runInTransaction } from '../../src/db/runInTransaction.js';
import { publishPrices } from '../support/prices.js';
import { useProxiedInstance, WAIT_OPTIONS } from './useProxiedInstance.js';

const LOCK_IDLE_TIMEOUT_MS = 600_000;

const { instance, otherInstance, proxy, getServedPrice } = useProxiedInstance();

const saveAlert = (user) =>
  user.put(`/v1/alerts/${randomUUID()}`, {
    coinId: 'bitcoin',
    direction: 'above',
    target: '70000',
    active: true,
  });

describe('while PostgreSQL is unreachable', () => {
  it.each(['/v1/coins', '/v1/quotes', '/v1/sentiment'])('serves %s from memory', async (path) => {
    const { body } = await instance.guest.get(path).expect(200);
    proxy.stop();
    await expect(instance.dependencies.marketCache.reloadValue()).rejects.toThrow();
    expect((await instance.guest.get(path)).body).toEqual(body);
  });

  it('answers a write with 503', async () => {
    const user = await instance.createUser();
    proxy.stop();
    expect(await saveAlert(user)).toMatchObject({
      status: 503,
      body: { code: 'service_unavailable' },
      headers: { 'retry-after': '5' },
    });
  });

  it.each([
    ['/healthz', 200],
    ['/readyz', 503],
  ])('answers %s with %i', async (path, expectedStatus) => {
    proxy.stop();
    expect((await instance.guest.get(path)).status).toBe(expectedStatus);
  });
});

describe('after PostgreSQL returns', () => {
  it('accepts a write', async () => {
    const user = await instance.createUser();
    proxy.stop();
    await saveAlert(user);
    await proxy.restart();
    expect((await saveAlert(user)).status).toBe(200);
  });

  it('serves the snapshot that was published in the meantime', async () => {
    await instance.dependencies.marketCache.reloadValue();
    proxy.stop();
    await publishPrices(otherInstance, { bitcoin: '61000' });
    await proxy.restart();
    await vi.waitFor(async () => expect(await getServedPrice()).toBe('61000'), WAIT_OPTIONS);
  });

  it('has lost no pool connection to a BEGIN that failed', async () => {
    const { pool } = instance.dependencies;
    await pool.query('SELECT');
    proxy.dropConnections();
    await expect(runInTransaction(pool, () => Promise.resolve())).rejects.toThrow();
    expect(pool.totalCount - pool.idleCount).toBe(0);
  });
});

describe('the leader lock', () => {
  let lock: ReturnType<typeof createLeaderLock>;
  let otherLock: typeof lock;

  beforeEach(async () => {
    lock = createLeaderLock(instance.dependencies.pool, 'example', LOCK_IDLE_TIMEOUT_MS);
    otherLock = createLeaderLock(otherInstance.dependencies.pool, 'example', LOCK_IDLE_TIMEOUT_MS);
    await vi.waitUntil(lock.tryAcquireLock, WAIT_OPTIONS);
  });
  afterEach(() => {
    lock.releaseLock();
    otherLock.releaseLock();
  });

  it('is refused to a second instance', async () => {
    expect(await otherLock.tryAcquireLock()).toBe(false);
  });

  it('stays with its holder', async () => {
    await otherLock.tryAcquireLock();
    expect(await lock.tryAcquireLock()).toBe(true);
  });

  it('is held on a connection that PostgreSQL drops 30 s after its host stops answering', async () => {
    const { rows } = await instance.dependencies.pool.query(`
      SELECT current_setting('tcp_keepalives_idle')::int
        + current_setting('tcp_keepalives_interval')::int * current_setting('tcp_keepalives_count')::int AS seconds`);
    expect(rows).toEqual([{ seconds: 30 }]);
  });

  it('passes from a disconnected holder to another instance', async () => {
    proxy.dropConnections();
    await vi.waitUntil(otherLock.tryAcquireLock, WAIT_OPTIONS);
    expect(await lock.tryAcquireLock()).toBe(false);
  });
});
