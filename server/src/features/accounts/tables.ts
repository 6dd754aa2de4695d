import { sql } from 'drizzle-orm';
import { index, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { timestampColumn } from '../../db/columns.js';
import { LANGUAGES } from '../../i18n/languages.js';

export const LINK_PURPOSES = ['sign_in', 'confirm_email', 'reset_password', 'change_email'] as const;

export const EMAIL_UNIQUE_INDEX = 'users_email_unique';
export const DISPLAY_NAME_UNIQUE_INDEX = 'users_display_name_unique';

export const users = pgTable(
  'users',
  {
    id: uuid().primaryKey().defaultRandom(),
    email: text().notNull(),
    emailConfirmedAt: timestampColumn(),
    passwordHash: text(),
    displayName: text().notNull(),
    language: text({ enum: LANGUAGES }).notNull(),
    timeZone: text().notNull(),
    createdAt: timestampColumn().notNull(),
  },
  (table) => [
    uniqueIndex(EMAIL_UNIQUE_INDEX).on(sql`lower(${table.email})`),
    // lower() alone would keep the Turkish "IŞIK" and "ışık" distinct.
    uniqueIndex(DISPLAY_NAME_UNIQUE_INDEX).on(sql`lower(translate(${table.displayName}, 'İı', 'ii'))`),
  ],
);

export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    createdAt: timestampColumn().notNull(),
    /** The device's own language and time zone. The account's are those of the device that sent them last. */
    language: text({ enum: LANGUAGES }).notNull(),
    timeZone: text().notNull(),
    /** When this session last redeemed an email link, which replaces the current password for a while. */
    linkRedeemedAt: timestampColumn(),
  },
  (table) => [index('sessions_user_id_index').on(table.userId)],
);

/** A rotated token keeps its row, so that its reuse can be detected. */
export const refreshTokens = pgTable(
  'refresh_tokens',
  {
    tokenHash: text().primaryKey(),
    sessionId: uuid()
      .notNull()
      .references(() => sessions.id, { onDelete: 'cascade' }),
    createdAt: timestampColumn().notNull(),
    rotatedAt: timestampColumn(),
  },
  (table) => [index('refresh_tokens_session_id_index').on(table.sessionId)],
);

/** The hashed refresh tokens of deleted accounts, so that their other devices learn of the deletion. */
export const deletedAccountTokens = pgTable('deleted_account_tokens', {
  tokenHash: text().primaryKey(),
  createdAt: timestampColumn().notNull(),
});

/** Keyed by email, since a link can precede its account. `codeHash` and `sentAt` are set by the mail job. */
export const signInLinks = pgTable(
  'sign_in_links',
  {
    id: uuid().primaryKey().defaultRandom(),
    email: text().notNull(),
    language: text({ enum: LANGUAGES }).notNull(),
    purpose: text({ enum: LINK_PURPOSES }).notNull(),
    /** For `change_email`: the account whose email becomes `email`. */
    userId: uuid().references(() => users.id, { onDelete: 'cascade' }),
    codeHash: text().unique(),
    expiresAt: timestampColumn().notNull(),
    sentAt: timestampColumn(),
  },
  (table) => [
    index('sign_in_links_email_index').on(table.email),
    index('sign_in_links_user_id_index').on(table.userId),
  ],
);

export type UserRow = typeof users.$inferSelect;
