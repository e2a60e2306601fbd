import type {DayMap, DaySummary} from '../../models/days';
import type {CalendarUnit, DateRange} from '../../models/time';
import type {Calendar} from '../calendar/calendar';
import {datesIn, dayCount, sharedDays} from '../calendar/ranges';
import {isDefined} from '../collections';
import {extent, sum} from '../stats';

/** A day or, in a long range, the mean of a week's or month's recorded days. */
export interface Column extends DaySummary {
  range: DateRange;
}

export function columnUnit(range: DateRange): CalendarUnit {
  const count = dayCount(range);
  if (count <= 100) {
    return 'day';
  }
  return count <= 550 ? 'week' : 'month';
}

export function columnsOf(
  days: DayMap,
  range: DateRange,
  unit: CalendarUnit,
  calendar: Calendar,
): Column[] {
  return calendar.periodsIn(range, unit).flatMap(period => {
    const own = sharedDays(period, range) ?? period;
    const recorded = datesIn(own)
      .map(date => days.get(date))
      .filter(isDefined);
    const extremes = extent(
      recorded.flatMap(({value, min = value, max = value}) => [min, max]),
    );
    return extremes
      ? [
          {
            range: own,
            value: sum(recorded.map(({value}) => value)) / recorded.length,
            ...extremes,
          },
        ]
      : [];
  });
}
