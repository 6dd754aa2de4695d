import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { QueryStatus, type StartQueryActionCreatorOptions } from '@reduxjs/toolkit/query';
import { z } from 'zod';
import { api, queriesRestored } from '../api/api';
import type { AppThunk } from '../createStore';
import type { RootState } from '../rootReducer';
import { CACHE_KEY_PREFIX } from './cacheItems';
import type { PersistedItem } from './persistedItem';

const entriesSchema = z.array(
  z.object({
    cacheKey: z.string(),
    originalArgs: z.unknown().optional(),
    data: z.unknown(),
    fulfilledTimeStamp: z.number(),
  }),
);

const pagedDataSchema = z.object({ pages: z.array(z.unknown()), pageParams: z.array(z.unknown()) });

type Entry = z.infer<typeof entriesSchema>[number];

type Queries = RootState['api']['queries'];

type SubscribeOptions = Pick<StartQueryActionCreatorOptions, 'subscriptionOptions'> & { forceRefetch: false };

interface QueryEndpoint<Arg> {
  name: string;
  initiate(arg: Arg, options: SubscribeOptions): AppThunk<{ unsubscribe(): void }>;
}

interface PersistQueryOptions<Arg> {
  /** For an infinite query. Later pages are not stored, which bounds the size of the record. */
  maxPageCount?: number;
  /** Selects the query arguments whose results are stored. */
  isIncluded?: (arg: Arg) => boolean;
}

/** This subscription only keeps a result in the cache; a mounted component's subscription refetches it. */
const RETAINING_SUBSCRIPTION: SubscribeOptions = {
  forceRefetch: false,
  subscriptionOptions: { refetchOnFocus: false, refetchOnReconnect: false },
};

/** The results of `endpointName`, newest first. */
function listEntries(queries: Queries, endpointName: string): Entry[] {
  return Object.entries(queries)
    .flatMap(([cacheKey, query]) => {
      if (query?.endpointName !== endpointName || query.data === undefined) return [];
      const { originalArgs, data, fulfilledTimeStamp = 0 } = query;
      return { cacheKey, originalArgs, data, fulfilledTimeStamp };
    })
    .sort((first, second) => second.fulfilledTimeStamp - first.fulfilledTimeStamp);
}

/** Throws when `maxPageCount` is set and an entry has no pages. */
function truncatePages(entries: Entry[], maxPageCount: number | undefined): Entry[] {
  if (maxPageCount === undefined) return entries;
  return entries.map((entry) => {
    const { pages, pageParams } = pagedDataSchema.parse(entry.data);
    const data = { pages: pages.slice(0, maxPageCount), pageParams: pageParams.slice(0, maxPageCount) };
    return { ...entry, data };
  });
}

function haveSameData(first: Entry[], second: Entry[]): boolean {
  return first.length === second.length && first.every((entry, index) => entry.data === second[index]?.data);
}

/** Keeps the latest `maxEntryCount` results of `endpoint`, one for each query argument, for offline use. */
export function persistQuery<Arg>(
  endpoint: QueryEndpoint<Arg>,
  maxEntryCount = 1,
  { maxPageCount, isIncluded = () => true }: PersistQueryOptions<Arg> = {},
): PersistedItem {
  // RTK Query types the arguments in its state as unknown.
  const getArg = (entry: Entry) => entry.originalArgs as Arg;
  const selectEntries = createSelector(
    (state: RootState) => state.api.queries,
    (queries) =>
      listEntries(queries, endpoint.name)
        .filter((entry) => isIncluded(getArg(entry)))
        .slice(0, maxEntryCount),
    { memoize: lruMemoize, memoizeOptions: { resultEqualityCheck: haveSameData } },
  );

  return {
    key: `${CACHE_KEY_PREFIX}query/${endpoint.name}`,
    version: 1,
    select:
      maxPageCount === undefined
        ? selectEntries
        : createSelector(selectEntries, (entries) => truncatePages(entries, maxPageCount)),
    selectRetainedQueries: createSelector(selectEntries, (entries) =>
      entries.map((entry) => ({
        cacheKey: entry.cacheKey,
        createSubscription: () => endpoint.initiate(getArg(entry), RETAINING_SUBSCRIPTION),
      })),
    ),
    restore(state, value) {
      const restoredQueries = truncatePages(entriesSchema.parse(value), maxPageCount).map(
        ({ cacheKey, ...entry }) => ({
          [cacheKey]: { ...entry, endpointName: endpoint.name, status: QueryStatus.fulfilled },
        }),
      );
      const queries: Queries = {};
      Object.assign(queries, ...restoredQueries);
      return { ...state, api: api.reducer(state.api, queriesRestored({ ...state.api, queries })) };
    },
  };
}

/** `persistQuery` for the first page of an infinite query. */
export function persistFirstPage<Arg>(endpoint: QueryEndpoint<Arg>, maxEntryCount?: number): PersistedItem {
  return persistQuery(endpoint, maxEntryCount, { maxPageCount: 1 });
}
