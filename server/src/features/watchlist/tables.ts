import { index, integer, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { timestampColumn } from '../../db/columns.js';
import { userReference } from '../accounts/userReference.js';
import { coins } from '../markets/tables.js';

export const watchItems = pgTable(
  'watch_items',
  {
    userId: userReference(),
    coinId: text()
      .notNull()
      .references(() => coins.id),
    position: integer().notNull(),
    addedAt: timestampColumn().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.coinId] }),
    index('watch_items_coin_id_index').on(table.coinId),
  ],
);
