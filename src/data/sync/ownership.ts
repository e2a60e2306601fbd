import {z} from 'zod';
import type {Profile} from '../../models/account';
import {isUntouchedDefault, type Goal} from '../../models/goal';
import {SYNC_AREAS} from '../../models/sync';
import {LINKED_ACCOUNT, loadAccount} from '../account/account';
import type {Core} from '../core';
import {FOCUS_PLAN} from '../focus/focusPlan';
import {GOALS} from '../goals/goals';
import {ONLY_KEY, singleRecord, type Collection} from '../storage/collection';
import {createErasure, deleting, saving} from '../storage/records';
import {
  listLocalRecords,
  selectWinners,
  SYNCED_COLLECTIONS,
  type LocalRecord,
} from './collections';

/** The earliest valid `changedAt`, which loses to any record that the account has. */
const EARLIEST_CHANGE = 1;

const stashedRecordSchema = z.object({
  accountId: z.string(),
  collectionName: z.string(),
  record: z.object({
    key: z.string(),
    version: z.int(),
    changedAt: z.number(),
    value: z.unknown().optional(),
  }),
});

/** Changes that were pending when their account left the phone. */
export const STASHED_RECORDS: Collection<z.infer<typeof stashedRecordSchema>> =
  {
    name: 'stashedRecords',
    version: 1,
    schema: stashedRecordSchema,
    keyOf: ({accountId, collectionName, record}) =>
      `${accountId}/${collectionName}/${record.key}`,
  };

/** Exists once an account has left this phone, whose user has then already seen onboarding. */
export const SIGN_OUT_MARK = singleRecord('signOutMark', 1, z.literal(true));

/** Backdates a record that onboarding wrote, so that it cannot replace the account's own. */
export function backdateDefault(record: LocalRecord): LocalRecord {
  const {collection, value} = record;
  const isDefault =
    collection === FOCUS_PLAN ||
    (collection === GOALS &&
      value !== undefined &&
      isUntouchedDefault(value as Goal));
  return isDefault ? {...record, changedAt: EARLIEST_CHANGE} : record;
}

/** A deletion made without an account must not delete the account's own record either. */
function adoptRecord(record: LocalRecord): LocalRecord {
  return record.value === undefined
    ? {...record, changedAt: EARLIEST_CHANGE}
    : backdateDefault(record);
}

/**
 * Starts a session. The phone's records must belong to `profile`'s account or to
 * none. All are queued and the cursors reset, which also repairs a restored server.
 */
export function linkAccount(core: Core, profile: Profile): Promise<void> {
  return core.records.runTransaction(async () => {
    const isAlreadyOwner = (await loadAccount(core)) !== undefined;
    const queued = (await listLocalRecords(core))
      .map(record => (isAlreadyOwner ? record : adoptRecord(record)))
      .map(record => ({...record, isSynced: false}));
    const stash = (await core.records.list(STASHED_RECORDS)).filter(
      ({accountId}) => accountId === profile.id,
    );
    const restored = SYNCED_COLLECTIONS.flatMap(collection =>
      stash
        .filter(({collectionName}) => collectionName === collection.name)
        .map(({record}) => ({...record, collection})),
    );
    const records = [...queued, ...selectWinners(queued, restored)];
    const isOnboarded = records.some(
      ({collection}) => collection === FOCUS_PLAN,
    );
    return [
      ...records,
      ...stash.map(item =>
        deleting(STASHED_RECORDS, STASHED_RECORDS.keyOf(item)),
      ),
      saving(LINKED_ACCOUNT, {
        profile,
        sessionId: core.newId(),
        cursors: {goals: 0, plan: 0},
        awaitedAreas: isOnboarded ? [] : [...SYNC_AREAS],
      }),
    ];
  });
}

/** Removes the account and its synced records from the phone, atomically. */
export function unlinkAccount(
  core: Core,
  {stashesPending}: {stashesPending: boolean},
): Promise<void> {
  return core.records.runTransaction(async () => {
    const account = await loadAccount(core);
    if (!account) {
      return [];
    }
    const records = await listLocalRecords(core);
    const stashed = records
      .filter(({isSynced}) => stashesPending && !isSynced)
      .map(({collection, ...record}) =>
        saving(STASHED_RECORDS, {
          accountId: account.profile.id,
          collectionName: collection.name,
          record,
        }),
      );
    return [
      ...stashed,
      ...records.map(({collection, key}) => createErasure(collection, key)),
      deleting(LINKED_ACCOUNT, ONLY_KEY),
      saving(SIGN_OUT_MARK, true),
    ];
  });
}
