import {randomBytes} from 'node:crypto';
import type {FastifyRequest} from 'fastify';
import {DAY_MS} from '../../src/models/time';
import type {Api, ServerContext} from '../context';
import type {Account} from '../database/tables';
import {HttpError} from '../errors';
import {computeHash} from '../hashing';

declare module 'fastify' {
  interface FastifyRequest {
    /** The session's owner, as read at the start of the request. */
    account: Account;
  }
}

const TOKEN_BYTES = 32;
const SESSION_LIFETIME_MS = 365 * DAY_MS;

/** Prepared, since every signed-in request runs it. */
const FIND_ACCOUNT = {
  name: 'findAccountByToken',
  text: `
    select id, email, focus, revision,
      time_zone as "timeZone", premium_until as "premiumUntil",
      daily_usage as "dailyUsage", trial_spent_count as "trialSpentCount",
      extra_credits as "extraCredits", created_at as "createdAt"
    from sessions join accounts on accounts.id = sessions.account_id
    where token_hash = $1 and expires_at > $2`,
};

export function createSessionError(): HttpError {
  return new HttpError(
    'unauthorized',
    'The bearer token is missing, unknown or expired',
  );
}

export function hashBearerToken({headers}: FastifyRequest): Buffer {
  const token = headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1];
  if (!token) {
    throw createSessionError();
  }
  return computeHash(token);
}

/** Returns the bearer token. Only its hash is stored. */
export async function createSession(
  {database, now}: ServerContext,
  accountId: string,
): Promise<string> {
  const token = randomBytes(TOKEN_BYTES).toString('base64url');
  const expiresAt = now() + SESSION_LIFETIME_MS;
  await database
    .insertInto('sessions')
    .values({tokenHash: computeHash(token), accountId, expiresAt})
    .execute();
  return token;
}

export async function deleteSession(
  {database}: ServerContext,
  request: FastifyRequest,
): Promise<void> {
  await database
    .deleteFrom('sessions')
    .where('tokenHash', '=', hashBearerToken(request))
    .execute();
}

/** Authenticates every route of `api` before its body is read. */
export function requireSession(api: Api, {pool, now}: ServerContext): void {
  api.decorateRequest('account');
  api.addHook('onRequest', async request => {
    const values = [hashBearerToken(request), now()];
    const {rows} = await pool.query<Account>({...FIND_ACCOUNT, values});
    if (rows.length === 0) {
      throw createSessionError();
    }
    request.account = rows[0];
  });
}
