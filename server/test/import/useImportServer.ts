import { beforeEach } from 'vitest';
import { insertPricePoints } from '../../src/features/markets/historyRepository.js';
import { publishPrices } from '../support/prices.js';
import type { TestUser } from '../support/testUser.js';
import { useTestServer } from '../support/useTestServer.js';

/** A server with the coins that the import tests name, and a user with an empty portfolio. */
export function useImportServer() {
  const server = useTestServer();
  const user = {} as TestUser;

  beforeEach(async () => {
    await publishPrices(server, {
      bitcoin: '60000',
      ethereum: '3000',
      binancecoin: { symbol: 'BNB' },
      tether: { symbol: 'USDT' },
      'usd-coin': { symbol: 'USDC' },
    });
    Object.assign(user, await server.createUser());
  });

  const storePrice = (coinId: string, time: string, priceUsd: string) =>
    insertPricePoints(server.database, [{ coinId, timeMs: Date.parse(time), priceUsd }]);
  return { server, user, storePrice };
}
