import { z } from 'zod';
import { upgradeFirstReleaseTransaction } from '../../domain/portfolio/transactions';

// This is a storage format: a phone can hold such records for months, across app updates. It is therefore declared
// apart from the generated API schemas. To change it, add a version and convert the older shapes in the schemas.

export const firstReleaseTransactionSchema = z.object({
  id: z.string(),
  coinId: z.string(),
  side: z.enum(['buy', 'sell']),
  quantity: z.string(),
  priceUsd: z.string(),
  isPriceEstimated: z.boolean(),
  date: z.string(),
  note: z.string(),
});

const transactionSchema = z.union([
  firstReleaseTransactionSchema.extend({
    kind: z.enum(['trade', 'reward', 'transfer']),
    isExternal: z.boolean(),
    price: z.string(),
    currency: z.enum(['USD', 'EUR', 'GBP', 'CHF', 'TRY', 'BRL', 'MXN', 'CAD', 'AUD']),
    fee: z.string(),
    feeCoinId: z.string().nullable(),
    feeUsd: z.string(),
    time: z.string().nullable(),
    entryNumber: z.number(),
  }),
  firstReleaseTransactionSchema.strict().transform(upgradeFirstReleaseTransaction),
]);

const operationSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('addWatchItem'), coinId: z.string() }),
  z.object({ type: z.literal('removeWatchItem'), coinId: z.string() }),
  z.object({ type: z.literal('reorderWatchlist'), coinIds: z.array(z.string()) }),
  z.object({ type: z.literal('saveTransaction'), transaction: transactionSchema }),
  z.object({ type: z.literal('editTransaction'), base: transactionSchema, transaction: transactionSchema }),
  z.object({ type: z.literal('deleteTransaction'), transaction: transactionSchema }),
]);

const queuedWriteSchema = z.object({
  /** The request's idempotency key. */
  id: z.string(),
  /** Writes are sent in ascending order of this. */
  sequenceNumber: z.number(),
  operation: operationSchema,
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
