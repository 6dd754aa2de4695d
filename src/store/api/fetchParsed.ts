import type { z } from 'zod';
import { createClientError, type ApiError } from '../../api/apiError';
import type { ApiRequest } from '../../api/httpClient';
import type { SessionClient } from './sessionClient';

type ParsedResult<Data> = { data: Data; error?: undefined } | { data?: undefined; error: ApiError };

/** Sends a request outside RTK Query, for a response that a slice holds. */
export async function fetchParsed<Data>(
  sendRequest: SessionClient,
  request: ApiRequest,
  schema: z.ZodType<Data>,
): Promise<ParsedResult<Data>> {
  const { data, error } = await sendRequest(request);
  if (error) return { error };
  const parsed = schema.safeParse(data);
  return parsed.success ? { data: parsed.data } : { error: createClientError('invalid_response') };
}
