import {textOf} from '../../i18n';
import {METRICS} from '../../models/catalogue';
import type {GoalMetric} from '../../models/goal';
import type {Workout} from '../../models/workout';
import {describeSleepWithNaps} from '../assistant/wording/describeSleepWithNaps';
import {
  formatQuantity,
  formatRecordCount,
  getSubjectNoun,
  type WordingContext,
} from '../assistant/wording/phrases';
import {weekdayOf} from '../calendar/dates';
import {oneDay} from '../calendar/ranges';
import {groupBy, maxBy} from '../collections';
import type {Formatter} from '../format/formatter';
import {
  averageIn,
  recordedIn,
  settledDays,
  usualRange,
  type Days,
} from '../health/series';
import {
  compareWithUsual,
  describeChange,
  isComparable,
  joinSentences,
} from '../reports/comparison';
import {getPeriodRange, getPreviousRange} from '../reports/periods';
import {sum} from '../stats';

export const SUMMARY_METRICS = [
  'sleep',
  'timeInBed',
  'steps',
  'water',
  'restingHeartRate',
] as const;
type SummaryMetric = (typeof SUMMARY_METRICS)[number];

export type SummaryPeriod = 'day' | 'week';

export interface SummaryInput extends WordingContext {
  /** Each reaches back over the days of the usual range. */
  series: Record<SummaryMetric, Days>;
  /** The part of today's sleep that is naps. */
  napMin: number;
  /** Those of the last 7 days. */
  workouts: readonly Workout[];
  /** The metrics whose daily goal is met today. */
  metGoals: readonly GoalMetric[];
}

const t = textOf('assistant');

function describeWorkouts(
  workouts: readonly Workout[],
  format: Formatter,
): string | undefined {
  if (workouts.length === 0) {
    return undefined;
  }
  const counts = [...groupBy(workouts, ({sport}) => sport)].map(
    ([sport, {length}]) =>
      formatRecordCount({id: 'workouts', sport}, length, format),
  );
  const duration = format.amount(
    'duration',
    sum(workouts.map(({activeS}) => activeS)) / 60,
  );
  return t('summary.workouts', {
    count: workouts.length,
    workouts: format.list(counts),
    duration,
  });
}

function describeAgainstUsual(
  metric: 'sleep' | 'timeInBed' | 'restingHeartRate',
  {series, today, format, napMin}: SummaryInput,
): string | undefined {
  const value = averageIn(series[metric], oneDay(today))?.value;
  if (value === undefined) {
    return undefined;
  }
  const {measure} = METRICS[metric];
  const range = usualRange(series[metric], today);
  const position = range && compareWithUsual(value, range, measure, format);
  const usual = position ? t(`summary.usual.${position}`) : '';
  if (metric === 'sleep' && napMin > 0) {
    return describeSleepWithNaps(value, napMin, format, {
      when: t('summary.lastNight'),
      usual,
    });
  }
  const isNotable =
    metric !== 'restingHeartRate' ||
    position === 'above' ||
    position === 'below';
  return isNotable
    ? t(`summary.${metric}`, {
        value: format.amount(measure, value),
        usual,
      })
    : undefined;
}

/** `undefined` if nothing is recorded today. */
export function composeDailySummary(input: SummaryInput): string | undefined {
  const {series, today, format, workouts, metGoals} = input;
  const totals = (['steps', 'water'] as const).flatMap(id =>
    recordedIn(series[id], oneDay(today)).map(({value}) =>
      formatQuantity({id}, value, format),
    ),
  );
  return joinSentences(
    describeAgainstUsual('sleep', input) ??
      describeAgainstUsual('timeInBed', input),
    describeAgainstUsual('restingHeartRate', input),
    totals.length > 0
      ? t('summary.soFar', {list: format.list(totals)})
      : undefined,
    describeWorkouts(
      workouts.filter(({start}) => format.calendar.dateOf(start) === today),
      format,
    ),
    metGoals.length > 0
      ? t('summary.goalsMet', {
          count: metGoals.length,
          list: format.list(metGoals.map(id => getSubjectNoun({id}))),
        })
      : undefined,
  );
}

/** The figure and change of the 7-day report. */
function describeWeekAverage(
  metric: Exclude<SummaryMetric, 'water'>,
  {series, today, format}: SummaryInput,
): string | undefined {
  const range = getPeriodRange('7d', today);
  const current = averageIn(series[metric], settledDays(metric, range, today));
  const previous = averageIn(series[metric], getPreviousRange(range));
  if (!current) {
    return undefined;
  }
  const {measure} = METRICS[metric];
  const change =
    previous && isComparable(current.dayCount, previous.dayCount)
      ? describeChange(current.value - previous.value, measure, format)
      : undefined;
  return t(`summary.average.${metric}`, {
    value: format.amount(measure, current.value),
    change: change
      ? t(
          change.direction === 'flat' ? 'summary.unchanged' : 'summary.change',
          {change: change.text},
        )
      : '',
  });
}

/** Covers today and the six days before. `undefined` if they hold nothing to sum up. */
export function composeWeeklySummary(input: SummaryInput): string | undefined {
  const {series, today, format, workouts} = input;
  const stepDays = recordedIn(series.steps, getPeriodRange('7d', today));
  const bestDay =
    stepDays.length > 1 ? maxBy(stepDays, ({value}) => value) : undefined;
  return joinSentences(
    describeWeekAverage('steps', input),
    bestDay &&
      t('summary.bestDay', {
        weekday: format.weekday(weekdayOf(bestDay.date), 'long'),
        value: format.amount('steps', bestDay.value),
      }),
    describeWorkouts(workouts, format),
    describeWeekAverage('sleep', input) ??
      describeWeekAverage('timeInBed', input),
    describeWeekAverage('restingHeartRate', input),
  );
}
