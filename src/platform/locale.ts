import { getCurrencies, getLocales, getNumberFormatSettings, getTimeZone } from 'react-native-localize';
import type { DeviceLocale } from '../services/PlatformServices';

export const locale: DeviceLocale = {
  getLanguageTags: () => getLocales().map(({ languageTag }) => languageTag),
  getCurrencyCode: () => getCurrencies()[0],
  getTimeZone,
  getNumberSeparators: getNumberFormatSettings,
};
