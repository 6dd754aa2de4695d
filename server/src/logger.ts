import { DrizzleQueryError } from 'drizzle-orm';
import { pino, type Logger, type LoggerOptions } from 'pino';

const EMAIL_PATTERN = /[^\s<>"'@/]+@[^\s<>"'@/]+/g;

/**
 * Keeps only the fields that hold no user data: a DrizzleQueryError's message lists the query parameters,
 * a PostgreSQL error's `detail` the row's values, and an SMTP error's message the recipient.
 */
function serializeError(error: unknown): object {
  if (error instanceof DrizzleQueryError) return { query: error.query, ...serializeError(error.cause) };
  if (!(error instanceof Error)) return { type: typeof error };
  return {
    type: error.name,
    code: 'code' in error ? error.code : undefined,
    stack: error.stack?.replace(EMAIL_PATTERN, '[email]'),
  };
}

export const REDACTION_OPTIONS: LoggerOptions = {
  errorKey: 'error',
  serializers: { error: serializeError, err: serializeError },
};

/** Log an error as `logger.error({ error }, 'message')`; the `error` key selects the redacting serializer. */
export function createLogger(level: string): Logger {
  return pino({ ...REDACTION_OPTIONS, level });
}
