import type {DocumentTable} from '../../models/document';
import {sum} from '../stats';
import {drawDivider, drawText} from './drawing';
import {stackFragments, type Fragment} from './paginate';
import {measureWidest, wrapText, type TextStyle} from './text';

const CELL_STYLE: TextStyle = {size: 12};
const HEADER_STYLE: TextStyle = {size: 11, weight: 'medium', color: 'muted'};
const TITLE_STYLE: TextStyle = {size: 13, weight: 'medium'};
const LINE_HEIGHT = 15;
const ROW_PADDING = 4;
const MIN_COLUMN_GAP = 14;
const MAX_COLUMN_GAP = 170;
const MIN_ROWS_PER_PAGE = 4;
/** A row with more lines than a page can hold continues in a further fragment. */
const MAX_FRAGMENT_LINES = 48;

interface ColumnLayout {
  x: number;
  width: number;
  align: 'start' | 'end';
}

/** Narrows the widest of `widths` until their sum is at most `available`. */
function capWidths(widths: number[], available: number): number[] {
  const ascending = [...widths].sort((a, b) => a - b);
  let remaining = available;
  for (const [index, width] of ascending.entries()) {
    const equalWidth = remaining / (ascending.length - index);
    if (width > equalWidth) {
      return widths.map(each => Math.min(each, equalWidth));
    }
    remaining -= width;
  }
  return widths;
}

/** When space is short, headers wrap first, and then the widest cells. */
function allocateWidths(
  {columns, rows}: DocumentTable,
  available: number,
): number[] {
  const cellWidths = columns.map((_, index) =>
    measureWidest(
      rows.map(row => row[index]),
      CELL_STYLE,
    ),
  );
  const measureColumns = (headerBreak: RegExp): number[] =>
    columns.map(({label}, index) =>
      Math.max(
        cellWidths[index],
        measureWidest(label.split(headerBreak), HEADER_STYLE),
      ),
    );
  const preferred = measureColumns(/\n/);
  const minimum = measureColumns(/[ \n]/);
  if (sum(minimum) >= available) {
    return capWidths(minimum, available);
  }
  const growth = capWidths(
    preferred.map((width, index) => width - minimum[index]),
    available - sum(minimum),
  );
  return minimum.map((width, index) => width + growth[index]);
}

function layoutColumns(
  table: DocumentTable,
  tableWidth: number,
): ColumnLayout[] {
  const {columns} = table;
  const lastIndex = columns.length - 1;
  const available = tableWidth - MIN_COLUMN_GAP * lastIndex;
  const widths = allocateWidths(table, available);
  const gapCount =
    columns[lastIndex].align === 'end'
      ? Math.max(1, lastIndex)
      : columns.length;
  const gap = Math.min(
    MAX_COLUMN_GAP,
    MIN_COLUMN_GAP + (available - sum(widths)) / gapCount,
  );
  return columns.map(({align = 'start'}, index) => {
    const left = sum(widths.slice(0, index)) + gap * index;
    const width = widths[index];
    return {x: align === 'end' ? left + width : left, width, align};
  });
}

function layoutRow(
  cells: readonly string[],
  columns: readonly ColumnLayout[],
  style: TextStyle,
  tableWidth: number,
): Fragment[] {
  const cellLines = cells.map((cell, index) =>
    wrapText(cell, style, columns[index].width),
  );
  const lineCount = Math.max(...cellLines.map(lines => lines.length));
  const fragments: Fragment[] = [];
  for (let start = 0; start < lineCount; start += MAX_FRAGMENT_LINES) {
    const end = Math.min(lineCount, start + MAX_FRAGMENT_LINES);
    const height = (end - start) * LINE_HEIGHT + 2 * ROW_PADDING;
    let markup = drawDivider(height, tableWidth);
    columns.forEach(({x, align}, columnIndex) => {
      cellLines[columnIndex].slice(start, end).forEach((line, lineIndex) => {
        const y = ROW_PADDING + 11 + lineIndex * LINE_HEIGHT;
        markup += drawText(line, {x, y}, style, align);
      });
    });
    fragments.push({height, markup});
  }
  return fragments;
}

export function layoutTable(table: DocumentTable, width: number): Fragment[] {
  const columns = layoutColumns(table, width);
  const labels = table.columns.map(({label}) => label);
  const [header] = layoutRow(labels, columns, HEADER_STYLE, width);
  const rows = table.rows.flatMap(cells =>
    layoutRow(cells, columns, CELL_STYLE, width),
  );
  const {continuationTitle} = table;
  const repeatedHeader = continuationTitle
    ? stackFragments([
        {
          height: 20,
          markup: drawText(
            continuationTitle,
            {x: 0, y: TITLE_STYLE.size},
            TITLE_STYLE,
          ),
        },
        header,
      ])
    : header;
  const lastIndex = rows.length - 1;
  return [
    {...header, marginTop: 6, keepWithNext: rows.length > 0},
    ...rows.map((row, index) => ({
      ...row,
      repeatedHeader,
      keepWithNext:
        index < lastIndex &&
        Math.min(index + 1, lastIndex - index) < MIN_ROWS_PER_PAGE,
    })),
  ];
}
