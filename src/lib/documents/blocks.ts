import type {DocumentBlock} from '../../models/document';
import {chunk} from '../collections';
import {
  drawChart,
  drawFigure,
  drawText,
  layoutLegend,
  translateMarkup,
} from './drawing';
import type {Fragment} from './paginate';
import {layoutTable} from './table';
import {fitTextStyle, measureText, wrapText, type TextStyle} from './text';

type BlockOf<Kind> = Extract<DocumentBlock, {kind: Kind}>;

const TITLE_STYLE: TextStyle = {size: 34, weight: 'semibold'};
const SUBTITLE_STYLE: TextStyle = {size: 15, color: 'muted'};
const HEADING_STYLE: TextStyle = {size: 18, weight: 'medium'};
const BODY_STYLE: TextStyle = {size: 13};
const SMALL_STYLE: TextStyle = {size: 12, color: 'muted'};
const FIGURE_SIZE = 24;
const MIN_FIGURE_COLUMNS = 4;
const MAX_FIGURE_COLUMNS = 5;
const DEFAULT_CHART_HEIGHT = 150;
const FACT_LABEL_WIDTH = 150;

function getLineHeight({size}: TextStyle): number {
  return Math.round(size * 1.2 + 3);
}

function layoutLines(
  text: string,
  style: TextStyle,
  width: number,
  marginTop: number,
): Fragment[] {
  return wrapText(text, style, width).map((line, index) => ({
    height: getLineHeight(style),
    markup: drawText(line, {x: 0, y: style.size}, style),
    marginTop: index === 0 ? marginTop : 0,
  }));
}

function layoutHeading(
  {text, aside = ''}: BlockOf<'heading'>,
  width: number,
): Fragment {
  const y = HEADING_STYLE.size;
  const textWidth = width - measureText(aside, SMALL_STYLE) - 12;
  return {
    height: getLineHeight(HEADING_STYLE),
    markup:
      drawText(text, {x: 0, y}, fitTextStyle(text, HEADING_STYLE, textWidth)) +
      drawText(aside, {x: width, y}, SMALL_STYLE, 'end'),
    marginTop: 22,
    keepWithNext: true,
  };
}

function layoutFigures(
  {items, keepWithNext}: BlockOf<'figures'>,
  width: number,
): Fragment[] {
  const columnCount =
    items.length % MAX_FIGURE_COLUMNS === 0
      ? MAX_FIGURE_COLUMNS
      : MIN_FIGURE_COLUMNS;
  const columnWidth = width / columnCount;
  const textWidth = columnWidth - 12;
  const lineHeight = getLineHeight(SMALL_STYLE);
  return chunk(items, columnCount).map(row => {
    const labels = row.map(({label}) =>
      wrapText(label, SMALL_STYLE, textWidth),
    );
    const cells = row.map((figure, index) => {
      const x = index * columnWidth;
      const lines = labels[index].map((line, lineIndex) =>
        drawText(line, {x, y: 41 + lineIndex * lineHeight}, SMALL_STYLE),
      );
      return (
        drawFigure(figure, {x, y: 22}, FIGURE_SIZE, textWidth) + lines.join('')
      );
    });
    return {
      height: 28 + lineHeight * Math.max(...labels.map(({length}) => length)),
      markup: cells.join(''),
      marginTop: 10,
      keepWithNext,
    };
  });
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

function layoutFacts({items}: BlockOf<'facts'>, width: number): Fragment[] {
  const valueStyle: TextStyle = {...SMALL_STYLE, color: 'ink'};
  const y = SMALL_STYLE.size;
  return items.flatMap(({label, value}) => {
    const labels = wrapText(label, SMALL_STYLE, FACT_LABEL_WIDTH - 10);
    const values = wrapText(value, valueStyle, width - FACT_LABEL_WIDTH);
    const lineCount = Math.max(labels.length, values.length);
    return Array.from({length: lineCount}, (_, index) => ({
      height: getLineHeight(SMALL_STYLE),
      markup:
        drawText(labels[index] ?? '', {x: 0, y}, SMALL_STYLE) +
        drawText(values[index] ?? '', {x: FACT_LABEL_WIDTH, y}, valueStyle),
      marginTop: index === 0 ? 4 : 0,
      keepWithNext: index < lineCount - 1,
    }));
  });
}

export function layoutBlock(block: DocumentBlock, width: number): Fragment[] {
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
    case 'chart':
      return [layoutChart(block, width)];
    case 'table':
      return layoutTable(block, width);
    case 'facts':
      return layoutFacts(block, width);
    case 'svg':
      return [{height: block.height, markup: block.markup, marginTop: 12}];
  }
}
