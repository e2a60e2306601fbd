import type {Break} from '../../models/break';
import type {DayMap} from '../../models/days';
import type {DatedTarget, Goal, GoalMetric} from '../../models/goal';
import type {DateRange, LocalDate, Weekday} from '../../models/time';
import {datesIn, dayCount, periodsIn} from '../calendar/ranges';
import {isDefined} from '../collections';
import {mean, sum} from '../stats';
import {getBreakDates} from './breaks';
import {getMeasuredDays, isRecordedValue, type GoalSeries} from './goalSeries';
import {getDatedTargetOn} from './targets';
import {getWeightTargetOn, meetsWeightTarget} from './weightTarget';

export type PeriodStatus =
  | 'met'
  | 'missed'
  /** The running period, until it is met for good. */
  | 'open'
  /** Overlaps a break. */
  | 'paused'
  /** Could not be read, has no weigh-in, or is a short date. */
  | 'unknown'
  /** The goal was retired throughout. */
  | 'inactive'
  | 'upcoming';

export interface GoalPeriod {
  range: DateRange;
  status: PeriodStatus;
  /** Absent if nothing was recorded. */
  value?: number;
  /** Absent if the period is inactive. */
  target?: number;
  /** The goal applied on only some of the days, so a summed target is pro rata. */
  isPartial: boolean;
}

export interface PeriodContext {
  today: LocalDate;
  weekStart: Weekday;
  breaks: readonly Break[];
  /** See `Calendar.shortDates`. A daily goal is never missed on one. */
  shortDates?: ReadonlySet<LocalDate>;
}

interface Measurement {
  value?: number;
  target: number;
  isReached: boolean;
}

/** Compares whole base units, as they are displayed. */
export function reachesTarget(value: number, target: number): boolean {
  return Math.round(value) >= Math.round(target);
}

export function isSummed(metric: GoalMetric): boolean {
  return metric !== 'sleep' && metric !== 'weight';
}

function measurePeriod(
  {metric}: Goal,
  datedTarget: DatedTarget,
  days: DayMap,
  range: DateRange,
  activeDates: LocalDate[],
): Measurement {
  const values = activeDates
    .map(date => days.get(date)?.value)
    .filter(isDefined);
  if (metric === 'weight') {
    const value = values.at(-1);
    const target = getWeightTargetOn(datedTarget, range.to, days);
    const direction = datedTarget.weightStage?.direction;
    const isReached =
      value !== undefined && meetsWeightTarget(value, target, direction);
    return {value, target, isReached};
  }
  if (metric === 'sleep') {
    const nights = values.filter(value => isRecordedValue(metric, value));
    const value = range.from === range.to ? values.at(0) : mean(nights);
    const target = datedTarget.value;
    return {value, target, isReached: reachesTarget(value ?? 0, target)};
  }
  const value = values.length > 0 ? sum(values) : undefined;
  const target = datedTarget.value * (activeDates.length / dayCount(range));
  const isReached = value !== undefined && reachesTarget(value, target);
  return {value, target, isReached};
}

function judgePeriod(
  goal: Goal,
  {value, isReached}: Measurement,
  dates: LocalDate[],
  {days, unreadable}: GoalSeries,
  {today, shortDates}: PeriodContext,
): PeriodStatus {
  const lastDate = dates[dates.length - 1];
  if (dates[0] > today) {
    return 'upcoming';
  }
  if (lastDate >= today) {
    // A sum only grows, but a mean or a trend can slip until its last day is recorded.
    return isReached && (isSummed(goal.metric) || days.has(lastDate))
      ? 'met'
      : 'open';
  }
  if (isReached) {
    return 'met';
  }
  const lacksWeighIn = goal.metric === 'weight' && value === undefined;
  const isShortDate = dates.length === 1 && shortDates?.has(lastDate);
  return lacksWeighIn || isShortDate || dates.some(date => unreadable.has(date))
    ? 'unknown'
    : 'missed';
}

/** Judges each period that `range` touches, by the target in force on its last active day. */
export function evaluatePeriods(
  goal: Goal,
  series: GoalSeries,
  range: DateRange,
  context: PeriodContext,
): GoalPeriod[] {
  const {weekStart, breaks} = context;
  const periods = periodsIn(range, goal.period, weekStart);
  const breakDates = getBreakDates(breaks, {
    from: periods.at(0)?.from ?? range.from,
    to: periods.at(-1)?.to ?? range.to,
  });
  return periods.map((period): GoalPeriod => {
    const dates = datesIn(period).filter(date => getDatedTargetOn(goal, date));
    const datedTarget = getDatedTargetOn(goal, dates.at(-1) ?? period.to);
    if (!datedTarget) {
      return {range: period, status: 'inactive', isPartial: false};
    }
    const days = getMeasuredDays(series, datedTarget);
    const measurement = measurePeriod(goal, datedTarget, days, period, dates);
    return {
      range: period,
      status: dates.some(date => breakDates.has(date))
        ? 'paused'
        : judgePeriod(goal, measurement, dates, {...series, days}, context),
      value: measurement.value,
      target: measurement.target,
      isPartial: dates.length < dayCount(period),
    };
  });
}

/** Whether the period counts for or against the goal. */
export function isCounted({status}: GoalPeriod): boolean {
  return status === 'met' || status === 'missed';
}

export function countMet(periods: readonly GoalPeriod[]): number {
  return periods.filter(({status}) => status === 'met').length;
}
