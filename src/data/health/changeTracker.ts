import {
  startLog,
  withChanges,
  withTouched,
  type ChangeLog,
} from '../../lib/health/changeLog';
import type {TimeSpan} from '../../models/time';
import type {Clock} from '../../services/device';
import type {HealthStoreBridge} from '../../services/healthStore';
import type {Vault} from '../storage/vault';
import {createQueue, loadOnce} from '../tasks';
import {callStore, StoreError} from './faults';

const FOLDER = 'changes';

/** Follows changes by store type, asking only about the types that are being shown. */
export interface ChangeTracker {
  /** The log, brought up to date with the store. */
  current(type: string): Promise<ChangeLog>;
  /** The log as it last stood, for when the store cannot be asked. */
  lastKnown(type: string): Promise<ChangeLog>;
  /** Marks what the app itself is about to write or delete. */
  expect(
    type: string,
    spans: readonly TimeSpan[],
    deletedIds: readonly string[],
  ): Promise<void>;
  /** Makes the next read of these types, or of all, ask the store again. */
  doubt(types?: readonly string[]): void;
}

interface Parts {
  bridge: HealthStoreBridge;
  cache: Vault;
  clock: Clock;
  newId(): string;
}

export function createChangeTracker({
  bridge,
  cache,
  clock,
  newId,
}: Parts): ChangeTracker {
  const logs = new Map<string, ChangeLog>();
  const checks = new Map<string, Promise<void>>();
  const ownDeletions = new Set<string>();
  const inTurn = createQueue();
  let gathering: {types: Set<string>; done: Promise<void>} | undefined;

  async function load(types: string[]): Promise<ChangeLog[]> {
    const unread = types.filter(type => !logs.has(type));
    const stored = await cache.read<ChangeLog>(FOLDER, unread);
    return types.map(type => {
      const log =
        logs.get(type) ?? stored[unread.indexOf(type)] ?? startLog(newId());
      logs.set(type, log);
      return log;
    });
  }

  function keep(updated: {name: string; value: ChangeLog}[]): Promise<void> {
    updated.forEach(({name, value}) => logs.set(name, value));
    return cache.write(updated.map(item => ({folder: FOLDER, ...item})));
  }

  async function check(types: string[]): Promise<void> {
    const before = await load(types);
    // The token comes first, so that a sample which arrives in between shows up next time.
    const answers = await callStore(() =>
      bridge.readChanges(
        types.map((type, index) => ({type, token: before[index].token})),
      ),
    );
    const firsts = await callStore(() => bridge.readFirstSamples(types));
    await keep(
      types.map((name, index) => {
        const changes = answers.find(({type}) => type === name);
        if (!changes) {
          throw new StoreError('failed');
        }
        const firstStart = firsts.find(({type}) => type === name)?.start;
        return {
          name,
          value: withChanges(before[index], {
            changes,
            firstStart,
            ownDeletions,
            now: clock.now(),
          }),
        };
      }),
    );
  }

  /** The reads of one screen start together, so their types share two bridge calls. */
  function checkSoon(type: string): Promise<void> {
    if (!gathering) {
      const types = new Set<string>();
      const done = inTurn(async () => {
        await new Promise<void>(resolve => setTimeout(resolve, 0));
        gathering = undefined;
        await check([...types]);
      });
      gathering = {types, done};
    }
    gathering.types.add(type);
    return gathering.done;
  }

  const lastKnown = async (type: string): Promise<ChangeLog> =>
    (await load([type]))[0];

  return {
    async current(type) {
      await loadOnce(checks, type, () => checkSoon(type));
      return lastKnown(type);
    },
    lastKnown,
    expect: (type, spans, deletedIds) =>
      inTurn(async () => {
        deletedIds.forEach(id => ownDeletions.add(id));
        await keep([
          {name: type, value: withTouched(await lastKnown(type), spans)},
        ]);
      }),
    doubt: (types = [...checks.keys()]) =>
      types.forEach(type => checks.delete(type)),
  };
}
