import {
  computeWeightTrend,
  TREND_WARM_UP_DAYS,
} from '../../lib/body/weightTrend';
import {addDays} from '../../lib/calendar/dates';
import {sortedByKey} from '../../lib/collections';
import type {GoalSeries} from '../../lib/goals/goalSeries';
import type {GoalMetric} from '../../models/goal';
import type {DateRange} from '../../models/time';
import type {Core} from '../core';
import type {TaskOptions} from '../tasks';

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
  const series = await health.days(metric, range, options);
  if (metric !== 'sleep') {
    return series;
  }
  const inBed = await health.days('timeInBed', range);
  // A night logged by hand has no in-bed sample, but was spent in bed all the same.
  const timeInBed = sortedByKey(new Map([...series.days, ...inBed.days]));
  return {...series, timeInBed};
}
