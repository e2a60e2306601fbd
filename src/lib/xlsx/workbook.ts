import {escapeXml} from '../escapeXml';
import {memoize} from '../memoize';
import {sum} from '../stats';
import {
  buildPackageParts,
  buildStyles,
  getWorksheetPath,
  SPREADSHEET_NAMESPACE,
  STYLE_INDEXES,
  XML_DECLARATION,
} from './parts';
import type {Sheet} from './sheet';
import {writeWorksheet, type WorkbookContext} from './worksheet';
import {createZipWriter} from './zip';

/** Excel refuses a file that exceeds either limit. */
const MAX_SHEET_NAME_LENGTH = 31;
const MAX_CELL_LENGTH = 32_767;

/** Characters that XML drops or normalises, and an underscore that would start an escape sequence. */
const ESCAPED_CHARACTER =
  // eslint-disable-next-line no-control-regex -- these are the characters to escape
  /[\u0000-\u0008\u000B-\u001F\uFFFE\uFFFF]|_(?=x[\dA-Fa-f]{4})/g;

function escapeCellText(text: string): string {
  return escapeXml(
    text.slice(0, MAX_CELL_LENGTH).replace(ESCAPED_CHARACTER, character => {
      const code = character.charCodeAt(0).toString(16).toUpperCase();
      return `_x${code.padStart(4, '0')}_`;
    }),
  );
}

/** Excel requires names that are unique ignoring case, short, and free of `\/?*:[]`. */
function getSheetNames(sheets: readonly Sheet[]): string[] {
  const usedNames = new Set<string>();
  return sheets.map(sheet => {
    const stem = sheet.name.replace(/[\\/?*:[\]']/g, ' ').trim();
    let name = stem.slice(0, MAX_SHEET_NAME_LENGTH);
    for (let copy = 2; usedNames.has(name.toLowerCase()); copy++) {
      name = `${stem.slice(0, MAX_SHEET_NAME_LENGTH - 3)} ${copy}`;
    }
    usedNames.add(name.toLowerCase());
    return name;
  });
}

function buildSharedStrings(strings: readonly string[]): string {
  const items = strings.map(
    text => `<si><t xml:space="preserve">${escapeCellText(text)}</t></si>`,
  );
  return `<sst xmlns="${SPREADSHEET_NAMESPACE}">${items.join('')}</sst>`;
}

/** Returns an XLSX file. `onProgress` (0 to 1) is awaited between batches of rows, and may reject to cancel. */
export async function writeWorkbook(
  sheets: readonly Sheet[],
  onProgress?: (progress: number) => Promise<void>,
): Promise<Uint8Array> {
  const strings: string[] = [];
  const numberFormats: string[] = [];
  const totalRowCount = sum(sheets.map(({rows}) => rows.length));
  let writtenRowCount = 0;
  const context: WorkbookContext = {
    getStringIndex: memoize(text => strings.push(text) - 1),
    getNumberStyleIndex: memoize(
      code => STYLE_INDEXES.firstNumber + 2 * (numberFormats.push(code) - 1),
    ),
    async onRowsWritten(rowCount) {
      writtenRowCount += rowCount;
      await onProgress?.(writtenRowCount / totalRowCount);
    },
  };

  const {openEntry, finishArchive} = createZipWriter();
  const writePart = (path: string, xml: string): void =>
    openEntry(path)(XML_DECLARATION + xml, true);

  Object.entries(buildPackageParts(getSheetNames(sheets))).forEach(
    ([path, xml]) => writePart(path, xml),
  );
  for (const [index, sheet] of sheets.entries()) {
    await writeWorksheet(
      sheet,
      context,
      openEntry(`xl/${getWorksheetPath(index)}`),
    );
  }
  writePart('xl/styles.xml', buildStyles(numberFormats));
  writePart('xl/sharedStrings.xml', buildSharedStrings(strings));
  return finishArchive();
}
