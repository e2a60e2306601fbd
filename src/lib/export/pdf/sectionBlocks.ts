import {textOf} from '../../../i18n';
import type {DocumentBlock, DocumentFigure} from '../../../models/document';
import type {
  Change,
  Headline,
  ReportBlock,
  ReportSection,
  ReportStat,
} from '../../../models/report';
import {isDefined} from '../../collections';
import {figureText} from '../../format/numbers';
import {adaptForGreyscale} from './greyscale';

const LEAD_CHART_HEIGHT = 180;
const PANEL_CHART_HEIGHT = 120;

const t = textOf('documents');

const joinLines = (...lines: (string | undefined)[]): string =>
  lines.filter(isDefined).join('\n');

function convertStat({label, figure, note}: ReportStat): DocumentFigure {
  return {...figure, label: joinLines(label, note)};
}

function describeChange({direction, text}: Change): string {
  return direction === 'flat'
    ? t('report.unchanged')
    : t('report.change', {change: text});
}

function convertHeadline({figure, caption, change}: Headline): DocumentFigure {
  return {
    ...figure,
    label: joinLines(caption, change && describeChange(change)),
  };
}

function convertBlock(
  block: ReportBlock,
  chartHeight: number,
): DocumentBlock | undefined {
  switch (block.kind) {
    case 'chart':
      return {
        ...block,
        height: block.height ?? chartHeight,
      };
    case 'stats':
      return {kind: 'figures', items: block.stats.map(convertStat)};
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

function convertBlocks(
  blocks: readonly ReportBlock[],
  chartHeight: number,
): DocumentBlock[] {
  return adaptForGreyscale(blocks)
    .map(block => convertBlock(block, chartHeight))
    .filter(isDefined);
}

/** Separates the first stats block, which is set next to the headline, from the other blocks. */
function extractStats(blocks: readonly ReportBlock[]): {
  stats: ReportStat[];
  rest: ReportBlock[];
} {
  const statsBlock = blocks.find(block => block.kind === 'stats');
  return {
    stats: statsBlock?.stats ?? [],
    rest: blocks.filter(block => block !== statsBlock),
  };
}

/** A row of figures above a full-width chart. */
export function buildLeadBlocks({
  title,
  aside,
  status,
  headline,
  blocks,
}: ReportSection): DocumentBlock[] {
  const {stats, rest} = extractStats(blocks);
  const headlineFigures = headline
    ? [{...headline.figure, label: headline.caption}]
    : [];
  return [
    {kind: 'heading', text: title, aside: aside ?? status},
    {kind: 'figures', items: [...headlineFigures, ...stats.map(convertStat)]},
    ...convertBlocks(rest, LEAD_CHART_HEIGHT),
  ];
}

/** The title and figures in a side column, with the chart or table beside them. */
export function buildPanelBlocks({
  title,
  aside,
  status,
  headline,
  blocks,
}: ReportSection): DocumentBlock[] {
  const hasChart = blocks.some(({kind}) => kind === 'chart');
  const {stats, rest} = hasChart
    ? extractStats(blocks)
    : {stats: [], rest: blocks};
  const main = convertBlocks(rest, PANEL_CHART_HEIGHT);
  if (main.length === 0 && !headline) {
    return [];
  }
  const remarks = joinLines(aside, status);
  const side: DocumentBlock[] = [
    {kind: 'heading', text: title},
    {kind: 'figures', items: headline ? [convertHeadline(headline)] : []},
    ...(remarks
      ? [{kind: 'paragraph', text: remarks, muted: true} as const]
      : []),
    {
      kind: 'stats',
      items: stats.map(({label, figure, note}) => ({
        label: note ? `${label}, ${note}` : label,
        value: figureText(figure),
      })),
    },
  ];
  return [{kind: 'panel', side, main}];
}
