import { beforeEach, describe, expect, it, vi } from 'vitest';
import { saveCategory } from '../../src/features/markets/categories/categoryRepository.js';
import {
  PROFILE_REFRESH_INTERVAL_MS,
  PROFILE_RETRY_DELAY_MS,
} from '../../src/features/markets/profiles/profileService.js';
import type { FeedProfile } from '../../src/gateways/priceSource.js';
import { publishPrices } from '../support/prices.js';
import { useTestServer } from '../support/useTestServer.js';

const PROFILE: FeedProfile = {
  descriptions: { en: 'The first coin.', de: 'Der erste Coin.' },
  links: [{ kind: 'website', url: 'https://bitcoin.example/' }],
};

const server = useTestServer();

const getProfile = async (query = {}) =>
  (await server.guest.get('/v1/coins/bitcoin/profile').query(query).expect(200)).body;

function setFeedProfile(profile: FeedProfile | Error) {
  server.priceSource.state.profiles.bitcoin = profile;
}

beforeEach(() => publishPrices(server, { bitcoin: '60000' }));

describe('GET /v1/coins/{coinId}/profile', () => {
  it('returns the description, links and categories', async () => {
    setFeedProfile(PROFILE);
    await saveCategory(server.database, { id: 'meme', coinIds: ['bitcoin'], refreshAt: new Date('2030') });
    expect(await getProfile()).toEqual({
      description: 'The first coin.',
      descriptionLanguage: 'en',
      links: PROFILE.links,
      categoryIds: ['meme'],
      isPending: false,
    });
  });

  it.each([
    ['de', 'de', 'Der erste Coin.'],
    ['tr', 'en', 'The first coin.'],
  ])('answers a request for %s in %s', async (language, descriptionLanguage, description) => {
    setFeedProfile(PROFILE);
    expect(await getProfile({ language })).toMatchObject({ description, descriptionLanguage });
  });

  it.each([
    ['has no profile', { descriptions: {}, links: [] }],
    ['refuses the request', new Error('401')],
  ])('returns an empty profile when the feed %s', async (_name, feedProfile) => {
    setFeedProfile(feedProfile);
    expect(await getProfile()).toMatchObject({ description: null, links: [], isPending: false });
  });

  it('is pending while the feed budget is exhausted', async () => {
    vi.spyOn(server.dependencies.feedBudget, 'reserveOptionalRequest').mockResolvedValue(false);
    expect(await getProfile()).toMatchObject({ description: null, isPending: true });
  });

  it.each([
    [PROFILE_REFRESH_INTERVAL_MS - 1, 'The first coin.'],
    [PROFILE_REFRESH_INTERVAL_MS, 'Rewritten.'],
  ])('%i ms after a request returns %j', async (delayMs, expectedDescription) => {
    setFeedProfile(PROFILE);
    await getProfile();
    setFeedProfile({ descriptions: { en: 'Rewritten.' }, links: [] });
    server.clock.advance(delayMs);
    expect((await getProfile()).description).toBe(expectedDescription);
  });

  it('keeps the stored profile when its refresh fails', async () => {
    setFeedProfile(PROFILE);
    await getProfile();
    setFeedProfile(new Error('500'));
    server.clock.advance(PROFILE_REFRESH_INTERVAL_MS);
    expect((await getProfile()).description).toBe('The first coin.');
  });

  it('asks again PROFILE_RETRY_DELAY_MS after a failure', async () => {
    setFeedProfile(new Error('500'));
    await getProfile();
    setFeedProfile(PROFILE);
    server.clock.advance(PROFILE_RETRY_DELAY_MS);
    expect((await getProfile()).description).toBe('The first coin.');
  });

  it('answers 404 for an unknown coin', async () => {
    expect((await server.guest.get('/v1/coins/unknown/profile')).status).toBe(404);
  });
});
