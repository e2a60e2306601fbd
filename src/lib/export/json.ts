import {BASE_UNITS} from '../../models/measure';
import type {
  RecordColumn,
  RecordTable,
  ReportSeries,
} from '../../models/report';
import type {
  ExportedReport,
  ExportMetadata,
  ExportSubject,
} from '../../models/reportExport';
import type {Formatter} from '../format/formatter';
import {describeLimitations, getTimeZones} from './provenance';
import {roundValue} from './values';

/* The JSON exports, described by docs/export.schema.json. Values are in `BASE_UNITS`. */

const FORMAT_VERSION = 1;
const CLOCK_UNIT = 'minuteOfDay';

export function serialiseExport(
  subject: ExportSubject,
  {createdAt, range, person}: ExportMetadata,
  body: object,
  {calendar}: Formatter,
): string {
  const timeZones = getTimeZones(range, calendar);
  const document = {
    format: `daykeel-${subject}`,
    version: FORMAT_VERSION,
    timeZone: calendar.zoneOn(range.to),
    timeZones: timeZones.length > 1 ? timeZones : undefined,
    from: range.from,
    to: range.to,
    createdAt: new Date(createdAt).toISOString(),
    name: person.name || undefined,
    birthDate: person.birthDate,
    note: person.note || undefined,
    ...body,
  };
  return `${JSON.stringify(document)}\n`;
}

function convertSeries({id, name, note, measure, days}: ReportSeries): object {
  return {
    id,
    name,
    note,
    unit: measure === 'clock' ? CLOCK_UNIT : BASE_UNITS[measure],
    days: Array.from(days, ([date, {value, min, max}]) => ({
      date,
      value: roundValue(value),
      min: min && roundValue(min),
      max: max && roundValue(max),
    })),
  };
}

function convertColumn({id, label, type}: RecordColumn): object {
  return type === 'date' || type === 'instant' || type === 'text'
    ? {id, name: label, type}
    : {id, name: label, type: 'number', unit: BASE_UNITS[type]};
}

function convertCell(
  {type}: RecordColumn,
  cell: string | number | undefined,
): string | number | undefined {
  if (typeof cell !== 'number') {
    return cell;
  }
  return type === 'instant' ? new Date(cell).toISOString() : roundValue(cell);
}

function convertRecords({id, title, columns, rows}: RecordTable): object {
  return {
    id,
    name: title,
    columns: columns.map(convertColumn),
    rows: rows.map(row =>
      Object.fromEntries(
        columns.map((column, index) => [
          column.id,
          convertCell(column, row[index]),
        ]),
      ),
    ),
  };
}

export function buildReportsJson(
  reports: readonly ExportedReport[],
  metadata: ExportMetadata,
  format: Formatter,
): string {
  const converted = reports.map(report => ({
    id: report.id,
    name: report.title,
    summary: report.summary,
    metrics: report.series.map(convertSeries),
    records: report.records.map(convertRecords),
    sources: report.sources,
    areSourcesSampled: report.areSourcesSampled,
    limitations: describeLimitations(report.states, report.range, format),
  }));
  return serialiseExport('reports', metadata, {reports: converted}, format);
}
