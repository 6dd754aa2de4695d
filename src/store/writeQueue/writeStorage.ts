import type { KeyValueStorage, PlatformServices } from '../../services/PlatformServices';
import { setDurableItem } from '../persistence/cacheItems';
import { parseStoredWrite, serializeWrite, type QueuedWrite } from './queuedWrite';

// A key for each write: adding or removing one is atomic, and a damaged record affects no other.
const getKeyPrefix = (userId: string) => `writeQueue/${userId}/`;

async function listKeys(storage: KeyValueStorage, userId: string): Promise<string[]> {
  return (await storage.getAllKeys()).filter((key) => key.startsWith(getKeyPrefix(userId)));
}

export function storeWrite(storage: KeyValueStorage, userId: string, write: QueuedWrite): Promise<void> {
  return setDurableItem(storage, getKeyPrefix(userId) + write.id, serializeWrite(write));
}

export function removeStoredWrite(storage: KeyValueStorage, userId: string, writeId: string): Promise<void> {
  return storage.removeItem(getKeyPrefix(userId) + writeId);
}

/** For a deleted account. After a sign-out or an expiry the writes stay, and are sent at that user's next sign-in. */
export async function removeStoredWrites(storage: KeyValueStorage, userId: string): Promise<void> {
  await Promise.all((await listKeys(storage, userId)).map((key) => storage.removeItem(key)));
}

/** An unreadable record is skipped and left in storage, where a later release may be able to read it. */
export async function readStoredWrites(
  { storage, crashReporter }: PlatformServices,
  userId: string,
): Promise<QueuedWrite[]> {
  const texts = await Promise.all((await listKeys(storage, userId)).map((key) => storage.getItem(key)));
  return texts.flatMap((text) => {
    try {
      return text === null ? [] : parseStoredWrite(text);
    } catch {
      // A parser's message could quote the user's data, so the cause is not reported.
      crashReporter.reportError(new Error('Failed to parse a stored write'));
      return [];
    }
  });
}
