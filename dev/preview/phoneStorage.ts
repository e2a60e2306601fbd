import {
  createAsyncStorage,
  type AsyncStorage,
} from '@react-native-async-storage/async-storage';
import {memoize} from '../../src/lib/memoize';

export interface PhoneStorage {
  open(name: string): AsyncStorage;
  erase(): Promise<void>;
}

/** The databases of one phone, apart from every other's. */
export function phoneStorage(phoneId: string): PhoneStorage {
  const prefix = `daykeel/${phoneId}/`;
  return {
    open: memoize((name: string) => createAsyncStorage(prefix + name)),
    async erase() {
      for (const {name} of await indexedDB.databases()) {
        if (name?.startsWith(prefix)) {
          await createAsyncStorage(name).clear();
        }
      }
    },
  };
}
