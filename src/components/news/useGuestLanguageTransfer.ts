import { useEffect } from 'react';
import { useLazyGetNewsPreferencesQuery, useUpdateNewsPreferencesMutation } from '../../store/api/newsApi';
import { useAppDispatch, useAppSelector, useCurrentUser, useIsOnline } from '../../store/hooks';
import { guestLanguagesChanged } from '../../store/news/newsSlice';

/** Moves the news languages that a guest chose to the account they sign in to, unless it has its own. */
export function useGuestLanguageTransfer(): void {
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const isGuest = useCurrentUser() === null;
  const guestLanguages = useAppSelector((state) => state.news.guestLanguages);
  const [fetchPreferences] = useLazyGetNewsPreferencesQuery();
  const [updatePreferences] = useUpdateNewsPreferencesMutation();

  useEffect(() => {
    async function transferLanguages() {
      const preferences = await fetchPreferences().unwrap();
      if (preferences.languages === null) await updatePreferences({ languages: guestLanguages }).unwrap();
      dispatch(guestLanguagesChanged(null));
    }
    // After a failure the guest's languages stay in effect, and the next connection or start tries again.
    if (!isGuest && guestLanguages && isOnline) transferLanguages().catch(() => undefined);
  }, [isGuest, guestLanguages, isOnline, fetchPreferences, updatePreferences, dispatch]);
}
