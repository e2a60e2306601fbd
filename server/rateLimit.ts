import {sql} from 'kysely';
import {SECOND_MS} from '../src/models/time';
import type {ServerContext} from './context';
import {HttpError} from './errors';
import {computeKeyedHash} from './hashing';

export interface RateLimit {
  name: string;
  maxCount: number;
  windowMs: number;
}

/** Counts one request by `subject` across all instances, and throws a 429 past the limit. */
export async function consumeRateLimit(
  {database, secret, now}: ServerContext,
  {name, maxCount, windowMs}: RateLimit,
  subject: string,
): Promise<void> {
  const keyHash = computeKeyedHash(secret, name, subject);
  const isExpired = sql`rate_limits.expires_at <= ${now()}`;
  const {requestCount, expiresAt} = await database
    .insertInto('rateLimits')
    .values({keyHash, requestCount: 1, expiresAt: now() + windowMs})
    .onConflict(conflict =>
      conflict.column('keyHash').doUpdateSet({
        requestCount: sql`case when ${isExpired} then 1 else rate_limits.request_count + 1 end`,
        expiresAt: sql`case when ${isExpired} then excluded.expires_at else rate_limits.expires_at end`,
      }),
    )
    .returning(['requestCount', 'expiresAt'])
    .executeTakeFirstOrThrow();
  if (requestCount > maxCount) {
    throw new HttpError('rateLimited', 'Too many requests', {
      retryAfterS: Math.ceil((expiresAt - now()) / SECOND_MS),
    });
  }
}

/** Uncounts a request that failed through no fault of `subject`. */
export async function refundRateLimit(
  {database, secret}: ServerContext,
  {name}: RateLimit,
  subject: string,
): Promise<void> {
  await database
    .updateTable('rateLimits')
    .set({requestCount: sql`request_count - 1`})
    .where('keyHash', '=', computeKeyedHash(secret, name, subject))
    .execute();
}
