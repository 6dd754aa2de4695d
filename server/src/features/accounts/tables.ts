import { sql } from 'drizzle-orm';
import { boolean, date, index, integer, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../db/columns.js';
import { LANGUAGES } from '../../i18n/languages.js';

export const LEAGUES = [
  'iron',
  'bronze',
  'silver',
  'gold',
  'platinum',
  'diamond',
  'master',
  'grandmaster',
  'challenger',
] as const;

export const users = pgTable(
  'users',
  {
    id: uuid().primaryKey().defaultRandom(),
    email: text().notNull(),
    emailConfirmedAt: instant(),
    passwordHash: text(),
    displayName: text().notNull(),
    language: text({ enum: LANGUAGES }).notNull(),
    timeZone: text().notNull(),
    createdAt: instant().notNull(),
    xp: integer().notNull().default(0),
    league: text({ enum: LEAGUES }).notNull().default('iron'),
    leagueGroupId: uuid(),
    streakDays: integer().notNull().default(0),
    lastTaskDate: date(),
    newsAlertsEnabled: boolean().notNull().default(false),
  },
  (table) => [
    uniqueIndex('users_email_unique').on(sql`lower(${table.email})`),
    uniqueIndex('users_display_name_unique').on(sql`lower(${table.displayName})`),
  ],
);

export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    createdAt: instant().notNull(),
  },
  (table) => [index('sessions_user_id_index').on(table.userId)],
);
