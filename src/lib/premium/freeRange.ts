import {FREE_DAY_COUNT} from '../../models/premium';
import type {DateRange, LocalDate} from '../../models/time';
import {daysEnding} from '../calendar/ranges';

/** The days that are visible without premium: `today` and the six before. */
export function getFreeRange(today: LocalDate): DateRange {
  return daysEnding(today, FREE_DAY_COUNT);
}
