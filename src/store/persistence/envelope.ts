import { z } from 'zod';
import type { RootState } from '../rootReducer';
import { isCacheKey } from './cacheItems';
import type { PersistedItem } from './persistedItem';

const envelopeSchema = z.object({
  version: z.number(),
  appVersion: z.string(),
  userId: z.string().nullable(),
  value: z.unknown(),
});

export function serializeItem(item: PersistedItem, state: RootState, appVersion: string): string {
  const userId = isCacheKey(item.key) ? (state.session.user?.id ?? null) : null;
  return JSON.stringify({ version: item.version, appVersion, userId, value: item.select(state) });
}

/** Returns `state` with the item restored, or unchanged when `text` is an unusable cache. Throws when it is corrupt. */
export function restoreItem(
  item: PersistedItem,
  text: string,
  state: RootState,
  appVersion: string,
): RootState {
  const envelope = envelopeSchema.parse(JSON.parse(text));
  // The process can end between a sign-out and the removal of that user's cache.
  const isOtherUser = envelope.userId !== null && envelope.userId !== state.session.user?.id;
  const isOutdated = envelope.version !== item.version || envelope.appVersion !== appVersion;
  if (isCacheKey(item.key) && (isOtherUser || (isOutdated && !item.survivesUpdate))) return state;
  return item.restore(state, envelope.value);
}
