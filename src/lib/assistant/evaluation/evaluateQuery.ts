import type {Finding, Selection} from '../../../models/finding';
import type {DayFilter, Query} from '../../../models/query';
import type {DateRange} from '../../../models/time';
import {computeWeightTrend} from '../../body/weightTrend';
import {addDays, laterOf} from '../../calendar/dates';
import {dayCount, includesDate} from '../../calendar/ranges';
import {maxBy, unique} from '../../collections';
import {isComparable} from '../../reports/comparison';
import {getPreviousRange} from '../../reports/periods';
import {median} from '../../stats';
import {splitIntoHalves} from '../parser/periodMath';
import {getTraits, isGrowing, isIntermittent} from '../subjects';
import {computeAggregate} from './aggregate';
import {
  countSelectedDays,
  isMinimum,
  meetsThreshold,
  selectComplete,
  selectObservations,
  toComparable,
  type Observation,
  type QueryData,
} from './observation';
import {findGroup, findRecord} from './rank';

type Evaluator = (
  query: Query,
  selection: Selection,
  observations: readonly Observation[],
  data: QueryData,
) => Finding | undefined;

/** Gives a condition on a continuous subject its median as the threshold. */
function resolveFilter(
  filter: DayFilter,
  {conditionObservations, today}: QueryData,
): DayFilter {
  if (
    filter.kind === 'weekdays' ||
    filter.threshold ||
    isIntermittent(filter.subject)
  ) {
    return filter;
  }
  const {subject} = filter;
  const value = median(
    selectComplete(subject, conditionObservations, today).map(each =>
      toComparable(subject, each.value),
    ),
  );
  return value === undefined
    ? filter
    : {...filter, threshold: {comparator: 'above', value}};
}

function compareSelections(
  query: Query,
  selections: readonly Selection[],
  data: QueryData,
): Finding {
  const aggregates = selections.map(selection =>
    computeAggregate(
      query,
      selection,
      selectObservations(selection, data),
      data,
    ),
  );
  // The other days alone do not answer a question about the days that meet a condition.
  const askedAggregates =
    query.filters[0]?.kind === 'condition'
      ? aggregates.slice(0, query.ranges.length)
      : aggregates;
  const isEmpty = askedAggregates.every(({recordCount}) => recordCount === 0);
  return isEmpty && (selections.length === 1 || !isIntermittent(query.subject))
    ? {kind: 'missing', reason: 'empty', ...selections[0]}
    : {kind: 'aggregates', aggregates};
}

/** Today's growing total is decided only once it has passed a minimum. */
function selectDecided(
  {subject, threshold}: Query,
  observations: readonly Observation[],
  {today}: QueryData,
): Observation[] {
  return observations.filter(
    each =>
      !threshold ||
      !isGrowing(subject) ||
      each.date < today ||
      (isMinimum(threshold) && meetsThreshold(subject, each, threshold)),
  );
}

const countMatches: Evaluator = (query, selection, observations, data) => {
  const decided = selectDecided(query, observations, data);
  const matchCount = decided.filter(each =>
    meetsThreshold(query.subject, each, query.threshold),
  ).length;
  return {kind: 'count', ...selection, matchCount, recordCount: decided.length};
};

const countDaysWithout: Evaluator = (_query, selection, observations, data) => {
  const recordCount = countSelectedDays(selection, data);
  return {
    kind: 'count',
    ...selection,
    recordCount,
    matchCount: recordCount - unique(observations.map(({date}) => date)).length,
  };
};

/** A day with no record ends a streak. Today ends one only when its value is final. */
const findStreak: Evaluator = (query, selection, observations, data) => {
  const decided = selectDecided(query, observations, data);
  const streaks: DateRange[] = [];
  for (const date of unique(
    decided
      .filter(each => meetsThreshold(query.subject, each, query.threshold))
      .map(each => each.date),
  )) {
    const last = streaks.at(-1);
    if (last && addDays(last.to, 1) === date) {
      last.to = date;
    } else {
      streaks.push({from: date, to: date});
    }
  }
  const {today} = data;
  const isTodayFinal =
    !isIntermittent(query.subject) && decided.at(-1)?.date === today;
  const current = streaks.find(
    ({to}) => to >= addDays(today, isTodayFinal ? 0 : -1),
  );
  const currentLength = current ? dayCount(current) : 0;
  return {
    kind: 'streak',
    ...selection,
    longest: maxBy(streaks, dayCount),
    currentLength: selection.range.to === today ? currentLength : undefined,
  };
};

/** As in the Body report: from the previous period's last trend value or, without one, the range's first. */
const findWeightChange: Evaluator = (_query, selection, observations, data) => {
  const trend = [
    ...computeWeightTrend(
      new Map(data.observations.map(each => [each.date, each])),
    ),
  ].map(([date, {value}]) => ({date, value}));
  const inRange = trend.filter(({date}) => includesDate(selection.range, date));
  const previousRange = getPreviousRange(selection.range);
  const baseline =
    trend.findLast(({date}) => includesDate(previousRange, date)) ?? inRange[0];
  const latest = inRange[inRange.length - 1];
  const [first, last] = [
    observations[0],
    observations[observations.length - 1],
  ].map(({date, value}) => ({date, value}));
  return baseline === latest
    ? undefined
    : {
        kind: 'weightChange',
        ...selection,
        dayCount: observations.length,
        trend: [baseline, latest],
        weighIns: [first, last],
      };
};

/** Against the previous period, as in the reports. If that has too few records, the second half against the first. */
const findTrend: Evaluator = (query, selection, observations, data) => {
  if (query.subject.id === 'weight' && !selection.filter) {
    return findWeightChange(query, selection, observations, data);
  }
  const previous = {...selection, range: getPreviousRange(selection.range)};
  const hasPrevious = isIntermittent(query.subject)
    ? data.firstDate <= previous.range.from
    : isComparable(
        observations.length,
        selectObservations(previous, data).length,
      );
  if (hasPrevious) {
    return compareSelections(query, [selection, previous], data);
  }
  const {from, to} = selection.range;
  const covered = {from: laterOf(from, data.firstDate), to};
  return covered.from < to
    ? compareSelections(
        query,
        splitIntoHalves(covered).map(range => ({...selection, range})),
        data,
      )
    : undefined;
};

function getEvaluator({
  subject,
  statistic,
  groupBy,
  ranges: [range],
}: Query): Evaluator | undefined {
  const {aggregation, recordUnit} = getTraits(subject);
  const hasDailyRecords =
    aggregation !== 'event' && (recordUnit === 'day' || recordUnit === 'night');
  switch (statistic) {
    case 'highest':
    case 'lowest':
      return groupBy && !(groupBy === 'day' && hasDailyRecords)
        ? findGroup
        : findRecord;
    case 'latest':
    case 'first':
      return findRecord;
    case 'count':
      return hasDailyRecords &&
        aggregation !== 'level' &&
        range.from === range.to
        ? undefined
        : countMatches;
    case 'streak':
      return findStreak;
    case 'trend':
      return findTrend;
    default:
      return undefined;
  }
}

/** Computes the aggregates that answer `query`. Goals and the cycle have their own evaluation. */
export function evaluateQuery(query: Query, data: QueryData): Finding {
  const filters =
    query.filters.length > 0
      ? query.filters.map(filter => resolveFilter(filter, data))
      : [undefined];
  const selections = query.ranges.flatMap(range =>
    filters.map(filter => ({range, filter})),
  );
  const evaluate =
    query.statistic === 'countWithout' ? countDaysWithout : getEvaluator(query);
  if (!evaluate) {
    return compareSelections(query, selections, data);
  }
  const [selection] = selections;
  const observations = selectObservations(selection, data);
  if (observations.length === 0) {
    return {kind: 'missing', reason: 'empty', ...selection};
  }
  return (
    evaluate(query, selection, observations, data) ?? {
      kind: 'missing',
      reason: 'tooFew',
      ...selection,
    }
  );
}
