import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type {KeyValueStorage, Secrets} from '../services/storage';

export const recordStorage: KeyValueStorage = createAsyncStorage('records');
export const cacheStorage: KeyValueStorage = createAsyncStorage('cache');

const serviceOf = (name: string): {service: string} => ({
  service: `app.daykeel.${name}`,
});

export const secrets: Secrets = {
  async get(name) {
    const stored = await getGenericPassword(serviceOf(name));
    return stored ? stored.password : undefined;
  },
  async set(name, value) {
    // Background refresh runs while the phone is locked, and no backup may carry the key.
    const options = {
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    };
    if (
      !(await setGenericPassword(name, value, {...serviceOf(name), ...options}))
    ) {
      throw new Error('The keychain did not take the secret');
    }
  },
  async remove(name) {
    await resetGenericPassword(serviceOf(name));
  },
};
