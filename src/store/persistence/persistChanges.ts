import type { PlatformServices, Unsubscribe } from '../../services/PlatformServices';
import type { AppStore } from '../createStore';
import { isCacheKey, setDurableItem } from './cacheItems';
import { serializeItem } from './envelope';
import type { PersistedItem } from './persistedItem';
import { persistedItems } from './persistedItems';

async function writeItem(item: PersistedItem, store: AppStore, { storage, appVersion }: PlatformServices) {
  const value = serializeItem(item, store.getState(), appVersion);
  if (isCacheKey(item.key)) await storage.setItem(item.key, value).catch(() => undefined);
  else await setDurableItem(storage, item.key, value);
}

/** Writes each persisted item when it changes. An item has one write in flight; later changes are coalesced. */
export function persistChanges(store: AppStore, services: PlatformServices): Unsubscribe {
  const unsubscribeFunctions = persistedItems.map((item) => {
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
    return store.subscribe(writeIfChanged);
  });
  return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
}
