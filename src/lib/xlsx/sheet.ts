import {DAY_MIN, type LocalDate} from '../../models/time';
import {dayNumber} from '../calendar/dates';

/** A number whose format overrides its column's. */
export interface FormattedNumber {
  value: number;
  numberFormat: string;
}

/** A string is always stored as text, never as a formula. */
export type Cell = string | number | FormattedNumber | undefined;

export interface SheetColumn {
  header: string;
  /** A SpreadsheetML format code for the column's numbers. */
  numberFormat?: string;
}

export interface Sheet {
  name: string;
  columns: SheetColumn[];
  rows: Cell[][];
}

const UNIX_EPOCH_SERIAL = 25_569;

/** Returns the spreadsheet serial of a local date and time, in the 1900 date system. */
export function toDateSerial(date: LocalDate, clockMinute = 0): number {
  return UNIX_EPOCH_SERIAL + dayNumber(date) + clockMinute / DAY_MIN;
}
