import type {KeyValueStorage, Secrets} from '../../src/services/storage';

export interface MemoryStorage extends KeyValueStorage {
  values: Map<string, string>;
  /** Makes every write fail, as on a phone with no space left. */
  full: boolean;
}

export function memoryStorage(
  values = new Map<string, string>(),
): MemoryStorage {
  const storage: MemoryStorage = {
    values,
    full: false,
    getAllKeys: async () => [...values.keys()],
    getMany: async keys =>
      Object.fromEntries(keys.map(key => [key, values.get(key) ?? null])),
    async setMany(entries) {
      if (storage.full) {
        throw new Error('The disk is full');
      }
      Object.entries(entries).forEach(([key, value]) => values.set(key, value));
    },
    removeMany: async keys => keys.forEach(key => values.delete(key)),
  };
  return storage;
}

/** A keychain in plain storage. */
export function secretsIn(storage: KeyValueStorage): Secrets {
  return {
    get: async name => (await storage.getMany([name]))[name] ?? undefined,
    set: (name, value) => storage.setMany({[name]: value}),
    remove: name => storage.removeMany([name]),
  };
}
