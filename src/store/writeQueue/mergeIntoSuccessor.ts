import { applyEdit, combineEdits } from '../../domain/portfolio/transactions';
import { isTransactionOperation, type QueuedWrite, type TransactionOperation } from './queuedWrite';

function mergeOperations(earlier: TransactionOperation, later: TransactionOperation): TransactionOperation {
  if (later.type !== 'editTransaction' || earlier.type === 'deleteTransaction') return later;
  return earlier.type === 'saveTransaction'
    ? { ...earlier, transaction: applyEdit(earlier.transaction, later) }
    : { ...later, ...combineEdits(earlier, later) };
}

/**
 * The next waiting write to the same transaction, with the changes of `refusedWrite` that it keeps. Writes are sent
 * in order, so the server has seen neither.
 */
export function mergeIntoSuccessor(
  refusedWrite: QueuedWrite,
  writes: QueuedWrite[],
): QueuedWrite | undefined {
  const earlier = refusedWrite.operation;
  if (!isTransactionOperation(earlier)) return undefined;
  for (const write of writes) {
    const { operation, refusal, sequenceNumber } = write;
    if (refusal || sequenceNumber <= refusedWrite.sequenceNumber || !isTransactionOperation(operation))
      continue;
    if (operation.transaction.id === earlier.transaction.id)
      return { ...write, operation: mergeOperations(earlier, operation) };
  }
  return undefined;
}
