import {getApiFailure} from '../../lib/account/apiError';
import {parseQuestion} from '../../lib/assistant/parser/parseQuestion';
import {findSafetyTopic} from '../../lib/assistant/safety/findSafetyTopic';
import {guessSafetyTopic} from '../../lib/assistant/safety/guessSafetyTopic';
import {
  appendHelpPointer,
  createBlockedReply,
  createClarification,
  createSafetyReply,
} from '../../lib/assistant/wording/localReplies';
import {isPreset} from '../../lib/tags/tags';
import type {QuestionPayload, Reply} from '../../models/assistant';
import type {Query} from '../../models/query';
import type {Core} from '../core';
import {loadTagList} from '../tags/tagList';
import {loadResult} from './loadResult';

/** The server, or its functions called directly. */
export interface Answerer {
  answersOpenQuestions(): Promise<boolean>;
  answerQuestion(
    payload: QuestionPayload,
  ): Promise<Pick<Reply, 'text' | 'creditsUsed'>>;
}

async function requestAnswer(
  payload: QuestionPayload,
  answerer: Answerer,
): Promise<Reply> {
  const {text, creditsUsed} = await answerer.answerQuestion(payload);
  return {kind: 'answer', text, creditsUsed, payload};
}

async function requestAnswerWithPointer(
  payload: QuestionPayload,
  answerer: Answerer,
): Promise<Reply> {
  try {
    const reply = await requestAnswer(payload, answerer);
    return {...reply, text: appendHelpPointer(reply.text)};
  } catch (error) {
    const failure = getApiFailure(error);
    if (failure === 'unauthorized' || failure === 'paymentRequired') {
      return createBlockedReply(failure);
    }
    throw error;
  }
}

/** Parses `question` and computes its aggregates. Only a question that is safe and understood reaches `answerer`. */
export async function replyToQuestion(
  core: Core,
  question: string,
  previousQueries: readonly Query[],
  answerer: Answerer,
): Promise<Reply> {
  const topic = findSafetyTopic(question);
  if (topic) {
    return createSafetyReply(topic);
  }
  const {format} = core;
  const today = core.today();
  const customTags = (await loadTagList(core))
    .map(({tag}) => tag)
    .filter(tag => !isPreset(tag));
  const parsed = parseQuestion(question, {
    today,
    format,
    customTags,
    previousQueries,
  });
  const likelyTopic = parsed.kind !== 'figures' && guessSafetyTopic(question);
  if (likelyTopic) {
    return createSafetyReply(likelyTopic);
  }
  if (parsed.kind === 'unclear') {
    return createClarification(parsed, format);
  }
  const isOpen = parsed.kind === 'open';
  if (isOpen && !(await answerer.answersOpenQuestions())) {
    const subject =
      parsed.queries.length === 1 ? parsed.queries[0].subject : undefined;
    return createClarification(
      {kind: 'unclear', reason: 'open', words: [], subject},
      format,
    );
  }
  const payload: QuestionPayload = {
    question,
    isOpen,
    results: await Promise.all(
      parsed.queries.map(query => loadResult(core, query)),
    ),
    today,
    units: {...format.units, ...parsed.units},
    locale: format.locale,
  };
  return parsed.hasUnparsedText
    ? requestAnswerWithPointer(payload, answerer)
    : requestAnswer(payload, answerer);
}
