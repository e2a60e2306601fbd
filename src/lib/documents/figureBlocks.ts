import type {BlockOf} from '../../models/document';
import {PAPER_THEME} from '../../themes/theme';
import {chunk} from '../collections';
import {clamp} from '../stats';
import {drawFigure, drawRectangle} from './drawing';
import type {Fragment} from './paginate';
import {measureText, measureWidest, wrapText, type TextStyle} from './text';
import {drawLines, getLineHeight, SMALL_STYLE, VALUE_STYLE} from './textStyles';

const FIGURE_SIZE = 24;
const FIGURE_HEIGHT = 28;
const MIN_FIGURE_WIDTH = 145;
/** A multiple of this many figures fills rows of narrower columns, leaving no row part full. */
const DENSE_COLUMN_COUNT = 5;
const GAP = 14;
const LINE_HEIGHT = getLineHeight(SMALL_STYLE);
const STAT_STYLE: TextStyle = {...VALUE_STYLE, weight: 'medium'};

const {colors} = PAPER_THEME;

export function layoutFigures(
  {items, keepWithNext}: BlockOf<'figures'>,
  width: number,
): Fragment[] {
  const columnCount =
    items.length % DENSE_COLUMN_COUNT === 0
      ? DENSE_COLUMN_COUNT
      : Math.floor(width / MIN_FIGURE_WIDTH);
  const columnWidth = (width + GAP) / columnCount;
  const textWidth = columnWidth - GAP;
  return chunk(items, columnCount).map(row => {
    const labels = row.map(({label}) =>
      wrapText(label, SMALL_STYLE, textWidth),
    );
    const cells = row.map((figure, index) => {
      const x = index * columnWidth;
      return (
        drawFigure(figure, {x, y: 22}, FIGURE_SIZE, textWidth) +
        drawLines(labels[index], {x, y: FIGURE_HEIGHT + 1}, SMALL_STYLE)
      );
    });
    return {
      height:
        FIGURE_HEIGHT +
        LINE_HEIGHT * Math.max(...labels.map(({length}) => length)),
      markup: cells.join(''),
      marginTop: columnCount === 1 ? 4 : 10,
      keepWithNext,
    };
  });
}

export function layoutStats(
  {items}: BlockOf<'stats'>,
  width: number,
): Fragment[] {
  return items.map(({label, value}, index) => {
    const valueWidth = Math.min(
      0.6 * width,
      measureWidest([value], STAT_STYLE),
    );
    const labelWidth = width - valueWidth - GAP / 2;
    // A long label breaks after its first comma, not inside the date that follows.
    const labelLines = wrapText(
      measureText(label, SMALL_STYLE) > labelWidth
        ? label.replace(', ', ',\n')
        : label,
      SMALL_STYLE,
      labelWidth,
    );
    const valueLines = wrapText(value, STAT_STYLE, valueWidth);
    return {
      height: LINE_HEIGHT * Math.max(labelLines.length, valueLines.length),
      markup:
        drawLines(labelLines, {x: 0, y: 0}, SMALL_STYLE) +
        drawLines(valueLines, {x: width, y: 0}, STAT_STYLE, 'end'),
      marginTop: index === 0 ? 8 : 1,
    };
  });
}

export function layoutBars({rows}: BlockOf<'bars'>, width: number): Fragment[] {
  const measureColumn = (texts: string[]): number =>
    Math.min(width / 3, measureWidest(texts, VALUE_STYLE));
  const labelWidth = measureColumn(rows.map(({label}) => label));
  const textWidth = measureColumn(rows.map(({text}) => text));
  const track = {
    x: labelWidth + GAP,
    y: 4,
    width: width - labelWidth - textWidth - 2 * GAP,
    height: 8,
  };
  return rows.map(({label, text, share, color, opacity}, index) => {
    const labelLines = wrapText(label, VALUE_STYLE, labelWidth);
    const textLines = wrapText(text, VALUE_STYLE, textWidth);
    const bar = {...track, width: track.width * clamp(share, 0, 1)};
    return {
      height: LINE_HEIGHT * Math.max(labelLines.length, textLines.length),
      markup:
        drawLines(labelLines, {x: 0, y: 0}, VALUE_STYLE) +
        drawRectangle(track, colors.inset, {radius: 4}) +
        drawRectangle(bar, colors[color], {radius: 4, opacity}) +
        drawLines(textLines, {x: width, y: 0}, VALUE_STYLE, 'end'),
      marginTop: index === 0 ? 10 : 3,
    };
  });
}
