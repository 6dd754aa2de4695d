import { CommonActions, useNavigation } from '@react-navigation/native';
import type { RootRouteParams } from '../../routes/routes';

const AUTH_ROUTE_NAMES: (keyof RootRouteParams)[] = [
  'SignIn',
  'SignUp',
  'LinkSent',
  'RedeemLink',
  'Password',
  'Email',
];

/** The returned function goes back to the screen that opened the flow, by way of Password if given its params. */
export function useLeaveAuthFlow() {
  const navigation = useNavigation();
  return (passwordParams?: RootRouteParams['Password']) =>
    navigation.dispatch((state) => {
      const routes = [
        ...state.routes.filter(({ name }) => !AUTH_ROUTE_NAMES.includes(name)),
        ...(passwordParams
          ? [{ key: `Password-${Date.now()}`, name: 'Password', params: passwordParams }]
          : []),
      ];
      return CommonActions.reset({ ...state, index: routes.length - 1, routes });
    });
}
