import type {DateRange, LocalDate} from '../../models/time';
import {addDays} from '../calendar/dates';
import {datesIn, daysBefore} from '../calendar/ranges';
import type {Days, DayValue} from '../health/series';
import {sum} from '../stats';
import type {AmountKey, AmountMetric} from './goalLimits';
import {getRecordedDays, type GoalSeries} from './goalSeries';

export const BASELINE_DAYS = 28;
export const EXTENDED_BASELINE_DAYS = 90;
export const MIN_BASELINE_DAYS = 7;
export const BASELINE_BLOCKS = 8;
const MIN_BASELINE_BLOCKS = 3;
const MIN_DAYS_PER_BLOCK = 4;

/** The user's recent values that a target is fitted to. */
export interface Baseline {
  /** Whether each sample is one day or one 7-day block. */
  unit: 'day' | 'week';
  range: DateRange;
  /** Oldest first. A block's `date` is its first day. */
  samples: DayValue[];
  /** How many more samples a fit needs; 0 if there are enough. */
  missingCount: number;
}

export interface BaselineContext {
  today: LocalDate;
  breakDates: ReadonlySet<LocalDate>;
  sickDates: ReadonlySet<LocalDate>;
}

function getEligibleDays(
  metric: AmountMetric,
  series: Days,
  range: DateRange,
  {breakDates, sickDates}: BaselineContext,
): DayValue[] {
  return getRecordedDays(metric, series, range).filter(
    ({date}) => !breakDates.has(date) && !sickDates.has(date),
  );
}

function buildDailyBaseline(
  metric: AmountMetric,
  series: Days,
  context: BaselineContext,
  dayCount: number,
): Baseline {
  const range = daysBefore(context.today, dayCount);
  const samples = getEligibleDays(metric, series, range, context);
  const missingCount = Math.max(0, MIN_BASELINE_DAYS - samples.length);
  return {unit: 'day', range, samples, missingCount};
}

function buildWeeklyBaseline(
  metric: AmountMetric,
  series: Days,
  context: BaselineContext,
): Baseline {
  const range = daysBefore(context.today, 7 * BASELINE_BLOCKS);
  const samples: DayValue[] = [];
  for (let from = range.from; from < range.to; from = addDays(from, 7)) {
    const block = {from, to: addDays(from, 6)};
    const days = getEligibleDays(metric, series, block, context);
    const hasBreak = datesIn(block).some(date => context.breakDates.has(date));
    if (!hasBreak && days.length >= MIN_DAYS_PER_BLOCK) {
      const total = sum(days.map(({value}) => value));
      const value = metric === 'sleep' ? total / days.length : total;
      samples.push({date: from, value});
    }
  }
  const missingCount = Math.max(0, MIN_BASELINE_BLOCKS - samples.length);
  return {unit: 'week', range, samples, missingCount};
}

/** Weekly and monthly goals are both fitted to 7-day blocks. */
export function buildBaseline(
  {metric, period}: AmountKey,
  series: Days,
  context: BaselineContext,
): Baseline {
  if (period !== 'day') {
    return buildWeeklyBaseline(metric, series, context);
  }
  const recent = buildDailyBaseline(metric, series, context, BASELINE_DAYS);
  if (recent.missingCount === 0) {
    return recent;
  }
  const extended = buildDailyBaseline(
    metric,
    series,
    context,
    EXTENDED_BASELINE_DAYS,
  );
  return extended.samples.length > recent.samples.length ? extended : recent;
}

/** Whether the phone records time in bed, but too few nights of sleep to judge a goal on. */
export function recordsOnlyTimeInBed(
  sleep: GoalSeries,
  today: LocalDate,
): boolean {
  const inBed = {...sleep, days: sleep.timeInBed ?? sleep.days};
  for (const dayCount of [BASELINE_DAYS, EXTENDED_BASELINE_DAYS]) {
    const range = daysBefore(today, dayCount);
    const asleepCount = getRecordedDays('sleep', sleep, range).length;
    const inBedCount = getRecordedDays('sleep', inBed, range).length;
    if (asleepCount + inBedCount > 0) {
      return asleepCount < MIN_BASELINE_DAYS && inBedCount > 2 * asleepCount;
    }
  }
  return false;
}
