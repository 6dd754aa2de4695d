import { afterEach, beforeEach } from 'vitest';
import { publishPrices } from '../support/prices.js';
import { startTcpProxy, type TcpProxy } from '../support/tcpProxy.js';
import { startTestInstance, type TestInstance } from '../support/testInstance.js';
import { useTestServer } from '../support/useTestServer.js';

export const WAIT_OPTIONS = { timeout: 45_000 };

/** `instance` reaches PostgreSQL through `proxy`, and `otherInstance` directly. Bitcoin's price is 60,000. */
export function useProxiedInstance() {
  const otherInstance = useTestServer();
  const proxy = {} as TcpProxy;
  const instance = {} as TestInstance;

  beforeEach(async () => {
    Object.assign(proxy, await startTcpProxy(otherInstance.dependencies.config.DATABASE_URL));
    await publishPrices(otherInstance, { bitcoin: '60000' });
    Object.assign(instance, await startTestInstance(proxy.url));
  });
  afterEach(async () => {
    proxy.stop();
    await instance.stop();
  });

  const getServedPrice = async () => (await instance.guest.get('/v1/coins')).body.coins[0].priceUsd;
  return { instance, otherInstance, proxy, getServedPrice };
}
