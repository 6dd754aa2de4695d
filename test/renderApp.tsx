import { CommonActions } from '@react-navigation/native';
import { act, render, waitFor } from '@testing-library/react-native';
import { PaperwickApp } from '../src/app/PaperwickApp';
import { navigationRef } from '../src/routes/routes';
import { createFakeDevice, flushPromises } from './fakeDevice';

export async function navigate(name: string, params?: object) {
  await act(async () => {
    navigationRef.dispatch(CommonActions.navigate(name, params));
    await flushPromises();
  });
}

export const getCurrentRoute = () => navigationRef.getCurrentRoute();

/** Renders the whole app. Options: `device`, `user` (a guest without one), `launchUrl` and `isOnboardingComplete`. */
export async function renderApp({ device = createFakeDevice(), launchUrl, ...storeOptions } = {}) {
  const store = await device.openStore(storeOptions);
  render(<PaperwickApp services={device.services} launchUrl={launchUrl} />);
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
  await act(flushPromises);
  return { device, store };
}
