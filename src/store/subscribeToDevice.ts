import { setupListeners } from '@reduxjs/toolkit/query';
import { AppState, type AppStateStatus } from 'react-native';
import type { PlatformServices, Unsubscribe } from '../services/PlatformServices';
import type { AppStore } from './createStore';
import { connectivityChanged, foregroundChanged, pendingUrlChanged } from './deviceSlice';
import { applySystemLanguage } from './systemLanguageSlice';

/** Mirrors connectivity, foreground state, the system's language and deep links into the store. */
export function subscribeToDevice(store: AppStore, services: PlatformServices): Unsubscribe {
  return setupListeners(store.dispatch, (_dispatch, { onOnline, onOffline, onFocus, onFocusLost }) => {
    function handleConnectivity(isOnline: boolean) {
      if (isOnline === store.getState().device.isOnline) return;
      store.dispatch(connectivityChanged(isOnline));
      store.dispatch(isOnline ? onOnline() : onOffline());
    }

    function handleAppState(status: AppStateStatus) {
      // iOS reports 'inactive' while the app is still visible, such as under a permission prompt.
      const isForeground = status !== 'background';
      if (isForeground === store.getState().device.isForeground) return;
      if (isForeground) store.dispatch(applySystemLanguage());
      store.dispatch(foregroundChanged(isForeground));
      store.dispatch(isForeground ? onFocus() : onFocusLost());
    }

    const handleUrl = (url: string) => store.dispatch(pendingUrlChanged(url));

    store.dispatch(applySystemLanguage());
    handleAppState(AppState.currentState);
    const appStateSubscription = AppState.addEventListener('change', handleAppState);
    const unsubscribeFunctions = [
      () => appStateSubscription.remove(),
      services.connectivity.subscribe(handleConnectivity),
      services.links.subscribe(handleUrl),
      services.notifications.subscribe(handleUrl),
    ];
    return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  });
}
