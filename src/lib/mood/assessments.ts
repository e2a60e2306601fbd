import {textOf} from '../../i18n';
import type {Sample} from '../../models/sample';

const t = textOf('log');

export const ASSESSMENT_IDS = ['phq9', 'gad7'] as const;
export type AssessmentId = (typeof ASSESSMENT_IDS)[number];

export const MAX_SCORES: Record<AssessmentId, number> = {phq9: 27, gad7: 21};

/** Indexed by the stored answer code. */
const ANSWER_IDS = [
  'notAtAll',
  'severalDays',
  'overHalfTheDays',
  'nearlyEveryDay',
  'declined',
] as const;

/** `value` is the score. */
export interface Assessment extends Sample {
  metric: AssessmentId;
}

export interface AssessmentAnswer {
  question: string;
  answer: string;
}

/** Questions without a stored answer are left out. */
export function listAnswers({metric, detail}: Assessment): AssessmentAnswer[] {
  const questions = t(`assessment.${metric}.questions`, {returnObjects: true});
  return (detail?.answers ?? [])
    .slice(0, questions.length)
    .map((code, index) => ({
      question: questions[index],
      answer: t(`assessment.answer.${ANSWER_IDS[code] ?? 'declined'}`),
    }));
}
