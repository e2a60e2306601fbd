import {fetchProfile, putProfile} from '../../api/account/accountApi';
import type {ApiClient} from '../../api/client';
import {fetchChanges, putChanges} from '../../api/sync/syncApi';
import {chunk} from '../../lib/collections';
import {
  createRecordSchema,
  SYNC_AREAS,
  SYNC_BATCH_SIZE,
  type SyncArea,
  type SyncPage,
} from '../../models/sync';
import {
  callApi,
  LINKED_ACCOUNT,
  loadAccount,
  saveProfile,
  type LinkedAccount,
} from '../account/account';
import type {Core} from '../core';
import {FOCUS_PLAN} from '../focus/focusPlan';
import {redeemNewReceipts} from '../premium/receipts';
import {saving} from '../storage/records';
import {Cancelled} from '../tasks';
import {
  COLLECTIONS_BY_AREA,
  listLocalRecords,
  listPendingRecords,
  selectWinners,
} from './collections';
import {backdateDefault} from './ownership';

interface SyncSession {
  core: Core;
  client: ApiClient;
  sessionId: string;
}

/** Cancels a sync whose session has ended, since the phone's records may now be another account's. */
async function requireAccount({
  core,
  sessionId,
}: SyncSession): Promise<LinkedAccount> {
  const account = await loadAccount(core);
  if (account?.sessionId !== sessionId) {
    throw new Cancelled();
  }
  return account;
}

/** Saves a page's records and its cursor atomically. */
function applyPage(
  session: SyncSession,
  area: SyncArea,
  page: SyncPage,
): Promise<void> {
  const collections = COLLECTIONS_BY_AREA[area];
  const incoming = collections.flatMap(collection =>
    (page.records[collection.name] ?? []).map(record => ({
      ...record,
      collection,
      value: record.value ?? undefined,
      isSynced: true,
    })),
  );
  return session.core.records.runTransaction(async () => {
    const account = await requireAccount(session);
    const isAwaited = account.awaitedAreas.includes(area);
    if (!isAwaited && account.cursors[area] === page.cursor) {
      return [];
    }
    const local = await listLocalRecords(session.core, collections);
    return [
      ...selectWinners(
        isAwaited ? local.map(backdateDefault) : local,
        incoming,
      ),
      saving(LINKED_ACCOUNT, {
        ...account,
        cursors: {...account.cursors, [area]: page.cursor},
        awaitedAreas: account.awaitedAreas.filter(
          awaited => awaited !== area || page.hasMore,
        ),
      }),
    ];
  });
}

async function pullChanges(
  session: SyncSession,
  area: SyncArea,
): Promise<void> {
  let page: SyncPage;
  do {
    const {cursors} = await requireAccount(session);
    page = await fetchChanges(session.client, area, cursors[area]);
    await applyPage(session, area, page);
  } while (page.hasMore);
}

/** A record stays pending until a pull returns it, so a lost response loses nothing. */
async function pushChanges(
  session: SyncSession,
  area: SyncArea,
): Promise<void> {
  for (const collection of COLLECTIONS_BY_AREA[area]) {
    const pending = await listPendingRecords(session.core, [collection]);
    await requireAccount(session);
    const recordSchema = createRecordSchema(collection.schema);
    // A record that the server would refuse is left pending, so it blocks no other.
    const records = pending.flatMap(
      record =>
        recordSchema.safeParse({...record, value: record.value ?? null}).data ??
        [],
    );
    for (const batch of chunk(records, SYNC_BATCH_SIZE)) {
      await putChanges(session.client, area, {[collection.name]: batch});
    }
  }
}

async function syncProfile(session: SyncSession): Promise<void> {
  const {core, client} = session;
  const profile = await fetchProfile(client);
  await saveProfile(core, profile);
  const focus = (await core.records.get(FOCUS_PLAN))?.focus ?? profile.focus;
  const timeZone = core.services.clock.timeZone();
  await requireAccount(session);
  if (profile.focus !== focus || profile.timeZone !== timeZone) {
    await saveProfile(core, await putProfile(client, {focus, timeZone}));
  }
}

/** Exchanges records, the profile and new receipts with the server. Concurrent calls are safe. */
export async function syncAccount(core: Core): Promise<void> {
  await callApi(core, async (client, sessionId) => {
    const session = {core, client, sessionId};
    for (const area of (await requireAccount(session)).awaitedAreas) {
      await pullChanges(session, area);
    }
    for (const area of SYNC_AREAS) {
      await pushChanges(session, area);
      await pullChanges(session, area);
    }
    await syncProfile(session);
  });
  await redeemNewReceipts(core);
}
