import { bigint, index, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';
import { userReference } from '../accounts/userReference.js';

/** The ids of a user's most recent writes. A repeated or delayed copy of one has no effect. */
export const appliedWrites = pgTable(
  'applied_writes',
  {
    userId: userReference(),
    writeId: uuid().notNull(),
    sequenceNumber: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.writeId] }),
    index('applied_writes_user_id_sequence_number_index').on(table.userId, table.sequenceNumber),
  ],
);
