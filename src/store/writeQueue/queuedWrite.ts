import { z } from 'zod';
import { storedTransactionSchema } from '../portfolio/storedTransaction';

// This is a storage format: a phone can hold such records for months, across app updates. It is therefore declared
// apart from the generated API schemas. To change it, add a version and convert the older shapes in the schemas.

const operationSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('addWatchItem'), coinId: z.string() }),
  z.object({ type: z.literal('removeWatchItem'), coinId: z.string() }),
  z.object({ type: z.literal('reorderWatchlist'), coinIds: z.array(z.string()) }),
  z.object({ type: z.literal('saveTransaction'), transaction: storedTransactionSchema }),
  z.object({
    type: z.literal('editTransaction'),
    base: storedTransactionSchema,
    transaction: storedTransactionSchema,
  }),
  z.object({ type: z.literal('deleteTransaction'), transaction: storedTransactionSchema }),
]);

const queuedWriteSchema = z.object({
  /** The request's idempotency key. */
  id: z.string(),
  /** Writes are sent in ascending order of this. */
  sequenceNumber: z.number(),
  operation: operationSchema,
  /** The time of the phone's quotes at entry. The server converts the write by each later redenomination. */
  quotedAt: z.string().optional(),
  /** Set once the server has refused the write, which then has no effect and is not sent again. */
  refusal: z
    .object({ status: z.number().nullable(), code: z.string(), message: z.string().optional() })
    .nullable(),
});

const storedWriteSchema = z.object({ version: z.literal([1, 2]), write: queuedWriteSchema });

export type WriteOperation = z.infer<typeof operationSchema>;
export type TransactionOperation = Extract<WriteOperation, { transaction: object }>;
export type WatchlistOperation = Exclude<WriteOperation, TransactionOperation>;
export type QueuedWrite = z.infer<typeof queuedWriteSchema>;

export function isTransactionOperation(operation: WriteOperation): operation is TransactionOperation {
  return 'transaction' in operation;
}

export function serializeWrite(write: QueuedWrite): string {
  return JSON.stringify({ version: 2, write } satisfies z.infer<typeof storedWriteSchema>);
}

/** Throws for a corrupt record, and for one from a newer release. */
export function parseStoredWrite(text: string): QueuedWrite {
  return storedWriteSchema.parse(JSON.parse(text)).write;
}
