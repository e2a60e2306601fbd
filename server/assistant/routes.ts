import {z} from 'zod';
import {findSafetyTopic} from '../../src/lib/assistant/safety/findSafetyTopic';
import {
  answerReportSchema,
  askRequestSchema,
  askResponseSchema,
  capabilitiesSchema,
  type AskRequest,
  type AskResponse,
} from '../../src/models/assistant';
import {HOUR_MS, SECOND_MS} from '../../src/models/time';
import {buildProfile} from '../account/accounts';
import type {Api, ServerContext} from '../context';
import type {Account} from '../database/tables';
import {HttpError} from '../errors';
import {chargeCredit, requireCredit} from '../premium/ledger';
import {consumeRateLimit, type RateLimit} from '../rateLimit';
import {answerQuestion} from './answerQuestion';

/** Both count from the start of the request. The app gives up after 20 s. */
const MODEL_TIMEOUT_MS = 13 * SECOND_MS;
const CHARGE_DEADLINE_MS = 15 * SECOND_MS;

/** A discarded model reply is free, so credits alone do not bound the model's work. */
const OPEN_QUESTION_LIMIT: RateLimit = {
  name: 'openQuestions',
  maxCount: 60,
  windowMs: HOUR_MS,
};
const REPORT_LIMIT: RateLimit = {
  name: 'answerReports',
  maxCount: 20,
  windowMs: HOUR_MS,
};

async function handleQuestion(
  context: ServerContext,
  account: Account,
  {requestKey, ...payload}: AskRequest,
): Promise<AskResponse> {
  const {model, now} = context;
  const deadline = now() + CHARGE_DEADLINE_MS;
  const modelAccess =
    model && payload.isOpen
      ? {model, signal: AbortSignal.timeout(MODEL_TIMEOUT_MS)}
      : undefined;
  // The aggregates are not a part of the key's content, since today's can grow before a retry.
  const request = {requestKey, content: payload.question};
  if (!findSafetyTopic(payload.question)) {
    await requireCredit(context, account, request);
    if (modelAccess) {
      await consumeRateLimit(context, OPEN_QUESTION_LIMIT, account.id);
    }
  }
  const answer = await answerQuestion(payload, modelAccess);
  if (answer.creditsUsed === 0) {
    return {...answer, profile: buildProfile(account, now())};
  }
  if (now() > deadline) {
    throw new HttpError(
      'unavailable',
      `No answer within ${CHARGE_DEADLINE_MS} ms`,
    );
  }
  return {...answer, profile: await chargeCredit(context, account.id, request)};
}

export function addAssistantRoutes(api: Api, context: ServerContext): void {
  api.post(
    '/assistant/ask',
    {
      schema: {
        summary: 'Answer a question from the aggregates sent with it',
        body: askRequestSchema,
        response: {200: askResponseSchema},
      },
    },
    ({account, body}) => handleQuestion(context, account, body),
  );

  api.get(
    '/assistant/capabilities',
    {
      schema: {
        summary: 'Say whether this server has a model for open questions',
        response: {200: capabilitiesSchema},
      },
    },
    () => ({answersOpenQuestions: context.model !== undefined}),
  );

  api.post(
    '/assistant/reports',
    {
      schema: {
        summary: 'Report an answer to the operator',
        body: answerReportSchema,
        response: {204: z.undefined()},
      },
    },
    async ({account, body}, reply) => {
      await consumeRateLimit(context, REPORT_LIMIT, account.id);
      await context.database
        .insertInto('answerReports')
        .values({...body, accountId: account.id, createdAt: context.now()})
        .onConflict(conflict => conflict.doNothing())
        .execute();
      return reply.status(204).send();
    },
  );
}
