import { useState } from 'react';
import uuid from 'react-native-uuid';
import type { Transaction } from '../../../api/generated';
import { applyEdit, getNextEntryNumber } from '../../../domain/portfolio/transactions';
import type { RootRouteParams } from '../../../routes/routes';
import { useAppStore } from '../../../store/hooks';
import { selectTransaction, selectTransactions } from '../../../store/portfolio/selectors';
import type { RootState } from '../../../store/rootReducer';
import { isTransactionOperation, type TransactionOperation } from '../../../store/writeQueue/queuedWrite';
import { selectWrites } from '../../../store/writeQueue/selectors';

type TransactionFormParams = RootRouteParams['TransactionForm'];

/** `draft` is what the form starts from, and `recorded` is the transaction that it edits. */
function findEditTarget(state: RootState, { transactionId, refusedWriteId }: TransactionFormParams = {}) {
  const operation = selectWrites(state).find(({ id }) => id === refusedWriteId)?.operation;
  const refused = operation && isTransactionOperation(operation) ? operation : undefined;
  const id = refused?.transaction.id ?? transactionId ?? uuid.v4();
  const recorded = selectTransaction(state, id);
  const draft =
    recorded && refused?.type === 'editTransaction'
      ? applyEdit(recorded, refused)
      : (refused?.transaction ?? recorded);
  return {
    id,
    recorded,
    draft,
    entryNumber: draft?.entryNumber ?? getNextEntryNumber(selectTransactions(state)),
  };
}

export function useEditTarget(params: TransactionFormParams) {
  const store = useAppStore();
  // Read once, because saving changes the store while the form is still on screen.
  const [{ id, recorded, draft, entryNumber }] = useState(() => findEditTarget(store.getState(), params));
  // The version that a save may replace. It changes only after a conflict has been shown to the user.
  const [acknowledged, setAcknowledged] = useState(recorded);

  function createOperation(fields: Omit<Transaction, 'id' | 'entryNumber'>): TransactionOperation {
    const transaction = { ...fields, id, entryNumber };
    if (!recorded || !acknowledged) return { type: 'saveTransaction', transaction };
    return {
      type: 'editTransaction',
      base: acknowledged,
      transaction: applyEdit(acknowledged, { base: recorded, transaction }),
    };
  }

  /** Returns the other device's version, or undefined when that device deleted the transaction. */
  function acknowledgeConflict(): Transaction | undefined {
    const current = selectTransaction(store.getState(), id);
    setAcknowledged(current);
    return current;
  }

  return { id, recorded, draft, createOperation, acknowledgeConflict };
}
