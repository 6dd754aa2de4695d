import type { Keychain, KeyValueStorage } from '../../src/services/PlatformServices';

const KEYCHAIN_KEY = 'keychain';
const APP_KEY_PREFIX = 'app:';

export const keychain: Keychain = {
  readSecret: async () => localStorage.getItem(KEYCHAIN_KEY),
  writeSecret: async (secret) => localStorage.setItem(KEYCHAIN_KEY, secret),
  removeSecret: async () => localStorage.removeItem(KEYCHAIN_KEY),
};

export const storage: KeyValueStorage = {
  getItem: async (key) => localStorage.getItem(APP_KEY_PREFIX + key),
  setItem: async (key, value) => localStorage.setItem(APP_KEY_PREFIX + key, value),
  removeItem: async (key) => localStorage.removeItem(APP_KEY_PREFIX + key),
  getAllKeys: async () =>
    Object.keys(localStorage)
      .filter((key) => key.startsWith(APP_KEY_PREFIX))
      .map((key) => key.slice(APP_KEY_PREFIX.length)),
};
