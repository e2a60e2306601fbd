import {textOf} from '../../i18n';
import {METRICS} from '../../models/catalogue';
import type {Goal, GoalKey, GoalMetric} from '../../models/goal';
import type {CalendarUnit, DateRange} from '../../models/time';
import {spellDate, weekdayOf} from '../calendar/dates';
import type {Formatter} from '../format/formatter';
import {metricName} from '../health/names';
import type {GoalPeriod} from './periods';
import {getLatestTarget} from './targets';

const t = textOf('goals');

export function getMetricName(
  metric: GoalMetric,
  measuresTimeInBed = false,
): string {
  return metricName(measuresTimeInBed ? 'timeInBed' : metric);
}

export function getGoalName(goal: Goal): string {
  return getMetricName(goal.metric, getLatestTarget(goal).measuresTimeInBed);
}

/** `each day`, `each night`, `weekly average`. */
export function describeFrequency({metric, period}: GoalKey): string {
  return t(metric === 'sleep' ? `every.${period}_sleep` : `every.${period}`);
}

/** `today`, `last night`, `this week`. */
export function describeRunningPeriod({metric, period}: GoalKey): string {
  return t(
    metric === 'sleep' ? `running.${period}_sleep` : `running.${period}`,
  );
}

export function getPeriodUnit(
  metric: GoalMetric,
  period: CalendarUnit,
  count: number,
): string {
  const isNights = metric === 'sleep' && period === 'day';
  return t(`unit.${isNights ? 'day_sleep' : period}`, {count});
}

/** `3 days`, `3 nights`, `1 week`. */
export function formatPeriodCount(
  metric: GoalMetric,
  period: CalendarUnit,
  count: number,
): string {
  return `${count} ${getPeriodUnit(metric, period, count)}`;
}

/** `M`, `4 Jan`, `Jan`. */
export function abbreviatePeriod(
  {from}: DateRange,
  unit: CalendarUnit,
  format: Formatter,
): string {
  switch (unit) {
    case 'day':
      return format.weekday(weekdayOf(from), 'letter');
    case 'week':
      return format.date(from);
    case 'month':
      return spellDate(from, 'MMM');
  }
}

/** `7,600 steps`, `6 h 45 min`. */
export function formatAmount(
  metric: GoalMetric,
  value: number | undefined,
  format: Formatter,
): string {
  return format.amount(METRICS[metric].measure, value);
}

/** Without a unit that the goal's name implies: `7,600`, `6 h 45`, but `120 min`. */
export function formatShortAmount(
  metric: GoalMetric,
  value: number | undefined,
  format: Formatter,
): string {
  const figure = format.figure(METRICS[metric].measure, value);
  const hasHoursAndMinutes = metric === 'sleep' && figure.value.includes(' ');
  return metric === 'steps' || hasHoursAndMinutes
    ? figure.value
    : formatAmount(metric, value, format);
}

/** `7,600 each day`, `Towards 69.0 kg`. */
export function describeTarget(goal: Goal, format: Formatter): string {
  const stage = getLatestTarget(goal).weightStage;
  return t(stage ? 'progress.towards' : 'progress.target', {
    target: formatShortAmount(
      goal.metric,
      stage?.finalKg ?? goal.target,
      format,
    ),
    every: describeFrequency(goal),
  });
}

/** For `70 of 120 min`: the value has no unit where the target's is the same. */
export function formatValueAndTarget(
  metric: GoalMetric,
  {value, target}: Pick<GoalPeriod, 'value' | 'target'>,
  format: Formatter,
): {value: string; target: string} {
  const {measure} = METRICS[metric];
  const figure = format.figure(measure, value);
  const sharesUnit =
    metric !== 'sleep' && figure.unit === format.figure(measure, target).unit;
  return {
    value: sharesUnit ? figure.value : formatShortAmount(metric, value, format),
    target: formatShortAmount(metric, target, format),
  };
}

export function describePeriodResult(
  metric: GoalMetric,
  period: GoalPeriod,
  format: Formatter,
): string {
  if (period.value === undefined) {
    return t('detail.nothingRecorded');
  }
  return metric === 'weight'
    ? t('detail.weightAgainstTarget', {
        value: formatAmount(metric, period.value, format),
        target: formatAmount(metric, period.target, format),
      })
    : t('detail.valueOfTarget', formatValueAndTarget(metric, period, format));
}
