import type {DocumentBlock} from '../../models/document';
import {PAPER_THEME} from '../../themes/theme';
import {chunk} from '../collections';
import {clamp} from '../stats';
import {
  drawChart,
  drawFigure,
  drawRectangle,
  drawText,
  layoutLegend,
  measureFigure,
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
const VALUE_STYLE: TextStyle = {size: 12};
const FIGURE_SIZE = 24;
const MIN_FIGURE_COLUMNS = 4;
const MAX_FIGURE_COLUMNS = 5;
const DEFAULT_CHART_HEIGHT = 150;
const FACT_LABEL_WIDTH = 150;

const {colors} = PAPER_THEME;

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

function layoutHeadline(
  {figure, aside = ''}: BlockOf<'headline'>,
  width: number,
): Fragment {
  const y = 22;
  const labelX = Math.min(measureFigure(figure, FIGURE_SIZE), width / 2) + 12;
  const labelWidth = width - labelX - measureText(aside, SMALL_STYLE) - 12;
  return {
    height: 26,
    markup:
      drawFigure(figure, {x: 0, y}, FIGURE_SIZE, width / 2) +
      drawText(
        figure.label,
        {x: labelX, y},
        fitTextStyle(figure.label, SMALL_STYLE, labelWidth),
      ) +
      drawText(aside, {x: width, y}, SMALL_STYLE, 'end'),
    marginTop: 4,
    keepWithNext: true,
  };
}

function layoutBars({rows}: BlockOf<'bars'>, width: number): Fragment[] {
  const measureColumn = (texts: string[]): number =>
    Math.min(
      width / 3,
      Math.max(...texts.map(text => measureText(text, VALUE_STYLE))),
    );
  const labelWidth = measureColumn(rows.map(({label}) => label));
  const textWidth = measureColumn(rows.map(({text}) => text));
  const track = {
    x: labelWidth + 16,
    y: 4,
    width: width - labelWidth - textWidth - 32,
    height: 8,
  };
  const lineHeight = getLineHeight(VALUE_STYLE);
  return rows.map(({label, text, share, color, opacity}, index) => {
    const labelLines = wrapText(label, VALUE_STYLE, labelWidth);
    const textLines = wrapText(text, VALUE_STYLE, textWidth);
    const bar = {...track, width: track.width * clamp(share, 0, 1)};
    const getBaseline = (lineIndex: number): number =>
      VALUE_STYLE.size + lineIndex * lineHeight;
    return {
      height: lineHeight * Math.max(labelLines.length, textLines.length),
      markup: [
        ...labelLines.map((line, lineIndex) =>
          drawText(line, {x: 0, y: getBaseline(lineIndex)}, VALUE_STYLE),
        ),
        drawRectangle(track, colors.inset, {radius: 4}),
        drawRectangle(bar, colors[color], {radius: 4, opacity}),
        ...textLines.map((line, lineIndex) =>
          drawText(
            line,
            {x: width, y: getBaseline(lineIndex)},
            VALUE_STYLE,
            'end',
          ),
        ),
      ].join(''),
      marginTop: index === 0 ? 10 : 3,
      keepWithNext: index < rows.length - 1,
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
  const y = SMALL_STYLE.size;
  return items.flatMap(({label, value}) => {
    const labels = wrapText(label, SMALL_STYLE, FACT_LABEL_WIDTH - 10);
    const values = wrapText(value, VALUE_STYLE, width - FACT_LABEL_WIDTH);
    const lineCount = Math.max(labels.length, values.length);
    return Array.from({length: lineCount}, (_, index) => ({
      height: getLineHeight(SMALL_STYLE),
      markup:
        drawText(labels[index] ?? '', {x: 0, y}, SMALL_STYLE) +
        drawText(values[index] ?? '', {x: FACT_LABEL_WIDTH, y}, VALUE_STYLE),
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
    case 'headline':
      return [layoutHeadline(block, width)];
    case 'bars':
      return layoutBars(block, width);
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
