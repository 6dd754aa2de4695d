import { CommonActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { pendingUrlChanged } from '../store/deviceSlice';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { resolveDeepLink } from './deepLinks';

/** Opens each link and notification tap once, on top of the current screen. */
export function useDeepLinks(): void {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const pendingUrl = useAppSelector((state) => state.device.pendingUrl);

  useEffect(() => {
    if (pendingUrl === null) return;
    dispatch(pendingUrlChanged(null));
    const route = resolveDeepLink(pendingUrl);
    if (!route) return;
    navigation.dispatch(
      CommonActions.navigate(route.name, route.params, { pop: ['CoinDetail', 'Tabs'].includes(route.name) }),
    );
  }, [pendingUrl, dispatch, navigation]);
}
