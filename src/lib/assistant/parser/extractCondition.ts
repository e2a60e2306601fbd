import type {Condition, Subject} from '../../../models/query';
import type {Formatter} from '../../format/formatter';
import {isIntermittent, isNightly} from '../subjects';
import {mentionsSubject, resolveSubjects} from './resolveSubjects';
import {resolveThreshold} from './resolveThreshold';
import {hasKeyword, hasText, isKeyword, type Token} from './tokenize';
import {UnclearQuestionError} from './unclearQuestion';

export interface ConditionSplit {
  mainTokens: Token[];
  /** The part that selects days, such as "after a run". Empty if there is none. */
  conditionTokens: Token[];
}

type Span = [start: number, end: number];

const namesSubject = (token: Token): boolean => mentionsSubject([token]);

/** The end of the phrase whose subject is the first one at or after `start`. */
function findPhraseEnd(tokens: readonly Token[], start: number): number {
  const subjectIndex = tokens.findIndex(
    (token, index) => index >= start && namesSubject(token),
  );
  if (subjectIndex < 0) {
    return start;
  }
  const end = tokens.findIndex(
    (token, index) =>
      index > subjectIndex &&
      (token.period ||
        token.weekdays ||
        /^(what|whats|how)\b/.test(token.text) ||
        isKeyword(
          token,
          'auxiliary',
          'habitual',
          'conjunction',
          'alternative',
          'usual',
        ) ||
        (isKeyword(token, 'versus') && !tokens[index + 1]?.isAmount)),
  );
  return end < 0 ? tokens.length : end;
}

/** "Does caffeine affect my sleep", "does my sleep depend on steps", "the link between steps and sleep". */
function findRelationSpan(tokens: readonly Token[]): Span | undefined {
  const verbIndex = tokens.findIndex(token =>
    isKeyword(token, 'affects', 'dependsOn'),
  );
  if (verbIndex < 0) {
    return undefined;
  }
  const firstIndex = tokens.findIndex(namesSubject);
  const lastIndex = tokens.findLastIndex(namesSubject);
  if (firstIndex === lastIndex) {
    throw new UnclearQuestionError('unsupported');
  }
  if (isKeyword(tokens[verbIndex], 'dependsOn')) {
    return [verbIndex, lastIndex + 1];
  }
  const isDirected = firstIndex < verbIndex && verbIndex < lastIndex;
  if (isDirected) {
    return [firstIndex, verbIndex + 1];
  }
  const {subject} = tokens[firstIndex];
  const driverIndex = subject && isNightly(subject) ? lastIndex : firstIndex;
  return [driverIndex, driverIndex + 1];
}

/** "When I drink alcohol", "after a run", "on days with 10,000 steps". */
function listMarkedSpans(tokens: readonly Token[]): Span[] {
  return tokens.flatMap((token, index): Span[] => {
    const isMarker =
      isKeyword(token, 'when', 'onDays') ||
      (isKeyword(token, 'after') && !tokens[index + 1]?.isAmount) ||
      (isKeyword(token, 'with') &&
        (isKeyword(token, 'negation') || isKeyword(tokens[index - 1], 'day')));
    const isQuestionWord =
      token.text === 'when' &&
      isKeyword(tokens[index + 1], 'auxiliary', 'habitual');
    const start = isKeyword(tokens[index - 1], 'day') ? index - 1 : index;
    return isMarker && !isQuestionWord
      ? [[start, findPhraseEnd(tokens, index)]]
      : [];
  });
}

/** "On workout days", "on rest days", and any tag. */
function listAttributeSpans(tokens: readonly Token[]): Span[] {
  return tokens.flatMap((token, index): Span[] => {
    const start = isKeyword(tokens[index - 1], 'negation') ? index - 1 : index;
    const dayIndex = tokens[index + 1]?.text === 'free' ? index + 2 : index + 1;
    if (token.subject && isKeyword(tokens[dayIndex], 'day')) {
      return [[start, dayIndex + 1]];
    }
    return token.subject?.tag
      ? [
          [
            tokens[index - 1]?.subject?.id === 'tags' ? index - 1 : start,
            index + 1,
          ],
        ]
      : [];
  });
}

/** Drops "than on rest days" or "vs when I don't", since every condition is compared with its complement. */
function removeComplement(
  tokens: Token[],
  conditionTokens: readonly Token[],
): Token[] {
  const ids = conditionTokens.flatMap(({subject}) =>
    subject?.id === 'exercise' ? ['exercise', 'workouts'] : subject?.id,
  );
  const isComplement =
    isKeyword(tokens[0], 'versus', 'alternative', 'conjunction') &&
    hasKeyword(tokens, 'negation') !==
      hasKeyword(conditionTokens, 'negation') &&
    tokens.every(
      ({subject, isAmount}) =>
        !isAmount && (!subject || ids.includes(subject.id)),
    );
  return isComplement
    ? tokens.filter(
        token => token.period || token.weekdays || isKeyword(token, 'since'),
      )
    : tokens;
}

/** Splits off a phrase that selects days by one subject, if the rest is about another. */
export function splitCondition(tokens: Token[]): ConditionSplit {
  const relationSpan = findRelationSpan(tokens);
  const spans = relationSpan
    ? [relationSpan]
    : [...listMarkedSpans(tokens), ...listAttributeSpans(tokens)];
  for (const [start, end] of spans) {
    const conditionTokens = tokens.slice(start, end);
    const mainTokens = [
      ...tokens.slice(0, start),
      ...removeComplement(tokens.slice(end), conditionTokens),
    ];
    const joinsThresholds =
      tokens[end]?.text === 'and' &&
      tokens.slice(end).some(({isAmount}) => isAmount);
    const hasOwnPeriod = conditionTokens.some(
      ({period, weekdays}) => period || weekdays,
    );
    if (
      !hasOwnPeriod &&
      !joinsThresholds &&
      mentionsSubject(conditionTokens) &&
      mentionsSubject(mainTokens.filter(({subject}) => subject?.id !== 'tags'))
    ) {
      return {mainTokens, conditionTokens};
    }
  }
  return {mainTokens: tokens, conditionTokens: []};
}

export function resolveCondition(
  tokens: readonly Token[],
  outcome: Subject,
  format: Formatter,
): Condition {
  // "When I drink" can only mean alcohol.
  const isBareDrink =
    hasKeyword(tokens, 'drink') &&
    !tokens.some(({subject, isAmount}) => subject || isAmount);
  const subjects: Subject[] = isBareDrink
    ? [{id: 'alcohol'}]
    : resolveSubjects(tokens);
  const [subject] = subjects;
  if (
    subjects.length !== 1 ||
    subject.id === 'cycle' ||
    hasKeyword(
      tokens,
      'highest',
      'lowest',
      'best',
      'worst',
      'latest',
      'first',
      'goal',
      'streak',
    )
  ) {
    throw new UnclearQuestionError('unsupported');
  }
  const threshold = resolveThreshold(tokens, subject, format);
  const isMedianSplit = !threshold && !isIntermittent(subject);
  const isUnqualified =
    !hasKeyword(tokens, 'more', 'less', 'affects', 'dependsOn') &&
    hasKeyword(tokens, 'when', 'onDays', 'after', 'with', 'day');
  // "Heart rate while running" and "glucose after eating" are about moments, not days.
  const isIntraday = hasText(tokens, /^while$/) && !subject.tag;
  if ((isMedianSplit && isUnqualified) || isIntraday) {
    throw new UnclearQuestionError('timeOfDay');
  }
  const isAfter = tokens.some(
    (token, index) => isKeyword(token, 'after') && !tokens[index + 1]?.isAmount,
  );
  return {
    kind: 'condition',
    subject,
    threshold,
    // Sleep belongs to the day of waking, so the night after a day has the next date.
    dayOffset: !isNightly(subject) && (isAfter || isNightly(outcome)) ? 1 : 0,
    isNegated:
      !threshold &&
      hasKeyword(tokens, 'negation') !==
        (isMedianSplit && hasKeyword(tokens, 'less')),
  };
}
