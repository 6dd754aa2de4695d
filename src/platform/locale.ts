import { getLocales, getNumberFormatSettings, getTimeZone } from 'react-native-localize';
import type { DeviceLocale } from '../services/PlatformServices';

export const locale: DeviceLocale = {
  getLanguageTags: () => getLocales().map(({ languageTag }) => languageTag),
  getTimeZone,
  getNumberSeparators: getNumberFormatSettings,
};
