import { useEffect, useRef } from 'react';
import { useGetProfileQuery, useUpdateProfileMutation } from '../api/accountsApi';
import { useCurrentUser, useIsForeground, useIsOnline } from '../hooks';
import { useDeviceLocale } from './useDeviceLocale';

/** A failed update is sent again on the next reconnect or return to the foreground. */
function useLocaleFieldSync(field: 'language' | 'timeZone'): void {
  const [updateProfile] = useUpdateProfileMutation();
  const deviceValue = useDeviceLocale()[field];
  const accountValue = useCurrentUser()?.[field];
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();
  const canSend = isOnline && isForeground && accountValue !== undefined;
  // The update also sets this session's value, so it stays due when another device sets the account's.
  const hasFailedUpdate = useRef(false);

  useEffect(() => {
    if (!canSend || (deviceValue === accountValue && !hasFailedUpdate.current)) return;
    hasFailedUpdate.current = false;
    void updateProfile({ [field]: deviceValue }).then(({ error }) => {
      hasFailedUpdate.current = error !== undefined;
    });
  }, [canSend, field, deviceValue, accountValue, updateProfile]);
}

/** Keeps the stored user current, and the account and this session on the phone's language and time zone. */
export function useProfileSync(): void {
  useGetProfileQuery();
  // Separate requests, so that a time zone unknown to the server cannot block the language.
  useLocaleFieldSync('language');
  useLocaleFieldSync('timeZone');
}
