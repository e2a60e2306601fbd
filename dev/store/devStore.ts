import {unique} from '../../src/lib/collections';
import type {Instant} from '../../src/models/time';
import type {
  ChangeCursor,
  HealthStoreBridge,
  NewRow,
  StoreChange,
} from '../../src/services/healthStore';
import {createAccess} from './access';
import {changesSince} from './changes';
import {
  admit,
  DEFAULT_CONDITIONS,
  storeError,
  type StoreConditions,
} from './conditions';
import {createContents} from './contents';
import {additions, deletions} from './lateChanges';
import type {SourceData} from './memorySource';
import {acceptRow, deleteRows, writeRows} from './ownEntries';
import {sampleReads} from './sampleReads';
import {
  loadState,
  saveState,
  type Change,
  type KeyValueStore,
} from './savedState';
import type {HealthSource} from './source';
import {metered, type Traffic} from './traffic';
import {workoutReads} from './workoutReads';

export type {StoreConditions};

export interface DevStoreOptions {
  source: HealthSource;
  now: () => Instant;
  conditions?: Partial<StoreConditions>;
  /** Keeps what the app wrote and asked for. */
  saved?: KeyValueStore;
}

export interface DevStore {
  bridge: HealthStoreBridge;
  conditions: Readonly<StoreConditions>;
  set(patch: Partial<StoreConditions>): void;
  /** As another app that syncs late. */
  add(data: Omit<SourceData, 'person'>): void;
  /** As another app that deletes its samples or workouts. */
  remove(ids: string[]): void;
  traffic: Traffic;
}

/** A health store that answers as HealthKit or Health Connect would. */
export async function createDevStore(
  options: DevStoreOptions,
): Promise<DevStore> {
  const {source, now, saved} = options;
  const conditions = {...DEFAULT_CONDITIONS};
  const state = await loadState(saved);
  const access = createAccess(conditions, state.requested, now);
  const contents = createContents(source, conditions, access, now);
  const lateChanges: Change[] = [];
  const parts = {conditions, access, contents, state, lateChanges, now};
  const samples = sampleReads(parts);
  const workouts = workoutReads(parts);
  const traffic = {calls: 0, rows: 0, bytes: 0, ms: 0};
  const listeners = new Set<(change: StoreChange) => void>();
  let observed: string[] = [];

  function set(patch: Partial<StoreConditions>): void {
    if (patch.historyLimited && !conditions.historyLimited) {
      access.restartHistory();
    }
    const given = Object.entries<unknown>(patch).filter(
      ([, value]) => value !== undefined,
    );
    Object.assign(conditions, Object.fromEntries(given));
  }

  function record(log: Change[], changes: Change[]): void {
    changes.forEach(change => log.push(change));
    const types = unique(changes.map(change => change.type)).filter(type =>
      observed.includes(type),
    );
    if (conditions.platform === 'ios' && types.length > 0) {
      queueMicrotask(() => listeners.forEach(listener => listener({types})));
    }
  }

  function call<Args extends unknown[], Reply>(
    kind: Parameters<typeof admit>[1],
    answer: (...args: Args) => Reply,
    {saves} = {saves: kind === 'write'},
  ): (...args: Args) => Promise<Reply> {
    return async (...args) => {
      try {
        return metered(traffic, () => {
          admit(conditions, kind);
          return answer(...args);
        });
      } finally {
        await (saves && saveState(state, saved));
      }
    };
  }

  function writeEntry(entryId: string, version: number, rows: NewRow[]): void {
    const accepted = rows.map(row => acceptRow(row, conditions.platform));
    if (!rows.every(row => access.describe(row.type).write)) {
      throw storeError('denied', 'Writing is not allowed.');
    }
    record(state.changes, writeRows(state.entries, entryId, version, accepted));
    if (conditions.nextWriteTimesOut) {
      conditions.nextWriteTimesOut = false;
      throw storeError('failed', 'The health store did not answer in time.');
    }
  }

  const bridge: HealthStoreBridge = {
    getStatus: () =>
      Promise.resolve(
        metered(traffic, () => ({
          platform: conditions.platform,
          availability: conditions.availability,
        })),
      ),
    getAccess: call('access', types => types.map(access.describe)),
    requestAccess: call('access', access.request, {saves: true}),
    openSettings: () => Promise.resolve(),
    readCharacteristics: call('read', () =>
      access.mayQuery('HKCharacteristicTypeIdentifierDateOfBirth')
        ? {...source.person}
        : {},
    ),
    readFirstSamples: call('read', samples.readFirstSamples),
    aggregate: call('read', samples.aggregate),
    readSamples: call('read', samples.readSamples),
    readWorkouts: call('read', workouts.readWorkouts),
    readWorkoutSeries: call('read', workouts.readWorkoutSeries),
    readRoute: call('read', workouts.readRoute, {saves: true}),
    readChanges: call('read', (cursors: ChangeCursor[]) =>
      cursors.map(cursor => changesSince(parts, cursor)),
    ),
    writeEntry: call('write', writeEntry),
    deleteEntry: call('write', (entryId, types) => {
      if (conditions.writesDenied) {
        throw storeError('denied', 'Deleting is not allowed.');
      }
      record(state.changes, deleteRows(state.entries, entryId, types));
    }),
    observe: call('access', types => {
      observed = types;
    }),
    onChange(listener) {
      listeners.add(listener);
      return {remove: () => listeners.delete(listener)};
    },
  };

  set(options.conditions ?? {});
  return {
    bridge,
    conditions,
    traffic,
    set,
    add(data) {
      contents.add(data);
      record(lateChanges, additions(conditions.platform, data));
    },
    remove(ids) {
      record(lateChanges, deletions(parts, ids));
      contents.remove(ids);
    },
  };
}
