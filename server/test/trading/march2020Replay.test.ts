import { beforeEach, describe, expect, it } from 'vitest';

import { publishPrices } from '../support/prices.js';
import { useTestServer } from '../support/useTestServer.js';
import { createTrader, publishPricePath, type Trader } from './trader.js';

const server = useTestServer();
let trader: Trader;

beforeEach(async () => {
  await publishPrices(server, { bitcoin: '7229.58', ethereum: '100' });
  trader = await createTrader(server);
});

/** Bitcoin's real quotes on 12 March 2020, after 7,229.58. */
const PRICES = ['7132.91', '7011', '6699.98', '6311'];

async function replayFall() {
  for (const priceUsd of PRICES) {
    await publishPricePath(server, 'bitcoin', [priceUsd]);
    await server.runJobs();
  }
}

describe('the fall of 12 March 2020', () => {
  it('sells once, at 6699.98, for a stop at 7000', async () => {
    const { body: receipt } = await trader.buyCoin('bitcoin', { quantity: '1', stopPriceUsd: '7000' });
    await replayFall();
    expect((await trader.get(`/v1/mock/trades/${receipt.trade.id}`)).body).toMatchObject({
      trade: {
        exitReason: 'stop',
        exitPrice: '6699.98',
        pnlUsdt: '-529.6',
        rMultiple: -2.31,
        isPlanFollowed: true,
      },
      orders: [{ type: 'market' }, { type: 'stop', triggerPriceUsd: '7000', priceUsd: '6699.98' }],
    });
  });

  it('buys 1 BTC at 6311 for a limit order of 6311 USDT at 6500', async () => {
    await trader.saveLimitOrder({ coinId: 'bitcoin', limitPriceUsd: '6500', amountUsdt: '6311' });
    await replayFall();
    expect((await trader.getAccount()).positions).toMatchObject([{ quantity: '1', entryPrice: '6311' }]);
  });
});
