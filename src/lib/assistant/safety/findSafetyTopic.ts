import {splitWords} from '../parser/normalize';
import {EMERGENCY_RULES} from './emergencyRules';
import {MEDICAL_ADVICE_RULES} from './medicalAdviceRules';
import {readMessage} from './readMessage';
import {matchAny, type TopicRules} from './rule';
import {SELF_HARM_RULES} from './selfHarmRules';
import {CONDITION, MEDICINE} from './wordClasses';

export type SafetyTopic = 'selfHarm' | 'emergency' | 'medicalAdvice';

/** In descending order of urgency. */
const TOPICS: [SafetyTopic, TopicRules][] = [
  ['selfHarm', SELF_HARM_RULES],
  ['emergency', EMERGENCY_RULES],
  ['medicalAdvice', MEDICAL_ADVICE_RULES],
];

/** The most urgent topic in `message`, as typed or with its typos corrected. */
export function findSafetyTopic(message: string): SafetyTopic | undefined {
  const variants = readMessage(message);
  return TOPICS.find(([, {messageRules, statementRules}]) =>
    variants.some(
      ({wholeText, statements}) =>
        messageRules.some(rule => rule(wholeText)) ||
        statementRules.some(rule => rule(statements)),
    ),
  )?.[0];
}

const namesMedicalTerm = matchAny(
  CONDITION,
  MEDICINE,
  'diagnos\\w+|prescri\\w+|dosage',
);

/** Whether `text` names a condition or a medicine. */
export function hasMedicalTerm(text: string): boolean {
  return namesMedicalTerm(splitWords(text).join(' '));
}
