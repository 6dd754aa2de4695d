import axios, { isAxiosError, isCancel, type AxiosRequestConfig } from 'axios';
import { z } from 'zod';
import type { PlatformServices } from '../services/PlatformServices';
import { createClientError, type ApiError } from './apiError';

const REQUEST_TIMEOUT_MS = 15_000;

const errorBodySchema = z.object({ code: z.string(), message: z.string() });

export type ApiRequest = Pick<
  AxiosRequestConfig,
  'method' | 'params' | 'data' | 'headers' | 'responseType' | 'timeout' | 'signal'
> & { url: string };

export type ApiResult = { data: unknown; error?: undefined } | { error: ApiError; data?: undefined };

export type HttpClient = (request: ApiRequest, accessToken?: string) => Promise<ApiResult>;

/** React Native on Android reports an expired timeout as a network error, so `isOverdue` decides there. */
function toTransportError(error: unknown, isOverdue: boolean): ApiError {
  if (isCancel(error)) return createClientError('canceled');
  const isTimeout = isOverdue || (isAxiosError(error) && error.code === 'ETIMEDOUT');
  return createClientError(isTimeout ? 'timeout' : 'network_error');
}

interface HttpClientOptions {
  getLanguage(): string;
  /** Receives the `Date` header of each response. */
  onServerTime(serverTimeMs: number): void;
}

/** The client sends one request and never rejects. */
export function createHttpClient(
  services: PlatformServices,
  { getLanguage, onServerTime }: HttpClientOptions,
): HttpClient {
  const client = axios.create({
    baseURL: services.apiUrl,
    adapter: services.httpAdapter,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
    validateStatus: null,
  });

  return async (request, accessToken) => {
    const deadlineMs = Date.now() + (request.timeout ?? REQUEST_TIMEOUT_MS);
    try {
      const { status, headers, data } = await client.request<unknown>({
        ...request,
        headers: {
          ...request.headers,
          'Accept-Language': getLanguage(),
          Authorization: accessToken && `Bearer ${accessToken}`,
        },
      });
      const serverTimeMs = Date.parse(String(headers.date));
      if (!Number.isNaN(serverTimeMs)) onServerTime(serverTimeMs);
      if (status < 300) return { data };
      const errorBody = errorBodySchema.safeParse(data).data;
      // Another body comes from a proxy or a captive portal, so its status says nothing about the request.
      return { error: errorBody ? { status, ...errorBody } : createClientError('network_error') };
    } catch (error) {
      return { error: toTransportError(error, Date.now() >= deadlineMs) };
    }
  };
}
