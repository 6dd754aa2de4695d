import { View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import type { PlatformServices } from '../src/services/PlatformServices';

const SAFE_AREA_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, bottom: 34, left: 0, right: 0 },
};

/** Tests call `emit` to simulate a system event. */
function createEventSource() {
  const listeners = new Set<(event: unknown) => void>();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emit: (event) => listeners.forEach((listener) => listener(event)),
  };
}

/** `device` holds what outlives the process. Every method is a Jest mock that a test can override. */
export function createFakeServices(device) {
  const connectivityEvents = createEventSource();
  return {
    apiUrl: 'https://api.paperwick.test',
    appVersion: '1.0.0',
    httpAdapter: device.api.adapter,
    keychain: {
      readSecret: jest.fn(async () => device.secret),
      writeSecret: jest.fn(async (secret) => void (device.secret = secret)),
      removeSecret: jest.fn(async () => void (device.secret = null)),
    },
    storage: {
      getItem: jest.fn(async (key) => device.storedItems.get(key) ?? null),
      setItem: jest.fn(async (key, value) => void device.storedItems.set(key, value)),
      removeItem: jest.fn(async (key) => void device.storedItems.delete(key)),
      getAllKeys: jest.fn(async () => [...device.storedItems.keys()]),
    },
    connectivity: {
      ...connectivityEvents,
      subscribe(listener) {
        listener(device.isOnline);
        return connectivityEvents.subscribe(listener);
      },
    },
    links: {
      ...createEventSource(),
      getInitialUrl: jest.fn(async () => null),
      openExternalUrl: jest.fn(async () => undefined),
      openSystemSettings: jest.fn(async () => undefined),
    },
    notifications: {
      ...createEventSource(),
      getInitialUrl: jest.fn(async () => null),
      getPermission: jest.fn(async () => device.notificationPermission),
      requestPermission: jest.fn(async () => {
        if (device.notificationPermission === 'undetermined') device.notificationPermission = 'granted';
        return device.notificationPermission;
      }),
      display: jest.fn(async () => undefined),
      replaceScheduled: jest.fn(async () => undefined),
      cancelAll: jest.fn(async () => undefined),
    },
    backgroundFetch: { register: jest.fn(), schedule: jest.fn() },
    haptics: { trigger: jest.fn() },
    crashReporter: { reportError: jest.fn() },
    locale: {
      getLanguageTags: jest.fn(() => device.languageTags),
      getCurrencyCode: jest.fn((): string | undefined => 'USD'),
      getTimeZone: jest.fn(() => 'Europe/London'),
      getNumberSeparators: jest.fn(() => ({ decimalSeparator: '.', groupingSeparator: ',' })),
    },
    documentPicker: { pickCsvDocument: jest.fn(async () => null) },
    sharing: { shareLink: jest.fn(async () => undefined), shareCsvFile: jest.fn(async () => undefined) },
    splashScreen: { hide: jest.fn() },
    appearance: { setColorScheme: jest.fn() },
    // fireEvent(screen.getByTestId('date-picker'), 'confirm', '2026-03-10') calls onConfirm; likewise for the web view.
    DatePicker: (props) => <View testID="date-picker" {...props} />,
    TimePicker: (props) => <View testID="time-picker" {...props} />,
    WebView: (props) => <View testID="web-view" {...props} />,
    SafeAreaProvider: (props) => <SafeAreaProvider initialMetrics={SAFE_AREA_METRICS} {...props} />,
  } satisfies PlatformServices;
}
