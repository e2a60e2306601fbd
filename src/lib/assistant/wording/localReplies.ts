import {textOf} from '../../../i18n';
import type {Reply} from '../../../models/assistant';
import type {Subject} from '../../../models/query';
import type {Formatter} from '../../format/formatter';
import type {ParsedQuestion} from '../parser/parseQuestion';
import type {SafetyTopic} from '../safety/findSafetyTopic';
import {getSubjectNoun} from './phrases';

const MAX_QUOTED_WORDS = 3;
const MAX_QUOTED_LENGTH = 24;

const t = textOf('assistant');

export function createSafetyReply(topic: SafetyTopic): Reply {
  const disclaimer = textOf('common')('disclaimer');
  const text =
    topic === 'selfHarm'
      ? `${t('safety.selfHarm')} ${textOf('log')('help.selfHarm.body')}`
      : t(`safety.${topic}`, {disclaimer});
  return {
    kind: topic === 'medicalAdvice' ? 'refusal' : 'emergency',
    text,
    creditsUsed: 0,
  };
}

/** For every reply to a message that may describe a danger which `findSafetyTopic` missed. */
export function appendHelpPointer(text: string): string {
  return `${text}\n\n${t('safety.helpPointer')}`;
}

/** Takes the place of the sign-in screen or the Paywall, which would cover the pointer to help. */
export function createBlockedReply(
  failure: 'unauthorized' | 'paymentRequired',
): Reply {
  return {
    kind: 'clarification',
    text: appendHelpPointer(t(`blocked.${failure}`)),
    creditsUsed: 0,
  };
}

/** Questions about `subject` that the parser understands. */
export function suggestQuestions(subject: Subject | undefined): string[] {
  if (!subject) {
    return [t('suggestion.overview'), t('suggestion.bestWeek')];
  }
  if (subject.id === 'cycle') {
    return [t('suggestion.nextPeriod')];
  }
  const noun = getSubjectNoun(subject);
  return [t('suggestion.recent', {noun}), t('suggestion.trend', {noun})];
}

export function createClarification(
  {reason, words, subject}: Extract<ParsedQuestion, {kind: 'unclear'}>,
  format: Formatter,
): Reply {
  const quotedWords = words
    .slice(0, MAX_QUOTED_WORDS)
    .map(word => `“${[...word].slice(0, MAX_QUOTED_LENGTH).join('')}”`);
  const alternatives: Partial<Record<typeof reason, Subject[]>> = {
    ambiguousDrink: [{id: 'water'}, {id: 'alcohol'}],
    needsSport: [
      {id: 'workoutSpeed', sport: 'run'},
      {id: 'workoutSpeed', sport: 'ride'},
    ],
  };
  const text = t(`clarify.${reason}`, {words: format.list(quotedWords)});
  return {
    kind: 'clarification',
    text: reason === 'thanks' ? text : appendHelpPointer(text),
    creditsUsed: 0,
    suggestions:
      alternatives[reason]?.map(each => suggestQuestions(each)[0]) ??
      suggestQuestions(subject),
  };
}
