import type { ErrorCode } from '../i18n/translator.js';

/** A refusal with its HTTP status. The response's message is the translation of `errors.<code>` with `parameters`. */
export class ApiError extends Error {
  readonly fields?: string[];

  constructor(
    readonly status: number,
    readonly code: ErrorCode,
    readonly parameters: Record<string, string | number> = {},
    readonly headers: Record<string, string> = {},
  ) {
    super(`${status} ${code}`);
  }
}

/** `fields` names the invalid inputs for a programmer, so it stays out of the translated message. */
export class InvalidRequestError extends ApiError {
  constructor(override readonly fields: string[]) {
    super(400, 'invalid_request');
  }
}
