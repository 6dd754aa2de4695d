import { nativeModules } from './nativeModules';
import { render, screen } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';

jest.mock('@sentry/react-native', () => ({}));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

it("boots index.js to onboarding in the device's language, with background fetch registered", async () => {
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask');

  require('../index');
  const [appName, getRootComponent] = registerComponent.mock.lastCall;
  const Root = getRootComponent();
  render(<Root />);

  expect(appName).toBe('Paperwick');
  expect(registerHeadlessTask).toHaveBeenCalledWith('BackgroundFetch', expect.any(Function));
  expect(await screen.findByRole('radio', { name: 'Deutsch' })).toBeChecked();
  expect(nativeModules.RNBackgroundFetch.configure).toHaveBeenCalledTimes(1);
  expect(nativeModules.RNBootSplash.hide).toHaveBeenCalled();
});
