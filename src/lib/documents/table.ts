import type {DocumentTable} from '../../models/document';
import {sum} from '../stats';
import {drawDivider, drawText} from './drawing';
import type {Fragment} from './paginate';
import {measureText, wrapText, type TextStyle} from './text';

const CELL_STYLE: TextStyle = {size: 12};
const HEADER_STYLE: TextStyle = {size: 11, weight: 'medium', color: 'muted'};
const LINE_HEIGHT = 15;
const ROW_PADDING = 4;
const COLUMN_GAP = 14;
/** A row with more lines than a page can hold continues in a further fragment. */
const MAX_FRAGMENT_LINES = 50;

interface ColumnLayout {
  x: number;
  width: number;
  align: 'start' | 'end';
}

/** The widest cell, or the header's widest word: a header wraps before a cell does. */
function measureColumn({columns, rows}: DocumentTable, index: number): number {
  const headerWidths = columns[index].label
    .split(/[ \n]/)
    .map(word => measureText(word, HEADER_STYLE));
  return Math.ceil(
    rows.reduce(
      (widest, row) => Math.max(widest, measureText(row[index], CELL_STYLE)),
      Math.max(...headerWidths),
    ) + 1,
  );
}

/** Distributes a surplus equally; a deficit is taken from the widest columns. */
function allocateWidths(preferred: number[], available: number): number[] {
  const surplus = available - sum(preferred);
  if (surplus >= 0) {
    return preferred.map(width => width + surplus / preferred.length);
  }
  const ascending = [...preferred].sort((a, b) => a - b);
  let remaining = available;
  let index = 0;
  while (ascending[index] < remaining / (ascending.length - index)) {
    remaining -= ascending[index++];
  }
  const maxWidth = remaining / (ascending.length - index);
  return preferred.map(width => Math.min(width, maxWidth));
}

function layoutColumns(
  table: DocumentTable,
  tableWidth: number,
): ColumnLayout[] {
  const widths = allocateWidths(
    table.columns.map((_, index) => measureColumn(table, index)),
    tableWidth - COLUMN_GAP * (table.columns.length - 1),
  );
  return table.columns.map(({align = 'start'}, index) => {
    const left = sum(widths.slice(0, index)) + COLUMN_GAP * index;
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
  return [
    {...header, marginTop: 6, keepWithNext: table.rows.length > 0},
    ...table.rows
      .flatMap(cells => layoutRow(cells, columns, CELL_STYLE, width))
      .map(row => ({...row, repeatedHeader: header})),
  ];
}
