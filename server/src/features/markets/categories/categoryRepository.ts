import { arrayContains } from 'drizzle-orm';
import type { Database } from '../../../db/database.js';
import { categories, type CategoryRow } from '../tables.js';
import { CATEGORY_IDS, type CategoryId } from './categoryIds.js';

export const findCategories = (database: Database): Promise<CategoryRow[]> =>
  database.select().from(categories);

/** In the order of CATEGORY_IDS. */
export async function findCategoryIds(database: Database, coinId: string): Promise<CategoryId[]> {
  const rows = await database
    .select({ id: categories.id })
    .from(categories)
    .where(arrayContains(categories.coinIds, [coinId]));
  return CATEGORY_IDS.filter((categoryId) => rows.some(({ id }) => id === categoryId));
}

/** Without `coinIds`, a stored category keeps its coins. */
export async function saveCategory(
  database: Database,
  category: typeof categories.$inferInsert,
): Promise<void> {
  await database
    .insert(categories)
    .values(category)
    .onConflictDoUpdate({ target: categories.id, set: category });
}
