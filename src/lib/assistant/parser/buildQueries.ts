import {
  MAX_RANGE_COUNT,
  type DayFilter,
  type Query,
  type Statistic,
  type Subject,
} from '../../../models/query';
import type {Weekday} from '../../../models/time';
import type {Formatter} from '../../format/formatter';
import {getTraits} from '../subjects';
import {assertAnswerable} from './assertAnswerable';
import {resolveCondition} from './extractCondition';
import type {DateContext} from './period';
import {applyOffset, resolvePeriods} from './resolvePeriods';
import {getDefaultRange, resolveRanges} from './resolveRanges';
import {
  resolveDirection,
  resolveGrouping,
  resolveStatistics,
} from './resolveStatistics';
import {resolveThreshold} from './resolveThreshold';
import {hasKeyword, isKeyword, type Token} from './tokenize';
import {UnclearQuestionError} from './unclearQuestion';

export interface Clause {
  tokens: readonly Token[];
  conditionTokens: readonly Token[];
  subject: Subject;
  /** The previous question's query, which supplies what a follow-up omits. */
  base?: Query;
}

export interface QueryContext extends DateContext {
  format: Formatter;
}

const COMPARABLE_STATISTICS: readonly Statistic[] = [
  'summary',
  'total',
  'average',
];
const THRESHOLD_STATISTICS: readonly Statistic[] = [
  'count',
  'streak',
  'latest',
  'first',
];

function resolveFilters(
  {tokens, conditionTokens, subject}: Clause,
  format: Formatter,
): DayFilter[] {
  const weekdayFilters = tokens.flatMap(({weekdays, text}): DayFilter[] => {
    // Friday's bedtime starts the night that ends on Saturday.
    const isEvening =
      subject.id === 'bedtime' &&
      weekdays?.length === 1 &&
      !text.endsWith('nights');
    if (
      weekdays &&
      /(night|morning)s$/.test(text) &&
      getTraits(subject).recordUnit !== 'night'
    ) {
      throw new UnclearQuestionError('timeOfDay');
    }
    return weekdays
      ? [
          {
            kind: 'weekdays',
            weekdays: isEvening
              ? [((weekdays[0] + 1) % 7) as Weekday]
              : weekdays,
          },
        ]
      : [];
  });
  const hasCondition = conditionTokens.length > 0;
  if (weekdayFilters.length > (hasCondition ? 0 : 2)) {
    throw new UnclearQuestionError('unsupported');
  }
  return hasCondition
    ? [resolveCondition(conditionTokens, subject, format)]
    : weekdayFilters;
}

function getComplement(filter: DayFilter): DayFilter {
  return filter.kind === 'condition'
    ? {...filter, isNegated: !filter.isNegated}
    : {
        ...filter,
        weekdays: ([1, 2, 3, 4, 5, 6, 0] as const).filter(
          weekday => !filter.weekdays.includes(weekday),
        ),
      };
}

function getDefaultStatistic(
  {tokens, subject, base}: Clause,
  hasSelection: boolean,
): Statistic {
  const {aggregation} = getTraits(subject);
  const needsSameSubject =
    base?.threshold !== undefined || base?.statistic === 'countWithout';
  const isNewPeriodOfLatest =
    base?.statistic === 'latest' && aggregation === 'level' && hasSelection;
  if (
    base &&
    !isNewPeriodOfLatest &&
    (!needsSameSubject || base.subject.id === subject.id)
  ) {
    return base.statistic;
  }
  if (hasSelection || base) {
    return 'summary';
  }
  if (aggregation === 'level') {
    const isTypical =
      subject.id === 'timeInRange' ||
      (subject.id !== 'weight' &&
        subject.id !== 'height' &&
        hasKeyword(tokens, 'habitual'));
    return isTypical ? 'average' : 'latest';
  }
  if (hasKeyword(tokens, 'habitual', 'overview')) {
    return 'average';
  }
  return aggregation === 'event' || getTraits(subject).recordUnit === 'workout'
    ? 'total'
    : 'summary';
}

function resolveRateUnit(tokens: readonly Token[]): Query['rateUnit'] {
  if (hasKeyword(tokens, 'perWeek', 'week')) {
    return 'week';
  }
  return hasKeyword(tokens, 'perMonth', 'month') ? 'month' : undefined;
}

/** Only totals and averages compare within one query. Any other statistic gets a query for each selection. */
function splitSelections(query: Query): Query[] {
  const {ranges, filters, statistic} = query;
  if (
    ranges.length > MAX_RANGE_COUNT ||
    (ranges.length > 1 && filters.length > 1)
  ) {
    throw new UnclearQuestionError('unsupported');
  }
  const usesFilters =
    statistic !== 'goal' &&
    statistic !== 'streak' &&
    query.subject.id !== 'cycle';
  if (filters.length > 0 && !usesFilters) {
    throw new UnclearQuestionError('unsupported');
  }
  if (
    COMPARABLE_STATISTICS.includes(statistic) &&
    query.subject.id !== 'cycle'
  ) {
    return [query];
  }
  return filters.length > 1
    ? filters.map(filter => ({...query, filters: [filter]}))
    : ranges.map(range => ({...query, ranges: [range]}));
}

function buildQuery(
  clause: Clause,
  namedStatistic: Statistic | undefined,
  context: QueryContext,
): Query {
  const {tokens, subject, base} = clause;
  const threshold = resolveThreshold(tokens, subject, context.format);
  const namedFilters = resolveFilters(clause, context.format);
  const periods = resolvePeriods(tokens, context).map(period =>
    base
      ? applyOffset(period, base.ranges[base.ranges.length - 1], context)
      : period,
  );
  const isComparable =
    !namedStatistic ||
    namedStatistic === 'trend' ||
    COMPARABLE_STATISTICS.includes(namedStatistic);
  const isComparison =
    isComparable &&
    hasKeyword(
      tokens,
      'versus',
      'usual',
      'trend',
      'more',
      'less',
      'better',
      'worse',
      'otherDays',
    );
  const comparesFilters =
    isComparable &&
    namedFilters.length === 1 &&
    periods.length < 2 &&
    (isComparison || namedFilters[0].kind === 'condition');
  const comparesRanges = isComparison && namedFilters.length === 0;
  const extendsBase =
    base !== undefined && hasKeyword(tokens, 'versus') && periods.length === 1;
  // "Is that more than usual?"
  const ratesBase =
    base !== undefined && hasKeyword(tokens, 'usual') && periods.length === 0;

  const namedRanges = resolveRanges(
    tokens,
    ratesBase ? [{range: base.ranges[0]}] : periods,
    subject,
    comparesRanges && !extendsBase,
    context,
  );
  const ranges = extendsBase ? [base.ranges[0], ...namedRanges] : namedRanges;
  const ownFilters = comparesFilters
    ? [namedFilters[0], getComplement(namedFilters[0])]
    : namedFilters;
  const filters = ownFilters.length > 0 ? ownFilters : (base?.filters ?? []);
  const hasTwoSides = ranges.length > 1 || filters.length > 1;

  let statistic =
    namedStatistic ??
    getDefaultStatistic(clause, ranges.length + namedFilters.length > 0);
  if (hasTwoSides && statistic === 'trend') {
    statistic = 'summary';
  } else if (!hasTwoSides && comparesRanges) {
    statistic = 'trend';
  }
  const inherited = statistic === base?.statistic ? base : undefined;
  const keepsThreshold =
    base?.subject.id === subject.id && THRESHOLD_STATISTICS.includes(statistic);
  const isExtreme = statistic === 'highest' || statistic === 'lowest';
  const isYesOrNo =
    isKeyword(
      tokens.find(token => !isKeyword(token, 'conjunction')),
      'auxiliary',
      'habitual',
    ) && !hasKeyword(tokens, 'alternative');
  const query = {
    subject,
    statistic,
    filters,
    threshold: threshold ?? (keepsThreshold ? base.threshold : undefined),
    groupBy: isExtreme ? (resolveGrouping(tokens) ?? base?.groupBy) : undefined,
    rateUnit:
      COMPARABLE_STATISTICS.includes(statistic) &&
      getTraits(subject).aggregation !== 'level'
        ? (resolveRateUnit(tokens) ?? inherited?.rateUnit)
        : undefined,
    expectedSign:
      isYesOrNo && isComparison ? resolveDirection(tokens, subject) : undefined,
  };
  const inheritedRanges =
    statistic === 'trend' || filters.length > 1
      ? base?.ranges.slice(0, 1)
      : base?.ranges;
  return {
    ...query,
    ranges:
      ranges.length > 0
        ? ranges
        : (inheritedRanges ?? [getDefaultRange(query, context.today)]),
  };
}

export function buildQueries(clause: Clause, context: QueryContext): Query[] {
  const {tokens, subject} = clause;
  if (subject.id === 'cycle') {
    if (hasKeyword(tokens, 'highest', 'lowest', 'first', 'negation')) {
      throw new UnclearQuestionError('unsupported');
    }
    return splitSelections(buildQuery(clause, 'latest', context));
  }
  assertAnswerable(tokens, subject);
  const statistics = resolveStatistics(tokens, subject);
  return (statistics.length > 0 ? statistics : [undefined]).flatMap(statistic =>
    splitSelections(buildQuery(clause, statistic, context)),
  );
}
