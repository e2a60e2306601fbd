import type {DaySummary} from '../../models/days';
import type {ValueRange} from '../../models/measure';
import type {ReportSeries} from '../../models/report';
import type {DateRange, LocalDate} from '../../models/time';
import {datesIn} from '../calendar/ranges';
import {isDefined} from '../collections';
import {computeMeanClockMinute, subtractClockMinutes} from '../sleep/timing';
import {extent, mean, sum} from '../stats';

/** All but `total` and the highest day leave out incomplete days: unreadable ones, and today for a daily total. */
export interface SeriesSummary {
  dayCount: number;
  average?: number;
  /** The lowest and highest day. For times of day, the earliest and latest around the average. */
  dayExtremes?: ValueRange;
  /** The lowest and highest single reading, if the days carry them. */
  readingExtremes?: ValueRange;
  /** Daily totals only. */
  total?: number;
}

/** Flow levels are category codes, which have no meaningful average. */
export function isNumericSeries({id}: ReportSeries): boolean {
  return id !== 'menstrualFlow';
}

function summariseClockMinutes(minutes: readonly number[]): SeriesSummary {
  const average = computeMeanClockMinute(minutes);
  const dayExtremes =
    average === undefined
      ? undefined
      : extent(
          minutes.map(
            minute => average + subtractClockMinutes(minute, average),
          ),
        );
  return {dayCount: minutes.length, average, dayExtremes};
}

export function summariseSeries(
  {days, isTotal, measure, unreadable}: ReportSeries,
  range: DateRange,
  today: LocalDate,
): SeriesSummary {
  const getDays = (dates: LocalDate[]): DaySummary[] =>
    dates.map(date => days.get(date)).filter(isDefined);
  const dates = datesIn(range);
  const recordedDays = getDays(dates);
  const completeDays = getDays(
    dates.filter(date => (!isTotal || date < today) && !unreadable?.has(date)),
  );
  const values = completeDays.map(({value}) => value);
  if (measure === 'clock') {
    return summariseClockMinutes(values);
  }
  const completeExtremes = extent(values);
  const recordedExtremes = extent(recordedDays.map(({value}) => value));
  const hasReadings = completeDays.some(({min}) => min !== undefined);
  return {
    dayCount: values.length,
    average: mean(values),
    dayExtremes: completeExtremes &&
      recordedExtremes && {
        min: completeExtremes.min,
        max: recordedExtremes.max,
      },
    readingExtremes: hasReadings
      ? extent(
          completeDays.flatMap(({value, min = value, max = value}) => [
            min,
            max,
          ]),
        )
      : undefined,
    total:
      isTotal && recordedDays.length > 0
        ? sum(recordedDays.map(({value}) => value))
        : undefined,
  };
}

/** The dates of `range` on which any of `series` has a value. */
export function getRecordedDates(
  series: readonly ReportSeries[],
  range: DateRange,
): LocalDate[] {
  return datesIn(range).filter(date => series.some(({days}) => days.has(date)));
}
