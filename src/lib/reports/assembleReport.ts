import {textOf} from '../../i18n';
import type {LegendItem} from '../../models/chart';
import type {
  KindState,
  Report,
  ReportBlock,
  ReportId,
  ReportSection,
} from '../../models/report';
import type {DateRange} from '../../models/time';
import {BREAK_PAINT, TAG_PAINT} from '../charts/dateChart';
import {figureText} from '../format/numbers';
import {formatRangeLength} from './comparison';
import {getReportName} from './names';
import type {ReportScope, SectionResult} from './scope';

const MIN_OVERVIEW_ROWS = 2;

const t = textOf('reports');

/** Adds the break and tag marks that the block's chart draws to its legend. */
function explainMarks(block: ReportBlock): ReportBlock {
  if (block.kind !== 'chart') {
    return block;
  }
  const marks = block.chart.layers.flatMap((layer): LegendItem[] => {
    if (layer.kind === 'marks') {
      return [{...TAG_PAINT, label: t('legend.tagged')}];
    }
    const hasBreaks =
      layer.kind === 'blocks' &&
      layer.color === BREAK_PAINT.color &&
      layer.blocks.length > 0;
    return hasBreaks
      ? [{...BREAK_PAINT, opacity: 0.3, label: textOf('common')('chart.break')}]
      : [];
  });
  return {...block, legend: [...(block.legend ?? []), ...marks]};
}

/** Whether the section's headline already states the only day that its chart would draw. */
function isSingleDay({headline, series = []}: SectionResult): boolean {
  return (
    headline !== undefined &&
    series.length > 0 &&
    series.every(({days}) => days.size === 1)
  );
}

/** The lead section also gets its sentence and the legend of the marks. */
function finishSection(result: SectionResult, isLead: boolean): ReportSection {
  const {
    leadSentence,
    series: _series,
    overviewText: _overviewText,
    ...section
  } = result;
  if (!isLead) {
    return isSingleDay(result)
      ? {
          ...section,
          blocks: section.blocks.filter(({kind}) => kind !== 'chart'),
        }
      : section;
  }
  const blocks = section.blocks.map(explainMarks);
  if (leadSentence) {
    blocks.splice(1, 0, {kind: 'sentence', text: leadSentence});
  }
  return {...section, blocks};
}

/** Inserts a table of the other figures that changed, after the lead's own sections. */
function insertOverview(
  sections: readonly SectionResult[],
  range: DateRange,
): readonly SectionResult[] {
  const figures = sections.slice(1).filter(({summary}) => summary);
  const rows = figures.flatMap(({title, headline, overviewText}) =>
    headline?.change && headline.change.direction !== 'flat'
      ? [
          [
            title,
            overviewText ?? figureText(headline.figure),
            headline.change.text,
          ],
        ]
      : [],
  );
  if (rows.length < MIN_OVERVIEW_ROWS) {
    return sections;
  }
  const overview: SectionResult = {
    id: 'overview',
    title: t('overview.title'),
    aside: t('overview.aside', {period: formatRangeLength(range)}),
    blocks: [
      {
        kind: 'table',
        columns: [
          t('overview.figure'),
          t('overview.value'),
          t('overview.change'),
        ],
        rows,
      },
    ],
  };
  const index = sections.indexOf(figures[0]);
  return [...sections.slice(0, index), overview, ...sections.slice(index)];
}

function summariseSections(sections: readonly SectionResult[]): string {
  const lead = sections.find(({summary}) => summary);
  if (!lead?.summary) {
    return sections.at(0)?.title ?? t('empty.title.noRecentData');
  }
  const change = lead.headline?.change;
  return change && change.direction !== 'flat'
    ? t('summary.changed', {summary: lead.summary, change: change.text})
    : lead.summary;
}

export function assembleReport(
  id: ReportId,
  sections: readonly SectionResult[],
  states: KindState[],
  {range, tags}: ReportScope,
): Report {
  return {
    id,
    title: getReportName(id),
    range,
    summary: summariseSections(sections),
    sections: insertOverview(sections, range).map((section, index) =>
      finishSection(section, index === 0),
    ),
    series: sections
      .flatMap(({series = []}) => series)
      .filter(({days}) => days.size > 0),
    tags,
    states,
  };
}

export function findChartBlock({
  blocks,
}: ReportSection): Extract<ReportBlock, {kind: 'chart'}> | undefined {
  return blocks.find(block => block.kind === 'chart');
}
