import { useLayoutEffect, useState, type PropsWithChildren } from 'react';
import { I18nextProvider } from 'react-i18next';
import { createI18n } from '../i18n/createI18n';
import { useAppSelector } from '../store/hooks';

/** Keeps i18next on the language of the stored preferences. */
export function LanguageProvider({ children }: PropsWithChildren) {
  const language = useAppSelector((state) => state.preferences.language);
  const [i18n] = useState(() => createI18n(language));

  useLayoutEffect(() => {
    if (i18n.language !== language) void i18n.changeLanguage(language);
  }, [i18n, language]);

  return <I18nextProvider i18n={i18n}>{children}</I18nextProvider>;
}
