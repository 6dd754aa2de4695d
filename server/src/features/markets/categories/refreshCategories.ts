import type { Dependencies } from '../../../dependencies.js';
import { DAY_MS, HOUR_MS } from '../../../durations.js';
import { CATEGORY_IDS, FEED_CATEGORY_IDS, type CategoryId } from './categoryIds.js';
import { findCategories, saveCategory } from './categoryRepository.js';

const FEED_CLIENT = 'refresh_categories';
const REFRESH_INTERVAL_MS = DAY_MS;
const RETRY_DELAY_MS = HOUR_MS;

async function findDueCategoryIds({ database, clock }: Dependencies): Promise<CategoryId[]> {
  const currentRows = (await findCategories(database)).filter(({ refreshAt }) => refreshAt > clock.now());
  return CATEGORY_IDS.filter((categoryId) => !currentRows.some(({ id }) => id === categoryId));
}

async function fetchAndStoreCategories(dependencies: Dependencies, categoryIds: CategoryId[]): Promise<void> {
  const { database, clock, priceSource, feedBudget } = dependencies;
  if (!(await feedBudget.reserveOptionalRequest(FEED_CLIENT))) return;
  const feedCategoryIds = await priceSource.fetchCategoryIds();
  for (const id of categoryIds) {
    // A feed that does not list a category may ignore the parameter and return every coin.
    const isSupported = feedCategoryIds.includes(FEED_CATEGORY_IDS[id]);
    if (isSupported && !(await feedBudget.reserveOptionalRequest(FEED_CLIENT))) return;
    const coinIds = isSupported ? await priceSource.fetchCategoryCoinIds(FEED_CATEGORY_IDS[id]) : [];
    await saveCategory(database, {
      id,
      coinIds,
      refreshAt: new Date(clock.now().getTime() + REFRESH_INTERVAL_MS),
    });
  }
}

/** Fetches the categories that are due, as far as the budget allows. After a failure they keep their coins. */
export async function refreshCategories(dependencies: Dependencies): Promise<void> {
  const { database, clock, logger } = dependencies;
  const dueIds = await findDueCategoryIds(dependencies);
  if (dueIds.length === 0) return;
  try {
    await fetchAndStoreCategories(dependencies, dueIds);
  } catch (error) {
    logger.warn({ error }, 'Category refresh failed');
    const refreshAt = new Date(clock.now().getTime() + RETRY_DELAY_MS);
    for (const id of await findDueCategoryIds(dependencies)) await saveCategory(database, { id, refreshAt });
  }
}
