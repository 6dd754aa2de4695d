import { randomUUID } from 'node:crypto';
import type { PriceAlertInput } from '../../src/features/alerts/schemas.js';
import { publishPrices } from '../support/prices.js';
import type { TestInstance } from '../support/testInstance.js';
import type { TestUser } from '../support/testUser.js';

/** By default a new active alert "Bitcoin above 70,000". */
export function putAlert(user: TestUser, fields: Partial<PriceAlertInput> = {}, id: string = randomUUID()) {
  return user.put(`/v1/alerts/${id}`, {
    coinId: 'bitcoin',
    direction: 'above',
    target: '70000',
    active: true,
    ...fields,
  });
}

export async function publishBitcoinPrices(server: TestInstance, prices: string[]): Promise<void> {
  for (const bitcoin of prices) {
    server.clock.advance(15_000);
    await publishPrices(server, { bitcoin });
  }
}
