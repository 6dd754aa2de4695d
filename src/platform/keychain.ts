import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { Keychain } from '../services/PlatformServices';

const SERVICE = 'app.paperwick.session';

export const keychain: Keychain = {
  async readSecret() {
    const credentials = await getGenericPassword({ service: SERVICE });
    return credentials ? credentials.password : null;
  },
  async writeSecret(secret) {
    await setGenericPassword('session', secret, {
      service: SERVICE,
      // Background fetch reads the tokens while the phone is locked, and a backup must not carry them.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
  },
  async removeSecret() {
    await resetGenericPassword({ service: SERVICE });
  },
};
