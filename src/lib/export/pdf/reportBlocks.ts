import {textOf} from '../../../i18n';
import type {DocumentBlock} from '../../../models/document';
import type {
  ExportedReport,
  ExportMetadata,
} from '../../../models/reportExport';
import type {Formatter} from '../../format/formatter';
import {
  describeCreation,
  describeEmptyReport,
  describeLimitations,
  describeSources,
  type Fact,
} from '../provenance';
import {buildLeadBlocks, buildPanelBlocks} from './sectionBlocks';
import {buildHistoryBlocks, buildRecordBlocks, getRowUnit} from './tables';

/** For a period over 3 months; the week or month table then stands in for a longer list. */
const MAX_LONG_PERIOD_RECORD_COUNT = 150;

const t = textOf('documents');

function buildRecordListBlocks(
  {records, range}: ExportedReport,
  format: Formatter,
): DocumentBlock[] {
  const isShortPeriod = getRowUnit(range) === 'day';
  return records.flatMap(table =>
    isShortPeriod || table.rows.length <= MAX_LONG_PERIOD_RECORD_COUNT
      ? buildRecordBlocks(
          table,
          isShortPeriod ? 'withWeekday' : 'withYear',
          format,
        )
      : {
          kind: 'paragraph',
          muted: true,
          text: t('report.recordsOmitted', {
            title: table.title,
            total: format.number(table.rows.length),
          }),
        },
  );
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
  const limitations = describeLimitations(report.states, report.range, format);
  return [
    {
      kind: 'title',
      text: report.title,
      subtitle: isEmpty ? describeEmptyReport(report, format) : undefined,
    },
    ...limitations.map((text): DocumentBlock => ({kind: 'paragraph', text})),
    ...buildNoteBlocks(note),
    ...report.sections.flatMap((section, index) =>
      index === 0 ? buildLeadBlocks(section) : buildPanelBlocks(section),
    ),
    ...buildHistoryBlocks(report, today, format),
    ...buildRecordListBlocks(report, format),
    {kind: 'heading', text: t('about.report')},
    {
      kind: 'facts',
      items: [
        ...describeCreation(metadata, format),
        ...describeSources(report),
        ...describeMethod(report),
      ],
    },
  ];
}
