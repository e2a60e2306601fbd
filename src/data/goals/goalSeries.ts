import {
  computeWeightTrend,
  TREND_WARM_UP_DAYS,
} from '../../lib/body/weightTrend';
import {addDays} from '../../lib/calendar/dates';
import {dayCount} from '../../lib/calendar/ranges';
import {mapValues} from '../../lib/collections';
import type {GoalSeries} from '../../lib/goals/goalSeries';
import type {DayReducer} from '../../lib/health/dayReducer';
import {SLEEP_DAYS} from '../../lib/sleep/sleepDays';
import type {DaySummary} from '../../models/days';
import type {GoalMetric} from '../../models/goal';
import type {SleepDay} from '../../models/sleep';
import type {DateRange} from '../../models/time';
import type {Core} from '../core';
import type {TaskOptions} from '../tasks';

/** Up to this length, a range is read from the full nights that other screens cache anyway. */
const MAX_FULL_NIGHT_DAYS = 100;

/** A fraction of the size of full nights, which matters for a streak of years. */
const SLEEP_TOTALS: DayReducer<Pick<SleepDay, 'asleepMin' | 'inBedMin'>> = {
  ...SLEEP_DAYS,
  name: 'nightTotals',
  reduce: (samples, calendar) =>
    mapValues(
      SLEEP_DAYS.reduce(samples, calendar),
      ({asleepMin, inBedMin}) => ({asleepMin, inBedMin}),
    ),
};

function toSummary(value: number | undefined): DaySummary | undefined {
  return value === undefined ? undefined : {value};
}

export async function loadGoalSeries(
  {health}: Core,
  metric: GoalMetric,
  range: DateRange,
  options?: TaskOptions,
): Promise<GoalSeries> {
  if (metric === 'weight') {
    const from = addDays(range.from, -TREND_WARM_UP_DAYS);
    const weights = await health.days(metric, {...range, from}, options);
    const trend = computeWeightTrend(weights.days);
    return {...weights, days: trend, weighIns: weights.days};
  }
  if (metric === 'sleep') {
    const reducer =
      dayCount(range) > MAX_FULL_NIGHT_DAYS ? SLEEP_TOTALS : SLEEP_DAYS;
    const {days, ...state} = await health.reduce(reducer, range, options);
    return {
      ...state,
      days: mapValues(days, night => toSummary(night.asleepMin)),
      // A night logged by hand has no in-bed sample, but was spent in bed all the same.
      timeInBed: mapValues(days, night =>
        toSummary(night.inBedMin ?? night.asleepMin),
      ),
    };
  }
  return health.days(metric, range, options);
}
