import {textOf} from '../../../i18n';
import type {DocumentBlock, DocumentTable} from '../../../models/document';
import type {
  RecordColumn,
  RecordTable,
  Report,
  ReportSeries,
} from '../../../models/report';
import type {CalendarUnit, DateRange, LocalDate} from '../../../models/time';
import {dayCount, sharedDays} from '../../calendar/ranges';
import type {DateStyle} from '../../format/dates';
import type {Formatter} from '../../format/formatter';
import {figureText, NO_VALUE, unitLabel} from '../../format/numbers';
import {shownUnit, toUnit} from '../../format/units';
import {
  getRecordedDates,
  summariseSeries,
  type SeriesSummary,
} from '../seriesSummary';
import {appendUnit, dropEmptyColumns} from '../values';

type ValueType = ReportSeries['measure'];

const MAX_DAILY_DAY_COUNT = 92;
const MAX_WEEKLY_DAY_COUNT = 184;
const MAX_DAILY_SERIES_COUNT = 10;
const MAX_PERIOD_SERIES_COUNT = 4;

const t = textOf('documents');

/** Returns '' for a type whose values carry their own units. */
function getHeaderUnit(type: ValueType, format: Formatter): string {
  return type === 'clock' || type === 'duration' || type === 'height'
    ? ''
    : unitLabel(shownUnit(type, format.units).id);
}

function createValueColumn(
  name: string,
  type: ValueType,
  format: Formatter,
): DocumentTable['columns'][number] {
  return {label: appendUnit(name, getHeaderUnit(type, format)), align: 'end'};
}

function formatValue(
  type: ValueType,
  value: number | undefined,
  format: Formatter,
): string {
  if (value === undefined) {
    return NO_VALUE;
  }
  if (type === 'clock') {
    return format.clock(value);
  }
  if (type === 'duration' || type === 'height') {
    const figure = format.figure(type, value);
    return figure.value.includes(' ') ? figure.value : figureText(figure);
  }
  const unit = shownUnit(type, format.units);
  return format.number(toUnit(value, unit), unit.decimals);
}

function formatSummary(
  type: ValueType,
  summary: SeriesSummary | undefined,
  format: Formatter,
): string {
  const [average, min, max] = [
    summary?.average,
    summary?.min,
    summary?.max,
  ].map(value => formatValue(type, value, format));
  return min === max ? average : `${average} (${min}–${max})`;
}

function createTableBlocks(
  text: string,
  table: DocumentTable,
  aside?: string,
): DocumentBlock[] {
  return table.rows.length === 0
    ? []
    : [
        {kind: 'heading', text, aside},
        {kind: 'table', ...table},
      ];
}

function buildDailyTable(
  {series: allSeries, range, tags}: Report,
  format: Formatter,
): DocumentTable {
  const series = allSeries.slice(0, MAX_DAILY_SERIES_COUNT);
  const dates = getRecordedDates(series, range);
  const hasTags = dates.some(date => tags.has(date));
  return {
    columns: [
      {label: t('column.day')},
      ...series.map(({name, measure}) =>
        createValueColumn(name, measure, format),
      ),
      ...(hasTags ? [{label: t('column.tags')}] : []),
    ],
    rows: dates.map(date => [
      format.date(date, 'withWeekday'),
      ...series.map(({days, measure}) =>
        formatValue(measure, days.get(date)?.value, format),
      ),
      ...(hasTags ? [tags.get(date) ?? ''] : []),
    ]),
  };
}

function buildPeriodTable(
  {series: allSeries, range}: Report,
  unit: 'week' | 'month',
  today: LocalDate,
  format: Formatter,
): DocumentTable {
  const series = allSeries.slice(0, MAX_PERIOD_SERIES_COUNT);
  const rows = format.calendar.periodsIn(range, unit).flatMap(wholePeriod => {
    const period = sharedDays(wholePeriod, range) ?? wholePeriod;
    const cells = series.map(each =>
      formatSummary(each.measure, summariseSeries(each, period, today), format),
    );
    const label =
      unit === 'week'
        ? format.range(period, 'short')
        : format.date(period.from, 'shortMonth');
    return cells.every(cell => cell === NO_VALUE) ? [] : [[label, ...cells]];
  });
  return {
    columns: [
      {label: t(`column.${unit}`)},
      ...series.map(({name, measure}) =>
        createValueColumn(name, measure, format),
      ),
    ],
    rows,
  };
}

export function getRowUnit(range: DateRange): CalendarUnit {
  if (dayCount(range) <= MAX_DAILY_DAY_COUNT) {
    return 'day';
  }
  return dayCount(range) <= MAX_WEEKLY_DAY_COUNT ? 'week' : 'month';
}

/** The leading series by day, or by week or month with their extremes. */
export function buildHistoryBlocks(
  report: Report,
  today: LocalDate,
  format: Formatter,
): DocumentBlock[] {
  const unit = getRowUnit(report.range);
  if (unit !== 'day') {
    return createTableBlocks(
      t(`table.${unit}`),
      buildPeriodTable(report, unit, today, format),
      t('table.periodLegend'),
    );
  }
  const hasRunningTotal = report.series.some(
    ({isTotal, days}) => isTotal && days.has(today),
  );
  return createTableBlocks(
    t('table.day'),
    buildDailyTable(report, format),
    hasRunningTotal
      ? t('table.incompleteDay', {date: format.date(today)})
      : undefined,
  );
}

export function buildRecordBlocks(
  table: RecordTable,
  dateStyle: DateStyle,
  format: Formatter,
): DocumentBlock[] {
  const {columns, rows} = dropEmptyColumns(table.columns, table.rows);

  function formatCell(
    {type}: RecordColumn,
    cell: string | number | undefined,
  ): string {
    if (cell === undefined) {
      return type === 'text' ? '' : NO_VALUE;
    }
    switch (type) {
      case 'text':
        return String(cell);
      case 'date':
        return format.date(String(cell), dateStyle);
      case 'instant':
        return format.moment(Number(cell), dateStyle);
      default:
        return formatValue(type, Number(cell), format);
    }
  }

  return createTableBlocks(table.title, {
    columns: columns.map(({label, type}) =>
      type === 'text' || type === 'date' || type === 'instant'
        ? {label}
        : createValueColumn(label, type, format),
    ),
    rows: rows.map(row =>
      columns.map((column, index) => formatCell(column, row[index])),
    ),
  });
}
