import { createAction } from '@reduxjs/toolkit';
import {
  createApi,
  type BaseQueryFn,
  type CombinedState,
  type EndpointDefinitions,
} from '@reduxjs/toolkit/query/react';
import { secondsInDay } from 'date-fns/constants';
import type { ThunkDependencies } from '../createStore';
import { createClientError, type ApiError } from '../../api/apiError';
import type { ApiRequest } from '../../api/httpClient';

const baseQuery: BaseQueryFn<ApiRequest, unknown, ApiError> = (request, { extra, signal }) =>
  // RTK Query types the thunk middleware's extra argument as unknown.
  (extra as ThunkDependencies).sendRequest({ ...request, signal });

export const queriesRestored =
  createAction<CombinedState<EndpointDefinitions, string, 'api'>>('queriesRestored');

/** Each area adds its endpoints with `injectEndpoints`. */
export const api = createApi({
  baseQuery,
  endpoints: () => ({}),
  // Only tags that cross areas; an area adds its own with `enhanceEndpoints`.
  tagTypes: ['Me', 'Progress'],
  catchSchemaFailure: () => createClientError('invalid_response'),
  extractRehydrationInfo: (action) => (queriesRestored.match(action) ? action.payload : undefined),
  // A screen shows cached data at once, also offline, and refreshes it in the background.
  keepUnusedDataFor: secondsInDay,
  refetchOnMountOrArgChange: true,
  refetchOnFocus: true,
  refetchOnReconnect: true,
});
