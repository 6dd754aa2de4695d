import { CommonActions, useNavigation, useNavigationState } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useRunAccountAction } from '../components/auth/useRunAccountAction';
import { isAuthRoute, navigationRef } from '../routes/routes';
import { useAppSelector, useAppStore } from '../store/hooks';
import { interruptedActionCleared, type InterruptedAction } from '../store/session/interruptedActionSlice';

/**
 * Runs the action that `useRequireAccount` stored, once, when the user is signed in and has left the auth flow.
 * A guest who leaves that flow discards it. A restart does neither, since the email link may follow.
 */
export function useInterruptedAction(): void {
  const navigation = useNavigation();
  const store = useAppStore();
  const runAction = useRunAccountAction();
  const isSignedIn = useAppSelector((state) => state.session.user !== null);
  const isInAuthFlow = useNavigationState((state) => state.routes.some(isAuthRoute));
  const wasInAuthFlow = useRef(false);

  function restoreOrigin({ key, name, params, isTab }: NonNullable<InterruptedAction['origin']>) {
    if (navigationRef.getCurrentRoute()?.key === key) return;
    navigation.dispatch(
      isTab
        ? CommonActions.navigate('Tabs', { screen: name, params }, { pop: true })
        : CommonActions.navigate(name, params, { pop: true }),
    );
  }

  const settleAction = useEffectEvent(() => {
    const { interruptedAction } = store.getState();
    if (!interruptedAction) return;
    store.dispatch(interruptedActionCleared());
    const { action, origin, expiresAtMs } = interruptedAction;
    if (!isSignedIn || Date.now() >= expiresAtMs) return;
    if (origin) restoreOrigin(origin);
    if (action) runAction(action);
  });

  useEffect(() => {
    if (!isInAuthFlow && (isSignedIn || wasInAuthFlow.current)) settleAction();
    wasInAuthFlow.current = isInAuthFlow;
  }, [isInAuthFlow, isSignedIn]);
}
