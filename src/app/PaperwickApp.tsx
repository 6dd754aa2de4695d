import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { Provider as StoreProvider } from 'react-redux';
import { getSharedStore, type AppStore } from '../store/createStore';
import { pendingUrlChanged } from '../store/deviceSlice';
import { CrashBoundary } from './CrashBoundary';
import { CurrencyProvider } from './CurrencyProvider';
import { LanguageProvider } from './LanguageProvider';
import { NavigationRoot } from './NavigationRoot';
import { ThemeProvider } from './ThemeProvider';
import type { DeepLinkSource, PlatformServices } from '../services/PlatformServices';
import { ServicesContext } from '../services/useServices';

type PaperwickAppProps = {
  services: PlatformServices;
  /** The link that opened the app's scene on iOS, where `links.getInitialUrl` does not report it. */
  launchUrl?: string;
};

async function loadStoreWithLaunchUrl({ services, launchUrl }: PaperwickAppProps): Promise<AppStore> {
  // A rejection must not keep the app on its splash screen.
  const readInitialUrl = (source: DeepLinkSource) =>
    source.getInitialUrl().catch((error: unknown) => {
      services.crashReporter.reportError(error);
      return null;
    });
  const [store, linkUrl, notificationUrl] = await Promise.all([
    getSharedStore(services),
    readInitialUrl(services.links),
    readInitialUrl(services.notifications),
  ]);
  const url = launchUrl ?? linkUrl ?? notificationUrl;
  if (url) store.dispatch(pendingUrlChanged(url));
  return store;
}

export function PaperwickApp({ services, launchUrl }: PaperwickAppProps) {
  const [store, setStore] = useState<AppStore>();

  useEffect(() => {
    void loadStoreWithLaunchUrl({ services, launchUrl }).then(setStore);
  }, [services, launchUrl]);

  useEffect(() => services.backgroundFetch.schedule(), [services]);

  useEffect(() => {
    if (store) services.splashScreen.hide();
  }, [store, services]);

  return (
    <GestureHandlerRootView>
      {store && (
        <ServicesContext value={services}>
          <StoreProvider store={store}>
            <services.SafeAreaProvider>
              <KeyboardProvider>
                <ThemeProvider>
                  <LanguageProvider>
                    <CurrencyProvider>
                      <CrashBoundary>
                        <NavigationRoot />
                      </CrashBoundary>
                    </CurrencyProvider>
                  </LanguageProvider>
                </ThemeProvider>
              </KeyboardProvider>
            </services.SafeAreaProvider>
          </StoreProvider>
        </ServicesContext>
      )}
    </GestureHandlerRootView>
  );
}
