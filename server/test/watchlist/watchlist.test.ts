import { randomUUID } from 'node:crypto';
import { beforeEach, expect, it } from 'vitest';
import { MAX_WATCH_ITEM_COUNT, watchlistSchema } from '../../src/features/watchlist/schemas.js';
import { watchItems } from '../../src/features/watchlist/tables.js';
import { publishPrices } from '../support/prices.js';
import type { TestUser } from '../support/testUser.js';
import { useTestServer } from '../support/useTestServer.js';

const server = useTestServer();
let user: TestUser;

const listCoinIds = async (owner = user) =>
  watchlistSchema.parse((await owner.get('/v1/watchlist')).body).items.map(({ coinId }) => coinId);

beforeEach(async () => {
  await publishPrices(server, { bitcoin: '60000', ethereum: '3000', solana: '100' });
  user = await server.createUser();
  for (const coinId of ['solana', 'bitcoin', 'ethereum']) await user.put(`/v1/watchlist/items/${coinId}`);
});

it('keeps the position of a coin that is added again', async () => {
  await user.put('/v1/watchlist/items/solana');
  expect(await listCoinIds()).toEqual(['solana', 'bitcoin', 'ethereum']);
});

it('stores a new order', async () => {
  await user.put('/v1/watchlist/order', { coinIds: ['ethereum', 'solana', 'bitcoin'] });
  expect(await listCoinIds()).toEqual(['ethereum', 'solana', 'bitcoin']);
});

it('neither adds nor removes a coin for an outdated order', async () => {
  await user.delete('/v1/watchlist/items/bitcoin');
  await user.put('/v1/watchlist/order', { coinIds: ['bitcoin', 'ethereum'] });
  expect(await listCoinIds()).toEqual(['ethereum', 'solana']);
});

it('ignores a repeated removal after the coin was added again', async () => {
  const removalPath = `/v1/watchlist/items/solana?writeId=${randomUUID()}`;
  await user.delete(removalPath);
  await user.put('/v1/watchlist/items/solana');
  await user.delete(removalPath);
  expect(await listCoinIds()).toEqual(['bitcoin', 'ethereum', 'solana']);
});

it("does not show or change another user's watchlist", async () => {
  const otherUser = await server.createUser();
  await otherUser.delete('/v1/watchlist/items/solana');
  await otherUser.put('/v1/watchlist/order', { coinIds: ['ethereum'] });
  expect(await listCoinIds(otherUser)).toEqual([]);
  expect(await listCoinIds()).toEqual(['solana', 'bitcoin', 'ethereum']);
});

it('refuses an unknown coin', async () => {
  expect((await user.put('/v1/watchlist/items/unknown')).status).toBe(404);
});

it('refuses a coin beyond the limit', async () => {
  const coinIds = Array.from({ length: MAX_WATCH_ITEM_COUNT - 3 }, (_, index) => `coin-${index}`);
  await publishPrices(server, Object.fromEntries([...coinIds, 'surplus'].map((coinId) => [coinId, '1'])));
  await server.database
    .insert(watchItems)
    .values(coinIds.map((coinId) => ({ userId: user.id, coinId, position: 9, addedAt: server.clock.now() })));
  expect((await user.put('/v1/watchlist/items/surplus')).body).toMatchObject({ code: 'watchlist_full' });
  expect(await listCoinIds()).toHaveLength(MAX_WATCH_ITEM_COUNT);
});
