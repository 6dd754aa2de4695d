import type { PlatformServices } from '../../app/PlatformServices';
import type { AppStore } from '../createStore';
import { isCacheKey, removeCacheItems } from './cacheItems';
import { serializeItem } from './envelope';
import type { PersistedItem } from './persistedItem';
import { persistedItems } from './persistedItems';

async function writeItem(item: PersistedItem, store: AppStore, { storage, appVersion }: PlatformServices) {
  const write = () => storage.setItem(item.key, serializeItem(item, store.getState(), appVersion));
  try {
    await write();
  } catch {
    if (isCacheKey(item.key)) return;
    // Storage is probably full, and only the cache can be fetched again.
    await removeCacheItems(storage);
    await write();
  }
}

/** Writes each persisted item when it changes. An item has one write in flight; later changes are coalesced. */
export function persistChanges(store: AppStore, services: PlatformServices): void {
  for (const item of persistedItems) {
    let writtenValue = item.select(store.getState());
    let isWriting = false;

    const writeIfChanged = () => {
      if (isWriting) return;
      const value = item.select(store.getState());
      if (value === writtenValue) return;
      writtenValue = value;
      isWriting = true;
      void writeItem(item, store, services)
        .catch((error: unknown) => services.crashReporter.reportError(error))
        .finally(() => {
          isWriting = false;
          writeIfChanged();
        });
    };
    store.subscribe(writeIfChanged);
  }
}
