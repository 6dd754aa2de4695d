import { getLocales, getNumberFormatSettings, getTimeZone } from 'react-native-localize';
import type { DeviceLocale } from '../app/PlatformServices';

export const locale: DeviceLocale = {
  getLanguageTags: () => getLocales().map(({ languageTag }) => languageTag),
  getTimeZone,
  getNumberSeparators: getNumberFormatSettings,
};
