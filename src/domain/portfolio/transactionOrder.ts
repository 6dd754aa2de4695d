import { ascending } from 'd3-array';
import type { Transaction } from '../../api/generated';

export type OrderedFields = Pick<Transaction, 'id' | 'date' | 'time' | 'entryNumber'>;

const compareByDateAndEntry = (first: OrderedFields, second: OrderedFields) =>
  ascending(first.date, second.date) ||
  first.entryNumber - second.entryNumber ||
  ascending(first.id, second.id);

/** Sorts the transactions that have a time among their own indexes. One without a time keeps its index. */
function sortByTime<Item extends OrderedFields>(items: Item[]): Item[] {
  if (items.length === 1) return items;
  const timedItems = items
    .filter(({ time }) => time !== null)
    .sort((first, second) => ascending(first.time ?? '', second.time ?? ''));
  let timedIndex = 0;
  return items.map((item) => (item.time === null ? item : (timedItems[timedIndex++] ?? item)));
}

/** Each date's transactions, oldest first: by time where they have one, and otherwise in the order of entry. */
export function groupByDateInOrder<Item extends OrderedFields>(items: readonly Item[]): Item[][] {
  const groups: Item[][] = [];
  for (const item of [...items].sort(compareByDateAndEntry)) {
    const lastGroup = groups[groups.length - 1];
    if (lastGroup?.[0]?.date === item.date) lastGroup.push(item);
    else groups.push([item]);
  }
  return groups.map(sortByTime);
}

export const sortNewestFirst = <Item extends OrderedFields>(items: readonly Item[]): Item[] =>
  groupByDateInOrder(items).flat().reverse();
