import type { KeyValueStorage } from '../../services/PlatformServices';

const getKeyPrefix = (userId: string) => `pendingRequests/${userId}/`;

/** The stored value is the request's id. */
export const getRequestKey = (userId: string, kindName: string) => getKeyPrefix(userId) + kindName;

/** For a deleted account. After a sign-out the requests stay, and are settled at that user's next sign-in. */
export async function removeStoredRequests(storage: KeyValueStorage, userId: string): Promise<void> {
  const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(getKeyPrefix(userId)));
  await Promise.all(keys.map((key) => storage.removeItem(key)));
}
