import type { z } from 'zod';
import { InvalidRequestError } from './ApiError.js';
import { parseInput } from './parseInput.js';
import { timestampSchema } from './schemas.js';

/** A time in a sort key. PostgreSQL refuses the year 0 and a long fraction. */
export const cursorTimeSchema = timestampSchema.regex(/^[1-9]/).max('2027-01-01T00:00:00.000000Z'.length);

/** An opaque keyset cursor: the sort key of a page's last row. */
export function encodeCursor(sortKey: unknown): string {
  return Buffer.from(JSON.stringify(sortKey)).toString('base64url');
}

/** `rows` is the result of a query for `limit + 1` rows. Null on the last page. */
export function createNextCursor<Row>(
  rows: Row[],
  limit: number,
  getSortKey: (row: Row) => unknown,
): string | null {
  const lastRow = rows.length > limit ? rows[limit - 1] : undefined;
  return lastRow === undefined ? null : encodeCursor(getSortKey(lastRow));
}

export function decodeCursor<Schema extends z.ZodType>(schema: Schema, cursor: string): z.output<Schema> {
  try {
    return parseInput(schema, JSON.parse(Buffer.from(cursor, 'base64url').toString()), 'cursor');
  } catch {
    throw new InvalidRequestError(['cursor']);
  }
}
