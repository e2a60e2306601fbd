import type {Updateable} from 'kysely';
import {computeBalance} from '../../src/lib/premium/credits';
import type {Profile} from '../../src/models/account';
import type {Instant} from '../../src/models/time';
import type {ServerContext} from '../context';
import type {Database} from '../database/connection';
import type {Account, Tables} from '../database/tables';
import {HttpError} from '../errors';
import {computeKeyedHash} from '../hashing';

export function formatInstant(instant: Instant): string {
  return new Date(instant).toISOString();
}

export function buildProfile(account: Account, now: Instant): Profile {
  const {id, email, focus, timeZone, premiumUntil} = account;
  return {
    id,
    email,
    focus,
    timeZone,
    premiumUntil: premiumUntil === null ? null : formatInstant(premiumUntil),
    ...computeBalance(account, now),
  };
}

function createDeletedError(): HttpError {
  return new HttpError('unauthorized', 'The account was deleted');
}

/** Runs `change` in a transaction that holds the account's row lock, so changes to one account are serial. */
export function withLockedAccount<Result>(
  database: Database,
  accountId: string,
  change: (transaction: Database, account: Account) => Promise<Result>,
): Promise<Result> {
  return database.transaction().execute(async transaction => {
    const account = await transaction
      .selectFrom('accounts')
      .selectAll()
      .where('id', '=', accountId)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow(() => createDeletedError());
    return change(transaction, account);
  });
}

export function updateAccount(
  database: Database,
  accountId: string,
  changes: Updateable<Tables['accounts']>,
): Promise<Account> {
  return database
    .updateTable('accounts')
    .set(changes)
    .where('id', '=', accountId)
    .returningAll()
    .executeTakeFirstOrThrow(() => createDeletedError());
}

/** Returns the account of `email`, creating it on first sign-in. */
export async function upsertAccount(
  {database, secret, now}: ServerContext,
  email: string,
): Promise<Account> {
  const previousUsage = await database
    .deleteFrom('deletedAccounts')
    .where('emailHash', '=', computeKeyedHash(secret, email))
    .returning(['dailyUsage', 'trialSpentCount'])
    .executeTakeFirst();
  return database
    .insertInto('accounts')
    .values({email, createdAt: now(), ...previousUsage})
    .onConflict(conflict => conflict.column('email').doUpdateSet({email}))
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** Every row that references the account is deleted by cascade. */
export async function deleteAccount(
  {database, secret}: ServerContext,
  accountId: string,
): Promise<void> {
  await withLockedAccount(database, accountId, async (transaction, account) => {
    const {email, dailyUsage, trialSpentCount} = account;
    await transaction
      .deleteFrom('accounts')
      .where('id', '=', accountId)
      .execute();
    if (dailyUsage || trialSpentCount > 0) {
      const usage = {dailyUsage, trialSpentCount};
      await transaction
        .insertInto('deletedAccounts')
        .values({emailHash: computeKeyedHash(secret, email), ...usage})
        .onConflict(conflict => conflict.column('emailHash').doUpdateSet(usage))
        .execute();
    }
  });
}
