import { beforeEach, describe, expect, it, vi } from 'vitest';
import { DAY_MS, HOUR_MS } from '../../src/durations.js';
import { findCategoryIds } from '../../src/features/markets/categories/categoryRepository.js';
import { refreshCategories } from '../../src/features/markets/categories/refreshCategories.js';
import { categoryListSchema } from '../../src/features/markets/schemas.js';
import { publishPrices } from '../support/prices.js';
import { useTestServer } from '../support/useTestServer.js';

const server = useTestServer();

beforeEach(() =>
  publishPrices(server, {
    bitcoin: { marketCapUsd: 9000, change24hPct: 1 },
    dogecoin: { marketCapUsd: 300, change24hPct: 50 },
    pepe: { marketCapUsd: 100, change24hPct: -50 },
    unmeasured: { marketCapUsd: 50, change24hPct: null },
  }),
);

async function refreshAndList(feedCategories: Record<string, string[]> | Error) {
  server.priceSource.state.categories = feedCategories;
  await refreshCategories(server.dependencies);
  await server.dependencies.marketCache.reloadValue();
  return categoryListSchema.parse((await server.guest.get('/v1/categories')).body).items;
}

describe('GET /v1/categories', () => {
  it('totals the listed coins of a category, in rank order', async () => {
    // 24 hours ago Dogecoin and Pepe were worth 200 each.
    expect(await refreshAndList({ 'meme-token': ['pepe', 'unlisted', 'unmeasured', 'dogecoin'] })).toEqual([
      { id: 'meme', marketCapUsd: '450', change24hPct: 0, coinIds: ['dogecoin', 'pepe', 'unmeasured'] },
    ]);
  });

  it('is empty for a feed that lists no categories and ignores the category parameter', async () => {
    expect(await refreshAndList({})).toEqual([]);
  });

  it('keeps the stored coins when the feed fails', async () => {
    await refreshAndList({ 'meme-token': ['pepe'] });
    server.clock.advance(DAY_MS);
    expect(await refreshAndList(new Error('500'))).toMatchObject([{ coinIds: ['pepe'] }]);
  });
});

describe('refreshCategories', () => {
  it.each([
    [DAY_MS - 1, ['pepe']],
    [DAY_MS, ['dogecoin']],
  ])('%i ms after a refresh has the coins %j', async (delayMs, expectedIds) => {
    await refreshAndList({ 'meme-token': ['pepe'] });
    server.clock.advance(delayMs);
    expect(await refreshAndList({ 'meme-token': ['dogecoin'] })).toMatchObject([{ coinIds: expectedIds }]);
  });

  it.each([
    [HOUR_MS - 1, 0],
    [HOUR_MS, 1],
  ])('%i ms after a failure has %i categories', async (delayMs, expectedCount) => {
    await refreshAndList(new Error('401'));
    server.clock.advance(delayMs);
    expect(await refreshAndList({ 'meme-token': ['pepe'] })).toHaveLength(expectedCount);
  });

  it('continues with the remaining categories after the budget was exhausted', async () => {
    const feedCategories = { 'layer-1': ['bitcoin'], 'meme-token': ['pepe'] };
    vi.spyOn(server.dependencies.feedBudget, 'reserveOptionalRequest')
      .mockResolvedValueOnce(true)
      .mockResolvedValueOnce(true)
      .mockResolvedValueOnce(false);
    await refreshAndList(feedCategories);
    expect(await refreshAndList(feedCategories)).toMatchObject([{ id: 'layer-1' }, { id: 'meme' }]);
  });
});

it('finds every category of one coin', async () => {
  await refreshAndList({ 'meme-token': ['dogecoin'], 'layer-1': ['bitcoin', 'dogecoin'], gaming: ['pepe'] });
  expect(await findCategoryIds(server.database, 'dogecoin')).toEqual(['layer-1', 'meme']);
});
