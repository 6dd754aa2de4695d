import { useEffect } from 'react';
import { useGetProfileQuery, useUpdateProfileMutation } from '../api/accountsApi';
import { useCurrentUser, useIsForeground, useIsOnline } from '../hooks';
import { useDeviceLocale } from './useDeviceLocale';

/**
 * Keeps the stored user current, and the account on this phone's language and time zone. A failed update is sent
 * again on the next reconnect or return to the foreground.
 */
export function useProfileSync(): void {
  useGetProfileQuery();
  const [updateProfile] = useUpdateProfileMutation();
  const user = useCurrentUser();
  const { language, timeZone } = useDeviceLocale();
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();
  const canSend = isOnline && isForeground && user !== null;
  const accountLanguage = user?.language;
  const accountTimeZone = user?.timeZone;

  // Separate requests, so that a time zone unknown to the server cannot block the language.
  useEffect(() => {
    if (canSend && language !== accountLanguage) void updateProfile({ language });
  }, [canSend, language, accountLanguage, updateProfile]);

  useEffect(() => {
    if (canSend && timeZone !== accountTimeZone) void updateProfile({ timeZone });
  }, [canSend, timeZone, accountTimeZone, updateProfile]);
}
