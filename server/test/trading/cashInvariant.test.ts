import fc from 'fast-check';
import { expect, it } from 'vitest';
import { Big } from '../../src/decimal.js';
import { DAY_MS } from '../../src/durations.js';
import type { MockTrade } from '../../src/features/trading/schemas.js';
import { mockOrders } from '../../src/features/trading/tables.js';
import { fillAllTriggers } from '../../src/features/trading/triggers/fillTriggers.js';
import { publishPrices } from '../support/prices.js';
import { useTestServer } from '../support/useTestServer.js';
import { createTrader, type Trader } from './trader.js';

const server = useTestServer();

const createDecimal = (minExponent: number, maxExponent: number) =>
  fc
    .tuple(fc.integer({ min: 100_000, max: 999_999 }), fc.integer({ min: minExponent, max: maxExponent }))
    .map(([digits, exponent]) => Big(`${digits}e${exponent}`).toFixed());

interface Step {
  coinId: string;
  priceUsd: string;
  size: string;
}

const scalePrice = (priceUsd: string, ratio: string) => Big(priceUsd).times(ratio).toFixed();
const createPlan = (priceUsd: string) => ({
  stopPriceUsd: scalePrice(priceUsd, '0.5'),
  targetPriceUsd: scalePrice(priceUsd, '2'),
});

const actions = {
  buyAmount: (trader: Trader, { coinId, size }: Step) => trader.buyCoin(coinId, { amountUsdt: size }),
  buyQuantity: (trader: Trader, { coinId, size }: Step) => trader.buyCoin(coinId, { quantity: size }),
  buyWithPlan: (trader: Trader, { coinId, size, priceUsd }: Step) =>
    trader.buyCoin(coinId, { amountUsdt: size, ...createPlan(priceUsd) }),
  placeLimitOrder: (trader: Trader, { coinId, size, priceUsd }: Step) =>
    trader.saveLimitOrder({
      coinId,
      amountUsdt: size,
      limitPriceUsd: scalePrice(priceUsd, '0.9'),
      ...createPlan(priceUsd),
    }),
  async cancelLimitOrder(trader: Trader) {
    const [order] = (await trader.getAccount()).limitOrders;
    return trader.delete(`/v1/mock/limit-orders/${order?.id ?? trader.id}`);
  },
  sell: (trader: Trader, { coinId }: Step) => trader.sellCoin(coinId),
  reset: (trader: Trader) => trader.post('/v1/mock/reset'),
};

const stepArbitrary = fc.record({
  action: fc.constantFrom(...Object.values(actions), actions.buyWithPlan, actions.sell),
  coinId: fc.constantFrom('bitcoin', 'ethereum'),
  priceUsd: createDecimal(-15, -1),
  size: createDecimal(-6, -1),
  isFillConcurrent: fc.boolean(),
});

const sumDecimals = (values: string[]) => values.reduce((total, value) => total.plus(value), Big('0'));

async function expectCashInvariants(trader: Trader) {
  const { cashUsdt, availableUsdt, positions, limitOrders } = await trader.getAccount();
  const closedTrades: MockTrade[] = (await trader.get('/v1/mock/trades')).body.items;
  const assetsUsdt = sumDecimals([cashUsdt, ...positions.map(({ costUsdt }) => costUsdt)]);
  expect(assetsUsdt.toFixed()).toBe(
    sumDecimals(['50000', ...closedTrades.map(({ pnlUsdt }) => pnlUsdt ?? 'NaN')]).toFixed(),
  );
  expect(sumDecimals([availableUsdt, ...limitOrders.map(({ amountUsdt }) => amountUsdt)]).toFixed()).toBe(
    cashUsdt,
  );
  expect(Big(availableUsdt).gte('0')).toBe(true);
}

it('keeps cash plus open cost equal to 50000 plus realised P/L, and reserved cash within cash', async () => {
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { minLength: 12, maxLength: 16 }),
    async (steps) => {
      const trader = await createTrader(server);
      for (const { action, isFillConcurrent, ...step } of steps) {
        server.clock.advance(3 * DAY_MS);
        await publishPrices(server, { [step.coinId]: step.priceUsd });
        const [{ status }] = await Promise.all([
          action(trader, step),
          isFillConcurrent && fillAllTriggers(server.dependencies),
        ]);
        expect(status).toBeOneOf([200, 409, 422]);
        await expectCashInvariants(trader);
      }
    },
  );
  await fc.assert(property, { seed: 6, numRuns: 10 });

  const filledKinds = await server.database
    .selectDistinct({ side: mockOrders.side, type: mockOrders.type })
    .from(mockOrders);
  expect(filledKinds.map(({ side, type }) => `${type} ${side}`).sort()).toEqual([
    'limit buy',
    'market buy',
    'market sell',
    'stop sell',
    'target sell',
  ]);
});
