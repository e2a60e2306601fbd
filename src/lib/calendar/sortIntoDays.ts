import type {Instant, LocalDate} from '../../models/time';
import {firstIndexFrom} from '../collections';
import type {Calendar} from './calendar';
import {addDays} from './dates';

/**
 * Groups items, which must be in order of `start`, by the day they start on.
 * It looks only for where each day ends, so no date is worked out per item.
 */
export function sortIntoDays<Item extends {start: Instant}>(
  items: readonly Item[],
  calendar: Calendar,
): Map<LocalDate, Item[]> {
  const days = new Map<LocalDate, Item[]>();
  for (let first = 0; first < items.length;) {
    const date = calendar.dateOf(items[first].start);
    const next = firstIndexFrom(
      items,
      calendar.startOf(addDays(date, 1)),
      item => item.start,
    );
    if (next <= first) {
      throw new RangeError('Items are not in time order');
    }
    days.set(date, items.slice(first, next));
    first = next;
  }
  return days;
}
