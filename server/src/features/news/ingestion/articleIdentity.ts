import { groupBy } from '../../../arrays.js';
import { getLinkKey } from '../linkKey.js';
import type { NewsItemRow } from '../tables.js';
import { mergeVersions } from './itemVersions.js';

type ItemPredicate = (first: NewsItemRow, second: NewsItemRow) => boolean;

const hasSameLink: ItemPredicate = (first, second) => getLinkKey(first.url) === getLinkKey(second.url);
const hasSameTitle: ItemPredicate = (first, second) => first.title === second.title;
const hasSameDate: ItemPredicate = (first, second) =>
  first.feedDate !== null && first.feedDate.getTime() === second.feedDate?.getTime();
const hasSamePublisher: ItemPredicate = (first, second) =>
  first.source === second.source && first.language === second.language;
const hasSameGuid: ItemPredicate = (first, second) =>
  first.guid !== null && first.guid === second.guid && hasSamePublisher(first, second);

/** Strongest first. Some feeds reuse a guid or a link for several articles, so each rule needs two fields. */
const IDENTITY_RULES: ItemPredicate[] = [
  (first, second) => hasSameGuid(first, second) && hasSameLink(first, second),
  (first, second) => hasSameTitle(first, second) && first.url === second.url,
  (first, second) =>
    hasSameTitle(first, second) && (hasSameGuid(first, second) || hasSameLink(first, second)),
  (first, second) => first.guid === null && second.guid === null && first.url === second.url,
  (first, second) =>
    hasSamePublisher(first, second) && hasSameTitle(first, second) && hasSameDate(first, second),
];

/** Merges the items of one response that are versions of one article. */
export function mergeDuplicates(items: NewsItemRow[]): NewsItemRow[] {
  const distinctItems: NewsItemRow[] = [];
  for (const item of items) {
    const index = distinctItems.findIndex((other) => IDENTITY_RULES.some((rule) => rule(other, item)));
    const earlierItem = distinctItems[index];
    if (earlierItem) distinctItems[index] = mergeVersions(earlierItem, item) ?? earlierItem;
    else distinctItems.push(item);
  }
  return distinctItems;
}

/** Returns a predicate that is true for an item whose key no other item of `items` has. */
function createUniquenessCheck(items: NewsItemRow[], getKey: (item: NewsItemRow) => string) {
  const itemsByKey = groupBy(items, getKey);
  return (item: NewsItemRow) => itemsByKey.get(getKey(item))?.length === 1;
}

/** Maps each of `items` that is a version of a stored item to that item. A stored item matches at most once. */
export function matchStoredItems(
  items: NewsItemRow[],
  storedItems: NewsItemRow[],
): Map<NewsItemRow, NewsItemRow> {
  const hasUniqueGuid = createUniquenessCheck(items, ({ guid }) => guid ?? '');
  const hasUniqueLink = createUniquenessCheck(items, ({ url }) => getLinkKey(url));
  const hasUniqueStoredLink = createUniquenessCheck(storedItems, ({ url }) => getLinkKey(url));
  const rules: ItemPredicate[] = [
    ...IDENTITY_RULES,
    // The title and the link were edited together.
    (item, stored) => hasSameGuid(item, stored) && hasSameDate(item, stored) && hasUniqueGuid(item),
    // The title and the guid were edited together.
    (item, stored) => hasSameLink(item, stored) && hasUniqueLink(item) && hasUniqueStoredLink(stored),
  ];

  const matches = new Map<NewsItemRow, NewsItemRow>();
  let unmatchedItems = storedItems;
  for (const rule of rules) {
    for (const item of items.filter((candidate) => !matches.has(candidate))) {
      const storedItem = unmatchedItems.find((stored) => rule(item, stored));
      if (!storedItem) continue;
      matches.set(item, storedItem);
      unmatchedItems = unmatchedItems.filter((stored) => stored !== storedItem);
    }
  }
  return matches;
}
