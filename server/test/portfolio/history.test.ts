import { beforeEach, expect, it } from 'vitest';
import { insertPricePoints } from '../../src/features/markets/historyRepository.js';
import { portfolioHistorySchema } from '../../src/features/portfolio/schemas.js';
import { publishPrices } from '../support/prices.js';
import type { TestUser } from '../support/testUser.js';
import { useTestServer } from '../support/useTestServer.js';
import { addTransaction } from './portfolioRequests.js';

const server = useTestServer();

const getHistory = async (user: TestUser, range = '7D') =>
  portfolioHistorySchema.parse((await user.get(`/v1/portfolio/history?range=${range}`)).body);
const listDistinctValues = ({ points }: { points: { valueUsd: number }[] }) => [
  ...new Set(points.map(({ valueUsd }) => valueUsd)),
];
const storePrice = (coinId: string, time: string, priceUsd: string) =>
  insertPricePoints(server.database, [{ coinId, timeMs: Date.parse(time), priceUsd }]);

beforeEach(async () => {
  server.clock.set('2027-03-10T12:30:00Z');
  await publishPrices(server, { bitcoin: '60000', ethereum: '120' });
  await storePrice('ethereum', '2027-03-01T00:00:00Z', '100');
});

it('values the quantity held at each time at the price of that time', async () => {
  const user = await server.createUser();
  await storePrice('ethereum', '2027-03-09T00:00:00Z', '110');
  await addTransaction(user, { quantity: '2', date: '2024-01-01' });
  await addTransaction(user, { quantity: '3', date: '2027-03-06' });
  await addTransaction(user, { side: 'sell', quantity: '4', date: '2027-03-08' });
  expect(listDistinctValues(await getHistory(user))).toEqual([200, 500, 100, 110, 120]);
});

it("starts at the first buy's midnight in the user's time zone", async () => {
  const user = await server.createUser({ timeZone: 'Europe/Athens' });
  await addTransaction(user, { date: '2027-03-08' });
  expect((await getHistory(user)).points[0]).toEqual({ time: '2027-03-07T22:00:00.000Z', valueUsd: 100 });
});

it("counts a transaction with a time from that time in the user's time zone", async () => {
  const user = await server.createUser({ timeZone: 'Europe/Athens' });
  await addTransaction(user);
  await addTransaction(user, { quantity: '2', date: '2027-03-09', time: '20:00' });
  expect((await getHistory(user, '1D')).points.find(({ valueUsd }) => valueUsd === 300)?.time).toBe(
    '2027-03-09T18:00:00.000Z',
  );
});

it("values a coin that is sold later on the opening's date until that time", async () => {
  const user = await server.createUser();
  await addTransaction(user);
  await addTransaction(user, { side: 'sell', date: '2027-03-09', time: '20:00' });
  const history = await getHistory(user, '1D');
  expect(listDistinctValues(history)).toEqual([100, 0]);
  expect(history.opening?.prices).toEqual([{ coinId: 'ethereum', priceUsd: 100 }]);
});

it('counts a sell without a time from the time of the buy that covers it', async () => {
  const user = await server.createUser();
  await addTransaction(user);
  await addTransaction(user, { quantity: '4', date: '2027-03-09', time: '20:00', entryNumber: 9 });
  await addTransaction(user, { side: 'sell', quantity: '2', date: '2027-03-09', entryNumber: 8 });
  expect(listDistinctValues(await getHistory(user, '1D'))).toEqual([100, 300, 360]);
});

it('samples a portfolio that started today every 15 minutes, also for range 1Y', async () => {
  const user = await server.createUser();
  await addTransaction(user, { date: '2027-03-10' });
  expect((await getHistory(user, '1Y')).points.slice(0, 2).map(({ time }) => time)).toEqual([
    '2027-03-10T00:00:00.000Z',
    '2027-03-10T00:15:00.000Z',
  ]);
});

it('requests finer history for a coin whose stored prices are sparse', async () => {
  const user = await server.createUser();
  await addTransaction(user);
  await getHistory(user, '1D');
  expect(server.priceSource.state.historyRequests).toEqual([{ coinId: 'ethereum', dayCount: 1 }]);
});

it('excludes and names a coin without price history', async () => {
  const user = await server.createUser();
  await addTransaction(user);
  await addTransaction(user, { coinId: 'bitcoin' });
  const history = await getHistory(user);
  expect(history.excludedCoinIds).toEqual(['bitcoin']);
  expect(listDistinctValues(history)).toEqual([100, 120]);
});

it('omits the times at which a held coin has no price yet', async () => {
  const user = await server.createUser();
  await storePrice('bitcoin', '2027-03-05T00:00:00Z', '50000');
  await addTransaction(user);
  await addTransaction(user, { coinId: 'bitcoin' });
  expect((await getHistory(user)).points[0]).toEqual({ time: '2027-03-05T00:00:00.000Z', valueUsd: 50100 });
});

it('has no points for an empty portfolio', async () => {
  expect(await getHistory(await server.createUser())).toMatchObject({ points: [], excludedCoinIds: [] });
});

it("keeps valuing coins that were withdrawn to the user's own wallet", async () => {
  const user = await server.createUser();
  await addTransaction(user);
  await addTransaction(user, { kind: 'transfer', side: 'sell', date: '2027-03-06' });
  expect(listDistinctValues(await getHistory(user))).toEqual([100, 120]);
});

it("gives the held coins' prices at the start of the range", async () => {
  const user = await server.createUser();
  await addTransaction(user);
  expect((await getHistory(user)).opening).toEqual({
    time: '2027-03-03T12:30:00.000Z',
    localTime: '2027-03-03T12:30:00',
    prices: [{ coinId: 'ethereum', priceUsd: 100 }],
  });
});

it('starts range ALL at the oldest stored price when the holding is older', async () => {
  const user = await server.createUser();
  await storePrice('ethereum', '2025-12-01T00:00:00Z', '80');
  await addTransaction(user, { date: '2019-01-01' });
  expect(listDistinctValues(await getHistory(user, 'ALL'))).toEqual([80, 100, 120]);
});
