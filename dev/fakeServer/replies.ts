import {answerQuestion} from '../../server/assistant/answerQuestion';
import type {Mail} from '../../server/mailer';
import {buildCodeMail} from '../../src/lib/account/codeMail';
import {computeBalance} from '../../src/lib/premium/credits';
import {
  CODE_LENGTH,
  sessionRequestSchema,
  type Profile,
} from '../../src/models/account';
import {askRequestSchema} from '../../src/models/assistant';
import type {SyncBatch} from '../../src/models/sync';
import type {Services} from '../../src/services';
import type {ApiRequest, ApiResponse} from '../../src/services/apiTransport';
import {FAKE_MEAL_REPLIES} from './mealReplies';

export interface FakeServerState {
  services: Pick<Services, 'billing' | 'clock'>;
  messages: Mail[];
  /** The unused sign-in code of each address. */
  codes: Map<string, string>;
  /** By path, the uploads that no download has returned yet. */
  uploads: Map<string, SyncBatch[]>;
}

export type FakeReply = (
  request: ApiRequest,
  state: FakeServerState,
) => ApiResponse | Promise<ApiResponse>;

/** The fake server's token is this prefix and the address. */
const TOKEN_PREFIX = 'fake:';

/** The balance follows the phone's own `Billing`. */
async function buildFakeProfile(
  {token = ''}: Pick<ApiRequest, 'token'>,
  {services: {billing, clock}}: FakeServerState,
): Promise<Profile> {
  const {premiumUntil = null, extraCredits = 0} =
    (await billing?.getEntitlement()) ?? {};
  const timeZone = clock.timeZone();
  return {
    id: token,
    email: token.slice(TOKEN_PREFIX.length),
    focus: null,
    timeZone,
    premiumUntil: premiumUntil ? new Date(premiumUntil).toISOString() : null,
    ...computeBalance(
      {
        timeZone,
        premiumUntil,
        extraCredits,
        dailyUsage: null,
        trialSpentCount: 0,
      },
      clock.now(),
    ),
  };
}

const replyToSignIn: FakeReply = async ({body}, state) => {
  const {email, code} = sessionRequestSchema.parse(body);
  if (code === undefined) {
    const randomValues = crypto.getRandomValues(new Uint32Array(CODE_LENGTH));
    const newCode = randomValues.map(value => value % 10).join('');
    state.codes.set(email, newCode);
    state.messages.unshift({to: email, ...buildCodeMail(newCode)});
    return {status: 202, body: {}};
  }
  if (state.codes.get(email) !== code) {
    return {status: 401, body: {error: 'invalidCode', message: 'Wrong code'}};
  }
  state.codes.delete(email);
  const token = TOKEN_PREFIX + email;
  const profile = await buildFakeProfile({token}, state);
  return {status: 200, body: {token, profile}};
};

const replyWithProfile: FakeReply = async (request, state) => ({
  status: 200,
  body: await buildFakeProfile(request, state),
});

const replyToUpload: FakeReply = ({path, body}, {uploads}) => {
  const {records} = body as {records: SyncBatch};
  uploads.set(path, [...(uploads.get(path) ?? []), records]);
  return {status: 204, body: ''};
};

/** Returns each upload once, since the app keeps a record queued until it is downloaded. */
const replyToDownload: FakeReply = ({path, query}, {uploads}) => {
  const records = uploads.get(path)?.shift();
  const cursor = Number(query?.after) + (records ? 1 : 0);
  return {
    status: 200,
    body: {records: records ?? {}, cursor, hasMore: records !== undefined},
  };
};

const replyWithNoContent: FakeReply = () => ({status: 204, body: ''});

/** Keyed by method and path. */
export const FAKE_REPLIES: Partial<Record<string, FakeReply>> = {
  ...FAKE_MEAL_REPLIES,
  'POST /auth/session': replyToSignIn,
  'DELETE /auth/session': replyWithNoContent,
  'GET /profile': replyWithProfile,
  'PUT /profile': replyWithProfile,
  'POST /receipts': replyWithProfile,
  'GET /account': replyWithProfile,
  'DELETE /account': replyWithNoContent,
  'GET /goals': replyToDownload,
  'PUT /goals': replyToUpload,
  'GET /plan': replyToDownload,
  'PUT /plan': replyToUpload,
  'GET /assistant/capabilities': () => ({
    status: 200,
    body: {answersOpenQuestions: false},
  }),
  'POST /assistant/ask': async (request, state) => ({
    status: 200,
    body: {
      ...(await answerQuestion(askRequestSchema.parse(request.body))),
      profile: await buildFakeProfile(request, state),
    },
  }),
  'POST /assistant/reports': replyWithNoContent,
  'GET /exports': () => ({status: 200, body: {exports: []}}),
  'POST /exports': ({body}) => ({
    status: 201,
    body: {
      ...(body as object),
      id: crypto.randomUUID(),
      createdAt: new Date().toISOString(),
    },
  }),
};
