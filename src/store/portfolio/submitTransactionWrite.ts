import { calculateHolding } from '../../domain/portfolio/holdings';
import type { AppThunk } from '../createStore';
import type { RootState } from '../rootReducer';
import type { TransactionOperation } from '../writeQueue/queuedWrite';
import { discardWrite, submitWrite, type WriteOutcome } from '../writeQueue/submitWrite';
import { applyOperations, selectTransactions } from './selectors';

export type TransactionOutcome = WriteOutcome | { status: 'exceedsHolding' | 'neededBySell' };

function findNegativeCoinId(state: RootState, operation: TransactionOperation): string | undefined {
  const transactions = selectTransactions(state);
  const nextTransactions = applyOperations(transactions, [operation]);
  const previousCoinId = transactions.find(({ id }) => id === operation.transaction.id)?.coinId;
  return [...new Set([operation.transaction.coinId, previousCoinId])].find(
    (coinId) =>
      calculateHolding(nextTransactions.filter((transaction) => transaction.coinId === coinId)) === null,
  );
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
    const { side, coinId } = operation.transaction;
    return { status: side === 'sell' && coinId === negativeCoinId ? 'exceedsHolding' : 'neededBySell' };
  };
}
