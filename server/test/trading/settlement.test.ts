import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';

import { publishPrices } from '../support/prices.js';
import { useTestServer } from '../support/useTestServer.js';
import { createTrader, type Trader } from './trader.js';

const server = useTestServer();
let trader: Trader;

beforeEach(async () => {
  await publishPrices(server, { bitcoin: '7229.58', ethereum: '100' });
  trader = await createTrader(server);
});

const id = randomUUID();
const settleRequest = async () => (await trader.post(`/v1/mock/requests/${id}/settlement`)).body;

const requests = {
  buy: () => trader.buyCoin('ethereum', { id, amountUsdt: '100' }),
  'limit order': () =>
    trader.saveLimitOrder({ coinId: 'ethereum', limitPriceUsd: '90', amountUsdt: '100' }, id),
  reset: () => trader.post('/v1/mock/reset', { id }),
};

describe.each(Object.entries(requests))('a %s', (_name, sendRequest) => {
  it('settles as executed after it has arrived', async () => {
    await sendRequest();
    expect((await settleRequest()).isExecuted).toBe(true);
  });

  it('is refused when it arrives after it was settled as not executed', async () => {
    expect(await settleRequest()).toEqual({ isExecuted: false, receipt: null });
    expect((await sendRequest()).body.code).toBe('request_canceled');
  });

  it('agrees with a concurrent settlement', async () => {
    const [response, { isExecuted }] = await Promise.all([sendRequest(), settleRequest()]);
    expect(isExecuted).toBe(response.ok);
  });

  it('changes nothing when it is repeated', async () => {
    await sendRequest();
    const account = await trader.getAccount();
    expect((await sendRequest()).status).toBe(200);
    expect(await trader.getAccount()).toEqual(account);
  });
});

it('returns the receipt of a filled order', async () => {
  const { body: receipt } = await requests.buy();
  expect((await settleRequest()).receipt).toEqual(receipt);
});
