import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { QueryStatus } from '@reduxjs/toolkit/query';
import { z } from 'zod';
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

type Entry = z.infer<typeof entriesSchema>[number];

function getLatestEntries(
  queries: RootState['api']['queries'],
  endpointName: string,
  maxCount: number,
): Entry[] {
  return Object.entries(queries)
    .flatMap(([cacheKey, query]) => {
      if (query?.endpointName !== endpointName || query.data === undefined) return [];
      const { originalArgs, data, fulfilledTimeStamp = 0 } = query;
      return { cacheKey, originalArgs, data, fulfilledTimeStamp };
    })
    .sort((first, second) => second.fulfilledTimeStamp - first.fulfilledTimeStamp)
    .slice(0, maxCount);
}

function haveSameData(first: Entry[], second: Entry[]): boolean {
  return first.length === second.length && first.every((entry, index) => entry.data === second[index]?.data);
}

/** Keeps the latest `maxEntryCount` results of `endpoint`, one for each query argument, for offline use. */
export function persistQuery({ name: endpointName }: { name: string }, maxEntryCount = 1): PersistedItem {
  return {
    key: `${CACHE_KEY_PREFIX}query/${endpointName}`,
    version: 1,
    select: createSelector(
      (state: RootState) => state.api.queries,
      (queries) => getLatestEntries(queries, endpointName, maxEntryCount),
      { memoize: lruMemoize, memoizeOptions: { resultEqualityCheck: haveSameData } },
    ),
    restore(state, value) {
      const restoredQueries = entriesSchema.parse(value).map(({ cacheKey, ...entry }) => ({
        [cacheKey]: { ...entry, endpointName, status: QueryStatus.fulfilled },
      }));
      const queries: RootState['api']['queries'] = { ...state.api.queries };
      Object.assign(queries, ...restoredQueries);
      return { ...state, api: { ...state.api, queries } };
    },
  };
}
