import {
  DAY_MS,
  MINUTE_MS,
  type CalendarUnit,
  type DateRange,
  type Instant,
  type LocalDate,
  type TimeSpan,
  type Weekday,
  type ZoneChange,
} from '../../models/time';
import {memoize} from '../memoize';
import {dateOfDayNumber, dayNumber} from './dates';
import {periodOf, periodsIn} from './ranges';
import {zoneNamed, type Zone} from './zone';

/** Local days as the user lived them, each in the zone that the device was in. */
export interface Calendar {
  weekStart: Weekday;
  /** Dates that a change of zone cut to under 12 hours, such as one skipped at the date line. */
  shortDates: ReadonlySet<LocalDate>;
  zoneOn(date: LocalDate): string;
  /** Text that differs whenever the range's days would be cut differently. */
  zonesOver(range: DateRange): string;
  dateOf(instant: Instant): LocalDate;
  startOf(date: LocalDate): Instant;
  spanOf(range: DateRange): TimeSpan;
  /** The start of each day in the range, then the end of the last. */
  boundariesOf(range: DateRange): Instant[];
  /** Minutes after midnight as the clock showed them. */
  clockMinuteOf(instant: Instant): number;
  instantAt(date: LocalDate, clockMinute: number): Instant;
  periodOf(date: LocalDate, unit: CalendarUnit): DateRange;
  periodsIn(range: DateRange, unit: CalendarUnit): DateRange[];
}

/** The first zone in `history` also holds for all the time before it. */
export function createCalendar(
  history: readonly ZoneChange[],
  weekStart: Weekday,
): Calendar {
  function zoneName(day: number): string {
    let index = history.length - 1;
    while (index > 0 && dayNumber(history[index].from) > day) {
      index--;
    }
    return history[index].zone;
  }

  const zoneOf = (day: number): Zone => zoneNamed(zoneName(day));
  const midnight = memoize((day: number) =>
    zoneOf(day).instantOf(day * DAY_MS),
  );
  // Across the date line a day can be left with no time at all, but never with less.
  const dayStart = memoize((day: number) =>
    Math.max(midnight(day), midnight(day - 1)),
  );

  function dayOf(instant: Instant): number {
    const day = Math.floor(instant / DAY_MS);
    if (instant < dayStart(day)) {
      return day - 1;
    }
    return instant < dayStart(day + 1) ? day : day + 1;
  }

  return {
    weekStart,
    shortDates: new Set(
      history
        .slice(1)
        .map(({from}) => dayNumber(from) - 1)
        .filter(day => dayStart(day + 1) - dayStart(day) < DAY_MS / 2)
        .map(day => dateOfDayNumber(day)),
    ),
    zoneOn: date => zoneName(dayNumber(date)),
    zonesOver: ({from, to}) =>
      [
        zoneName(dayNumber(from)),
        ...history
          .slice(1)
          .filter(change => change.from > from && change.from <= to)
          .map(change => `${change.from} ${change.zone}`),
      ].join(' '),
    dateOf: instant => dateOfDayNumber(dayOf(instant)),
    startOf: date => dayStart(dayNumber(date)),
    spanOf: ({from, to}) => ({
      start: dayStart(dayNumber(from)),
      end: dayStart(dayNumber(to) + 1),
    }),
    boundariesOf({from, to}) {
      const first = dayNumber(from);
      return Array.from({length: dayNumber(to) - first + 2}, (_, index) =>
        dayStart(first + index),
      );
    },
    clockMinuteOf(instant) {
      const day = dayOf(instant);
      const sinceMidnight = (zone: Zone): number =>
        instant + zone.offsetMs(instant) - day * DAY_MS;
      const atStart = sinceMidnight(zoneOf(day));
      // The hours that a flight west adds to a day are on the new zone's clock.
      return (
        (atStart < DAY_MS ? atStart : sinceMidnight(zoneOf(day + 1))) /
        MINUTE_MS
      );
    },
    instantAt(date, clockMinute) {
      const day = dayNumber(date);
      return zoneOf(day).instantOf(
        day * DAY_MS + Math.round(clockMinute * MINUTE_MS),
      );
    },
    periodOf: (date, unit) => periodOf(date, unit, weekStart),
    periodsIn: (range, unit) => periodsIn(range, unit, weekStart),
  };
}

/** For someone who never left one zone. */
export function calendarIn(zone: string, weekStart: Weekday = 1): Calendar {
  return createCalendar([{zone, from: '1970-01-01'}], weekStart);
}
