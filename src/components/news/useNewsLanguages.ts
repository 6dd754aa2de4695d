import { useTranslation } from 'react-i18next';
import { useGetNewsPreferencesQuery, useUpdateNewsPreferencesMutation } from '../../store/api/newsApi';
import type { Language } from '../../i18n/languages';
import { useAppLanguage } from '../../i18n/useAppLanguage';
import { useAppDispatch, useAppSelector, useCurrentUser } from '../../store/hooks';
import { guestLanguagesChanged } from '../../store/news/newsSlice';
import { showErrorToast, useOnlineGuard } from '../common';

/** The languages that the user reads news in: by default the app's language and English. */
export function useNewsLanguages() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const appLanguage = useAppLanguage();
  const checkOnline = useOnlineGuard();
  const isGuest = useCurrentUser() === null;
  const guestLanguages = useAppSelector((state) => state.news.guestLanguages);
  const { currentData: preferences } = useGetNewsPreferencesQuery(undefined, { skip: isGuest });
  const [updatePreferences] = useUpdateNewsPreferencesMutation();

  async function setLanguages(languages: Language[]) {
    if (isGuest) return void dispatch(guestLanguagesChanged(languages));
    if (!checkOnline(t('news.languages.offline'))) return;
    const { error } = await updatePreferences({ languages });
    if (error) showErrorToast(error, t);
  }

  const chosenLanguages = preferences?.languages ?? guestLanguages;
  return { languages: chosenLanguages ?? [...new Set<Language>([appLanguage, 'en'])], setLanguages };
}
