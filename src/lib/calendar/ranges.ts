import type {
  CalendarUnit,
  DateRange,
  LocalDate,
  Weekday,
} from '../../models/time';
import {
  addDays,
  dateOfDayNumber,
  dayNumber,
  daysBetween,
  earlierOf,
  endOfMonth,
  laterOf,
  startOfMonth,
  startOfWeek,
} from './dates';

export function oneDay(date: LocalDate): DateRange {
  return {from: date, to: date};
}

/** `count` days, the last of which is `to`. */
export function daysEnding(to: LocalDate, count: number): DateRange {
  return {from: addDays(to, 1 - count), to};
}

/** The `count` days before `date`, without it. */
export function daysBefore(date: LocalDate, count: number): DateRange {
  return daysEnding(addDays(date, -1), count);
}

export function dayCount(range: DateRange): number {
  return daysBetween(range.from, range.to) + 1;
}

export function datesIn(range: DateRange): LocalDate[] {
  const dates: LocalDate[] = [];
  for (
    let day = dayNumber(range.from), last = dayNumber(range.to);
    day <= last;
    day++
  ) {
    dates.push(dateOfDayNumber(day));
  }
  return dates;
}

export function includesDate(range: DateRange, date: LocalDate): boolean {
  return date >= range.from && date <= range.to;
}

export function sharedDays(a: DateRange, b: DateRange): DateRange | undefined {
  const range = {from: laterOf(a.from, b.from), to: earlierOf(a.to, b.to)};
  return range.from <= range.to ? range : undefined;
}

export function widen(range: DateRange, days: number): DateRange {
  return {from: addDays(range.from, -days), to: addDays(range.to, days)};
}

/** The day, week or month that holds `date`. */
export function periodOf(
  date: LocalDate,
  unit: CalendarUnit,
  weekStart: Weekday,
): DateRange {
  switch (unit) {
    case 'day':
      return oneDay(date);
    case 'week': {
      const from = startOfWeek(date, weekStart);
      return {from, to: addDays(from, 6)};
    }
    case 'month':
      return {from: startOfMonth(date), to: endOfMonth(date)};
  }
}

/** Every whole day, week or month that the range touches. */
export function periodsIn(
  range: DateRange,
  unit: CalendarUnit,
  weekStart: Weekday,
): DateRange[] {
  const periods: DateRange[] = [];
  for (let date = range.from; date <= range.to;) {
    const period = periodOf(date, unit, weekStart);
    periods.push(period);
    date = addDays(period.to, 1);
  }
  return periods;
}
