import {METRICS, type MetricId} from '../../models/catalogue';
import type {DaySeries} from '../../models/days';
import type {ValueRange} from '../../models/measure';
import type {DateRange, LocalDate} from '../../models/time';
import {addDays, earlierOf} from '../calendar/dates';
import {datesIn, daysBefore} from '../calendar/ranges';
import {mean, percentile} from '../stats';

/** The part of a read that rules need. */
export type Days<T = {value: number}> = Pick<
  DaySeries<T>,
  'days' | 'unreadable' | 'firstStoredDate'
>;

export interface DayValue {
  date: LocalDate;
  value: number;
}

export interface Average {
  value: number;
  dayCount: number;
}

export const USUAL_DAYS = 60;
export const FEWEST_USUAL_DAYS = 14;

/** The range's days that have a record and were read in full. */
export function recordedIn(
  {days, unreadable}: Days,
  range: DateRange,
): DayValue[] {
  const recorded: DayValue[] = [];
  for (const date of days.size === 0 ? [] : datesIn(range)) {
    const day = days.get(date);
    if (day && !unreadable.has(date)) {
      recorded.push({date, value: day.value});
    }
  }
  return recorded;
}

export function valuesIn(series: Days, range: DateRange): number[] {
  return recordedIn(series, range).map(({value}) => value);
}

export function latestOf({days}: Days): DayValue | undefined {
  const last = [...days].pop();
  return last && {date: last[0], value: last[1].value};
}

/** Whether a day's figure keeps growing until midnight. Last night's sleep does not. */
export function growsThroughDay(metric: MetricId): boolean {
  const {summary} = METRICS[metric];
  return summary === 'total' || summary === 'covered' || summary === 'count';
}

/** The days that an average may use: for a growing total, not today. */
export function settledDays(
  metric: MetricId,
  range: DateRange,
  today: LocalDate,
): DateRange {
  return growsThroughDay(metric)
    ? {from: range.from, to: earlierOf(range.to, addDays(today, -1))}
    : range;
}

export function averageIn(series: Days, range: DateRange): Average | undefined {
  const values = valuesIn(series, range);
  const value = mean(values);
  return value === undefined ? undefined : {value, dayCount: values.length};
}

/** The user's own 10th to 90th percentile over the 60 days before `from`. */
export function usualRange(
  series: Days,
  from: LocalDate,
): ValueRange | undefined {
  const values = valuesIn(series, daysBefore(from, USUAL_DAYS));
  const min = percentile(values, 10);
  const max = percentile(values, 90);
  return values.length < FEWEST_USUAL_DAYS ||
    min === undefined ||
    max === undefined
    ? undefined
    : {min, max};
}
