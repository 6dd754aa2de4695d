import { nativeModules } from '../../test/nativeModules';
import { createNativeServices } from './nativeServices';

jest.mock('@sentry/react-native', () => ({}));

const services = createNativeServices({
  apiUrl: 'https://api.example',
  appVersion: '1.0.0',
  sentryDsn: undefined,
});

it("stores values in the app's own database", async () => {
  await services.storage.setItem('key', 'value');

  expect(nativeModules.RNAsyncStorage.setValues).toHaveBeenCalledWith('paperwick', [
    { key: 'key', value: 'value' },
  ]);
});

it('reads a missing key as null', async () => {
  expect(await services.storage.getItem('key')).toBeNull();
});
