import type {PeriodId} from '../../models/report';
import type {DateRange, LocalDate} from '../../models/time';
import {addDays, addMonths, earlierOf} from '../calendar/dates';
import {dayCount, daysBefore, daysEnding} from '../calendar/ranges';

const PERIOD_DAYS = {'7d': 7, '30d': 30};
const PERIOD_MONTHS = {'3m': 3, '6m': 6, '1y': 12};

/**
 * The days of `period`, `offset` periods before the one that ends `today`.
 * `all` runs from `firstDate`, covers at least 7 days and ignores `offset`.
 */
export function getPeriodRange(
  period: PeriodId,
  today: LocalDate,
  firstDate: LocalDate = today,
  offset = 0,
): DateRange {
  if (period === 'all') {
    return {from: earlierOf(firstDate, addDays(today, -6)), to: today};
  }
  if (period === '7d' || period === '30d') {
    const days = PERIOD_DAYS[period];
    return daysEnding(addDays(today, -offset * days), days);
  }
  const months = PERIOD_MONTHS[period];
  return {
    from: addDays(addMonths(today, -(offset + 1) * months), 1),
    to: addMonths(today, -offset * months),
  };
}

/** The range of the same length that ends the day before `range` starts. */
export function getPreviousRange(range: DateRange): DateRange {
  return daysBefore(range.from, dayCount(range));
}
