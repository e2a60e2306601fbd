import type {ServerContext} from '../context';
import type {Account} from '../database/tables';
import {listImages} from '../exports/images';
import {buildProfile, formatInstant} from './accounts';

/** Everything stored about the account. Kept images are listed, and downloaded one by one. */
export async function loadAccountData(
  {database, now}: ServerContext,
  account: Account,
): Promise<Record<string, unknown>> {
  const records = await database
    .selectFrom('records')
    .select(['collection', 'key', 'version', 'changedAt', 'value'])
    .where('accountId', '=', account.id)
    .orderBy('collection')
    .orderBy('key')
    .execute();
  const purchases = await database
    .selectFrom('purchases')
    .select(['transactionId', 'premiumUntil', 'credits', 'createdAt'])
    .where('accountId', '=', account.id)
    .orderBy('createdAt')
    .execute();
  const charges = await database
    .selectFrom('creditCharges')
    .select(['source', 'createdAt'])
    .where('accountId', '=', account.id)
    .orderBy('createdAt')
    .execute();
  const answerReports = await database
    .selectFrom('answerReports')
    .select(['reason', 'question', 'answer', 'createdAt'])
    .where('accountId', '=', account.id)
    .orderBy('createdAt')
    .execute();
  return {
    format: 'daykeel-account',
    version: 1,
    createdAt: formatInstant(account.createdAt),
    profile: buildProfile(account, now()),
    records,
    purchases: purchases.map(({premiumUntil, createdAt, ...purchase}) => ({
      ...purchase,
      premiumUntil: premiumUntil === null ? null : formatInstant(premiumUntil),
      createdAt: formatInstant(createdAt),
    })),
    creditCharges: charges.map(({source, createdAt}) => ({
      source,
      createdAt: formatInstant(createdAt),
    })),
    answerReports: answerReports.map(report => ({
      ...report,
      createdAt: formatInstant(report.createdAt),
    })),
    exports: await listImages(database, account.id),
  };
}
