import dayjs, {type Dayjs} from 'dayjs';
import utc from 'dayjs/plugin/utc';
import {DAY_MS, type LocalDate, type Weekday} from '../../models/time';
import {memoize} from '../memoize';

dayjs.extend(utc);

/** Days since 1 January 1970. */
export const dayNumber = memoize(
  (date: LocalDate): number => Date.parse(date) / DAY_MS,
);

export const dateOfDayNumber = memoize((day: number): LocalDate =>
  new Date(day * DAY_MS).toISOString().slice(0, 10),
);

function asDayjs(date: LocalDate): Dayjs {
  return dayjs.utc(dayNumber(date) * DAY_MS);
}

export function addDays(date: LocalDate, days: number): LocalDate {
  return dateOfDayNumber(dayNumber(date) + days);
}

/** A day that the month lacks becomes its last. */
export function addMonths(date: LocalDate, months: number): LocalDate {
  return dateOfDayNumber(asDayjs(date).add(months, 'month').valueOf() / DAY_MS);
}

export function daysBetween(from: LocalDate, to: LocalDate): number {
  return dayNumber(to) - dayNumber(from);
}

export function fullMonthsBetween(from: LocalDate, to: LocalDate): number {
  return asDayjs(to).diff(asDayjs(from), 'month');
}

export function fullYearsBetween(from: LocalDate, to: LocalDate): number {
  return Math.trunc(fullMonthsBetween(from, to) / 12);
}

export function weekdayOf(date: LocalDate): Weekday {
  const THURSDAY = 4;
  return (((dayNumber(date) % 7) + 7 + THURSDAY) % 7) as Weekday;
}

export function startOfWeek(date: LocalDate, weekStart: Weekday): LocalDate {
  return addDays(date, -((weekdayOf(date) - weekStart + 7) % 7));
}

export function weekdaysFrom(weekStart: Weekday): Weekday[] {
  return Array.from(
    {length: 7},
    (_, index) => ((weekStart + index) % 7) as Weekday,
  );
}

export function startOfMonth(date: LocalDate): LocalDate {
  return `${date.slice(0, 8)}01`;
}

const lastDayOfMonth = memoize((first: LocalDate): LocalDate =>
  addDays(addMonths(first, 1), -1),
);

export function endOfMonth(date: LocalDate): LocalDate {
  return lastDayOfMonth(startOfMonth(date));
}

export function dayOfMonth(date: LocalDate): number {
  return Number(date.slice(8));
}

export function yearOf(date: LocalDate): number {
  return Number(date.slice(0, 4));
}

export function earlierOf(a: LocalDate, b: LocalDate): LocalDate {
  return a < b ? a : b;
}

export function laterOf(a: LocalDate, b: LocalDate): LocalDate {
  return a > b ? a : b;
}

/** Spells a date by a dayjs pattern. Screens use the formatter, which picks the pattern. */
export function spellDate(date: LocalDate, pattern: string): string {
  return asDayjs(date).format(pattern);
}
