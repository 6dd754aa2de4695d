import { useNavigation, type NavigationState } from '@react-navigation/native';
import { millisecondsInHour } from 'date-fns/constants';
import { useAppStore } from '../../store/hooks';
import { actionInterrupted, type AccountAction } from '../../store/session/interruptedActionSlice';
import { useAuthEntry } from './useAuthEntry';
import { useRunAccountAction } from './useRunAccountAction';

/** Long enough to request a second email link after the first has expired. */
export const INTERRUPTED_ACTION_LIFETIME_MS = millisecondsInHour;

function getOrigin(state: NavigationState | undefined) {
  const route = state?.routes[state.index];
  return (
    route && {
      key: route.key,
      name: route.name,
      params: route.params && { ...route.params },
      isTab: state.type === 'tab',
    }
  );
}

/**
 * The returned function runs `action` at once for a signed-in user. For a guest it stores `action` for
 * `useInterruptedAction`, and opens the form of `useAuthEntry` with the translated sentence `reason`.
 * Every button that opens sign-in calls it, so that the user returns to its screen, also after a restart.
 */
export function useRequireAccount(): (reason?: string, action?: AccountAction) => void {
  const navigation = useNavigation();
  const store = useAppStore();
  const { routeName } = useAuthEntry();
  const runAction = useRunAccountAction();

  return (reason, action) => {
    if (store.getState().session.user) return action && runAction(action);
    const expiresAtMs = Date.now() + INTERRUPTED_ACTION_LIFETIME_MS;
    store.dispatch(actionInterrupted({ action, origin: getOrigin(navigation.getState()), expiresAtMs }));
    navigation.navigate(routeName, { reason });
  };
}
