import {textOf} from '../../i18n';
import type {Axis, ChartModel, Layer, Readout} from '../../models/chart';
import type {DayMap} from '../../models/days';
import type {CalendarUnit, DateRange, LocalDate} from '../../models/time';
import {dateOfDayNumber, dayNumber} from '../calendar/dates';
import {dayCount, includesDate, sharedDays} from '../calendar/ranges';
import {isDefined} from '../collections';
import type {Formatter} from '../format/formatter';
import {clamp, extent} from '../stats';
import {dateAxis, daySlot} from './axes';
import {
  columnsOf,
  columnUnit,
  getRangeCentre,
  type Aggregation,
  type Column,
} from './columns';

/** What every chart over dates takes. */
export interface DateChartOptions {
  name: string;
  range: DateRange;
  /** By default a long range has a column for each week or month. */
  unit?: CalendarUnit;
  aggregation?: Aggregation;
  /** A day whose total is still growing, which a week's or month's mean leaves out. */
  runningDay?: LocalDate;
  /** Each tagged day's tags, in words. */
  tags?: DayMap<string>;
  breaks?: readonly DateRange[];
}

interface DateChartContent {
  y: Axis;
  layers: Layer[];
  /** The spoken summary gives the lowest and highest of `values`. */
  values: readonly number[];
  formatValue(value: number): string;
  /** Undefined when the column of `date` has no record. */
  describeColumn(date: LocalDate): Omit<Readout, 'x' | 'title'> | undefined;
}

export const BREAK_PAINT = {color: 'muted', opacity: 0.14} as const;
export const TAG_PAINT = {color: 'muted'} as const;

const t = textOf('common');

export function computeChartColumns(
  days: DayMap,
  {
    range,
    aggregation,
    unit = columnUnit(range, aggregation),
    runningDay,
  }: DateChartOptions,
  {calendar}: Formatter,
): Column[] {
  if (unit === 'day' || aggregation === 'total' || !runningDay) {
    return columnsOf(days, range, unit, calendar, aggregation);
  }
  const completeDays = new Map(days);
  completeDays.delete(runningDay);
  return columnsOf(completeDays, range, unit, calendar);
}

/** `amount`, qualified when `column` is a mean of several days or is still growing. */
export function qualifyAmount(
  amount: string,
  {range}: Column,
  {aggregation, runningDay}: DateChartOptions,
): string {
  if (range.from === range.to) {
    return range.to === runningDay
      ? textOf('reports')('chart.soFar', {amount})
      : amount;
  }
  return aggregation === 'total' ? amount : t('chart.average', {amount});
}

function formatColumnTitle(
  column: DateRange,
  {range, tags, breaks}: DateChartOptions,
  format: Formatter,
): string {
  const date = column.from;
  if (date !== column.to) {
    return format.range(column, 'withYear');
  }
  const isBreak = breaks?.some(pause => includesDate(pause, date));
  return [
    format.date(date, dayCount(range) > 300 ? 'withYear' : 'withWeekday'),
    tags?.get(date),
    isBreak ? t('chart.break') : undefined,
  ]
    .filter(isDefined)
    .join(' · ');
}

/** Adds the date axis, break and tag marks, summary and readouts to `content`. */
export function createDateChart(
  options: DateChartOptions,
  {y, layers, values, formatValue, describeColumn}: DateChartContent,
  format: Formatter,
): ChartModel {
  const {name, range, tags, breaks = []} = options;
  const unit = options.unit ?? columnUnit(range, options.aggregation);
  const breakLayer: Layer = {
    kind: 'blocks',
    ...BREAK_PAINT,
    isBackdrop: true,
    blocks: breaks
      .map(pause => sharedDays(pause, range))
      .filter(isDefined)
      .map(days => ({...daySlot(days), low: y.min, high: y.max})),
  };
  const taggedDays = [...(tags?.keys() ?? [])]
    .filter(date => unit === 'day' && includesDate(range, date))
    .map(dayNumber);
  const tagLayers: Layer[] =
    taggedDays.length > 0
      ? [{kind: 'marks', ...TAG_PAINT, at: taggedDays}]
      : [];
  const limits = extent(values);
  const subject = {name, range: format.range(range)};
  return {
    x: dateAxis(range, format),
    y,
    layers: [breakLayer, ...layers, ...tagLayers],
    summary: limits
      ? t('chart.summary', {
          ...subject,
          low: formatValue(limits.min),
          high: formatValue(limits.max),
        })
      : t('chart.empty', subject),
    readoutAt(x) {
      const date = dateOfDayNumber(
        clamp(Math.round(x), dayNumber(range.from), dayNumber(range.to)),
      );
      const column =
        sharedDays(format.calendar.periodOf(date, unit), range) ?? range;
      return {
        x: getRangeCentre(column),
        title: formatColumnTitle(column, options, format),
        ...(describeColumn(date) ?? {text: t('chart.nothing')}),
      };
    },
  };
}
