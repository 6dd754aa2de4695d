import type { PlatformServices } from '../../services/PlatformServices';
import { resolveLanguage } from '../../i18n/languages';
import { languageChanged } from '../preferencesSlice';
import { rootReducer, type RootState } from '../rootReducer';
import { readTokens } from '../session/credentials';
import { isCacheKey } from './cacheItems';
import { restoreItem } from './envelope';
import type { PersistedItem } from './persistedItem';
import { persistedItems } from './persistedItems';

async function restoreItems(services: PlatformServices, items: PersistedItem[], initialState: RootState) {
  let state = initialState;
  await Promise.all(
    items.map(async (item) => {
      try {
        const text = await services.storage.getItem(item.key);
        if (text === null) return;
        const restoredState = restoreItem(item, text, state, services.appVersion);
        // `select` can throw on a record of the wrong shape, and outside this block that would reject `loadState`.
        item.select(restoredState);
        state = restoredState;
      } catch {
        // A parser's message could quote the user's data, so the cause is not reported.
        services.crashReporter.reportError(new Error(`Failed to restore the storage key "${item.key}"`));
      }
    }),
  );
  return state;
}

/** Never rejects: an unreadable item keeps its initial state. */
export async function loadState(services: PlatformServices): Promise<RootState> {
  const defaultState = rootReducer(
    undefined,
    languageChanged(resolveLanguage(services.locale.getLanguageTags())),
  );
  const durableItems = persistedItems.filter(({ key }) => !isCacheKey(key));
  const cacheItems = persistedItems.filter(({ key }) => isCacheKey(key));

  // The session is restored before the cache, which is valid only for the user who wrote it.
  const state = await restoreItems(services, durableItems, defaultState);
  const tokens = await readTokens(services, state.session.user?.id);
  const session = { ...state.session, tokens, user: tokens && state.session.user };
  return restoreItems(services, cacheItems, { ...state, session });
}
