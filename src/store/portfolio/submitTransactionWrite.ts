import { calculateHolding, groupByAffectedCoin } from '../../domain/portfolio/holdings';
import { getAffectedCoinIds } from '../../domain/portfolio/transactions';
import type { AppThunk } from '../createStore';
import type { RootState } from '../rootReducer';
import type { TransactionOperation } from '../writeQueue/queuedWrite';
import { discardWrite, submitWrite, type WriteOutcome } from '../writeQueue/submitWrite';
import { applyOperations, selectTransactions } from './selectors';

export type TransactionOutcome = WriteOutcome | { status: 'exceedsHolding' | 'neededBySell' };

function findNegativeCoinId(state: RootState, operation: TransactionOperation): string | undefined {
  const transactions = selectTransactions(state);
  const transactionsByCoinId = groupByAffectedCoin(applyOperations(transactions, [operation]));
  const previous = transactions.filter(({ id }) => id === operation.transaction.id);
  return [operation.transaction, ...previous]
    .flatMap(getAffectedCoinIds)
    .find((coinId) => calculateHolding(coinId, transactionsByCoinId.get(coinId) ?? []) === null);
}

/** A write that would make a holding negative by the phone's data is never left waiting: only the server can accept it. */
export function submitTransactionWrite(
  operation: TransactionOperation,
): AppThunk<Promise<TransactionOutcome>> {
  return async (dispatch, getState) => {
    const negativeCoinId = findNegativeCoinId(getState(), operation);
    if (negativeCoinId === undefined) return dispatch(submitWrite(operation));

    if (getState().device.isOnline) {
      const outcome = await dispatch(submitWrite(operation));
      if (outcome.status !== 'waiting') return outcome;
      await dispatch(discardWrite(outcome.writeId));
    }
    const { side, coinId, feeCoinId } = operation.transaction;
    const isOutflow = coinId === negativeCoinId ? side === 'sell' : feeCoinId === negativeCoinId;
    return {
      status: isOutflow && operation.type !== 'deleteTransaction' ? 'exceedsHolding' : 'neededBySell',
    };
  };
}
