import {textOf} from '../../../i18n';
import type {DocumentBlock} from '../../../models/document';
import type {ValueRange} from '../../../models/measure';
import type {Report, ReportSeries} from '../../../models/report';
import type {CalendarUnit, DateRange, LocalDate} from '../../../models/time';
import {dayCount, sharedDays} from '../../calendar/ranges';
import {chunk} from '../../collections';
import {getCycleValueName} from '../../cycle/cycleText';
import type {Formatter} from '../../format/formatter';
import {NO_VALUE} from '../../format/numbers';
import {metricName} from '../../health/names';
import {
  getRecordedDates,
  isNumericSeries,
  summariseSeries,
} from '../seriesSummary';
import {createTableBlocks, createValueColumn, formatValue} from './cells';

/** The longest 3 months, 6 months and 2 years. */
const MAX_DAILY_DAY_COUNT = 92;
const MAX_WEEKLY_DAY_COUNT = 184;
const MAX_DETAILED_DAY_COUNT = 731;
const SERIES_PER_DAILY_TABLE = 10;
const SERIES_PER_PERIOD_TABLE = 4;
/** Their single readings are too many to list, and a daily mean would hide a low or a peak. */
const DAILY_EXTREMES_SERIES_IDS = ['heartRate', 'glucose', 'oxygenSaturation'];

const t = textOf('documents');

export function getRowUnit(range: DateRange): CalendarUnit {
  if (dayCount(range) <= MAX_DAILY_DAY_COUNT) {
    return 'day';
  }
  return dayCount(range) <= MAX_WEEKLY_DAY_COUNT ? 'week' : 'month';
}

function splitEvenly(
  series: readonly ReportSeries[],
  maxSize: number,
): ReportSeries[][] {
  const groupCount = Math.ceil(series.length / maxSize);
  return groupCount === 0
    ? []
    : chunk(series, Math.ceil(series.length / groupCount));
}

/** Workouts sample heart rate far more often than rest does, so its mean would mislead. */
function isShownAsRange({id}: ReportSeries): boolean {
  return id === 'heartRate';
}

function getColumnName(series: ReportSeries): string {
  const {id, name} = series;
  if (isShownAsRange(series)) {
    return t('column.series.range', {name});
  }
  return id === 'menstrualFlow' ? metricName(id) : name;
}

/** `118 (104–131)`, or only `mean` if the extremes are equal. */
function formatWithExtremes(
  series: ReportSeries,
  mean: number | undefined,
  extremes: Partial<ValueRange> | undefined,
  format: Formatter,
): string {
  const [meanText, min, max] = [mean, extremes?.min, extremes?.max].map(value =>
    formatValue(series.measure, value, format),
  );
  if (min === max) {
    return meanText;
  }
  return isShownAsRange(series)
    ? `${min}–${max}`
    : `${meanText} (${min}–${max})`;
}

function formatDayCell(
  series: ReportSeries,
  date: LocalDate,
  format: Formatter,
): string {
  const {id, measure, days} = series;
  const value = days.get(date)?.value;
  if (DAILY_EXTREMES_SERIES_IDS.includes(id)) {
    return formatWithExtremes(series, value, days.get(date), format);
  }
  const levelName =
    id === 'menstrualFlow' && value !== undefined
      ? getCycleValueName({metric: id, value})
      : undefined;
  return levelName ?? formatValue(measure, value, format);
}

function buildDailyBlocks(
  {series, range, tags}: Report,
  today: LocalDate,
  format: Formatter,
): DocumentBlock[] {
  const dates = getRecordedDates(series, range);
  const hasTags = dates.some(date => tags.has(date));
  const columns = [
    {label: t('column.day')},
    ...series.map(each =>
      createValueColumn(getColumnName(each), each.measure, format),
    ),
    ...(hasTags ? [{label: t('column.tags')}] : []),
  ];
  const rows = dates.map(date => [
    format.date(date, 'withWeekday'),
    ...series.map(each => formatDayCell(each, date, format)),
    ...(hasTags ? [tags.get(date) ?? ''] : []),
  ]);
  const hasRunningTotal = series.some(
    ({isTotal, days}) => isTotal && days.has(today),
  );
  const hasExtremes = series.some(
    each =>
      DAILY_EXTREMES_SERIES_IDS.includes(each.id) && !isShownAsRange(each),
  );
  const aside = [
    hasExtremes && t('table.periodLegend'),
    hasRunningTotal && t('table.incompleteDay', {date: format.date(today)}),
  ]
    .filter(Boolean)
    .join(' · ');
  return createTableBlocks(t('table.day'), {columns, rows}, aside);
}

/** The mean with its extremes, or the sum for a series of events. */
function formatPeriodCell(
  series: ReportSeries,
  period: DateRange,
  today: LocalDate,
  format: Formatter,
): string {
  const {
    average,
    total,
    dayExtremes,
    readingExtremes = dayExtremes,
  } = summariseSeries(series, period, today);
  return series.isSummed
    ? formatValue(series.measure, total, format)
    : formatWithExtremes(series, average, readingExtremes, format);
}

function buildPeriodBlocks(
  {series, range}: Report,
  unit: 'week' | 'month',
  today: LocalDate,
  format: Formatter,
): DocumentBlock[] {
  const columns = [
    {label: t(`column.${unit}`)},
    ...series.map(each =>
      createValueColumn(
        each.isSummed
          ? t('column.series.total', {name: each.name})
          : getColumnName(each),
        each.measure,
        format,
      ),
    ),
  ];
  const rows = format.calendar.periodsIn(range, unit).flatMap(wholePeriod => {
    const period = sharedDays(wholePeriod, range) ?? wholePeriod;
    const cells = series.map(each =>
      formatPeriodCell(each, period, today, format),
    );
    const label =
      unit === 'week'
        ? format.range(period, 'short')
        : format.date(period.from, 'shortMonth');
    return cells.every(cell => cell === NO_VALUE) ? [] : [[label, ...cells]];
  });
  const aside = series.every(({isSummed}) => isSummed)
    ? undefined
    : t('table.periodLegend');
  return createTableBlocks(t(`table.${unit}`), {columns, rows}, aside);
}

/** The report's series by day, or by week or month with their extremes. */
export function buildHistoryBlocks(
  report: Report,
  today: LocalDate,
  format: Formatter,
): DocumentBlock[] {
  const unit = getRowUnit(report.range);
  if (unit === 'day') {
    return splitEvenly(report.series, SERIES_PER_DAILY_TABLE).flatMap(series =>
      buildDailyBlocks({...report, series}, today, format),
    );
  }
  // Android's PDF renderer times out after 30 s, so a long history keeps only its leading series.
  const isAbridged =
    report.id !== 'vitals' && dayCount(report.range) > MAX_DETAILED_DAY_COUNT;
  const numericSeries = report.series.filter(isNumericSeries);
  const shownSeries = isAbridged
    ? numericSeries.slice(0, SERIES_PER_PERIOD_TABLE)
    : numericSeries;
  return splitEvenly(shownSeries, SERIES_PER_PERIOD_TABLE).flatMap(series =>
    buildPeriodBlocks({...report, series}, unit, today, format),
  );
}
