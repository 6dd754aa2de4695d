import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import type { ThunkDependencies } from '../store/createStore';
import { createClientError, type ApiError } from './apiError';
import type { ApiRequest } from './httpClient';

const SECONDS_PER_DAY = 86_400;

const baseQuery: BaseQueryFn<ApiRequest, unknown, ApiError> = (request, { extra, signal }) =>
  // RTK Query types the thunk middleware's extra argument as unknown.
  (extra as ThunkDependencies).sendRequest({ ...request, signal });

/** Each area adds its endpoints with `injectEndpoints`. */
export const api = createApi({
  baseQuery,
  endpoints: () => ({}),
  // Only tags that cross areas; an area adds its own with `enhanceEndpoints`.
  tagTypes: ['Me', 'Progress'],
  catchSchemaFailure: () => createClientError('invalid_response'),
  // A screen shows cached data at once, also offline, and refreshes it in the background.
  keepUnusedDataFor: SECONDS_PER_DAY,
  refetchOnMountOrArgChange: true,
  refetchOnFocus: true,
  refetchOnReconnect: true,
});
