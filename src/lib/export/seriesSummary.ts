import type {DaySummary} from '../../models/days';
import type {ValueRange} from '../../models/measure';
import type {ReportSeries} from '../../models/report';
import type {DateRange, LocalDate} from '../../models/time';
import {datesIn} from '../calendar/ranges';
import {isDefined} from '../collections';
import {computeMeanClockMinute, subtractClockMinutes} from '../sleep/timing';
import {extent, mean} from '../stats';

/** `min` and `max` are single readings where the days carry them, and otherwise whole days. */
export interface SeriesSummary extends ValueRange {
  average: number;
  dayCount: number;
}

function summariseValues(
  days: readonly DaySummary[],
): SeriesSummary | undefined {
  const average = mean(days.map(({value}) => value));
  const limits = extent(
    days.flatMap(({value, min = value, max = value}) => [min, max]),
  );
  return limits && average !== undefined
    ? {...limits, average, dayCount: days.length}
    : undefined;
}

/** `min` and `max` are the earliest and latest time around the circular mean. */
function summariseClockMinutes(
  days: readonly DaySummary[],
): SeriesSummary | undefined {
  const minutes = days.map(({value}) => value);
  const average = computeMeanClockMinute(minutes);
  if (average === undefined) {
    return undefined;
  }
  const limits = extent(
    minutes.map(minute => average + subtractClockMinutes(minute, average)),
  );
  return limits && {...limits, average, dayCount: days.length};
}

/** Summarises the completely read days of `range`. A daily total leaves out `today`, which is incomplete. */
export function summariseSeries(
  {days, isTotal, measure, unreadable}: ReportSeries,
  range: DateRange,
  today: LocalDate,
): SeriesSummary | undefined {
  const recordedDays = datesIn(range)
    .filter(date => (!isTotal || date < today) && !unreadable?.has(date))
    .map(date => days.get(date))
    .filter(isDefined);
  return measure === 'clock'
    ? summariseClockMinutes(recordedDays)
    : summariseValues(recordedDays);
}

/** The dates of `range` on which any of `series` has a value. */
export function getRecordedDates(
  series: readonly ReportSeries[],
  range: DateRange,
): LocalDate[] {
  return datesIn(range).filter(date => series.some(({days}) => days.has(date)));
}
