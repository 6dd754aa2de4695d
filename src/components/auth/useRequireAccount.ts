import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useAppStore } from '../../store/hooks';
import { useAuthEntry } from './useAuthEntry';

/**
 * The returned function runs `action` at once for a signed-in user. For a guest it opens the form of `useAuthEntry` with the
 * translated sentence `reason`, and runs `action` if the user comes back to this screen signed in.
 */
export function useRequireAccount(): (reason: string, action?: () => void) => void {
  const navigation = useNavigation();
  const store = useAppStore();
  const { routeName } = useAuthEntry();

  return useCallback(
    (reason, action) => {
      const isSignedIn = () => store.getState().session.user !== null;
      if (isSignedIn()) return action?.();
      // The listener belongs to the screen, so it outlives a guest-only component that called this.
      const unsubscribe = navigation.addListener('focus', () => {
        unsubscribe();
        if (isSignedIn()) action?.();
      });
      navigation.navigate(routeName, { reason });
    },
    [navigation, store, routeName],
  );
}
