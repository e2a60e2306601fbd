import type {SyncArea} from '../../models/sync';
import type {Core} from '../core';
import {FOCUS_PLAN} from '../focus/focusPlan';
import {BREAKS} from '../goals/breaks';
import {GOALS} from '../goals/goals';
import {FOOD_GOALS} from '../meals/collections';
import {PLAN_EDITS, PLAN_WEEKS, TRAINING_PLAN} from '../plan/collections';
import type {Collection, StoredRecord} from '../storage/collection';
import {DAY_TAGS} from '../tags/dayTags';

/** The phone's side of `SYNCED_SCHEMAS`. */
export const COLLECTIONS_BY_AREA: Record<SyncArea, Collection<unknown>[]> = {
  goals: [GOALS, FOOD_GOALS, BREAKS, DAY_TAGS],
  plan: [FOCUS_PLAN, PLAN_WEEKS, PLAN_EDITS, TRAINING_PLAN],
};

export const SYNCED_COLLECTIONS = Object.values(COLLECTIONS_BY_AREA).flat();

export interface LocalRecord extends StoredRecord<unknown> {
  collection: Collection<unknown>;
}

export async function listLocalRecords(
  core: Core,
  collections = SYNCED_COLLECTIONS,
): Promise<LocalRecord[]> {
  const lists = await Promise.all(
    collections.map(async collection => {
      const records = await core.records.listStored(collection);
      return records.map(record => ({...record, collection}));
    }),
  );
  return lists.flat();
}

/** The upload queue: every record whose latest state the server has not confirmed. */
export async function listPendingRecords(
  core: Core,
  collections = SYNCED_COLLECTIONS,
): Promise<LocalRecord[]> {
  const records = await listLocalRecords(core, collections);
  return records.filter(({isSynced}) => !isSynced);
}

function getRecordId({collection, key}: LocalRecord): string {
  return `${collection.name}/${key}`;
}

/** The `incoming` records that replace `local` ones. The later change wins, and `incoming` wins a tie. */
export function selectWinners(
  local: LocalRecord[],
  incoming: LocalRecord[],
): LocalRecord[] {
  const changedAtById = new Map(
    local.map(record => [getRecordId(record), record.changedAt]),
  );
  return incoming.filter(
    record => record.changedAt >= (changedAtById.get(getRecordId(record)) ?? 0),
  );
}
