import {
  configureStore,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { api } from './api/api';
import { createHttpClient } from '../api/httpClient';
import { createSessionClient, type SessionClient } from './api/sessionClient';
import type { PlatformServices } from '../services/PlatformServices';
import { serverTimeReceived } from './deviceSlice';
import { loadState } from './persistence/loadState';
import { persistChanges } from './persistence/persistChanges';
import { retainQueries } from './persistence/retainQueries';
import { rootReducer, type RootState } from './rootReducer';
import { subscribeToDevice } from './subscribeToDevice';

export interface ThunkDependencies {
  services: PlatformServices;
  sendRequest: SessionClient;
}

export type AppDispatch = ThunkDispatch<RootState, ThunkDependencies, UnknownAction>;
export type AppStore = Omit<Store<RootState>, 'dispatch'> & { dispatch: AppDispatch };
export type AppThunk<Result = void> = ThunkAction<Result, RootState, ThunkDependencies, UnknownAction>;

type DisposableStore = AppStore & {
  /** Ends the store's subscriptions and cache timers, and leaves the storage as it is. */
  dispose(): void;
};

/** Resolves once the persisted state is loaded. */
async function createStore(services: PlatformServices): Promise<DisposableStore> {
  const extraArgument: ThunkDependencies = { services, sendRequest: (request) => sessionClient(request) };
  const store: AppStore = configureStore({
    reducer: rootReducer,
    preloadedState: await loadState(services),
    middleware: (getDefaultMiddleware) =>
      // Both checks would traverse the 1,000 coins on every action of a debug build.
      getDefaultMiddleware({
        thunk: { extraArgument },
        immutableCheck: false,
        serializableCheck: false,
      }).concat(api.middleware),
    // The default defers subscribers, persistence among them, to a frame, and none is drawn in the background.
    enhancers: (getDefaultEnhancers) => getDefaultEnhancers({ autoBatch: { type: 'tick' } }),
    devTools: false,
  });
  const httpClient = createHttpClient(services, {
    getLanguage: () => store.getState().preferences.language,
    onServerTime: (serverTimeMs) =>
      store.dispatch(serverTimeReceived({ serverTimeMs, deviceTimeMs: Date.now() })),
  });
  const sessionClient = createSessionClient(httpClient, store);
  retainQueries(store);
  const stopPersistence = persistChanges(store, services);
  const unsubscribeFromDevice = subscribeToDevice(store, services);
  return {
    ...store,
    dispose() {
      stopPersistence();
      unsubscribeFromDevice();
      store.dispatch(api.util.resetApiState());
    },
  };
}

const storesByServices = new WeakMap<PlatformServices, Promise<DisposableStore>>();

/** The UI and the background task share one store, because a second one would reuse rotated refresh tokens. */
export function getSharedStore(services: PlatformServices): Promise<DisposableStore> {
  const store = storesByServices.get(services) ?? createStore(services);
  storesByServices.set(services, store);
  return store;
}
