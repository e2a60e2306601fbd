import type {
  CalendarUnit,
  DateRange,
  LocalDate,
  Weekday,
} from '../../../models/time';
import {addDays, addMonths, endOfMonth, yearOf} from '../../calendar/dates';
import {
  dayCount,
  daysBefore,
  daysEnding,
  periodOf,
} from '../../calendar/ranges';

export type PeriodUnit = CalendarUnit | 'quarter' | 'year';

const MONTHS_PER_UNIT = {month: 1, quarter: 3, year: 12};

export function addUnits(
  date: LocalDate,
  unit: PeriodUnit,
  count: number,
): LocalDate {
  if (unit === 'day' || unit === 'week') {
    return addDays(date, unit === 'week' ? 7 * count : count);
  }
  return addMonths(date, MONTHS_PER_UNIT[unit] * count);
}

/** A range of whole months stays one. */
export function shiftRange(
  {from, to}: DateRange,
  unit: PeriodUnit,
  count: number,
): DateRange {
  const keepsMonthEnd =
    unit in MONTHS_PER_UNIT && from !== to && to === endOfMonth(to);
  const shiftedTo = addUnits(to, unit, count);
  return {
    from: addUnits(from, unit, count),
    to: keepsMonthEnd ? endOfMonth(shiftedTo) : shiftedTo,
  };
}

/** `monthIndex` counts from 0. */
export function getMonthsRange(
  year: number,
  monthIndex: number,
  monthCount = 1,
): DateRange {
  const from = addMonths(`${year}-01-01`, monthIndex);
  return {from, to: addDays(addMonths(from, monthCount), -1)};
}

/** The calendar day, week, month, quarter or year that contains `date`. */
export function getUnitRange(
  date: LocalDate,
  unit: PeriodUnit,
  weekStart: Weekday,
): DateRange {
  if (unit !== 'quarter' && unit !== 'year') {
    return periodOf(date, unit, weekStart);
  }
  const monthCount = MONTHS_PER_UNIT[unit];
  const monthIndex = Number(date.slice(5, 7)) - 1;
  return getMonthsRange(
    yearOf(date),
    monthIndex - (monthIndex % monthCount),
    monthCount,
  );
}

/** The `count` units that end on `to`, as the reports' periods do. */
export function getTrailingRange(
  to: LocalDate,
  unit: PeriodUnit,
  count: number,
): DateRange {
  return {from: addDays(addUnits(to, unit, -count), 1), to};
}

/** The second half of `range`, then the first. Both have the same length. */
export function splitIntoHalves(range: DateRange): DateRange[] {
  const halfLength = Math.floor(dayCount(range) / 2);
  const secondHalf = daysEnding(range.to, halfLength);
  return [secondHalf, daysBefore(secondHalf.from, halfLength)];
}
