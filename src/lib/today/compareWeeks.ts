import type {DateRange, LocalDate, Weekday} from '../../models/time';
import {addDays, startOfWeek} from '../calendar/dates';
import {averageIn, type Average, type Days} from '../health/series';

export interface ComparedWeeks {
  current: DateRange;
  /** The same weekdays, one week earlier. */
  previous: DateRange;
  /** False on the first day of a week, when `current` is the whole of last week. */
  isThisWeek: boolean;
}

export interface WeekComparison {
  current?: Average;
  previous?: Average;
  /** `undefined` if either week has no record, or if the previous week's figure is 0. */
  changePercent?: number;
}

/** The complete days of the week that contains yesterday, and the same days a week earlier. */
export function getComparedWeeks(
  today: LocalDate,
  weekStart: Weekday,
): ComparedWeeks {
  const to = addDays(today, -1);
  const from = startOfWeek(to, weekStart);
  return {
    current: {from, to},
    previous: {from: addDays(from, -7), to: addDays(to, -7)},
    isThisWeek: from === startOfWeek(today, weekStart),
  };
}

/**
 * Compares the means over recorded days. With every day recorded this equals
 * the change of the totals; otherwise it keeps a missing day from counting as 0.
 */
export function compareWeeks(
  series: Days,
  weeks: ComparedWeeks,
): WeekComparison {
  const current = averageIn(series, weeks.current);
  const previous = averageIn(series, weeks.previous);
  const changePercent =
    current && previous && previous.value !== 0
      ? ((current.value - previous.value) / previous.value) * 100
      : undefined;
  return {current, previous, changePercent};
}
