import {clamp} from '../stats';
import {SPREADSHEET_NAMESPACE, STYLE_INDEXES, XML_DECLARATION} from './parts';
import type {Cell, Sheet} from './sheet';
import type {EntryWriter} from './zip';

/** State that all worksheets of a workbook share. */
export interface WorkbookContext {
  getStringIndex(text: string): number;
  getNumberStyleIndex(numberFormat: string): number;
  /** Awaited after each batch of rows. */
  onRowsWritten(rowCount: number): Promise<void>;
}

const TEXT_ATTRIBUTES = ` s="${STYLE_INDEXES.text}" t="s"`;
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

function buildHeaderRow(
  {columns}: Sheet,
  {getStringIndex}: WorkbookContext,
): string {
  const cells = columns.map(({header, numberFormat}, index) => {
    const style = numberFormat
      ? STYLE_INDEXES.numberHeader
      : STYLE_INDEXES.header;
    return `<c r="${getColumnName(index)}1" s="${style}" t="s"><v>${getStringIndex(header)}</v></c>`;
  });
  return `<row r="1"${HEADER_ROW_ATTRIBUTES}>${cells.join('')}</row>`;
}

function createRowBuilder(
  {columns}: Sheet,
  {getStringIndex, getNumberStyleIndex}: WorkbookContext,
): (cells: readonly Cell[], rowNumber: number) => string {
  const columnNames = columns.map((_, index) => getColumnName(index));
  // A number in a text column is aligned left, like the text.
  const getNumberAttributes = (numberFormat: string, index: number): string =>
    ` s="${getNumberStyleIndex(numberFormat) + (columns[index].numberFormat ? 0 : 1)}"`;
  const columnAttributes = columns.map(
    ({numberFormat = GENERAL_FORMAT}, index) =>
      getNumberAttributes(numberFormat, index),
  );

  return (cells, rowNumber) => {
    let xml = `<row r="${rowNumber}">`;
    // A cell without `r` follows the previous one (ECMA-376, 18.3.1.4), which saves a quarter of the bytes.
    let followsCell = false;
    for (let index = 0; index < columns.length; index++) {
      let value = cells[index];
      let attributes = columnAttributes[index];
      if (typeof value === 'object') {
        attributes = getNumberAttributes(value.numberFormat, index);
        value = value.value;
      } else if (typeof value === 'string' && value !== '') {
        attributes = TEXT_ATTRIBUTES;
        value = getStringIndex(value);
      }
      const hasValue = Number.isFinite(value);
      if (hasValue) {
        const reference = followsCell
          ? ''
          : ` r="${columnNames[index]}${rowNumber}"`;
        xml += `<c${reference}${attributes}><v>${value}</v></c>`;
      }
      followsCell = hasValue;
    }
    return `${xml}</row>`;
  };
}

export async function writeWorksheet(
  sheet: Sheet,
  context: WorkbookContext,
  writeText: EntryWriter,
): Promise<void> {
  const buildRow = createRowBuilder(sheet, context);
  writeText(buildPrologue(sheet) + buildHeaderRow(sheet, context));
  for (let start = 0; start < sheet.rows.length; start += BATCH_ROW_COUNT) {
    const batch = sheet.rows.slice(start, start + BATCH_ROW_COUNT);
    writeText(
      batch.map((cells, index) => buildRow(cells, start + index + 2)).join(''),
    );
    await context.onRowsWritten(batch.length);
  }
  writeText('</sheetData></worksheet>', true);
}
