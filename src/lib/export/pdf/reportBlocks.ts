import {textOf} from '../../../i18n';
import type {DocumentBlock} from '../../../models/document';
import type {ReportBlock, ReportSection} from '../../../models/report';
import type {
  ExportedReport,
  ExportMetadata,
} from '../../../models/reportExport';
import {isDefined} from '../../collections';
import type {Formatter} from '../../format/formatter';
import {
  describeCreation,
  describeEmptyReport,
  describeLimitations,
  describeSources,
  type Fact,
} from '../provenance';
import {
  buildHistoryBlocks,
  buildOverviewBlocks,
  buildRecordBlocks,
  getRowUnit,
} from './tables';

const MAX_KEY_FIGURE_COUNT = 4;
const LEAD_CHART_HEIGHT = 180;
const CHART_HEIGHT = 120;
/** For a period over 3 months; the week or month table then stands in for a longer list. */
const MAX_LONG_PERIOD_RECORD_COUNT = 150;

const t = textOf('documents');

function convertBlock(
  block: ReportBlock,
  chartHeight: number,
): DocumentBlock | undefined {
  switch (block.kind) {
    case 'chart':
      return {...block, height: block.height ?? chartHeight};
    case 'stats':
      return {
        kind: 'figures',
        items: block.stats.map(({label, figure, note}) => ({
          ...figure,
          label: note ? `${label}\n${note}` : label,
        })),
      };
    case 'breakdown':
      return {kind: 'bars', rows: block.rows};
    case 'table':
      return {
        kind: 'table',
        columns: block.columns.map((label, index) => ({
          label,
          align: index === 0 ? 'start' : 'end',
        })),
        rows: block.rows,
      };
    case 'sentence':
    case 'note':
      return {
        kind: 'paragraph',
        text: block.text,
        muted: block.kind === 'note',
      };
    case 'calendar':
      return undefined;
  }
}

function convertSection(
  {title, aside, status, headline, blocks}: ReportSection,
  index: number,
): DocumentBlock[] {
  const converted: (DocumentBlock | undefined)[] = [
    {kind: 'heading', text: title, aside: aside ?? status},
    headline && {
      kind: 'headline',
      figure: {...headline.figure, label: headline.caption},
      aside:
        headline.change && t('report.change', {change: headline.change.text}),
    },
    ...blocks.map(block =>
      convertBlock(block, index === 0 ? LEAD_CHART_HEIGHT : CHART_HEIGHT),
    ),
  ];
  const content = converted.filter(isDefined);
  return content.length > 1 ? content : [];
}

function buildKeyFigureBlocks({sections}: ExportedReport): DocumentBlock[] {
  const items = sections
    .flatMap(({title, headline}) =>
      headline ? {...headline.figure, label: title} : [],
    )
    .slice(0, MAX_KEY_FIGURE_COUNT);
  return items.length > 1 ? [{kind: 'figures', items}] : [];
}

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
    ...buildKeyFigureBlocks(report),
    ...buildNoteBlocks(note),
    ...report.sections.flatMap(convertSection),
    ...buildOverviewBlocks(report, today, format),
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
