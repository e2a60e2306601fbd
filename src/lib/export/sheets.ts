import {textOf} from '../../i18n';
import type {Fact} from '../../models/document';
import type {RecordColumn, RecordTable} from '../../models/report';
import type {ExportList, ExportMetadata} from '../../models/reportExport';
import {DAY_MIN} from '../../models/time';
import type {Formatter} from '../format/formatter';
import {unitLabel} from '../format/numbers';
import {writesMonthFirst} from '../format/regions';
import {shownUnit, toUnit} from '../format/units';
import {
  toDateSerial,
  type Cell,
  type FormattedNumber,
  type Sheet,
  type SheetColumn,
} from '../xlsx/sheet';
import {describeTimeZones} from './provenance';
import {appendUnit, dropEmptyColumns, roundValue} from './values';

export type CellType = RecordColumn['type'] | 'clock';

/** Converts values of one `CellType` to spreadsheet numbers in the user's units. */
export interface NumberConverter {
  /** '' if the type has none. */
  unit: string;
  numberFormat: string;
  convert(value: string | number): number;
}

const t = textOf('documents');
const tCommon = textOf('common');

export function createConverter(
  type: Exclude<CellType, 'text'>,
  {locale, calendar, units}: Formatter,
): NumberConverter {
  const dateFormat = writesMonthFirst(locale.region)
    ? 'mmm d, yyyy'
    : 'd mmm yyyy';
  const timeFormat = locale.uses24HourClock ? 'hh:mm' : 'h:mm AM/PM';
  switch (type) {
    case 'date':
      return {
        unit: '',
        numberFormat: dateFormat,
        convert: date => toDateSerial(String(date)),
      };
    case 'instant':
      return {
        unit: '',
        numberFormat: `${dateFormat} ${timeFormat}`,
        convert: instant =>
          toDateSerial(
            calendar.dateOf(Number(instant)),
            calendar.clockMinuteOf(Number(instant)),
          ),
      };
    case 'clock':
      return {
        unit: '',
        numberFormat: timeFormat,
        convert: minute =>
          ((Math.round(Number(minute)) + DAY_MIN) % DAY_MIN) / DAY_MIN,
      };
    default: {
      const unit = shownUnit(type, units);
      return {
        unit: unitLabel(unit.id),
        numberFormat:
          unit.decimals === 0 ? '#,##0' : `#,##0.${'0'.repeat(unit.decimals)}`,
        convert: value => roundValue(toUnit(Number(value), unit)),
      };
    }
  }
}

export function createNumberCell(
  value: string | number,
  {convert, numberFormat}: NumberConverter,
): FormattedNumber {
  return {value: convert(value), numberFormat};
}

export function createNumberColumn(
  name: string,
  {unit, numberFormat}: NumberConverter,
): SheetColumn {
  return {header: appendUnit(name, unit), numberFormat};
}

/** Drops the columns in which every cell is empty. With no rows, the sheet holds `emptyText` instead. */
export function compactSheet(
  {name, columns, rows}: Sheet,
  emptyText: string,
): Sheet {
  return rows.length === 0
    ? {name, columns: [{header: name}], rows: [[emptyText]]}
    : {name, ...dropEmptyColumns(columns, rows)};
}

export function buildRecordSheet(
  {title, columns, rows}: RecordTable,
  format: Formatter,
): Sheet {
  const converters = columns.map(({type}) =>
    type === 'text' ? undefined : createConverter(type, format),
  );
  return {
    name: title,
    columns: columns.map(({label}, index) => {
      const converter = converters[index];
      return converter ? createNumberColumn(label, converter) : {header: label};
    }),
    rows: rows.map(row =>
      converters.map((converter, index) => {
        const cell = row[index];
        return converter && cell !== undefined ? converter.convert(cell) : cell;
      }),
    ),
  };
}

export function buildAboutSheet(
  {createdAt, range, person}: ExportMetadata,
  facts: readonly Fact[],
  format: Formatter,
): Sheet {
  const dates = createConverter('date', format);
  const rows: Cell[][] = [
    [t('person.name'), person.name],
    [
      t('person.birthDate'),
      person.birthDate && createNumberCell(person.birthDate, dates),
    ],
    [t('person.note'), person.note],
    [t('period.from'), createNumberCell(range.from, dates)],
    [t('period.to'), createNumberCell(range.to, dates)],
    [
      t('about.created'),
      createNumberCell(createdAt, createConverter('instant', format)),
    ],
    ...[describeTimeZones(range, format), ...facts].map(({label, value}) => [
      label,
      value,
    ]),
    [tCommon('appName'), tCommon('disclaimer')],
  ];
  return {
    name: t('about.sheet'),
    columns: [{header: t('about.file')}, {header: t('column.details')}],
    rows: rows.filter(([, cell]) => Boolean(cell)),
  };
}

export function buildListSheets(
  {table, emptyText, limitations, title}: ExportList,
  metadata: ExportMetadata,
  format: Formatter,
): Sheet[] {
  return [
    compactSheet(buildRecordSheet({...table, title}, format), emptyText),
    buildAboutSheet(
      metadata,
      limitations.map(value => ({label: title, value})),
      format,
    ),
  ];
}
