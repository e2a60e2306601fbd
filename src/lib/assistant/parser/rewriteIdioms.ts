import {ALL_TIME_START} from '../../../models/query';
import {getTraits} from '../subjects';
import {mentionsSubject} from './resolveSubjects';
import {hasKeyword, hasText, isKeyword, type Token} from './tokenize';

const REST_DAY_TOKENS: Token[] = [
  {text: 'no', keywords: ['negation']},
  {text: 'workout', keywords: [], subject: {id: 'workouts'}},
  {text: 'days', keywords: ['day']},
];

const SLEEP_TOKEN: Token = {
  text: 'sleep',
  keywords: [],
  subject: {id: 'sleep'},
};

/** "Did I run more than 20 km last month" asks for the period's figure, not for the runs over 20 km. */
function removePeriodThreshold(tokens: Token[]): Token[] {
  const hasLongPeriod = tokens.some(
    ({period}) =>
      period &&
      period.range.from < period.range.to &&
      period.range.from !== ALL_TIME_START,
  );
  const selectsRecords =
    hasKeyword(
      tokens,
      'day',
      'when',
      'onDays',
      'after',
      'before',
      'streak',
      'negation',
    ) || hasText(tokens, /^(any|(each|every) (day|night))$/);
  if (
    !isKeyword(tokens[0], 'auxiliary') ||
    !hasLongPeriod ||
    selectsRecords ||
    !tokens.some(({isAmount}) => isAmount)
  ) {
    return tokens;
  }
  return tokens
    .filter(
      token =>
        token.text !== 'than' &&
        !isKeyword(
          token,
          'more',
          'less',
          'above',
          'below',
          'atLeast',
          'atMost',
        ),
    )
    .map(token => ({...token, isAmount: false}));
}

/** A comma between two subjects or two periods is a conjunction. Any other comma is dropped. */
function resolveCommas(tokens: readonly Token[]): Token[] {
  return tokens.flatMap((token, index): Token[] => {
    if (token.text !== ',') {
      return [token];
    }
    const [previous, next] = [tokens[index - 1], tokens[index + 1]];
    const isList =
      (previous?.subject && next?.subject) ??
      (previous?.period && next?.period);
    return isList ? [{text: 'and', keywords: ['conjunction']}] : [];
  });
}

/**
 * Drops an opening remark, as in "I am worn out, how far was my last run?". The question must name its
 * own subject and period, and the remark must not narrow them.
 */
function removeOpeningRemark(tokens: readonly Token[]): readonly Token[] {
  const questionIndex = tokens.findIndex(({text}) =>
    /^(how|what|which)\b/.test(text),
  );
  const remark = tokens.slice(0, Math.max(0, questionIndex));
  const question = tokens.slice(remark.length);
  const isRemark =
    remark.some(({isUnknown}) => isUnknown) &&
    /^(i|im|ive|my|that|just|feeling|ugh|wow|sorry)$/.test(remark[0].text) &&
    !remark.some(({weekdays, isAmount}) => weekdays ?? isAmount) &&
    !hasText(remark, /^(only|except|excluding|without)$/);
  const isSelfContained =
    mentionsSubject(question) &&
    (question.some(({period}) => period) || hasKeyword(question, 'latest'));
  return isRemark && isSelfContained ? question : tokens;
}

/** Replaces wording whose tokens, taken one by one, would mean something else. */
export function rewriteIdioms(allTokens: readonly Token[]): Token[] {
  const original = removeOpeningRemark(resolveCommas(allTokens));
  const namesShift = original.some(
    ({subject}) => subject?.tag === 'nightShift',
  );
  // Gaining elevation is no trend.
  const isAscent = hasKeyword(original, 'climb');
  const tokens = original
    .filter(token => !(isAscent && isKeyword(token, 'weightChange')))
    .filter(({text}) => !(namesShift && /^work(ed)?$/.test(text)))
    .flatMap(token => (isKeyword(token, 'restDay') ? REST_DAY_TOKENS : token));
  const impliesSleep =
    !mentionsSubject(tokens) &&
    hasText(tokens, /\bnights?$/) &&
    hasKeyword(tokens, 'duration');
  const hasLevelSubject = tokens.some(
    ({subject}) => subject && getTraits(subject).aggregation === 'level',
  );
  const completed = impliesSleep ? [...tokens, SLEEP_TOKEN] : tokens;
  return hasLevelSubject ? completed : removePeriodThreshold(completed);
}
