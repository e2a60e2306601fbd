import type {Aggregate, Finding, Selection} from '../../../models/finding';
import type {Query} from '../../../models/query';
import {addDays, weekdayOf, weekdaysFrom} from '../../calendar/dates';
import {dayCount, sharedDays} from '../../calendar/ranges';
import {groupBy, maxBy} from '../../collections';
import {getUnitRange} from '../parser/periodMath';
import {isRankableRun} from '../../workouts/rankableRun';
import {
  getTraits,
  isGrowing,
  isIntermittent,
  usesSingleReadings,
} from '../subjects';
import {computeAggregate} from './aggregate';
import {
  getEdgeValue,
  isMinimum,
  meetsThreshold,
  selectComplete,
  toComparable,
  type Observation,
  type QueryData,
} from './observation';

function selectRecord(
  {subject, statistic, threshold}: Query,
  observations: readonly Observation[],
  {today}: QueryData,
): Observation | undefined {
  const isUpperLimit =
    statistic === 'lowest' ||
    (threshold !== undefined && !isMinimum(threshold));
  const candidates = isUpperLimit
    ? selectComplete(subject, observations, today)
    : observations;
  if (statistic === 'latest' || statistic === 'first') {
    return candidates
      .filter(each => meetsThreshold(subject, each, threshold))
      .at(statistic === 'first' ? 0 : -1);
  }
  const isRunPace = subject.id === 'workoutSpeed' && subject.sport === 'run';
  return maxBy(
    candidates.filter(
      ({distanceM = 0, value}) => !isRunPace || isRankableRun(distanceM, value),
    ),
    each =>
      (isUpperLimit ? -1 : 1) *
      toComparable(
        subject,
        getEdgeValue(subject, each, isUpperLimit ? 'min' : 'max'),
      ),
  );
}

function getEdge({statistic, threshold}: Query): 'min' | 'max' | undefined {
  if (threshold) {
    return isMinimum(threshold) ? 'max' : 'min';
  }
  if (statistic === 'highest') {
    return 'max';
  }
  return statistic === 'lowest' ? 'min' : undefined;
}

/** The highest, lowest, latest or first single record. */
export function findRecord(
  query: Query,
  selection: Selection,
  observations: readonly Observation[],
  data: QueryData,
): Finding | undefined {
  const {subject} = query;
  const found = selectRecord(query, observations, data);
  if (!found) {
    return undefined;
  }
  const edge = usesSingleReadings(subject) ? getEdge(query) : undefined;
  const {date, label, durationMin, distanceM} = found;
  return {
    kind: 'record',
    ...selection,
    recordCount: observations.length,
    record: {
      date,
      label,
      durationMin,
      distanceM,
      value: edge ? getEdgeValue(subject, found, edge) : found.value,
      diastolic:
        subject.id === 'bloodPressure' ? found.pressure?.diastolic : undefined,
      isDayMean: (!edge && found.min !== found.max) || undefined,
    },
  };
}

/** Whether groups are ranked by their total. A low total may only reflect unrecorded days, so the lowest is by mean. */
export function ranksByTotal({
  subject,
  statistic,
  groupBy: unit,
}: Query): boolean {
  return (
    isIntermittent(subject) ||
    (isGrowing(subject) && statistic === 'highest' && unit !== 'weekday')
  );
}

function listPeriodGroups(
  query: Query,
  unit: 'day' | 'week' | 'month' | 'year',
  selection: Selection,
  observations: readonly Observation[],
  data: QueryData,
): Aggregate[] {
  const {weekStart} = data.calendar;
  const byStart = groupBy(
    observations,
    ({date}) => getUnitRange(date, unit, weekStart).from,
  );
  const groups: Aggregate[] = [];
  const covered =
    sharedDays(selection.range, {from: data.firstDate, to: data.today}) ??
    selection.range;
  for (let date = covered.from; date <= covered.to;) {
    const period = getUnitRange(date, unit, weekStart);
    const range = sharedDays(period, covered) ?? period;
    const group = computeAggregate(
      query,
      {...selection, range},
      byStart.get(period.from) ?? [],
      data,
    );
    const isWhole =
      dayCount(range) === dayCount(period) && period.to < data.today;
    const hasEnoughDays =
      getTraits(query.subject).aggregation === 'level' ||
      selection.filter !== undefined ||
      2 * group.dayCount > dayCount(period);
    if (
      ranksByTotal(query)
        ? isWhole || query.statistic === 'highest'
        : hasEnoughDays
    ) {
      groups.push(group);
    }
    date = addDays(period.to, 1);
  }
  return groups;
}

/** The highest or lowest day, week, month, year or weekday. */
export function findGroup(
  query: Query,
  selection: Selection,
  observations: readonly Observation[],
  data: QueryData,
): Finding | undefined {
  const {groupBy: unit = 'day', statistic} = query;
  const groups =
    unit === 'weekday'
      ? weekdaysFrom(data.calendar.weekStart).map(weekday =>
          computeAggregate(
            query,
            {
              range: selection.range,
              filter: {kind: 'weekdays', weekdays: [weekday]},
            },
            observations.filter(({date}) => weekdayOf(date) === weekday),
            data,
          ),
        )
      : listPeriodGroups(query, unit, selection, observations, data);
  const group = maxBy(groups, ({total, average}) => {
    const value = ranksByTotal(query) ? total : average;
    return value === undefined
      ? -Infinity
      : (statistic === 'lowest' ? -1 : 1) * toComparable(query.subject, value);
  });
  return group && {kind: 'group', ...selection, group};
}
