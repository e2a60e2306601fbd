import type {BlockOf, DocumentBlock, Fact} from '../../models/document';
import {
  drawChart,
  drawDivider,
  drawText,
  layoutLegend,
  translateMarkup,
} from './drawing';
import {layoutBars, layoutFigures, layoutStats} from './figureBlocks';
import {keepTogether, stackFragments, type Fragment} from './paginate';
import {layoutTable} from './table';
import {measureText, wrapText, type TextStyle} from './text';
import {
  BODY_STYLE,
  drawLines,
  getLineHeight,
  HEADING_STYLE,
  SMALL_STYLE,
  SUBTITLE_STYLE,
  TITLE_STYLE,
  VALUE_STYLE,
} from './textStyles';

const DEFAULT_CHART_HEIGHT = 150;
const MAX_FACT_LABEL_WIDTH = 150;
const FOOTNOTE_SIZE = 10;
const PANEL_SIDE_WIDTH = 216;
const PANEL_GAP = 26;
const PANEL_PADDING = 12;
/** A taller panel could outgrow a page, so its blocks are laid out in one column. */
const MAX_PANEL_HEIGHT = 500;

function layoutLines(
  text: string,
  style: TextStyle,
  width: number,
  marginTop: number,
): Fragment[] {
  return wrapText(text, style, width).map((line, index) => ({
    height: getLineHeight(style),
    markup: drawLines([line], {x: 0, y: 0}, style),
    marginTop: index === 0 ? marginTop : 0,
  }));
}

function layoutHeading(
  {text, aside = ''}: BlockOf<'heading'>,
  width: number,
): Fragment {
  const textWidth = aside
    ? width - measureText(aside, SMALL_STYLE) - 12
    : width;
  const lines = wrapText(text, HEADING_STYLE, textWidth);
  return {
    height: lines.length * getLineHeight(HEADING_STYLE),
    markup:
      drawLines(lines, {x: 0, y: 0}, HEADING_STYLE) +
      drawText(aside, {x: width, y: HEADING_STYLE.size}, SMALL_STYLE, 'end'),
    marginTop: 22,
    keepWithNext: true,
  };
}

function layoutChart(
  {chart, height = DEFAULT_CHART_HEIGHT, legend = []}: BlockOf<'chart'>,
  width: number,
): Fragment {
  const legendLayout = layoutLegend(legend, width);
  return {
    height: height + legendLayout.height,
    markup:
      drawChart(chart, {width, height}) +
      translateMarkup(legendLayout.markup, {x: 0, y: height}),
    marginTop: 8,
  };
}

function layoutFacts(
  items: readonly Fact[],
  width: number,
  size: number,
): Fragment[] {
  const labelStyle: TextStyle = {size, color: 'muted'};
  const labelWidth = Math.min(MAX_FACT_LABEL_WIDTH, width / 4);
  const lines = items.flatMap(({label, value}) => {
    const labels = wrapText(label, labelStyle, labelWidth - 10);
    const values = wrapText(value, {size}, width - labelWidth);
    return Array.from(
      {length: Math.max(labels.length, values.length)},
      (_, index) => ({
        height: getLineHeight(labelStyle),
        markup:
          drawText(labels[index] ?? '', {x: 0, y: size}, labelStyle) +
          drawText(values[index] ?? '', {x: labelWidth, y: size}, {size}),
        marginTop: index === 0 ? 4 : 0,
      }),
    );
  });
  return keepTogether(lines);
}

function layoutFootnotes(
  {items}: BlockOf<'footnotes'>,
  width: number,
): Fragment[] {
  return layoutFacts(items, width, FOOTNOTE_SIZE).map((line, index) => ({
    ...line,
    marginTop: index === 0 ? 18 : 0,
    keepWithPrevious: true,
  }));
}

function layoutPanel(
  {side, main}: BlockOf<'panel'>,
  width: number,
): Fragment[] {
  const mainX = PANEL_SIDE_WIDTH + PANEL_GAP;
  const sideColumn = stackFragments(layoutBlocks(side, PANEL_SIDE_WIDTH));
  const mainColumn = stackFragments(layoutBlocks(main, width - mainX));
  const height = Math.max(sideColumn.height, mainColumn.height);
  if (height > MAX_PANEL_HEIGHT) {
    return layoutBlocks([...side, ...main], width);
  }
  return [
    {
      height,
      markup:
        sideColumn.markup +
        translateMarkup(mainColumn.markup, {x: mainX, y: 0}),
      marginTop: 2 * PANEL_PADDING,
      marginMarkup: drawDivider(-PANEL_PADDING, width),
    },
  ];
}

function layoutBlock(block: DocumentBlock, width: number): Fragment[] {
  switch (block.kind) {
    case 'title':
      return [
        ...layoutLines(block.text, TITLE_STYLE, width, 24),
        ...(block.subtitle
          ? layoutLines(block.subtitle, SUBTITLE_STYLE, width, 0)
          : []),
      ];
    case 'heading':
      return [layoutHeading(block, width)];
    case 'paragraph':
      return layoutLines(
        block.text,
        block.muted ? SMALL_STYLE : BODY_STYLE,
        width,
        8,
      );
    case 'figures':
      return layoutFigures(block, width);
    case 'stats':
      return layoutStats(block, width);
    case 'bars':
      return layoutBars(block, width);
    case 'chart':
      return [layoutChart(block, width)];
    case 'table':
      return layoutTable(block, width);
    case 'facts':
      return layoutFacts(block.items, width, VALUE_STYLE.size);
    case 'footnotes':
      return layoutFootnotes(block, width);
    case 'panel':
      return layoutPanel(block, width);
    case 'svg':
      return [{height: block.height, markup: block.markup, marginTop: 12}];
  }
}

export function layoutBlocks(
  blocks: readonly DocumentBlock[],
  width: number,
): Fragment[] {
  return blocks.flatMap(block => layoutBlock(block, width));
}
