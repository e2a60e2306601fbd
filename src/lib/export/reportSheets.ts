import {textOf} from '../../i18n';
import type {Fact} from '../../models/document';
import type {ReportSeries} from '../../models/report';
import type {ExportedReport, ExportMetadata} from '../../models/reportExport';
import type {LocalDate} from '../../models/time';
import type {Formatter} from '../format/formatter';
import type {Cell, Sheet, SheetColumn} from '../xlsx/sheet';
import {describeLimitations, describeSources} from './provenance';
import {
  getRecordedDates,
  isNumericSeries,
  summariseSeries,
} from './seriesSummary';
import {
  buildAboutSheet,
  buildRecordSheet,
  compactSheet,
  createConverter,
  createNumberCell,
  createNumberColumn,
} from './sheets';

interface DailyColumn extends SheetColumn {
  getCell(date: LocalDate): Cell;
}

const SUMMARY_COLUMN_IDS = [
  'days',
  'average',
  'lowestDay',
  'highestDay',
  'total',
  'lowestReading',
  'highestReading',
] as const;
const INTEGER_FORMAT = '#,##0';

const t = textOf('documents');

/** A series whose days hold several readings also gets a lowest and a highest column. */
function buildSeriesColumns(
  {name, measure, days}: ReportSeries,
  format: Formatter,
): DailyColumn[] {
  const converter = createConverter(measure, format);
  const hasSpread = [...days.values()].some(({min, max}) => min !== max);
  const fields = hasSpread
    ? (['value', 'min', 'max'] as const)
    : (['value'] as const);
  return fields.map(field => ({
    ...createNumberColumn(
      field === 'value' ? name : t(`column.series.${field}`, {name}),
      converter,
    ),
    getCell(date) {
      const value = days.get(date)?.[field];
      return value === undefined ? undefined : converter.convert(value);
    },
  }));
}

function buildDailySheet(
  {title, series, range, tags}: ExportedReport,
  format: Formatter,
): Sheet {
  const dates = createConverter('date', format);
  const columns: DailyColumn[] = [
    {...createNumberColumn(t('column.date'), dates), getCell: dates.convert},
    ...series.flatMap(each => buildSeriesColumns(each, format)),
    {header: t('column.tags'), getCell: date => tags.get(date)},
  ];
  return {
    name: title,
    columns,
    rows: getRecordedDates(series, range).map(date =>
      columns.map(({getCell}) => getCell(date)),
    ),
  };
}

/** The first sheet has the report's title: its days or, if it has no series, its first records. */
function buildSheetsOfReport(
  report: ExportedReport,
  format: Formatter,
): Sheet[] {
  const recordSheets = report.records.map(table =>
    buildRecordSheet(table, format),
  );
  const [first, ...rest] =
    report.series.length === 0 && recordSheets.length > 0
      ? recordSheets
      : [buildDailySheet(report, format), ...recordSheets];
  return [{...first, name: report.title}, ...rest].map(sheet =>
    compactSheet(sheet, report.summary),
  );
}

function buildSummaryRows(
  report: ExportedReport,
  today: LocalDate,
  format: Formatter,
): Cell[][] {
  const {title, series, range} = report;
  const rows = series.filter(isNumericSeries).map(each => {
    const {dayCount, average, dayExtremes, readingExtremes, total} =
      summariseSeries(each, range, today);
    const converter = createConverter(each.measure, format);
    const values = [
      average,
      dayExtremes?.min,
      dayExtremes?.max,
      total,
      readingExtremes?.min,
      readingExtremes?.max,
    ];
    return [
      title,
      createNumberColumn(each.name, converter).header,
      dayCount,
      ...values.map(value =>
        value === undefined ? undefined : createNumberCell(value, converter),
      ),
    ];
  });
  return rows.length > 0 ? rows : [[title, report.summary]];
}

function describeReport(report: ExportedReport, format: Formatter): Fact[] {
  const {title, series, states, range} = report;
  return [
    ...series.flatMap(({name, note}) =>
      note === undefined ? [] : [{label: name, value: note}],
    ),
    ...describeSources(report).map(({label, value}) => ({
      label: `${title}: ${label.toLowerCase()}`,
      value,
    })),
    ...describeLimitations(states, range, format).map(value => ({
      label: title,
      value,
    })),
  ];
}

export function buildReportSheets(
  reports: readonly ExportedReport[],
  metadata: ExportMetadata,
  format: Formatter,
): Sheet[] {
  const today = format.calendar.dateOf(metadata.createdAt);
  const summary: Sheet = {
    name: t('report.summary'),
    columns: [
      {header: t('column.report')},
      {header: t('column.measure')},
      ...SUMMARY_COLUMN_IDS.map(id => ({
        header: t(`column.${id}`),
        numberFormat: INTEGER_FORMAT,
      })),
    ],
    rows: reports.flatMap(report => buildSummaryRows(report, today, format)),
  };
  const areSourcesSampled = reports.some(report => report.areSourcesSampled);
  const facts = [
    ...reports.flatMap(report => describeReport(report, format)),
    {
      label: t('about.sourcesLabel'),
      value: areSourcesSampled ? t('about.sampledSources') : '',
    },
    {label: t('about.averagesLabel'), value: t('about.averages')},
  ];
  return [
    compactSheet(summary, t('report.empty')),
    ...reports.flatMap(report => buildSheetsOfReport(report, format)),
    buildAboutSheet(metadata, facts, format),
  ];
}
