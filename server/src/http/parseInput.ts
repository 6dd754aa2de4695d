import type { z } from 'zod';
import { InvalidRequestError } from './ApiError.js';

const MAX_REPORTED_FIELD_COUNT = 5;
// PostgreSQL stores neither NUL nor an unpaired surrogate.
const UNSTORABLE_CHARACTER_PATTERN = /[\0\p{Surrogate}]/u;

function findUnstorableFields(value: unknown, fieldName: string): string[] {
  if (typeof value === 'string') return UNSTORABLE_CHARACTER_PATTERN.test(value) ? [fieldName] : [];
  if (typeof value !== 'object' || value === null || ArrayBuffer.isView(value)) return [];
  return Object.entries(value).flatMap(([key, child]) =>
    findUnstorableFields(child, Array.isArray(value) ? fieldName : key),
  );
}

/** Validates one part of a request, or throws a 400 that names the invalid fields. */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
  partName: string,
): z.output<Schema> {
  const result = schema.safeParse(input);
  const invalidFields = result.success
    ? findUnstorableFields(result.data, partName)
    : result.error.issues.map((issue) => issue.path.join('.') || partName);
  if (result.success && invalidFields.length === 0) return result.data;
  throw new InvalidRequestError([...new Set(invalidFields)].slice(0, MAX_REPORTED_FIELD_COUNT));
}
