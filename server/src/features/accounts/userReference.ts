import { uuid } from 'drizzle-orm/pg-core';
import { users } from './tables.js';

/** The `userId` column of a per-user table, whose rows are deleted with the account. */
export const userReference = () =>
  uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });
