import { eq, sql } from 'drizzle-orm';
import type { Database } from '../../db/database.js';
import { isUniqueViolation } from '../../db/errors.js';
import { getSingleRow } from '../../db/rows.js';
import { ApiError } from '../../http/ApiError.js';
import { DISPLAY_NAME_UNIQUE_INDEX, EMAIL_UNIQUE_INDEX, users, type UserRow } from './tables.js';

type UserFields = typeof users.$inferInsert;

// Other users read display names, so invisible, directional and stacked combining characters are excluded.
const DISPLAY_NAME_PATTERN = /^(?!.* {2})(?=.*[\p{L}\p{Nd}])(?:\p{L}\p{M}{0,2}|[\p{Nd} _.'’-])+$/u;
const INVISIBLE_CHARACTER_PATTERN = /\p{Default_Ignorable_Code_Point}/u;

function assertValidDisplayName(displayName: string): void {
  if (!DISPLAY_NAME_PATTERN.test(displayName) || INVISIBLE_CHARACTER_PATTERN.test(displayName))
    throw new ApiError(400, 'display_name_invalid');
}

function throwConflictError(error: unknown): never {
  if (isUniqueViolation(error, EMAIL_UNIQUE_INDEX)) throw new ApiError(409, 'email_taken');
  if (isUniqueViolation(error, DISPLAY_NAME_UNIQUE_INDEX)) throw new ApiError(409, 'display_name_taken');
  throw error;
}

/** An account can be deleted between a request's authentication and its query. */
function requireUser([user]: UserRow[]): UserRow {
  if (!user) throw new ApiError(401, 'unauthorized');
  return user;
}

const selectUserByEmail = (database: Database, email: string) =>
  database
    .select()
    .from(users)
    .where(eq(sql`lower(${users.email})`, email));

export async function findUserByEmail(database: Database, email: string): Promise<UserRow | undefined> {
  return (await selectUserByEmail(database, email))[0];
}

/** The row lock serializes every change to the account's password and sessions. */
export async function lockUserByEmail(transaction: Database, email: string): Promise<UserRow | undefined> {
  return (await selectUserByEmail(transaction, email).for('no key update'))[0];
}

export async function getUser(database: Database, userId: string): Promise<UserRow> {
  return requireUser(await database.select().from(users).where(eq(users.id, userId)));
}

export async function insertUser(database: Database, fields: UserFields): Promise<UserRow> {
  assertValidDisplayName(fields.displayName);
  return getSingleRow(await database.insert(users).values(fields).returning().catch(throwConflictError));
}

export async function updateUser(
  database: Database,
  userId: string,
  fields: Partial<UserFields>,
): Promise<UserRow> {
  if (fields.displayName !== undefined) assertValidDisplayName(fields.displayName);
  return requireUser(
    await database
      .update(users)
      .set(fields)
      .where(eq(users.id, userId))
      .returning()
      .catch(throwConflictError),
  );
}
