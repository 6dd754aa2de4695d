import { addMilliseconds } from 'date-fns/addMilliseconds';
import { compareAsc } from 'date-fns/compareAsc';
import { max } from 'date-fns/max';
import { min } from 'date-fns/min';
import { subMilliseconds } from 'date-fns/subMilliseconds';
import type { Database } from '../../../db/database.js';
import type { FeedEntry } from '../../../gateways/news/newsSource.js';
import type { Language } from '../../../i18n/languages.js';
import { CLUSTER_WINDOW_MS, findClusterId } from '../clustering/findCluster.js';
import { extractHeadlineFeatures } from '../clustering/headlineFeatures.js';
import { lockNews } from '../repository.js';
import type { NewsItemRow } from '../tables.js';
import { matchStoredItems, mergeDuplicates } from './articleIdentity.js';
import { createItem, mergeVersions, type ImportContext } from './itemVersions.js';
import { listItemsInPeriod, listPossibleVersions, upsertItems } from './repository.js';

const addFeatures = (item: NewsItemRow) => ({
  ...item,
  ...extractHeadlineFeatures(item.title, item.language),
});

async function assignClusters(
  database: Database,
  items: NewsItemRow[],
  language: Language,
): Promise<NewsItemRow[]> {
  if (items.length === 0) return [];
  const times = items.map((item) => item.publishedAt);
  const start = subMilliseconds(min(times), CLUSTER_WINDOW_MS);
  const end = addMilliseconds(max(times), CLUSTER_WINDOW_MS);
  const members = (await listItemsInPeriod(database, language, start, end)).map(addFeatures);

  return items
    .toSorted((first, second) => compareAsc(first.publishedAt, second.publishedAt))
    .map((item) => {
      const member = addFeatures(item);
      const clusterId = findClusterId(member, members) ?? item.id;
      members.push({ ...member, clusterId });
      return { ...item, clusterId };
    });
}

/** Adds one feed's new articles and updates its edited ones. Call it inside a SQL transaction. */
export async function storeEntries(
  transaction: Database,
  entries: FeedEntry[],
  context: ImportContext,
): Promise<void> {
  if (entries.length === 0) return;
  const items = mergeDuplicates(entries.map((entry) => createItem(entry, context)));

  await lockNews(transaction);
  const storedVersions = matchStoredItems(items, await listPossibleVersions(transaction, items));
  const editedItems = [...storedVersions].flatMap(([item, stored]) => mergeVersions(stored, item) ?? []);
  const newItems = items.filter((item) => !storedVersions.has(item));
  await upsertItems(transaction, [
    ...editedItems,
    ...(await assignClusters(transaction, newItems, context.feed.language)),
  ]);
}
