import { useEffect } from 'react';
import { useGetNewsPreferencesQuery, useUpdateNewsPreferencesMutation } from '../../api/newsApi';
import { useAppDispatch, useAppSelector, useCurrentUser, useIsOnline } from '../../store/hooks';
import { guestLanguagesChanged } from '../../store/news/newsSlice';

/** Moves the news languages that a guest chose to the account they sign in to, unless it has its own. */
export function useGuestLanguageTransfer(): void {
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const isGuest = useCurrentUser() === null;
  const guestLanguages = useAppSelector((state) => state.news.guestLanguages);
  const { currentData: preferences } = useGetNewsPreferencesQuery(undefined, { skip: isGuest });
  const [updatePreferences] = useUpdateNewsPreferencesMutation();

  useEffect(() => {
    if (!preferences || !guestLanguages || !isOnline) return;
    if (preferences.languages === null) void updatePreferences({ languages: guestLanguages });
    dispatch(guestLanguagesChanged(null));
  }, [preferences, guestLanguages, isOnline, updatePreferences, dispatch]);
}
