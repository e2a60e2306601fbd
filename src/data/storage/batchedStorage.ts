import {chunk} from '../../lib/collections';
import type {KeyValueStorage} from '../../services/storage';

/** Passes at most `maxKeyCount` keys to each call of `storage`. */
export function createBatchedStorage(
  storage: KeyValueStorage,
  maxKeyCount: number,
): KeyValueStorage {
  return {
    getAllKeys: () => storage.getAllKeys(),
    async getMany(keys) {
      const values: Record<string, string | null> = {};
      for (const batch of chunk(keys, maxKeyCount)) {
        Object.assign(values, await storage.getMany(batch));
      }
      return values;
    },
    async setMany(entries) {
      for (const batch of chunk(Object.entries(entries), maxKeyCount)) {
        await storage.setMany(Object.fromEntries(batch));
      }
    },
    async removeMany(keys) {
      for (const batch of chunk(keys, maxKeyCount)) {
        await storage.removeMany(batch);
      }
    },
  };
}
