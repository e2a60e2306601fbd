import {randomUUID} from 'node:crypto';
import {DAY_MS, type Instant} from '../../src/models/time';
import {withLockedAccount} from '../account/accounts';
import type {Database} from '../database/connection';
import type {Account} from '../database/tables';
import {recordPurchase} from './receipts';

export interface Grant {
  email: string;
  /** Added to the premium time that remains. */
  premiumDays?: number;
  credits?: number;
}

export async function applyGrant(
  database: Database,
  {email, premiumDays = 0, credits = 0}: Grant,
  now: Instant,
): Promise<Account> {
  const {id} = await database
    .selectFrom('accounts')
    .select('id')
    .where('email', '=', email)
    .executeTakeFirstOrThrow(
      () => new Error(`No account has the address ${email}: sign in first.`),
    );
  return withLockedAccount(database, id, (transaction, account) => {
    const startsAt = Math.max(now, account.premiumUntil ?? 0);
    const purchase = {
      transactionId: `grant:${randomUUID()}`,
      premiumUntil: premiumDays > 0 ? startsAt + premiumDays * DAY_MS : null,
      credits,
    };
    return recordPurchase(transaction, account, purchase, now);
  });
}
