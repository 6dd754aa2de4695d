import { useIsFocused } from '@react-navigation/native';
import { useIsForeground, useIsOnline } from './hooks';

/** True while the calling screen is focused, the app is in the foreground and the phone is online. */
export function useIsScreenLive(): boolean {
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const isOnline = useIsOnline();
  return isFocused && isForeground && isOnline;
}
