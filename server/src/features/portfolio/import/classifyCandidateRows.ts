import { findUncoveredSells } from '../balances.js';
import { createSkippedRow } from '../csv/importRows.js';
import { groupBy } from '../../../arrays.js';
import type { TransactionFields } from '../schemas.js';
import type { CandidateRow } from './createCandidateRows.js';

// Decimals are stored and parsed in canonical form, so equal values have equal text.
const getTradeKey = ({ coinId, side, date, quantity }: TransactionFields) =>
  [coinId, side, date, quantity].join(' ');
const getPricedTradeKey = (fields: TransactionFields) => `${getTradeKey(fields)} ${fields.priceUsd}`;

/**
 * Pairs rows with stored transactions one to one, so identical rows count as many times as they occur.
 * An estimated price can differ between two imports of a file, and is therefore not compared.
 */
function findExistingRows(rows: CandidateRow[], storedTransactions: TransactionFields[]): Set<CandidateRow> {
  const storedByPricedKey = groupBy(storedTransactions, getPricedTradeKey);
  const existingRows = new Set(rows.filter((row) => storedByPricedKey.get(getPricedTradeKey(row))?.pop()));
  const unpairedByKey = groupBy([...storedByPricedKey.values()].flat(), getTradeKey);
  for (const row of rows) {
    if (row.isPriceEstimated && !existingRows.has(row) && unpairedByKey.get(getTradeKey(row))?.pop())
      existingRows.add(row);
  }
  return existingRows;
}

function findUncoveredRows(newRows: CandidateRow[], storedTransactions: TransactionFields[]): CandidateRow[] {
  const storedByCoinId = groupBy(storedTransactions, ({ coinId }) => coinId);
  return [...groupBy(newRows, ({ coinId }) => coinId)].flatMap(([coinId, rows]) =>
    findUncoveredSells(
      [...(storedByCoinId.get(coinId) ?? []), ...rows.filter(({ side }) => side === 'buy')],
      rows.filter(({ side }) => side === 'sell'),
    ),
  );
}

/** Splits rows into those to add, those already stored and those refused. Adding the first kind keeps every holding non-negative. */
export function classifyCandidateRows(
  rows: CandidateRow[],
  storedTransactions: TransactionFields[],
  skipEstimated = false,
) {
  const existingRows = findExistingRows(rows, storedTransactions);
  const newRows = rows.filter((row) => !existingRows.has(row));
  const isDeclined = (row: CandidateRow) => skipEstimated && row.isPriceEstimated;
  const offeredRows = newRows.filter((row) => !isDeclined(row));
  const uncoveredRows = new Set(findUncoveredRows(offeredRows, storedTransactions));
  return {
    addedRows: offeredRows.filter((row) => !uncoveredRows.has(row)),
    existingRows: rows.filter((row) => existingRows.has(row)),
    skippedRows: [
      ...newRows
        .filter(isDeclined)
        .map(({ line, symbol }) => createSkippedRow(line, 'estimate_declined', symbol)),
      ...Array.from(uncoveredRows, ({ line, symbol }) => createSkippedRow(line, 'uncovered_sell', symbol)),
    ],
  };
}
