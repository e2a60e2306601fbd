import {HttpError} from '../errors';
import type {Database} from './connection';

/** Call it after inserting, under the account's lock: its error rolls the transaction back. */
export async function enforceQuota(
  transaction: Database,
  table: 'records' | 'keptImages',
  accountId: string,
  maxRowCount: number,
): Promise<void> {
  const {rowCount} = await transaction
    .selectFrom(table)
    .select(({fn}) => fn.countAll<number>().as('rowCount'))
    .where('accountId', '=', accountId)
    .executeTakeFirstOrThrow();
  if (rowCount > maxRowCount) {
    throw new HttpError(
      'quotaExceeded',
      `An account holds at most ${maxRowCount} ${table}`,
    );
  }
}
