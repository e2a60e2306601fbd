import type {DayMap} from '../../models/days';
import type {ValueRange} from '../../models/measure';
import type {CalendarUnit, DateRange, LocalDate} from '../../models/time';
import type {Calendar} from '../calendar/calendar';
import {dayNumber} from '../calendar/dates';
import {dayCount, includesDate, sharedDays} from '../calendar/ranges';

/** How the recorded days of a week or month become its value. */
export type Aggregation = 'mean' | 'total';

/** A day or, in a long range, a week or month with at least one recorded day. */
export interface Column extends ValueRange {
  range: DateRange;
  value: number;
  recordedDayCount: number;
  lastRecordedDate: LocalDate;
}

/** Sums switch to weeks sooner than means, as what is summed is absent on many days. */
export function columnUnit(
  range: DateRange,
  aggregation: Aggregation = 'mean',
): CalendarUnit {
  const count = dayCount(range);
  if (count <= (aggregation === 'total' ? 45 : 100)) {
    return 'day';
  }
  return count <= 550 ? 'week' : 'month';
}

export function columnsOf(
  days: DayMap,
  range: DateRange,
  unit: CalendarUnit,
  calendar: Calendar,
  aggregation: Aggregation = 'mean',
): Column[] {
  const columns: Column[] = [];
  let column: Column | undefined;
  days.forEach(({value, min = value, max = value}, date) => {
    if (column && includesDate(column.range, date)) {
      column.value += value;
      column.min = Math.min(column.min, min);
      column.max = Math.max(column.max, max);
      column.recordedDayCount++;
      column.lastRecordedDate = date;
    } else if (includesDate(range, date)) {
      column = {
        range: sharedDays(calendar.periodOf(date, unit), range) ?? range,
        value,
        min,
        max,
        recordedDayCount: 1,
        lastRecordedDate: date,
      };
      columns.push(column);
    }
  });
  return aggregation === 'total'
    ? columns
    : columns.map(each => ({
        ...each,
        value: each.value / each.recordedDayCount,
      }));
}

export function findColumn(
  columns: readonly Column[],
  date: LocalDate,
): Column | undefined {
  return columns.find(({range}) => includesDate(range, date));
}

/** The middle of `range` on a date axis. */
export function getRangeCentre({from, to}: DateRange): number {
  return (dayNumber(from) + dayNumber(to)) / 2;
}
