import { NativeModules } from 'react-native';

// Import this file before the code under test. The libraries' JavaScript then runs for real, argument
// validation included, over fakes of their native modules.

const resolveTo = (value?: unknown) => jest.fn(async () => value);
const createEventMethods = () => ({ addListener: jest.fn(), removeListeners: jest.fn() });

export const nativeModules = {
  NotifeeApiModule: {
    ...createEventMethods(),
    cancelAllNotifications: resolveTo(),
    cancelTriggerNotifications: resolveTo(),
    createChannel: resolveTo(),
    createTriggerNotification: resolveTo(),
    displayNotification: resolveTo(),
    getInitialNotification: resolveTo(null),
    getNotificationSettings: resolveTo({ authorizationStatus: 1 }),
    requestPermission: resolveTo({ authorizationStatus: 1 }),
  },
  RNAsyncStorage: {
    getKeys: resolveTo([]),
    getValues: resolveTo([]),
    removeValues: resolveTo(),
    setValues: resolveTo([]),
  },
  RNBackgroundFetch: { ...createEventMethods(), configure: resolveTo(2), finish: jest.fn() },
  RNBootSplash: { getConstants: () => ({}), hide: resolveTo() },
  RNCDatePicker: { dismiss: resolveTo(true), open: jest.fn() },
  RNCMaterialDatePicker: {},
  RNCMaterialTimePicker: {},
  RNCNetInfo: {
    ...createEventMethods(),
    configure: jest.fn(),
    getCurrentState: resolveTo({ type: 'wifi', isConnected: true }),
  },
  RNCTimePicker: { dismiss: resolveTo(true), open: jest.fn() },
  RNCWebViewModule: { shouldStartLoadWithLockIdentifier: jest.fn() },
  RNDocumentPicker: { pick: jest.fn() },
  RNHapticFeedback: { trigger: jest.fn() },
  RNKeychainManager: {
    getGenericPasswordForOptions: resolveTo(false),
    resetGenericPasswordForOptions: resolveTo(true),
    setGenericPasswordForOptions: resolveTo({}),
  },
  RNLocalize: {
    getLocales: () => [{ languageTag: 'de-DE' }, { languageTag: 'en-GB' }],
    getNumberFormatSettings: () => ({ decimalSeparator: ',', groupingSeparator: '.' }),
    getCurrencies: () => ['EUR', 'GBP'],
    getTimeZone: () => 'Europe/Berlin',
  },
  RNShare: { getConstants: () => ({}), isBase64File: resolveTo(false), open: resolveTo({ success: true }) },
};

Object.assign(NativeModules, nativeModules);

/** Node has Blob but no FileReader. */
globalThis.FileReader = class {
  async readAsDataURL(blob: Blob) {
    this.result = `data:${blob.type};base64,${Buffer.from(await blob.arrayBuffer()).toString('base64')}`;
    this.onload();
  }
};

beforeEach(() => {
  for (const method of Object.values(nativeModules).flatMap(Object.values)) method.mockClear?.();
});

/** React Native has this global, which axios detects as it loads. */
globalThis.XMLHttpRequest = jest.fn();
