import fc from 'fast-check';
import { expect, it } from 'vitest';
import { groupByAffectedCoin, replayQuantities } from '../../src/features/portfolio/quantities.js';
import { isHoldingProvenCovered } from '../../src/features/portfolio/quantityBound.js';
import { insertTransactionRows } from '../../src/features/portfolio/repository.js';
import type { TransactionFields } from '../../src/features/portfolio/schemas.js';
import { transactions } from '../../src/features/portfolio/tables.js';
import { createPlainTrade } from '../../src/features/portfolio/transactionFields.js';
import { publishPrices } from '../support/prices.js';
import { useTestServer } from '../support/useTestServer.js';

const server = useTestServer();

const TRADES: Partial<TransactionFields>[] = [
  {},
  { kind: 'reward' },
  { side: 'sell' },
  { side: 'sell', fee: '1', feeCoinId: 'ethereum' },
  { coinId: 'bitcoin', fee: '1', feeCoinId: 'ethereum' },
];
const TRANSFERS: Partial<TransactionFields>[] = [
  { kind: 'transfer' },
  { kind: 'transfer', side: 'sell' },
  { kind: 'transfer', side: 'sell', fee: '1', feeCoinId: 'ethereum' },
  { kind: 'transfer', side: 'sell', isExternal: true },
];

/** The bound's and the replay's verdict on each of 100 seeded histories. */
async function listVerdicts(variants: Partial<TransactionFields>[]) {
  await publishPrices(server, { bitcoin: '60000', ethereum: '100' });
  const { id: userId } = await server.createUser();
  const rowArbitrary = fc
    .tuple(fc.constantFrom('1', '2', '3'), fc.constantFrom('1', '2', '4'), fc.constantFrom({}, ...variants))
    .map(([day, quantity, fields]) => ({
      ...createPlainTrade({
        coinId: 'ethereum',
        side: 'buy',
        quantity,
        priceUsd: '1',
        date: `2024-03-0${day}`,
      }),
      ...fields,
    }));
  const verdicts = [];
  for (const rows of fc.sample(fc.array(rowArbitrary, { minLength: 1, maxLength: 6 }), {
    seed: 20,
    numRuns: 100,
  })) {
    await server.database.delete(transactions);
    await insertTransactionRows(server.database, userId, rows);
    const { shortfalls } = replayQuantities('ethereum', groupByAffectedCoin(rows).get('ethereum') ?? []);
    const isProven = await isHoldingProvenCovered(server.database, userId, 'ethereum');
    verdicts.push({ rows, isProven, isCovered: shortfalls.length === 0 });
  }
  return verdicts;
}

it('agrees with the replay on every history without transfers', async () => {
  expect((await listVerdicts(TRADES)).filter(({ isProven, isCovered }) => isProven !== isCovered)).toEqual(
    [],
  );
});

it('never accepts a history with transfers that the replay refuses', async () => {
  const provenVerdicts = (await listVerdicts([...TRADES, ...TRANSFERS])).filter(({ isProven }) => isProven);
  expect(provenVerdicts.length).toBeGreaterThan(10);
  expect(provenVerdicts.filter(({ isCovered }) => !isCovered)).toEqual([]);
});
