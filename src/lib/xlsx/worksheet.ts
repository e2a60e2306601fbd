import {memoize} from '../memoize';
import {clamp} from '../stats';
import {
  createDeflateWriter,
  createPhrase,
  type DeflateResult,
} from './deflateWriter';
import {SPREADSHEET_NAMESPACE, STYLE_INDEXES, XML_DECLARATION} from './parts';
import type {Cell, Sheet} from './sheet';

/** State that all worksheets of a workbook share. */
export interface WorkbookContext {
  getStringIndex(text: string): number;
  getNumberStyleIndex(numberFormat: string): number;
  /** Awaited after each batch of rows. */
  onRowsWritten(rowCount: number): Promise<void>;
}

const CELL_END = '</v></c>';
const GENERAL_FORMAT = 'General';
const BATCH_ROW_COUNT = 250;
const WIDTH_SAMPLE_ROW_COUNT = 2000;
/** Widths are in characters. */
const MIN_COLUMN_WIDTH = 10;
const MAX_COLUMN_WIDTH = 60;
const MAX_HEADER_WIDTH = 22;
const COLUMN_PADDING = 3;
const MAX_NARROW_COLUMN_COUNT = 4;
const FROZEN_ROW = 'ySplit="1" topLeftCell="A2" activePane="bottomLeft"';
const FROZEN_ROW_AND_COLUMN =
  'xSplit="1" ySplit="1" topLeftCell="B2" activePane="bottomRight"';
const HEADER_ROW_ATTRIBUTES = ' ht="33" customHeight="1"';

/** 0 is `A`, 26 is `AA`. */
function getColumnName(index: number): string {
  const letter = String.fromCharCode(65 + (index % 26));
  return index < 26
    ? letter
    : getColumnName(Math.floor(index / 26) - 1) + letter;
}

function getColumnWidth({columns, rows}: Sheet, index: number): number {
  const {header, numberFormat = ''} = columns[index];
  // A date is about as long as its format code.
  let width = Math.max(
    Math.min(header.length, MAX_HEADER_WIDTH),
    numberFormat.length,
  );
  const step = Math.ceil(rows.length / WIDTH_SAMPLE_ROW_COUNT);
  for (let rowIndex = 0; rowIndex < rows.length; rowIndex += step) {
    const cell = rows[rowIndex][index];
    const text = typeof cell === 'object' ? cell.numberFormat : cell;
    width = typeof text === 'string' ? Math.max(width, text.length) : width;
  }
  return clamp(width, MIN_COLUMN_WIDTH, MAX_COLUMN_WIDTH) + COLUMN_PADDING;
}

function buildPrologue(sheet: Sheet): string {
  const widths = sheet.columns.map(
    (_, index) =>
      `<col min="${index + 1}" max="${index + 1}" width="${getColumnWidth(sheet, index)}" customWidth="1"/>`,
  );
  const frozenPane =
    sheet.columns.length > MAX_NARROW_COLUMN_COUNT
      ? FROZEN_ROW_AND_COLUMN
      : FROZEN_ROW;
  const lastCell = `${getColumnName(sheet.columns.length - 1)}${sheet.rows.length + 1}`;
  return `${XML_DECLARATION}<worksheet xmlns="${SPREADSHEET_NAMESPACE}"><dimension ref="A1:${lastCell}"/><sheetViews><sheetView workbookViewId="0"><pane ${frozenPane} state="frozen"/></sheetView></sheetViews><cols>${widths.join('')}</cols><sheetData>`;
}

export async function writeWorksheet(
  sheet: Sheet,
  {getStringIndex, getNumberStyleIndex, onRowsWritten}: WorkbookContext,
): Promise<DeflateResult> {
  const {columns, rows} = sheet;
  const {writeAscii, writePhrase, writeText, finish} = createDeflateWriter();
  const nextRow = createPhrase('</row><row r="');
  const cellEnd = createPhrase(CELL_END);
  const cellOpenings = columns.map(
    (_, index) => `<c r="${getColumnName(index)}`,
  );
  const firstCells = cellOpenings.map(createPhrase);
  const nextCells = cellOpenings.map(opening =>
    createPhrase(CELL_END + opening),
  );
  const textAttributes = createPhrase(`" s="${STYLE_INDEXES.text}" t="s"><v>`);
  // A number in a text column is aligned left, like the text.
  const attributeGetters = columns.map(column =>
    memoize((numberFormat: string) => {
      const styleIndex =
        getNumberStyleIndex(numberFormat) + (column.numberFormat ? 0 : 1);
      return createPhrase(`" s="${styleIndex}"><v>`);
    }),
  );
  const columnAttributes = columns.map(
    ({numberFormat = GENERAL_FORMAT}, index) =>
      attributeGetters[index](numberFormat),
  );

  function writeRow(cells: readonly Cell[], rowNumber: number): void {
    const rowReference = createPhrase(String(rowNumber));
    writePhrase(nextRow);
    writePhrase(rowReference);
    writeAscii('">');
    let isCellOpen = false;
    for (let index = 0; index < columns.length; index++) {
      let value = cells[index];
      let attributes = columnAttributes[index];
      if (typeof value === 'object') {
        attributes = attributeGetters[index](value.numberFormat);
        value = value.value;
      } else if (typeof value === 'string' && value !== '') {
        attributes = textAttributes;
        value = getStringIndex(value);
      }
      if (Number.isFinite(value)) {
        writePhrase(isCellOpen ? nextCells[index] : firstCells[index]);
        writePhrase(rowReference);
        writePhrase(attributes);
        writeAscii(String(value));
        isCellOpen = true;
      }
    }
    if (isCellOpen) {
      writePhrase(cellEnd);
    }
  }

  const headerCells = columns.map(({header, numberFormat}, index) => {
    const style = numberFormat
      ? STYLE_INDEXES.numberHeader
      : STYLE_INDEXES.header;
    return `<c r="${getColumnName(index)}1" s="${style}" t="s"><v>${getStringIndex(header)}</v></c>`;
  });
  writeText(
    `${buildPrologue(sheet)}<row r="1"${HEADER_ROW_ATTRIBUTES}>${headerCells.join('')}`,
  );
  for (let start = 0; start < rows.length; start += BATCH_ROW_COUNT) {
    const batch = rows.slice(start, start + BATCH_ROW_COUNT);
    batch.forEach((cells, index) => writeRow(cells, start + index + 2));
    await onRowsWritten(batch.length);
  }
  writeAscii('</row></sheetData></worksheet>');
  return finish();
}
