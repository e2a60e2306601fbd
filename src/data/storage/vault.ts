import {isDefined} from '../../lib/collections';
import {memoize} from '../../lib/memoize';
import type {KeyValueStorage} from '../../services/storage';
import type {Cipher} from './cipher';

export interface VaultItem {
  folder: string;
  name: string;
  value: unknown;
}

/** Named JSON values in folders. Storage sees neither the names nor the values. */
export interface Vault {
  /** In the order asked. A value that is missing or damaged is `undefined`. */
  read<Value>(
    folder: string,
    names: readonly string[],
  ): Promise<(Value | undefined)[]>;
  readAll<Value>(folder: string): Promise<Value[]>;
  /** Writes all of them or none. */
  write(items: readonly VaultItem[]): Promise<void>;
  remove(folder: string, names: readonly string[]): Promise<void>;
}

/** `area` starts every key, and ends in the version of this layout. */
export function createVault(
  storage: KeyValueStorage,
  cipher: Cipher,
  area: string,
): Vault {
  const prefixOf = memoize(
    (folder: string) => `${area}/${cipher.alias(folder)}/`,
  );
  const keyOf = (folder: string, name: string): string =>
    prefixOf(folder) + cipher.alias(`${folder}/${name}`);

  async function readKeys<Value>(
    keys: string[],
  ): Promise<(Value | undefined)[]> {
    const stored = keys.length > 0 ? await storage.getMany(keys) : {};
    return keys.map(key => {
      const sealed = stored[key];
      return sealed ? (cipher.open(sealed) as Value | undefined) : undefined;
    });
  }

  return {
    read: (folder, names) => readKeys(names.map(name => keyOf(folder, name))),
    async readAll<Value>(folder: string): Promise<Value[]> {
      const prefix = prefixOf(folder);
      const keys = (await storage.getAllKeys()).filter(key =>
        key.startsWith(prefix),
      );
      return (await readKeys<Value>(keys)).filter(isDefined);
    },
    write: items =>
      storage.setMany(
        Object.fromEntries(
          items.map(({folder, name, value}) => [
            keyOf(folder, name),
            cipher.seal(value),
          ]),
        ),
      ),
    remove: (folder, names) =>
      storage.removeMany(names.map(name => keyOf(folder, name))),
  };
}
