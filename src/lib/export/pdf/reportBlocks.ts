import {textOf} from '../../../i18n';
import type {DocumentBlock, Fact} from '../../../models/document';
import type {
  ExportedReport,
  ExportMetadata,
} from '../../../models/reportExport';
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

function buildRecordListBlocks(
  {records, range}: ExportedReport,
  format: Formatter,
): DocumentBlock[] {
  const isShortPeriod = getRowUnit(range) === 'day';
  return records.flatMap(table =>
    isShortPeriod ||
    table.id === 'cycles' ||
    table.rows.length <= MAX_LONG_PERIOD_RECORD_COUNT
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
      subtitle: isEmpty ? report.summary : undefined,
    },
    ...limitations.map((text): DocumentBlock => ({kind: 'paragraph', text})),
    ...buildNoteBlocks(note),
    ...report.sections.flatMap((section, index) =>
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
      ],
    },
  ];
}
