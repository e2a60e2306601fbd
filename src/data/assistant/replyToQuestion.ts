import {parseQuestion} from '../../lib/assistant/parser/parseQuestion';
import {findSafetyTopic} from '../../lib/assistant/safety';
import {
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
  const {text, creditsUsed} = await answerer.answerQuestion(payload);
  return {kind: 'answer', text, creditsUsed, payload};
}
