import {REPORT_ICON_MARKUP} from '../../../assets/reportIcons';
import {textOf} from '../../../i18n';
import type {DocumentBlock} from '../../../models/document';
import {REPORT_TONES, type Report, type ReportId} from '../../../models/report';
import {PAPER_THEME} from '../../../themes/theme';
import {
  drawGradient,
  drawRectangle,
  drawText,
  translateMarkup,
} from '../../documents/drawing';
import {truncateText, type TextStyle} from '../../documents/text';

export interface ContentsEntry extends Pick<
  Report,
  'id' | 'title' | 'summary'
> {
  pageNumber: number;
}

const REGULAR_LAYOUT = {bannerHeight: 260, rowHeight: 68, iconSize: 48};
/** Fits all twelve reports on Letter paper. */
const COMPACT_LAYOUT = {bannerHeight: 160, rowHeight: 49, iconSize: 38};
const MAX_REGULAR_ENTRY_COUNT = 6;
const ICON_GRID_SIZE = 24;
const SUMMARY_STYLE: TextStyle = {size: 13, color: 'muted'};

const t = textOf('documents');

function drawReportIcon(id: ReportId, size: number): string {
  const color = PAPER_THEME.colors[REPORT_TONES[id]];
  const strokes = `<g fill="none" stroke="${color}" stroke-width="1.9" stroke-linecap="round" stroke-linejoin="round">${REPORT_ICON_MARKUP[id]}</g>`;
  return (
    drawRectangle({x: 0, y: 0, width: size, height: size}, color, {
      radius: size / 2,
      opacity: 0.15,
    }) +
    translateMarkup(
      strokes,
      {x: size / 4, y: size / 4},
      size / 2 / ICON_GRID_SIZE,
    )
  );
}

function drawEntry(
  {id, title, summary, pageNumber}: ContentsEntry,
  iconSize: number,
  width: number,
): string {
  const x = iconSize + 14;
  const centreY = iconSize / 2;
  return (
    drawReportIcon(id, iconSize) +
    drawText(title, {x, y: centreY - 3}, {size: 17, weight: 'medium'}) +
    drawText(
      truncateText(summary, SUMMARY_STYLE, width - x - 50),
      {x, y: centreY + 15},
      SUMMARY_STYLE,
    ) +
    drawText(
      String(pageNumber),
      {x: width, y: centreY + 6},
      {size: 18, weight: 'semibold'},
      'end',
    )
  );
}

export function buildCoverBlocks(
  period: string,
  entries: readonly ContentsEntry[],
  width: number,
): DocumentBlock[] {
  const {bannerHeight, rowHeight, iconSize} =
    entries.length <= MAX_REGULAR_ENTRY_COUNT ? REGULAR_LAYOUT : COMPACT_LAYOUT;
  const banner =
    drawGradient({x: 0, y: 0, width, height: bannerHeight}, 24) +
    drawText(
      t('report.title'),
      {x: 38, y: bannerHeight - 76},
      {size: 48, weight: 'semibold'},
    ) +
    drawText(period, {x: 38, y: bannerHeight - 40}, {size: 20});
  const rows = entries.map((entry, index) =>
    translateMarkup(drawEntry(entry, iconSize, width), {
      x: 0,
      y: index * rowHeight,
    }),
  );
  return [
    {kind: 'svg', height: bannerHeight, markup: banner},
    {kind: 'heading', text: t('report.contents')},
    {
      kind: 'svg',
      height: (entries.length - 1) * rowHeight + iconSize,
      markup: rows.join(''),
    },
  ];
}
