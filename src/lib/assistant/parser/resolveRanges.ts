import {
  ALL_TIME_START,
  type Query,
  type Subject,
  type SubjectId,
} from '../../../models/query';
import type {DateRange, LocalDate} from '../../../models/time';
import {addDays, earlierOf, laterOf} from '../../calendar/dates';
import {daysBefore, oneDay} from '../../calendar/ranges';
import {USUAL_DAYS} from '../../health/series';
import {getPeriodRange, getPreviousRange} from '../../reports/periods';
import {getTraits, isIntermittent, isNightly} from '../subjects';
import {getUnitRange, splitIntoHalves} from './periodMath';
import type {DateContext, Period} from './period';
import {hasKeyword, isKeyword, type Token} from './tokenize';
import {UnclearQuestionError} from './unclearQuestion';

/** Measured during sleep or on waking, so the day's value answers for "last night" and "this morning". */
const OVERNIGHT_SUBJECTS: readonly SubjectId[] = [
  'respiratoryRate',
  'wristTemperature',
  'basalTemperature',
  'breathingDisturbances',
  'restingHeartRate',
  'hrv',
  'readiness',
];

/** The days of `period` that have begun, as `subject` dates its records. */
function getSubjectRange(
  {range, dayPart}: Period,
  subject: Subject,
  today: LocalDate,
): DateRange {
  if (range.from > today) {
    throw new UnclearQuestionError('future');
  }
  const isMorningRecord =
    dayPart === 'morning' &&
    (subject.id === 'weight' || getTraits(subject).recordUnit === 'workout');
  if (
    dayPart &&
    !isNightly(subject) &&
    !isMorningRecord &&
    !OVERNIGHT_SUBJECTS.includes(subject.id)
  ) {
    throw new UnclearQuestionError('timeOfDay');
  }
  // Monday's bedtime starts the night that ends on Tuesday.
  if (
    subject.id === 'bedtime' &&
    !dayPart &&
    range.from === range.to &&
    range.to < today
  ) {
    return oneDay(addDays(range.from, 1));
  }
  return {
    from: laterOf(range.from, ALL_TIME_START),
    to: laterOf(earlierOf(range.to, today), ALL_TIME_START),
  };
}

/** The range of a question that names no period. */
export function getDefaultRange(
  {subject, statistic, filters, groupBy, rateUnit}: Omit<Query, 'ranges'>,
  today: LocalDate,
): DateRange {
  const isAmount = ['summary', 'average', 'trend', 'countWithout'].includes(
    statistic,
  );
  if (subject.id === 'cycle' || (!isAmount && groupBy !== 'weekday')) {
    return {from: ALL_TIME_START, to: today};
  }
  if (filters.some(({kind}) => kind === 'condition')) {
    return getPeriodRange('1y', today);
  }
  if (filters.length > 0 || groupBy || rateUnit) {
    return getPeriodRange('3m', today);
  }
  if (statistic !== 'summary') {
    return getPeriodRange('30d', today);
  }
  return isIntermittent(subject) ? getPeriodRange('7d', today) : oneDay(today);
}

/** The ranges of `periods`, with the other side of a comparison added where the question implies it. */
export function resolveRanges(
  tokens: readonly Token[],
  periods: readonly Period[],
  subject: Subject,
  impliesComparison: boolean,
  {today, weekStart}: DateContext,
): DateRange[] {
  const ranges = periods.map(period => getSubjectRange(period, subject, today));
  if (!impliesComparison || ranges.length > 1) {
    return ranges;
  }
  if (hasKeyword(tokens, 'usual')) {
    const range = ranges[0] ?? getPeriodRange('7d', today);
    return [range, daysBefore(range.from, USUAL_DAYS)];
  }
  if (ranges.length === 0) {
    return ranges;
  }
  const [range] = ranges;
  const [{unit}] = periods;
  const periodIndex = tokens.findIndex(({period}) => period);
  const lead = tokens
    .slice(0, periodIndex)
    .filter(token => !isKeyword(token, 'filler', 'auxiliary'));
  const isBaseline =
    hasKeyword(lead, 'versus') &&
    (/^(than|vs|v|versus|against)$/.test(lead.at(-1)?.text ?? '') ||
      isKeyword(lead.at(-1), 'with', 'rangeEnd'));
  if (isBaseline && range.to < today) {
    const from = unit
      ? getUnitRange(today, unit, weekStart).from
      : laterOf(addDays(range.to, 1), getPeriodRange('30d', today).from);
    return [{from, to: today}, range];
  }
  if (subject.id === 'weight' && !hasKeyword(tokens, 'versus')) {
    return ranges;
  }
  if (
    hasKeyword(tokens, 'since') &&
    range.from !== ALL_TIME_START &&
    range.from < range.to
  ) {
    return splitIntoHalves(range);
  }
  if (unit) {
    return [range, getUnitRange(addDays(range.from, -1), unit, weekStart)];
  }
  return range.from === range.to ? [range, getPreviousRange(range)] : ranges;
}
