import {textOf} from '../../src/i18n';
import {findSafetyTopic} from '../../src/lib/assistant/safety/findSafetyTopic';
import {isFaithfulWording} from '../../src/lib/assistant/verifyWording';
import {describeResults} from '../../src/lib/assistant/wording/describeResult';
import {createSafetyReply} from '../../src/lib/assistant/wording/localReplies';
import type {Answer, QuestionPayload} from '../../src/models/assistant';
import type {ModelClient} from '../model/modelClient';

const MAX_REPLY_TOKENS = 300;
const SYSTEM_PROMPT = [
  'You are the assistant of a wellness app, which is not a medical device.',
  'Answer the question in at most four calm sentences of plain British English.',
  'Copy any figure exactly from the facts, with its unit. Write no other number or quantity, in digits or in words.',
  'Name no medical condition, medicine, dose or link. Do not claim that anything caused anything.',
].join(' ');

export interface ModelAccess {
  model: ModelClient;
  signal: AbortSignal;
}

/** `undefined` if the model fails, times out, or writes a figure that `facts` lacks. */
async function requestModelAnswer(
  question: string,
  facts: string,
  {model, signal}: ModelAccess,
): Promise<string | undefined> {
  const reply = await model
    .completeChat({
      systemPrompt: SYSTEM_PROMPT,
      userText: `Facts:\n${facts}\n\nQuestion: ${question}`,
      maxTokens: MAX_REPLY_TOKENS,
      signal,
    })
    .catch(() => undefined);
  return reply !== undefined && isFaithfulWording(reply, facts)
    ? reply
    : undefined;
}

/** Words the aggregates that the phone computed. Only a reply that answers the question costs a credit. */
export async function answerQuestion(
  payload: QuestionPayload,
  modelAccess?: ModelAccess,
): Promise<Answer> {
  const topic = findSafetyTopic(payload.question);
  if (topic) {
    return {text: createSafetyReply(topic).text, creditsUsed: 0};
  }
  const facts = describeResults(payload);
  if (!payload.isOpen) {
    const hasFigures = payload.results.some(
      ({finding}) => finding.kind !== 'missing',
    );
    return {text: facts, creditsUsed: hasFigures ? 1 : 0};
  }
  const text =
    modelAccess &&
    (await requestModelAnswer(payload.question, facts, modelAccess));
  return text
    ? {text, creditsUsed: 1}
    : {
        text: `${textOf('assistant')('answer.figuresOnly')}\n\n${facts}`,
        creditsUsed: 0,
      };
}
