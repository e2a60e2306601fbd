import ExcelJS from 'exceljs';

export function readWorkbook(bytes: Uint8Array) {
  return new ExcelJS.Workbook().xlsx.load(bytes);
}

/** Returns a sheet's cell values, the header row first. */
export function readRows(workbook: ExcelJS.Workbook, sheetName: string) {
  // exceljs indexes rows and columns from 1.
  return workbook
    .getWorksheet(sheetName)
    .getSheetValues()
    .slice(1)
    .map(row => Array.from(row).slice(1));
}
