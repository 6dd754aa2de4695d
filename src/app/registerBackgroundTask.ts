import { collectNotifications } from '../store/alerts/collectNotifications';
import { getSharedStore } from '../store/createStore';
import type { PlatformServices } from '../services/PlatformServices';

/** Call this at module scope of the entry point: Android's headless task runs without rendering the app. */
export function registerBackgroundTask(services: PlatformServices): void {
  services.backgroundFetch.register(async () => {
    const store = await getSharedStore(services);
    await store.dispatch(collectNotifications(0));
  });
}
