import {
  fetchCapabilities,
  postAnswerReport,
  postQuestion,
} from '../../api/assistant/assistantApi';
import {ApiError} from '../../lib/account/apiError';
import {ConsentRequiredError} from '../../lib/assistant/consentRequired';
import {getPreviousQueries} from '../../lib/assistant/suggestions';
import type {
  AssistantMessage,
  Reply,
  ReportReason,
} from '../../models/assistant';
import {callApi, saveProfile} from '../account/account';
import type {Core} from '../core';
import {CHAT_MESSAGES, loadChat, saveExchange} from './chat';
import {replyToQuestion} from './replyToQuestion';

export interface QuestionInput {
  question: string;
  /** The same for a retry, which is then not charged again. */
  requestKey: string;
}

export interface ReportInput {
  message: AssistantMessage;
  reason: ReportReason;
}

/** False offline, signed out and after a failed request, so that the phone replies with its pointer to help. */
async function canAnswerOpenQuestions(core: Core): Promise<boolean> {
  try {
    return (
      (await core.services.network.isOnline()) &&
      (await callApi(core, fetchCapabilities)).answersOpenQuestions
    );
  } catch (error) {
    if (error instanceof ApiError) {
      return false;
    }
    throw error;
  }
}

/** Saves the question only with its reply, so a failed one is never sent later. */
export async function askQuestion(
  core: Core,
  {question, requestKey}: QuestionInput,
): Promise<Reply> {
  const {accountId, messages, hasConsent} = await loadChat(core);
  const reply = await replyToQuestion(
    core,
    question,
    getPreviousQueries(messages, core.today()),
    {
      answersOpenQuestions: () => canAnswerOpenQuestions(core),
      answerQuestion: async payload => {
        if (!(await core.services.network.isOnline())) {
          throw new ApiError('offline');
        }
        return callApi(core, async client => {
          if (!hasConsent) {
            throw new ConsentRequiredError();
          }
          const {profile, ...answer} = await postQuestion(client, {
            ...payload,
            requestKey,
          });
          await saveProfile(core, profile);
          return answer;
        });
      },
    },
  );
  await saveExchange(core, accountId, question, reply);
  return reply;
}

export async function reportAnswer(
  core: Core,
  {message, reason}: ReportInput,
): Promise<void> {
  const {messages} = await loadChat(core);
  const question =
    messages.find(({sequence}) => sequence === message.sequence - 1)?.text ??
    '';
  await callApi(core, client =>
    postAnswerReport(client, {
      requestKey: message.id,
      reason,
      question,
      answer: message.text,
    }),
  );
  await core.records.put(CHAT_MESSAGES, {...message, isReported: true});
}
