import {answerQuestion} from '../../server/assistant/answerQuestion';
import {replyToQuestion} from '../../src/data/assistant/replyToQuestion';
import type {Core} from '../../src/data/core';
import {askRequestSchema, type Reply} from '../../src/models/assistant';

/** Asks through the app's and the server's own functions, with no network, database or model. */
export function askLocally(
  core: Core,
  question: string,
  previous?: Reply,
): Promise<Reply> {
  const previousQueries =
    previous?.payload?.results.map(({query}) => query) ?? [];
  return replyToQuestion(core, question, previousQueries, {
    answersOpenQuestions: async () => false,
    answerQuestion: payload =>
      answerQuestion(
        askRequestSchema.parse({...payload, requestKey: core.newId()}),
      ),
  });
}
