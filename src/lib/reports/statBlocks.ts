import {textOf} from '../../i18n';
import type {DayMap} from '../../models/days';
import type {Measure, ValueRange} from '../../models/measure';
import type {ReportBlock, ReportStat} from '../../models/report';
import type {DateRange, LocalDate} from '../../models/time';
import {yearOf} from '../calendar/dates';
import {dayCount} from '../calendar/ranges';
import {groupBy, isDefined} from '../collections';
import type {Formatter} from '../format/formatter';
import {NO_VALUE, type Figure} from '../format/numbers';
import {mean} from '../stats';
import {listCompleteDays, type DailyFigure} from './dailyFigure';
import type {ReportScope} from './scope';

const MAX_YEARLESS_RANGE_DAYS = 200;

const t = textOf('reports');

function isYearAmbiguous(range: DateRange): boolean {
  return (
    dayCount(range) > MAX_YEARLESS_RANGE_DAYS &&
    yearOf(range.from) !== yearOf(range.to)
  );
}

/** A day of the report's range, with its year only where the range leaves that unclear. */
export function formatRangeDate(
  date: LocalDate,
  {range, format}: ReportScope,
): string {
  return format.date(date, isYearAmbiguous(range) ? 'withYear' : 'withWeekday');
}

/** As `formatRangeDate`, for several days. */
export function formatSubrange(
  subrange: DateRange,
  {range, format}: ReportScope,
): string {
  return format.range(subrange, isYearAmbiguous(range) ? 'withYear' : 'short');
}

/** `1,440 readings`. */
export function formatCount(
  noun: 'night' | 'reading' | 'record',
  count: number,
  format: Formatter,
): string {
  return t(`count.${noun}`, {count, number: format.number(count)});
}

/** `3 of 7`. */
export function createRatioFigure(
  count: number,
  total: number,
  {format}: ReportScope,
): Figure {
  return {
    value: format.number(count),
    unit: t('stat.of', {total: format.number(total)}),
  };
}

/** `53 to 157 bpm`. */
export function createRangeFigure(
  {min, max}: ValueRange,
  measure: Measure,
  format: Formatter,
): Figure {
  const from = format.figure(measure, min).value;
  const {value: to, unit} = format.figure(measure, max);
  return {
    value: from === to ? to : textOf('common')('date.range', {from, to}),
    unit,
  };
}

export function createMissingStat(label: string, note: string): ReportStat {
  return {label, note, figure: {value: NO_VALUE, unit: ''}};
}

/** A `stats` block of the defined `stats`, or no block. */
export function createStatBlocks(
  stats: readonly (ReportStat | undefined)[],
): ReportBlock[] {
  const defined = stats.filter(isDefined);
  return defined.length > 0 ? [{kind: 'stats', stats: defined}] : [];
}

/** The figure's mean on the days with an event, then on the others. Empty unless both kinds of day exist. */
export function createSplitStats(
  figure: DailyFigure,
  eventDays: DayMap,
  labels: [withEvent: string, without: string],
  scope: ReportScope,
): ReportStat[] {
  const groups = groupBy(
    listCompleteDays(figure, scope),
    ({date}) => labels[eventDays.get(date)?.value ? 0 : 1],
  );
  return (groups.size < 2 ? [] : labels).map(label => {
    const values = (groups.get(label) ?? []).map(({value}) => value);
    return {
      label,
      figure: scope.format.figure(figure.measure, mean(values)),
      note: textOf('common')('count.day', {count: values.length}),
    };
  });
}
