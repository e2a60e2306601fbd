import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {Platform} from 'react-native';
import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import {createBatchedStorage} from '../data/storage/batchedStorage';
import type {KeyValueStorage, Secrets} from '../services/storage';

/** AsyncStorage binds one SQL variable per key, and SQLite rejects a statement with more than this. */
const MAX_KEY_COUNT =
  Platform.OS === 'android' && Platform.Version < 31 ? 999 : 32_766;

function openStorage(name: string): KeyValueStorage {
  return createBatchedStorage(createAsyncStorage(name), MAX_KEY_COUNT);
}

export const recordStorage = openStorage('records');
export const cacheStorage = openStorage('cache');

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
