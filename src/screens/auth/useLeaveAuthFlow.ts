import { CommonActions, useNavigation } from '@react-navigation/native';
import { isAuthRoute, type RootRouteParams } from '../../routes/routes';

/** The returned function goes back to the screen that opened the flow, by way of Password if given its params. */
export function useLeaveAuthFlow() {
  const navigation = useNavigation();
  return (passwordParams?: RootRouteParams['Password']) =>
    navigation.dispatch((state) => {
      const routes = [
        ...state.routes.filter((route) => !isAuthRoute(route)),
        ...(passwordParams
          ? [{ key: `Password-${Date.now()}`, name: 'Password', params: passwordParams }]
          : []),
      ];
      return CommonActions.reset({ ...state, index: routes.length - 1, routes });
    });
}
