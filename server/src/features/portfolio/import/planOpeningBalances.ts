import { groupBy } from '../../../arrays.js';
import { Big } from '../../../decimal.js';
import { toStoredDecimal } from '../csv/getNumberReadings.js';
import { groupByAffectedCoin, replayQuantities } from '../quantities.js';
import type { TransactionFields } from '../schemas.js';
import { createPlainTrade } from '../transactionFields.js';
import type { StoredTransaction } from './matchStoredTransactions.js';
import type { ImportRecord } from './tables.js';

export const OPENING_BALANCE_SOURCE = 'opening_balance';

type ReplayedRow = StoredTransaction | TransactionFields;

/** Differs from its stored record once the user has edited the opening balance. */
export const getOpeningIdentity = ({ coinId, date, quantity, price }: ReplayedRow) =>
  [coinId, date, quantity, price].join(' ');

/**
 * A buy at the price of the row that it covers, so that the row shows no gain. It has no time and is entered last, so
 * the uncovered row waits for it exactly as it did in the replay.
 */
function createOpeningBalance(
  coinId: string,
  uncovered: ReplayedRow,
  missingQuantity: Big,
): TransactionFields {
  const common = {
    coinId,
    side: 'buy',
    quantity: missingQuantity.toFixed(),
    date: uncovered.date,
    isPriceEstimated: true,
  } as const;
  if (uncovered.coinId !== coinId)
    return createPlainTrade({
      ...common,
      priceUsd: toStoredDecimal(new Big(uncovered.feeUsd).div(uncovered.fee)) ?? '0',
    });
  return {
    ...createPlainTrade({ ...common, priceUsd: uncovered.priceUsd }),
    price: uncovered.price,
    currency: uncovered.currency,
  };
}

/**
 * Covers each sell that is uncovered once `added` joins `stored` and `removed` leaves it.
 * The unedited opening balances of the affected coins are planned again, so a file with the earlier buys replaces them.
 */
export function planOpeningBalances(
  stored: StoredTransaction[],
  { added, removed }: { added: TransactionFields[]; removed: StoredTransaction[] },
  records: ImportRecord[],
) {
  const openingIdentities = new Map(
    records
      .filter(({ source }) => source === OPENING_BALANCE_SOURCE)
      .map(({ transactionId, identity }) => [transactionId, identity]),
  );
  const addedByCoinId = groupByAffectedCoin(added);
  for (const { coinId } of removed) if (!addedByCoinId.has(coinId)) addedByCoinId.set(coinId, []);
  const removedRows = new Set(removed);
  const replaceable = new Set(
    stored.filter(
      (row) => addedByCoinId.has(row.coinId) && openingIdentities.get(row.id) === getOpeningIdentity(row),
    ),
  );
  const replaceableByIdentity = groupBy([...replaceable], getOpeningIdentity);
  const keptByCoinId = groupByAffectedCoin(
    stored.filter((row) => !replaceable.has(row) && !removedRows.has(row)),
  );

  const openings: { fields: TransactionFields; uncovered: ReplayedRow }[] = [];
  for (const [coinId, addedRows] of addedByCoinId) {
    const { shortfalls } = replayQuantities<ReplayedRow>(coinId, [
      ...(keptByCoinId.get(coinId) ?? []),
      ...addedRows,
    ]);
    const changedDates = new Set(addedRows.map(({ date }) => date));
    for (const { transaction, missingQuantity } of shortfalls) {
      const fields = createOpeningBalance(coinId, transaction, missingQuantity);
      // A stored opening balance would precede the rows that are added on its date.
      const unchanged = changedDates.has(fields.date)
        ? undefined
        : replaceableByIdentity.get(getOpeningIdentity(fields))?.pop();
      if (unchanged) replaceable.delete(unchanged);
      else openings.push({ fields, uncovered: transaction });
    }
  }
  return { openings, replacedIds: new Set(Array.from(replaceable, ({ id }) => id)) };
}
