import {daysBefore} from '../../lib/calendar/ranges';
import {BASELINE_DAYS, MIN_BASELINE_DAYS} from '../../lib/goals/baseline';
import {getBreakDates} from '../../lib/goals/breaks';
import type {GoalCard} from '../../lib/goals/goalCard';
import {getRecordedDays} from '../../lib/goals/goalSeries';
import {
  computeHourlyTotals,
  type HourlyTotals,
} from '../../lib/notifications/usualPace';
import {getBucketBoundaries} from '../../lib/today/timelineItems';
import type {Break} from '../../models/break';
import {HOUR_MS} from '../../models/time';
import type {Core} from '../core';

const CACHE_NAMESPACE = 'hourlyTotals';

interface CachedTotals {
  /** The baseline days and their totals when `days` was read. */
  fingerprint: string;
  days: HourlyTotals[];
}

/** The recorded days of the last four weeks, without breaks. The store is read again only when they change. */
export async function loadHourlyTotals(
  core: Core,
  {goal: {metric}, series}: GoalCard,
  breaks: readonly Break[],
): Promise<HourlyTotals[]> {
  const range = daysBefore(core.today(), BASELINE_DAYS);
  const breakDates = getBreakDates(breaks, range);
  const recorded = getRecordedDays(metric, series, range).filter(
    ({date}) => !breakDates.has(date),
  );
  if (recorded.length < MIN_BASELINE_DAYS) {
    return [];
  }
  const fingerprint = JSON.stringify(recorded);
  const [cached] = await core.cache.read<CachedTotals>(CACHE_NAMESPACE, [
    metric,
  ]);
  if (cached?.fingerprint === fingerprint) {
    return cached.days;
  }
  const boundaries = getBucketBoundaries(core.calendar.spanOf(range), HOUR_MS);
  const {buckets, fault} = await core.health.buckets(metric, boundaries);
  if (fault) {
    return [];
  }
  const dates = recorded.map(({date}) => date);
  const days = computeHourlyTotals(buckets, dates, core.calendar);
  const value: CachedTotals = {fingerprint, days};
  await core.cache.write([{folder: CACHE_NAMESPACE, name: metric, value}]);
  return days;
}
