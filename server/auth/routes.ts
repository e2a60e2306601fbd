import {normalizeIP} from '@fastify/rate-limit';
import {z} from 'zod';
import {
  CODE_LIFETIME_MIN,
  sessionRequestSchema,
  sessionSchema,
  type Session,
} from '../../src/models/account';
import {HOUR_MS} from '../../src/models/time';
import {buildProfile, upsertAccount} from '../account/accounts';
import type {Api, ServerContext} from '../context';
import {HttpError} from '../errors';
import {consumeRateLimit, refundRateLimit} from '../rateLimit';
import {issueCode, redeemCode} from './codes';
import {createSession, deleteSession} from './sessions';

const CODES_PER_EMAIL = {name: 'emailCodes', maxCount: 5, windowMs: HOUR_MS};
const CODES_PER_CLIENT = {name: 'clientCodes', maxCount: 60, windowMs: HOUR_MS};
const ATTEMPTS_PER_CLIENT = {
  name: 'clientAttempts',
  maxCount: 120,
  windowMs: HOUR_MS,
};

async function requestCode(
  context: ServerContext,
  email: string,
  clientIp: string,
): Promise<void> {
  await consumeRateLimit(context, CODES_PER_CLIENT, clientIp);
  await consumeRateLimit(context, CODES_PER_EMAIL, email);
  try {
    await issueCode(context, email);
  } catch (error) {
    // Retries during a mail outage must not lock the address out.
    await refundRateLimit(context, CODES_PER_EMAIL, email);
    throw error;
  }
}

/** Resolves to `undefined` for a refused code, so that its attempt count is committed. */
function signIn(
  context: ServerContext,
  email: string,
  code: string,
): Promise<Session | undefined> {
  return context.database.transaction().execute(async database => {
    const transactionContext = {...context, database};
    if (!(await redeemCode(transactionContext, email, code))) {
      return undefined;
    }
    const account = await upsertAccount(transactionContext, email);
    return {
      token: await createSession(transactionContext, account.id),
      profile: buildProfile(account, context.now()),
    };
  });
}

export function addSignInRoutes(api: Api, context: ServerContext): void {
  const schema = {
    summary: 'Mail a sign-in code, or exchange one for a token',
    security: [],
    body: sessionRequestSchema,
    response: {200: sessionSchema, 202: z.object({expiresInMin: z.int()})},
  };
  api.post('/auth/session', {schema}, async (request, reply) => {
    const {email, code} = request.body;
    // An IPv6 client is counted by its /64 network.
    const clientIp = normalizeIP(request.ip);
    if (code === undefined) {
      await requestCode(context, email, clientIp);
      return reply.status(202).send({expiresInMin: CODE_LIFETIME_MIN});
    }
    await consumeRateLimit(context, ATTEMPTS_PER_CLIENT, clientIp);
    const session = await signIn(context, email, code);
    if (!session) {
      throw new HttpError('invalidCode', 'The code is wrong, used or expired');
    }
    return session;
  });
}

export function addSignOutRoutes(api: Api, context: ServerContext): void {
  const schema = {summary: 'Revoke this token', response: {204: z.undefined()}};
  api.delete('/auth/session', {schema}, async (request, reply) => {
    await deleteSession(context, request);
    return reply.status(204).send();
  });
}
