import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import axios from 'axios';
import { Appearance } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import type { PlatformServices } from '../services/PlatformServices';
import { createBackgroundFetch } from './backgroundFetch';
import { createConnectivity } from './connectivity';
import { createCrashReporter } from './crashReporter';
import { DatePicker } from './DatePicker';
import { documentPicker } from './documentPicker';
import { haptics } from './haptics';
import { keychain } from './keychain';
import { links } from './links';
import { locale } from './locale';
import { createNotifications } from './notifications';
import { sharing } from './sharing';
import { TimePicker } from './TimePicker';
import { WebView } from './WebView';

interface BuildConfig {
  apiUrl: string;
  appVersion: string;
  sentryDsn: string | undefined;
}

export function createNativeServices({ apiUrl, appVersion, sentryDsn }: BuildConfig): PlatformServices {
  const crashReporter = createCrashReporter(sentryDsn);
  const storage = createAsyncStorage('paperwick');
  return {
    apiUrl,
    appVersion,
    httpAdapter: axios.getAdapter('xhr'),
    keychain,
    storage,
    connectivity: createConnectivity(),
    links,
    notifications: createNotifications(storage),
    backgroundFetch: createBackgroundFetch(crashReporter),
    haptics,
    crashReporter,
    locale,
    documentPicker,
    sharing,
    splashScreen: { hide: () => void BootSplash.hide({ fade: true }) },
    appearance: Appearance,
    DatePicker,
    TimePicker,
    SafeAreaProvider,
    WebView,
  };
}
