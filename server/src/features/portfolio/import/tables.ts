import { pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { userReference } from '../../accounts/userReference.js';

/**
 * The row of a file that a transaction came from, which an edit of the transaction does not change. A record whose
 * transaction was deleted has no effect, and the next import removes it.
 */
export const importRecords = pgTable(
  'import_records',
  {
    userId: userReference(),
    transactionId: uuid().notNull(),
    /** A format's name, or `opening_balance`. */
    source: text().notNull(),
    identity: text().notNull(),
    /** The exchange's own id of the row, or ''. */
    rowId: text().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.transactionId, table.source] })],
);

export type ImportRecord = Omit<typeof importRecords.$inferSelect, 'userId'>;
