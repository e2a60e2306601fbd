import {textOf} from '../../../i18n';
import type {DocumentBlock, Fact} from '../../../models/document';
import type {RecordTable} from '../../../models/report';
import type {
  ExportedReport,
  ExportMetadata,
} from '../../../models/reportExport';
import type {DateRange} from '../../../models/time';
import type {Formatter} from '../../format/formatter';
import {
  describeCreation,
  describeLimitations,
  describeSources,
} from '../provenance';
import {buildHistoryBlocks, getRowUnit} from './historyBlocks';
import {buildRecordBlocks} from './recordBlocks';
import {buildLeadBlocks, buildPanelBlocks} from './sectionBlocks';

/** For a period over 3 months; the week or month table then stands in for a longer list. */
const MAX_LONG_PERIOD_RECORD_COUNT = 40;

const t = textOf('documents');

function isListed({id, rows}: RecordTable, range: DateRange): boolean {
  return (
    getRowUnit(range) === 'day' ||
    id === 'cycles' ||
    rows.length <= MAX_LONG_PERIOD_RECORD_COUNT
  );
}

function buildRecordListBlocks(
  {records, range}: ExportedReport,
  format: Formatter,
): DocumentBlock[] {
  const dateStyle = getRowUnit(range) === 'day' ? 'withWeekday' : 'withYear';
  return records
    .filter(table => isListed(table, range))
    .flatMap(table => buildRecordBlocks(table, dateStyle, format));
}

function describeUnlistedRecords(
  {records, range}: ExportedReport,
  format: Formatter,
): Fact[] {
  return records
    .filter(table => !isListed(table, range))
    .map(({title, rows}) => ({
      label: title,
      value: t('report.recordsOmitted', {total: format.number(rows.length)}),
    }));
}

function hasUsualRange({sections}: ExportedReport): boolean {
  return sections
    .flatMap(({blocks}) => blocks)
    .some(
      block =>
        block.kind === 'chart' &&
        block.legend?.some(({role}) => role === 'usualRange'),
    );
}

function describeMethod(report: ExportedReport): Fact[] {
  const facts = [
    report.areSourcesSampled && {
      label: t('about.sourcesLabel'),
      value: t('about.sampledSources'),
    },
    report.series.length > 0 && {
      label: t('about.averagesLabel'),
      value: t('about.averages'),
    },
    hasUsualRange(report) && {
      label: t('about.usualRangeLabel'),
      value: t('about.usualRange'),
    },
  ];
  return facts.filter(fact => fact !== false);
}

export function buildNoteBlocks(note: string): DocumentBlock[] {
  return note === ''
    ? []
    : [
        {kind: 'heading', text: t('person.note')},
        {kind: 'paragraph', text: note},
      ];
}

/** `note` is the user's note, if this report is to carry it. */
export function buildReportBlocks(
  report: ExportedReport,
  metadata: ExportMetadata,
  note: string,
  format: Formatter,
): DocumentBlock[] {
  const today = format.calendar.dateOf(metadata.createdAt);
  const isEmpty = report.sections.length === 0;
  // The overview repeats the figure and change that each panel shows.
  const sections = report.sections.filter(({id}) => id !== 'overview');
  const limitations = describeLimitations(report.states, report.range, format);
  return [
    {
      kind: 'title',
      text: report.title,
      subtitle: isEmpty ? report.summary : undefined,
    },
    ...limitations.map((text): DocumentBlock => ({kind: 'paragraph', text})),
    ...buildNoteBlocks(note),
    ...sections.flatMap((section, index) =>
      index === 0 ? buildLeadBlocks(section) : buildPanelBlocks(section),
    ),
    ...buildHistoryBlocks(report, today, format),
    ...buildRecordListBlocks(report, format),
    {
      kind: 'footnotes',
      items: [
        ...describeCreation(metadata, format),
        ...describeSources(report),
        ...describeMethod(report),
        ...describeUnlistedRecords(report, format),
      ],
    },
  ];
}
