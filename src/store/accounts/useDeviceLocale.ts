import type { Language } from '../../i18n/languages';
import { zTimeZone } from '../../api/generated/zod.gen';
import { useServices } from '../../services/useServices';
import { useAppLanguage } from '../../i18n/useAppLanguage';

/** The account fields that follow the phone. */
export function useDeviceLocale(): { language: Language; timeZone: string } {
  const { locale } = useServices();
  // Android can report an offset such as "GMT+03:00", which the server refuses.
  return { language: useAppLanguage(), timeZone: zTimeZone.catch('UTC').parse(locale.getTimeZone()) };
}
