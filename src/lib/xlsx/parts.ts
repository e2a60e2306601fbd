import {PAPER_THEME} from '../../themes/theme';
import {escapeXml} from '../escapeXml';

/* The small XML parts of a workbook package (ECMA-376). */

export const XML_DECLARATION =
  '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>\n';
export const SPREADSHEET_NAMESPACE =
  'http://schemas.openxmlformats.org/spreadsheetml/2006/main';

/** Indexes into `cellXfs`. Number format `i` has the styles `firstNumber + 2i` (aligned right) and the next (aligned left). */
export const STYLE_INDEXES = {
  header: 1,
  numberHeader: 2,
  text: 3,
  firstNumber: 4,
};

const PACKAGE_NAMESPACE = 'http://schemas.openxmlformats.org/package/2006';
const RELATIONSHIP_NAMESPACE =
  'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
const CONTENT_TYPE_PREFIX =
  'application/vnd.openxmlformats-officedocument.spreadsheetml';
const FIRST_CUSTOM_FORMAT_ID = 164;

export function getWorksheetPath(index: number): string {
  return `worksheets/sheet${index + 1}.xml`;
}

function buildRelationships(parts: {type: string; path: string}[]): string {
  const items = parts.map(
    ({type, path}, index) =>
      `<Relationship Id="rId${index + 1}" Type="${RELATIONSHIP_NAMESPACE}/${type}" Target="${path}"/>`,
  );
  return `<Relationships xmlns="${PACKAGE_NAMESPACE}/relationships">${items.join('')}</Relationships>`;
}

export function buildStyles(numberFormats: readonly string[]): string {
  const formats = numberFormats.map(
    (code, index) =>
      `<numFmt numFmtId="${FIRST_CUSTOM_FORMAT_ID + index}" formatCode="${escapeXml(code)}"/>`,
  );
  const cellStyles = [
    '<xf numFmtId="0" fontId="0" fillId="0" borderId="0" xfId="0"/>',
    ...['left', 'right'].map(
      side =>
        `<xf numFmtId="0" fontId="1" fillId="2" borderId="0" xfId="0" applyFont="1" applyFill="1" applyAlignment="1"><alignment horizontal="${side}" vertical="center" wrapText="1"/></xf>`,
    ),
    // Format 49 is Text: editing a cell that starts with "=" does not turn it into a formula.
    '<xf numFmtId="49" fontId="0" fillId="0" borderId="0" xfId="0" applyNumberFormat="1" applyAlignment="1"><alignment horizontal="left" vertical="top" wrapText="1"/></xf>',
    ...numberFormats.flatMap((_, index) =>
      ['right', 'left'].map(
        side =>
          `<xf numFmtId="${FIRST_CUSTOM_FORMAT_ID + index}" fontId="0" fillId="0" borderId="0" xfId="0" applyNumberFormat="1" applyAlignment="1"><alignment horizontal="${side}" vertical="top"/></xf>`,
      ),
    ),
  ];
  const font = '<sz val="11"/><name val="Calibri"/><family val="2"/>';
  const headerColor = PAPER_THEME.colors.tint.replace('#', 'FF');
  return [
    `<styleSheet xmlns="${SPREADSHEET_NAMESPACE}">`,
    `<numFmts count="${formats.length}">${formats.join('')}</numFmts>`,
    `<fonts count="2"><font>${font}</font><font><b/>${font}</font></fonts>`,
    `<fills count="3"><fill><patternFill patternType="none"/></fill><fill><patternFill patternType="gray125"/></fill><fill><patternFill patternType="solid"><fgColor rgb="${headerColor}"/></patternFill></fill></fills>`,
    '<borders count="1"><border><left/><right/><top/><bottom/><diagonal/></border></borders>',
    '<cellStyleXfs count="1"><xf numFmtId="0" fontId="0" fillId="0" borderId="0"/></cellStyleXfs>',
    `<cellXfs count="${cellStyles.length}">${cellStyles.join('')}</cellXfs>`,
    '<cellStyles count="1"><cellStyle name="Normal" xfId="0" builtinId="0"/></cellStyles>',
    '</styleSheet>',
  ].join('');
}

/** Returns every part but the worksheets, styles and shared strings, keyed by path. */
export function buildPackageParts(
  sheetNames: readonly string[],
): Record<string, string> {
  const workbookParts = [
    ...sheetNames.map((_, index) => ({
      type: 'worksheet',
      path: getWorksheetPath(index),
    })),
    {type: 'styles', path: 'styles.xml'},
    {type: 'sharedStrings', path: 'sharedStrings.xml'},
  ];
  const overrides = [
    {type: 'sheet.main', path: 'workbook.xml'},
    ...workbookParts,
  ].map(
    ({type, path}) =>
      `<Override PartName="/xl/${path}" ContentType="${CONTENT_TYPE_PREFIX}.${type}+xml"/>`,
  );
  const sheets = sheetNames.map(
    (name, index) =>
      `<sheet name="${escapeXml(name)}" sheetId="${index + 1}" r:id="rId${index + 1}"/>`,
  );
  return {
    '[Content_Types].xml': `<Types xmlns="${PACKAGE_NAMESPACE}/content-types"><Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/><Default Extension="xml" ContentType="application/xml"/>${overrides.join('')}</Types>`,
    '_rels/.rels': buildRelationships([
      {type: 'officeDocument', path: 'xl/workbook.xml'},
    ]),
    'xl/workbook.xml': `<workbook xmlns="${SPREADSHEET_NAMESPACE}" xmlns:r="${RELATIONSHIP_NAMESPACE}"><bookViews><workbookView/></bookViews><sheets>${sheets.join('')}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': buildRelationships(workbookParts),
  };
}
