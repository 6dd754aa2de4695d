import { randomUUID } from 'node:crypto';
import { describe, expect, it, vi } from 'vitest';
import { createLeaderLock } from '../../src/db/leaderLock.js';
import { publishPrices } from '../support/prices.js';
import { useProxiedInstance, WAIT_OPTIONS } from './useProxiedInstance.js';

const { instance, otherInstance, proxy, getServedPrice } = useProxiedInstance();

describe('when PostgreSQL stops answering without closing its connections', () => {
  it('answers 503 both on an open connection and on a new one', async () => {
    const user = await instance.createUser();
    const alert = { coinId: 'bitcoin', direction: 'above', target: '70000', active: true };
    proxy.stopForwarding();
    const responses = await Promise.all([
      user.put(`/v1/alerts/${randomUUID()}`, alert),
      user.get('/v1/alerts'),
    ]);
    const refusal = { status: 503, body: { code: 'service_unavailable' } };
    expect(responses).toMatchObject([refusal, refusal]);
  });

  it('serves the next snapshot once new connections work', async () => {
    await instance.dependencies.marketCache.reloadValue();
    proxy.stopForwarding();
    proxy.forwardNewConnections();
    await publishPrices(otherInstance, { bitcoin: '61000' });
    await vi.waitFor(async () => expect(await getServedPrice()).toBe('61000'), WAIT_OPTIONS);
  });

  it('passes the leader lock to another instance after its idle timeout', async () => {
    const lock = createLeaderLock(instance.dependencies.pool, 'example', 500);
    const otherLock = createLeaderLock(otherInstance.dependencies.pool, 'example', 600_000);
    await vi.waitUntil(lock.tryAcquireLock, WAIT_OPTIONS);
    proxy.stopForwarding();
    await vi.waitFor(async () => expect(await otherLock.tryAcquireLock()).toBe(true), WAIT_OPTIONS);
    lock.releaseLock();
    otherLock.releaseLock();
  });
});

it('finishes a query that takes longer than the heartbeat timeout while PostgreSQL answers', async () => {
  expect((await instance.dependencies.pool.query('SELECT pg_sleep(11)')).rowCount).toBe(1);
});
