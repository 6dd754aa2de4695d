import type { ErrorCode } from '../i18n/translator.js';

/** A refusal with its HTTP status. The response's message is the translation of `errors.<code>` with `parameters`. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: ErrorCode,
    readonly parameters: Record<string, string | number> = {},
    readonly headers: Record<string, string> = {},
  ) {
    super(`${status} ${code}`);
  }
}
