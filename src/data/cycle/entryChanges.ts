import type {Entry} from '../../models/sample';
import type {Core} from '../core';
import type {Collection} from '../storage/collection';

/** Reverts the change that returned it. */
export type Undo = () => Promise<unknown>;

/** An insert has no `before`, and a deletion has no `after`. */
export interface EntryChange {
  before?: Entry;
  after?: Entry;
}

export async function applyEntryChanges(
  core: Core,
  changes: readonly EntryChange[],
): Promise<Undo> {
  for (const {before, after} of changes) {
    if (after) {
      await core.health.save(after, before);
    } else if (before) {
      await core.health.remove(before);
    }
  }
  return () =>
    applyEntryChanges(
      core,
      changes.map(({before, after}) => ({before: after, after: before})),
    );
}

/** Saves `value` under `key`, or deletes the record if `value` is `undefined`. */
export async function replaceRecord<Value>(
  core: Core,
  collection: Collection<Value>,
  key: string,
  value: Value | undefined,
): Promise<Undo> {
  const previous = await core.records.get(collection, key);
  if (value !== undefined) {
    await core.records.put(collection, value);
  } else if (previous !== undefined) {
    await core.records.remove(collection, key);
  }
  return () => replaceRecord(core, collection, key, previous);
}
