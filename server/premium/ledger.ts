import {computeCharge, type CreditCharge} from '../../src/lib/premium/credits';
import type {Profile} from '../../src/models/account';
import {
  buildProfile,
  updateAccount,
  withLockedAccount,
} from '../account/accounts';
import type {ServerContext} from '../context';
import type {Account} from '../database/tables';
import {HttpError} from '../errors';
import {computeKeyedHash} from '../hashing';

export interface ChargedRequest {
  /** Chosen by the client, which repeats it on a retry. */
  requestKey: string;
  /** What was asked, so that one key cannot pay for two requests. Only its keyed hash is stored. */
  content: string;
}

/** `undefined` if the request is already paid for. Throws a 402 if no credit remains. */
async function findDueCharge(
  {database, secret, now}: ServerContext,
  account: Account,
  {requestKey, content}: ChargedRequest,
): Promise<(CreditCharge & {requestHash: Buffer}) | undefined> {
  const requestHash = computeKeyedHash(secret, requestKey, content);
  const previous = await database
    .selectFrom('creditCharges')
    .select('requestHash')
    .where('accountId', '=', account.id)
    .where('requestKey', '=', requestKey)
    .executeTakeFirst();
  if (previous?.requestHash.equals(requestHash)) {
    return undefined;
  }
  if (previous) {
    throw new HttpError('conflict', 'requestKey was used for another request');
  }
  const charge = computeCharge(account, now());
  if (!charge) {
    throw new HttpError('noCredits', 'No credits remain');
  }
  return {...charge, requestHash};
}

/** Throws as `chargeCredit` would, and spends nothing. Call it before expensive work. */
export async function requireCredit(
  context: ServerContext,
  account: Account,
  request: ChargedRequest,
): Promise<void> {
  await findDueCharge(context, account, request);
}

/** Spends one credit, once per `requestKey`. Call it when the answer is ready, so that a failure costs nothing. */
export function chargeCredit(
  context: ServerContext,
  accountId: string,
  request: ChargedRequest,
): Promise<Profile> {
  const {now} = context;
  return withLockedAccount(
    context.database,
    accountId,
    async (database, account) => {
      const charge = await findDueCharge(
        {...context, database},
        account,
        request,
      );
      if (!charge) {
        return buildProfile(account, now());
      }
      const {requestHash, source, changes} = charge;
      const {requestKey} = request;
      await database
        .insertInto('creditCharges')
        .values({accountId, requestKey, requestHash, source, createdAt: now()})
        .execute();
      const chargedAccount = await updateAccount(database, accountId, changes);
      return buildProfile(chargedAccount, now());
    },
  );
}
