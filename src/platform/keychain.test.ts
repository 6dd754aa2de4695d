import { nativeModules } from '../../test/nativeModules';
import { keychain } from './keychain';

const { RNKeychainManager } = nativeModules;

it('stores the secret so that it is readable while the phone is locked, without a prompt', async () => {
  await keychain.writeSecret('secret');

  expect(RNKeychainManager.setGenericPasswordForOptions).toHaveBeenCalledWith(
    expect.objectContaining({
      accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
      storage: 'KeystoreAESGCM_NoAuth',
    }),
    expect.any(String),
    'secret',
  );
});

it('writes, reads and removes under one service name', async () => {
  await keychain.writeSecret('secret');
  await keychain.readSecret();
  await keychain.removeSecret();

  const serviceNames = Object.values(RNKeychainManager).map((method) => method.mock.calls[0][0].service);
  expect(serviceNames).toEqual(Array(3).fill('app.paperwick.session'));
});

it.each([
  [{ username: 'session', password: 'secret' }, 'secret'],
  [false, null],
])('reads the native result %j as %j', async (nativeResult, expectedSecret) => {
  RNKeychainManager.getGenericPasswordForOptions.mockResolvedValueOnce(nativeResult);

  expect(await keychain.readSecret()).toBe(expectedSecret);
});
