import { Big } from '../../decimal.js';
import type { TransactionFields } from './schemas.js';
import { groupByDateInOrder, type OrderedFields } from './transactionOrder.js';

export type QuantityFields = OrderedFields &
  Pick<TransactionFields, 'coinId' | 'side' | 'kind' | 'isExternal' | 'quantity' | 'fee' | 'feeCoinId'>;

interface Balance {
  quantity: Big;
  /** The part of `quantity` that was withdrawn to the user's own wallet and has not been deposited again. */
  withdrawnQuantity: Big;
}

const ZERO = new Big('0');

const getMinimum = (first: Big, second: Big) => (first.lt(second) ? first : second);

/** The ids of the coins whose holdings `row` changes: its own, and that of its fee. */
export function getAffectedCoinIds({
  coinId,
  feeCoinId,
}: Pick<QuantityFields, 'coinId' | 'feeCoinId'>): string[] {
  return feeCoinId === null || feeCoinId === coinId ? [coinId] : [coinId, feeCoinId];
}

export function groupByAffectedCoin<Row extends QuantityFields>(rows: Row[]): Map<string, Row[]> {
  const rowsByCoinId = new Map<string, Row[]>();
  for (const row of rows) {
    for (const coinId of getAffectedCoinIds(row)) {
      const coinRows = rowsByCoinId.get(coinId);
      if (coinRows) coinRows.push(row);
      else rowsByCoinId.set(coinId, [row]);
    }
  }
  return rowsByCoinId;
}

const getCoinFee = (coinId: string, row: QuantityFields) =>
  row.feeCoinId === coinId ? new Big(row.fee) : ZERO;

/** How much of the coin must be held before `row`. A fee in a coin that arrives is taken from what arrives. */
function getRequiredQuantity(coinId: string, row: QuantityFields): Big {
  if (row.coinId !== coinId) return getCoinFee(coinId, row);
  return row.side === 'sell' ? getCoinFee(coinId, row).plus(row.quantity) : ZERO;
}

function applyRow(coinId: string, balance: Balance, row: QuantityFields): Balance {
  let { quantity, withdrawnQuantity } = balance;
  if (row.coinId === coinId && row.side === 'buy') {
    const returnedQuantity =
      row.kind === 'transfer' ? getMinimum(new Big(row.quantity), withdrawnQuantity) : ZERO;
    quantity = quantity.plus(row.quantity).minus(returnedQuantity);
    withdrawnQuantity = withdrawnQuantity.minus(returnedQuantity);
  } else if (row.coinId === coinId) {
    if (row.kind === 'transfer' && !row.isExternal) withdrawnQuantity = withdrawnQuantity.plus(row.quantity);
    else quantity = quantity.minus(row.quantity);
  }
  quantity = quantity.minus(getCoinFee(coinId, row));
  return { quantity, withdrawnQuantity: getMinimum(withdrawnQuantity, quantity) };
}

/**
 * Replays the `rows` that affect one coin. A row that the holding does not cover waits for the rest of its date; if it
 * is still uncovered it is a shortfall, and the replay continues as if the missing quantity had been held.
 * `steps` holds the quantity after each row, in the order in which they apply.
 */
export function replayQuantities<Row extends QuantityFields>(coinId: string, rows: Row[]) {
  const steps: { transaction: Row; quantity: Big }[] = [];
  const shortfalls: { transaction: Row; missingQuantity: Big }[] = [];
  let balance: Balance = { quantity: ZERO, withdrawnQuantity: ZERO };

  function addStep(row: Row): void {
    balance = applyRow(coinId, balance, row);
    steps.push({ transaction: row, quantity: balance.quantity });
  }

  for (const [, dateRows] of groupByDateInOrder(rows)) {
    const deferredRows: Row[] = [];
    for (const row of dateRows) {
      if (getRequiredQuantity(coinId, row).gt(balance.quantity)) deferredRows.push(row);
      else addStep(row);
    }
    for (const row of deferredRows) {
      const requiredQuantity = getRequiredQuantity(coinId, row);
      if (requiredQuantity.gt(balance.quantity)) {
        shortfalls.push({ transaction: row, missingQuantity: requiredQuantity.minus(balance.quantity) });
        balance = { ...balance, quantity: requiredQuantity };
      }
      addStep(row);
    }
  }
  return { quantity: balance.quantity, steps, shortfalls };
}
