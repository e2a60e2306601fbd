import {textOf} from '../../i18n';
import type {Measure, ValueRange} from '../../models/measure';
import type {Change} from '../../models/report';
import type {DateRange} from '../../models/time';
import {addDays, addMonths, fullMonthsBetween} from '../calendar/dates';
import {dayCount} from '../calendar/ranges';
import type {Formatter} from '../format/formatter';

type Wording = 'countable' | 'amount' | 'points' | 'level' | 'bareLevel';

const WORDINGS: Partial<Record<Measure, Wording>> = {
  count: 'countable',
  steps: 'countable',
  floors: 'countable',
  drinks: 'countable',
  hours: 'amount',
  duration: 'amount',
  minutes: 'amount',
  energy: 'amount',
  distance: 'amount',
  elevation: 'amount',
  length: 'amount',
  grams: 'amount',
  milligrams: 'amount',
  volume: 'amount',
  percent: 'points',
  // The unit is too long to repeat beside the figure.
  oxygenUptake: 'bareLevel',
  finePercent: 'points',
};

/** A previous period with under this share of the current one's records is no fair comparison. */
const MIN_PREVIOUS_SHARE = 0.25;

const t = textOf('reports');

export function isComparable(
  currentCount: number,
  previousCount: number,
): boolean {
  return (
    previousCount > 0 && previousCount >= currentCount * MIN_PREVIOUS_SHARE
  );
}

/** `difference` is the current figure less the previous one. It is flat if it displays as zero. */
export function describeChange(
  difference: number,
  measure: Measure,
  format: Formatter,
): Change {
  const amount = format.difference(measure, difference);
  if (!/[1-9]/.test(amount)) {
    return {direction: 'flat', text: t('change.flat')};
  }
  const direction = difference > 0 ? 'up' : 'down';
  const number = format.figure(measure, Math.abs(difference)).value;
  const wording = WORDINGS[measure] ?? 'level';
  const key = wording === 'points' && number === '1' ? 'point' : wording;
  return {direction, text: t(`change.${key}.${direction}`, {amount, number})};
}

/** `30 days`, or `3 months` for a range of several whole months. */
export function formatRangeLength(range: DateRange): string {
  const dayBefore = addDays(range.from, -1);
  const monthCount = fullMonthsBetween(dayBefore, range.to);
  return monthCount > 1 && addMonths(range.to, -monthCount) === dayBefore
    ? textOf('common')('count.month', {count: monthCount})
    : textOf('common')('count.day', {count: dayCount(range)});
}

/** `That is 18 min more than in the 30 days before.` */
export function explainChange(
  change: Change | undefined,
  range: DateRange,
  subject: string = t('change.subject'),
): string | undefined {
  if (!change) {
    return undefined;
  }
  const period = formatRangeLength(range);
  return change.direction === 'flat'
    ? t('change.flatSentence', {subject, period})
    : t('change.sentence', {subject, change: change.text, period});
}

/** A value that displays the same as a limit is within the range. */
export function compareWithUsual(
  value: number,
  {min, max}: ValueRange,
  measure: Measure,
  format: Formatter,
): 'below' | 'within' | 'above' {
  if (value >= min && value <= max) {
    return 'within';
  }
  const limit = value < min ? min : max;
  if (format.amount(measure, value) === format.amount(measure, limit)) {
    return 'within';
  }
  return value < min ? 'below' : 'above';
}

export function joinSentences(
  ...sentences: (string | undefined)[]
): string | undefined {
  return sentences.filter(Boolean).join(' ') || undefined;
}
