import type { KeyValueStorage } from '../../services/PlatformServices';

/** Marks data that the server can send again. It is removed on sign-out, and when storage is full. */
export const CACHE_KEY_PREFIX = 'cache/';

export function isCacheKey(key: string): boolean {
  return key.startsWith(CACHE_KEY_PREFIX);
}

export async function removeCacheItems(storage: KeyValueStorage): Promise<void> {
  const cacheKeys = (await storage.getAllKeys()).filter(isCacheKey);
  await Promise.all(cacheKeys.map((key) => storage.removeItem(key)));
}

/** Writes data that the server cannot send again. A failure probably means full storage, so it retries without the cache. */
export async function setDurableItem(storage: KeyValueStorage, key: string, value: string): Promise<void> {
  try {
    await storage.setItem(key, value);
  } catch {
    await removeCacheItems(storage);
    await storage.setItem(key, value);
  }
}
