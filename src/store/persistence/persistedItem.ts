import type { z } from 'zod';
import type { AppThunk } from '../createStore';
import type { RootState } from '../rootReducer';
import { CACHE_KEY_PREFIX } from './cacheItems';

/** A part of the state that is stored under a key of its own, so that it fails independently of the others. */
export interface PersistedItem {
  key: string;
  /**
   * A cache item is ignored when stored with another version, or by another release. Any other item is always
   * restored, so `restore` must accept the value of every earlier version.
   */
  version: number;
  /** Restores this cache item after an update too, so `restore` must accept every earlier version. */
  survivesUpdate?: boolean;
  /** The value is written when its reference changes. */
  select(state: RootState): unknown;
  /** Throws when `value` has the wrong shape. */
  restore(state: RootState, value: unknown): RootState;
  /** The query results in the value of `select`, which `retainQueries` keeps in the cache. */
  selectRetainedQueries?(state: RootState): RetainedQuery[];
}

interface RetainedQuery {
  cacheKey: string;
  createSubscription: () => AppThunk<{ unsubscribe(): void }>;
}

interface SliceOptions<State> {
  version: number;
  schema: z.ZodType<State>;
  /** See CACHE_KEY_PREFIX. */
  isCache: boolean;
}

export function persistSlice<Name extends keyof RootState>(
  name: Name,
  { version, schema, isCache }: SliceOptions<RootState[Name]>,
): PersistedItem {
  return {
    key: isCache ? CACHE_KEY_PREFIX + name : name,
    version,
    select: (state) => state[name],
    restore: (state, value) => ({ ...state, [name]: schema.parse(value) }),
  };
}
