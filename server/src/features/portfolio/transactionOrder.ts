import { groupBy } from '../../arrays.js';
import type { TransactionFields } from './schemas.js';

export interface OrderedFields extends Pick<TransactionFields, 'date' | 'time'> {
  id?: string;
  /** Absent on a row that is not stored yet. Such rows follow the stored ones, in their given order. */
  entryNumber?: number;
}

const compareTexts = (first: string, second: string) => Number(first > second) - Number(first < second);

function compareByDateAndEntry(first: OrderedFields, second: OrderedFields): number {
  if (first.date !== second.date) return compareTexts(first.date, second.date);
  if (first.entryNumber === undefined || second.entryNumber === undefined)
    return Number(first.entryNumber === undefined) - Number(second.entryNumber === undefined);
  return first.entryNumber - second.entryNumber || compareTexts(first.id ?? '', second.id ?? '');
}

/** Sorts the rows that have a time among their own indexes. A row without one keeps its index. */
function sortTimedRows<Row extends OrderedFields>(rows: Row[]): Row[] {
  const timedRows = rows
    .filter(({ time }) => time !== null)
    .sort((first, second) => compareTexts(first.time ?? '', second.time ?? ''));
  let timedIndex = 0;
  return rows.map((row) => (row.time === null ? row : (timedRows[timedIndex++] ?? row)));
}

/** Each date's rows, oldest first: by time where they have one, and otherwise in the order of entry. */
export function groupByDateInOrder<Row extends OrderedFields>(rows: Row[]): [date: string, rows: Row[]][] {
  const rowsByDate = groupBy(rows.toSorted(compareByDateAndEntry), ({ date }) => date);
  return Array.from(rowsByDate, ([date, dateRows]) => [date, sortTimedRows(dateRows)]);
}
