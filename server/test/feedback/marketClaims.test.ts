import { beforeEach, describe, expect, it } from 'vitest';
import { MINUTE_MS } from '../../src/durations.js';
import { publishPrices } from '../support/prices.js';
import { useTestServer } from '../support/useTestServer.js';
import { createTrader, publishPricePath, type Trader } from '../trading/trader.js';

// Claims that depend on quotes or orders outside the reviewed trades' own fills.

const server = useTestServer();
let trader: Trader;

beforeEach(async () => {
  await publishPrices(server, { bitcoin: '60000', ethereum: '100' });
  trader = await createTrader(server);
});

const requestFeedback = async (body = {}) => (await trader.post('/v1/feedback', body)).body;

describe('the what-if for a lowered stop', () => {
  /** Buys 10 at 100. The stop is first set at 95 and then lowered to 70. The sell is at 103. */
  async function getCurve(pricesBeforeStop: string[], pricesAfterStop: string[]) {
    const { trade } = (await trader.buyCoin('ethereum', { quantity: '10' })).body;
    await publishPricePath(server, 'ethereum', [...pricesBeforeStop, '100']);
    await trader.saveExitPlan(trade.id, '95');
    await trader.saveExitPlan(trade.id, '70');
    await publishPricePath(server, 'ethereum', [...pricesAfterStop, '103']);
    await trader.sellCoin('ethereum');
    const { findings } = await requestFeedback();
    return findings.find(({ code }: { code: string }) => code === 'stop_lowered').counterfactual?.curveUsdt;
  }

  it('ignores a dip from before the stop was set', async () => {
    expect(await getCurve(['80'], ['96'])).toBeUndefined();
  });

  it('sells at the first stop when a later quote reaches it', async () => {
    expect(await getCurve([], ['95'])).toEqual([0, -50]);
  });

  it('counts a later dip that is shallower than one before the stop', async () => {
    expect(await getCurve(['80'], ['94'])).toEqual([0, -50]);
  });
});

describe('the strength of staying calm', () => {
  /** Three losing trades of 1,000 USDT each, an hour apart. */
  async function closeLosses() {
    const tradeIds = [];
    for (let index = 0; index < 3; index++) {
      server.clock.advance(60 * MINUTE_MS);
      tradeIds.push((await trader.closeTrade('99')).id);
    }
    return tradeIds;
  }

  async function buyBitcoinAfter(minuteCount: number) {
    server.clock.advance(minuteCount * MINUTE_MS);
    await publishPrices(server, { bitcoin: '60000' });
    await trader.buyCoin('bitcoin', { amountUsdt: '9000' });
  }

  const isCalmClaimed = async (body = {}) =>
    (await requestFeedback(body)).strength?.includes('calm') ?? false;

  it('is not claimed when a larger buy after a loss is still open', async () => {
    await closeLosses();
    await buyBitcoinAfter(30);
    expect(await isCalmClaimed()).toBe(false);
  });

  it('is not claimed when that buy belongs to a trade outside the review', async () => {
    const tradeIds = await closeLosses();
    await buyBitcoinAfter(1);
    await trader.sellCoin('bitcoin');
    expect(await isCalmClaimed({ tradeIds })).toBe(false);
  });

  it('is not claimed when that buy follows a reset', async () => {
    const tradeIds = await closeLosses();
    await trader.post('/v1/mock/reset', {});
    await buyBitcoinAfter(1);
    expect(await isCalmClaimed({ tradeIds })).toBe(false);
  });

  it('is claimed when the larger buy came over 30 minutes later', async () => {
    await closeLosses();
    await buyBitcoinAfter(31);
    expect(await isCalmClaimed()).toBe(true);
  });
});
