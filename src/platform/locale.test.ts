import '../../test/nativeModules';
import { locale } from './locale';

it("lists the device's languages in order of preference", () => {
  expect(locale.getLanguageTags()).toEqual(['de-DE', 'en-GB']);
});

it("reads the region's separators", () => {
  expect(locale.getNumberSeparators()).toEqual({ decimalSeparator: ',', groupingSeparator: '.' });
});

it('reads the time zone', () => {
  expect(locale.getTimeZone()).toBe('Europe/Berlin');
});

it("reads the currency of the phone's region", () => {
  expect(locale.getCurrencyCode()).toBe('EUR');
});
