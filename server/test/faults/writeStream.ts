import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import type { TestUser } from '../support/testUser.js';

const RETRY_DELAY_MS = 50;
// Below the limits of 600 writes a minute and 100 alerts for each user.
const CYCLE_DELAY_MS = 500;
const MAX_ALERT_COUNT = 90;

/** The ids of the writes that the server acknowledged, and every status that it answered with. */
export interface WriteLog {
  orderIds: string[];
  transactionIds: string[];
  alertIds: string[];
  statuses: Set<number>;
}

/** Users who buy, sell, record transactions and set alerts until `stop`, as the app would. */
export function startWriteStream(users: TestUser[], getServerUrl: () => string) {
  const log: WriteLog = { orderIds: [], transactionIds: [], alertIds: [], statuses: new Set() };
  let isStopped = false;

  /** Resolves to undefined when the outcome is unknown. */
  async function sendOnce(
    user: TestUser,
    method: string,
    path: string,
    body: object,
  ): Promise<boolean | undefined> {
    const headers = {
      Authorization: `Bearer ${await user.getAccessToken()}`,
      'Content-Type': 'application/json',
    };
    const response = await fetch(getServerUrl() + path, {
      method,
      headers,
      body: JSON.stringify(body),
    }).catch(() => undefined);
    if (!response) return undefined;
    await response.body?.cancel().catch(() => undefined);
    log.statuses.add(response.status);
    return response.status >= 500 ? undefined : response.ok;
  }

  async function sendUntilAnswered(...request: Parameters<typeof sendOnce>): Promise<boolean> {
    for (;;) {
      const isAccepted = await sendOnce(...request);
      if (isAccepted !== undefined) return isAccepted;
      await setTimeout(RETRY_DELAY_MS);
    }
  }

  async function sendOrder(user: TestUser, fields: object) {
    const order = { id: randomUUID(), coinId: 'bitcoin', quotedAt: new Date().toISOString(), ...fields };
    if (await sendUntilAnswered(user, 'POST', '/v1/mock/orders', order)) log.orderIds.push(order.id);
  }

  async function sendTransaction(user: TestUser) {
    const id = randomUUID();
    const transaction = {
      coinId: 'bitcoin',
      side: 'buy',
      quantity: '1',
      priceUsd: '100',
      date: '2024-01-01',
      note: '',
    };
    if (await sendUntilAnswered(user, 'PUT', `/v1/transactions/${id}`, transaction))
      log.transactionIds.push(id);
  }

  // Sent once, since saving an alert again after it has fired switches it on again.
  async function sendAlert(user: TestUser, target: number) {
    const id = randomUUID();
    const alert = { coinId: 'bitcoin', direction: 'above', target: String(target), active: true };
    if (await sendOnce(user, 'PUT', `/v1/alerts/${id}`, alert)) log.alertIds.push(id);
  }

  async function runUser(user: TestUser) {
    for (let cycle = 0; !isStopped; cycle += 1) {
      await sendOrder(user, { side: 'buy', amountUsdt: '123.45' });
      await sendTransaction(user);
      if (cycle < MAX_ALERT_COUNT) await sendAlert(user, 60_000 + cycle);
      if (cycle % 2) await sendOrder(user, { side: 'sell' });
      await setTimeout(CYCLE_DELAY_MS);
    }
  }

  const runs = users.map(runUser);
  return {
    log,
    async stop() {
      isStopped = true;
      await Promise.all(runs);
    },
  };
}
