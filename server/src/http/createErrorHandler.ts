import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { z } from 'zod';
import { isDatabaseUnavailable } from '../db/errors.js';
import { getTranslator } from '../i18n/translator.js';
import { ApiError } from './ApiError.js';
import { getRequestLanguage } from './getRequestLanguage.js';

/** The errors that Express and its body parser raise for a malformed request. */
const clientErrorSchema = z.object({ status: z.number().min(400).max(499), limit: z.number().optional() });

function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (isDatabaseUnavailable(error))
    return new ApiError(503, 'service_unavailable', {}, { 'Retry-After': '5' });
  const clientError = clientErrorSchema.safeParse(error).data;
  if (!clientError) return new ApiError(500, 'internal_error');
  const { status, limit } = clientError;
  if (!limit) return new ApiError(status, 'malformed_request');
  return new ApiError(413, 'request_too_large', { limitKb: Math.floor(limit / 1024) });
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, request, response, _next) => {
    const { status, code, parameters, headers, fields } = toApiError(error);
    if (status >= 500) logger.error({ error }, 'Request failed');
    if (response.headersSent) return void response.destroy();
    const translate = getTranslator(getRequestLanguage(request));
    const message = translate(`errors.${code}`, { ...parameters, defaultValue: code });
    response
      .status(status)
      .set({ ...headers, 'Cache-Control': 'no-store' })
      .json({ code, message, fields });
  };
}
