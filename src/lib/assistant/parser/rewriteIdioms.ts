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

/** Replaces wording whose tokens, taken one by one, would mean something else. */
export function rewriteIdioms(original: readonly Token[]): Token[] {
  // Gaining elevation is no trend.
  const isAscent = hasKeyword(original, 'climb');
  const tokens = original
    .filter(token => !(isAscent && isKeyword(token, 'weightChange')))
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
