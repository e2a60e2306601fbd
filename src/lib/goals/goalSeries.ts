import type {DayMap, DaySeries} from '../../models/days';
import type {DatedTarget, GoalMetric} from '../../models/goal';
import type {DateRange} from '../../models/time';
import {sortedByKey} from '../collections';
import {recordedIn, type Days, type DayValue} from '../health/series';
import {SHORTEST_MAIN_SLEEP_MIN} from '../sleep/sleepDays';

/** The daily values that a goal is judged on. For weight, `days` is the trend. */
export interface GoalSeries extends DaySeries {
  /** Sleep only. */
  timeInBed?: DayMap;
  /** Weight only: each day's mean reading. */
  weighIns?: DayMap;
}

/** A day below these values means that the device was not worn. */
const MIN_RECORDED_VALUES: Partial<Record<GoalMetric, number>> = {
  steps: 500,
  sleep: SHORTEST_MAIN_SLEEP_MIN,
};

export function isRecordedValue(metric: GoalMetric, value: number): boolean {
  return value >= (MIN_RECORDED_VALUES[metric] ?? 0);
}

export function getRecordedDays(
  metric: GoalMetric,
  series: Days,
  range: DateRange,
): DayValue[] {
  return recordedIn(series, range).filter(({value}) =>
    isRecordedValue(metric, value),
  );
}

export function getMeasuredDays(
  series: GoalSeries,
  {measuresTimeInBed}: Pick<DatedTarget, 'measuresTimeInBed'>,
): DayMap {
  return measuresTimeInBed && series.timeInBed ? series.timeInBed : series.days;
}

/** Counts 0 minutes on each day of `range` that has steps but no exercise. */
export function fillRestDays(
  exercise: GoalSeries,
  steps: Days,
  range: DateRange,
): GoalSeries {
  const restDays = getRecordedDays('steps', steps, range).map(
    ({date}) => [date, {value: 0}] as const,
  );
  return {
    ...exercise,
    days: sortedByKey(new Map([...restDays, ...exercise.days])),
  };
}
