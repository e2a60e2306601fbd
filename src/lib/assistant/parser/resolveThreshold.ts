import type {Subject, Threshold} from '../../../models/query';
import type {Formatter} from '../../format/formatter';
import {parseAmount} from '../../input/parseAmount';
import {getTraits} from '../subjects';
import type {Keyword} from './keywords';
import {hasKeyword, type Token} from './tokenize';
import {UnclearQuestionError} from './unclearQuestion';

type Comparator = Threshold['comparator'];

const COMPARATOR_KEYWORDS: Record<Comparator, Keyword[]> = {
  above: ['above', 'more', 'after'],
  atLeast: ['atLeast'],
  below: ['below', 'less', 'before'],
  atMost: ['atMost'],
};

const OPPOSITE_COMPARATORS: Record<Comparator, Comparator> = {
  above: 'atMost',
  atLeast: 'below',
  below: 'atLeast',
  atMost: 'above',
};

export function negateThreshold({comparator, value}: Threshold): Threshold {
  return {comparator: OPPOSITE_COMPARATORS[comparator], value};
}

/** Minutes after midnight. A bedtime from 6 to 12 without "am" or "pm" is in the evening. */
function parseClockTime(text: string, {id}: Subject): number | undefined {
  const normalized = text.replace('midnight', '12 am').replace('noon', '12 pm');
  const [, hourText, minuteText = '0', meridiem] =
    /^([01]?\d|2[0-3])(?:[:.]([0-5]\d))? ?(?:([ap])m|oclock)?$/.exec(
      normalized,
    ) ?? [];
  if (hourText === undefined) {
    return undefined;
  }
  let hour = Number(hourText);
  if (meridiem) {
    hour = (hour % 12) + (meridiem === 'p' ? 12 : 0);
  } else if (
    id === 'bedtime' &&
    hour >= 6 &&
    hour <= 12 &&
    !hourText.startsWith('0')
  ) {
    hour = (hour + 12) % 24;
  }
  return 60 * hour + Number(minuteText);
}

function parseValue(
  text: string,
  subject: Subject,
  format: Formatter,
): number | undefined {
  const {measure, aggregation} = getTraits(subject);
  if (measure === 'clock') {
    return parseClockTime(text, subject);
  }
  if (
    aggregation === 'event' ||
    subject.id === 'workoutSpeed' ||
    subject.id === 'mood'
  ) {
    return undefined;
  }
  const normalized = text
    .replace('an hour', '1 h')
    .replace(/kilomet\w+|k$/, measure === 'distance' ? 'km' : 'k')
    .replace(/miles?/, 'mi');
  const parsed = parseAmount(
    normalized,
    measure,
    {min: 0, max: Number.MAX_SAFE_INTEGER},
    format,
  );
  return parsed.ok ? parsed.value : undefined;
}

/** The limit that the tokens put on `subject`. An amount with no comparator is a minimum. */
export function resolveThreshold(
  tokens: readonly Token[],
  subject: Subject,
  format: Formatter,
): Threshold | undefined {
  const amounts = tokens.filter(({isAmount}) => isAmount);
  if (amounts.length === 0) {
    return undefined;
  }
  const isClock = getTraits(subject).measure === 'clock';
  const comparators = (Object.keys(COMPARATOR_KEYWORDS) as Comparator[]).filter(
    comparator => hasKeyword(tokens, ...COMPARATOR_KEYWORDS[comparator]),
  );
  const followsBy = tokens[tokens.indexOf(amounts[0]) - 1]?.text === 'by';
  if (followsBy === isClock && comparators.length === 0) {
    comparators.push(isClock ? 'atMost' : 'atLeast');
  }
  const value = parseValue(amounts[0].text, subject, format);
  if (
    value === undefined ||
    amounts.length > 1 ||
    comparators.length !== 1 ||
    (followsBy && !isClock)
  ) {
    throw new UnclearQuestionError(
      'ambiguousAmount',
      amounts.map(({text}) => text),
    );
  }
  const threshold = {comparator: comparators[0], value};
  return hasKeyword(tokens, 'negation')
    ? negateThreshold(threshold)
    : threshold;
}
