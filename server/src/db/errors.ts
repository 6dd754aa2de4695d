import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';

const UNIQUE_VIOLATION_CODE = '23505';
// SQLSTATE classes 08 (connection) and 57P (shutdown, start-up), 53300 (no free connection),
// 25P03 (idle in transaction timeout), and socket errors.
const UNAVAILABLE_CODE_PATTERN =
  /^(08|57P|53300|25P03|ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENOTFOUND|EAI_AGAIN)/;
// node-postgres raises these without a code.
const UNAVAILABLE_MESSAGE_PATTERN =
  /^(Connection terminated|timeout exceeded when trying to connect|Client has encountered a connection error)/;

const unwrapQueryError = (error: unknown) => (error instanceof DrizzleQueryError ? error.cause : error);

export function isUniqueViolation(error: unknown, constraintName: string): boolean {
  const cause = unwrapQueryError(error);
  return (
    cause instanceof pg.DatabaseError &&
    cause.code === UNIQUE_VIOLATION_CODE &&
    cause.constraint === constraintName
  );
}

export function isDatabaseUnavailable(error: unknown): boolean {
  const cause = unwrapQueryError(error);
  if (!(cause instanceof Error)) return false;
  return (
    UNAVAILABLE_CODE_PATTERN.test('code' in cause ? String(cause.code) : '') ||
    UNAVAILABLE_MESSAGE_PATTERN.test(cause.message)
  );
}
