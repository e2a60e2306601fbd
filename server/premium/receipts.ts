import type {Instant} from '../../src/models/time';
import {updateAccount, withLockedAccount} from '../account/accounts';
import type {ServerContext} from '../context';
import type {Database} from '../database/connection';
import type {Account} from '../database/tables';
import {HttpError} from '../errors';

export interface Purchase {
  /** The store's unique id for the transaction. */
  transactionId: string;
  premiumUntil: Instant | null;
  credits: number;
}

/** Resolves to `undefined` for a receipt that the store does not confirm. */
export type ReceiptVerifier = (
  receipt: string,
) => Promise<Purchase | undefined>;

/** Credits `purchase` to the locked `account`, unless it has been counted before. */
export async function recordPurchase(
  transaction: Database,
  account: Account,
  purchase: Purchase,
  now: Instant,
): Promise<Account> {
  const recorded = await transaction
    .insertInto('purchases')
    .values({...purchase, accountId: account.id, createdAt: now})
    // A subscription whose account was deleted can be restored to a new one.
    .onConflict(conflict =>
      conflict
        .column('transactionId')
        .doUpdateSet({accountId: account.id})
        .where('purchases.accountId', 'is', null)
        .where('purchases.credits', '=', 0),
    )
    .returning(['premiumUntil', 'credits'])
    .executeTakeFirst();
  if (recorded) {
    const extendsPremium =
      (recorded.premiumUntil ?? 0) > (account.premiumUntil ?? 0);
    return updateAccount(transaction, account.id, {
      premiumUntil: (extendsPremium ? recorded : account).premiumUntil,
      extraCredits: account.extraCredits + recorded.credits,
    });
  }
  const {accountId: ownerId} = await transaction
    .selectFrom('purchases')
    .select('accountId')
    .where('transactionId', '=', purchase.transactionId)
    .executeTakeFirstOrThrow();
  if (ownerId !== account.id) {
    throw new HttpError('conflict', 'The receipt belongs to another account');
  }
  return account;
}

export async function redeemReceipt(
  {database, verifyReceipt, now}: ServerContext,
  accountId: string,
  receipt: string,
): Promise<Account> {
  if (!verifyReceipt) {
    throw new HttpError('unavailable', 'This server has no receipt verifier');
  }
  const purchase = await verifyReceipt(receipt);
  if (!purchase) {
    throw new HttpError('invalidReceipt', 'The store refused the receipt');
  }
  return withLockedAccount(database, accountId, (transaction, account) =>
    recordPurchase(transaction, account, purchase, now()),
  );
}
