import type {SyncBatch, SyncRecord} from '../../src/models/sync';
import {updateAccount, withLockedAccount} from '../account/accounts';
import type {ServerContext} from '../context';
import {enforceQuota} from '../database/quota';

const MAX_RECORDS_PER_ACCOUNT = 50_000;

type CollectionRecord = SyncRecord & {collection: string};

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
