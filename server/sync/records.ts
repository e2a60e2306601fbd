import {
  SYNC_BATCH_SIZE,
  type SyncBatch,
  type SyncPage,
  type SyncRecord,
} from '../../src/models/sync';
import {updateAccount, withLockedAccount} from '../account/accounts';
import type {ServerContext} from '../context';
import {enforceQuota} from '../database/quota';
import type {Account} from '../database/tables';

const MAX_RECORDS_PER_ACCOUNT = 50_000;

type CollectionRecord = SyncRecord & {collection: string};

const LIST_CHANGES = {
  name: 'listChanges',
  text: `
    select collection, key, version, changed_at as "changedAt", value, revision
    from records
    where account_id = $1 and revision > $2 and collection = any($3)
    order by revision
    limit ${SYNC_BATCH_SIZE}`,
};

/** The records of `collections` that changed after the revision `after`, oldest change first. */
export async function listChanges(
  {pool}: ServerContext,
  account: Account,
  collections: string[],
  after: number,
): Promise<SyncPage> {
  const records = Object.fromEntries<SyncRecord[]>(
    collections.map(name => [name, []]),
  );
  if (after >= account.revision) {
    return {records, cursor: account.revision, hasMore: false};
  }
  const {rows} = await pool.query<CollectionRecord & {revision: number}>({
    ...LIST_CHANGES,
    values: [account.id, after, collections],
  });
  for (const {collection, key, version, changedAt, value} of rows) {
    records[collection].push({key, version, changedAt, value});
  }
  const lastRevision = rows.at(-1)?.revision ?? after;
  const hasMore = rows.length === SYNC_BATCH_SIZE;
  return {
    records,
    cursor: hasMore ? lastRevision : Math.max(lastRevision, account.revision),
    hasMore,
  };
}

/** Keeps the latest record of each key, as one upsert cannot change a row twice. */
function flattenBatch(batch: SyncBatch): CollectionRecord[] {
  return Object.entries(batch).flatMap(([collection, records = []]) => {
    const sorted = records.toSorted((a, b) => a.changedAt - b.changedAt);
    const latestByKey = new Map(sorted.map(record => [record.key, record]));
    return [...latestByKey.values()].map(record => ({...record, collection}));
  });
}

/**
 * Stores each record that is later than the stored one, atomically. The account
 * lock makes revisions commit in order, so a cursor never skips a change.
 */
export async function mergeRecords(
  {database}: ServerContext,
  accountId: string,
  batch: SyncBatch,
): Promise<void> {
  const records = flattenBatch(batch);
  if (records.length === 0) {
    return;
  }
  await withLockedAccount(database, accountId, async (transaction, account) => {
    const rows = records.map((record, index) => ({
      ...record,
      accountId,
      value: JSON.stringify(record.value),
      revision: account.revision + index + 1,
    }));
    await transaction
      .insertInto('records')
      .values(rows)
      .onConflict(conflict =>
        conflict
          .columns(['accountId', 'collection', 'key'])
          .doUpdateSet(({ref}) => ({
            version: ref('excluded.version'),
            changedAt: ref('excluded.changedAt'),
            value: ref('excluded.value'),
            revision: ref('excluded.revision'),
          }))
          .whereRef('excluded.changedAt', '>', 'records.changedAt'),
      )
      .execute();
    await enforceQuota(
      transaction,
      'records',
      accountId,
      MAX_RECORDS_PER_ACCOUNT,
    );
    await updateAccount(transaction, accountId, {
      revision: account.revision + rows.length,
    });
  });
}
