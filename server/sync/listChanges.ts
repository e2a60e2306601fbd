import {
  SYNC_BATCH_SIZE,
  type SyncPage,
  type SyncRecord,
} from '../../src/models/sync';
import {createSessionError} from '../auth/sessions';
import type {ServerContext} from '../context';

interface ChangesRow {
  accountRevision: number;
  changes: (SyncRecord & {collection: string; revision: number})[];
}

const LIST_CHANGES = {
  name: 'listChanges',
  text: `
    select accounts.revision as "accountRevision", (
      select coalesce(json_agg(page order by revision), '[]')
      from (
        select collection, key, version, changed_at as "changedAt", value, revision
        from records
        where account_id = accounts.id and revision > $3 and collection = any($4)
        order by revision
        limit ${SYNC_BATCH_SIZE}
      ) page
    ) as changes
    from sessions join accounts on accounts.id = sessions.account_id
    where token_hash = $1 and expires_at > $2`,
};

/**
 * The records of `collections` that changed after the revision `after`. Every
 * phone polls this, so one prepared statement both authenticates and reads.
 */
export async function listChanges(
  {pool, now}: ServerContext,
  tokenHash: Buffer,
  collections: string[],
  after: number,
): Promise<SyncPage> {
  const {rows} = await pool.query<ChangesRow>({
    ...LIST_CHANGES,
    values: [tokenHash, now(), after, collections],
  });
  if (rows.length === 0) {
    throw createSessionError();
  }
  const [{accountRevision, changes}] = rows;
  const records = Object.fromEntries<SyncRecord[]>(
    collections.map(name => [name, []]),
  );
  for (const {collection, key, version, changedAt, value} of changes) {
    records[collection].push({key, version, changedAt, value});
  }
  const hasMore = changes.length === SYNC_BATCH_SIZE;
  const cursor = hasMore
    ? changes[SYNC_BATCH_SIZE - 1].revision
    : accountRevision;
  return {records, cursor, hasMore};
}
