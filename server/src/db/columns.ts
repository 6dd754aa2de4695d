import { timestamp } from 'drizzle-orm/pg-core';

/** A `timestamptz` column, read as a `Date`. */
export const timestampColumn = () => timestamp({ withTimezone: true, precision: 3 });
