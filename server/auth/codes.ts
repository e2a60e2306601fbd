import {randomInt, timingSafeEqual} from 'node:crypto';
import {buildCodeMail} from '../../src/lib/account/codeMail';
import {CODE_LENGTH, CODE_LIFETIME_MIN} from '../../src/models/account';
import {MINUTE_MS} from '../../src/models/time';
import type {ServerContext} from '../context';
import {computeKeyedHash} from '../hashing';

const MAX_ATTEMPT_COUNT = 5;

/** Mails a new code, then stores it, so a failed delivery leaves the previous code valid. */
export async function issueCode(
  {database, mailer, secret, now}: ServerContext,
  email: string,
): Promise<void> {
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  await mailer.sendMail({to: email, ...buildCodeMail(code)});
  const row = {
    codeHash: computeKeyedHash(secret, email, code),
    attemptCount: 0,
    expiresAt: now() + CODE_LIFETIME_MIN * MINUTE_MS,
  };
  await database
    .insertInto('signInCodes')
    .values({emailHash: computeKeyedHash(secret, email), ...row})
    .onConflict(conflict => conflict.column('emailHash').doUpdateSet(row))
    .execute();
}

/**
 * Counts an attempt, and deletes the code if it matches. `database` must be a
 * transaction: its row lock serialises concurrent attempts.
 */
export async function redeemCode(
  {database, secret, now}: ServerContext,
  email: string,
  code: string,
): Promise<boolean> {
  const emailHash = computeKeyedHash(secret, email);
  const codeHash = computeKeyedHash(secret, email, code);
  const stored = await database
    .updateTable('signInCodes')
    .set(row => ({attemptCount: row('attemptCount', '+', 1)}))
    .where('emailHash', '=', emailHash)
    .where('attemptCount', '<', MAX_ATTEMPT_COUNT)
    .where('expiresAt', '>', now())
    .returning('codeHash')
    .executeTakeFirst();
  if (!stored || !timingSafeEqual(stored.codeHash, codeHash)) {
    return false;
  }
  await database
    .deleteFrom('signInCodes')
    .where('emailHash', '=', emailHash)
    .execute();
  return true;
}
