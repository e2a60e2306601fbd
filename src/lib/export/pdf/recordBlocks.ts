import type {DocumentBlock} from '../../../models/document';
import type {RecordColumn, RecordTable} from '../../../models/report';
import type {DateStyle} from '../../format/dates';
import type {Formatter} from '../../format/formatter';
import {NO_VALUE} from '../../format/numbers';
import {dropEmptyColumns} from '../values';
import {createTableBlocks, createValueColumn, formatValue} from './cells';

export function buildRecordBlocks(
  table: RecordTable,
  dateStyle: DateStyle,
  format: Formatter,
): DocumentBlock[] {
  const {columns, rows} = dropEmptyColumns(table.columns, table.rows);

  function formatCell(
    {type}: RecordColumn,
    cell: string | number | undefined,
  ): string {
    if (cell === undefined) {
      return type === 'text' ? '' : NO_VALUE;
    }
    switch (type) {
      case 'text':
        return String(cell);
      case 'date':
        return format.date(String(cell), dateStyle);
      case 'instant':
        return format.moment(Number(cell), dateStyle);
      default:
        return formatValue(type, Number(cell), format);
    }
  }

  return createTableBlocks(table.title, {
    columns: columns.map(({label, type}) =>
      type === 'text' || type === 'date' || type === 'instant'
        ? {label}
        : createValueColumn(label, type, format),
    ),
    rows: rows.map(row =>
      columns.map((column, index) => formatCell(column, row[index])),
    ),
  });
}
