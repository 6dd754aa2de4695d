import { version } from '../../package.json';
import type { DeviceLocale, PlatformServices } from '../../src/services/PlatformServices';
import { DatePicker, TimePicker } from './pickers';
import { documentPicker, sharing } from './files';
import { links } from './links';
import { connectivity, httpAdapter } from './network';
import { notifications } from './notifications';
import { SafeAreaProvider } from './SafeAreaProvider';
import { keychain, storage } from './storage';
import { WebView } from './WebView';

/** A browser does not report its region's currency. */
const CURRENCY_CODES_BY_REGION: Record<string, string> = {
  ...Object.fromEntries(
    ['AT', 'BE', 'DE', 'ES', 'FR', 'IE', 'IT', 'NL', 'PT'].map((region) => [region, 'EUR']),
  ),
  AU: 'AUD',
  BR: 'BRL',
  CA: 'CAD',
  CH: 'CHF',
  GB: 'GBP',
  MX: 'MXN',
  TR: 'TRY',
  US: 'USD',
};

const locale: DeviceLocale = {
  getCurrencyCode: () =>
    CURRENCY_CODES_BY_REGION[new Intl.Locale(navigator.language).maximize().region ?? ''],
  getLanguageTags: () => [...navigator.languages],
  getTimeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
  getNumberSeparators() {
    const parts = new Intl.NumberFormat(navigator.language).formatToParts(10_000.5);
    const findPart = (type: string) => parts.find((part) => part.type === type)?.value ?? '';
    return { decimalSeparator: findPart('decimal'), groupingSeparator: findPart('group') };
  },
};

const doNothing = () => undefined;

export const browserServices: PlatformServices = {
  // Vite proxies the API.
  apiUrl: location.origin,
  appVersion: version,
  httpAdapter,
  keychain,
  storage,
  connectivity,
  links,
  notifications,
  backgroundFetch: { register: doNothing, schedule: doNothing },
  haptics: { trigger: doNothing },
  crashReporter: { reportError: (error) => window.reportError(error) },
  locale,
  documentPicker,
  sharing,
  splashScreen: { hide: doNothing },
  appearance: {
    setColorScheme(colorScheme) {
      document.documentElement.style.colorScheme = colorScheme === 'unspecified' ? 'light dark' : colorScheme;
    },
  },
  DatePicker,
  TimePicker,
  SafeAreaProvider,
  WebView,
};
