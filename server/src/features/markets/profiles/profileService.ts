import { eq } from 'drizzle-orm';
import type { Dependencies } from '../../../dependencies.js';
import { DAY_MS, HOUR_MS } from '../../../durations.js';
import type { FeedProfile } from '../../../gateways/priceSource.js';
import type { Language } from '../../../i18n/languages.js';
import { findCategoryIds } from '../categories/categoryRepository.js';
import { getCoin } from '../coinRepository.js';
import { coinProfiles } from '../tables.js';
import type { CoinProfile } from './schemas.js';

export const PROFILE_REFRESH_INTERVAL_MS = 7 * DAY_MS;
export const PROFILE_RETRY_DELAY_MS = HOUR_MS / 4;

const EMPTY_PROFILE: FeedProfile = { descriptions: {}, links: [] };

/** After a failed request `storedProfile` stays in use until PROFILE_RETRY_DELAY_MS has passed. */
async function refreshProfile(
  { database, clock, logger, priceSource }: Dependencies,
  coinId: string,
  storedProfile: FeedProfile,
): Promise<FeedProfile> {
  const feedProfile = await priceSource.fetchProfile(coinId).catch((error: unknown) => {
    logger.warn({ error, coinId }, 'Coin profile request failed');
    return undefined;
  });
  const delayMs = feedProfile ? PROFILE_REFRESH_INTERVAL_MS : PROFILE_RETRY_DELAY_MS;
  const row = { profile: feedProfile ?? storedProfile, refreshAt: new Date(clock.now().getTime() + delayMs) };
  await database
    .insert(coinProfiles)
    .values({ coinId, ...row })
    .onConflictDoUpdate({ target: coinProfiles.coinId, set: row });
  return row.profile;
}

/** Undefined while nothing is stored and the feed budget of `feedClient` is exhausted. */
async function loadProfile(dependencies: Dependencies, coinId: string, feedClient: string) {
  const { database, clock, feedBudget } = dependencies;
  const [row] = await database.select().from(coinProfiles).where(eq(coinProfiles.coinId, coinId));
  if (row && row.refreshAt > clock.now()) return row.profile;
  if (!(await feedBudget.reserveOptionalRequest(feedClient))) return row?.profile;
  return refreshProfile(dependencies, coinId, row?.profile ?? EMPTY_PROFILE);
}

/** Throws a 404 for an unknown `coinId`. */
export async function getCoinProfile(
  dependencies: Dependencies,
  coinId: string,
  language: Language,
  feedClient: string,
): Promise<CoinProfile> {
  await getCoin(dependencies.database, coinId);
  const [profile, categoryIds] = await Promise.all([
    loadProfile(dependencies, coinId, feedClient),
    findCategoryIds(dependencies.database, coinId),
  ]);
  const { descriptions, links } = profile ?? EMPTY_PROFILE;
  const descriptionLanguage = [language, 'en' as const].find((candidate) => descriptions[candidate]) ?? null;
  return {
    description: (descriptionLanguage && descriptions[descriptionLanguage]) ?? null,
    descriptionLanguage,
    links,
    categoryIds,
    isPending: !profile,
  };
}
