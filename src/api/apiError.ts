import type { TFunction } from 'i18next';
import { z } from 'zod';

const apiErrorSchema = z.object({
  /** The HTTP status, or null when the request has no usable response. */
  status: z.number().nullable(),
  /** The server's error code, or a ClientErrorCode. */
  code: z.string(),
  /** The server's message, in the app's language. */
  message: z.string().optional(),
});

export type ApiError = z.infer<typeof apiErrorSchema>;

type ClientErrorCode = 'network_error' | 'timeout' | 'canceled' | 'invalid_response';

export function createClientError(code: ClientErrorCode): ApiError {
  return { status: null, code };
}

/** Narrows a query's `error`, or what `unwrap()` rejects with. */
export function parseApiError(error: unknown): ApiError | undefined {
  return apiErrorSchema.safeParse(error).data;
}

export function isUnreachableError(error: unknown): boolean {
  const code = parseApiError(error)?.code;
  return code === 'network_error' || code === 'timeout';
}

/** True when the server refused the request itself, so that a retry would be refused too. */
export function isRefusalError(error: unknown): boolean {
  const status = parseApiError(error)?.status ?? 0;
  return status >= 400 && status < 500 && ![401, 408, 429].includes(status);
}

/** Returns a sentence for the user. */
export function translateError(error: unknown, t: TFunction): string {
  const apiError = parseApiError(error);
  if (apiError?.message) return apiError.message;
  if (apiError?.code === 'timeout') return t('app.errors.timeout');
  if (apiError?.code === 'network_error') return t('app.errors.unreachable');
  return t('app.errors.unexpected');
}
