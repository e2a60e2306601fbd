import {z} from 'zod';
import {profileSchema, requestKeySchema} from './account';
import {resultSchema} from './finding';
import {unitsSchema} from './preferences';
import {MAX_QUERY_COUNT} from './query';
import {localDateSchema} from './time';

export const MAX_QUESTION_LENGTH = 1000;
const MAX_ANSWER_LENGTH = 8000;

const questionSchema = z.string().trim().min(1).max(MAX_QUESTION_LENGTH);

/** Everything about a question that leaves the phone. */
const questionPayloadSchema = z.object({
  question: questionSchema,
  /** The question asks for advice or an explanation, which only a model can word. */
  isOpen: z.boolean(),
  results: z.array(resultSchema).min(1).max(MAX_QUERY_COUNT),
  today: localDateSchema,
  units: unitsSchema,
  locale: z.object({
    region: z.string().max(3),
    decimalSeparator: z.string().max(1),
    groupSeparator: z.string().max(1),
    uses24HourClock: z.boolean(),
  }),
});
export type QuestionPayload = z.infer<typeof questionPayloadSchema>;

export const askRequestSchema = questionPayloadSchema.extend({
  requestKey: requestKeySchema,
});
export type AskRequest = z.infer<typeof askRequestSchema>;

const answerSchema = z.object({text: z.string(), creditsUsed: z.int()});
export type Answer = z.infer<typeof answerSchema>;

export const askResponseSchema = answerSchema.extend({profile: profileSchema});
export type AskResponse = z.infer<typeof askResponseSchema>;

export const capabilitiesSchema = z.object({answersOpenQuestions: z.boolean()});

export const REPORT_REASONS = ['wrong', 'unhelpful', 'harmful'] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

/** PostgreSQL's text type cannot hold U+0000. */
const removeNullCharacters = (text: string): string =>
  text.replaceAll('\0', '');

export const answerReportSchema = z.object({
  /** The answer's message id, so that a retry stores one report. */
  requestKey: requestKeySchema,
  reason: z.enum(REPORT_REASONS),
  question: questionSchema.overwrite(removeNullCharacters),
  answer: z
    .string()
    .min(1)
    .max(MAX_ANSWER_LENGTH)
    .overwrite(removeNullCharacters),
});
export type AnswerReport = z.infer<typeof answerReportSchema>;

const replySchema = answerSchema.extend({
  kind: z.enum(['answer', 'clarification', 'refusal', 'emergency']),
  /** Questions to offer after a clarification. */
  suggestions: z.array(z.string()).optional(),
  /** Absent for a reply that the phone made alone. */
  payload: questionPayloadSchema.optional(),
});
export type Reply = z.infer<typeof replySchema>;

const messageFields = {
  id: z.string(),
  /** `null` for a message made without an account. */
  accountId: z.string().nullable(),
  /** Ascends through the phone's messages, whatever its clock does. */
  sequence: z.int(),
  createdAt: z.iso.datetime(),
};

const assistantMessageSchema = replySchema.extend({
  ...messageFields,
  role: z.literal('assistant'),
  isReported: z.boolean().optional(),
});
export type AssistantMessage = z.infer<typeof assistantMessageSchema>;

export const chatMessageSchema = z.discriminatedUnion('role', [
  answerSchema.extend({...messageFields, role: z.literal('user')}),
  assistantMessageSchema,
]);
export type ChatMessage = z.infer<typeof chatMessageSchema>;
