import {METRICS, type DataKind, type MetricId} from '../../models/catalogue';
import type {DaySummary} from '../../models/days';
import type {Measure} from '../../models/measure';
import type {ReportSeries} from '../../models/report';
import type {DateRange, LocalDate} from '../../models/time';
import type {Tone} from '../../models/tone';
import {earlierOf} from '../calendar/dates';
import {metricName} from '../health/names';
import {
  growsThroughDay,
  recordedIn,
  type Days,
  type DayValue,
} from '../health/series';
import {selectDays, type ReportScope} from './scope';

/** A metric, or a figure derived from one. Its days include the period before the report's. */
export interface DailyFigure extends Days<DaySummary> {
  id: string;
  name: string;
  measure: Measure;
  tone: Tone;
  /** Whether a day's value grows until midnight. */
  isTotal: boolean;
  /** The kind of the single readings behind it. */
  kind: DataKind;
}

export function createMetricFigure(
  metric: MetricId,
  {days, unreadable, firstStoredDate}: Days<DaySummary>,
): DailyFigure {
  const {measure, tone} = METRICS[metric];
  return {
    id: metric,
    kind: metric,
    name: metricName(metric),
    measure,
    tone,
    isTotal: growsThroughDay(metric),
    days,
    unreadable,
    firstStoredDate,
  };
}

/** The figure's first record in the store or the journal. `days` must not be empty. */
export function getFirstRecordDate({
  days,
  firstStoredDate,
}: DailyFigure): LocalDate {
  const [firstReadDate] = days.keys();
  return earlierOf(firstReadDate, firstStoredDate ?? firstReadDate);
}

/** The days that an average may use: recorded, read in full and no longer growing. */
export function listCompleteDays(
  figure: DailyFigure,
  {range, today}: ReportScope,
): DayValue[] {
  const recorded = recordedIn(figure, range);
  return figure.isTotal ? recorded.filter(({date}) => date < today) : recorded;
}

export function createSeries(
  {id, name, measure, isTotal, days, unreadable}: ReportSeries,
  range: DateRange,
): ReportSeries {
  return {
    id,
    name,
    measure,
    isTotal,
    unreadable,
    days: selectDays(days, range),
  };
}
