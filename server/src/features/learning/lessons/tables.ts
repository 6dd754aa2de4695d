import { jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { timestampColumn } from '../../../db/columns.js';
import { userReference } from '../../accounts/userReference.js';
import type { XpLine } from '../../progress/schemas.js';
import type { LessonId } from './schemas.js';

/** One row each time that a user finishes a lesson. */
export const lessonCompletions = pgTable(
  'lesson_completions',
  {
    userId: userReference(),
    id: uuid().notNull(),
    lessonId: text().$type<LessonId>().notNull(),
    /** Stored so that a repeated request gets the first response. */
    xpLines: jsonb().$type<XpLine[]>().notNull(),
    createdAt: timestampColumn().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.id] })],
);
