import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, renderHook } from '@testing-library/react-native';
import { Provider } from 'react-redux';
import { createUser } from '../../../test/factories';
import { createFakeDevice } from '../../../test/fakeDevice';
import { navigationRef } from '../../routes/routes';
import { useRequireAccount } from './useRequireAccount';

const Stack = createNativeStackNavigator();

async function requestAction(user?) {
  const device = createFakeDevice();
  const store = await device.openStore({ user });
  const wrapper = ({ children }) => (
    <Provider store={store}>
      <NavigationContainer ref={navigationRef}>
        <Stack.Navigator>
          <Stack.Screen name="Origin">{() => children}</Stack.Screen>
          <Stack.Screen name="SignIn">{() => null}</Stack.Screen>
        </Stack.Navigator>
      </NavigationContainer>
    </Provider>
  );
  const { result } = renderHook(useRequireAccount, { wrapper });
  const action = jest.fn();
  await act(async () => result.current('Sign in to star Bitcoin.', action));
  return { action, signIn: () => act(() => device.openStore({ user: createUser() })) };
}

const goBack = () => act(async () => navigationRef.goBack());

it('runs the action at once for a signed-in user', async () => {
  const { action } = await requestAction(createUser());

  expect(action).toHaveBeenCalledTimes(1);
});

it('opens Sign in with the reason for a guest', async () => {
  const { action } = await requestAction();

  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: 'SignIn',
    params: { reason: 'Sign in to star Bitcoin.' },
  });
  expect(action).not.toHaveBeenCalled();
});

it('runs the action when the guest comes back signed in', async () => {
  const { action, signIn } = await requestAction();

  await signIn();
  await goBack();

  expect(action).toHaveBeenCalledTimes(1);
});

it('discards the action when the guest closes Sign in, even if they sign in later', async () => {
  const { action, signIn } = await requestAction();

  await goBack();
  await act(async () => navigationRef.navigate('SignIn'));
  await signIn();
  await goBack();

  expect(action).not.toHaveBeenCalled();
});
