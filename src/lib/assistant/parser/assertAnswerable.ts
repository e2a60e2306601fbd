import type {Subject} from '../../../models/query';
import {getTraits, isNightly} from '../subjects';
import {hasKeyword, hasText, isKeyword, type Token} from './tokenize';
import {UnclearQuestionError} from './unclearQuestion';

/** "My last 5 runs" and "10 days" count things, and are no threshold. */
function isCountingAmount(
  token: Token,
  index: number,
  tokens: readonly Token[],
): boolean {
  const countsPeriods =
    /^\d{1,3}$/.test(token.text) &&
    isKeyword(tokens[index + 1], 'day', 'week', 'month', 'year', 'howOften');
  return (
    token.isAmount === true &&
    (countsPeriods ||
      /^(last|first|top|best)$/.test(tokens[index - 1]?.text ?? ''))
  );
}

/** Throws where every word is known, but the figure that they would select is not the one asked for. */
export function assertAnswerable(
  tokens: readonly Token[],
  subject: Subject,
): void {
  const {aggregation, measure} = getTraits(subject);
  const isPartOfDay =
    hasKeyword(tokens, 'partOfDay') ||
    (hasText(tokens, /^(at night|nightly)$/) && !isNightly(subject));
  if (isPartOfDay || (hasKeyword(tokens, 'clockTime') && measure !== 'clock')) {
    throw new UnclearQuestionError('timeOfDay');
  }
  // "The other day" names no date.
  if (
    tokens.some(
      ({text}, index) =>
        /^other (day|night)$/.test(text) && tokens[index - 1]?.text === 'the',
    )
  ) {
    throw new UnclearQuestionError('ambiguousPeriod');
  }
  const countingAmount = tokens.find(isCountingAmount);
  if (countingAmount) {
    throw new UnclearQuestionError('ambiguousAmount', [countingAmount.text]);
  }
  // "How long does it take me to fall asleep", "how many minutes was my heart rate above 150".
  const asksDurationOfLevel =
    aggregation === 'level' &&
    measure !== 'length' &&
    hasText(tokens, /^(how long|minutes|hours)$/);
  const asksEveryPeriod =
    hasText(tokens, /^(each|every) (week|month)$/) &&
    !hasKeyword(tokens, 'average', 'habitual');
  if (asksDurationOfLevel || asksEveryPeriod || hasKeyword(tokens, 'onset')) {
    throw new UnclearQuestionError('unsupported');
  }
}
