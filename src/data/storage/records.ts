import {compareText, isDefined} from '../../lib/collections';
import type {Instant} from '../../models/time';
import type {Clock} from '../../services/device';
import {createEmitter} from '../emitter';
import {createQueue, loadOnce} from '../tasks';
import {ONLY_KEY, type Collection, type StoredRecord} from './collection';
import type {Vault} from './vault';

/** One record to save, or to delete if it has no value. Made by `saving` and `deleting`. */
export interface RecordChange {
  collection: Collection<unknown>;
  key: string;
  value?: unknown;
  /** Set by sync alone. A local edit is stamped with the clock. */
  changedAt?: Instant;
  isSynced?: boolean;
}

/** The `changedAt` of an erased record, which is removed from storage on the next load. */
const ERASED_AT = 0;

/** Removes a record from this phone without a deletion mark, so other phones keep it. */
export function createErasure(
  collection: Collection<unknown>,
  key: string,
): RecordChange {
  return {collection, key, changedAt: ERASED_AT};
}

export function saving<Value>(
  collection: Collection<Value>,
  value: Value,
): RecordChange {
  return {
    collection,
    key: collection.keyOf(value),
    value: collection.schema.parse(value),
  };
}

export function deleting<Value>(
  collection: Collection<Value>,
  key: string,
): RecordChange {
  return {collection, key};
}

/** What the user owns. A collection is read once, when first asked for. */
export interface Records {
  /** In key order. */
  list<Value>(collection: Collection<Value>): Promise<Value[]>;
  get<Value>(
    collection: Collection<Value>,
    key?: string,
  ): Promise<Value | undefined>;
  put<Value>(collection: Collection<Value>, ...values: Value[]): Promise<void>;
  /** Reads, changes and saves a record with no other change in between. */
  update<Value>(
    collection: Collection<Value>,
    change: (value: Value | undefined) => Value,
    key?: string,
  ): Promise<void>;
  remove<Value>(collection: Collection<Value>, key?: string): Promise<void>;
  /** Makes all of the changes or none. */
  apply(changes: readonly RecordChange[]): Promise<void>;
  /** Like `apply`, with no other change between `buildChanges`'s reads and the write. It must not write itself. */
  runTransaction(
    buildChanges: () => Promise<readonly RecordChange[]>,
  ): Promise<void>;
  /** With their metadata, deletion marks included. */
  listStored<Value>(
    collection: Collection<Value>,
  ): Promise<StoredRecord<Value>[]>;
  /** Called with the names of the collections that changed. */
  subscribe(listener: (collections: string[]) => void): () => void;
}

type Table<Value> = Map<string, StoredRecord<Value>>;

export function createRecords(vault: Vault, clock: Clock): Records {
  const tables = new Map<string, Promise<Table<unknown>>>();
  const enqueue = createQueue();
  const changed = createEmitter<string[]>();

  function loadTable<Value>({
    name,
    version,
    marksDeletions,
    upgrade,
  }: Collection<Value>): Promise<Table<Value>> {
    const upgradeRecord = (
      record: StoredRecord<unknown>,
    ): StoredRecord<unknown> =>
      upgrade && record.version < version && record.value !== undefined
        ? {...record, version, value: upgrade(record.value, record.version)}
        : record;
    return loadOnce(tables, name, async () => {
      const stored = await vault.readAll<StoredRecord<unknown>>(name);
      const obsoleteKeys = stored
        .filter(({value}) => value === undefined)
        .filter(({changedAt}) => !marksDeletions || changedAt === ERASED_AT)
        .map(({key}) => key);
      if (obsoleteKeys.length > 0) {
        await vault.remove(name, obsoleteKeys).catch(() => undefined);
      }
      return new Map(stored.map(record => [record.key, upgradeRecord(record)]));
    }) as Promise<Table<Value>>;
  }

  async function get<Value>(
    collection: Collection<Value>,
    key = ONLY_KEY,
  ): Promise<Value | undefined> {
    return (await loadTable(collection)).get(key)?.value;
  }

  async function commitChanges(
    changes: readonly RecordChange[],
  ): Promise<void> {
    const writes = await Promise.all(
      changes.map(async change => {
        const {collection, key, value, isSynced} = change;
        const table = await loadTable(collection);
        // A later change stays later even if the clock was set back.
        const changedAt =
          change.changedAt ??
          Math.max(clock.now(), (table.get(key)?.changedAt ?? 0) + 1);
        return {
          table,
          folder: collection.name,
          name: key,
          value: {key, version: collection.version, changedAt, value, isSynced},
        };
      }),
    );
    if (writes.length > 0) {
      await vault.write(writes);
      writes.forEach(({table, name, value}) => table.set(name, value));
      changed.emit(writes.map(({folder}) => folder));
    }
  }

  return {
    async list(collection) {
      const records = [...(await loadTable(collection)).values()];
      return records
        .sort((a, b) => compareText(a.key, b.key))
        .map(({value}) => value)
        .filter(isDefined);
    },
    get,
    put: (collection, ...values) =>
      enqueue(() =>
        commitChanges(values.map(value => saving(collection, value))),
      ),
    update: (collection, change, key) =>
      enqueue(async () =>
        commitChanges([saving(collection, change(await get(collection, key)))]),
      ),
    remove: (collection, key = ONLY_KEY) =>
      enqueue(() => commitChanges([deleting(collection, key)])),
    apply: changes => enqueue(() => commitChanges(changes)),
    runTransaction: buildChanges =>
      enqueue(async () => commitChanges(await buildChanges())),
    async listStored(collection) {
      const records = [...(await loadTable(collection)).values()];
      return records.filter(({changedAt}) => changedAt !== ERASED_AT);
    },
    subscribe: changed.subscribe,
  };
}
