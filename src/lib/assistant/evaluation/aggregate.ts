import {
  MAX_BREAKDOWN_LENGTH,
  type Aggregate,
  type Selection,
} from '../../../models/finding';
import type {Query, Subject} from '../../../models/query';
import type {Calendar} from '../../calendar/calendar';
import {laterOf} from '../../calendar/dates';
import {dayCount} from '../../calendar/ranges';
import {groupBy, unique} from '../../collections';
import {combineExposures} from '../../hearing/soundDose';
import {computeMeanClockMinute} from '../../sleep/timing';
import {sum} from '../../stats';
import {summarisePressures} from '../../vitals/bloodPressure';
import {getTraits, isIntermittent} from '../subjects';
import {
  countSelectedDays,
  selectComplete,
  type Observation,
  type QueryData,
} from './observation';

const RATE_DAYS = {week: 7, month: 365.25 / 12};

const sumField = (
  observations: readonly Observation[],
  field: 'value' | 'durationMin' | 'distanceM',
): number => sum(observations.map(observation => observation[field] ?? 0));

function computeAverage(
  subject: Subject,
  observations: readonly Observation[],
  calendar: Calendar,
): Pick<Aggregate, 'average' | 'averagedCount' | 'diastolic'> {
  const {measure} = getTraits(subject);
  const averagedCount = observations.length;
  if (averagedCount === 0) {
    return {};
  }
  if (measure === 'pressure') {
    const {home, overall} = summarisePressures(
      observations.flatMap(({pressure}) => pressure ?? []),
      calendar,
    );
    const {systolic, diastolic, readingCount} = home ?? overall ?? {};
    return {
      average: subject.id === 'diastolic' ? diastolic : systolic,
      diastolic: subject.id === 'bloodPressure' ? diastolic : undefined,
      averagedCount: readingCount,
    };
  }
  if (measure === 'clock') {
    return {
      average: computeMeanClockMinute(observations.map(({value}) => value)),
      averagedCount,
    };
  }
  if (measure === 'decibels') {
    const exposures = observations.map(({value, weight = 1}) => ({
      levelDb: value,
      durationMin: weight,
    }));
    return {average: combineExposures(exposures)?.levelDb, averagedCount};
  }
  const totalWeight = sum(observations.map(({weight = 1}) => weight));
  return {
    average:
      sum(observations.map(({value, weight = 1}) => value * weight)) /
      totalWeight,
    averagedCount,
  };
}

function computeBreakdown(
  observations: readonly Observation[],
): Aggregate['breakdown'] {
  const rows = [...groupBy(observations, ({label}) => label)].flatMap(
    ([label, group]) => (label ? {label, count: sumField(group, 'value')} : []),
  );
  return rows.length > 0
    ? rows.sort((a, b) => b.count - a.count).slice(0, MAX_BREAKDOWN_LENGTH)
    : undefined;
}

/** An intermittent subject's rate covers every day since its first record. Any other's scales its daily mean. */
function computeRate(
  {subject, rateUnit}: Query,
  {range, filter, total = 0, average}: Aggregate,
  {firstDate}: QueryData,
): number | undefined {
  const coveredDays = dayCount({
    from: laterOf(range.from, firstDate),
    to: range.to,
  });
  if (!rateUnit || coveredDays < RATE_DAYS[rateUnit]) {
    return undefined;
  }
  if (isIntermittent(subject)) {
    return (RATE_DAYS[rateUnit] * total) / coveredDays;
  }
  return average === undefined || filter
    ? undefined
    : RATE_DAYS[rateUnit] * average;
}

/** As in the reports, a total includes today, and a mean omits unrecorded days and a growing total. */
export function computeAggregate(
  query: Query,
  selection: Selection,
  observations: readonly Observation[],
  data: QueryData,
): Aggregate {
  const {subject} = query;
  const {aggregation} = getTraits(subject);
  const complete = selectComplete(subject, observations, data.today);
  const aggregate: Aggregate = {
    ...selection,
    dayCount: unique(observations.map(({date}) => date)).length,
    recordCount: observations.length,
    selectedDayCount: isIntermittent(subject)
      ? countSelectedDays(selection, data)
      : undefined,
    total:
      aggregation === 'level' ? undefined : sumField(observations, 'value'),
    napMin:
      observations.length === 1 && dayCount(selection.range) === 1
        ? observations[0].napMin || undefined
        : undefined,
    ...(aggregation === 'event'
      ? {
          durationMin: sumField(observations, 'durationMin') || undefined,
          distanceM: sumField(observations, 'distanceM') || undefined,
          breakdown: computeBreakdown(observations),
        }
      : computeAverage(
          subject,
          complete.length > 0 ? complete : observations,
          data.calendar,
        )),
  };
  return {...aggregate, rate: computeRate(query, aggregate, data)};
}
