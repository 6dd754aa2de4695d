import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render } from '@testing-library/react-native';
import { Provider as StoreProvider } from 'react-redux';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { CurrencyProvider } from '../src/app/CurrencyProvider';
import { LanguageProvider } from '../src/app/LanguageProvider';
import { ServicesContext } from '../src/services/useServices';
import { OverlayProvider, ToastHost } from '../src/components/common';
import { DialogHost } from '../src/components/common/DialogHost';
import { createFakeDevice, flushPromises } from './fakeDevice';

const Stack = createNativeStackNavigator();

/**
 * Renders one screen or component with the app's providers, which is faster than renderApp. Options: `device`,
 * `user` and the route's `params`. `onNavigate` receives the `{ name, params }` of each route that it opens.
 */
export async function renderScreen(Screen, { device = createFakeDevice(), params, ...storeOptions } = {}) {
  const store = await device.openStore(storeOptions);
  const { services } = device;
  const onNavigate = jest.fn();
  render(
    <GestureHandlerRootView>
      <ServicesContext value={services}>
        <StoreProvider store={store}>
          <services.SafeAreaProvider>
            <LanguageProvider>
              <CurrencyProvider>
                <OverlayProvider>
                  <NavigationContainer onUnhandledAction={({ payload }) => onNavigate(payload)}>
                    <BottomSheetModalProvider>
                      <Stack.Navigator screenOptions={{ headerShown: false }}>
                        <Stack.Screen name="ScreenUnderTest" component={Screen} initialParams={params} />
                      </Stack.Navigator>
                      <DialogHost />
                    </BottomSheetModalProvider>
                  </NavigationContainer>
                  <ToastHost />
                </OverlayProvider>
              </CurrencyProvider>
            </LanguageProvider>
          </services.SafeAreaProvider>
        </StoreProvider>
      </ServicesContext>
    </GestureHandlerRootView>,
  );
  await act(flushPromises);
  return { device, store, onNavigate };
}
